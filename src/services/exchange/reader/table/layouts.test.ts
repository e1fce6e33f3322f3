import { readCsv } from '../../../../../test/readCsv';
import { compareEntries } from '../../../logbook/poolLog';
import { TaskCancelledError } from '../../../scheduling/timeSlicing';
import { parseTable } from './parseTable';

const HEADER = 'Date,pH,FC';
const ROW = '2026-06-14,7.4,3';

test.each([
  ['tabs', ['Date\tpH\tFC', '2026-06-14\t7,4\t3']],
  ['a sep= line', ['sep=;', 'Date;pH;FC', '2026-06-14;7,4;3']],
  ['a Markdown table', ['| Date | pH | FC |', '|---|:-:|---|', '| 2026-06-14 | 7.4 | 3 |']],
  ['mixed line ends', [`${HEADER}\r`, ROW, '\r']],
  ['old Mac line ends', [`${HEADER}\r${ROW}\r`]],
  ['a title and details', ['Pool log,,', 'Date:,2026-07-01,', ',,', HEADER, ROW]],
  ['summary rows', [HEADER, 'Ideal,7.2-7.6,1-3', ROW, 'Average,7.4,3', 'Total,7.4,3']],
  ['a repeated header and a caption', [HEADER, 'June,,', ROW, 'July,,', HEADER]],
  ['a row of units', [HEADER, ',-,ppm', ROW]],
  ['group names', [',Measured,,Target,', 'Date,pH,FC,pH,FC', `${ROW},7.5,5`]],
  ['a merged name', ['Date,pH,Chlorine,', ',,Free,Added', `${ROW},32`]],
  ['one test per column', ['Test,2026-06-14', 'pH,7.4', 'Free chlorine,3']],
  ['one reading per row', ['Fecha;Tipo;Valor', '14/06/2026;pH;7,4', ';Cloro libre;3']],
])('reads a file with %s', async (_, lines) => {
  const { values, skipReasons } = await readCsv(lines);
  expect({ values, skipReasons }).toEqual({ values: [{ ph: 7.4, fc: 3 }], skipReasons: [] });
});

test('reads the units beside the targets of a shop’s result sheet', async () => {
  const { values } = await readCsv([
    'Test,Ideal,Unit,6/14/2026',
    'pH,7.2-7.8,,7.5',
    'Phosphates,0-100,ppb,5',
  ]);
  expect(values).toEqual([{ ph: 7.5, phosphate: 0.005 }]);
});

test('numbers skipped rows as a spreadsheet does', async () => {
  const { skippedCells } = await readCsv([
    'Log',
    '',
    'Date,pH,Note',
    '2026-06-14,7,"a\nb"',
    '2026-06-15,75,',
  ]);
  expect(skippedCells).toEqual([
    { rowNumber: 5, reason: 'impossible', columnTitle: 'pH', text: '75' },
  ]);
});

test('skips a row that an unquoted decimal comma has shifted', async () => {
  const result = await readCsv([HEADER, '2026-06-14,7,4,3']);
  expect(result).toMatchObject({ values: [], skipReasons: ['extraCells'] });
});

test('keeps a final note with unquoted commas', async () => {
  const { tests } = await readCsv(['Date,pH,Notes', '2026-06-14,7.4,cloudy, added acid']);
  expect(tests).toMatchObject([{ note: 'cloudy, added acid' }]);
});

describe('a second table', () => {
  test.each([
    ['English', [HEADER, ROW, '', 'July', 'fc,Date,PH', '2,2026-06-15,7.6']],
    ['Spanish', ['Fecha;pH;Cloro', '14/06/2026;7,4;3', 'Fecha;Cloro;pH', '15/06/2026;2;7,6']],
    ['French', ['Date;pH;Chlore', '14/06/2026;7,4;3', 'Chlore;pH;Date', '2;7,6;15/06/2026']],
    ['other spacing', ['Date,pH,Free_Cl', ROW, 'Date,Free\u00a0Cl,pH', '2026-06-15,2,7.6']],
    ['no title over the dates', [HEADER, ROW, ',pH,FC', '2026-06-15,7.6,2']],
    ['untitled dates', [',pH,FC', ROW, ',FC,pH', '2026-06-15,2,7.6']],
    ['a row of units', [HEADER, ',,ppm', ROW, 'Date,FC,pH', ',ppm,', '2026-06-15,2,7.6']],
    ['a column fewer', [`${HEADER},TA`, ROW, 'Date,FC,pH,', '2026-06-15,2,7.6,']],
    [
      'a third table',
      [HEADER, '2026-06-13,,', 'Date,FC,pH', '2026-06-14,3,7.4', HEADER, '2026-06-15,7.6,2'],
    ],
  ])('is read in its own column order: %s', async (_, lines) => {
    const { values, skipReasons } = await readCsv(lines);
    expect({ values, skipReasons }).toEqual({
      values: [
        { ph: 7.4, fc: 3 },
        { ph: 7.6, fc: 2 },
      ],
      skipReasons: [],
    });
  });

  test.each([
    ['a new column', [HEADER, ROW, 'Date,CYA,pH', '2026-06-15,8,7.6'], 'otherTable'],
    [
      'a new column after a reordered table',
      [HEADER, ROW, 'Date,FC', 'Date,CYA,pH', '2026-06-15,8,7.6'],
      'otherTable',
    ],
    ['an unknown date title', [HEADER, ROW, 'Spa,FC,pH', '2026-06-15,7,7.6'], 'otherTable'],
    ['a duplicate name', [HEADER, ROW, 'Date,pH,pH', '2026-06-15,7,7.6'], 'otherTable'],
    [
      'other units',
      ['Date,pH,TA', ',,ppm', ROW, 'Date,TA,pH', ',°dH,', '2026-06-15,5,7.6'],
      'otherTable',
    ],
    [
      'an unquoted decimal comma',
      ['Date,pH,Note', ROW, 'Date,Note,pH', '2026-06-15,dull,7,6'],
      'extraCells',
    ],
  ])('is skipped if it has %s', async (_, lines, reason) => {
    expect(await readCsv(lines)).toMatchObject({ values: [{ ph: 7.4 }], skipReasons: [reason] });
  });
});

