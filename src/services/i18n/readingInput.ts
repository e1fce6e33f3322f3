import type { Parameter } from '../chemistry/parameters';
import { convertToStoredValue } from '../chemistry/unitPreferences';
import type { Formatter } from './formatter';

/**
 * Converts a typed value to storage units. A field shows a rounded conversion, so a value that
 * reads the same as one of `storedValues` resolves to that value exactly.
 */
export function resolveTypedReading(
  parameter: Parameter,
  typedValue: number,
  storedValues: readonly (number | undefined)[],
  format: Formatter,
): number {
  const text = format.formatNumberInput(typedValue);
  const storedValue = storedValues.find(
    (value) => value !== undefined && format.formatReadingInput(parameter, value) === text,
  );
  return storedValue ?? convertToStoredValue(parameter, typedValue, format.units);
}
