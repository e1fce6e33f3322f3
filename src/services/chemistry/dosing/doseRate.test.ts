import { buildPool } from '../../../../test/builders';
import { BUILT_IN_PRODUCTS } from '../products/builtInProducts';
import { getDoseRate } from './doseRate';

function getRateIn10kGallons(productId, parameter, direction) {
  return getDoseRate(
    BUILT_IN_PRODUCTS[productId],
    { parameter, direction },
    { pool: buildPool(), doseSystem: 'us' },
  );
}

test.each([
  ['sodium-hypochlorite', 'fc', 'up', 1, { amount: 13, unit: 'floz' }],
  ['hydrochloric-acid', 'ta', 'down', 10, { amount: 26, unit: 'floz' }],
  ['cyanuric-acid', 'cya', 'up', 10, { amount: 13, unit: 'oz' }],
  ['salt', 'salt', 'up', 100, { amount: 8.3, unit: 'lb' }],
])(
  '%s moves %s %s by %d ppm at the published rate',
  (productId, parameter, direction, change, amount) => {
    expect(getRateIn10kGallons(productId, parameter, direction)).toMatchObject({ amount, change });
  },
);

test('pH has no fixed rate', () => {
  expect(getRateIn10kGallons('hydrochloric-acid', 'ph', 'down')).toBeUndefined();
});

test('no rate is quoted above the single-dose cap', () => {
  expect(getRateIn10kGallons('sodium-hydroxide', 'ta', 'up')).toBeUndefined();
});
