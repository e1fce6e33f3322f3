import { sliceByTime } from '../poolLog';
import { DAY_MS, HOUR_MS } from '../time';
import { getLastDrainTime } from '../water/timeline';
import type { WaterHistory } from '../water/waterHistory';
import { type DecayModel, listSegments, type Segment, simulateDecay } from './decayModel';

type LossEstimate =
  /** `dailyLoss` is the median in ppm, at the FC levels that the pool really had. */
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

/** A larger residual, in ppm, is a typo or an unlogged dose. */
const MAX_RESIDUAL = 4;

/** Per day, from 0.003 to about 3. The best one is then refined in steps of 7%. */
const COARSE_RATES = Array.from({ length: 11 }, (_, index) => 0.003 * 2 ** index);
const REFINEMENT_FACTORS = Array.from({ length: 17 }, (_, index) => 1.07 ** (index - 8));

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

/** Pseudo-Huber loss: linear past the kit's error, so that one unusual day counts little. */
function computeFitError(intervals: Interval[], decayRate: number): number {
  return intervals.reduce((sum, { startFc, endFc, segments, weight }) => {
    const residual = simulateDecay(startFc, segments, decayRate).fc - endFc;
    return sum + weight * Math.hypot(KIT_ERROR, Math.min(Math.abs(residual), MAX_RESIDUAL));
  }, 0);
}

function findBestRate(intervals: Interval[], rates: number[]): number {
  const fits = rates.map((rate) => ({ rate, error: computeFitError(intervals, rate) }));
  return fits.reduce((best, fit) => (fit.error < best.error ? fit : best)).rate;
}

function computeMedianLoss(intervals: Interval[], decayRate: number): number {
  const dailyLosses = intervals
    .map(({ startFc, segments }) => {
      const dayCount = segments.reduce((sum, { exposureDays }) => sum + exposureDays, 0);
      return simulateDecay(startFc, segments, decayRate).lostFc / dayCount;
    })
    .sort((left, right) => left - right);
  return dailyLosses[Math.floor(dailyLosses.length / 2)] ?? 0;
}

/** The decay rate that best predicts each recent FC test from the one before it. */
export function estimateLoss(history: WaterHistory, model: DecayModel): LossEstimate {
  const intervals = listIntervals(history, model);
  // An interval that ends at 0 gives only a lower bound on the loss.
  const missingTestCount = MIN_INTERVAL_COUNT - intervals.filter(({ endFc }) => endFc > 0).length;
  if (missingTestCount > 0) return { kind: 'tooFewTests', missingTestCount };

  const coarseRate = findBestRate(intervals, COARSE_RATES);
  const fineRates = REFINEMENT_FACTORS.map((factor) => factor * coarseRate);
  const decayRate = findBestRate(intervals, fineRates);
  return { kind: 'estimate', decayRate, dailyLoss: computeMedianLoss(intervals, decayRate) };
}
