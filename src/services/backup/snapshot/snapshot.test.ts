import fc from 'fast-check';

import { buildBackupText } from '../../../../test/backup';
import {
  buildAddition,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../../../../test/builders';
import { parseSnapshot } from './parseSnapshot';
import { SnapshotError } from './snapshotFormat';

const TEST = buildTest({ ph: 7.5, fc: 3 }, { note: 'Eau très claire 🏊\r\n"],\\' });
const DATA = buildUserData({
  tests: [TEST, buildTest({ ta: 80 })],
  additions: [buildAddition()],
  maintenanceEvents: [buildMaintenanceEvent()],
});
const SNAPSHOT = { ...DATA, createdAt: NOW };

let backupText: string;

beforeAll(async () => {
  backupText = await buildBackupText(DATA);
});

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function expectRefusal(text: string, reason: string) {
  return expect(parseSnapshot(text)).rejects.toMatchObject({ reason });
}

test('a backup is plain JSON in ASCII', () => {
  expect(backupText).toMatch(/^[\n -~]+$/);
  expect(JSON.parse(backupText)).toMatchObject({
    format: 'limpid-backup',
    version: 1,
    createdAt: NOW,
    counts: { pools: 1, tests: 2, additions: 1, maintenanceEvents: 1 },
    ...DATA.records,
  });
});

test.each(['\n', '\r\n'])('a backup with %j line ends is parsed line by line', async (lineEnd) => {
  const parseJson = jest.spyOn(JSON, 'parse');
  await parseSnapshot(backupText.replaceAll('\n', lineEnd));
  const multilineInputs = parseJson.mock.calls.filter(([text]) => text.includes('\n'));
  parseJson.mockRestore();
  expect(multilineInputs).toEqual([]);
});

test.each([
  ['no change', (text) => text],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['minifying', (text) => JSON.stringify(JSON.parse(text))],
  [
    'indenting with a byte order mark',
    (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, 4)}`,
  ],
  ['reordering keys', (text) => JSON.stringify(JSON.parse(text), reverseKeys, 2)],
  ['respelling numbers', (text) => text.replace('"fc":3', '"fc":3.0e0')],
])('a backup reads the same after %s', async (_, transform) => {
  expect(await parseSnapshot(transform(backupText))).toEqual(SNAPSHOT);
});

test.each(['', 'Date,pH\n', '%PDF-1.7', 'null', '[]', '{"version":9}', '{"note":"limpid-backup"}'])(
  '%j is refused as an unknown format',
  (text) => expectRefusal(text, 'unknownFormat'),
);

test('a newer version is refused before anything else is checked', () =>
  expectRefusal('{"format":"limpid-backup","version":2,"pools":7}', 'newerVersion'));

test.each([
  ['truncation', (text) => text.slice(0, -40)],
  ['the tail of a longer file', (text) => `${text}"note":""}\n]\n}\n`],
  ['a changed reading', (text) => text.replace('"ph":7.5', '"ph":7.6')],
  ['swapped readings', (text) => text.replace('"ph":7.5,"fc":3', '"ph":3,"fc":7.5')],
  ['a changed setting', (text) => text.replace('"us"', '"metric"')],
  ['a missing record', (text) => text.replace(/.*"ph":7\.5.*\n/, '')],
])('a backup is refused as damaged after %s', (_, transform) =>
  expectRefusal(transform(backupText), 'damaged'),
);

test.each([
  ['a duplicate id', { tests: [TEST, TEST] }],
  ['an entry without its pool', { tests: [{ ...TEST, poolId: 'unknown' }] }],
  ['an impossible reading', { tests: [buildTest({ ph: 75 })] }],
  ['the pool id "valueOf"', { pools: [{ ...buildPool(), id: 'valueOf' }] }],
  ['the chemical id "__proto__"', { additions: [buildAddition({ chemicalId: '__proto__' })] }],
  ['six pools', { pools: [...'abcdef'].map((id) => buildPool({ id })) }],
])('a backup with a valid checksum and %s is refused', async (_, records) => {
  await expectRefusal(await buildBackupText(buildUserData(records)), 'damaged');
});

test('an addition may name a chemical that the backup does not hold', async () => {
  const data = buildUserData({ additions: [buildAddition({ chemicalId: 'imported' })] });
  expect(await parseSnapshot(await buildBackupText(data))).toMatchObject(data);
});

test.each([
  ['400,000 records', new Array(400_000).fill(TEST)],
  ['100 MB', new Array(1_700).fill({ ...TEST, note: '\0'.repeat(10_000) })],
])('the writer refuses more than %s', async (_, tests) => {
  await expect(buildBackupText(buildUserData({ tests }))).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

describe('fuzzing gives the original data or a refusal', () => {
  async function expectOriginalOrRefusal(text: string) {
    const result = await parseSnapshot(text).catch((error) => error);
    if (!(result instanceof SnapshotError)) expect(result).toEqual(SNAPSHOT);
  }

  test('when text is spliced', async () => {
    const insertion = fc.oneof(
      fc.constantFrom('', ...'019-.e,:"\\[]{} \n'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const index = fc.noBias(fc.nat(backupText.length));
    const deletedCount = fc.oneof(fc.nat(1), fc.nat(300));
    await fc.assert(
      fc.asyncProperty(index, deletedCount, insertion, (start, count, text) =>
        expectOriginalOrRefusal(
          backupText.slice(0, start) + text + backupText.slice(start + count),
        ),
      ),
      { numRuns: 3_000 },
    );
  });

  test('when a JSON value is replaced or removed', async () => {
    const replacementArbitrary = fc.option(fc.jsonValue(), { nil: undefined });
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(110)), replacementArbitrary, (valueIndex, replacement) => {
        let visitCount = 0;
        const replaceValue = (_, value) => (visitCount++ === valueIndex ? replacement : value);
        return expectOriginalOrRefusal(JSON.stringify(JSON.parse(backupText), replaceValue) ?? '');
      }),
      { numRuns: 1_000 },
    );
  });

  test.each([
    ['a count is huge', '"tests":2', '"tests":4000000000'],
    ['nesting is deep', '"ta":80', `"ta":${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ])('when %s', (_, original, replacement) =>
    expectRefusal(backupText.replace(original, replacement), 'damaged'),
  );
});
