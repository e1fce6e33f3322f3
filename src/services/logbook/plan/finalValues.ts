import { computeCsi } from '../../chemistry/model/csi';
import { getIndexValue } from '../../chemistry/model/saturationIndex';
import { type Parameter, PARAMETER_DEFINITIONS, PARAMETERS } from '../../chemistry/parameters';
import { roundToDecimals } from '../../chemistry/units';
import type { ParameterStates } from '../water/parameterStates';
import type { Plan } from './createPlan';

interface FinalValue {
  parameter: Parameter;
  measuredValue: number;
  /** Rounded for display. */
  finalValue: number;
}

/** The enabled, fresh readings that differ at the end of the plan. */
export function listFinalValues({ finalWater }: Plan, states: ParameterStates): FinalValue[] {
  const values: Partial<Record<Parameter, number>> = {
    ...finalWater.readings,
    // Total chlorine would repeat the FC row.
    tc: undefined,
    csi: getIndexValue(computeCsi(finalWater)),
  };
  return PARAMETERS.flatMap((parameter) => {
    const { measured, target } = states[parameter];
    const value = values[parameter];
    if (value === undefined || !measured || measured.isStale || !target.enabled) return [];
    const { decimals } = PARAMETER_DEFINITIONS[parameter];
    const finalValue = roundToDecimals(value, decimals);
    const isChanged = finalValue !== roundToDecimals(measured.value, decimals);
    return isChanged ? [{ parameter, measuredValue: measured.value, finalValue }] : [];
  });
}
