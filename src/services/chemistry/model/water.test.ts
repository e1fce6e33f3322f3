import { buildProduct, TYPICAL_READINGS } from '../../../../test/chemistry';
import { applyDose, applyFreshDose } from '../products/applyProduct';
import { computeActiveChlorine } from './activeChlorine';
import { aerateWater } from './aeration';
import { replaceWater } from './replaceWater';
import { createWater, getFallbackReadings, getKnownReadings } from './water';

const water = createWater(TYPICAL_READINGS);

describe('createWater', () => {
  it('lists every assumed input with its value', () => {
    const { assumptions } = createWater({ ...TYPICAL_READINGS, cya: undefined, salt: undefined });
    expect(assumptions).toEqual([
      { parameter: 'cya', value: 0 },
      { parameter: 'salt', value: 1_000 },
    ]);
  });

  it('returns exactly the readings that it was given', () => {
    const readings = { ph: 7.3, ch: 250, copper: 0.2 };
    expect(getKnownReadings(createWater(readings))).toStrictEqual(readings);
  });

  it('assumes the salt target in a salt pool', () => {
    expect(createWater({}, getFallbackReadings({ kind: 'pool' }, 3_200)).readings.salt).toBe(3_200);
  });

  it('estimates salt from TDS in preference to the salt target', () => {
    const fallbacks = getFallbackReadings({ kind: 'pool' }, 3_200);
    expect(createWater({ tds: 2_168, ta: 100 }, fallbacks).readings.salt).toBe(2_000);
  });

  it.each([
    { ph: 7.5, ta: 18, cya: 75 },
    { ph: 3, ta: 100 },
    { ph: 11, ta: 0 },
  ])('keeps the measured pH of the inconsistent readings %j', (readings) => {
    const after = applyDose(createWater(readings), buildProduct('salt'), 0.001);
    expect(after.readings.ph).toBeCloseTo(readings.ph, 4);
  });
});

describe('adding 10 ppm of chlorine', () => {
  it('leaves pH unchanged once bleach is consumed', () => {
    expect(applyDose(water, buildProduct('sodium-hypochlorite'), 10).readings.ph).toBeCloseTo(
      7.5,
      2,
    );
  });

  it('raises pH while bleach is fresh', () => {
    expect(
      applyFreshDose(water, buildProduct('sodium-hypochlorite'), 10).readings.ph,
    ).toBeGreaterThan(7.8);
  });

  it.each([
    ['trichlor', { fc: 15, cya: 46, ta: 73, salt: 1_008 }],
    ['dichlor', { fc: 15, cya: 49, ta: 76.5, salt: 1_008 }],
    ['calcium-hypochlorite', { fc: 15, ch: 307, ta: 80 }],
  ])('has the published side effects with %s', (id, expected) => {
    const { readings } = applyDose(water, buildProduct(id), 10);
    for (const [parameter, value] of Object.entries(expected)) {
      expect(readings[parameter]).toBeCloseTo(value, 0);
    }
  });
});

it('neutralizes excess acid before TA rises again', () => {
  // TA -100, then TA +30.
  const acidified = applyDose(water, buildProduct('hydrochloric-acid'), 72.86);
  expect(applyDose(acidified, buildProduct('sodium-bicarbonate'), 50.36).readings.ta).toBeCloseTo(
    10,
    1,
  );
});

it('gives 0.042 ppm of active chlorine for FC 3 with CYA 30', () => {
  const readings = { ...TYPICAL_READINGS, fc: 3, cya: 30, temperature: 25 };
  expect(computeActiveChlorine(createWater(readings))).toBeCloseTo(0.042, 3);
});

describe('aerateWater', () => {
  it('raises pH without changing TA', () => {
    expect(aerateWater(water, 7.8).readings).toEqual({ ...TYPICAL_READINGS, ph: 7.8 });
  });

  it('stops at the pH ceiling, which PHREEQC puts at 8.31', () => {
    const readings = { ph: 7.3, ta: 110, ch: 800, cya: 40, salt: 1_500, fc: 4, temperature: 22 };
    expect(aerateWater(createWater(readings), 9).readings.ph).toBeCloseTo(8.31, 2);
  });

  it('never lowers pH', () => {
    expect(aerateWater(water, 7.2).readings.ph).toBe(7.5);
  });
});

describe('replaceWater', () => {
  it('mixes concentrations with the fill water', () => {
    expect(replaceWater(water, { ch: 200 }, 0.5).readings).toMatchObject({
      ch: 250,
      cya: 20,
      ta: 80,
      salt: 500,
      temperature: 27,
    });
  });

  it('gives the pH of the fill water after a full drain', () => {
    expect(replaceWater(water, { ph: 8.1 }, 1).readings.ph).toBeCloseTo(8.1, 6);
  });
});
