import fc from 'fast-check';

import { buildFormatter, buildPool, buildTest, NOW, US_LOCALE } from '../../../test/builders';
import { MEASURED_PARAMETERS, PARAMETER_DEFINITIONS } from '../../services/chemistry/parameters';
import { getOffScaleSide } from '../../services/chemistry/testKits';
import { applyEntryDetails } from '../../services/logbook/entryDetails';
import { testDraftSchema } from '../../services/logbook/records/testDraft';
import { DAY_MS, MINUTE_MS } from '../../services/logbook/time';
import { createDraft, restoreDraft } from './draft';
import { findReadingWarning, getReadingFeedback } from './readingFeedback';
import {
  appendCharacter,
  BLANK_INPUT,
  formatInputInterpretation,
  parseReading,
} from './readingInput';
import {
  createTestFormSchema,
  createWaterTest,
  getInitialValues,
  listEnabledParameters,
  parseReadings,
} from './testForm';

const english = buildFormatter();
const french = buildFormatter({
  language: 'fr',
  unitSystem: 'metric',
  unitOverrides: { alkalinity: 'frenchDegree', hardness: 'germanDegree', salt: 'gPerL' },
});

const LANGUAGE_AND_DEVICE_CASES = ['en', 'es', 'fr'].flatMap((language) =>
  ['.', ','].map((decimalSeparator) => ({
    language,
    decimalSeparator,
    format: buildFormatter(
      { language },
      { ...US_LOCALE, languageCodes: [language], decimalSeparator },
    ),
  })),
);

function buildInput(text, overrides = {}) {
  return { ...BLANK_INPUT, text, ...overrides };
}

function buildValues(texts) {
  const values = getInitialValues('pool-1', undefined, english);
  for (const [parameter, text] of Object.entries(texts))
    values.readings[parameter] = buildInput(text);
  return values;
}

describe.each(LANGUAGE_AND_DEVICE_CASES)(
  '$language on a "$decimalSeparator" device',
  ({ format }) => {
    test('both decimal marks give the same value', () => {
      const { readings } = buildValues({ ph: '7,2', fc: '7.2' });
      expect(parseReadings(readings, format)).toStrictEqual({ ph: 7.2, fc: 7.2 });
    });

    test('a blank input is an absent key', () => {
      expect(parseReadings(buildValues({ ta: ' ' }).readings, format)).toStrictEqual({});
    });

    test.each(['3,200', '3.200'])('salt "%s" is 3200, and the row says so', (text) => {
      expect(parseReading('salt', buildInput(text), format).value).toBe(3_200);
      expect(formatInputInterpretation('salt', buildInput(text), format)).toContain('3200');
    });
  },
);

describe('typed readings', () => {
  test('are converted from the display units', () => {
    const { readings } = buildValues({ salt: '4,5', ta: '12', temperature: '-0,3' });
    expect(parseReadings(readings, french)).toEqual({ salt: 4_500, ta: 120, temperature: -0.3 });
  });

  test.each([
    ['', '.', '0.'],
    ['-', ',', '-0,'],
    ['7,', '.', '7,'],
    ['35', '0', '350'],
    ['1234567', '8', '1234567'],
  ])('"%s" and the key "%s" give "%s"', (text, character, expected) => {
    expect(appendCharacter(text, character)).toBe(expected);
  });

  test.each([
    [{}, 'fc', 'Enter at least one reading.'],
    [{ ph: '14.1' }, 'ph', 'Enter a value from 0 to 14.'],
    [{ ph: '7.5', ta: '-1' }, 'ta', 'Enter a value from 0 to 2,000.'],
    [{ ph: '7..5' }, 'ph', 'Enter a number such as 7.5.'],
    [{ salt: '12,000' }, 'salt', 'This can be read two ways. Type 12000 or 12.'],
  ])('%j is rejected on the %s row', (texts, parameter, message) => {
    const { error } = createTestFormSchema(['fc', 'ph'], english).safeParse(buildValues(texts));
    expect(error.issues).toMatchObject([{ path: ['readings', parameter], message }]);
  });
});

