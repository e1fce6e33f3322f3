import { readCsv } from '../../../../../test/readCsv';

const HEADER = 'Day;pH';

async function readDays(lines: string[], choices = {}) {
  const { localTimes, skipReasons } = await readCsv(lines, choices);
  return { days: localTimes.map((time) => time.slice(0, 10)), skipReasons };
}

test.each([
  ['Pool log, June 2025', HEADER, '3'],
  ['Janet’s deck, pool 2 – Jun 2025', 'Date;pH', '3rd'],
  ['Month:;June;Year:;2025', HEADER, 'Tue 3'],
  ['June 2025;Printed 2 July 2026', HEADER, '03'],
  ['2025-06', HEADER, '3.0'],
  ['Hotel del Mar: junio de 2025', 'Día;pH', 'mar 3'],
  ['Mes: 06/2025', 'Fecha;pH', '3'],
  ['Relevés du mois de JUIN 2025', 'Jour;pH', 'mar. 3'],
])('dates day numbers from the title "%s"', async (title, header, day) => {
  expect(await readDays([title, header, '1;7,4', `${day};7,5`, '30;7,6'])).toEqual({
    days: ['2025-06-01', '2025-06-03', '2025-06-30'],
    skipReasons: [],
  });
});

test.each([
  [
    'a repeated title',
    ['Pool log May 2025', HEADER, '3;7', 'Pool log June 2025', HEADER, '9;7'],
    ['2025-05-03', '2025-06-09'],
  ],
  [
    'captions under the header',
    ['Piscine 2025', 'Jour;pH', 'Juillet;', '3;7', 'Août;', '9;7'],
    ['2025-07-03', '2025-08-09'],
  ],
  [
    'a caption in the next year',
    ['Diciembre 2024', 'Día;pH', '3;7', 'Enero;', '9;7'],
    ['2024-12-03', '2025-01-09'],
  ],
  ['the newest row first', ['June 2025', HEADER, '30;7', '2;7'], ['2025-06-30', '2025-06-02']],
  [
    'a month in a note',
    ['June 2025', 'Day;pH;Note', '3;7;', ';;Away in July', '9;7;'],
    ['2025-06-03', '2025-06-09'],
  ],
  [
    'a summary row',
    ['June 2025', HEADER, '3;7', 'Average June;7', '9;7'],
    ['2025-06-03', '2025-06-09'],
  ],
])('dates a sheet with %s', async (_, lines, days) => {
  expect(await readDays(lines)).toEqual({ days, skipReasons: [] });
});

test.each([
  ['no month', ['Pool log 2025', HEADER, '3;7'], []],
  ['two months', ['June and July 2025', HEADER, '3;7'], []],
  ['only a print date', ['Printed July 2, 2025', HEADER, '3;7'], []],
  ['days that restart', ['June 2025', HEADER, '20;7', '30;7', '3;7'], ['2025-06-20', '2025-06-30']],
  [
    'a remark that names a month',
    ['June 2025', HEADER, '1;7', 'Next service in July;', '3;7'],
    ['2025-06-01'],
  ],
])('lists a day number as skipped in a sheet with %s', async (_, lines, days) => {
  expect(await readDays(lines)).toEqual({ days, skipReasons: ['missingMonth'] });
});

describe('a title with a month but no year', () => {
  const lines = ['Month;June', HEADER, '3;7'];

  test('is asked about', async () => {
    expect((await readCsv(lines)).question?.kind).toBe('firstYear');
  });

  test('follows the answer', async () => {
    expect((await readDays(lines, { firstYear: 2024 })).days).toEqual(['2024-06-03']);
  });
});
