import {
  getDisplayStep,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../chemistry/parameters';
import type { Adjustment } from '../../chemistry/products/product';
import { isAdvisedParameter } from '../../chemistry/targets/presets';
import { getStatus, type Status } from '../../chemistry/targets/targetRange';
import { getKitResolutions } from '../../chemistry/testKits';
import { roundToDecimals } from '../../chemistry/units';
import { canBePreferredFor, listProductsFor } from '../products/productSelection';
import { getCurrentValue, isInconclusive, type MeasuredValue } from '../water/parameterStates';
import { isSkipped } from './choices';
import { isAwaitingRetest, type PlanState } from './planState';

const RAISE_TA: Adjustment = { parameter: 'ta', direction: 'up' };

const MODEL_MARGINS: Partial<Record<MeasuredParameter, number>> = {
  ph: 0.05,
  salt: 30,
  copper: 0.01,
};

/** Covers the shift in pH that a dose of hypochlorite causes through ionic strength alone. */
export const NEGLIGIBLE_CHANGE = 0.002;

/** The allowance for model error: half of the last displayed digit, unless listed. */
export function getMargin(parameter: MeasuredParameter): number {
  return MODEL_MARGINS[parameter] ?? getDisplayStep(parameter) / 2;
}

/** False for a parameter that is disabled, unmeasured, stale or unreliable. */
export function isPlannable(
  { assessment, pool }: PlanState,
  parameter: MeasuredParameter,
): boolean {
  const { target, measured } = assessment.states[parameter];
  if (!target.enabled || !measured || measured.isStale || isInconclusive(measured)) return false;
  if (parameter !== 'ph') return isAdvisedParameter(parameter, pool.sanitizer);
  return !assessment.isPhUnreliable && assessment.states.ta.measured !== undefined;
}

/** The status that the dashboard will show once the steps so far are logged. */
function getDisplayedStatus(
  { targets }: PlanState,
  parameter: MeasuredParameter,
  value: number,
  measured: MeasuredValue,
): Status {
  if (Math.abs(value - measured.value) <= getDisplayStep(parameter) / 2) return measured.status;
  const displayedValue = roundToDecimals(value, PARAMETER_DEFINITIONS[parameter].decimals);
  return getStatus(parameter, displayedValue, targets[parameter]);
}

/** A value that the plan moves towards a bound must stay a margin inside it. */
function getForecastStatus(
  { assessment, targets }: PlanState,
  parameter: MeasuredParameter,
  value: number,
): Status {
  const { min, max } = targets[parameter];
  const margin = getMargin(parameter);
  const change = value - (assessment.expectedWater.readings[parameter] ?? value);
  const wasInRange = getCurrentValue(assessment.states[parameter])?.status === 'ok';
  const lowMargin = wasInRange && change > -NEGLIGIBLE_CHANGE ? -NEGLIGIBLE_CHANGE : margin;
  const highMargin = wasInRange && change < NEGLIGIBLE_CHANGE ? -NEGLIGIBLE_CHANGE : margin;
  if (min > 0 && value < min + lowMargin) return 'low';
  return value > max - highMargin ? 'high' : 'ok';
}

/** The status of the simulated water, or undefined unless `isPlannable`. */
export function getPlannedStatus(
  state: PlanState,
  parameter: MeasuredParameter,
): Status | undefined {
  const value = state.water.readings[parameter];
  const { measured } = state.assessment.states[parameter];
  if (value === undefined || !measured || !isPlannable(state, parameter)) return undefined;
  return state.isForecast
    ? getForecastStatus(state, parameter, value)
    : getDisplayedStatus(state, parameter, value, measured);
}

/** True when the plan has yet to make `adjustment`, now or after a retest. */
export function isNeeded(state: PlanState, { parameter, direction }: Adjustment): boolean {
  return (
    getPlannedStatus(state, parameter) === (direction === 'up' ? 'low' : 'high') &&
    !isSkipped(state.choices, { kind: 'dose', parameter, direction })
  );
}

/** False when the kit's next value is over the maximum, so that any rise may be read as high. */
export function hasKitHeadroom(
  { pool, water, targets }: PlanState,
  parameter: 'ta' | 'ch',
): boolean {
  const resolution = getKitResolutions(pool.testEntry)[parameter];
  return Math.round(water.readings[parameter]) + resolution <= targets[parameter].max;
}

/**
 * True when a dose needs TA that no offered product supplies. Stabilizer's effect on pH is
 * unpredictable at a low TA, and a pH dose sized for a strip's TA of 0 does not move a true 15.
 */
function isBlockedByAlkalinity(state: PlanState, parameter: MeasuredParameter): boolean {
  const { catalog, pool, water } = state;
  const isRoundedToZero =
    getKitResolutions(pool.testEntry).ta > 0 && water.readings.ta < getMargin('ta');
  const needsAlkalinity = parameter === 'cya' || (parameter === 'ph' && isRoundedToZero);
  return (
    needsAlkalinity &&
    isNeeded(state, RAISE_TA) &&
    !listProductsFor(catalog, RAISE_TA).some((product) => canBePreferredFor(product, RAISE_TA))
  );
}

export function canDose(state: PlanState, { parameter, direction }: Adjustment): boolean {
  return (
    isPlannable(state, parameter) &&
    !isAwaitingRetest(state, parameter) &&
    !isBlockedByAlkalinity(state, parameter) &&
    !isSkipped(state.choices, { kind: 'dose', parameter, direction })
  );
}
