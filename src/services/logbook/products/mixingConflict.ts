import type { PoolKind } from '../../chemistry/poolTraits';
import type { HazardClass, Product } from '../../chemistry/products/product';
import { type PoolLog, sliceByTime } from '../poolLog';
import type { Addition } from '../records/entries';
import { DAY_MS, MINUTE_MS } from '../time';
import { listRecentTreatments } from '../water/treatments';
import type { ProductCatalog } from './productCatalog';

export interface MixingConflict {
  addition: Addition;
  /** The time from which the product may be added. */
  endsAt: number;
  /** The two products release toxic gas if they meet. */
  isToxic: boolean;
}

const MIXING_MS: Record<PoolKind, number> = { pool: 20 * MINUTE_MS, spa: 30 * MINUTE_MS };

const SEPARATIONS_MS: Partial<Record<HazardClass, Partial<Record<HazardClass, number>>>> = {
  acid: { oxidizer: 30 * MINUTE_MS, reducer: 30 * MINUTE_MS, base: 30 * MINUTE_MS },
  calcium: { base: DAY_MS },
};

/** The least time between additions of two hazard classes, in either order. */
export function getSeparationMs(
  first: HazardClass,
  second: HazardClass,
  poolKind: PoolKind,
): number {
  return SEPARATIONS_MS[first]?.[second] ?? SEPARATIONS_MS[second]?.[first] ?? MIXING_MS[poolKind];
}

function isToxicPair(pair: HazardClass[]): boolean {
  return pair.includes('acid') && (pair.includes('oxidizer') || pair.includes('reducer'));
}

/** The logged addition that `product` has to wait for the longest. */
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
