import type { Product } from '../products/product';
import type { DoseSystem } from '../unitPreferences';
import { type AmountUnit, convertUnit } from '../units';

interface UnitPair {
  small: AmountUnit;
  large: AmountUnit;
  /** The amount, in g or mL, from which `large` is used. */
  threshold: number;
}

/** The smallest amount that rounds to 1,000 at two significant figures. */
const METRIC_THRESHOLD = 995;
const POUNDS: UnitPair = { small: 'oz', large: 'lb', threshold: convertUnit(2, 'lb', 'g') };

export const UNIT_PAIRS: Record<DoseSystem, Record<Product['form'], UnitPair>> = {
  us: {
    solid: POUNDS,
    liquid: { small: 'floz', large: 'gal', threshold: convertUnit(125, 'floz', 'ml') },
  },
  imperial: {
    solid: POUNDS,
    liquid: { small: 'impFloz', large: 'impGal', threshold: convertUnit(160, 'impFloz', 'ml') },
  },
  metric: {
    solid: { small: 'g', large: 'kg', threshold: METRIC_THRESHOLD },
    liquid: { small: 'ml', large: 'L', threshold: METRIC_THRESHOLD },
  },
};

/** The unit in which `doseSystem` shows `baseAmount`, given in g or mL. */
export function getDefaultAmountUnit(
  form: Product['form'],
  doseSystem: DoseSystem,
  baseAmount: number,
): AmountUnit {
  const { small, large, threshold } = UNIT_PAIRS[doseSystem][form];
  return baseAmount < threshold ? small : large;
}

/** The units offered for a product form, those of `doseSystem` first. */
export function listAmountUnits(form: Product['form'], doseSystem: DoseSystem): AmountUnit[] {
  const primary = UNIT_PAIRS[doseSystem][form];
  const secondary = UNIT_PAIRS[doseSystem === 'metric' ? 'us' : 'metric'][form];
  return [primary.small, primary.large, secondary.small, secondary.large];
}
