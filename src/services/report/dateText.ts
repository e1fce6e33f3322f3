import type { Formatter } from '../i18n/formatter';
import type { TimeSpan } from '../logbook/series/periods';
import { createTimestamp, type Timestamp } from '../logbook/time';

/** Never "today": a report is read on other days. */
export function formatDateAndTime(timestamp: Timestamp, format: Formatter): string {
  return `${format.formatDate(timestamp)}, ${format.formatTime(timestamp)}`;
}

export function formatSpan({ startTime, endTime }: TimeSpan, format: Formatter): string {
  const start = format.formatDate(createTimestamp(startTime));
  const end = format.formatDate(createTimestamp(endTime));
  return start === end ? start : format.t('report.dateRange', { start, end });
}