describe('warnings', () => {
  test('pH 75 is blocked and offers 7.5', () => {
    const context = { units: english.units, testValues: {}, previousValues: {} };
    expect(getReadingFeedback('ph', buildInput('75'), context, english)).toEqual({
      error: 'Enter a value from 0 to 14.',
      likelyValue: 7.5,
    });
  });

  test('salt 3.2 ppm is flagged as g/L', () => {
    expect(findReadingWarning(buildValues({ salt: '3.2' }).readings, {}, english).message).toBe(
      'That looks like a reading in g/L. Did you mean 3,200\u00a0ppm?',
    );
  });

  test('FC 25 has no warning when the last CYA allows it', () => {
    expect(
      findReadingWarning(buildValues({ fc: '25' }).readings, { cya: 60 }, english),
    ).toBeUndefined();
  });

  test('a stored unlikely value has no warning', () => {
    const { readings } = getInitialValues('pool-1', buildTest({ cya: 300 }), english);
    expect(findReadingWarning(readings, {}, english)).toBeUndefined();
  });
});

describe('kits', () => {
  test.each([
    ['fc', '11', 10, 5.5],
    ['fc', '17', 25, 3.4],
    ['bromine', '8', 25, 4],
    ['ta', '9', 25, 90],
    ['ch', '14', 10, 350],
    ['salt', '16', 10, 3_200],
  ])(
    '%s: %s drops in %d mL are %d ppm in any display unit',
    (parameter, text, sampleSizeMl, value) => {
      expect(parseReading(parameter, buildInput(text, { sampleSizeMl }), french)).toEqual({
        value,
      });
    },
  );

  test('an unlikely drop count warns without suggesting a decimal correction', () => {
    const input = buildInput('90', { sampleSizeMl: 10 });
    expect(
      getReadingFeedback(
        'fc',
        input,
        { units: english.units, testValues: {}, previousValues: {} },
        english,
      ),
    ).toEqual({
      value: 45,
      warning: 'That is an unusual result. Check the count and the sample size.',
    });
  });

  test.each(['5.5', '-1', '401'])('"%s" is not a count of FC drops', (text) => {
    expect(parseReading('fc', buildInput(text, { sampleSizeMl: 10 }), english)).toEqual({
      error: 'Enter a whole number of drops, up to 400.',
    });
  });

  test.each([
    ['ph', 6.8, 'below'],
    ['ph', 8.2, 'above'],
    ['fc', 5, 'above'],
    ['cya', 30, 'below'],
    ['cya', 100, 'above'],
  ])('beyond %s %d means %s', (parameter, value, expected) => {
    expect(getOffScaleSide(parameter, value)).toBe(expected);
  });
});

test('a bromine spa lists no chlorine or stabilizer', () => {
  const spa = buildPool({ kind: 'spa', sanitizer: 'bromine' });
  expect(listEnabledParameters(spa)).toEqual(['bromine', 'ph', 'ta', 'ch', 'temperature']);
});

test('saving an unedited test in other units changes nothing', () => {
  const readings = fc.record(
    Object.fromEntries(
      MEASURED_PARAMETERS.map((parameter) => [
        parameter,
        fc.double({ ...PARAMETER_DEFINITIONS[parameter].possibleRange, noNaN: true }),
      ]),
    ),
  );
  fc.assert(
    fc.property(readings, (values) => {
      const stored = buildTest(values, {
        at: NOW - 1_234,
        utcOffsetMinutes: 720,
        offScale: { ph: 'above' },
      });
      const form = getInitialValues(stored.poolId, stored, french);
      const entry = applyEntryDetails(form.details, stored, NOW);
      expect(createWaterTest(entry, form.readings, french)).toEqual(stored);
    }),
  );
});

describe('drafts', () => {
  function roundTripDraft(texts, format, ageMs = 0) {
    const json = JSON.stringify(createDraft(buildValues(texts), NOW, english));
    return restoreDraft(testDraftSchema.parse(JSON.parse(json)), NOW + ageMs, format);
  }

  test('a blank form has no draft', () => {
    expect(createDraft(buildValues({}), NOW, english)).toBeUndefined();
  });

  test('a recent draft is restored as typed, and is dated when it is saved', () => {
    const texts = { fc: '5.', ph: '75' };
    expect(roundTripDraft(texts, english, 10 * MINUTE_MS)).toEqual(buildValues(texts));
  });

  test('an old draft keeps the time that it was typed', () => {
    expect(roundTripDraft({ fc: '5' }, english, DAY_MS).details.timestamp.at).toBe(NOW);
  });

  test('a switch of units and language converts the text', () => {
    expect(
      roundTripDraft({ ph: '7.5', ta: '120', temperature: '100.4' }, french).readings,
    ).toMatchObject({
      ph: { text: '7,5' },
      ta: { text: '12' },
      temperature: { text: '38' },
    });
  });

  test('invalid text is not reinterpreted in another unit', () => {
    expect(roundTripDraft({ temperature: '8' }, french).readings.temperature).toEqual(BLANK_INPUT);
  });
});
