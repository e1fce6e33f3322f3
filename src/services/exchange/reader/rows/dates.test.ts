import { readCsv } from '../../../../../test/readCsv';
import type { LogChoices } from '../readLog';

function readDates(dates: string[], choices?: LogChoices) {
  return readCsv(['Date;pH', ...dates.map((date) => `${date};7.4`)], choices);
}

test.each([
  '2026-06-14',
  '2026/6/14',
  '20260614',
  '6/14/26',
  '14/06/26',
  '14.06.2026',
  '14-Jun-26',
  '14JUN2026',
  'Sunday, June 14th, 2026',
  'domingo, 14 de junio de 2026',
  'dim. 14 juin 2026',
  '46187',
])('reads the date "%s", at noon', async (date) => {
  expect((await readDates([date])).localTimes).toEqual(['2026-06-14T12:00']);
});

test.each([
  ['mar. 3 mars 2026', '2026-03-03T12:00'],
  ['mar 14/04/2026', '2026-04-14T12:00'],
  ['1er août 2025', '2025-08-01T12:00'],
  ['Sept 5, 2025 at 6:05 PM', '2025-09-05T18:05'],
  ['14/06/2026 à 8h30', '2026-06-14T08:30'],
  ['14/06/2026 08.30', '2026-06-14T08:30'],
  ['8:30 AM 6/14/2026', '2026-06-14T08:30'],
  ['14/06/2026 6:05 p. m.', '2026-06-14T18:05'],
  ['Sun Jun 14 2026 08:30:00 GMT+0200 (CEST)', '2026-06-14T08:30'],
  ['46187.75', '2026-06-14T18:00'],
])('reads "%s" as %s', async (date, expected) => {
  expect((await readDates([date])).localTimes).toEqual([expected]);
});

test('keeps the offset of an ISO time', async () => {
  const { tests } = await readDates(['2026-06-14T20:30:00.250-07:00']);
  expect(tests).toMatchObject([{ at: Date.UTC(2026, 5, 15, 3, 30), utcOffsetMinutes: -420 }]);
});

test.each(['2026-06-14T08:00:00Z', '1781424000', '1781424000000'])(
  'reads "%s" as an instant',
  async (date) => {
    expect((await readDates([date])).tests).toMatchObject([{ at: Date.UTC(2026, 5, 14, 8) }]);
  },
);

test.each([
  ['8h', '08:00'],
  ['18', '18:00'],
  ['8.30', '08:30'],
  ['830', '08:30'],
  ['1830', '18:30'],
  ['6pm', '18:00'],
  ['12:10 AM', '00:10'],
  ['12:10 PM', '12:10'],
  ['0.75', '18:00'],
  ['1899-12-30 08:30:00', '08:30'],
])('reads "%s" in a time column', async (time, expected) => {
  const { localTimes } = await readCsv(['Date,Time,pH', `2026-06-14,${time},7.4`]);
  expect(localTimes).toEqual([`2026-06-14T${expected}`]);
});

test('keeps a row whose time is unreadable, and says so', async () => {
  const result = await readCsv(['Date,Time,pH', '2026-06-14,dusk,7.4']);
  expect(result).toMatchObject({
    localTimes: ['2026-06-14T12:00'],
    skipReasons: ['unreadableTime'],
  });
});

test('gives a row with only a time the date above it', async () => {
  const { localTimes } = await readCsv(['Date,Time,pH', '2026-06-14,8:00,7.4', ',17:00,7.5']);
  expect(localTimes).toEqual(['2026-06-14T08:00', '2026-06-14T17:00']);
});

test.each([
  [',pH', '2026-06-14,7.4'],
  ['Datum,pH', '14.06.2026,7.4'],
  ['Time,pH', '2026-06-14,7.4'],
  ['Day,Date,pH', 'Sun,2026-06-14,7.4'],
  ['Next test date,Sample date,pH', '2026-06-21,2026-06-14,7.4'],
])('finds the dates under "%s"', async (header, row) => {
  expect((await readCsv([header, row])).localTimes).toEqual(['2026-06-14T12:00']);
});

