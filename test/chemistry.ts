import type { CalculationRequest } from '../src/services/chemistry/dosing/calculation';
import { calculateAdjustment } from '../src/services/chemistry/dosing/calculator';
import type { MeasuredParameter, Readings } from '../src/services/chemistry/parameters';
import { BUILT_IN_PRODUCTS } from '../src/services/chemistry/products/builtInProducts';
import type { Product } from '../src/services/chemistry/products/product';
import type { BuiltInProductId } from '../src/services/chemistry/products/productIds';
import { buildPool } from './builders';

export const TYPICAL_READINGS = {
  fc: 5,
  ph: 7.5,
  ta: 80,
  ch: 300,
  cya: 40,
  salt: 1_000,
  borate: 0,
  temperature: 27,
};

export function buildProduct(
  id: BuiltInProductId,
  strengthPct = BUILT_IN_PRODUCTS[id].strengthPct,
): Product {
  return { ...BUILT_IN_PRODUCTS[id], strengthPct };
}

/** Runs the calculator in a 10,000 gal pool. `overrides.readings` extends `TYPICAL_READINGS`. */
export function calculateChange(
  product: Product | undefined,
  [parameter, current, target]: [MeasuredParameter, number, number],
  overrides: Partial<CalculationRequest> = {},
) {
  const readings: Readings = { ...TYPICAL_READINGS, ...overrides.readings, [parameter]: current };
  return calculateAdjustment({
    pool: buildPool(),
    doseSystem: 'us',
    product,
    parameter,
    direction: target > current ? 'up' : 'down',
    target,
    ...overrides,
    readings,
  });
}

export function getRelativeError(actual: number, expected: number): number {
  return actual === expected ? 0 : Math.abs(actual / expected - 1);
}
