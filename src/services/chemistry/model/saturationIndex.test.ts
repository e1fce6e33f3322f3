import { TYPICAL_READINGS } from '../../../../test/chemistry';
import { convertUnit } from '../units';
import { computeCsi } from './csi';
import { computeLsi } from './lsi';
import { createWater } from './water';

const convertToCelsius = (fahrenheit) => convertUnit(fahrenheit, 'fahrenheit', 'celsius');

describe('computeLsi', () => {
  it('gives -0.1 for pH 7.5, TA 80, CH 300, CYA 40 at 80 °F', () => {
    const readings = { ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: convertToCelsius(80) };
    expect(computeLsi(readings)).toEqual({ kind: 'value', value: -0.1 });
  });

  it.each([
    [{ ph: 7, ta: 50, ch: 200 }, 76, -0.9],
    [{ ph: 7.6, ta: 75, ch: 300 }, 84, 0.2],
    [{ ph: 8, ta: 150, ch: 400 }, 94, 1.1],
    [{ ph: 7, ta: 25, ch: 300 }, 84, -0.9],
    [{ ph: 7.4, ta: 100, ch: 300 }, 83, 0.1],
    [{ ph: 7.5, ta: 100, ch: 300, cya: 40 }, 80, 0],
  ])('matches the published example %j at %d °F', (readings, fahrenheit, expected) => {
    expect(computeLsi({ ...readings, temperature: convertToCelsius(fahrenheit) }).value).toBe(
      expected,
    );
  });

  // The other terms of these readings sum to 0.
  it.each([
    [23, 0],
    [34.5, 0],
    [71, 0.5],
    [80, 0.6],
    [80.1, 0.7],
    [89, 0.7],
    [99.5, 0.8],
    [140, 1],
  ])('takes the nearest table row, the colder on a tie: %d °F gives %d', (fahrenheit, factor) => {
    expect(
      computeLsi({ ph: 8.5, ta: 100, ch: 100, temperature: convertToCelsius(fahrenheit) }).value,
    ).toBe(factor);
  });

  it.each([
    [7.55, -0.4],
    [7.85, -0.1],
    [7.95, 0.1],
    [8.25, 0.4],
  ])('rounds an exact tie away from zero at pH %d', (ph, expected) => {
    expect(computeLsi({ ph, ta: 100, ch: 100, temperature: 25 }).value).toBe(expected);
  });
});

describe.each([
  ['LSI', computeLsi],
  ['CSI', (readings) => computeCsi(createWater(readings))],
])('an undefined %s', (_name, computeIndex) => {
  it('names the missing inputs', () => {
    expect(computeIndex({ ph: 7.5, ta: 80 })).toEqual({
      kind: 'missingInput',
      parameters: ['ch', 'temperature'],
    });
  });

  it('reports CH 0', () => {
    expect(computeIndex({ ...TYPICAL_READINGS, ch: 0 })).toEqual({ kind: 'noCalcium' });
  });

  it.each([
    { ta: 18, cya: 75 },
    { ta: 0, cya: 0, fc: 0, ph: 5 },
  ])('reports no carbonate alkalinity for %j', (readings) => {
    expect(computeIndex({ ...TYPICAL_READINGS, ...readings })).toEqual({
      kind: 'noCarbonateAlkalinity',
    });
  });
});
