import { readCsv } from '../../../../../test/readCsv';

/** Reads one column beside a date, with a row for each cell. */
function readColumn(title: string, ...cells: string[]) {
  return readCsv([`Date;${title}`, ...cells.map((cell) => `2026-06-14;${cell}`)]);
}

describe('headers', () => {
  test.each([
    ['Free Chlorine (FC) ppm', '3', { fc: 3 }],
    ['freeChlorine', '3', { fc: 3 }],
    ['CHLORINE_FREE_MG_L', '3', { fc: 3 }],
    ['F.C.', '3', { fc: 3 }],
    ['F Cl', '3', { fc: 3 }],
    ['F Cl (ppm)', '3', { fc: 3 }],
    ['DPD 1', '3', { fc: 3 }],
    ['Cloro libre residual (mg/l)', '1,2', { fc: 1.2 }],
    ['Chlore combiné', '0,4', { cc: 0.4 }],
    ['Chlorine, total', '3', { tc: 3 }],
    ['pH (ideal 7.2-7.6)', '7.4', { ph: 7.4 }],
    ['pH deep end', '7.4', { ph: 7.4 }],
    ['pHValue', '7.4', { ph: 7.4 }],
    ['Total Alkalinity (mg/L CaCO3)', '90', { ta: 90 }],
    ['Alkalinity (meq/L)', '2', { ta: 100.08 }],
    ['T.A.C. °f', '9', { ta: 90 }],
    ['Dureza (°dH)', '10', { ch: 178.5 }],
    ['Calcium (mg/L as Ca)', '100', { ch: 249.7 }],
    ['Stabilizer/CYA', '40', { cya: 40 }],
    ['Ácido isocianúrico', '40', { cya: 40 }],
    ['Taux de sel en g/l', '4,5', { salt: 4500 }],
    ['Salinity (ppt)', '3.2', { salt: 3200 }],
    ['Température de l’eau', '27', { temperature: 27 }],
    ['Tª agua (ºC)', '27', { temperature: 27 }],
    ['T°C', '27', { temperature: 27 }],
    ['Temp (Â°F)', '86', { temperature: 30 }],
    ['Water (°F)', '86', { temperature: 30 }],
    ['water_temp_f', '86', { temperature: 30 }],
    ['Phosphate (µg/L)', '5', { phosphate: 0.005 }],
    ['Nitrate (as N)', '1', { nitrate: 4.427 }],
    ['Redox (V)', '0.75', { orp: 750 }],
    ['Turbidez (UNF)', '0,5', { turbidity: 0.5 }],
  ])('reads "%s"', async (title, cell, expected) => {
    expect((await readColumn(title, cell)).values).toEqual([expected]);
  });

  test.each([
    'Target FC',
    'pH min',
    'pH-',
    'pH+ (g)',
    'pH Down',
    'pH moins',
    'Chlorine added',
    'Chlorine (oz)',
    'Liquid chlorine',
    'Cloro añadido',
    'Salt (lb)',
    'Salt cell %',
    'Salt %',
    'Calcium chloride',
    'Alkalinity Up',
    'Adjusted alkalinity',
    'Air temp',
    'Temperatura ambiente',
    'Fill water pH',
    'FC/CYA',
    'TDS (µS/cm)',
    'FC (drops)',
  ])('does not take "%s" for a reading', async (title) => {
    expect((await readColumn(title, '7')).question).toEqual({ kind: 'readingColumn' });
  });

  test('prefers calcium to total hardness', async () => {
    const { values } = await readCsv(['Date,Total hardness,Calcium', '2026-06-14,300,240']);
    expect(values).toEqual([{ ch: 240 }]);
  });

  test('lists a second, different value of one parameter', async () => {
    const { skipReasons } = await readCsv(['Date,pH strip,pH meter', '2026-06-14,7.4,7.5']);
    expect(skipReasons).toEqual(['repeatedParameter']);
  });

  test('never fills a blank reading from a second column', async () => {
    const { values } = await readCsv(['Date,Pool pH,Spa pH', '2026-06-14,,7.8']);
    expect(values).toEqual([]);
  });

  test('reads TAC beside FAC as total chlorine', async () => {
    const { values } = await readCsv(['Date,FAC,TAC', '2026-06-14,3,3.5']);
    expect(values).toEqual([{ fc: 3, tc: 3.5 }]);
  });

  test('does not take a product and its strength for a reading', async () => {
    const { values } = await readCsv([
      'Date,pH,Product,Concentration',
      '2026-06-14,7.4,Chlorine,12',
    ]);
    expect(values).toEqual([{ ph: 7.4 }]);
  });

  test('accepts one temperature given in two units', async () => {
    const result = await readCsv(['Date,Temp °C,Temp °F', '2026-06-14,28,82']);
    expect(result).toMatchObject({ values: [{ temperature: 28 }], skipReasons: [] });
  });

  test('follows the role and unit that the user chose', async () => {
    const columns = { 'column:1': { role: 'ta', unit: 'germanDegree' } } as const;
    const { values } = await readCsv(['Date,KH', '2026-06-14,4'], { columns });
    expect(values).toEqual([{ ta: 71.4 }]);
  });
});

