import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import {
  assessScenario,
  BALANCED_VALUES,
  CHLORINE_DOSE,
  STABILIZER_DOSE,
} from '../../../../test/waterScenario';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const HIGH_PH_TEST = buildTest({ ...BALANCED_VALUES, ph: 8, ta: 120 }, { at: NOW - HOUR_MS });

function listPendingParameters(scenario) {
  return Object.values(assessScenario(scenario).states)
    .filter(({ pendingRetest }) => pendingRetest)
    .map(({ parameter }) => parameter);
}

describe('after acid', () => {
  const additions = [buildAddition()];

  it('blocks pH for four hours', () => {
    const { states } = assessScenario({ tests: [HIGH_PH_TEST], additions });
    expect(states.ph.pendingRetest).toMatchObject({
      addedAt: NOW,
      retestAt: NOW + 4 * HOUR_MS,
      isDue: false,
    });
  });

  it('blocks pH for 30 minutes in a spa', () => {
    const { states } = assessScenario({ pool: { kind: 'spa' }, additions });
    expect(states.ph.pendingRetest.retestAt).toBe(NOW + 30 * MINUTE_MS);
  });

  it('is not released by time alone', () => {
    const { states } = assessScenario({ tests: [HIGH_PH_TEST], additions, now: NOW + 6 * DAY_MS });
    expect(states.ph.pendingRetest.isDue).toBe(true);
  });

  it.each([
    ['an early pH test', { ph: 7.9 }, 4 * HOUR_MS - 1, ['ph']],
    ['a test without pH', { fc: 5 }, 5 * HOUR_MS, ['ph']],
    ['a pH test at the retest time', { ph: 7.9 }, 4 * HOUR_MS, []],
  ])('after %s (%j, %d ms later) blocks %j', (_, values, delayMs, expected) => {
    const tests = [HIGH_PH_TEST, buildTest(values, { at: NOW + delayMs })];
    expect(listPendingParameters({ tests, additions, now: NOW + DAY_MS })).toEqual(expected);
  });

  it('is not released by a future-dated test', () => {
    const tests = [HIGH_PH_TEST, buildTest({ ph: 8 }, { at: NOW + DAY_MS })];
    expect(listPendingParameters({ tests, additions })).toEqual(['ph']);
  });

  it('also blocks a high TA', () => {
    const tests = [buildTest({ ph: 8, ta: 180 })];
    expect(listPendingParameters({ tests, additions })).toEqual(['ph', 'ta']);
  });

  it('also blocks a TA that an earlier addition made high', () => {
    const borax = buildAddition({
      chemicalId: 'borax-decahydrate',
      strengthPct: 100,
      amount: 118,
      unit: 'oz',
    });
    expect(
      listPendingParameters({ tests: [HIGH_PH_TEST], additions: [borax, ...additions] }),
    ).toContain('ta');
  });

  it('reports a dose that was never retested as a stale reading', () => {
    const { guidance } = assessScenario({
      tests: [HIGH_PH_TEST],
      additions,
      now: NOW + 8 * DAY_MS,
    });
    expect(guidance.find(({ parameter }) => parameter === 'ph').kind).toBe('retestStale');
  });
});

describe('entry times', () => {
  const tests = [HIGH_PH_TEST];

  it('releases a dose back-dated to well before the test', () => {
    expect(
      listPendingParameters({ tests, additions: [buildAddition({ at: NOW - DAY_MS })] }),
    ).toEqual([]);
  });

  it('counts a future-dated dose from when it was saved', () => {
    const { states } = assessScenario({
      tests,
      additions: [buildAddition({ at: NOW + 365 * DAY_MS })],
    });
    expect(states.ph.pendingRetest.retestAt).toBe(NOW + 4 * HOUR_MS);
  });

  it('waits for the slower of two overlapping doses', () => {
    const additions = [
      buildAddition({ ...STABILIZER_DOSE, at: NOW - DAY_MS }),
      buildAddition({ chemicalId: 'liquid-stabilizer' }),
    ];
    expect(assessScenario({ additions }).states.cya.pendingRetest.retestAt).toBe(NOW + 6 * DAY_MS);
  });

  it('blocks granular CYA for as long as an early test of it is fresh', () => {
    const scenario = {
      tests: [buildTest({ cya: 20 }, { at: NOW + 6 * DAY_MS })],
      additions: [buildAddition(STABILIZER_DOSE)],
      now: NOW + 66 * DAY_MS,
    };
    expect(listPendingParameters(scenario)).toEqual(['cya']);
  });
});

