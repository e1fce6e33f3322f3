import { buildPool } from '../../../../test/builders';
import { convertToDisplayValue, resolveUnitPreferences } from '../unitPreferences';
import { getPresetRanges } from './presets';

test.each([
  ['pool', 'us', [50, 82, 90]],
  ['spa', 'us', [86, 100, 104]],
  ['pool', 'metric', [10, 28, 32]],
  ['spa', 'metric', [30, 37, 40]],
] as const)(
  'a %s created in %s units has a temperature target in whole degrees',
  (kind, unitSystem, expected) => {
    const { min, ideal, max } = getPresetRanges(
      buildPool({ kind, unitSystemAtCreation: unitSystem }),
    ).temperature;
    const units = resolveUnitPreferences(unitSystem);
    expect(
      [min, ideal, max].map((value) => convertToDisplayValue('temperature', value, units)),
    ).toEqual(expected);
  },
);
