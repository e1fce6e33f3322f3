import { buildAddition, buildLog, buildPool, NOW } from '../../../../test/builders';
import { buildProduct } from '../../../../test/chemistry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { listRecentAdditions, rescaleCost } from './additions';
import { findMixingConflict } from './mixingConflict';
import { createProductCatalog, listProducts } from './productCatalog';

const catalog = createProductCatalog(buildPool(), []);

test.each([
  ['dichlor', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['sodium-bisulfate', 29, 'bromine-blend', NOW + MINUTE_MS],
  ['sodium-thiosulfate', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['dichlor', 30, 'hydrochloric-acid', undefined],
  ['salt', 10, 'hydrochloric-acid', NOW + 10 * MINUTE_MS],
  ['sodium-hydroxide', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['sodium-carbonate', 60, 'calcium-chloride', NOW + 23 * HOUR_MS],
])('the wait for %s, %d minutes after %s', (productId, ageMinutes, chemicalId, expectedEnd) => {
  const log = buildLog({
    additions: [buildAddition({ chemicalId, at: NOW - ageMinutes * MINUTE_MS })],
  });
  expect(findMixingConflict(catalog, log, buildProduct(productId), NOW)?.endsAt).toBe(expectedEnd);
});

test('an edited amount keeps the price that it was logged at', () => {
  const original = buildAddition({ amount: 1, unit: 'gal', cost: 12 });
  const product = catalog.productsById.get(original.chemicalId);
  expect(rescaleCost(original, product, { amount: 32, unit: 'floz' })).toBe(3);
});

test('recent additions list each product once, newest first', () => {
  const additions = ['salt', 'dichlor', 'salt'].map((chemicalId) => buildAddition({ chemicalId }));
  expect(listRecentAdditions(additions, listProducts(catalog))).toEqual([
    additions[2],
    additions[1],
  ]);
});
