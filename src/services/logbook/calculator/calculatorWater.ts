import { MAX_SANITIZER_FOR_PH_TEST } from '../../chemistry/dosing/phTestValidity';
import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Readings,
} from '../../chemistry/parameters';
import { getSanitizerParameter, isAdvisedParameter } from '../../chemistry/targets/presets';
import {
  getSaltTarget,
  resolveTargets,
  type Targets,
} from '../../chemistry/targets/resolveTargets';
import type { Pool } from '../records/pool';
import type { WaterAssessment } from '../water/assessWater';
import { getCurrentValue } from '../water/parameterStates';
import { deriveTestValues } from '../water/testValues';

/** The water of one calculation: the log's current values under the typed ones. */
export interface CalculatorWater {
  readings: Readings;
  /** Typed or measured, never estimated. As on the dashboard, the FC range follows it. */
  testedCya: number | undefined;
  targets: Targets;
  saltTarget: number | undefined;
  isPhUnreliable: boolean;
}

/** The readings that can affect a result, in display order. */
export function listWaterInputs({ sanitizer }: Pool): MeasuredParameter[] {
  const inputs = [
    'ph',
    'ta',
    'ch',
    'temperature',
    'cya',
    'fc',
    'bromine',
    'salt',
    'borate',
  ] as const;
  return inputs.filter((parameter) => isAdvisedParameter(parameter, sanitizer));
}

/** A key of `typedReadings` whose value is undefined is a field that the user cleared. */
export function resolveCalculatorWater(
  pool: Pool,
  assessment: WaterAssessment,
  typedReadings: Readings,
): CalculatorWater {
  let readings: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const value =
      parameter in typedReadings
        ? typedReadings[parameter]
        : getCurrentValue(assessment.states[parameter])?.value;
    if (value !== undefined) readings[parameter] = value;
  }
  // The logged total chlorine includes the logged FC.
  if ('fc' in typedReadings) {
    delete readings.tc;
    readings = deriveTestValues(readings);
  }
  const testedCya =
    'cya' in typedReadings ? typedReadings.cya : assessment.states.cya.measured?.value;
  const targets = resolveTargets(pool, testedCya);

  // A typed pH counts as tested at the current sanitizer level. A logged one keeps its own.
  const sanitizer = getSanitizerParameter(pool.sanitizer);
  const isSanitizerHigh = (readings[sanitizer] ?? 0) > MAX_SANITIZER_FOR_PH_TEST[sanitizer];
  const isPhUnreliable =
    'ph' in typedReadings
      ? isSanitizerHigh
      : assessment.isPhUnreliable || (sanitizer in typedReadings && isSanitizerHigh);

  return {
    readings,
    testedCya,
    targets,
    saltTarget: getSaltTarget(pool, targets),
    isPhUnreliable,
  };
}
