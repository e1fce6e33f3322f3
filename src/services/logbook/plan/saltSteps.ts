import { PPM_PER_MOLAR } from '../../chemistry/model/totals';
import type { Adjustment } from '../../chemistry/products/product';
import { planDose } from './doseStep';
import { getMargin, isNeeded, isPlannable } from './needs';
import type { PlanState } from './planState';
import type { DoseStep } from './steps';

/** ppm of salt per ppm of CH added as calcium chloride, or of TA removed with muriatic acid. */
export const SALT_PER_CORRECTION = 1.17;

const RAISE_SALT: Adjustment = { parameter: 'salt', direction: 'up' };

/** The salt, in ppm, that the remaining calcium and acid steps will add. */
export function getPlannedSaltRise(state: PlanState): number {
  const { targets, water } = state;
  const { ch, ta } = water.readings;
  const chRise = isNeeded(state, { parameter: 'ch', direction: 'up' }) ? targets.ch.min - ch : 0;
  const taFall = isNeeded(state, { parameter: 'ta', direction: 'down' }) ? ta - targets.ta.max : 0;
  return SALT_PER_CORRECTION * (chRise + taFall);
}

/** In ppm. Counts all chloride, which exceeds a low salt reading in hard water. */
export function getSaltHeadroom(state: PlanState): number {
  if (!isPlannable(state, 'salt')) return Infinity;
  const finalSalt = state.water.totals.chloride * PPM_PER_MOLAR.salt + getPlannedSaltRise(state);
  return state.targets.salt.max - 2 * getMargin('salt') - finalSalt;
}

export function planSalt(state: PlanState): DoseStep | undefined {
  if (!isNeeded(state, RAISE_SALT)) return undefined;
  const { min, ideal } = state.targets.salt;
  const highestGoal = state.water.readings.salt + getSaltHeadroom(state);
  const lowestGoal = min + 2 * getMargin('salt');
  return planDose(state, RAISE_SALT, Math.min(ideal, Math.max(highestGoal, lowestGoal)));
}
