import fc from 'fast-check';

import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import { assessScenario, BALANCED_VALUES } from '../../../../test/waterScenario';
import { MEASURED_PARAMETERS, PARAMETER_DEFINITIONS } from '../../chemistry/parameters';
import { LIKELY_RANGES } from '../../chemistry/plausibility/likelyRanges';
import { LINERS, POOL_KINDS, SANITIZERS } from '../../chemistry/poolTraits';
import { BUILT_IN_PRODUCTS } from '../../chemistry/products/builtInProducts';
import { AMOUNT_UNITS } from '../../chemistry/units';
import { HOUR_MS, MINUTE_MS } from '../time';

describe('indices', () => {
  it('shows LSI -0.1 as in range for pH 7.5, TA 80, CH 300, CYA 40 and 80 °F', () => {
    const tests = [buildTest({ ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 80 / 3 })];
    expect(assessScenario({ tests }).states.lsi.measured).toMatchObject({
      value: -0.1,
      status: 'ok',
    });
  });

  it.each([
    [{ ch: 0 }, { kind: 'noCalcium' }],
    [{ ta: 18, cya: 75 }, { kind: 'noCarbonateAlkalinity' }],
    [{ ch: undefined }, { kind: 'missingInput', parameters: ['ch'] }],
  ])('gives no number for %j', (values, reason) => {
    const { indices, states } = assessScenario({
      tests: [buildTest({ ...BALANCED_VALUES, ...values })],
    });
    expect(indices).toEqual({ lsi: reason, csi: reason });
    expect(states.csi.measured).toBeUndefined();
  });

  it('is stale when a carried-forward input is', () => {
    const oldTest = buildTest(BALANCED_VALUES, { at: NOW - 500 * HOUR_MS });
    const { states } = assessScenario({ tests: [oldTest, buildTest({ ph: 7.6 })] });
    expect(states.csi.measured).toMatchObject({ isStale: true, at: oldTest.at });
  });
});

describe('for any log', () => {
  const generateValue = (parameter) =>
    fc.oneof(
      ...[LIKELY_RANGES[parameter], PARAMETER_DEFINITIONS[parameter].possibleRange].map(
        ({ min, max }) => fc.nat(100).map((percent) => min + ((max - min) * percent) / 100),
      ),
    );
  const values = fc.record(
    Object.fromEntries(
      MEASURED_PARAMETERS.map((parameter) => [parameter, generateValue(parameter)]),
    ),
    { requiredKeys: [] },
  );
  const at = fc
    .oneof(fc.integer({ min: -6, max: 1 }), fc.integer({ min: -2_000, max: 50 }))
    .map((hours) => NOW + hours * HOUR_MS);
  const addition = fc.record({
    at,
    chemicalId: fc.constantFrom('unknown', ...Object.keys(BUILT_IN_PRODUCTS)),
    strengthPct: fc.integer({ min: 1, max: 100 }),
    amount: fc.constantFrom(0.001, 1, 20, 500, 100_000_000),
    unit: fc.constantFrom(...AMOUNT_UNITS),
  });
  const pool = fc.record({
    kind: fc.constantFrom(...POOL_KINDS),
    liner: fc.constantFrom(...LINERS),
    sanitizer: fc.constantFrom(...SANITIZERS),
    volumeLitres: fc.constantFrom(1, 1_200, 40_000),
    cleanup: fc.constantFrom(null, { startedAt: NOW, level: 'slam' }),
  });
  const scenario = fc.record({
    pool,
    tests: fc.array(fc.record({ values, at }).map((fields) => buildTest(fields.values, fields))),
    additions: fc.array(addition.map(buildAddition)),
    maintenanceEvents: fc.array(
      fc.record({ at, replacedPct: fc.constantFrom(10, 50, 100) }).map(buildMaintenanceEvent),
      { maxLength: 2 },
    ),
  });

  it('every value is finite', () => {
    fc.assert(
      fc.property(scenario, (input) => {
        const { states, expectedWater } = assessScenario(input);
        const stateValues = Object.values(states).flatMap(({ measured, expected }) => [
          measured?.value ?? 0,
          expected?.value ?? 0,
        ]);
        const allValues = [...stateValues, ...Object.values(expectedWater.readings)];
        expect(allValues.filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  it('every fresh out-of-range value that is enabled has guidance', () => {
    fc.assert(
      fc.property(scenario, (input) => {
        const { states, guidance } = assessScenario(input);
        const outOfRangeParameters = Object.values(states)
          .filter(
            ({ target, measured }) =>
              target.enabled && measured && !measured.isStale && measured.status !== 'ok',
          )
          .map(({ parameter }) => parameter);
        expect(guidance.map(({ parameter }) => parameter)).toEqual(
          expect.arrayContaining(outOfRangeParameters),
        );
      }),
    );
  });

  it('a dosed parameter gets no action without a test after its retest time', () => {
    const dosedProducts = Object.values(BUILT_IN_PRODUCTS).filter(
      ({ adjustments, method }) => adjustments.length > 0 && method !== 'feeder',
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...dosedProducts),
        values,
        values,
        fc.nat(99),
        fc.nat(2_000),
        (product, firstValues, earlyValues, elapsedPct, ageHours) => {
          const earlyTime = NOW + (product.retestMinutes * MINUTE_MS * elapsedPct) / 100;
          const { guidance } = assessScenario({
            pool: { sanitizer: 'salt' },
            tests: [buildTest(firstValues), buildTest(earlyValues, { at: earlyTime })],
            additions: [buildAddition({ chemicalId: product.id })],
            now: earlyTime + ageHours * HOUR_MS,
          });
          const { parameter } = product.adjustments[0];
          expect(guidance).not.toContainEqual(
            expect.objectContaining({ parameter, category: 'action' }),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});
