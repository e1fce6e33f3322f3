import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { isStale } from '../water/timeline';
import type { WaterHistory } from '../water/waterHistory';
import {
  computeDailyLoss,
  createDecayModel,
  type DecayModel,
  listSegments,
  simulateDecay,
} from './decayModel';
import { estimateLoss } from './estimateLoss';

export type ChlorineForecast =
  | { kind: 'needsSaltCell' }
  | { kind: 'tooFewTests'; missingTestCount: number }
  | {
      kind: 'forecast';
      dailyLoss: number;
      currentFc: number;
      /** When FC falls under its minimum: `now` if it already has, null past HORIZON_MS. */
      minimumAt: number | null;
    };

const HORIZON_MS = 6 * DAY_MS;
const STEP_MS = 3 * HOUR_MS;

function findMinimumTime(
  { now, targets }: WaterHistory,
  model: DecayModel,
  currentFc: number,
  decayRate: number,
): number | null {
  let fc = currentFc;
  for (let time = now; time <= now + HORIZON_MS; time += STEP_MS) {
    if (fc < targets.fc.min) return time;
    fc = simulateDecay(fc, listSegments(model, time, time + STEP_MS), decayRate).fc;
  }
  return null;
}

/** Undefined for bromine, during a clean-up, and without a fresh FC reading to start from. */
export function getChlorineForecast(history: WaterHistory): ChlorineForecast | undefined {
  const { pool, now, readings } = history;
  if (pool.sanitizer === 'bromine' || pool.cleanup) return undefined;
  if (!readings.fc || readings.fc.offScale || isStale('fc', readings.fc.at, now)) return undefined;
  if (pool.sanitizer === 'salt' && !pool.saltCell) return { kind: 'needsSaltCell' };

  const model = createDecayModel(history);
  const loss = estimateLoss(history, model);
  if (loss.kind === 'tooFewTests') return loss;

  // The extra minute includes a dose that was logged at `now`.
  const segments = listSegments(model, readings.fc.at, now + MINUTE_MS);
  const currentFc = simulateDecay(readings.fc.value, segments, loss.decayRate).fc;
  const minimumAt = findMinimumTime(history, { ...model, doses: [] }, currentFc, loss.decayRate);
  return { kind: 'forecast', dailyLoss: loss.dailyLoss, currentFc, minimumAt };
}

/** The ppm per day that a salt cell must make to hold the ideal FC, once the log shows it. */
export function estimateCellDemand(history: WaterHistory): number | undefined {
  if (!history.pool.saltCell || history.pool.cleanup) return undefined;
  const loss = estimateLoss(history, createDecayModel(history));
  if (loss.kind === 'tooFewTests') return undefined;
  return computeDailyLoss(loss.decayRate, history.targets.fc.ideal);
}