test('orders one day’s rows from the bottom when the newest come first', async () => {
  const { tests } = await readCsv(['Date,FC', '2026-06-15,3', '2026-06-15,2', '2026-06-14,1']);
  expect([...tests].sort(compareEntries).map(({ values }) => values.fc)).toEqual([1, 2, 3]);
});

test('makes one maintenance event of the checked items', async () => {
  const { entries } = await readCsv([
    'Date,Backwashed,Brushed,Vacuumed',
    '2026-06-14,True,False,x',
  ]);
  expect(entries.maintenanceEvents).toMatchObject([
    { items: [{ itemId: 'backwash' }, { itemId: 'vacuum' }] },
  ]);
});

describe('one reading per row', () => {
  test('starts a new test after 20 minutes', async () => {
    const { values } = await readCsv([
      'Time,Test,Result',
      '2026-06-14 10:00,pH,7.4',
      '2026-06-14 10:20,FC,3',
      '2026-06-14 10:21,TA,80',
    ]);
    expect(values).toEqual([{ ph: 7.4, fc: 3 }, { ta: 80 }]);
  });

  test('never joins the readings of two pools', async () => {
    const { tests } = await readCsv([
      'Date,Site,Test,Result',
      '2026-06-14,Main,pH,7.4',
      '2026-06-14,Spa,FC,3',
    ]);
    expect(tests.map(({ poolId }) => poolId)).toEqual(['Main', 'Spa']);
  });

  test('lists a row whose parameter is unknown', async () => {
    const { skipReasons } = await readCsv([
      'Date,Test,Result',
      '2026-06-14,pH,7.4',
      '2026-06-14,Iron,0.1',
    ]);
    expect(skipReasons).toEqual(['unknownParameter']);
  });

  test('converts each row from its own unit', async () => {
    const { values } = await readCsv([
      'Date,Parameter,Value,Unit',
      '2026-06-14,Salt,3.2,g/L',
      '2026-06-15,Salt,3100,ppm',
      '2026-06-16,Salt,40,lb',
    ]);
    expect(values).toEqual([{ salt: 3200 }, { salt: 3100 }]);
  });
});

test.each([
  [{ kind: 'empty' }, [' ']],
  [{ kind: 'noHeader' }, [ROW]],
  [{ kind: 'noRows' }, [HEADER]],
  [{ kind: 'unclosedQuote', rowNumber: 3 }, [HEADER, ROW, '2026-06-15,"7.4,3', ROW]],
])('refuses a file as %j', async (refusal, lines) => {
  await expect(readCsv(lines)).rejects.toMatchObject({ refusal });
});

describe('several tests in one row', () => {
  test.each([
    'Date,pH AM,pH PM,TA',
    'Date,pH before,pH after,TA',
    'Fecha,pH mañana,pH tarde,Alcalinidad',
    'Date,pH matin,pH après-midi,TAC',
  ])('splits the readings under %s', async (header) => {
    const { values } = await readCsv([header, '2026-06-14,7.4,7.6,90']);
    expect(values).toEqual([{ ph: 7.4, ta: 90 }, { ph: 7.6 }]);
  });

  test.each([
    ['Date,Time,pH,Time,pH', '2026-06-14,8:00,7.4,16:30,7.6'],
    ['Date,AM time,AM pH,PM time,PM pH', '2026-06-14,8:00,7.4,4:30,7.6'],
  ])('gives each test its own time under %s', async (header, row) => {
    const { localTimes } = await readCsv([header, row]);
    expect(localTimes).toEqual(['2026-06-14T08:00', '2026-06-14T16:30']);
  });

  test('sorts tests without times by their period', async () => {
    const { tests } = await readCsv(['Date,pH PM,pH AM', '2026-06-14,7.6,7.4']);
    expect([...tests].sort(compareEntries).map(({ values }) => values.ph)).toEqual([7.4, 7.6]);
  });

  test('does not give a table beside the first one its dates', async () => {
    const { values } = await readCsv([
      'Date,Time,pH,Date,Time,pH',
      '2026-05-14,8:00,7.4,2026-06-14,9:00,7.6',
    ]);
    expect(values).toEqual([{ ph: 7.4 }]);
  });
});

describe('a long file', () => {
  const createText = (rowCount: number, row = ROW) =>
    `${HEADER}\r\n${`${row}\r\n`.repeat(rowCount)}`;

  test('keeps quoted cells whole across chunks', async () => {
    const { rows } = await parseTable(createText(10_000, '"2026-06-14","7.4","a,\nb"'), {});
    expect(rows.filter(({ cells }) => cells[2] === 'a,\nb')).toHaveLength(10_000);
  });

  test('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(parseTable(createText(20_000), options)).rejects.toThrow(TaskCancelledError);
  });
});
