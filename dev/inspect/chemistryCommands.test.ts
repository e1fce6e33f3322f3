import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

import { getRelativeError } from '../../test/chemistry';
import { inspectDoses, inspectEffects, inspectIndices, inspectPhDoses } from './chemistryCommands';

const getAbsoluteError = (actual, expected) => Math.abs(actual - expected);

const COMMANDS = { 'ph-doses': inspectPhDoses, effects: inspectEffects, indices: inspectIndices };

function getSortedErrors(table, column, getError) {
  const file = readFileSync(join(__dirname, '../../test/fixtures/reference', `${table}.csv`));
  const { data } = Papa.parse(file.toString(), { header: true, skipEmptyLines: true });
  return COMMANDS[table](file)
    .map((output, index) => getError(output[column] ?? Infinity, Number(data[index][column])))
    .sort((first, second) => first - second);
}

describe('against the PHREEQC reference tables', () => {
  it.each([
    ['ph-doses', 'out_mg_per_l', 0.005, 0.01, getRelativeError],
    ['effects', 'out_ph', 0.02, 0.06, getAbsoluteError],
    ['effects', 'out_ta', 0.5, 0.5, getAbsoluteError],
    ['effects', 'out_ch', 0.5, 0.5, getAbsoluteError],
    ['effects', 'out_cya', 0.5, 0.5, getAbsoluteError],
    ['effects', 'out_borate', 0.5, 0.5, getAbsoluteError],
    ['effects', 'out_fc', 0.5, 0.5, getAbsoluteError],
    ['effects', 'out_csi', 0.03, 0.04, getAbsoluteError],
    ['indices', 'out_csi', 0.03, 0.04, getAbsoluteError],
    ['indices', 'out_hocl', 0.03, 0.05, getRelativeError],
    ['indices', 'out_ph_ceiling', 0.02, 0.03, getAbsoluteError],
  ])(
    '%s %s: 95th percentile within %d, worst within %d',
    (table, column, limit, worstLimit, getError) => {
      const errors = getSortedErrors(table, column, getError);

      expect(errors).toHaveLength(190);
      expect(errors[Math.floor(0.95 * errors.length)]).toBeLessThanOrEqual(limit);
      expect(errors.at(-1)).toBeLessThanOrEqual(worstLimit);
    },
  );
});

describe('doses', () => {
  const inspectRow = (row) =>
    inspectDoses(Buffer.from(`id,fc,ph,ta,litres,chemical,strength_pct,parameter,target\n${row}`));

  it('gives a liquid in unrounded millilitres', () => {
    expect(inspectRow('a,1,7.5,80,12345,sodium-hypochlorite,10,fc,4')).toEqual([
      { id: 'a', out_amount: 370.35 },
    ]);
  });

  it('gives null for an amount that cannot be computed', () => {
    expect(inspectRow('a,1,8,,10000,hydrochloric-acid,30,ph,7.5')).toEqual([
      { id: 'a', out_amount: null },
    ]);
  });

  it('refuses an invalid cell, naming its row and column', () => {
    expect(() => inspectRow('a,1,8,80,10000,salt,101,salt,3000')).toThrow('Row a, strength_pct');
  });
});
