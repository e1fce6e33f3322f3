import { solveDose } from '../../chemistry/dosing/solveDose';
import { RESTORED_PH } from '../../chemistry/dosing/splitDose';
import { aerateWater, computePhCeiling } from '../../chemistry/model/aeration';
import type { Adjustment } from '../../chemistry/products/product';
import { isSkipped } from './choices';
import { CORRECTED_PH_RANGE, planDose } from './doseStep';
import { canDose, getMargin, getPlannedStatus, isNeeded, isPlannable } from './needs';
import { getPhGoal, getPhGoalRange } from './phGoal';
import { isBelowSafePh } from './phLimit';
import { isAwaitingRetest, type PlanState } from './planState';
import type { AerationStep, DoseStep, Step } from './steps';

const RAISE_PH: Adjustment = { parameter: 'ph', direction: 'up' };
const LOWER_PH: Adjustment = { parameter: 'ph', direction: 'down' };
const LOWER_TA: Adjustment = { parameter: 'ta', direction: 'down' };
const RAISE_CYA: Adjustment = { parameter: 'cya', direction: 'up' };
const AERATION = { kind: 'aeration', ...RAISE_PH } as const;

/** pH approaches its ceiling ever more slowly, so aeration stops this far below it. */
const CEILING_MARGIN = 0.1;
const MIN_AERATION_RISE = 0.1;

/** The last round of acid takes TA this far under its maximum. */
const TA_INSET = 10;

function canAerate(state: PlanState): boolean {
  return isPlannable(state, 'ph') && !isSkipped(state.choices, AERATION);
}

function planAeration(state: PlanState, goal: number): AerationStep | undefined {
  const { water } = state;
  if (!canAerate(state)) return undefined;
  const reachablePh = Math.floor(10 * (computePhCeiling(water) - CEILING_MARGIN)) / 10;
  const ph = Math.min(Math.round(10 * goal) / 10, reachablePh);
  if (ph < water.readings.ph + MIN_AERATION_RISE) return undefined;
  return { ...AERATION, waterBefore: water, waterAfter: aerateWater(water, ph) };
}

/** Under pH 7.0 speed matters, so a base is used as long as this one dose leaves TA in range. */
function exceedsAlkalinity(state: PlanState, { product, dose }: DoseStep, goal: number): boolean {
  const { water, targets } = state;
  const mgPerL = isBelowSafePh(water) ? dose.mgPerL : (solveDose(water, product, 'ph', goal) ?? 0);
  const taAfter = water.readings.ta + mgPerL * (product.effect.yields.ta ?? 0);
  return taAfter > targets.ta.max - getMargin('ta');
}

/** A base, or aeration where a base would leave TA high. */
export function planPhRise(state: PlanState, goal: number): Step | undefined {
  if (isAwaitingRetest(state, 'aeration')) return undefined;
  const dose = planDose(state, RAISE_PH, goal);
  if (!dose || dose.productReason.kind === 'chosen') return dose;
  return exceedsAlkalinity(state, dose, goal) ? (planAeration(state, goal) ?? dose) : dose;
}

function isStabilizerDue(state: PlanState): boolean {
  return isNeeded(state, RAISE_CYA) && canDose(state, RAISE_CYA);
}

/** Aims high when acidic stabilizer follows, and low when the same acid can lower a high TA. */
export function planPhCorrection(state: PlanState): Step | undefined {
  const status = getPlannedStatus(state, 'ph');
  if (!status || status === 'ok' || isAwaitingRetest(state, 'ph')) return undefined;
  const { min, max } = getPhGoalRange(state);
  if (status === 'low') return planPhRise(state, isStabilizerDue(state) ? max : getPhGoal(state));

  const isTaHigh = isNeeded(state, LOWER_TA);
  if (isStabilizerDue(state))
    return planDose(state, LOWER_PH, isTaHigh ? Math.min(RESTORED_PH, max) : max);
  return planDose(state, LOWER_PH, isTaHigh ? min : getPhGoal(state));
}

/** Raises a pH that is too low to take the stabilizer that is due. */
export function planPhRiseForStabilizer(state: PlanState): Step | undefined {
  if (!isStabilizerDue(state) || state.water.readings.ph >= CORRECTED_PH_RANGE.min)
    return undefined;
  const step = planPhRise(state, getPhGoalRange(state).max);
  return step && { ...step, motive: 'cya' };
}

/** Acid removes TA; aeration then restores the pH for the next round of acid. */
export function planAlkalinityReduction(state: PlanState): Step | undefined {
  if (!isNeeded(state, LOWER_TA) || !canAerate(state)) return undefined;
  if (isSkipped(state.choices, { kind: 'dose', ...LOWER_PH })) return undefined;
  const { ta, ph } = state.water.readings;
  const { ideal, max } = state.targets.ta;
  // pH may fall under 7.2 only for a TA that is out of range, not merely within its margin.
  const canAddAcid = canDose(state, LOWER_PH) && (ta > max || ph >= CORRECTED_PH_RANGE.min);
  const goal = ta > max ? Math.max(max - TA_INSET, ideal) : max - 3 * getMargin('ta');
  const acid = canAddAcid ? planDose(state, LOWER_TA, goal) : undefined;
  if (acid || ph >= CORRECTED_PH_RANGE.min) return acid;

  const isAcidPending = isAwaitingRetest(state, 'ph') || isAwaitingRetest(state, 'ta');
  if (isAcidPending && getPlannedStatus(state, 'ph') !== 'low') return undefined;
  return planAeration(state, Math.min(RESTORED_PH, getPhGoalRange(state).max));
}

/** Restores the pH after the last round of acid, without waiting for its retest. */
export function planFinalAeration(state: PlanState): Step | undefined {
  const wasTaHigh = state.assessment.states.ta.measured?.status === 'high';
  const isAfterAcid = wasTaHigh && isAwaitingRetest(state, 'ta');
  return isAfterAcid && isNeeded(state, RAISE_PH)
    ? planAeration(state, getPhGoal(state))
    : undefined;
}
