import { solveDose } from '../../chemistry/dosing/solveDose';
import { RESTORED_PH } from '../../chemistry/dosing/splitDose';
import { aerateWater, computePhCeiling } from '../../chemistry/model/aeration';
import { createWater } from '../../chemistry/model/water';
import type { Adjustment } from '../../chemistry/products/product';
import { isSkipped } from './choices';
import { CORRECTED_PH_RANGE, planCorrection, planDose } from './doseStep';
import {
  canDose,
  getMargin,
  getPlannedStatus,
  hasKitHeadroom,
  isNeeded,
  isPlannable,
} from './needs';
import { getPhGoal, getPhGoalRange, getRestoredPh } from './phGoal';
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
  const isUrgent = isBelowSafePh(water);
  if (!isUrgent && !hasKitHeadroom(state, 'ta')) return true;
  const mgPerL = isUrgent ? dose.mgPerL : (solveDose(water, product, 'ph', goal) ?? 0);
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

function getStabilizerPhGoal(state: PlanState): number {
  return Math.max(getPhGoalRange(state).max, getRestoredPh(state));
}

/** Aims high when acidic stabilizer follows, and low when the same acid can lower a high TA. */
export function planPhCorrection(state: PlanState): Step | undefined {
  const status = getPlannedStatus(state, 'ph');
  if (!status || status === 'ok' || isAwaitingRetest(state, 'ph')) return undefined;
  const { min, max } = getPhGoalRange(state);
  if (status === 'low')
    return planPhRise(
      state,
      isStabilizerDue(state) ? getStabilizerPhGoal(state) : getPhGoal(state),
    );

  const isTaHigh = isNeeded(state, LOWER_TA);
  // The forecast's margin must not undo a pH that was restored for the acidic dose that follows.
  const isRestored = state.isForecast && state.water.readings.ph <= getRestoredPh(state);
  if (isRestored && (isTaHigh || isStabilizerDue(state))) return undefined;
  if (isStabilizerDue(state))
    return planDose(state, LOWER_PH, isTaHigh ? Math.min(RESTORED_PH, max) : max);
  return planDose(state, LOWER_PH, isTaHigh ? min : getPhGoal(state));
}

/** Raises a pH that is too low to take the stabilizer that is due. */
export function planPhRiseForStabilizer(state: PlanState): Step | undefined {
  if (!isStabilizerDue(state) || state.water.readings.ph >= CORRECTED_PH_RANGE.min)
    return undefined;
  const step = planPhRise(state, getStabilizerPhGoal(state));
  return step && { ...step, motive: 'cya' };
}

/** True when a correction that is due cannot be made now, but could at `ph`. */
function isBlockedBelowPh(state: PlanState, adjustment: Adjustment, ph: number): boolean {
  const isDue = isNeeded(state, adjustment) && canDose(state, adjustment);
  if (!isDue || planCorrection(state, adjustment)) return false;
  const water = createWater({ ...state.water.readings, ph });
  return planCorrection({ ...state, water }, adjustment) !== undefined;
}

/** Calcium, salt and boric acid lower pH slightly, so a pH of 7.0 blocks them even if in range. */
export function planPhRiseForMinerals(state: PlanState): Step | undefined {
  const { ideal } = state.targets.ph;
  if (state.water.readings.ph >= ideal) return undefined;
  const isBlocked = (['ch', 'salt', 'borate'] as const).some((parameter) =>
    isBlockedBelowPh(state, { parameter, direction: 'up' }, ideal),
  );
  const step = isBlocked ? planPhRise(state, ideal) : undefined;
  return step && { ...step, motive: 'minerals' };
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
  return planAeration(state, getRestoredPh(state));
}

/** Restores the pH after the last round of acid, without waiting for its retest. */
export function planFinalAeration(state: PlanState): Step | undefined {
  const wasTaHigh = state.assessment.states.ta.measured?.status === 'high';
  const isAfterAcid = wasTaHigh && isAwaitingRetest(state, 'ta');
  return isAfterAcid && isNeeded(state, RAISE_PH)
    ? planAeration(state, getPhGoal(state))
    : undefined;
}
