import type { NumberRange, Parameter } from '../../chemistry/parameters';
import type { TestReading } from '../testReadings';
import type { TestSnapshot } from '../water/testSnapshots';
import { downsamplePoints, findExtremes, splitIntoBuckets } from './downsampling';
import { expandToWholeDays, type TimeSpan } from './periods';
import type { ReadingCache } from './readingCache';

/** A bucket is about 5 dp wide on a phone. */
export const BUCKET_COUNT = 60;

/** The target range from `at` until the next step. */
interface BandStep extends NumberRange {
  at: number;
}

interface SeriesStatistics {
  lowest: number;
  mean: number;
  highest: number;
  /** Rounded down, so that 100 means every test. */
  inRangePct: number;
}

/** Values are in storage units. */
export interface Series {
  parameter: Parameter;
  span: TimeSpan;
  /** Every reading in the span, oldest first. Never empty. */
  readings: readonly TestReading[];
  /** The subset of `readings` to draw. */
  downsampledReadings: readonly TestReading[];
  /** Has a step at each end of the span. */
  band: readonly BandStep[];
  statistics: SeriesStatistics;
}

function computeStatistics(readings: readonly TestReading[]): SeriesStatistics {
  const { lowest, highest } = findExtremes(readings);
  let sum = 0;
  let inRangeCount = 0;
  for (const { value, status } of readings) {
    sum += value;
    if (status === 'ok') inRangeCount += 1;
  }
  return {
    lowest: lowest.value,
    mean: sum / readings.length,
    highest: highest.value,
    inRangePct: Math.floor((100 * inRangeCount) / readings.length),
  };
}

/** The first of `snapshots` gives the range at the start of the span. */
function createBand(
  snapshots: readonly TestSnapshot[],
  parameter: Parameter,
  span: TimeSpan,
): BandStep[] {
  const steps: BandStep[] = [];
  let lastStep: BandStep | undefined;
  for (const { test, targets } of snapshots) {
    const { min, max } = targets[parameter];
    if (min === lastStep?.min && max === lastStep.max) continue;
    lastStep = { at: lastStep ? test.at : span.startTime, min, max };
    steps.push(lastStep);
  }
  if (!lastStep) return [];
  const laterSteps = splitIntoBuckets(steps.slice(1), span, BUCKET_COUNT).flatMap((bucket) =>
    bucket.slice(-1),
  );
  return [...steps.slice(0, 1), ...laterSteps, { ...lastStep, at: span.endTime }];
}

/** Undefined when no test in `period` has a value. An infinite period shrinks to the readings. */
export function createSeries(
  cache: ReadingCache,
  parameter: Parameter,
  period: TimeSpan,
): Series | undefined {
  const readings = cache.listReadings(parameter, period);
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return undefined;
  const span = Number.isFinite(period.startTime) ? period : expandToWholeDays(first.at, last.at);
  return {
    parameter,
    span,
    readings,
    downsampledReadings: downsamplePoints(readings, span, BUCKET_COUNT),
    band: createBand(cache.listSnapshotsInEffect(span), parameter, span),
    statistics: computeStatistics(readings),
  };
}
