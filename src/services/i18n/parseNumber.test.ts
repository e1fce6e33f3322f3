import fc from 'fast-check';

import { buildFormatter, US_LOCALE } from '../../../test/builders';
import { resolveUnitPreferences } from '../chemistry/unitPreferences';
import { getReadingRule } from './numberRules';
import { parseNumber, validateNumber } from './parseNumber';

const MEXICAN_LOCALE = { ...US_LOCALE, languageCodes: ['es'], regionCode: 'MX' };

describe('parseNumber', () => {
  test.each([
    ['7.2', 7.2],
    ['7,2', 7.2],
    [' 7, ', 7],
    [',5', 0.5],
    ['0,125', 0.125],
    ['-0.3', -0.3],
    ['−0,3', -0.3],
    ['+0.3', 0.3],
    ['-0', 0],
    ['10 000', 10_000],
    ['10\u202f000,5', 10_000.5],
    ['1,234.5', 1_234.5],
    ['1.234,5', 1_234.5],
    ['1,000,000', 1_000_000],
    ['1234,567', 1_234.567],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ kind: 'number', value });
  });

  test.each(['', '  '])('"%s" is blank, not 0', (text) => {
    expect(parseNumber(text)).toEqual({ kind: 'blank' });
  });

  test.each(['.', '-', '7..5', '7,5,1', '7 5', '1e3', '0x10', 'Infinity', 'NaN', '7.5 ppm', '--1'])(
    '"%s" is invalid',
    (text) => {
      expect(parseNumber(text)).toEqual({ kind: 'invalid' });
    },
  );

  test('a number too large for a double is invalid', () => {
    expect(parseNumber('9'.repeat(1_000_000))).toEqual({ kind: 'invalid' });
  });

  test.each(['3,200', '3.200'])('"%s" is ambiguous', (text) => {
    expect(parseNumber(text)).toEqual({ kind: 'ambiguous', asDecimal: 3.2, asGrouped: 3_200 });
  });

  test('fuzz: an accepted number has exactly the significant digits of its text', () => {
    const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const character = fc.constantFrom(...'00112233456789..,, -+e\u00a0x');
    fc.assert(
      fc.property(fc.string({ unit: character, maxLength: 14 }), (text) => {
        const parsed = parseNumber(text);
        fc.pre(parsed.kind === 'number');
        const [mantissa] = parsed.value.toExponential().split('e');
        expect(getSignificantDigits(mantissa)).toBe(getSignificantDigits(text));
      }),
      { numRuns: 5_000 },
    );
  });

  test.each([
    ['en', US_LOCALE],
    ['es', US_LOCALE],
    ['es', MEXICAN_LOCALE],
    ['fr', US_LOCALE],
  ])('a prefilled value parses back unchanged in %s (case %#)', (language, locale) => {
    const { formatNumberInput } = buildFormatter({ language }, locale);
    fc.assert(
      fc.property(fc.integer({ min: -99_999, max: 999_999 }), fc.nat(6), (digits, decimalCount) => {
        const value = Number(`${digits}e-${decimalCount}`);
        expect(parseNumber(formatNumberInput(value))).toEqual({ kind: 'number', value });
      }),
      { numRuns: 1_000 },
    );
  });
});

describe('validateNumber', () => {
  test.each([
    ['salt', 'ppm', '3.200', 3_200],
    ['salt', 'gPerL', '3,200', 3.2],
    ['ph', 'ppm', '7,500', 7.5],
  ])('resolves ambiguous %s (salt in %s) "%s" to %d', (parameter, salt, text, value) => {
    const rule = getReadingRule(parameter, resolveUnitPreferences('us', { salt }));
    expect(validateNumber(text, rule)).toEqual({ kind: 'number', value });
  });

  test('text stays ambiguous when both values fit the rule', () => {
    expect(validateNumber('1,500', { min: 0, max: 10_000 }).kind).toBe('ambiguous');
  });

  test('an exclusive minimum rejects the bound itself', () => {
    expect(validateNumber('0', { min: 0, max: 1, isMinExclusive: true }).kind).toBe('outOfRange');
  });
});
