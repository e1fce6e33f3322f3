import { type PoolLog, sliceByTime } from '../logbook/poolLog';
import { ENTRY_COLLECTIONS } from '../logbook/records/recordSet';
import { expandToWholeDays, type TimeSpan } from '../logbook/series/periods';
import { getReadingCache } from '../logbook/series/readingCache';
import { createTimestamp } from '../logbook/time';
import { findLastEntryTime } from '../logbook/visits';
import { formatSpan } from './dateText';
import type { Report, ReportInput } from './report';
import { createTrendSection } from './trendSection';
import { createReadingSection, createWarning } from './waterSections';
import { createAdditionSection, createMaintenanceSection, createNoteSection } from './workSections';

/** Limits `span` to the days from the first entry to today. */
function clampSpan({ log, span, now }: ReportInput): TimeSpan {
  const firstTime = Math.min(...ENTRY_COLLECTIONS.map((name) => log[name][0]?.at ?? now));
  return expandToWholeDays(Math.max(span.startTime, firstTime), Math.min(span.endTime, now));
}

function sliceLog(log: PoolLog, { startTime, endTime }: TimeSpan): PoolLog {
  return {
    tests: sliceByTime(log.tests, startTime, endTime),
    additions: sliceByTime(log.additions, startTime, endTime),
    maintenanceEvents: sliceByTime(log.maintenanceEvents, startTime, endTime),
  };
}

/** Resolves to null when the span has no entry. */
export async function createReport(
  requestedInput: ReportInput,
  signal?: AbortSignal,
): Promise<Report | null> {
  const input = { ...requestedInput, span: clampSpan(requestedInput) };
  const { pool, log, span, format, now } = input;
  const { t } = format;
  const lastEntryTime = findLastEntryTime(log, span.endTime);
  if (lastEntryTime === undefined || lastEntryTime < span.startTime) return null;

  const entries = sliceLog(log, span);
  const cache = getReadingCache(pool, log);
  return {
    format,
    poolName: pool.name,
    poolDescription: [
      t(`pools.kind.${pool.kind}`),
      format.formatVolume(pool.volumeLitres),
      t(`pools.sanitizer.${pool.sanitizer}`),
    ].join(' · '),
    dateText: formatSpan(span, format),
    warning: createWarning(input),
    readings: createReadingSection(input, cache, lastEntryTime),
    trends: await createTrendSection(input, cache, signal),
    additions: createAdditionSection(input, entries),
    maintenance: createMaintenanceSection(input, entries),
    notes: createNoteSection(input, entries),
    footer: t('report.footer', { date: format.formatDate(createTimestamp(now)) }),
  };
}