describe('units that the header does not state', () => {
  test.each([
    ['Temp', ['28'], [{ temperature: 28 }]],
    ['Temp', ['86'], [{ temperature: 30 }]],
    ['Temp', ['38', '40'], [{ temperature: 38 }, { temperature: 40 }]],
    ['Temp', ['28', '86'], [{ temperature: 28 }, { temperature: 30 }]],
    ['Temp', ['41 °F'], [{ temperature: 5 }]],
    ['Salt', ['3.2'], [{ salt: 3200 }]],
    ['Salt', ['3.200'], [{ salt: 3200 }]],
    ['Salt', ['3,200 ppm'], [{ salt: 3200 }]],
    ['Phosphate', ['0.3'], [{ phosphate: 0.3 }]],
    ['Phosphate', ['0'], [{ phosphate: 0 }]],
    ['TAC', ['12'], [{ ta: 120 }]],
    ['TAC', ['120'], [{ ta: 120 }]],
    ['TA', ['18'], [{ ta: 18 }]],
  ])('infers that of %s from %j', async (title, cells, expected) => {
    expect((await readColumn(title, ...cells)).values).toEqual(expected);
  });

  test('asks when both units give likely values', async () => {
    const { question } = await readColumn('Temp', '41');
    expect(question).toMatchObject({ kind: 'unit', units: ['celsius', 'fahrenheit'] });
  });

  test('reads them from the next column', async () => {
    const { values } = await readCsv(['Date,Temp,Temp unit', '2026-06-14,41,F', '2026-06-15,41,C']);
    expect(values).toEqual([{ temperature: 5 }, { temperature: 41 }]);
  });
});

describe('cells', () => {
  test.each(['N/A', '-', 'n.d.', 'not tested'])('treats "%s" as not tested', async (cell) => {
    expect(await readColumn('FC', cell)).toMatchObject({ values: [], skipReasons: [] });
  });

  test.each([
    ['high', 'notANumber'],
    ['1-3', 'notANumber'],
    ['#DIV/0!', 'notANumber'],
    ['2 tabs', 'notANumber'],
    ['32 oz', 'wrongUnit'],
    ['-1', 'impossible'],
    ['999', 'impossible'],
  ])('skips "%s" as %s', async (cell, reason) => {
    expect(await readColumn('FC', cell)).toMatchObject({ values: [], skipReasons: [reason] });
  });

  test.each([
    ['<0.5', 0.5, 'below'],
    ['> 10', 10, 'above'],
    ['10+', 10, 'above'],
  ])('marks "%s" as off the scale', async (cell, fc, side) => {
    const { tests } = await readColumn('FC', cell);
    expect(tests).toMatchObject([{ values: { fc }, offScale: { fc: side } }]);
  });
});

test.each([
  ['Date,Nitrate as N', '2026-06-14,2 mg/L'],
  ['Date,Nitrate as N,Unit', '2026-06-14,2,mg/L'],
  ['Date,Analyte,Result,Unit', '2026-06-14,Nitrate as N,2,mg/L'],
])('converts nitrogen to nitrate despite a plain mg/L under %s', async (header, row) => {
  expect((await readCsv([header, row])).values).toEqual([{ nitrate: 8.854 }]);
});

test('reads an apostrophe as a decimal mark, or as a thousands separator', async () => {
  const { values } = await readCsv(['Fecha;pH;Sal', "14/06/2026;7'4;3'200"]);
  expect(values).toEqual([{ ph: 7.4, salt: 3200 }]);
});

test('reads the abbreviations HARD, CRL and CRC', async () => {
  const { values } = await readCsv(['Date,HARD,CRL,CRC', '2026-06-14,240,1.2,0.2']);
  expect(values).toEqual([{ ch: 240, fc: 1.2, cc: 0.2 }]);
});
