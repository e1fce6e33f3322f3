import fc from 'fast-check';

import { getRelativeError } from '../../../../test/chemistry';
import { computeActiveChlorine } from '../model/activeChlorine';
import { computePhCeiling } from '../model/aeration';
import { createWater, getFallbackReadings } from '../model/water';
import { MEASURED_PARAMETERS, PARAMETER_DEFINITIONS } from '../parameters';
import { LINERS, MAX_VOLUME_LITRES, POOL_KINDS, SANITIZERS } from '../poolTraits';
import { applyDose } from '../products/applyProduct';
import { BUILT_IN_PRODUCTS } from '../products/builtInProducts';
import { convertAmount, convertAmountToDose, convertDoseToAmount } from '../products/concentration';
import { createLabelRateDefinition, LABEL_RATE_ADJUSTMENTS } from '../products/labelRateProduct';
import { AMOUNT_UNITS } from '../units';
import { calculateAdjustment } from './calculator';
import { simulateAddition } from './simulateAddition';

const RUN_OPTIONS = { numRuns: 500 };
const FLOAT_ERROR = 1e-6;

/** Two significant figures, rounded down at worst, lose under a tenth. */
const MAX_ROUNDING_ERROR = 0.1;

const TYPICAL_RANGES = {
  fc: { min: 0, max: 10 },
  ph: { min: 6.6, max: 8.6 },
  ta: { min: 10, max: 300 },
  ch: { min: 0, max: 900 },
  cya: { min: 0, max: 150 },
  borate: { min: 0, max: 60 },
  salt: { min: 0, max: 6_000 },
};

const LABEL_RATE = { amount: 100, unit: 'g', change: 0.2, volumeLitres: 10_000 };
const PRODUCTS = [
  ...Object.values(BUILT_IN_PRODUCTS),
  ...LABEL_RATE_ADJUSTMENTS.map((adjustment) =>
    createLabelRateDefinition(adjustment, LABEL_RATE, 100),
  ),
];

/** Uniform in hundredths, as typed, with extra weight on the bounds. */
function generateNumber({ min, max }) {
  const hundredths = fc.noBias(fc.integer({ min: min * 100, max: max * 100 }));
  return fc.oneof(
    { arbitrary: hundredths.map((value) => value / 100), weight: 4 },
    fc.constantFrom(min, max),
  );
}

function generateRequest(ranges) {
  const generateReading = (parameter) =>
    generateNumber(ranges[parameter] ?? PARAMETER_DEFINITIONS[parameter].possibleRange);
  const readings = MEASURED_PARAMETERS.map((parameter) => [
    parameter,
    fc.option(generateReading(parameter), { nil: undefined, freq: 12 }),
  ]);
  const adjustments = [
    ...PRODUCTS.flatMap((product) =>
      product.adjustments.map((adjustment) => ({ ...adjustment, product })),
    ),
    ...['ch', 'cya', 'salt', 'borate', 'tds'].map((parameter) => ({
      parameter,
      direction: 'down',
    })),
  ];
  return fc.constantFrom(...adjustments).chain(({ parameter, direction, product }) =>
    fc.record({
      parameter: fc.constant(parameter),
      direction: fc.constant(direction),
      product: generateNumber({ min: 1, max: 100 }).map(
        (strengthPct) => product && { ...product, strengthPct },
      ),
      target: generateReading(parameter),
      readings: fc.record(Object.fromEntries(readings)),
      doseSystem: fc.constantFrom('us', 'metric', 'imperial'),
      pool: fc.record({
        kind: fc.constantFrom(...POOL_KINDS),
        liner: fc.constantFrom(...LINERS),
        sanitizer: fc.constantFrom(...SANITIZERS),
        volumeLitres: generateNumber({ min: 1, max: MAX_VOLUME_LITRES }),
        fillWater: fc.record({ ph: generateReading('ph'), ta: generateReading('ta') }),
      }),
    }),
  );
}

const requests = fc.oneof(generateRequest({}), generateRequest(TYPICAL_RANGES));

