import { buildPool } from '../../../../test/builders';
import { calculateChange } from '../../../../test/chemistry';

const calculateReplacement = (change, poolOverrides) =>
  calculateChange(undefined, change, { pool: buildPool(poolOverrides) });

it('allows for the fill water', () => {
  expect(calculateReplacement(['ch', 600, 500], { fillWater: { ch: 200 } })).toMatchObject({
    totalPct: 25,
    roundPct: 25,
    roundCount: 1,
  });
});

it.each([
  [{ liner: 'vinyl' }, 2, 29],
  [{ liner: 'fiberglass' }, 3, 21],
  [{ kind: 'spa' }, 1, 100],
])('halves CYA in %j with %d rounds of %d percent', (pool, roundCount, roundPct) => {
  expect(calculateReplacement(['cya', 100, 50], pool)).toMatchObject({
    totalPct: 50,
    roundCount,
    roundPct,
  });
});

it('shows the side effects of the first round', () => {
  expect(calculateReplacement(['cya', 100, 75]).changes.readings).toContainEqual({
    kind: 'measured',
    parameter: 'ch',
    before: 300,
    after: 250,
  });
});

it('reports fill water above the target', () => {
  expect(calculateReplacement(['ch', 600, 350], { fillWater: { ch: 400 } })).toEqual({
    kind: 'fillWaterTooHigh',
    fillValue: 400,
  });
});

it('does not treat fill water of unknown TDS as distilled', () => {
  expect(calculateReplacement(['tds', 3_000, 100]).kind).toBe('fillWaterTooHigh');
});
