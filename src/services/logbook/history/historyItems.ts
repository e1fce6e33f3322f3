import type { EntryCollection, RecordTypes } from '../records/recordSet';
import { getDayIndex } from '../time';

export type LogEntry = RecordTypes[EntryCollection];

/** A `day` item is the heading above its `entry`, the newest of that day. */
export interface HistoryItem {
  kind: 'day' | 'entry';
  key: string;
  entry: LogEntry;
}

interface HistoryPage {
  items: HistoryItem[];
  /** Whether older entries remain unread. */
  hasMore: boolean;
}

/**
 * The newest `maxEntryCount` matches among `entries` (sorted oldest first), under a heading for
 * each recorded day. Older entries are not read, so the cost is independent of the log's length.
 */
export function listHistoryItems(
  entries: readonly LogEntry[],
  maxEntryCount: number,
  isMatch: (entry: LogEntry) => boolean,
): HistoryPage {
  const items: HistoryItem[] = [];
  let entryCount = 0;
  let previousDayIndex: number | undefined;
  let index = entries.length - 1;
  for (; index >= 0 && entryCount < maxEntryCount; index -= 1) {
    const entry = entries[index] as LogEntry;
    if (!isMatch(entry)) continue;
    const dayIndex = getDayIndex(entry);
    // Keyed by entry, because travel across time zones can make a day appear twice.
    if (dayIndex !== previousDayIndex) items.push({ kind: 'day', key: `day:${entry.id}`, entry });
    items.push({ kind: 'entry', key: entry.id, entry });
    previousDayIndex = dayIndex;
    entryCount += 1;
  }
  return { items, hasMore: index >= 0 };
}
