import fc from 'fast-check';

import { buildFormatter } from '../../../test/builders';
import { checkLabelStrength } from '../chemistry/plausibility/checkStrength';
import { STRENGTH_SCALES } from '../chemistry/products/strengthScales';
import { createStrengthSchema, formatStrengthInput } from './strengthInput';

const format = buildFormatter();

function parseStrength(text, scale) {
  return createStrengthSchema({ strengthPct: 10, scale }, format).safeParse(text).data;
}

test.each([
  ['12,5', 'tradePct', 12.5],
  ['150', 'gPerL', 15],
  ['9.6', 'activeChlorinePct', 11],
  ['6', 'weightPct', 6.17],
])('"%s" in %s is %d trade percent', (text, scale, expectedPct) => {
  expect(parseStrength(text, scale)).toBeCloseTo(expectedPct, 1);
});

test.each(STRENGTH_SCALES)('an unedited strength in %s keeps its exact value', (scale) => {
  expect(parseStrength(formatStrengthInput({ strengthPct: 10, scale }, format), scale)).toBe(10);
});

test('every accepted strength is from 1 to 100', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...STRENGTH_SCALES),
      fc.integer({ min: 0, max: 11_000 }),
      (scale, hundredths) => {
        const strengthPct = parseStrength(String(hundredths / 100), scale);
        return strengthPct === undefined || (strengthPct >= 1 && strengthPct <= 100);
      },
    ),
  );
});

test.each([
  ['12.5', 'gPerL', { cause: 'percentAsGramsPerLitre', likelyPct: 12.5 }],
  ['36', 'activeChlorinePct', { cause: 'chlorometricDegrees', likelyPct: 11 }],
  ['36', 'gPerL', null],
])('the issue for liquid chlorine "%s" in %s is %j', (text, scale, expectedIssue) => {
  expect(checkLabelStrength('sodium-hypochlorite', parseStrength(text, scale), scale)).toEqual(
    expectedIssue,
  );
});
