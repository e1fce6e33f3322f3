import { exceedsLimit } from '../amounts/roundDose';
import { createWater, getFallbackReadings } from '../model/water';
import { convertAmountToDose } from '../products/concentration';
import type { Product } from '../products/product';
import type { Amount } from '../units';
import type { CalculationRequest } from './calculation';
import { getDoseCap, getPhLimit } from './doseLimit';
import { type DoseOutcome, predictOutcome } from './doseOutcome';

interface SimulationRequest extends Pick<CalculationRequest, 'pool' | 'readings' | 'saltTarget'> {
  product: Product;
  amount: Amount;
}

export interface Simulation extends DoseOutcome {
  /** The amount is above the product's single-dose cap. */
  isOverCap: boolean;
  /** The amount takes pH out of the safe range, or further out of it. */
  isPhUnsafe: boolean;
}

/** The inverse of `calculateAdjustment`: the changes that `amount` of `product` makes. */
export function simulateAddition({
  pool,
  readings,
  saltTarget,
  product,
  amount,
}: SimulationRequest): Simulation {
  const water = createWater(readings, getFallbackReadings(pool, saltTarget));
  const mgPerL = convertAmountToDose(product, amount, pool.volumeLitres);
  return {
    ...predictOutcome(water, product, mgPerL, pool),
    isOverCap: exceedsLimit(mgPerL, getDoseCap(water, product)),
    isPhUnsafe: exceedsLimit(mgPerL, getPhLimit(water, product)?.mgPerL ?? Infinity),
  };
}
