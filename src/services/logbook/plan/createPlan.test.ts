import { buildAddition, buildTest, NOW } from '../../../../test/builders';
import {
  getStepNames,
  NEGLECTED_VALUES,
  type PlanScenario,
  planScenario,
} from '../../../../test/planScenario';
import { BALANCED_VALUES, CHLORINE_DOSE } from '../../../../test/waterScenario';
import type { Readings } from '../../chemistry/parameters';
import type { PlanChoices } from '../records/planChoices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const SPA = { kind: 'spa', liner: 'other', volumeLitres: 1_200 } as const;

/** The plan for one test: `values` over BALANCED_VALUES. */
function planValues(values: Readings, scenario: PlanScenario = {}) {
  const latestTest = buildTest({ ...BALANCED_VALUES, ...values }, { id: 'latest' });
  return planScenario({ ...scenario, tests: [...(scenario.tests ?? []), latestTest] });
}

function getTodayNames(values: Readings, pool: PlanScenario['pool'] = {}) {
  return getStepNames(planValues(values, { pool }).todaySteps);
}

function buildChoices(choices: Partial<PlanChoices>) {
  return { planChoices: { testId: 'latest', skippedSteps: [], doses: {}, ...choices } };
}

describe('order and waits', () => {
  test('a neglected pool gets chlorine, acid, stabilizer and calcium today', () => {
    expect(planValues(NEGLECTED_VALUES).todaySteps).toMatchObject([
      {
        waitMinutes: 0,
        product: { id: 'sodium-hypochlorite' },
        dose: { amount: 38, unit: 'floz' },
      },
      { waitMinutes: 30, product: { id: 'hydrochloric-acid' } },
      { waitMinutes: 20, product: { id: 'cyanuric-acid' }, dose: { amount: 2, unit: 'lb' } },
      { waitMinutes: 20, product: { id: 'calcium-chloride' }, amountSource: 'cap' },
    ]);
  });

  test('under pH 7.0 one pH step precedes the sanitizer', () => {
    expect(getTodayNames({ fc: 0, ph: 6.8 })).toEqual(['sodium-carbonate', 'sodium-hypochlorite']);
  });

  test('a pH at the edge of its range is not corrected because of a chlorine dose', () => {
    const { todaySteps, laterSteps } = planValues({ fc: 0, ph: 7.2 }, { pool: { liner: 'vinyl' } });
    expect(getStepNames([...todaySteps, ...laterSteps])).toEqual(['sodium-hypochlorite']);
  });

  test('no mineral is added to water that will be replaced', () => {
    expect(getTodayNames({ fc: 9, cya: 70, ch: 150, ta: 40 })).toEqual(['replacement']);
  });

  test('salt that bleach lifts just past its maximum is diluted only after the CYA retest', () => {
    const values = { fc: 0, cya: 50, salt: 3_600 };
    const { todaySteps, laterSteps } = planValues(values, {
      pool: { sanitizer: 'salt', liner: 'vinyl' },
    });
    expect(getStepNames(todaySteps)).toEqual(['sodium-hypochlorite', 'cyanuric-acid']);
    const replacementIndex = getStepNames(laterSteps).indexOf('replacement');
    const elapsedMinutes = laterSteps
      .slice(0, replacementIndex + 1)
      .reduce((sum, step) => sum + step.waitMinutes, 0);
    expect(elapsedMinutes).toBeGreaterThanOrEqual(7 * 24 * 60);
  });

  test('a bromine spa gets bromine, alkalinity and pH doses 30 minutes apart', () => {
    const tests = [buildTest({ bromine: 1, ph: 8.4, ta: 40, ch: 250 })];
    const { todaySteps } = planScenario({ pool: { ...SPA, sanitizer: 'bromine' }, tests });
    expect(getStepNames(todaySteps).sort()).toEqual([
      'bromine-blend',
      'sodium-bicarbonate',
      'sodium-bisulfate',
    ]);
    expect(todaySteps.map((step) => step.waitMinutes)).toEqual([0, 30, 30]);
  });

  test('under pH 7.0 with low TA, bicarbonate precedes the sanitizer', () => {
    expect(getTodayNames({ fc: 0, ph: 6.8, ta: 40 })).toEqual([
      'sodium-bicarbonate',
      'sodium-hypochlorite',
      'sodium-carbonate',
    ]);
  });

  test('during a clean-up, the plan has no steps and refers to it', () => {
    const pool = { cleanup: { startedAt: NOW, level: 'slam' as const } };
    expect(planValues(NEGLECTED_VALUES, { pool })).toMatchObject({
      todaySteps: [],
      laterSteps: [],
      notes: [{ kind: 'cleanup' }],
    });
  });
});

