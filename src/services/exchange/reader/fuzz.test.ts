import { readFileSync } from 'node:fs';

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import fc from 'fast-check';
import Papa from 'papaparse';

import { NOW } from '../../../../test/builders';
import { readCsv } from '../../../../test/readCsv';
import { ENTRY_COLLECTIONS, RECORD_SCHEMAS } from '../../logbook/records/recordSet';
import { MINUTE_MS } from '../../logbook/time';
import { ImportError } from '../importError';

const LANGUAGES = [
  { locale: enUS, titles: ['Date', 'pH', 'Free chlorine', 'Salt (ppm)', 'Target pH'] },
  { locale: es, titles: ['FECHA', 'PH', 'Cloro libre (mg/l)', 'Sal', 'Dosis de cloro'] },
  { locale: fr, titles: ['date', 'ph', 'chlore_libre', 'sel', 'Température air'] },
];

const testArbitrary = fc.record({
  time: fc
    .integer({ min: Date.UTC(2005, 0) / MINUTE_MS, max: NOW / MINUTE_MS })
    .map((minute) => minute * MINUTE_MS),
  ph: fc.integer({ min: 620, max: 860 }).map((hundredths) => hundredths / 100),
  fc: fc.integer({ min: 0, max: 20_000 }).map((thousandths) => thousandths / 1_000),
  salt: fc.integer({ min: 100, max: 8_000 }),
});

const styleArbitrary = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  datePattern: fc.constantFrom(
    'yyyy-MM-dd HH:mm',
    'M/d/yy h:mm a',
    'dd.MM.yyyy H:mm',
    'PPp',
    'PPPPp',
  ),
  numberLocale: fc.constantFrom('en-US', 'fr-FR', 'de-DE'),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
});

test('a log in any style is read exactly, after at most the date order question', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(testArbitrary, { minLength: 1 }),
      styleArbitrary,
      async (tests, style) => {
        const { language, datePattern, numberLocale, columnOrder } = style;
        const rows = tests.map(({ time, ph, fc: chlorine, salt }) => [
          format(new UTCDateMini(time), datePattern, { locale: language.locale }),
          ...[ph, chlorine, salt, 7.5].map((value) => value.toLocaleString(numberLocale)),
        ]);
        const table = [language.titles, ...rows].map((cells) =>
          columnOrder.map((index) => cells[index]),
        );
        const lines = [Papa.unparse(table, style)];

        let result = await readCsv(lines);
        if (result.question?.kind === 'dateOrder') {
          result = await readCsv(lines, { dateOrder: datePattern.startsWith('M') ? 'mdy' : 'dmy' });
        }

        expect(result.values).toEqual(tests.map(({ time, ...values }) => values));
        expect(result.localTimes).toEqual(
          tests.map(({ time }) => new Date(time).toISOString().slice(0, 16)),
        );
      },
    ),
    { numRuns: 200 },
  );
});

const samples = ['poolmath', 'store-tests', 'french-excel', 'one-reading-per-row'].map((name) =>
  readFileSync(`test/fixtures/logs/${name}.csv`, 'latin1'),
);

const editArbitrary = fc.record({
  index: fc.nat(400),
  removedLength: fc.nat(12),
  insertedText: fc.oneof(
    fc.constantFrom(
      '',
      ',',
      ';',
      '"',
      '\n',
      '\r',
      '\0',
      '-',
      '1e99',
      '9999999999',
      '__proto__',
      '°',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
});

test('a damaged log gives valid records or a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.array(editArbitrary),
      async (sample, edits) => {
        const text = edits.reduce(
          (edited, { index, removedLength, insertedText }) =>
            edited.slice(0, index) + insertedText + edited.slice(index + removedLength),
          sample,
        );
        const result = await readCsv([text]).catch((error) => error);
        if (result instanceof ImportError) return;
        expect(result).toHaveProperty('entries');
        for (const collection of ENTRY_COLLECTIONS) {
          for (const entry of result.entries[collection]) {
            const { error } = RECORD_SCHEMAS[collection].safeParse({ ...entry, poolId: 'pool' });
            expect(error).toBeUndefined();
          }
        }
      },
    ),
    { numRuns: 400 },
  );
});
