import { buildPool, LITRES_IN_10K_GALLONS } from '../../../../test/builders';
import { buildProduct, calculateChange, getRelativeError } from '../../../../test/chemistry';
import { convertAmountToDose } from '../products/concentration';
import { convertFromLabelStrength } from '../products/strengthScales';

const GALLON = LITRES_IN_10K_GALLONS / 10_000;

// From product labels, the Certified Pool Operator course and Trouble Free Pool.
const PUBLISHED_DOSES = [
  ['trichlor', 91.5, ['fc', 0, 10], 14.6, 'oz', 10_000 * GALLON],
  ['trichlor', 91.5, ['fc', 0, 5.5], 8, 'oz', 10_000 * GALLON],
  ['dichlor', 55.4, ['fc', 0, 10], 24.1, 'oz', 10_000 * GALLON],
  ['dichlor', 56, ['fc', 0, 1.4], 0.17, 'oz', 500 * GALLON],
  ['calcium-hypochlorite', 65, ['fc', 0, 10], 20.7, 'oz', 10_000 * GALLON],
  ['lithium-hypochlorite', 35, ['fc', 0, 10], 38.3, 'oz', 10_000 * GALLON],
  ['sodium-hypochlorite', 12.5, ['fc', 0, 10], 102, 'floz', 10_000 * GALLON],
  [
    'sodium-hypochlorite',
    convertFromLabelStrength(6, 'weightPct'),
    ['fc', 0, 6.17],
    1,
    'gal',
    10_000 * GALLON,
  ],
  ['sodium-hypochlorite', 5, ['fc', 0, 30], 48, 'L', 80_000],
  ['sodium-thiosulfate', 100, ['fc', 11, 10], 2.4, 'oz', 10_000 * GALLON],
  ['bromine-bcdmh', 96, ['bromine', 0, 10], 10.5, 'oz', 10_000 * GALLON],
  ['bromine-blend', 52, ['bromine', 0, 10], 11.4, 'oz', 10_000 * GALLON],
  ['sodium-bicarbonate', 100, ['ta', 70, 80], 1.4, 'lb', 10_000 * GALLON],
  ['sodium-carbonate', 100, ['ta', 70, 80], 14, 'oz', 10_000 * GALLON],
  ['hydrochloric-acid', 31.45, ['ta', 100, 90], 25.6, 'floz', 10_000 * GALLON],
  ['sodium-bisulfate', 93.2, ['ta', 150, 100], 63, 'lb', 60_000 * GALLON],
  ['calcium-chloride', 77, ['ch', 200, 210], 1.2, 'lb', 10_000 * GALLON],
  ['calcium-chloride', 77, ['ch', 200, 250], 6.01, 'lb', 10_000 * GALLON],
  ['calcium-chloride', 100, ['ch', 200, 210], 14.8, 'oz', 10_000 * GALLON],
  ['calcium-chloride-dihydrate', 100, ['ch', 200, 210], 19.6, 'oz', 10_000 * GALLON],
  ['cyanuric-acid', 100, ['cya', 30, 40], 13.35, 'oz', 10_000 * GALLON],
  ['liquid-stabilizer', 36, ['cya', 30, 40], 34.6, 'floz', 10_000 * GALLON],
  ['salt', 100, ['salt', 0, 4_000], 320, 'kg', 80_000],
  ['boric-acid', 100, ['borate', 0, 50], 382, 'oz', 10_000 * GALLON],
  ['borax-decahydrate', 100, ['borate', 0, 50], 589, 'oz', 10_000 * GALLON],
  ['borax-pentahydrate', 100, ['borate', 0, 80], 4.5, 'lb', 1_000 * GALLON],
];

it.each(PUBLISHED_DOSES)(
  '%s at strength %d for %j is within 3%% of %d %s',
  (id, strengthPct, change, amount, unit, volumeLitres) => {
    const product = buildProduct(id, strengthPct);
    const { exactMgPerL } = calculateChange(product, change, { pool: buildPool({ volumeLitres }) });

    const publishedMgPerL = convertAmountToDose(product, { amount, unit }, volumeLitres);
    expect(getRelativeError(exactMgPerL, publishedMgPerL)).toBeLessThan(0.03);
  },
);

it('follows 50 ppm of borate from borax with about 282 fl oz of acid', () => {
  const { phCorrection } = calculateChange(buildProduct('borax-decahydrate'), ['borate', 0, 50]);
  expect(phCorrection.whole).toMatchObject({ amount: 2.2, unit: 'gal' });
});
