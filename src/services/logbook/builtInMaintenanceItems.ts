import type { PoolKind } from '../chemistry/poolTraits';

/** For each pool kind that an item applies to, its default interval in days, or null for none. */
export type MaintenanceIntervals = Partial<Record<PoolKind, number | null>>;

/** The ids are stored in user data: never rename or remove one. */
export const BUILT_IN_MAINTENANCE_ITEMS = {
  skim: { pool: 4 },
  'empty-baskets': { pool: 7 },
  brush: { pool: 7 },
  vacuum: { pool: 7 },
  'clean-waterline': { pool: 7, spa: 14 },
  'top-up-water': { pool: 7, spa: null },
  backwash: { pool: null },
  'rinse-filter': { spa: 14 },
  'clean-filter': { pool: 90, spa: 30 },
  'clean-cover': { spa: 30 },
  'inspect-salt-cell': { pool: 90, spa: 90 },
  aerate: { pool: null, spa: null },
  'replace-water': { pool: null, spa: 120 },
  'purge-pipes': { spa: 120 },
  'check-drain-covers': { pool: 30 },
  'test-breaker': { pool: 30, spa: 30 },
  'replace-reagents': { pool: 365, spa: 365 },
  'replace-filter': { pool: 730, spa: 365 },
  'replace-sand': { pool: 1_825 },
  'replace-salt-cell': { pool: 1_460, spa: null },
  'replace-mineral-cartridge': { spa: 120 },
  'open-pool': { pool: 365 },
  winterize: { pool: 365 },
} satisfies Record<string, MaintenanceIntervals>;

export type BuiltInMaintenanceItemId = keyof typeof BUILT_IN_MAINTENANCE_ITEMS;

export function isBuiltInMaintenanceItemId(id: string): id is BuiltInMaintenanceItemId {
  return Object.hasOwn(BUILT_IN_MAINTENANCE_ITEMS, id);
}
