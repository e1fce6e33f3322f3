import { RESTORED_PH } from '../../chemistry/dosing/splitDose';
import { computeCsi } from '../../chemistry/model/csi';
import { getIndexValue } from '../../chemistry/model/saturationIndex';
import { clampToRange, type NumberRange } from '../../chemistry/parameters';
import { hasCementSurface } from '../../chemistry/targets/presets';
import type { PlanState } from './planState';

const PH_INSET = 0.1;
const CSI_INSET = 0.1;

/** The pH values that a step may aim at: the ideal, and the range without its edges. */
export function getPhGoalRange({ targets: { ph } }: PlanState): NumberRange {
  return { min: Math.min(ph.min + PH_INSET, ph.ideal), max: Math.max(ph.max - PH_INSET, ph.ideal) };
}

/**
 * The pH to restore before an acidic dose. It has no inset, because a comparator can read 7.5 as
 * 7.4 and a strip as 7.2, at which the dose would be postponed after every retest.
 */
export function getRestoredPh({ targets }: PlanState): number {
  return Math.min(RESTORED_PH, targets.ph.max);
}

/** The simulated water's CSI, or undefined where the plan does not aim at it. */
export function getPlannedCsi(state: PlanState): number | undefined {
  const { target, measured } = state.assessment.states.csi;
  if (!target.enabled || measured?.isStale) return undefined;
  return getIndexValue(computeCsi(state.water));
}

/** The change that takes `csi` well inside its range. A low index harms only cement. */
export function getCsiCorrection({ targets, pool }: PlanState, csi: number): number {
  const { min, ideal, max } = targets.csi;
  const range = {
    min: hasCementSurface(pool) ? Math.min(min + CSI_INSET, ideal) : -Infinity,
    max: Math.max(max - CSI_INSET, ideal),
  };
  return clampToRange(csi, range) - csi;
}

/** The pH nearest the ideal at which CSI will be in range once TA and CH are. */
export function getPhGoal(state: PlanState): number {
  const { targets, water } = state;
  const csi = getPlannedCsi(state);
  if (csi === undefined) return targets.ph.ideal;

  // CSI follows pH, and the logarithms of TA and CH, about one to one.
  const { ph, ta, ch } = water.readings;
  const ratio = (clampToRange(ta, targets.ta) / ta) * (clampToRange(ch, targets.ch) / ch);
  const csiAtIdealPh = csi + targets.ph.ideal - ph + Math.log10(ratio);
  const goal = targets.ph.ideal + getCsiCorrection(state, csiAtIdealPh);
  return clampToRange(goal, getPhGoalRange(state));
}
