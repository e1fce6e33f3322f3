import { getIndexValue } from '../../chemistry/model/saturationIndex';
import { isDerivedParameter, type Parameter, type Readings } from '../../chemistry/parameters';
import { resolveTargets, type Targets } from '../../chemistry/targets/resolveTargets';
import { findIndexAfter, type PoolLog, sliceByTime } from '../poolLog';
import type { WaterTest } from '../records/entries';
import type { Pool } from '../records/pool';
import { computeIndex } from './indices';
import { deriveTestValues } from './testValues';
import { collectReadings, getLastDrainTime, getReadingValues } from './timeline';

/** The water at the time of one test. */
export interface TestSnapshot {
  test: WaterTest;
  /** The test's own values, with derived combined or total chlorine. */
  values: Readings;
  /** `values` over the values carried forward from earlier tests. */
  carriedValues: Readings;
  /** The pool's current settings at that time's CYA. Equal targets share one object. */
  targets: Targets;
}

const targetCaches = new WeakMap<Pool, Map<string, Targets>>();

/** The pool's targets at `cya`. A clean-up applies only if it had started by `time`. */
export function getTargetsAt(pool: Pool, cya: number | undefined, time: number): Targets {
  const cleanup = pool.cleanup && time >= pool.cleanup.startedAt ? pool.cleanup : null;
  const cache = targetCaches.get(pool) ?? new Map<string, Targets>();
  const key = `${cya} ${cleanup?.level}`;
  let targets = cache.get(key);
  if (!targets) {
    targets = resolveTargets({ ...pool, cleanup }, cya);
    targetCaches.set(pool, cache.set(key, targets));
  }
  return targets;
}

function createSnapshot(pool: Pool, test: WaterTest, earlierValues: Readings): TestSnapshot {
  const values = deriveTestValues(test.values);
  const carriedValues = { ...earlierValues };
  let parameter: keyof Readings;
  for (parameter in values)
    carriedValues[parameter] = values[parameter] ?? earlierValues[parameter];
  return { test, values, carriedValues, targets: getTargetsAt(pool, carriedValues.cya, test.at) };
}

/** The cost is independent of the log's length, so a list row can call this while rendering. */
export function getTestSnapshot(pool: Pool, log: PoolLog, test: WaterTest): TestSnapshot {
  let earlierCount = findIndexAfter(log.tests, test.at - 1);
  while (log.tests[earlierCount]?.at === test.at && log.tests[earlierCount]?.id !== test.id) {
    earlierCount += 1;
  }
  const earlierReadings = collectReadings(log, earlierCount, getLastDrainTime(log, test.at));
  return createSnapshot(pool, test, getReadingValues(earlierReadings));
}

/** The snapshots of the tests with `startTime <= at <= endTime`, oldest first, in one pass. */
export function listTestSnapshots(
  pool: Pool,
  log: PoolLog,
  startTime: number,
  endTime: number,
): TestSnapshot[] {
  const snapshots: TestSnapshot[] = [];
  for (const test of sliceByTime(log.tests, startTime, endTime)) {
    const previous = snapshots.at(-1);
    const isSameFill = previous && previous.test.at > getLastDrainTime(log, test.at);
    snapshots.push(
      isSameFill
        ? createSnapshot(pool, test, previous.carriedValues)
        : getTestSnapshot(pool, log, test),
    );
  }
  return snapshots;
}

/**
 * The value that the test gives `parameter`, if any. An index is computed on each call, and only
 * for a test that measured pH, TA or CH: any other test would repeat the previous index.
 */
export function getSnapshotValue(
  pool: Pool,
  { values, carriedValues, targets }: TestSnapshot,
  parameter: Parameter,
): number | undefined {
  if (!isDerivedParameter(parameter)) return values[parameter];
  if ((values.ph ?? values.ta ?? values.ch) === undefined) return undefined;
  return getIndexValue(computeIndex(parameter, carriedValues, pool, targets));
}
