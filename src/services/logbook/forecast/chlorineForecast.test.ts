import { buildAddition, buildLog, buildPool, buildTest, NOW } from '../../../../test/builders';
import { CHLORINE_DOSE } from '../../../../test/waterScenario';
import { DAY_MS } from '../time';
import { createWaterHistory } from '../water/waterHistory';
import { estimateCellDemand, getChlorineForecast } from './chlorineForecast';

/** 1 lb a day is 12 ppm in 10,000 gal, so this cell makes 3 ppm a day. */
const SALT_CELL = {
  modelId: null,
  ratedGramsPerHour: 18.9,
  pumpHours: 12,
  outputPct: 50,
  earlierOutputs: [],
};

/** One test a day up to NOW. With `hasDailyDose`, 5 ppm follows each test but the last. */
function buildHistory(fcReadings: number[], { pool = {}, hasDailyDose = false, now = NOW } = {}) {
  const tests = fcReadings.map((fc, index) =>
    buildTest({ fc }, { at: NOW - (fcReadings.length - 1 - index) * DAY_MS }),
  );
  const additions = hasDailyDose
    ? tests.slice(0, -1).map(({ at }) => buildAddition({ ...CHLORINE_DOSE, at }))
    : [];
  return createWaterHistory({
    pool: buildPool(pool),
    log: buildLog({ tests, additions }),
    customChemicals: [],
    now,
  });
}

test('a steady level under a daily dose of 5 ppm is a loss of 5 ppm a day', () => {
  expect(getChlorineForecast(buildHistory([4, 4, 4, 4], { hasDailyDose: true }))).toMatchObject({
    dailyLoss: expect.closeTo(5, 0),
  });
});

test('one mistyped reading barely moves the daily loss', () => {
  expect(
    getChlorineForecast(buildHistory([4, 4, 4, 4, 40, 4, 4], { hasDailyDose: true })),
  ).toMatchObject({ dailyLoss: expect.closeTo(5, 0) });
});

test('FC that falls 1 ppm a day from 5 reaches its minimum of 3 in two to three days', () => {
  const forecast = getChlorineForecast(buildHistory([8, 7, 6, 5]));
  const minimumAt = forecast.kind === 'forecast' ? forecast.minimumAt : NaN;
  expect((minimumAt - NOW) / DAY_MS).toBeGreaterThanOrEqual(2);
  expect((minimumAt - NOW) / DAY_MS).toBeLessThanOrEqual(3);
});

test('two tests are too few', () => {
  expect(getChlorineForecast(buildHistory([6, 4]))).toEqual({
    kind: 'tooFewTests',
    missingTestCount: 2,
  });
});

test('readings of 0 are no measure of the loss', () => {
  expect(getChlorineForecast(buildHistory([0, 0, 0, 0, 0])).kind).toBe('tooFewTests');
});

test('a stale reading gives no forecast', () => {
  expect(
    getChlorineForecast(buildHistory([8, 7, 6, 5], { now: NOW + 8 * DAY_MS })),
  ).toBeUndefined();
});

test('a salt pool needs its cell settings', () => {
  expect(getChlorineForecast(buildHistory([6, 6, 6, 6], { pool: { sanitizer: 'salt' } }))).toEqual({
    kind: 'needsSaltCell',
  });
});

test('a steady level in a salt pool is a loss equal to the output of the cell', () => {
  const history = buildHistory([6, 6, 6, 6], { pool: { sanitizer: 'salt', saltCell: SALT_CELL } });
  expect(getChlorineForecast(history)).toMatchObject({
    dailyLoss: expect.closeTo(3, 0),
    minimumAt: null,
  });
});

test('a new cell setting leaves the learned demand unchanged', () => {
  const saltCell = {
    ...SALT_CELL,
    outputPct: 100,
    earlierOutputs: [{ until: NOW, fullOutputHours: 6 }],
  };
  expect(
    estimateCellDemand(buildHistory([6, 6, 6, 6], { pool: { sanitizer: 'salt', saltCell } })),
  ).toBeCloseTo(3, 0);
});