const doses = requests
  .map((request) => ({
    request,
    dose: calculateAdjustment(request),
    water: createWater(request.readings, getFallbackReadings(request.pool)),
  }))
  .filter(({ dose }) => dose.kind === 'dose');

function listNonFiniteNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listNonFiniteNumbers)
    : [];
}

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);
}

it('answers any valid request with finite numbers or a reason', () => {
  assertProperty(requests, (request) => {
    expect(listNonFiniteNumbers(calculateAdjustment(request))).toEqual([]);
  });
});

it('simulates any amount with finite numbers', () => {
  const amounts = fc.record({
    amount: fc.double({ min: 0.001, max: 100_000_000, noNaN: true }),
    unit: fc.constantFrom(...AMOUNT_UNITS),
  });
  assertProperty(
    fc.tuple(requests, fc.constantFrom(...PRODUCTS), amounts),
    ([request, product, amount]) => {
      expect(listNonFiniteNumbers(simulateAddition({ ...request, product, amount }))).toEqual([]);
    },
  );
});

it('keeps active chlorine between 0 and FC', () => {
  assertProperty(requests, ({ readings }) => {
    const activeChlorine = computeActiveChlorine(createWater(readings));
    expect(activeChlorine).toBeGreaterThanOrEqual(0);
    expect(activeChlorine).toBeLessThanOrEqual((readings.fc ?? 0) + FLOAT_ERROR);
  });
});

it('gives any water a pH ceiling', () => {
  assertProperty(requests, ({ readings }) => {
    expect(computePhCeiling(createWater(readings))).toBeLessThanOrEqual(14);
  });
});

it('gives a part above zero and no larger than the whole', () => {
  assertProperty(doses, ({ dose }) => {
    expect(dose.part.amount).toBeGreaterThan(0);
    expect(dose.part.mgPerL).toBeLessThanOrEqual(dose.whole.mgPerL);
  });
});

it('reaches the target when the dose is simulated', () => {
  assertProperty(doses, ({ request, dose, water }) => {
    const after = applyDose(water, dose.product, dose.exactMgPerL);
    expect(after.readings[request.parameter]).toBeCloseTo(request.target, 4);
  });
});

it('keeps the part within the single-dose cap', () => {
  assertProperty(doses, ({ request, dose: { product, part } }) => {
    const mgPerL = convertAmountToDose(product, part, request.pool.volumeLitres);
    expect(mgPerL).toBeLessThanOrEqual((product.maxDoseMgPerL ?? Infinity) + FLOAT_ERROR);
  });
});

it('never takes pH out of 7.0 to 8.2, or further out, with an acid or base', () => {
  const acidAndBaseDoses = doses.filter(({ dose }) =>
    ['acid', 'base'].includes(dose.product.hazardClass),
  );
  assertProperty(acidAndBaseDoses, ({ request, dose, water }) => {
    const mgPerL = convertAmountToDose(dose.product, dose.part, request.pool.volumeLitres);
    const { ph } = applyDose(water, dose.product, mgPerL).readings;
    expect(ph).toBeGreaterThanOrEqual(Math.min(water.readings.ph, 7) - 0.001);
    expect(ph).toBeLessThanOrEqual(Math.max(water.readings.ph, 8.2) + 0.001);
  });
});

it('scales the amount with the volume', () => {
  assertProperty(doses, ({ request, dose }) => {
    const options = { ...request, unit: dose.whole.unit };
    const pool = { ...request.pool, volumeLitres: request.pool.volumeLitres / 10 };
    const { whole } = calculateAdjustment({ ...options, pool });
    expect(getRelativeError(10 * whole.amount, dose.whole.amount)).toBeLessThan(FLOAT_ERROR);
  });
});

it('gives the same physical amount in every dose system', () => {
  assertProperty(doses, ({ request, dose: { product, whole } }) => {
    const { exactMgPerL } = calculateAdjustment({ ...request, doseSystem: 'metric' });
    const exact = convertDoseToAmount(product, exactMgPerL, request.pool.volumeLitres);
    expect(getRelativeError(convertAmount(product, whole, exact.unit), exact.amount)).toBeLessThan(
      MAX_ROUNDING_ERROR,
    );
  });
});
