import { sliceByTime } from '../poolLog';
import { DAY_MS, HOUR_MS } from '../time';
import { getLastDrainTime } from '../water/timeline';
import type { WaterHistory } from '../water/waterHistory';
import { type DecayModel, listSegments, type Segment, simulateDecay } from './decayModel';

export type LossEstimate =
  /** `dailyLoss` is the mean in ppm, at the FC levels that the pool really had. */
  | { kind: 'estimate'; decayRate: number; dailyLoss: number }
  | { kind: 'tooFewTests'; missingTestCount: number };

/** The span between two FC tests. */
interface Interval {
  startFc: number;
  endFc: number;
  segments: Segment[];
  weight: number;
}

const WINDOW_MS = 35 * DAY_MS;
const WEIGHT_HALF_LIFE_MS = 7 * DAY_MS;
const MIN_INTERVAL_COUNT = 3;
const MAX_INTERVAL_COUNT = 14;

/** Over a shorter span the kit's error hides the loss; over a longer one, doses go unlogged. */
const INTERVAL_RANGE_MS = { min: 16 * HOUR_MS, max: 10 * DAY_MS };

/** One drop of a drop kit, in ppm. */
const KIT_ERROR = 0.5;

/** Per day, from 0.002 to about 3 in steps of 6%. */
const CANDIDATE_RATES = Array.from({ length: 126 }, (_, index) => 0.002 * 1.06 ** index);

function listFcReadings({ log, now, latestTest }: WaterHistory): { at: number; fc: number }[] {
  const startTime = Math.max(now - WINDOW_MS, getLastDrainTime(log, now) + 1);
  return sliceByTime(log.tests, startTime, latestTest?.at ?? now).flatMap(
    ({ at, values: { fc }, offScale }) => (fc === undefined || offScale?.fc ? [] : { at, fc }),
  );
}

function listIntervals(history: WaterHistory, model: DecayModel): Interval[] {
  const intervals: Interval[] = [];
  const readings = listFcReadings(history).reverse();
  let [end] = readings;
  for (const start of readings) {
    if (!end || intervals.length === MAX_INTERVAL_COUNT) break;
    if (end.at - start.at < INTERVAL_RANGE_MS.min) continue;
    if (end.at - start.at <= INTERVAL_RANGE_MS.max) {
      intervals.push({
        startFc: start.fc,
        endFc: end.fc,
        segments: listSegments(model, start.at, end.at),
        weight: 0.5 ** ((history.now - end.at) / WEIGHT_HALF_LIFE_MS),
      });
    }
    end = start;
  }
  return intervals;
}

function sumWeighted(intervals: Interval[], getValue: (interval: Interval) => number): number {
  return intervals.reduce((sum, interval) => sum + interval.weight * getValue(interval), 0);
}

/** Pseudo-Huber loss: linear past the kit's error, so one party or unlogged dose counts little. */
function computeFitError(intervals: Interval[], decayRate: number): number {
  return sumWeighted(intervals, ({ startFc, endFc, segments }) =>
    Math.hypot(KIT_ERROR, simulateDecay(startFc, segments, decayRate).fc - endFc),
  );
}

function fitDecayRate(intervals: Interval[]): number {
  const fits = CANDIDATE_RATES.map((rate) => ({ rate, error: computeFitError(intervals, rate) }));
  return fits.reduce((best, fit) => (fit.error < best.error ? fit : best)).rate;
}

/** The decay rate that best predicts each recent FC test from the one before it. */
export function estimateLoss(history: WaterHistory, model: DecayModel): LossEstimate {
  const intervals = listIntervals(history, model);
  // An interval that ends at 0 gives only a lower bound on the loss.
  const missingTestCount = MIN_INTERVAL_COUNT - intervals.filter(({ endFc }) => endFc > 0).length;
  if (missingTestCount > 0) return { kind: 'tooFewTests', missingTestCount };

  const decayRate = fitDecayRate(intervals);
  const lostFc = sumWeighted(
    intervals,
    ({ startFc, segments }) => simulateDecay(startFc, segments, decayRate).lostFc,
  );
  const dayCount = sumWeighted(intervals, ({ segments }) =>
    segments.reduce((sum, { exposureDays }) => sum + exposureDays, 0),
  );
  return { kind: 'estimate', decayRate, dailyLoss: lostFc / dayCount };
}
