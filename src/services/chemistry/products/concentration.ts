import Decimal from 'decimal.js';

import { type Amount, type AmountUnit, convertUnit, isMassUnit } from '../units';
import { interpolateDensity } from './density';
import type { Product } from './product';

type Composition = Pick<Product, 'form' | 'strengthPct' | 'densityTable' | 'bulkDensity'>;

const BASE_UNITS = { solid: 'g', liquid: 'ml' } as const;
const MG_PER_GRAM_PER_PERCENT = 10;

/** g/mL, taken as 1 where it is unknown. */
function getDensity({ densityTable, bulkDensity, strengthPct }: Composition): number {
  return densityTable ? interpolateDensity(densityTable, strengthPct) : (bulkDensity ?? 1);
}

/** Milligrams of pure substance in 1 g of a solid or 1 mL of a liquid. */
function computePureMgPerBaseUnit(product: Composition): Decimal {
  const mgPerGram = new Decimal(product.strengthPct).times(MG_PER_GRAM_PER_PERCENT);
  return product.densityTable ? mgPerGram.times(getDensity(product)) : mgPerGram;
}

/** Converts to any amount unit, through the product's density between mass and volume. */
export function convertAmount(
  product: Composition,
  { amount, unit }: Amount,
  to: AmountUnit,
): number {
  if (isMassUnit(unit) === isMassUnit(to)) return convertUnit(amount, unit, to);
  const density = getDensity(product);
  return isMassUnit(unit)
    ? convertUnit(convertUnit(amount, unit, 'g') / density, 'ml', to)
    : convertUnit(convertUnit(amount, unit, 'ml') * density, 'g', to);
}

/** The dose, in mg/L of pure substance, that `amount` gives in `volumeLitres`. */
export function convertAmountToDose(
  product: Composition,
  amount: Amount,
  volumeLitres: number,
): number {
  return computePureMgPerBaseUnit(product)
    .times(convertAmount(product, amount, BASE_UNITS[product.form]))
    .div(volumeLitres)
    .toNumber();
}

/** The unrounded amount, in g of a solid or mL of a liquid, that gives `mgPerL`. */
export function convertDoseToAmount(
  product: Composition,
  mgPerL: number,
  volumeLitres: number,
): Amount {
  const amount = new Decimal(mgPerL).times(volumeLitres).div(computePureMgPerBaseUnit(product));
  return { amount: amount.toNumber(), unit: BASE_UNITS[product.form] };
}
