import type { Entry } from './records/entries';
import type { EntryCollection, RecordSet } from './records/recordSet';

/** One pool's entries, each collection sorted oldest first. */
export type PoolLog = Pick<RecordSet, EntryCollection>;

export const EMPTY_POOL_LOG: PoolLog = { tests: [], additions: [], maintenanceEvents: [] };

/** A total order, so entries with equal times sort identically after a restart. */
export function compareEntries(left: Entry, right: Entry): number {
  return left.at - right.at || left.updatedAt - right.updatedAt || (left.id < right.id ? -1 : 1);
}

/** Binary search: the index of the first entry that matches, or the length if none does. */
function findPartitionIndex<T>(entries: readonly T[], isMatch: (entry: T) => boolean): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isMatch(entries[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Index of the first entry later than `time`, or the length if there is none. */
export function findIndexAfter(entries: readonly { at: number }[], time: number): number {
  return findPartitionIndex(entries, (entry) => entry.at > time);
}

/** The last entry with `at <= time`. */
export function findLatestEntry<T extends { at: number }>(
  entries: readonly T[],
  time: number,
): T | undefined {
  return entries[findIndexAfter(entries, time) - 1];
}

/** The entries with `startTime <= at <= endTime`. */
export function sliceByTime<T extends { at: number }>(
  entries: readonly T[],
  startTime: number,
  endTime: number,
): T[] {
  const startIndex = findPartitionIndex(entries, (entry) => entry.at >= startTime);
  return entries.slice(startIndex, findIndexAfter(entries, endTime));
}

/** Entries are compared by identity, which a write preserves for those that it does not change. */
export function getCommonPrefixLength(left: readonly Entry[], right: readonly Entry[]): number {
  if (left === right) return left.length;
  const maxLength = Math.min(left.length, right.length);
  let length = 0;
  while (length < maxLength && left[length] === right[length]) length += 1;
  return length;
}

/** Merges `added` into `sorted`. Only the tail from the oldest added entry onward is re-sorted. */
export function mergeEntries<T extends Entry>(
  sorted: readonly T[],
  added: readonly T[],
): readonly T[] {
  if (added.length === 0) return sorted;
  const oldestTime = added.reduce((oldest, entry) => Math.min(oldest, entry.at), Infinity);
  const tailIndex = findPartitionIndex(sorted, (entry) => entry.at >= oldestTime);
  const tail = sorted.slice(tailIndex).concat(added).sort(compareEntries);
  return sorted.slice(0, tailIndex).concat(tail);
}