describe('the log', () => {
  test('acid waits out 30 minutes from logged chlorine, even across a test', () => {
    const additions = [buildAddition({ ...CHLORINE_DOSE, amount: 8, at: NOW - 10 * MINUTE_MS })];
    expect(planValues({ ph: 8 }, { additions }).todaySteps).toMatchObject([
      { parameter: 'ph', waitMinutes: 20 },
    ]);
  });

  test('calcium is postponed on the day of a logged increaser', () => {
    const bicarbonate = { chemicalId: 'sodium-bicarbonate', strengthPct: 100, unit: 'oz' } as const;
    const plan = planValues(
      { ch: 220 },
      { additions: [buildAddition({ ...bicarbonate, at: NOW - 8 * HOUR_MS })] },
    );
    expect(plan.todaySteps).toEqual([]);
    expect(plan.laterSteps).toMatchObject([{ parameter: 'ch', waitMinutes: 16 * 60 }]);
    expect(plan.notes).toEqual([{ kind: 'separateDays' }]);
  });

  test('a dose that awaits its retest is not offered again', () => {
    const plan = planValues(
      { ph: 8.2 },
      { additions: [buildAddition({ amount: 2 })], now: NOW + DAY_MS },
    );
    expect(plan.todaySteps).toEqual([]);
    expect(getStepNames(plan.laterSteps)).toEqual(['hydrochloric-acid']);
  });

  test.each([
    [1, false],
    [5, true],
  ])('%d hours after chlorine and acid, isTestDue is %s', (hours, expected) => {
    const additions = [buildAddition(CHLORINE_DOSE), buildAddition({ at: NOW + 30 * MINUTE_MS })];
    const plan = planValues({ fc: 1, ph: 8 }, { additions, now: NOW + hours * HOUR_MS });
    expect(plan.isTestDue).toBe(expected);
  });

  test('a stale value is reported and not dosed', () => {
    const plan = planValues(
      { ch: undefined },
      { tests: [buildTest({ ch: 100 }, { at: NOW - 61 * DAY_MS })] },
    );
    expect(plan).toMatchObject({
      todaySteps: [],
      laterSteps: [],
      notes: [{ kind: 'stale', parameters: ['ch'] }],
    });
  });

  test('pH is not dosed from a test with FC over 10', () => {
    const { todaySteps, laterSteps } = planValues({ fc: 12, ph: 8.2, ta: 180 });
    expect(getStepNames([...todaySteps, ...laterSteps])).not.toContain('hydrochloric-acid');
  });

  test('pH is not dosed without a TA reading', () => {
    expect(planValues({ ph: 8.2, ta: undefined })).toMatchObject({
      todaySteps: [],
      notes: [{ kind: 'missingAlkalinity' }],
    });
  });
});

describe('side effects', () => {
  test.each([
    ['dichlor', 'cya', 60],
    ['calcium-hypochlorite', 'ch', 550],
  ])('preferred %s is avoided when %s is at its maximum', (id, parameter, value) => {
    const pool = { products: { [id]: { preferred: true } } };
    expect(planValues({ fc: 0, [parameter]: value }, { pool }).todaySteps[0]).toMatchObject({
      product: { id: 'sodium-hypochlorite' },
      productReason: { kind: 'sideEffect', parameter, avoidedProduct: { id } },
    });
  });

  test('a preferred product is used when its side effect fits', () => {
    expect(getTodayNames({ fc: 0 }, { products: { dichlor: { preferred: true } } })).toEqual([
      'dichlor',
    ]);
  });

  test('low pH with high TA is raised by aeration', () => {
    expect(getTodayNames({ ph: 7, ta: 150 })).toEqual(['aeration']);
  });

  test('a low CSI is corrected on plaster only', () => {
    const coldWater = { ph: 7.3, temperature: 15 };
    expect(planValues(coldWater).todaySteps).toMatchObject([{ parameter: 'ph', motive: 'csi' }]);
    expect(getTodayNames(coldWater, { liner: 'vinyl' })).toEqual([]);
  });

  test('hard fill water is reported instead of a replacement', () => {
    expect(planValues({ ch: 700, ph: 7.3 }, { pool: { fillWater: { ch: 600 } } })).toMatchObject({
      todaySteps: [],
      notes: [{ kind: 'fillWaterTooHigh', parameter: 'ch' }],
    });
  });
});

describe('high chlorine', () => {
  test('waits for the sun, with thiosulfate only after a retest', () => {
    const { todaySteps, laterSteps } = planValues({ fc: 9.5 });
    expect([getStepNames(todaySteps), getStepNames(laterSteps)]).toEqual([
      ['decay'],
      ['sodium-thiosulfate'],
    ]);
  });

  test('gets thiosulfate when it is still high two days later', () => {
    const tests = [buildTest({ fc: 10 }, { at: NOW - 2 * DAY_MS })];
    expect(getStepNames(planValues({ fc: 9.5 }, { tests }).todaySteps)).toEqual([
      'sodium-thiosulfate',
    ]);
  });
});

describe('choices', () => {
  const skippedSteps: PlanChoices['skippedSteps'] = [
    { kind: 'replacement', parameter: 'cya', direction: 'down' },
  ];

  test('the rest of the plan follows a skipped step', () => {
    expect(getTodayNames({ cya: 70, ch: 150 }, buildChoices({ skippedSteps }))).toEqual([
      'calcium-chloride',
    ]);
  });

  test('choices expire with the next test', () => {
    expect(getTodayNames({ cya: 70 }, buildChoices({ skippedSteps, testId: 'earlier' }))[0]).toBe(
      'replacement',
    );
  });

  test.each([
    [10, 'user'],
    [33, 'need'],
  ])(
    'a typed %d fl oz of acid, against a cap of 32, gives amountSource %s',
    (amount, amountSource) => {
      const doses = {
        ph: { chemicalId: 'hydrochloric-acid', amount: { amount, unit: 'floz' as const } },
      };
      expect(planValues({ ph: 8 }, { pool: buildChoices({ doses }) }).todaySteps).toMatchObject([
        { amountSource },
      ]);
    },
  );
});
