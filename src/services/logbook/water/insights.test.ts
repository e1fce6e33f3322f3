import { buildPool, buildTest, NOW } from '../../../../test/builders';
import { assessScenario, BALANCED_VALUES } from '../../../../test/waterScenario';
import { DAY_MS } from '../time';
import { getWaterInsights } from './insights';

function getInsights(values, { pool = {}, now = NOW } = {}) {
  return getWaterInsights(
    buildPool(pool),
    assessScenario({ pool, now, tests: [buildTest(values)] }),
  );
}

it('gives the reference active chlorine for FC 3 with CYA 30', () => {
  const { activeChlorine } = getInsights({ ...BALANCED_VALUES, fc: 3, cya: 30, temperature: 25 });
  expect(activeChlorine.value).toBeCloseTo(0.042, 2);
});

it.each([
  ['CYA was never measured', { fc: 3, ph: 7.5 }, {}],
  ['the pool uses bromine', BALANCED_VALUES, { pool: { sanitizer: 'bromine' } }],
])('gives no active chlorine when %s', (_, values, scenario) => {
  expect(getInsights(values, scenario).activeChlorine).toBeUndefined();
});

it.each([
  ['stale', BALANCED_VALUES, { now: NOW + 8 * DAY_MS }],
  ['unreliable', { ...BALANCED_VALUES, fc: 20 }, {}],
])('gives nothing when pH is %s', (_, values, scenario) => {
  expect(getInsights(values, scenario)).toEqual({});
});

it.each([
  [120, true],
  [15, false],
])('at TA %d, a pH ceiling above the range is %s', (ta, expected) => {
  expect(getInsights({ ph: 7.5, ta, cya: 0 }).phCeiling.isAboveRange).toBe(expected);
});

it.each([
  [7.2, 'plaster', ['corrosive']],
  [7.2, 'vinyl', []],
  [8.1, 'vinyl', ['scaling']],
])('pH %d on %s has the temperature risks %j', (ph, liner, expected) => {
  expect(getInsights({ ...BALANCED_VALUES, ph }, { pool: { liner } }).csiSpan.risks).toEqual(
    expected,
  );
});

it('widens the temperature span to the measured temperature', () => {
  expect(getInsights({ ...BALANCED_VALUES, temperature: 4 }).csiSpan.coldest.temperature).toBe(4);
});
