import type { HazardClass, Product } from '../../chemistry/products/product';
import { findIndexAfter, type PoolLog } from '../poolLog';
import type { Addition } from '../records/entries';
import { MINUTE_MS } from '../time';
import type { ProductCatalog } from './productCatalog';

const SEPARATION_MS = 30 * MINUTE_MS;

const INCOMPATIBLE_CLASSES: Partial<Record<HazardClass, HazardClass>> = {
  acid: 'oxidizer',
  oxidizer: 'acid',
};

export interface MixingConflict {
  addition: Addition;
  /** The time from which `product` may be added. */
  endsAt: number;
}

/** The latest addition that would release toxic gas with `product` because it is still mixing. */
export function findMixingConflict(
  catalog: ProductCatalog,
  { additions }: PoolLog,
  product: Product,
  now: number,
): MixingConflict | undefined {
  const incompatibleClass = INCOMPATIBLE_CLASSES[product.hazardClass];
  if (!incompatibleClass) return undefined;
  const addition = additions
    .slice(findIndexAfter(additions, now - SEPARATION_MS))
    .findLast(
      ({ chemicalId }) => catalog.productsById.get(chemicalId)?.hazardClass === incompatibleClass,
    );
  return addition && { addition, endsAt: addition.at + SEPARATION_MS };
}
