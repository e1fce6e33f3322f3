import { buildTest } from '../../../../test/builders';
import { getStepNames, planScenario } from '../../../../test/planScenario';
import { BALANCED_VALUES } from '../../../../test/waterScenario';
import { createWater } from '../../chemistry/model/water';
import { applyDose } from '../../chemistry/products/applyProduct';
import type { DoseStep } from './steps';

const STRIPS = { testEntry: { method: 'strip' } };
const HIDDEN_BICARBONATE = { products: { 'sodium-bicarbonate': { hidden: true } } };
const UNSTABILIZED_VALUES = { fc: 2, cya: 0 };

function planValues(values, pool) {
  const tests = [buildTest({ ...BALANCED_VALUES, ...values }, { id: 'latest' })];
  return planScenario({ pool, tests });
}

describe('a pH range that ends at 7.6', () => {
  const highTaValues = { ...UNSTABILIZED_VALUES, ph: 7.2, ta: 180 };

  test.each([
    ['acid', highTaValues, { sanitizer: 'ionized' }],
    ['stabilizer', { ...UNSTABILIZED_VALUES, ph: 7.2, ta: 120 }, { presetId: 'europe' }],
  ])('aeration before %s aims at 7.6, which no kit reads as 7.2 or 7.4', (_, values, pool) => {
    expect(planValues(values, pool).todaySteps).toMatchObject([
      { kind: 'aeration', waterAfter: { readings: { ph: 7.6 } } },
    ]);
  });

  test('the forecast follows aeration to 7.6 with acid for TA, not for pH', () => {
    const { laterSteps } = planValues(highTaValues, { sanitizer: 'ionized' });
    expect(laterSteps[0]).toMatchObject({ parameter: 'ta', direction: 'down' });
  });
});

describe('a low CSI', () => {
  test.each([
    ['number', 'ph'],
    ['strip', 'ta'],
  ])(
    'at pH 7.2 in an ionized pool, entered as a %s, is corrected through %s',
    (method, parameter) => {
      const values = { ...UNSTABILIZED_VALUES, ph: 7.2, ch: 250, temperature: 20 };
      const { todaySteps } = planValues(values, { sanitizer: 'ionized', testEntry: { method } });
      expect(todaySteps).toMatchObject([{ parameter, motive: 'csi' }]);
    },
  );

  test('gets no calcium at the 400 pad, whose next pad is over the maximum', () => {
    const values = { ph: 7.2, ch: 400, salt: 3_200, temperature: 20 };
    expect(planValues(values, { ...STRIPS, sanitizer: 'salt', presetId: 'europe' })).toMatchObject({
      todaySteps: [],
      notes: [{ kind: 'saturation', status: 'low' }],
    });
  });
});

test.each([
  [25, 'sodium-carbonate'],
  [10, 'aeration'],
])('at TA 100 from a %d mL sample, pH is raised for CSI by %s', (sampleSizeMl, expectedName) => {
  const testEntry = { method: 'drops', sampleSizesMl: { ta: sampleSizeMl } };
  const { todaySteps } = planValues({ ph: 7.2, ta: 100, ch: 250, temperature: 17 }, { testEntry });
  expect(getStepNames(todaySteps)).toEqual([expectedName]);
});

test.each([
  ['salt', { salt: 1_400 }],
  ['calcium-chloride', { salt: 3_200, ch: 80 }],
])('an in-range pH of 7.0 is raised so that %s can follow', (productId, values) => {
  const { todaySteps, laterSteps } = planValues(
    { ...values, ph: 7, ta: 70 },
    { sanitizer: 'salt', presetId: 'europe' },
  );
  expect([...todaySteps, ...laterSteps].slice(0, 2)).toMatchObject([
    { parameter: 'ph', motive: 'minerals' },
    { product: { id: productId } },
  ]);
});

test('stabilizer waits for a low TA that hidden bicarbonate would raise', () => {
  expect(planValues({ ...UNSTABILIZED_VALUES, ta: 40 }, HIDDEN_BICARBONATE).todaySteps).toEqual([]);
});

describe('soda ash', () => {
  test('does not replace hidden bicarbonate for TA', () => {
    expect(planValues({ ta: 40 }, HIDDEN_BICARBONATE)).toMatchObject({
      todaySteps: [],
      notes: [{ kind: 'noProduct', parameter: 'ta' }],
    });
  });

  test("is not dosed from a strip's TA of 0 when bicarbonate is hidden", () => {
    const values = { ...UNSTABILIZED_VALUES, ph: 6.8, ta: 0 };
    expect(planValues(values, { ...STRIPS, ...HIDDEN_BICARBONATE }).todaySteps).toEqual([]);
  });

  test('keeps water of pH 7.45 and TA 22, which a strip reads as 7.2 and 40, under 8.2', () => {
    const doses = { ta: { chemicalId: 'sodium-carbonate' } };
    const planChoices = { testId: 'latest', skippedSteps: [], doses };
    const { todaySteps } = planValues({ ph: 7.2, ta: 40 }, { ...STRIPS, planChoices });
    const { product, dose } = todaySteps[0] as DoseStep;
    const trueWater = createWater({ ...BALANCED_VALUES, ph: 7.45, ta: 22 });
    expect(product.id).toBe('sodium-carbonate');
    expect(applyDose(trueWater, product, dose.mgPerL).readings.ph).toBeLessThan(8.2);
  });

  test('keeps water of pH 6.85 and TA 13, which drops read as 6.8 and 25, under 8.2', () => {
    const values = { ...BALANCED_VALUES, ...UNSTABILIZED_VALUES, ph: 6.8, ta: 25 };
    const testEntry = { method: 'drops', sampleSizesMl: { ta: 10 } };
    const { todaySteps } = planValues(values, { ...HIDDEN_BICARBONATE, testEntry });
    const { product, dose } = todaySteps[0] as DoseStep;
    const trueWater = createWater({ ...values, ph: 6.85, ta: 13 });
    expect(product.id).toBe('sodium-carbonate');
    expect(applyDose(trueWater, product, dose.mgPerL).readings.ph).toBeLessThan(8.2);
  });
});
