import {
  BUILT_IN_MAINTENANCE_ITEMS,
  type BuiltInMaintenanceItemId,
  type MaintenanceIntervals,
} from './builtInMaintenanceItems';
import { sliceByTime } from './poolLog';
import type { CustomMaintenanceItem } from './records/customMaintenanceItem';
import type { MaintenanceEvent } from './records/entries';
import type { Pool } from './records/pool';
import { DAY_MS, getDayIndex } from './time';

export interface MaintenanceItem {
  itemId: string;
  /** Absent for a built-in item, whose name is translated from its id. */
  name?: string;
  /** The usual interval, or null when the item has no schedule. */
  intervalDays: number | null;
}

export const REPLACE_WATER_ID: BuiltInMaintenanceItemId = 'replace-water';
export const AERATE_ID: BuiltInMaintenanceItemId = 'aerate';

const SALT_CELL_ITEM_IDS: readonly string[] = [
  'inspect-salt-cell',
  'replace-salt-cell',
] satisfies BuiltInMaintenanceItemId[];

/** These change the water's chemistry, so they are never repeated as routine. */
const TREATMENT_ITEM_IDS: readonly string[] = [
  REPLACE_WATER_ID,
  AERATE_ID,
] satisfies BuiltInMaintenanceItemId[];

function listBuiltInItems({
  kind,
  sanitizer,
}: Pick<Pool, 'kind' | 'sanitizer'>): MaintenanceItem[] {
  const intervalsByItemId: Record<string, MaintenanceIntervals> = BUILT_IN_MAINTENANCE_ITEMS;
  return Object.entries(intervalsByItemId).flatMap(([itemId, intervals]) => {
    const intervalDays = intervals[kind];
    const hasEquipment = sanitizer === 'salt' || !SALT_CELL_ITEM_IDS.includes(itemId);
    return hasEquipment && intervalDays !== undefined ? [{ itemId, intervalDays }] : [];
  });
}

/** The built-in items that apply to `pool`, then the custom items that are not deleted. */
export function listMaintenanceItems(
  pool: Pick<Pool, 'kind' | 'sanitizer'>,
  customItems: readonly CustomMaintenanceItem[],
): MaintenanceItem[] {
  return [
    ...listBuiltInItems(pool),
    ...customItems
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ id, name }) => ({ itemId: id, name, intervalDays: null })),
  ];
}

/** Those of `items` that were done on the last day with any routine work. */
export function listLastRoutineItems(
  items: readonly MaintenanceItem[],
  events: readonly MaintenanceEvent[],
): MaintenanceItem[] {
  const routineItems = items.filter(({ itemId }) => !TREATMENT_ITEM_IDS.includes(itemId));
  const routineIds = new Set(routineItems.map(({ itemId }) => itemId));
  const lastEvent = events.findLast((event) =>
    event.items.some(({ itemId }) => routineIds.has(itemId)),
  );
  if (!lastEvent) return [];

  const doneIds = sliceByTime(events, lastEvent.at - DAY_MS, lastEvent.at)
    .filter((event) => getDayIndex(event) === getDayIndex(lastEvent))
    .flatMap((event) => event.items.map(({ itemId }) => itemId));
  return routineItems.filter(({ itemId }) => doneIds.includes(itemId));
}
