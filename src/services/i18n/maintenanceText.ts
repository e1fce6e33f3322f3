import { isBuiltInMaintenanceItemId } from '../logbook/builtInMaintenanceItems';
import { type MaintenanceItem, REPLACE_WATER_ID } from '../logbook/maintenanceItems';
import type { Entry, MaintenanceEvent } from '../logbook/records/entries';
import type { Formatter } from './formatter';

export type ItemReference = Pick<MaintenanceItem, 'itemId' | 'name'>;

interface MaintenanceWork {
  items: readonly ItemReference[];
  replacedPct?: number;
}

/** A built-in item's translated name, or a custom item's own. */
export function formatMaintenanceItem({ itemId, name }: ItemReference, { t }: Formatter): string {
  return isBuiltInMaintenanceItemId(itemId) ? t(`maintenance.item.${itemId}`) : (name ?? itemId);
}

/** "Brush, Vacuum, Replace water (25%)". */
export function formatMaintenanceEvent(
  { items, replacedPct }: MaintenanceWork,
  format: Formatter,
): string {
  const texts = items.map((item) => {
    const name = formatMaintenanceItem(item, format);
    const hasShare = item.itemId === REPLACE_WATER_ID && replacedPct !== undefined;
    return hasShare ? `${name} (${format.formatPercent(replacedPct)})` : name;
  });
  return texts.join(', ');
}

/** In the largest unit that divides `days`: "Every 3 months". */
export function formatInterval(days: number | null, { t }: Formatter): string {
  if (days === null) return t('maintenance.interval.asNeeded');
  if (days % 365 === 0) return t('maintenance.interval.years', { count: days / 365 });
  if (days % 30 === 0) return t('maintenance.interval.months', { count: days / 30 });
  if (days % 7 === 0) return t('maintenance.interval.weeks', { count: days / 7 });
  return t('reminders.interval', { count: days });
}

/** Copies each item's current name into the event. */
export function createMaintenanceEvent(
  entry: Entry,
  { items, replacedPct }: MaintenanceWork,
  format: Formatter,
): MaintenanceEvent {
  const event = {
    ...entry,
    items: items.map((item) => ({
      itemId: item.itemId,
      name: formatMaintenanceItem(item, format),
    })),
  };
  return replacedPct === undefined ? event : { ...event, replacedPct };
}
