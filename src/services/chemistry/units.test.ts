import fc from 'fast-check';

import {
  convertToDisplayValue,
  convertToStoredValue,
  resolveUnitPreferences,
} from './unitPreferences';
import { convertUnit, roundToDecimals, trimFloatError } from './units';

const US_UNITS = resolveUnitPreferences('us');

test.each([
  [1, 'gal', 'L', 3.785411784],
  [1, 'impGal', 'L', 4.54609],
  [1, 'gal', 'floz', 128],
  [1, 'impGal', 'impFloz', 160],
  [1, 'lb', 'oz', 16],
  [50, 'm3', 'L', 50_000],
  [38, 'celsius', 'fahrenheit', 100.4],
  [4.5, 'gPerL', 'ppm', 4_500],
  [8, 'frenchDegree', 'ppm', 80],
  [500, 'ppb', 'ppm', 0.5],
])('%d %s in %s is %d', (value, from, to, expected) => {
  expect(convertUnit(value, from, to)).toBe(expected);
});

test('every temperature typed from 32.0 to 120.0 °F is displayed as typed', () => {
  const typedValues = Array.from({ length: 881 }, (_, index) => (320 + index) / 10);
  const displayedValues = typedValues.map((value) =>
    convertToDisplayValue(
      'temperature',
      convertToStoredValue('temperature', value, US_UNITS),
      US_UNITS,
    ),
  );
  expect(displayedValues).toEqual(typedValues);
});

test('a whole number of gallons round-trips through litres', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_321_000 }), (gallons) => {
      expect(trimFloatError(convertUnit(convertUnit(gallons, 'gal', 'L'), 'L', 'gal'))).toBe(
        gallons,
      );
    }),
  );
});

test.each([
  [1.005, 2, 1.01],
  [-0.25, 1, -0.3],
])('the tie %d rounds away from zero at %d decimals', (value, decimals, expected) => {
  expect(roundToDecimals(value, decimals)).toBe(expected);
});
