import fc from 'fast-check';

import { MEASURED_PARAMETERS } from '../parameters';
import {
  convertToDisplayValue,
  convertToStoredValue,
  resolveUnitPreferences,
} from '../unitPreferences';
import { checkReading } from './checkReading';

const US_UNITS = resolveUnitPreferences('us');
const FRENCH_UNITS = resolveUnitPreferences('metric', {
  alkalinity: 'frenchDegree',
  hardness: 'frenchDegree',
  salt: 'gPerL',
  phosphate: 'ppm',
});

/** Takes `typedValue` and returns `likelyValue` in display units. */
function checkTypedValue(
  parameter,
  typedValue,
  { units = US_UNITS, testValues = {}, previousValues = {} } = {},
) {
  const value = convertToStoredValue(parameter, typedValue, units);
  const issue = checkReading(parameter, value, { units, testValues, previousValues });
  if (issue?.likelyValue === undefined) return issue;
  return { ...issue, likelyValue: convertToDisplayValue(parameter, issue.likelyValue, units) };
}

describe('checkReading', () => {
  it.each([
    ['ph', 75, 7.5],
    ['ph', 750, 7.5],
    ['fc', 50, 5],
    ['tc', 55, 5.5],
    ['cc', 5, 0.5],
    ['bromine', 45, 4.5],
    ['ta', 800, 80],
    ['ch', 3_500, 350],
    ['cya', 400, 40],
    ['salt', 32_000, 3_200],
    ['copper', 3, 0.3],
    ['orp', 72, 720],
  ])('corrects the decimal shift in %s %d to %d', (parameter, typedValue, likelyValue) => {
    expect(checkTypedValue(parameter, typedValue)).toMatchObject({
      cause: { kind: 'decimalShift' },
      likelyValue,
    });
  });

  it.each([
    ['ta', 8, 'frenchDegree', 80, US_UNITS],
    ['ch', 25, 'frenchDegree', 250, US_UNITS],
    ['salt', 3.2, 'gPerL', 3_200, US_UNITS],
    ['tds', 3.5, 'gPerL', 3_500, US_UNITS],
    ['phosphate', 0.5, 'ppm', 500, US_UNITS],
    ['temperature', 28, 'celsius', 82.4, US_UNITS],
    ['ta', 120, 'ppm', 12, FRENCH_UNITS],
    ['salt', 4_500, 'ppm', 4.5, FRENCH_UNITS],
    ['phosphate', 500, 'ppb', 0.5, FRENCH_UNITS],
    ['temperature', 86, 'fahrenheit', 30, FRENCH_UNITS],
  ])('reads %s %d as %s and offers %d', (parameter, typedValue, unit, likelyValue, units) => {
    expect(checkTypedValue(parameter, typedValue, { units })).toMatchObject({
      cause: { kind: 'wrongUnit', unit },
      likelyValue,
    });
  });

  it.each([
    ['ph', 9, 'tooHigh'],
    ['ph', 5, 'tooLow'],
    ['ta', 0, 'tooLow'],
    ['ta', 350, 'tooHigh'],
    ['nitrate', 150, 'tooHigh'],
    ['turbidity', 30, 'tooHigh'],
    ['tds', 12_000, 'conductivity'],
  ])('warns of %s %d as %s without a correction', (parameter, typedValue, kind) => {
    expect(checkTypedValue(parameter, typedValue)).toEqual({
      severity: 'unlikely',
      cause: { kind },
    });
  });

  it.each([
    ['ph', 75],
    ['fc', -1],
    ['temperature', 150],
  ])('blocks %s %d', (parameter, typedValue) => {
    expect(checkTypedValue(parameter, typedValue).severity).toBe('impossible');
  });

  it.each([
    ['ph', 6.2],
    ['ph', 8.6],
    ['fc', 0],
    ['salt', 0],
    ['phosphate', 0],
    ['phosphate', 10],
    ['temperature', 40],
  ])('accepts %s %d', (parameter, typedValue) => {
    expect(checkTypedValue(parameter, typedValue)).toBeUndefined();
  });

  it('accepts a shock level that suits the last CYA', () => {
    expect(checkTypedValue('fc', 30, { previousValues: { cya: 50 } })).toBeUndefined();
  });

  it('warns of FC over 40 at any CYA', () => {
    expect(checkTypedValue('fc', 45, { testValues: { cya: 150 } }).likelyValue).toBe(4.5);
  });

  it.each([
    ['cc', 5.5, { fc: 5 }, 'totalAsCombined', 0.5],
    ['tc', 0.5, { fc: 5 }, 'combinedAsTotal', 5.5],
    ['tc', 4, { fc: 5 }, 'belowFreeChlorine', undefined],
    ['tds', 1_000, { salt: 3_200 }, 'belowSalt', undefined],
    ['borate', 286, {}, 'boricAcid', 50],
  ])('diagnoses %s %d beside %j as %s', (parameter, typedValue, testValues, kind, likelyValue) => {
    expect(checkTypedValue(parameter, typedValue, { testValues })).toEqual({
      severity: 'unlikely',
      cause: { kind },
      likelyValue,
    });
  });

  it('never offers a value that it would warn of', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...MEASURED_PARAMETERS),
        fc.constantFrom(US_UNITS, FRENCH_UNITS),
        fc.nat(999),
        fc.integer({ min: -3, max: 2 }),
        (parameter, units, digits, exponent) => {
          const issue = checkTypedValue(parameter, Number(`${digits}e${exponent}`), { units });
          fc.pre(issue?.likelyValue !== undefined);
          expect(checkTypedValue(parameter, issue.likelyValue, { units })).toBeUndefined();
        },
      ),
    );
  });
});
