import { findLatestEntry, type PoolLog } from './poolLog';
import type { Entry } from './records/entries';
import { ENTRY_COLLECTIONS } from './records/recordSet';
import { expandToWholeDays } from './series/periods';

/** The time of the last entry of any collection with `at <= endTime`. */
export function findLastEntryTime(log: PoolLog, endTime: number): number | undefined {
  const times = ENTRY_COLLECTIONS.flatMap(
    (collection) => findLatestEntry<Entry>(log[collection], endTime)?.at ?? [],
  );
  return times.length > 0 ? Math.max(...times) : undefined;
}

/** A visit is a local day that has an entry. Returns the start of each such day, newest first. */
export function listVisitTimes(log: PoolLog, now: number, maxCount: number): number[] {
  const visitTimes: number[] = [];
  let entryTime = findLastEntryTime(log, expandToWholeDays(now, now).endTime);
  while (entryTime !== undefined && visitTimes.length < maxCount) {
    const { startTime } = expandToWholeDays(entryTime, entryTime);
    visitTimes.push(startTime);
    entryTime = findLastEntryTime(log, startTime - 1);
  }
  return visitTimes;
}
