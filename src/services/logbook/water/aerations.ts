import type { PoolKind } from '../../chemistry/poolTraits';
import { AERATE_ID } from '../maintenanceItems';
import { type PoolLog, sliceByTime } from '../poolLog';
import type { MaintenanceEvent } from '../records/entries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getOrderTime } from './timeline';
import type { Treatment } from './treatments';

export const AERATION_RETEST_MS: Record<PoolKind, number> = { pool: DAY_MS, spa: HOUR_MS };

/** Not a `Treatment`, because its effect on pH cannot be estimated. */
export interface Aeration extends Pick<Treatment, 'at' | 'orderTime' | 'retestAt'> {
  kind: 'aeration';
  entry: MaintenanceEvent;
}

/** The aerations that follow a test at `startTime`, oldest first. */
export function listAerations(log: PoolLog, poolKind: PoolKind, startTime: number): Aeration[] {
  // An entry's order time can be up to a minute after its `at`.
  return sliceByTime(log.maintenanceEvents, startTime - MINUTE_MS, Infinity)
    .filter(({ items }) => items.some(({ itemId }) => itemId === AERATE_ID))
    .map((entry): Aeration => ({
      kind: 'aeration',
      entry,
      at: entry.at,
      orderTime: getOrderTime(entry),
      retestAt: entry.at + AERATION_RETEST_MS[poolKind],
    }))
    .filter(({ orderTime }) => orderTime >= startTime);
}
