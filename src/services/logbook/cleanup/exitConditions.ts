import { DAY_MS } from '../time';
import { getComparableValue } from '../water/timeline';
import type { CleanupContext } from './cleanupStep';
import { findOvernightLoss, MAX_OVERNIGHT_LOSS } from './overnightTest';
import { findFirstShockDose } from './preparation';

export const MAX_COMBINED_CHLORINE = 0.5;

/** The conditions must hold together, so an older result has to be repeated. */
const MAX_RESULT_AGE_MS = 2 * DAY_MS;

interface ExitCondition {
  isMet: boolean;
  /** In ppm. Absent until it is measured. */
  value?: number;
}

export type ExitConditions = Record<
  'clearWater' | 'combinedChlorine' | 'overnightLoss',
  ExitCondition
>;

export function getExitConditions({ cleanup, history }: CleanupContext): ExitConditions {
  const oldestTime = Math.max(cleanup.startedAt, history.now - MAX_RESULT_AGE_MS);
  const loss = findOvernightLoss(history, oldestTime);
  // Water without chlorine has no combined chlorine, so a reading before the shock is ignored.
  const shockTime = findFirstShockDose(history, cleanup.startedAt)?.orderTime ?? -Infinity;
  const { cc } = history.readings;
  return {
    clearWater: { isMet: cleanup.isWaterClear ?? false },
    combinedChlorine:
      cc && cc.at > Math.max(oldestTime, shockTime)
        ? { isMet: getComparableValue(cc) <= MAX_COMBINED_CHLORINE, value: cc.value }
        : { isMet: false },
    overnightLoss: { isMet: loss !== undefined && loss <= MAX_OVERNIGHT_LOSS, value: loss },
  };
}
