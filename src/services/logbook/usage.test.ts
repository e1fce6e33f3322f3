import { buildAddition, buildPool } from '../../../test/builders';
import { createProductCatalog } from './products/productCatalog';
import { getTotalsSpan, listProductUsage, roundTotal } from './usage';

const PRICED_ACID = {
  'hydrochloric-acid': { pack: { size: { amount: 1, unit: 'gal' }, price: 12 } },
} as const;

function listUsage(additions, products = {}) {
  const catalog = createProductCatalog(buildPool({ products }), []);
  return listProductUsage(catalog, additions.map(buildAddition));
}

test('sums amounts that were logged in different units', () => {
  const [usage] = listUsage([{ amount: 64 }, { amount: 2, unit: 'gal' }]);
  expect(roundTotal(usage.total, 'us')).toEqual({ amount: 2.5, unit: 'gal' });
});

test.each([
  ['strengths', [{ strengthPct: 14.5 }, { strengthPct: 31.45 }]],
  ['a mass and a volume', [{ unit: 'kg' }, { unit: 'L' }]],
  [
    'unknown chemicals',
    [
      { chemicalId: 'other', name: 'Floc' },
      { chemicalId: 'other', name: 'Dye' },
    ],
  ],
])('keeps %s apart', (_name, additions) => {
  expect(listUsage(additions)).toHaveLength(2);
});

test("a week's totals cover seven days, today included", () => {
  const { startTime } = getTotalsSpan('week', new Date(2026, 6, 15, 12).getTime());
  expect(startTime).toBe(new Date(2026, 6, 9).getTime());
});

test('has no cost without a price', () => {
  expect(listUsage([{}])).toMatchObject([{ cost: undefined, isFullyPriced: false }]);
});

test('applies the pack price only to additions that were logged without a cost', () => {
  const [usage] = listUsage([{ amount: 32 }, { amount: 32, cost: 2 }], PRICED_ACID);
  expect(usage.cost).toBeCloseTo(3 + 2);
});

test('flags a cost that omits additions', () => {
  expect(listUsage([{}, { cost: 2 }])).toMatchObject([{ cost: 2, isFullyPriced: false }]);
});

test.each([
  [0.04, 'g', 'us', { amount: 0.00141, unit: 'oz' }],
  [1_234_400, 'g', 'metric', { amount: 1_234, unit: 'kg' }],
  [9_092.18, 'ml', 'imperial', { amount: 2, unit: 'impGal' }],
] as const)('rounds a total of %d %s in %s units', (amount, unit, doseSystem, expected) => {
  expect(roundTotal({ amount, unit }, doseSystem)).toEqual(expected);
});
