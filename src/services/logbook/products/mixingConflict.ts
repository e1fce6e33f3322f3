import type { HazardClass, Product } from '../../chemistry/products/product';
import { getSeparationMs } from '../plan/separation';
import { findIndexAfter, type PoolLog } from '../poolLog';
import type { Addition } from '../records/entries';
import { DAY_MS } from '../time';
import type { ProductCatalog } from './productCatalog';

/** The pairs that release toxic gas. */
const INCOMPATIBLE_CLASSES: Partial<Record<HazardClass, HazardClass[]>> = {
  acid: ['oxidizer', 'reducer'],
  oxidizer: ['acid'],
  reducer: ['acid'],
};

export interface MixingConflict {
  addition: Addition;
  /** The time from which the product may be added. */
  endsAt: number;
}

/** The latest addition that would release toxic gas with `product` because it is still mixing. */
export function findMixingConflict(
  catalog: ProductCatalog,
  log: PoolLog,
  product: Product,
  now: number,
): MixingConflict | undefined {
  const recentAdditions = log.additions.slice(findIndexAfter(log.additions, now - DAY_MS));
  for (const addition of recentAdditions.reverse()) {
    const addedClass = catalog.productsById.get(addition.chemicalId)?.hazardClass;
    if (!addedClass || !INCOMPATIBLE_CLASSES[product.hazardClass]?.includes(addedClass)) continue;
    const endsAt =
      addition.at + getSeparationMs(addedClass, product.hazardClass, catalog.pool.kind);
    if (endsAt > now) return { addition, endsAt };
  }
  return undefined;
}
