import {
  buildAddition,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  NOW,
} from '../../../../test/builders';
import {
  assessScenario,
  BALANCED_VALUES,
  CHLORINE_DOSE,
  STABILIZER_DOSE,
} from '../../../../test/waterScenario';
import { DAY_MS, HOUR_MS } from '../time';
import { isAlgaeLikely } from './guidance';

const CLEANUP = { cleanup: { startedAt: NOW - DAY_MS, level: 'slam' } };

/** Guidance as "parameter kind", without LSI and CSI. */
function listReadingGuidance(scenario) {
  return assessScenario(scenario)
    .guidance.filter(({ parameter }) => parameter !== 'lsi' && parameter !== 'csi')
    .map(({ parameter, kind }) => `${parameter} ${kind}`);
}

function buildScenario(values, pool = {}) {
  return { pool, tests: [buildTest({ ...BALANCED_VALUES, ...values })] };
}

function enableParameter(parameter) {
  return { targetOverrides: { [parameter]: { enabled: true } } };
}

describe('readings', () => {
  it.each([
    [{}, {}, []],
    [{ fc: 1, ph: 8, ch: 100 }, {}, ['fc raise', 'ph lower', 'ch raise']],
    [{ fc: 1, ph: 6.8 }, {}, ['ph raise', 'fc raise']],
    [{ fc: 1, ph: 7.1 }, {}, ['fc raise', 'ph raise']],
    [{ fc: 2, cya: 150 }, {}, ['fc raise', 'cya replaceWater']],
    [{ fc: 9 }, {}, ['fc waitForSun']],
    [{ fc: 9, cya: 20 }, { presetId: 'indoor' }, ['fc waitForDecay']],
    [{ fc: 12, ph: 8.2 }, {}, ['fc waitForSun', 'ph phUnreliable']],
    [{ cc: 1 }, {}, ['cc shock']],
    [{ fc: 8, cc: 1, cya: 120 }, {}, ['cc replaceWaterBeforeShock', 'cya replaceWater']],
    [{ tc: 5 }, {}, ['tc checkTest']],
    [{ fc: 1, tc: 1 }, {}, ['fc raise', 'tc followsChlorine']],
    [{ temperature: 8 }, {}, ['temperature noTreatment']],
    [{ temperature: 35 }, {}, ['temperature coolWater']],
    [{ orp: 500 }, enableParameter('orp'), ['orp noTreatment']],
    [{ phosphate: 1 }, enableParameter('phosphate'), ['phosphate lower']],
    [{ phosphate: 1 }, {}, []],
    [{ fc: 2, cya: 0, copper: 0.1 }, { sanitizer: 'ionized' }, ['copper adjustIonizer']],
    [{ fc: 6 }, CLEANUP, ['fc raise']],
    [{ fc: 30 }, CLEANUP, ['fc cleanupRunning', 'ph phUnreliable']],
    [{ fc: 9, cya: 150 }, CLEANUP, ['cya replaceWater']],
  ])('%j in pool %j gives %j', (values, pool, expected) => {
    expect(listReadingGuidance(buildScenario(values, pool))).toEqual(expected);
  });

  it("agrees with the status under the user's own range", () => {
    const pool = { targetOverrides: { ph: { range: { min: 7.4, ideal: 7.5, max: 7.8 } } } };
    const { states, guidance } = assessScenario(buildScenario({ ph: 7.3 }, pool));
    expect(states.ph.measured.status).toBe('low');
    expect(guidance[0]).toMatchObject({ parameter: 'ph', kind: 'raise' });
  });

  it('gives a bromine spa no FC or CYA advice, even when they are tracked', () => {
    const pool = {
      kind: 'spa',
      sanitizer: 'bromine',
      targetOverrides: { fc: { enabled: true }, cya: { enabled: true } },
    };
    const tests = [buildTest({ bromine: 1, ph: 7.5, fc: 0, cya: 200 })];
    expect(listReadingGuidance({ pool, tests })).toEqual(['bromine raise']);
  });

  it('asks for a retest instead of dosing from a stale value', () => {
    const tests = [buildTest({ ta: 40 }, { at: NOW - 15 * DAY_MS }), buildTest({ fc: 6, ph: 7.5 })];
    expect(listReadingGuidance({ tests })).toEqual(['ta retestStale']);
  });

  it('asks for a retest when a side effect should have corrected a value', () => {
    const scenario = {
      ...buildScenario({ fc: 4, ph: 7.9, cya: 20 }),
      additions: [buildAddition(STABILIZER_DOSE)],
    };
    expect(listReadingGuidance(scenario)).toEqual([
      'ph retestAfterSideEffect',
      'cya retestAfterDose',
    ]);
  });
});

