import type { MeasuredParameter } from '../../services/chemistry/parameters';
import {
  convertToStoredValue,
  type UnitPreferences,
} from '../../services/chemistry/unitPreferences';
import { getReadingRule } from '../../services/i18n/numberRules';
import { getValidNumber } from '../../services/i18n/parseNumber';

/** The value of `text` in storage units, or undefined unless it is a possible reading. */
export function parseReadingText(
  parameter: MeasuredParameter,
  text: string,
  unitPreferences: UnitPreferences,
): number | undefined {
  const value = getValidNumber(text, getReadingRule(parameter, unitPreferences));
  return value === undefined ? undefined : convertToStoredValue(parameter, value, unitPreferences);
}
