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

/** The dose for low sanitizer, or a step that must precede it. */
export function planLowSanitizer(state: PlanState): Step | undefined {
  const parameter = getSanitizerParameter(state.pool.sanitizer);
  const adjustment: Adjustment = { parameter, direction: 'up' };
  if (!isNeeded(state, adjustment)) return undefined;
  // After a replacement, the ideal for the measured CYA would be too high for the diluted one.
  const targets = isAwaitingRetest(state, 'replacement')
    ? getTargetsAtExpectedCya(state)
    : state.targets;
  const dose = planDose(state, adjustment, targets[parameter].ideal);
  if (!dose) return undefined;

  // pH cannot be tested at the shock level, and the sun destroys a shock without stabilizer.
  if (state.targets[parameter].source.kind === 'cleanup') {
    return (
      planPhCorrection(state) ??
      planCorrection(state, { parameter: 'cya', direction: 'up' }) ??
      dose
    );
  }
  if (!isBelowSafePh(dose.waterAfter)) return dose;
  return planPhCorrection(state) ?? planPhRise(state, getPhGoal(state)) ?? dose;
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
