import { isAcidOrBase } from '../model/effect';
import type { Assumption, Water } from '../model/water';
import type { PoolTraits } from '../poolTraits';
import { applyDose } from '../products/applyProduct';
import { getRetestMinutes, type Product } from '../products/product';
import { isAdvisedParameter } from '../targets/presets';
import { compareWaters, type WaterChanges } from './waterChanges';

export interface DoseOutcome {
  changes: WaterChanges;
  /** The unmeasured inputs that the amount, its limit or `changes` depend on. */
  assumptions: readonly Assumption[];
  retestMinutes: number;
}

/** Omits FC and CYA in a bromine pool, where they are not tested. */
export function listAssumptions(water: Water, { sanitizer }: PoolTraits): Assumption[] {
  return water.assumptions.filter(({ parameter }) => isAdvisedParameter(parameter, sanitizer));
}

export function predictOutcome(
  water: Water,
  product: Product,
  mgPerL: number,
  pool: PoolTraits,
): DoseOutcome {
  const changes = compareWaters(water, applyDose(water, product, mgPerL), pool.sanitizer);
  const usesEquilibrium = isAcidOrBase(product.effect) || changes.csi.after.kind === 'value';
  const isCappedByCya = product.builtInId === 'sodium-hypochlorite';
  const assumptions = listAssumptions(water, pool).filter(
    ({ parameter }) => usesEquilibrium || (isCappedByCya && parameter === 'cya'),
  );
  return { changes, assumptions, retestMinutes: getRetestMinutes(product, pool.kind) };
}
