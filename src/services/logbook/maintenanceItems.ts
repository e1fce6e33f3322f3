import {
  BUILT_IN_MAINTENANCE_ITEMS,
  type BuiltInMaintenanceItemId,
} from './builtInMaintenanceItems';
import type { CustomMaintenanceItem } from './records/customMaintenanceItem';
import type { Pool } from './records/pool';

export interface MaintenanceItem {
  itemId: string;
  /** Absent for a built-in item, whose name is translated from its id. */
  name?: string;
  /** The usual interval, or null when the item has no schedule. */
  intervalDays: number | null;
}

export const REPLACE_WATER_ID: BuiltInMaintenanceItemId = 'replace-water';

const SALT_CELL_ITEM_IDS: readonly string[] = [
  'inspect-salt-cell',
  'replace-salt-cell',
] satisfies BuiltInMaintenanceItemId[];

/** The built-in items that apply to `pool`, then the custom items that are not deleted. */
export function listMaintenanceItems(
  pool: Pick<Pool, 'kind' | 'sanitizer'>,
  customItems: readonly CustomMaintenanceItem[],
): MaintenanceItem[] {
  const builtInItems = Object.entries<Partial<Record<Pool['kind'], number | null>>>(
    BUILT_IN_MAINTENANCE_ITEMS,
  ).flatMap(([itemId, { [pool.kind]: intervalDays }]) => {
    const hasEquipment = pool.sanitizer === 'salt' || !SALT_CELL_ITEM_IDS.includes(itemId);
    return hasEquipment && intervalDays !== undefined ? { itemId, intervalDays } : [];
  });
  return [
    ...builtInItems,
    ...customItems
      .filter(({ isDeleted }) => !isDeleted)
      .map(({ id, name }) => ({ itemId: id, name, intervalDays: null })),
  ];
}