it('advises no replacement for the 8 ppm of salt that chlorine adds at the maximum', () => {
  const scenario = {
    ...buildScenario({ fc: 2, cya: 70, salt: 3_600 }, { sanitizer: 'salt' }),
    additions: [buildAddition(CHLORINE_DOSE)],
  };
  expect(listReadingGuidance(scenario)).toEqual(['fc retestAfterDose']);
});

it('asks for a retest when the scale ends under the FC minimum', () => {
  const tests = [buildTest({ fc: 5, ph: 7.5, cya: 80 }, { offScale: { fc: 'above' } })];
  expect(listReadingGuidance({ pool: { sanitizer: 'salt' }, tests })).toEqual([
    'fc retestOffScale',
  ]);
});

describe('CH 320 in a spa that was just refilled', () => {
  const scenario = {
    pool: { kind: 'spa' },
    tests: [buildTest({ fc: 4, ph: 7.5, ch: 320 })],
    maintenanceEvents: [buildMaintenanceEvent({ at: NOW - 3 * HOUR_MS, replacedPct: 100 })],
  };

  it('comes from the fill water, so no second drain is advised', () => {
    expect(listReadingGuidance(scenario)).toEqual(['ch fillWaterTooHigh']);
  });

  it('needs a drain if calcium was added before the test', () => {
    const additions = [
      buildAddition({ at: NOW - HOUR_MS, chemicalId: 'calcium-chloride', unit: 'oz' }),
    ];
    expect(listReadingGuidance({ ...scenario, additions })).toEqual(['ch replaceWater']);
  });
});

describe('pH reliability', () => {
  it.each([
    [{ ph: 8 }, true],
    [{ ph: 8, fc: 7 }, false],
  ])('after FC 8 was raised to 13, the test %j gives isPhUnreliable %s', (values, expected) => {
    const tests = [buildTest({ fc: 8 }, { at: NOW - 5 * HOUR_MS }), buildTest(values)];
    const additions = [buildAddition({ ...CHLORINE_DOSE, at: NOW - 4 * HOUR_MS })];
    expect(assessScenario({ tests, additions }).isPhUnreliable).toBe(expected);
  });

  it.each([
    [
      'FC 20 two days earlier',
      [buildTest({ fc: 20 }, { at: NOW - 2 * DAY_MS }), buildTest({ ph: 8 })],
      true,
    ],
    ['FC 10', [buildTest({ fc: 10, ph: 8 })], false],
    ['FC 10 or beyond', [buildTest({ fc: 10, ph: 8 }, { offScale: { fc: 'above' } })], true],
    [
      'FC 20 that has since fallen',
      [buildTest({ fc: 20, ph: 8 }, { at: NOW - DAY_MS }), buildTest({ fc: 6 })],
      true,
    ],
    [
      'FC 20 an hour earlier',
      [buildTest({ fc: 20 }, { at: NOW - HOUR_MS }), buildTest({ ph: 8 })],
      true,
    ],
    [
      'FC 20 only afterwards',
      [buildTest({ fc: 2, ph: 8 }, { at: NOW - HOUR_MS }), buildTest({ fc: 20 })],
      false,
    ],
  ])('judges a pH test with %s', (_, tests, expected) => {
    expect(assessScenario({ tests }).isPhUnreliable).toBe(expected);
  });
});

describe('indices', () => {
  const corrosiveValues = { ph: 7.2, ta: 60, ch: 250 };

  it.each([
    [corrosiveValues, 'plaster', ['rebalance', 'followsCsi']],
    [corrosiveValues, 'vinyl', ['harmlessLowIndex', 'harmlessLowIndex']],
    [{ ph: 8.2 }, 'vinyl', ['lower', 'followsBalance', 'followsBalance']],
  ])('%j on %s gives %j', (values, liner, expected) => {
    const { guidance } = assessScenario(buildScenario(values, { liner }));
    expect(guidance.map(({ kind }) => kind)).toEqual(expected);
  });
});

describe('isAlgaeLikely', () => {
  it.each([
    [0, {}, true],
    [0.5, {}, false],
    [0, CLEANUP, false],
    [0, { sanitizer: 'bromine' }, false],
  ])('FC %d in %j gives %s', (fc, pool, expected) => {
    const { states } = assessScenario(buildScenario({ fc }, pool));
    expect(isAlgaeLikely(buildPool(pool), states)).toBe(expected);
  });
});
