import type { EntryCollection, RecordTypes } from '../records/recordSet';
import { getDayIndex } from '../time';

export type LogEntry = RecordTypes[EntryCollection];

export interface HistoryItem {
  entry: LogEntry;
  /** True for a day's newest entry. Travel across time zones can make a day appear twice. */
  hasDayHeading: boolean;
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
  let previousDayIndex: number | undefined;
  let index = entries.length - 1;
  for (; index >= 0 && items.length < maxEntryCount; index -= 1) {
    const entry = entries[index] as LogEntry;
    if (!isMatch(entry)) continue;
    const dayIndex = getDayIndex(entry);
    items.push({ entry, hasDayHeading: dayIndex !== previousDayIndex });
    previousDayIndex = dayIndex;
  }
  return { items, hasMore: index >= 0 };
}
