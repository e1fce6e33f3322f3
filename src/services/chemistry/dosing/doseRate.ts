import { type AmountOptions, roundDose } from '../amounts/roundDose';
import { createWater } from '../model/water';
import type { Readings } from '../parameters';
import type { Adjustment, Product } from '../products/product';
import type { Amount } from '../units';
import { solveDose } from './solveDose';

/** The change that a rate is quoted for, in ppm. pH is absent because it has no fixed rate. */
const QUOTED_CHANGES: Readings = {
  fc: 1,
  bromine: 1,
  ta: 10,
  ch: 10,
  cya: 10,
  salt: 100,
  borate: 2,
  phosphate: 0.1,
};

/** These doses are linear, so any water that allows the change in both directions will do. */
const REFERENCE_READINGS: Readings = {
  ph: 7.5,
  fc: 5,
  bromine: 5,
  ta: 100,
  ch: 200,
  cya: 30,
  salt: 1_000,
  borate: 0,
  phosphate: 1,
};

export interface DoseRate {
  amount: Amount;
  change: number;
}

/** The amount that makes a small, round change in this pool, if that is a safe single dose. */
export function getDoseRate(
  product: Product,
  { parameter, direction }: Adjustment,
  options: AmountOptions,
): DoseRate | undefined {
  const change = QUOTED_CHANGES[parameter];
  const startValue = REFERENCE_READINGS[parameter];
  if (change === undefined || startValue === undefined || product.isRateUnconfirmed)
    return undefined;

  const target = direction === 'up' ? startValue + change : startValue - change;
  const mgPerL = solveDose(createWater(REFERENCE_READINGS), product, parameter, target);
  if (!mgPerL || mgPerL > (product.maxDoseMgPerL ?? Infinity)) return undefined;
  return { amount: roundDose(product, mgPerL, options), change };
}
