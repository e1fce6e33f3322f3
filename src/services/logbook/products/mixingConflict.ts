import type { HazardClass, Product } from '../../chemistry/products/product';
import { getSeparationMs } from '../plan/separation';
import { type PoolLog, sliceByTime } from '../poolLog';
import type { Addition } from '../records/entries';
import { DAY_MS } from '../time';
import { listRecentTreatments } from '../water/treatments';
import type { ProductCatalog } from './productCatalog';

export interface MixingConflict {
  addition: Addition;
  /** The time from which the product may be added. */
  endsAt: number;
  /** The two products release toxic gas if they meet. */
  isToxic: boolean;
}

function isToxicPair(pair: HazardClass[]): boolean {
  return pair.includes('acid') && (pair.includes('oxidizer') || pair.includes('reducer'));
}

/** The logged addition that `product` has to wait for the longest, by the plan's separations. */
export function findMixingConflict(
  catalog: ProductCatalog,
  log: PoolLog,
  product: Product,
  now: number,
): MixingConflict | undefined {
  const additions = sliceByTime(log.additions, now - DAY_MS, Infinity);
  let conflict: MixingConflict | undefined;
  for (const treatment of listRecentTreatments(catalog, { ...log, additions }, now)) {
    if (treatment.kind !== 'addition') continue;
    const addedClass = treatment.product.hazardClass;
    const endsAt =
      treatment.at + getSeparationMs(addedClass, product.hazardClass, catalog.pool.kind);
    if (endsAt <= (conflict?.endsAt ?? now)) continue;
    const isToxic = isToxicPair([addedClass, product.hazardClass]);
    conflict = { addition: treatment.entry, endsAt, isToxic };
  }
  return conflict;
}
