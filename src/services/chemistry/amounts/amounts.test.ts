import { buildPool } from '../../../../test/builders';
import { buildProduct } from '../../../../test/chemistry';
import { listAmountUnits } from './amountUnits';
import { getAmountDecimals, roundDose } from './roundDose';
import { getSecondMeasure } from './secondMeasure';

const US_POOL = { pool: buildPool(), doseSystem: 'us' };
const METRIC_SPA = { pool: buildPool({ kind: 'spa', volumeLitres: 1_200 }), doseSystem: 'metric' };
const bleach = buildProduct('sodium-hypochlorite');

describe('roundDose', () => {
  it.each([
    [3, 'us', 38, 'floz'],
    [20, 'us', 2, 'gal'],
    [3, 'imperial', 40, 'impFloz'],
    [1, 'metric', 380, 'ml'],
    [2.64, 'metric', 1, 'L'],
  ])('gives bleach for FC +%d in %s units as %d %s', (mgPerL, doseSystem, amount, unit) => {
    expect(roundDose(bleach, mgPerL, { ...US_POOL, doseSystem })).toMatchObject({ amount, unit });
  });

  it('uses the chosen unit', () => {
    expect(roundDose(bleach, 3, { ...US_POOL, unit: 'gal' })).toMatchObject({
      amount: 0.3,
      unit: 'gal',
    });
  });

  it('never gives a liquid by weight', () => {
    expect(roundDose(bleach, 3, { ...US_POOL, unit: 'oz' }).unit).toBe('floz');
  });

  it('never rounds a small dose to zero', () => {
    const options = { pool: buildPool({ volumeLitres: 1 }), doseSystem: 'metric' };
    expect(roundDose(bleach, 0.123, options).amount).toBe(0.0012);
  });

  it('rounds down when the nearest amount would exceed the maximum', () => {
    expect(roundDose(bleach, 1, US_POOL, 1).amount).toBe(12);
  });
});

describe('getSecondMeasure', () => {
  const jug = { kind: 'jug', size: { amount: 1, unit: 'gal' } };

  it('gives 38 fl oz in gallons too', () => {
    expect(getSecondMeasure(bleach, { amount: 38, unit: 'floz' }, US_POOL)).toEqual({
      kind: 'amount',
      amount: 0.3,
      unit: 'gal',
    });
  });

  it.each([
    ['salt', 180, 'lb', 4.5, 'bag', US_POOL],
    ['trichlor', 16, 'oz', 2, 'tablet', US_POOL],
    ['hydrochloric-acid', 9.6, 'floz', 1.25, 'cup', US_POOL],
    ['sodium-bisulfate', 17, 'g', 2.5, 'teaspoon', METRIC_SPA],
    ['sodium-bicarbonate', 53, 'g', 3, 'tablespoon', METRIC_SPA],
  ])('gives %s, %d %s, as %d × %s', (id, amount, unit, count, kind, options) => {
    expect(getSecondMeasure(buildProduct(id), { amount, unit }, options)).toMatchObject({
      kind,
      count,
    });
  });

  it("counts the user's container in quarters", () => {
    expect(
      getSecondMeasure({ ...bleach, container: jug }, { amount: 1.6, unit: 'gal' }, US_POOL),
    ).toEqual({ ...jug, count: 1.5 });
  });

  it('skips a container whose nearest quarter is far from the amount', () => {
    expect(
      getSecondMeasure({ ...bleach, container: jug }, { amount: 18, unit: 'floz' }, US_POOL).kind,
    ).toBe('amount');
  });

  it('never rounds a count up past the single-dose cap', () => {
    const scoop = { kind: 'scoop', size: { amount: 6, unit: 'oz' } };
    const sodaAsh = { ...buildProduct('sodium-carbonate'), container: scoop };
    expect(getSecondMeasure(sodaAsh, { amount: 16, unit: 'oz' }, US_POOL).count).toBe(2.5);
  });

  it('does not repeat a metric amount in its other unit', () => {
    expect(
      getSecondMeasure(bleach, { amount: 1.9, unit: 'L' }, { ...US_POOL, doseSystem: 'metric' }),
    ).toBeNull();
  });

  it('gives no spoons for a product that must be weighed', () => {
    expect(
      getSecondMeasure(buildProduct('sodium-carbonate'), { amount: 10, unit: 'g' }, METRIC_SPA),
    ).toBeNull();
  });
});

it("lists the dose system's own units first", () => {
  expect(listAmountUnits('liquid', 'imperial')).toEqual(['impFloz', 'impGal', 'ml', 'L']);
});

it('shows both significant figures of an amount', () => {
  expect([0.001, 0.3, 1, 9.6, 38, 380].map(getAmountDecimals)).toEqual([4, 2, 1, 1, 0, 0]);
});
