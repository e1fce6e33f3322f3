import {
  buildAddition,
  buildLog,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  NOW,
} from '../../../../test/builders';
import { CHLORINE_DOSE, STABILIZER_DOSE } from '../../../../test/waterScenario';
import { HOUR_MS } from '../time';
import { getCleanupProgress } from './cleanupProgress';

const GREEN_WATER = { fc: 0, ph: 7.3, ta: 80, cya: 40 };

/** The clean-up starts at NOW, which is 12:00. Hour 31 is 07:00 on the next day. */
const getTime = (hour: number) => NOW + (hour - 12) * HOUR_MS;
const buildTestAt = (hour: number, values, overrides = {}) =>
  buildTest(values, { at: getTime(hour), ...overrides });
const buildDoseAt = (hour: number, dose: object = CHLORINE_DOSE) =>
  buildAddition({ ...dose, at: getTime(hour) });

function getProgress({ hour = 12, water = {}, pool = {}, cleanup = {}, tests = [], ...entries }) {
  const input = {
    pool: buildPool({ ...pool, cleanup: { startedAt: NOW, level: 'slam', ...cleanup } }),
    log: buildLog({ ...entries, tests: [buildTest({ ...GREEN_WATER, ...water }), ...tests] }),
    customChemicals: [],
    now: getTime(hour),
  };
  return getCleanupProgress(input, 'us');
}

describe('preparation', () => {
  test('an outdoor pool needs a CYA test', () => {
    expect(getProgress({ water: { cya: undefined } }).step).toEqual({
      kind: 'preparationTest',
      parameters: ['cya'],
    });
  });

  test('an indoor pool without CYA is shocked to 10 ppm, which is 1 gal', () => {
    const { step } = getProgress({ water: { cya: undefined }, pool: { presetId: 'indoor' } });
    expect(step).toMatchObject({ parameter: 'fc', dose: { part: { amount: 1, unit: 'gal' } } });
  });

  test('CYA 10 is brought to 30, which is 27 oz', () => {
    expect(getProgress({ water: { cya: 10, ph: 7.8 } }).step).toMatchObject({
      parameter: 'cya',
      dose: { part: { amount: 27, unit: 'oz' } },
    });
  });

  test('the shock is for CYA 30 while the stabilizer still dissolves', () => {
    const { step } = getProgress({
      hour: 13,
      water: { cya: 10, ph: 7.5 },
      additions: [buildDoseAt(12, STABILIZER_DOSE)],
    });
    expect(step).toMatchObject({ parameter: 'fc', dose: { exactMgPerL: 12 } });
  });

  test('the shock is for the measured CYA when stabilizer is skipped', () => {
    const { step } = getProgress({ water: { cya: 10 }, cleanup: { skippedParameters: ['cya'] } });
    expect(step).toMatchObject({ parameter: 'fc', dose: { exactMgPerL: 10 } });
  });

  test('CYA over 100 is diluted first', () => {
    expect(getProgress({ water: { fc: 8, cya: 150 } }).step.kind).toBe('replaceWater');
  });

  test('a replacement is not offered again before its retest', () => {
    const maintenanceEvents = [buildMaintenanceEvent({ replacedPct: 25 })];
    expect(
      getProgress({ hour: 13, water: { fc: 12, cya: 150 }, maintenanceEvents }).step,
    ).toMatchObject({ kind: 'waitForRetest', parameter: 'cya' });
  });

  test('at CYA "100 or beyond", low chlorine is raised to the everyday 9 ppm only', () => {
    const tests = [buildTestAt(12.5, { cya: 100 }, { offScale: { cya: 'above' } })];
    expect(getProgress({ hour: 13, tests }).step).toMatchObject({
      parameter: 'fc',
      dose: { exactMgPerL: 9 },
    });
  });

  test.each([
    [7.8, 'down'],
    [6.8, 'up'],
  ])('pH %d is moved %s before the shock', (ph, direction) => {
    expect(getProgress({ water: { ph } }).step).toMatchObject({
      kind: 'dose',
      parameter: 'ph',
      direction,
    });
  });

  test('pH that was tested at FC over 10 gets no dose', () => {
    expect(getProgress({ water: { ph: 8.2, fc: 12 } }).step).toMatchObject({ parameter: 'fc' });
  });

  test('a skipped pH step leads to the shock', () => {
    expect(
      getProgress({ water: { ph: 7.8 }, cleanup: { skippedParameters: ['ph'] } }).step,
    ).toMatchObject({ parameter: 'fc' });
  });

  test('chlorine waits 30 minutes after acid', () => {
    expect(getProgress({ water: { ph: 7.8 }, additions: [buildAddition()] }).step).toMatchObject({
      kind: 'waitBetweenDoses',
      until: getTime(12.5),
    });
  });
});

describe('a pH that needs several doses', () => {
  const water = { ph: 6.6 };
  const sodaAsh = buildDoseAt(12, {
    chemicalId: 'sodium-carbonate',
    strengthPct: 100,
    amount: 1,
    unit: 'lb',
  });

  test('low chlorine is meanwhile raised to the everyday 6 ppm', () => {
    expect(getProgress({ hour: 13, water, additions: [sodaAsh] }).step).toMatchObject({
      parameter: 'fc',
      dose: { exactMgPerL: 6 },
    });
  });

  test('that chlorine does not end the preparation', () => {
    const { step } = getProgress({
      hour: 17,
      water,
      additions: [sodaAsh, buildDoseAt(13)],
      tests: [buildTestAt(17, { fc: 3, ph: 6.8 })],
    });
    expect(step).toMatchObject({ kind: 'dose', parameter: 'ph' });
  });
});