test.each([
  ['2026-02-30', 'unreadableDate'],
  ['last week', 'unreadableDate'],
  ['', 'missingDate'],
  ['2062-06-14', 'futureDate'],
])('skips the row dated "%s" as %s', async (date, reason) => {
  expect((await readDates(['2026-06-14', date])).skipReasons).toEqual([reason]);
});

describe('day or month first', () => {
  test('is settled for the whole file by one day above 12', async () => {
    const { localTimes } = await readDates(['03/04/2026', '13/04/2026']);
    expect(localTimes[0]).toBe('2026-04-03T12:00');
  });

  test('is settled by the header', async () => {
    const { localTimes } = await readCsv(['Date (jj/mm/aaaa);pH', '03/04/2026;7,4']);
    expect(localTimes).toEqual(['2026-04-03T12:00']);
  });

  test('is not asked when both orders agree', async () => {
    expect((await readDates(['04/04/2026'])).question).toBeUndefined();
  });

  test.each([
    ['both orders fit', ['03/04/2026', '05/04/2026']],
    ['the dates contradict each other', ['13/04/2026', '04/14/2026']],
    ['the year may come first', ['26/06/14', '26/06/21']],
  ])('is asked when %s', async (_, dates) => {
    expect((await readDates(dates)).question?.kind).toBe('dateOrder');
  });

  test('follows the answer', async () => {
    const { localTimes } = await readDates(['03/04/2026'], { dateOrder: 'mdy' });
    expect(localTimes).toEqual(['2026-03-04T12:00']);
  });
});

describe('dates without a year', () => {
  test('are asked about', async () => {
    expect((await readDates(['14-Jun'])).question).toEqual({
      kind: 'firstYear',
      example: '14-Jun',
    });
  });

  test('take the year of the title', async () => {
    const { localTimes } = await readCsv(['Pool log 2025', 'Date,pH', '6/14,7.4']);
    expect(localTimes).toEqual(['2025-06-14T12:00']);
  });

  test('run on into the next year', async () => {
    const { localTimes } = await readDates(['Dec 21', 'Dec 28', 'Jan 4'], { firstYear: 2025 });
    expect(localTimes.at(-1)).toBe('2026-01-04T12:00');
  });
});

test.each([
  ['Year,Month,Day', '2026,6,4', '2026-06-04T12:00'],
  ['Jour,Mois,Année', '4,juin,26', '2026-06-04T12:00'],
  ['Year,Month,Day,Date', '2026,6,Thu,4', '2026-06-04T12:00'],
  ['Year,Date', '2025,4-Jun', '2025-06-04T12:00'],
  ['Year,Month,Date', '2026,6,6/14/2026', '2026-06-14T12:00'],
  ['Date,Time,AM/PM', '2026-06-04,6:30,PM', '2026-06-04T18:30'],
])('joins the columns %s holding %s', async (titles, cells, expectedTime) => {
  const { localTimes } = await readCsv([`${titles},pH`, `${cells},7.4`]);
  expect(localTimes).toEqual([expectedTime]);
});

test('an empty month or year cell repeats the one above', async () => {
  const { localTimes } = await readCsv(['Year,Month,Day,pH', '2026,6,4,7.4', ',,5,7.5']);
  expect(localTimes).toEqual(['2026-06-04T12:00', '2026-06-05T12:00']);
});

test('"noon" is a time', async () => {
  const { skipReasons } = await readCsv(['Date,Time,pH', '2026-06-14,Noon,7.4']);
  expect(skipReasons).toEqual([]);
});

test('a month column is ignored beside a whole date among captions', async () => {
  const lines = ['Month,Date,pH', 'June,Target,7.5', 'June,6/14/2026,7.4', ',Average,7.4'];
  expect((await readCsv(lines)).localTimes).toEqual(['2026-06-14T12:00']);
});
