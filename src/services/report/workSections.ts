import { formatMaintenanceEvent } from '../i18n/maintenanceText';
import { formatUsage } from '../i18n/usageText';
import { compareEntries, type PoolLog } from '../logbook/poolLog';
import { createProductCatalog } from '../logbook/products/productCatalog';
import type { Entry, MaintenanceEvent } from '../logbook/records/entries';
import { listProductUsage } from '../logbook/usage';
import { formatDateAndTime } from './dateText';
import type { Report, ReportInput } from './report';

const MAX_NOTE_COUNT = 20;

interface ItemSummary {
  item: MaintenanceEvent['items'][number];
  lastEvent: MaintenanceEvent;
  eventCount: number;
}

/** "8:12 AM" or "2 times" in a visit; "7/15/2026" or "2 times, last on 7/15/2026" in a period. */
function formatOccurrences(count: number, lastEntry: Entry, { kind, format }: ReportInput): string {
  const times = format.formatNumber(count);
  if (kind === 'visit') {
    return count === 1 ? format.formatTime(lastEntry) : format.t('report.repeated', { times });
  }
  const date = format.formatDate(lastEntry);
  return count === 1 ? date : format.t('report.repeatedUntil', { times, date });
}

export function createAdditionSection(input: ReportInput, entries: PoolLog): Report['additions'] {
  const { pool, customChemicals, format } = input;
  const catalog = createProductCatalog(pool, customChemicals);
  return {
    title: format.t('report.additions'),
    items: listProductUsage(catalog, entries.additions).map((usage) => ({
      ...formatUsage(usage, format),
      description: formatOccurrences(usage.additionCount, usage.lastAddition, input),
    })),
  };
}

export function createMaintenanceSection(
  input: ReportInput,
  entries: PoolLog,
): Report['maintenance'] {
  const { kind, format } = input;
  const summariesById = new Map<string, ItemSummary>();
  for (const event of entries.maintenanceEvents) {
    for (const item of event.items) {
      const eventCount = (summariesById.get(item.itemId)?.eventCount ?? 0) + 1;
      summariesById.set(item.itemId, { item, lastEvent: event, eventCount });
    }
  }
  return {
    title: format.t('report.maintenance'),
    items: [...summariesById.values()].map(({ item, lastEvent, eventCount }) => {
      const isSingle = eventCount === 1;
      const replacedPct = isSingle ? lastEvent.replacedPct : undefined;
      return {
        title: formatMaintenanceEvent({ items: [item], replacedPct }, format),
        description:
          isSingle && kind === 'visit'
            ? undefined
            : formatOccurrences(eventCount, lastEvent, input),
      };
    }),
  };
}

export function createNoteSection({ format }: ReportInput, entries: PoolLog): Report['notes'] {
  const collections = Object.values<readonly Entry[]>(entries).map((collection) =>
    collection.filter(({ note }) => note.trim() !== ''),
  );
  const noteCount = collections.reduce((sum, { length }) => sum + length, 0);
  const latestEntries = collections
    .flatMap((collection) => collection.slice(-MAX_NOTE_COUNT))
    .sort(compareEntries)
    .slice(-MAX_NOTE_COUNT);
  const counts = { shown: MAX_NOTE_COUNT, total: format.formatNumber(noteCount) };
  return {
    title: format.t('report.notes.title'),
    caption: noteCount > MAX_NOTE_COUNT ? format.t('report.notes.latest', counts) : undefined,
    items: latestEntries.map((entry) => ({
      title: formatDateAndTime(entry, format),
      text: entry.note.trim(),
    })),
  };
}