describe('the purpose of a treatment', () => {
  const tablets = { chemicalId: 'trichlor', strengthPct: 90, amount: 16, unit: 'oz' };

  it('leaves pH free to be dosed after bicarbonate', () => {
    const additions = [buildAddition({ chemicalId: 'sodium-bicarbonate', unit: 'oz' })];
    expect(listPendingParameters({ tests: [buildTest({ ph: 7, ta: 40 })], additions })).toEqual([
      'ta',
    ]);
  });

  it('blocks high combined chlorine after chlorine', () => {
    const scenario = {
      tests: [buildTest({ fc: 3, cc: 2 })],
      additions: [buildAddition(CHLORINE_DOSE)],
    };
    expect(listPendingParameters(scenario)).toEqual(['fc', 'cc']);
  });

  it('blocks low bromine after a non-chlorine shock', () => {
    const scenario = {
      pool: { sanitizer: 'bromine' },
      tests: [buildTest({ bromine: 1 })],
      additions: [buildAddition({ chemicalId: 'non-chlorine-shock', unit: 'oz' })],
    };
    expect(listPendingParameters(scenario)).toEqual(['bromine']);
  });

  it('blocks nothing after a routine refill of tablets', () => {
    expect(
      listPendingParameters({
        tests: [buildTest(BALANCED_VALUES)],
        additions: [buildAddition(tablets)],
      }),
    ).toEqual([]);
  });

  it("doses low chlorine while yesterday's tablets dissolve", () => {
    const additions = [buildAddition({ ...tablets, at: NOW - DAY_MS })];
    const { guidance } = assessScenario({ tests: [buildTest({ fc: 0 })], additions });
    expect(guidance[0]).toMatchObject({ parameter: 'fc', kind: 'raise' });
  });

  it('treats a deleted custom pH reducer as an acid', () => {
    const chemical = {
      id: 'custom-1',
      name: 'pH Minus',
      strengthPct: 100,
      isDeleted: true,
      kind: 'labelRate',
      parameter: 'ph',
      direction: 'down',
      labelRate: { amount: 100, unit: 'g', change: 0.1, volumeLitres: 10_000 },
    };
    const scenario = {
      customChemicals: [chemical],
      tests: [buildTest({ ph: 8, ta: 180 })],
      additions: [buildAddition({ chemicalId: chemical.id, unit: 'oz' })],
    };
    expect(listPendingParameters(scenario)).toEqual(['ph', 'ta']);
  });

  it('blocks pH and the out-of-range minerals, but not sanitizer, after a replacement', () => {
    const scenario = {
      tests: [buildTest({ ...BALANCED_VALUES, fc: 0, ch: 200, cya: 150 })],
      maintenanceEvents: [buildMaintenanceEvent({ replacedPct: 33 })],
    };
    expect(listPendingParameters(scenario)).toEqual(['ph', 'ch', 'cya']);
  });

  it.each([
    [7, ['ph']],
    [8.2, []],
  ])('aeration at pH %d blocks %j', (ph, expected) => {
    const scenario = {
      tests: [buildTest({ ...BALANCED_VALUES, ph })],
      maintenanceEvents: [buildMaintenanceEvent({ items: [{ itemId: 'aerate', name: 'Aerate' }] })],
    };
    expect(listPendingParameters(scenario)).toEqual(expected);
  });

  it('forgets the doses before a full drain', () => {
    const scenario = {
      additions: [buildAddition({ ...STABILIZER_DOSE, at: NOW - DAY_MS })],
      maintenanceEvents: [buildMaintenanceEvent({ replacedPct: 100 })],
    };
    expect(listPendingParameters(scenario)).toEqual([]);
  });
});

it.each([
  [8, false],
  [90, true],
])('%d days after a CYA dose, isFirstDose.cya is %s', (dayCount, expected) => {
  const additions = [buildAddition({ ...STABILIZER_DOSE, at: NOW - dayCount * DAY_MS })];
  const { isFirstDose } = assessScenario({ tests: [buildTest({ cya: 25 })], additions });
  expect(isFirstDose).toEqual({ cya: expected, salt: true });
});
