import { isAcidOrBase } from '../model/effect';
import type { Assumption, Water } from '../model/water';
import type { PoolTraits } from '../poolTraits';
import { applyDose } from '../products/applyProduct';
import { getRetestMinutes, type Product } from '../products/product';
import { compareWaters, type WaterChanges } from './waterChanges';

export interface DoseOutcome {
  changes: WaterChanges;
  /** The unmeasured inputs that the amount, its limit or `changes` depend on. */
  assumptions: readonly Assumption[];
  retestMinutes: number;
}

function listRelevantAssumptions(
  water: Water,
  product: Product,
  changes: WaterChanges,
): readonly Assumption[] {
  if (isAcidOrBase(product.effect) || changes.csi.after.kind === 'value') return water.assumptions;
  // The cap on liquid chlorine follows CYA.
  const isLiquidChlorine = product.builtInId === 'sodium-hypochlorite';
  return water.assumptions.filter(({ parameter }) => isLiquidChlorine && parameter === 'cya');
}

export function predictOutcome(
  water: Water,
  product: Product,
  mgPerL: number,
  pool: PoolTraits,
): DoseOutcome {
  const changes = compareWaters(water, applyDose(water, product, mgPerL), pool.sanitizer);
  return {
    changes,
    assumptions: listRelevantAssumptions(water, product, changes),
    retestMinutes: getRetestMinutes(product, pool.kind),
  };
}
