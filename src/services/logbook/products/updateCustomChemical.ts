import type { BuiltInProductId } from '../../chemistry/products/productIds';
import type { CustomChemical } from '../records/customChemical';
import type { Pool } from '../records/pool';

function getBaseId(chemical: CustomChemical): BuiltInProductId | null {
  return chemical.kind === 'builtInCopy' ? chemical.builtInId : null;
}

/**
 * The pools to save with an edited chemical. A pool's own strength would override a new
 * `strengthPct` and would be wrong for another substance, so either edit removes it.
 */
export function clearOutdatedStrengths(
  pools: readonly Pool[],
  original: CustomChemical,
  edited: CustomChemical,
): Pool[] {
  if (original.strengthPct === edited.strengthPct && getBaseId(original) === getBaseId(edited))
    return [];
  const { id } = edited;
  return pools
    .filter((pool) => id in pool.products)
    .map((pool) => ({
      ...pool,
      products: {
        ...pool.products,
        [id]: { ...pool.products[id], strengthPct: undefined, strengthScale: undefined },
      },
    }));
}
