import { isDilutedParameter } from '../../chemistry/dosing/adjustments';
import { REQUIRED_INDEX_INPUTS, type SaturationIndex } from '../../chemistry/model/saturationIndex';
import {
  type DerivedParameter,
  getDisplayStep,
  type MeasuredParameter,
  type Parameter,
  PARAMETER_DEFINITIONS,
} from '../../chemistry/parameters';
import type { Target } from '../../chemistry/targets/resolveTargets';
import { getStatus, type Status } from '../../chemistry/targets/targetRange';
import { roundToDecimals } from '../../chemistry/units';
import type { PendingRetest } from './pendingRetests';
import { type DatedReading, getComparableValue, isStale } from './timeline';
import type { WaterHistory } from './waterHistory';

export interface MeasuredValue extends DatedReading {
  status: Status;
  isStale: boolean;
}

/** An estimate, rounded for display. It must be labelled as one and never stored. */
export interface ExpectedValue {
  value: number;
  status: Status;
}

export interface ParameterState {
  parameter: Parameter;
  target: Target;
  measured?: MeasuredValue;
  /** Set only when the treatments since the reading changed it noticeably. */
  expected?: ExpectedValue;
  /** While set, no dose may be offered for the parameter. */
  pendingRetest?: PendingRetest;
}

export type ParameterStates = Record<Parameter, ParameterState>;

/** A smaller side effect is well within a test kit's error. */
const MIN_RELATIVE_CHANGE = 0.05;
const MIN_INDEX_CHANGE = 0.05;

/** An estimate this little over the maximum is within a kit's error, and no reason to drain. */
export const MIN_ESTIMATED_EXCESS = 1.03;

function createExpectedValue(
  { parameter, target, measured, pendingRetest }: ParameterState,
  estimate: number | undefined,
): ExpectedValue | undefined {
  if (!measured || estimate === undefined) return undefined;
  const { decimals, unit } = PARAMETER_DEFINITIONS[parameter];
  const change = Math.abs(estimate - measured.value);
  if (change <= getDisplayStep(parameter) / 2) return undefined;

  const value = roundToDecimals(estimate, decimals);
  const status = getStatus(parameter, value, target);
  const isMinor = unit === 'ppm' && change < MIN_RELATIVE_CHANGE * measured.value;
  const isSlightExcess =
    isDilutedParameter(parameter) &&
    status === 'high' &&
    estimate <= MIN_ESTIMATED_EXCESS * target.max;
  const keepsStatus = status === measured.status || isSlightExcess;
  return isMinor && keepsStatus && !pendingRetest ? undefined : { value, status };
}

export function createReadingState(
  history: WaterHistory,
  parameter: MeasuredParameter,
  estimate: number | undefined,
  pendingRetest: PendingRetest | undefined,
): ParameterState {
  const reading = history.readings[parameter];
  const target = history.targets[parameter];
  const measured = reading && {
    ...reading,
    status: getStatus(parameter, getComparableValue(reading), target),
    isStale: isStale(parameter, reading.at, history.now),
  };
  const state = { parameter, target, measured, pendingRetest };
  return { ...state, expected: createExpectedValue(state, estimate) };
}

/** An index takes the date of its pH, or of a stale input if it has one. */
export function createIndexState(
  { readings, targets, now }: WaterHistory,
  parameter: DerivedParameter,
  index: SaturationIndex,
  expectedIndex: SaturationIndex,
): ParameterState {
  const target = targets[parameter];
  const staleInput = REQUIRED_INDEX_INPUTS.find((input) =>
    isStale(input, readings[input]?.at ?? now, now),
  );
  const reading = readings[staleInput ?? 'ph'];
  if (index.kind !== 'value' || !reading) return { parameter, target };

  const { at, utcOffsetMinutes, test } = reading;
  // Adding 0 turns the -0 of a small negative index into 0.
  const value = roundToDecimals(index.value, PARAMETER_DEFINITIONS[parameter].decimals) + 0;
  const status = getStatus(parameter, value, target);
  const measured = { value, at, utcOffsetMinutes, test, status, isStale: staleInput !== undefined };
  const state = { parameter, target, measured };
  const isChanged =
    expectedIndex.kind === 'value' &&
    Math.abs(expectedIndex.value - index.value) >= MIN_INDEX_CHANGE;
  return isChanged
    ? { ...state, expected: createExpectedValue(state, expectedIndex.value) }
    : state;
}

/** The value that advice starts from: the expected one, or else the measured one. */
export function getCurrentValue(state: ParameterState): ExpectedValue | MeasuredValue | undefined {
  return state.expected ?? state.measured;
}

/** True when the kit's scale ends short of the range: FC "5 or beyond" under a minimum of 6. */
export function isInconclusive({ status, offScale }: MeasuredValue): boolean {
  return (status === 'low' && offScale === 'above') || (status === 'high' && offScale === 'below');
}
