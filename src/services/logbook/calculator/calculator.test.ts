import { buildAddition, buildPool, buildTest, NOW } from '../../../../test/builders';
import { buildProduct } from '../../../../test/chemistry';
import { assessScenario, BALANCED_VALUES, STABILIZER_DOSE } from '../../../../test/waterScenario';
import { createProductCatalog } from '../products/productCatalog';
import { HOUR_MS } from '../time';
import { getInitialAdjustment, listCalculatorDirections } from './calculatorAdjustments';
import { getChlorineTargets, getDefaultTarget } from './calculatorTargets';
import { resolveCalculatorWater } from './calculatorWater';
import { findBlockingRetest, listDoseCautions } from './doseCautions';

const pool = buildPool();

function resolveWater(values, typedReadings, additions = []) {
  const tests = [buildTest(values, { at: NOW - HOUR_MS })];
  return resolveCalculatorWater(pool, assessScenario({ tests, additions }), typedReadings);
}

describe('the initial adjustment', () => {
  test.each([
    ['the correction that the water needs', { ph: 8.2 }, {}, 'ph', 'down'],
    ['a sanitizer top-up in balanced water', {}, {}, 'fc', 'up'],
    ['the requested parameter', { ph: 8.2, cya: 90 }, { parameter: 'cya' }, 'cya', 'down'],
    ['the only direction of a parameter', {}, { parameter: 'phosphate' }, 'phosphate', 'down'],
  ])('is %s', (_title, values, requested, parameter, direction) => {
    const assessment = assessScenario({ tests: [buildTest({ ...BALANCED_VALUES, ...values })] });
    expect(getInitialAdjustment(createProductCatalog(pool, []), assessment, requested)).toEqual({
      parameter,
      direction,
    });
  });
});

test.each(['fc', 'cya'])('a bromine pool is offered no %s calculation', (parameter) => {
  const catalog = createProductCatalog(buildPool({ sanitizer: 'bromine' }), []);
  expect(listCalculatorDirections(catalog, parameter)).toEqual([]);
});

describe('the water', () => {
  test('starts from the expected value after a dose', () => {
    const values = { ...BALANCED_VALUES, ph: 8, ta: 120 };
    expect(resolveWater(values, {}, [buildAddition()]).readings.ph).toBe(7.5);
  });

  test('has no value for a cleared field', () => {
    expect(resolveWater({ ph: 8, ta: 120 }, { ta: undefined }).readings).toEqual({ ph: 8 });
  });

  test('derives total chlorine from a typed FC', () => {
    expect(resolveWater({ fc: 1, tc: 1.5 }, { fc: 2 }).readings.tc).toBe(2.5);
  });

  test('takes its FC target from a typed CYA', () => {
    expect(resolveWater({ cya: 30 }, { cya: 50 }).targets.fc.min).toBe(3.75);
  });

  test('keeps the FC target of the measured CYA while stabilizer dissolves', () => {
    expect(resolveWater({ cya: 10 }, {}, [buildAddition(STABILIZER_DOSE)]).targets.fc.ideal).toBe(
      3,
    );
  });

  test.each([
    [12, {}, true],
    [12, { fc: 5 }, true],
    [12, { ph: 7.8 }, true],
    [12, { fc: 5, ph: 7.8 }, false],
    [5, { fc: 12 }, true],
    [10, {}, false],
  ])('with a logged FC of %d and %j typed, isPhUnreliable is %s', (fc, typedReadings, expected) => {
    expect(resolveWater({ fc, ph: 8 }, typedReadings).isPhUnreliable).toBe(expected);
  });
});

test('an unknown CYA gives the lowest shock levels', () => {
  expect(getChlorineTargets(pool, resolveWater({ fc: 1 }, {}))).toMatchObject({
    slam: 10,
    mustard: 12,
  });
});

test('an indoor pool dilutes CYA to its maximum, since 0 is unreachable', () => {
  const { targets } = assessScenario({ pool: { presetId: 'indoor' } });
  expect(getDefaultTarget({ parameter: 'cya', direction: 'down' }, targets)).toBe(30);
});

test.each([
  [['waitForSun'], { direction: 'down' }],
  [['waitForDecay'], { direction: 'down', pool: buildPool({ kind: 'spa' }) }],
  [['replaceWaterBeforeShock'], { cya: 120, target: 48 }],
  [[], { cya: 120, target: 9 }],
  [['offScaleReading'], { loggedReading: { offScale: 'below' } }],
  [['inconclusiveReading'], { loggedReading: { offScale: 'above' } }],
  [['staleReading'], { loggedReading: { isStale: true } }],
])('a chlorine dose has the cautions %j', (expectedCautions, overrides) => {
  const input = { pool, parameter: 'fc', direction: 'up', cya: 40, target: 6, ...overrides };
  expect(listDoseCautions(input)).toEqual(expectedCautions);
});

test('a clean-up from before a switch to bromine does not apply to lowering bromine', () => {
  const brominePool = buildPool({
    sanitizer: 'bromine',
    cleanup: { startedAt: NOW, level: 'slam' },
  });
  const input = { pool: brominePool, parameter: 'bromine', direction: 'down', target: 4 };
  expect(listDoseCautions(input)).toEqual(['waitForSun']);
});

test.each([
  ['hydrochloric-acid', 'down', NOW + 4 * HOUR_MS],
  ['sodium-bicarbonate', 'up', undefined],
])(
  'after acid, the retest that blocks %s for an in-range TA',
  (productId, direction, expectedTime) => {
    const { states } = assessScenario({
      tests: [buildTest(BALANCED_VALUES)],
      additions: [buildAddition()],
    });
    const retest = findBlockingRetest(
      states,
      { parameter: 'ta', direction },
      buildProduct(productId),
    );
    expect(retest?.retestAt).toBe(expectedTime);
  },
);
