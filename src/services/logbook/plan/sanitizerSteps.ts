import type { Adjustment } from '../../chemistry/products/product';
import { getSanitizerParameter } from '../../chemistry/targets/presets';
import { isSkipped } from './choices';
import { planCorrection, planDose } from './doseStep';
import { isNeeded } from './needs';
import { getPhGoal } from './phGoal';
import { isBelowSafePh } from './phLimit';
import { planPhCorrection, planPhRise } from './phSteps';
import { getTargetsAtExpectedCya, isAwaitingRetest, type PlanState } from './planState';
import type { Step } from './steps';

const MIN_RESERVE_PPM = 1;

/** One step only. With low TA it is bicarbonate, which raises both. */
function planUrgentPhRise(state: PlanState): Step | undefined {
  const hasBaseSinceTest =
    (state.lastAdditionTimes.base ?? -Infinity) >=
    (state.assessment.states.ph.measured?.at ?? Infinity);
  if (hasBaseSinceTest || isAwaitingRetest(state, 'ph') || isAwaitingRetest(state, 'aeration')) {
    return undefined;
  }
  return (
    planCorrection(state, { parameter: 'ta', direction: 'up' }) ??
    planPhCorrection(state) ??
    planPhRise(state, getPhGoal(state))
  );
}

/**
 * After a replacement, the ideal for the measured CYA would be too high for the diluted one. The
 * goal still clears the minimum for the measured CYA, which the dashboard applies until a retest.
 */
function getSanitizerGoal(state: PlanState, parameter: 'fc' | 'bromine'): number {
  const range = state.targets[parameter];
  if (!isAwaitingRetest(state, 'replacement')) return range.ideal;
  const dilutedRange = getTargetsAtExpectedCya(state)[parameter];
  const lowestGoal = Math.min(range.min + MIN_RESERVE_PPM, range.ideal, dilutedRange.max);
  return Math.max(dilutedRange.ideal, lowestGoal);
}

/** The dose for low sanitizer, or a step that must precede it. */
export function planLowSanitizer(state: PlanState): Step | undefined {
  const parameter = getSanitizerParameter(state.pool.sanitizer);
  const adjustment: Adjustment = { parameter, direction: 'up' };
  if (!isNeeded(state, adjustment)) return undefined;

  const dose = planDose(state, adjustment, getSanitizerGoal(state, parameter));
  return dose && isBelowSafePh(dose.waterAfter) ? (planUrgentPhRise(state) ?? dose) : dose;
}

/** A wait, and neutralizer only once the wait has failed or was skipped. */
export function planHighSanitizer(state: PlanState): Step | undefined {
  const { pool, water, choices } = state;
  const adjustment: Adjustment = {
    parameter: getSanitizerParameter(pool.sanitizer),
    direction: 'down',
  };
  if (!isNeeded(state, adjustment)) return undefined;
  if (isAwaitingRetest(state, 'decay') || isAwaitingRetest(state, adjustment.parameter)) {
    return undefined;
  }

  const decay = { kind: 'decay', ...adjustment } as const;
  if (!state.hasWaitedForDecay && !isSkipped(choices, decay)) {
    return { ...decay, waterBefore: water, waterAfter: water };
  }
  // More stabilizer raises the FC range, which may then include the reading.
  const isRangeRising = state.isForecast && isNeeded(state, { parameter: 'cya', direction: 'up' });
  return isRangeRising ? undefined : planCorrection(state, adjustment);
}