describe('rounds', () => {
  const additions = [buildDoseAt(12)];

  test('FC 6 at CYA 40 is topped up by 10 ppm, which is 1 gal', () => {
    const { step } = getProgress({ hour: 15, additions, tests: [buildTestAt(15, { fc: 6 })] });
    expect(step).toMatchObject({ dose: { part: { amount: 1, unit: 'gal' } } });
  });

  test('a preferred stabilized chlorine is replaced by liquid', () => {
    expect(
      getProgress({ pool: { products: { dichlor: { preferred: true } } } }).step,
    ).toMatchObject({ product: { id: 'sodium-hypochlorite' } });
  });

  test('a preferred cal-hypo is replaced by liquid when CH is high', () => {
    const pool = { products: { 'calcium-hypochlorite': { preferred: true } } };
    expect(getProgress({ pool, water: { ch: 600 } }).step).toMatchObject({
      product: { id: 'sodium-hypochlorite' },
    });
  });

  test('chosen cal-hypo is capped at 10 ppm, which is 20 oz', () => {
    const { step } = getProgress({ cleanup: { productIds: { fc: 'calcium-hypochlorite' } } });
    expect(step).toMatchObject({ dose: { part: { amount: 20, unit: 'oz' } } });
  });

  test('a test taken while the dose mixes releases no second dose', () => {
    const { step } = getProgress({ hour: 13, additions, tests: [buildTestAt(12.25, { fc: 2 })] });
    expect(step).toEqual({ kind: 'roundTest', parameters: ['fc'] });
  });

  test('a reading over two hours old gives no top-up', () => {
    expect(getProgress({ hour: 15 }).step.kind).toBe('roundTest');
  });

  test('the last pad of a strip gives no top-up', () => {
    const { step } = getProgress({ water: { fc: 10 }, pool: { testEntry: { method: 'strip' } } });
    expect(step.kind).toBe('dilutedTest');
  });

  test('a reading past the end of the scale gives no top-up', () => {
    const tests = [buildTestAt(15, { fc: 10 }, { offScale: { fc: 'above' } })];
    expect(getProgress({ hour: 15, additions, tests }).step.kind).toBe('dilutedTest');
  });
});

describe('exit conditions', () => {
  const night = {
    hour: 31,
    cleanup: { isWaterClear: true },
    additions: [buildDoseAt(12)],
    tests: [buildTestAt(21, { fc: 16 }), buildTestAt(31, { fc: 15, cc: 0.5 })],
  };

  test('clear water, CC 0.5 and a loss of 1 finish the clean-up', () => {
    expect(getProgress(night).step.kind).toBe('finish');
  });

  test.each([
    ['cloudy water', { cleanup: {} }],
    ['CC 1', { tests: [night.tests[0], buildTestAt(31, { fc: 15, cc: 1 })] }],
    ['a loss of 1.5', { tests: [night.tests[0], buildTestAt(31, { fc: 14.5, cc: 0 })] }],
  ])('%s continues the rounds', (_name, overrides) => {
    expect(getProgress({ ...night, ...overrides }).step.kind).toBe('dose');
  });

  test.each([
    ['a dose in the night', { additions: [buildDoseAt(22)] }],
    ['a dose that was still mixing', { additions: [buildDoseAt(20.75)] }],
    ['little chlorine', { tests: [buildTestAt(21, { fc: 1 }), buildTestAt(31, { fc: 0 })] }],
    ['a gain', { tests: [night.tests[0], buildTestAt(31, { fc: 19 })] }],
    [
      'a night of four hours',
      { tests: [buildTestAt(25, { fc: 16 }), buildTestAt(29, { fc: 16 })] },
    ],
    ['an age of three days', { hour: 103 }],
  ])('%s invalidates the overnight test', (_name, overrides) => {
    expect(getProgress({ ...night, ...overrides }).conditions.overnightLoss).toEqual({
      isMet: false,
    });
  });

  test('CC from before the shock does not count', () => {
    expect(
      getProgress({ hour: 13, water: { cc: 0 }, additions: night.additions }).conditions
        .combinedChlorine.isMet,
    ).toBe(false);
  });

  test.each([
    [22, 'waitOvernight'],
    [30, 'morningTest'],
    [37, 'roundTest'],
  ])('at hour %d, an evening test of clear water leads to %s', (hour, kind) => {
    expect(getProgress({ ...night, hour, tests: [buildTestAt(21, { fc: 14 })] }).step.kind).toBe(
      kind,
    );
  });

  test.each([
    [55, 'roundTest'],
    [56, 'finish'],
  ])('at hour %d, a mustard day dosed at hour 32 is at %s', (hour, kind) => {
    const cleanup = { level: 'mustard', mustardStartedAt: getTime(31), isWaterClear: true };
    expect(
      getProgress({ ...night, hour, cleanup, additions: [buildDoseAt(12), buildDoseAt(32)] }).step
        .kind,
    ).toBe(kind);
  });
});
