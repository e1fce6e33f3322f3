import Decimal from 'decimal.js';

import type { PoolTraits } from '../poolTraits';
import { convertDoseToAmount } from '../products/concentration';
import type { Product } from '../products/product';
import type { DoseSystem } from '../unitPreferences';
import { type Amount, type AmountUnit, convertUnit, isMassUnit, trimFloatError } from '../units';
import { getDefaultAmountUnit } from './amountUnits';

const SIGNIFICANT_DIGITS = 2;
const RELATIVE_TOLERANCE = 1e-9;

export interface AmountOptions {
  pool: Pick<PoolTraits, 'kind' | 'volumeLitres'>;
  doseSystem: DoseSystem;
  /** The user's choice. Ignored if it would weigh a liquid or give a solid by volume. */
  unit?: AmountUnit;
}

/** An amount at two significant figures. */
export interface RoundedDose extends Amount {
  /** The pure substance that the rounded amount adds. */
  mgPerL: number;
}

export function roundAmount(
  amount: number,
  rounding: Decimal.Rounding = Decimal.ROUND_HALF_UP,
): number {
  return new Decimal(trimFloatError(amount))
    .toSignificantDigits(SIGNIFICANT_DIGITS, rounding)
    .toNumber();
}

/** The decimals that show both significant figures of a rounded amount: 2 for 0.30. */
export function getAmountDecimals(amount: number): number {
  return Math.max(SIGNIFICANT_DIGITS - 1 - new Decimal(amount).e, 0);
}

export function exceedsLimit(mgPerL: number, maxMgPerL: number): boolean {
  return mgPerL > maxMgPerL * (1 + RELATIVE_TOLERANCE);
}

function selectUnit({ form }: Product, baseAmount: number, options: AmountOptions): AmountUnit {
  if (options.unit && isMassUnit(options.unit) === (form === 'solid')) return options.unit;
  return getDefaultAmountUnit(form, options.doseSystem, baseAmount);
}

/** Rounds a positive dose to the nearest amount, or down if that would exceed `maxMgPerL`. */
export function roundDose(
  product: Product,
  mgPerL: number,
  options: AmountOptions,
  maxMgPerL = Infinity,
): RoundedDose {
  const base = convertDoseToAmount(product, mgPerL, options.pool.volumeLitres);
  const unit = selectUnit(product, base.amount, options);
  const exactAmount = convertUnit(base.amount, base.unit, unit);
  const mgPerLPerUnit = mgPerL / exactAmount;
  const nearest = roundAmount(exactAmount);
  const amount = exceedsLimit(nearest * mgPerLPerUnit, maxMgPerL)
    ? roundAmount(exactAmount, Decimal.ROUND_DOWN)
    : nearest;
  return { amount, unit, mgPerL: amount * mgPerLPerUnit };
}
