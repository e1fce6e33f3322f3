import { convertUnit, HOURS_PER_DAY } from '../../chemistry/units';

/** US makers rate a cell in pounds of chlorine per 24 hours, and others in grams per hour. */
export const GRAMS_PER_HOUR_IN_POUND_PER_DAY = convertUnit(1, 'lb', 'g') / HOURS_PER_DAY;

/** No cell works below this, in ppm, so a range typed in g/L is rejected instead of stored. */
export const MIN_CELL_SALT = 500;

/** The ids are stored in user data. Where published ratings differ, this is the lower one. */
export const CELL_MODELS = [
  { id: 'circupool-rj30', name: 'CircuPool RJ-30', poundsPerDay: 1.5 },
  { id: 'circupool-rj45', name: 'CircuPool RJ-45', poundsPerDay: 2 },
  { id: 'circupool-rj60', name: 'CircuPool RJ-60', poundsPerDay: 3.1 },
  { id: 'hayward-t3', name: 'Hayward T-3', poundsPerDay: 0.53 },
  { id: 'hayward-t9', name: 'Hayward T-9', poundsPerDay: 0.7 },
  { id: 'hayward-t15', name: 'Hayward T-15', poundsPerDay: 1.45 },
  { id: 'jandy-aquapure-700', name: 'Jandy AquaPure 700', poundsPerDay: 0.625 },
  { id: 'jandy-aquapure-1400', name: 'Jandy AquaPure 1400', poundsPerDay: 1.25 },
  { id: 'jandy-truclear', name: 'Jandy TruClear', poundsPerDay: 0.93 },
  { id: 'pentair-ic15', name: 'Pentair IC15', poundsPerDay: 0.6 },
  { id: 'pentair-ic20', name: 'Pentair IC20', poundsPerDay: 0.7 },
  { id: 'pentair-ic40', name: 'Pentair IC40', poundsPerDay: 1.4 },
  { id: 'pentair-ic60', name: 'Pentair IC60', poundsPerDay: 2 },
].map(({ id, name, poundsPerDay }) => ({
  id,
  name,
  ratedGramsPerHour: poundsPerDay * GRAMS_PER_HOUR_IN_POUND_PER_DAY,
}));
