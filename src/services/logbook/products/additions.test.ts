import { buildAddition, buildPool } from '../../../../test/builders';
import { listRecentAdditions, rescaleCost } from './additions';
import { createProductCatalog, listProducts } from './productCatalog';

const catalog = createProductCatalog(buildPool(), []);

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
