import type { PoolKind } from '../../chemistry/poolTraits';
import type { BuiltInMaintenanceItemId } from '../builtInMaintenanceItems';
import { type PoolLog, sliceByTime } from '../poolLog';
import type { ProductCatalog } from '../products/productCatalog';
import type { MaintenanceEvent } from '../records/entries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getOrderTime } from '../water/timeline';
import { listRecentTreatments, type Treatment } from '../water/treatments';

export const AERATE_ID: BuiltInMaintenanceItemId = 'aerate';
export const AERATION_RETEST_MS: Record<PoolKind, number> = { pool: DAY_MS, spa: HOUR_MS };

interface Aeration extends Pick<Treatment, 'at' | 'orderTime' | 'retestAt'> {
  kind: 'aeration';
  entry: MaintenanceEvent;
}

export type CompletedStep = Treatment | Aeration;

/** The additions, partial replacements and aerations logged from `startTime`, oldest first. */
export function listCompletedSteps(
  catalog: ProductCatalog,
  log: PoolLog,
  startTime: number,
  now: number,
): CompletedStep[] {
  // An entry's order time can be up to a minute after its `at`.
  const sliceTime = startTime - MINUTE_MS;
  const additions = sliceByTime(log.additions, sliceTime, Infinity);
  const aerations = sliceByTime(log.maintenanceEvents, sliceTime, Infinity)
    .filter(({ items }) => items.some(({ itemId }) => itemId === AERATE_ID))
    .map((entry): Aeration => ({
      kind: 'aeration',
      entry,
      at: entry.at,
      orderTime: getOrderTime(entry),
      retestAt: entry.at + AERATION_RETEST_MS[catalog.pool.kind],
    }));
  return [...listRecentTreatments(catalog, { ...log, additions }, now), ...aerations]
    .filter(({ orderTime }) => orderTime >= startTime)
    .sort((left, right) => left.orderTime - right.orderTime);
}
