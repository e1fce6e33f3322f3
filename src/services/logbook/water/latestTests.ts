import type { MeasuredParameter } from '../../chemistry/parameters';
import { getCommonPrefixLength } from '../poolLog';
import type { WaterTest } from '../records/entries';
import { deriveTestValues } from './testValues';

/** For each parameter, the last test that measured it. */
type LatestTests = Partial<Record<MeasuredParameter, WaterTest>>;

interface CheckpointCache {
  tests: readonly WaterTest[];
  /** Element n covers the first n * CHECKPOINT_INTERVAL elements of `tests`. */
  checkpoints: LatestTests[];
}

const CHECKPOINT_INTERVAL = 32;

/** Keyed by a log's oldest test, because each save replaces the array but keeps its elements. */
const checkpointCaches = new WeakMap<WaterTest, CheckpointCache>();

function applyTests(previous: LatestTests | undefined, tests: readonly WaterTest[]): LatestTests {
  const latestTests = { ...previous };
  for (const test of tests) {
    const values = deriveTestValues(test.values);
    let parameter: MeasuredParameter;
    for (parameter in values) {
      if (values[parameter] !== undefined) latestTests[parameter] = test;
    }
  }
  return latestTests;
}

/** The cached checkpoints that precede the first changed element of `tests`. */
function getValidCheckpoints(tests: readonly WaterTest[], oldestTest: WaterTest): LatestTests[] {
  const cache = checkpointCaches.get(oldestTest) ?? { tests, checkpoints: [{}] };
  const unchangedCount = getCommonPrefixLength(cache.tests, tests);
  cache.checkpoints.splice(Math.floor(unchangedCount / CHECKPOINT_INTERVAL) + 1);
  cache.tests = tests;
  checkpointCaches.set(oldestTest, cache);
  return cache.checkpoints;
}

/**
 * Considers the first `testCount` elements of `tests`. A backward search would read the whole log
 * for a parameter that was never measured, so this resumes from a cached checkpoint.
 */
export function findLatestTests(tests: readonly WaterTest[], testCount: number): LatestTests {
  const oldestTest = tests[0];
  if (!oldestTest) return {};
  const checkpoints = getValidCheckpoints(tests, oldestTest);
  const checkpointIndex = Math.floor(testCount / CHECKPOINT_INTERVAL);
  while (checkpoints.length <= checkpointIndex) {
    const endIndex = checkpoints.length * CHECKPOINT_INTERVAL;
    const block = tests.slice(endIndex - CHECKPOINT_INTERVAL, endIndex);
    checkpoints.push(applyTests(checkpoints.at(-1), block));
  }
  const remainder = tests.slice(checkpointIndex * CHECKPOINT_INTERVAL, testCount);
  return applyTests(checkpoints[checkpointIndex], remainder);
}
