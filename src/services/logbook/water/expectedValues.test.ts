import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import {
  assessScenario,
  BALANCED_VALUES,
  CHLORINE_DOSE,
  STABILIZER_DOSE,
} from '../../../../test/waterScenario';
import { DAY_MS, HOUR_MS } from '../time';

const HIGH_PH_VALUES = { fc: 1, ph: 8, ta: 120, ch: 300, cya: 40, temperature: 26.7 };

describe('pH', () => {
  it('expects 7.5 after 18 fl oz of acid and keeps the measured 8.0', () => {
    const { states } = assessScenario({
      tests: [buildTest(HIGH_PH_VALUES)],
      additions: [buildAddition()],
    });
    expect(states.ph).toMatchObject({
      measured: { value: 8, status: 'high' },
      expected: { value: 7.5, status: 'ok' },
    });
  });

  it('orders a dose after the test when the picker dropped its seconds', () => {
    const tests = [buildTest(HIGH_PH_VALUES, { at: NOW + 20_000 })];
    const additions = [buildAddition({ at: NOW, updatedAt: NOW + 50_000 })];
    expect(assessScenario({ tests, additions }).states.ph.expected.value).toBe(7.5);
  });

  it('does not count acid twice when an early test already shows it', () => {
    const tests = [buildTest(HIGH_PH_VALUES), buildTest({ ph: 7.4 }, { at: NOW + HOUR_MS })];
    const { expectedWater } = assessScenario({
      tests,
      additions: [buildAddition()],
      now: NOW + HOUR_MS,
    });
    expect(expectedWater.readings.ph).toBe(7.4);
  });

  it.each([
    [0, 9.6],
    [50, 21],
  ])('with borate %d, expects 7.5 from 7.8 after %d fl oz of acid', (borate, amount) => {
    const tests = [buildTest({ ph: 7.8, ta: 80, ch: 300, cya: 70, fc: 5, borate })];
    const { expectedWater } = assessScenario({ tests, additions: [buildAddition({ amount })] });
    expect(expectedWater.readings.ph).toBeCloseTo(7.5, 1);
  });
});

describe('granular CYA that raises 20 by 20', () => {
  const additions = [buildAddition({ ...STABILIZER_DOSE, at: NOW - 2 * DAY_MS })];
  const firstTest = buildTest({ ...BALANCED_VALUES, cya: 20 }, { at: NOW - 3 * DAY_MS });

  it.each([
    [{ fc: 4, ph: 7.4 }, 40],
    [{ cya: 20 }, 40],
    [{ cya: 30 }, 40],
    [{ cya: 40 }, 40],
    [{ cya: 50 }, 50],
    [{ cya: 10 }, 30],
  ])('after an early test of %j is expected at %d', (values, expected) => {
    const { expectedWater } = assessScenario({ tests: [firstTest, buildTest(values)], additions });
    expect(expectedWater.readings.cya).toBeCloseTo(expected, 1);
  });

  it('is remembered when the first test ever is too early to show it', () => {
    expect(
      assessScenario({ tests: [buildTest({ cya: 0 })], additions }).states.cya.expected.value,
    ).toBe(20);
  });

  it('gives no estimate without any test', () => {
    expect(assessScenario({ additions }).states.cya.expected).toBeUndefined();
  });

  it('leaves the FC target on the measured CYA', () => {
    expect(assessScenario({ tests: [firstTest], additions }).targets.fc.source).toEqual({
      kind: 'cya',
      cya: 20,
    });
  });
});

describe('chlorine', () => {
  const tests = [buildTest({ ...BALANCED_VALUES, fc: 1, salt: 3_200 })];
  const dichlor = buildAddition({
    chemicalId: 'dichlor',
    strengthPct: 55.4,
    amount: 24.1,
    unit: 'oz',
  });

  it('shows an expected FC and no minor side effect', () => {
    const { states } = assessScenario({ tests, additions: [buildAddition(CHLORINE_DOSE)] });
    const changedStates = Object.values(states).filter(({ expected }) => expected);
    expect(changedStates).toMatchObject([{ parameter: 'fc', expected: { value: 6 } }]);
  });

  it('counts a dose from days ago as consumed and keeps its CYA', () => {
    const { states } = assessScenario({ tests, additions: [dichlor], now: NOW + 3 * DAY_MS });
    expect(states.fc.expected).toBeUndefined();
    expect(states.cya.expected.value).toBe(49);
  });

  it('expects CYA from tablets, but no jump in FC or pH', () => {
    const additions = [
      buildAddition({ chemicalId: 'trichlor', strengthPct: 90, amount: 24, unit: 'oz' }),
    ];
    const { expectedWater } = assessScenario({ tests, additions });
    expect(expectedWater.readings).toMatchObject({ fc: 1, ph: 7.5, cya: expect.closeTo(50, 0) });
  });
});

describe('a water replacement', () => {
  const tests = [buildTest({ cya: 100, ch: 600 }, { at: NOW - DAY_MS })];
  const maintenanceEvents = [buildMaintenanceEvent({ replacedPct: 25, at: NOW - HOUR_MS })];

  it("mixes in the pool's fill water", () => {
    const { states } = assessScenario({
      pool: { fillWater: { ch: 200 } },
      tests,
      maintenanceEvents,
    });
    expect([states.cya.expected.value, states.ch.expected.value]).toEqual([75, 500]);
  });

  // The default fill water holds 134 ppm of sodium bicarbonate and 111 ppm of calcium chloride.
  it('assumes a TDS of 245 for fill water whose TDS was not entered', () => {
    const tdsTest = buildTest({ tds: 3_000 }, { at: NOW - DAY_MS });
    const { states } = assessScenario({ tests: [tdsTest], maintenanceEvents });
    expect(states.tds.expected.value).toBeCloseTo(0.75 * 3_000 + 0.25 * 245, -1);
  });

  it.each([
    ['before', NOW - 2 * HOUR_MS, 90],
    ['after', NOW, 95],
  ])('is ordered with a dose %s it', (_, at, expected) => {
    const additions = [buildAddition({ ...STABILIZER_DOSE, at })];
    expect(assessScenario({ tests, additions, maintenanceEvents }).states.cya.expected.value).toBe(
      expected,
    );
  });
});
