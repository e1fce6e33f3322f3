import { getFillValue } from '../model/replaceWater';
import type { Water } from '../model/water';
import type { MeasuredParameter, Readings } from '../parameters';
import type { PoolTraits } from '../poolTraits';

export interface DosingPool extends PoolTraits {
  /** Only the values that the user entered. */
  fillWater: Readings;
}

export interface Replacement {
  kind: 'replacement';
  /** The percentage that would reach the target if it were replaced at once. */
  totalPct: number;
  /** The percentage to replace in each round. 100 for a spa, which is drained and refilled. */
  roundPct: number;
  roundCount: number;
  fillValue: number;
}

export interface FillWaterTooHigh {
  kind: 'fillWaterTooHigh';
  fillValue: number;
}

/** Draining more can let ground water lift the shell or shift a liner. */
function getMaxRoundPct({ liner }: PoolTraits): number {
  return liner === 'fiberglass' ? 25 : 33;
}

function roundToPct(fraction: number): number {
  return Math.max(Math.round(100 * fraction), 1);
}

/** The water replacement that lowers `parameter` to `target`, which must be below its reading. */
export function solveReplacement(
  water: Water,
  pool: DosingPool,
  parameter: MeasuredParameter,
  target: number,
): Replacement | FillWaterTooHigh {
  const current = water.readings[parameter] ?? target;
  const fillValue = getFillValue(pool.fillWater, parameter);
  // Partial rounds approach the fill water's value but never reach it.
  const isReachable = pool.kind === 'spa' ? fillValue <= target : fillValue < target;
  if (!isReachable) return { kind: 'fillWaterTooHigh', fillValue };

  const keptFraction = Math.max((target - fillValue) / (current - fillValue), Number.EPSILON);
  const totalPct = roundToPct(1 - keptFraction);
  if (pool.kind === 'spa')
    return { kind: 'replacement', totalPct, roundPct: 100, roundCount: 1, fillValue };

  let roundCount = 1;
  let roundPct = totalPct;
  while (roundPct > getMaxRoundPct(pool)) {
    roundCount += 1;
    roundPct = roundToPct(1 - keptFraction ** (1 / roundCount));
  }
  return { kind: 'replacement', totalPct, roundPct, roundCount, fillValue };
}
