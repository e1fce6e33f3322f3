import { buildProduct, getRelativeError } from '../../../../test/chemistry';
import { convertAmountToDose } from './concentration';
import { getRetestMinutes } from './product';
import { BUILT_IN_PRODUCT_IDS } from './productIds';
import {
  convertFromLabelStrength,
  convertToLabelStrength,
  STRENGTH_SCALES,
} from './strengthScales';

it('keeps the built-in ids that user data refers to', () => {
  expect([...BUILT_IN_PRODUCT_IDS].sort()).toEqual([
    'borax-decahydrate',
    'borax-pentahydrate',
    'boric-acid',
    'bromine-bcdmh',
    'bromine-blend',
    'calcium-chloride',
    'calcium-chloride-dihydrate',
    'calcium-hypochlorite',
    'cyanuric-acid',
    'dichlor',
    'disodium-octaborate-tetrahydrate',
    'hydrochloric-acid',
    'liquid-stabilizer',
    'lithium-hypochlorite',
    'non-chlorine-shock',
    'phosphate-remover',
    'salt',
    'sodium-bicarbonate',
    'sodium-bisulfate',
    'sodium-bromide',
    'sodium-carbonate',
    'sodium-hydroxide',
    'sodium-hydroxide-liquid',
    'sodium-hypochlorite',
    'sodium-thiosulfate',
    'sulfuric-acid',
    'trichlor',
  ]);
});

it.each([
  ['hydrochloric-acid', 14.5, 4.25, 36.46],
  ['hydrochloric-acid', 31.45, 9.97, 36.46],
  ['sulfuric-acid', 15, 3.37, 49.04],
  ['sulfuric-acid', 98, 36.7, 49.04],
  ['sodium-hydroxide-liquid', 25, 7.96, 40],
])('%s at strength %d holds %d eq/L', (id, strengthPct, normality, equivalentMass) => {
  const gramsPerLitre = convertAmountToDose(
    buildProduct(id, strengthPct),
    { amount: 1, unit: 'L' },
    1_000,
  );
  expect(getRelativeError(gramsPerLitre / equivalentMass, normality)).toBeLessThan(0.002);
});

it('converts a solid measured by volume through its bulk density', () => {
  expect(convertAmountToDose(buildProduct('salt'), { amount: 1, unit: 'L' }, 1_000)).toBe(1_200);
});

it.each([
  ['hydrochloric-acid', 'pool', 240],
  ['hydrochloric-acid', 'spa', 30],
  ['cyanuric-acid', 'spa', 10_080],
])('retests %s in a %s after %d minutes', (id, poolKind, minutes) => {
  expect(getRetestMinutes(buildProduct(id), poolKind)).toBe(minutes);
});

describe('liquid chlorine label scales', () => {
  it.each([
    [12.5, 'tradePct', 125],
    [6, 'weightPct', 61.7],
    [8.25, 'weightPct', 86.4],
    [9.6, 'activeChlorinePct', 110],
    [150, 'gPerL', 150],
  ])('reads %d on the %s scale as %d g/L', (labelValue, scale, gramsPerLitre) => {
    expect(
      getRelativeError(10 * convertFromLabelStrength(labelValue, scale), gramsPerLitre),
    ).toBeLessThan(0.02);
  });

  it.each(STRENGTH_SCALES)('shows a %s strength as it was typed', (scale) => {
    expect(convertToLabelStrength(convertFromLabelStrength(12.3, scale), scale)).toBe(12.3);
  });
});
