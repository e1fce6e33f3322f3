import { compareEntries } from '../../../logbook/poolLog';
import type { WaterTest } from '../../../logbook/records/entries';
import { MAX_NOTE_LENGTH } from '../../../logbook/records/fields';
import { MINUTE_MS } from '../../../logbook/time';
import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';

const MAX_TEST_DURATION_MS = 20 * MINUTE_MS;

function joinNotes(first: string, second: string): string {
  return first.includes(second) ? first : `${first}\n${second}`.trim();
}

function canMerge(test: WaterTest, next: WaterTest): boolean {
  return (
    next.at - test.at <= MAX_TEST_DURATION_MS &&
    !Object.keys(next.values).some((parameter) => parameter in test.values) &&
    joinNotes(test.note, next.note).length <= MAX_NOTE_LENGTH
  );
}

/** Joins a pool's single readings into one test, for 20 minutes or until a parameter repeats. */
export async function groupReadings(
  singleReadings: readonly WaterTest[],
  options: TaskOptions,
): Promise<WaterTest[]> {
  const tests: WaterTest[] = [];
  const openTestsByPool = new Map<string, WaterTest>();

  function addReading(next: WaterTest): void {
    const test = openTestsByPool.get(next.poolId);
    if (test && canMerge(test, next)) {
      test.values = { ...test.values, ...next.values };
      test.note = joinNotes(test.note, next.note);
      if (next.offScale) test.offScale = { ...test.offScale, ...next.offScale };
    } else {
      const newTest = { ...next };
      openTestsByPool.set(next.poolId, newTest);
      tests.push(newTest);
    }
  }

  await mapInSlices([...singleReadings].sort(compareEntries), addReading, options);
  return tests;
}
