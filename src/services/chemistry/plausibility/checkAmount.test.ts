import { buildPool } from '../../../../test/builders';
import { buildProduct, TYPICAL_READINGS } from '../../../../test/chemistry';
import { createWater, getFallbackReadings } from '../model/water';
import { isUnlikelyAmount } from './checkAmount';

test.each([
  [18, 'floz', 'hydrochloric-acid', false],
  [18, 'gal', 'hydrochloric-acid', true],
  [10, 'lb', 'trichlor', false],
])('%d %s of %s in 10,000 gal is unlikely: %s', (amount, unit, productId, expected) => {
  const pool = buildPool();
  const water = createWater(TYPICAL_READINGS, getFallbackReadings(pool));
  const product = buildProduct(productId);
  expect(isUnlikelyAmount(product, { amount, unit }, water, pool.volumeLitres)).toBe(expected);
});
