import { isBuiltInProductId } from '../../chemistry/products/productIds';
import type { UserData } from '../../storage/actions';

/** One pool's records, with only the custom chemicals and maintenance items that it uses. */
export function selectPoolData({ records, settings }: UserData, poolId: string): UserData {
  const pool = records.pools.find(({ id }) => id === poolId);
  if (!pool) throw new RangeError(`Unknown poolId ${poolId}`);
  const isInPool = (entry: { poolId: string }): boolean => entry.poolId === poolId;
  const additions = records.additions.filter(isInPool);
  const maintenanceEvents = records.maintenanceEvents.filter(isInPool);

  // Hiding another pool's chemical also stores a setting for it, which is not a use.
  const chemicalIds = new Set(
    Object.keys(pool.products).filter((id) => !pool.products[id]?.hidden),
  );
  for (const { chemicalId } of additions) chemicalIds.add(chemicalId);
  const itemIds = new Set(Object.keys(pool.reminders.maintenance));
  for (const { itemId } of maintenanceEvents.flatMap(({ items }) => items)) itemIds.add(itemId);

  const products = Object.fromEntries(
    Object.entries(pool.products).filter(([id]) => isBuiltInProductId(id) || chemicalIds.has(id)),
  );

  return {
    records: {
      pools: [{ ...pool, products }],
      chemicals: records.chemicals.filter(({ id }) => chemicalIds.has(id)),
      maintenanceItems: records.maintenanceItems.filter(({ id }) => itemIds.has(id)),
      tests: records.tests.filter(isInPool),
      additions,
      maintenanceEvents,
    },
    settings: { ...settings, activePoolId: poolId, businessName: '' },
  };
}
