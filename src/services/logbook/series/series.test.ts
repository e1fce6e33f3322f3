import {
  buildAddition,
  buildLog,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  NOW,
} from '../../../../test/builders';
import { createProductCatalog } from '../products/productCatalog';
import { DAY_MS } from '../time';
import { listAdditionMarks } from './additionMarks';
import { ALL_TIME, getPeriodSpan } from './periods';
import { getReadingCache } from './readingCache';
import { createSeries } from './series';

const FULL_TEST = { ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 26 };

function getTime(daysAgo) {
  return NOW - daysAgo * DAY_MS;
}

function buildPastTest(daysAgo, values, overrides = {}) {
  return buildTest(values, { at: getTime(daysAgo), ...overrides });
}

function buildSeries(parameter, period, entries) {
  const cache = getReadingCache(buildPool(), buildLog(entries));
  return createSeries(cache, parameter, getPeriodSpan(period, NOW));
}

function listValues(readings) {
  return readings.map(({ value }) => value);
}

describe('after a change to the log', () => {
  const tests = [buildPastTest(400, { cya: 40 }), buildPastTest(200, { fc: 4 })];

  /** The first FC reading of `tests`, and then of the same pool with `entries`. */
  function listReadingVersions(entries) {
    const pool = buildPool();
    return [buildLog({ tests }), buildLog(entries)].map(
      (log) => getReadingCache(pool, log).listReadings('fc', ALL_TIME)[0],
    );
  }

  test('a later test does not recompute a reading', () => {
    const [before, after] = listReadingVersions({ tests: [...tests, buildPastTest(0, { fc: 5 })] });
    expect(after).toBe(before);
  });

  test('an edited earlier CYA moves the chlorine minimum', () => {
    const editedTests = [{ ...tests[0], values: { cya: 80 } }, tests[1]];
    const readings = listReadingVersions({ tests: editedTests });
    expect(readings.map(({ target }) => target.min)).toEqual([3, 6]);
  });

  test('a deleted test has no reading', () => {
    expect(listReadingVersions({ tests: [tests[0]] })[1]).toBeUndefined();
  });

  test('an earlier drain gives the same reading as it does in a new cache', () => {
    const maintenanceEvents = [buildMaintenanceEvent({ at: getTime(300), replacedPct: 100 })];
    const [before, after] = listReadingVersions({ tests, maintenanceEvents });
    expect(after).not.toEqual(before);
    expect([after]).toEqual(buildSeries('fc', 'all', { tests, maintenanceEvents }).readings);
  });
});

describe('readings', () => {
  test('a week includes the whole day seven days ago', () => {
    const tests = [8, 7.4, 0].map((daysAgo) => buildPastTest(daysAgo, { fc: daysAgo }));
    expect(listValues(buildSeries('fc', 'week', { tests }).readings)).toEqual([7.4, 0]);
  });

  test('all time has each test once, in order', () => {
    const values = Array.from({ length: 400 }, (_, index) => index);
    const tests = values.map((ch) => buildPastTest(399.5 - ch, { ch }));
    expect(listValues(buildSeries('ch', 'all', { tests }).readings)).toEqual(values);
  });

  test('a parameter that was not measured has no series', () => {
    expect(buildSeries('salt', 'all', { tests: [buildTest({ ph: 7.5 })] })).toBeUndefined();
  });

  test('an index carries values forward from a test before the period', () => {
    const tests = [buildPastTest(200, FULL_TEST), buildPastTest(1, { ph: 8 })];
    expect(listValues(buildSeries('lsi', 'week', { tests }).readings)).toEqual([0.4]);
  });

  test('an index carries no value across a full drain', () => {
    const tests = [buildPastTest(5, FULL_TEST), buildPastTest(1, { ph: 8 })];
    const maintenanceEvents = [buildMaintenanceEvent({ at: getTime(3), replacedPct: 100 })];
    const { readings } = buildSeries('lsi', 'week', { tests, maintenanceEvents });
    expect(listValues(readings)).toEqual([-0.1]);
  });

  test.each(['lsi', 'csi'])('%s has no point at CH 0', (parameter) => {
    const tests = [buildTest({ ...FULL_TEST, ch: 0 })];
    expect(buildSeries(parameter, 'week', { tests })).toBeUndefined();
  });

  test('a reading beyond the scale at the maximum is high', () => {
    const tests = [buildTest({ fc: 9, cya: 50 }, { offScale: { fc: 'above' } })];
    expect(buildSeries('fc', 'week', { tests }).readings[0].status).toBe('high');
  });
});

describe('band and statistics', () => {
  const tests = [
    buildPastTest(60, { cya: 30 }),
    buildPastTest(20, { fc: 3 }),
    buildPastTest(10, { cya: 50 }),
    buildPastTest(5, { fc: 3 }),
    buildPastTest(1, { fc: 6 }),
  ];

  test('the FC band steps at the test that changed CYA', () => {
    expect(buildSeries('fc', 'month', { tests }).band).toEqual([
      { at: getPeriodSpan('month', NOW).startTime, min: 2.25, max: 7 },
      { at: getTime(10), min: 3.75, max: 9 },
      { at: getPeriodSpan('month', NOW).endTime, min: 3.75, max: 9 },
    ]);
  });

  test('each reading is judged against the target of its own time', () => {
    expect(buildSeries('fc', 'month', { tests }).statistics).toEqual({
      lowest: 3,
      mean: 4,
      highest: 6,
      inRangePct: 66,
    });
  });
});

describe('a ten-year log', () => {
  const spikes = { 1_000: 8.6, 1_001: 6.6, 5_000: 8.2 };
  const tests = Array.from({ length: 7_300 }, (_, index) =>
    buildPastTest(index / 2, { ph: spikes[index] ?? 7.5, fc: 5, cya: 30 + (index % 5) }),
  );

  test('is downsampled to two points a bucket', () => {
    expect(buildSeries('cya', 'all', { tests }).downsampledReadings.length).toBeLessThanOrEqual(
      122,
    );
  });

  test('keeps its spikes', () => {
    const values = listValues(buildSeries('ph', 'all', { tests }).downsampledReadings);
    expect(values.filter((value) => value !== 7.5)).toEqual([8.2, 6.6, 8.6]);
  });

  test('has at most one band step a bucket', () => {
    expect(buildSeries('fc', 'all', { tests }).band.length).toBeLessThanOrEqual(62);
  });
});

test('addition marks tell doses for the parameter from other additions in the period', () => {
  const additions = [
    buildAddition({ at: getTime(40) }),
    buildAddition({ at: getTime(9) }),
    buildAddition({ at: getTime(2), chemicalId: 'sodium-hypochlorite' }),
  ];
  const series = { parameter: 'ph', span: getPeriodSpan('month', NOW) };
  expect(listAdditionMarks(additions, createProductCatalog(buildPool(), []), series)).toEqual([
    { at: getTime(9), kind: 'related' },
    { at: getTime(2), kind: 'other' },
  ]);
});
