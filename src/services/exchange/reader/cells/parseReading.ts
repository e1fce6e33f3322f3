import {
  isInRange,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../../chemistry/parameters';
import { isLikelyReading } from '../../../chemistry/plausibility/likelyRanges';
import { type OffScaleSide, parseQuantity, type Quantity } from './parseQuantity';
import { convertToStorageUnit, resolveUnit, type SourceUnit } from './sourceUnits';

/** Meters log 32-bit floats, so 7.1 arrives as 7.0999999046326. */
const FLOAT32_DIGITS = 7;

export interface ReadingFormat {
  parameter: MeasuredParameter;
  unit: SourceUnit;
  /** Where the file states no unit: the unit of a cell that is out of range in `unit`. */
  fallbackUnit?: SourceUnit;
}

export interface Reading {
  parameter: MeasuredParameter;
  /** In storage units. */
  value: number;
  offScale?: OffScaleSide;
}

export type ReadingFailure = 'notANumber' | 'wrongUnit' | 'impossible';

/** The stored value, or undefined if it is impossible. "3,200" is 3.2 only where 3200 fits worse. */
export function getStoredValue(
  parameter: MeasuredParameter,
  { candidates }: Quantity,
  unit: SourceUnit,
): number | undefined {
  const values = candidates
    .map((value) =>
      convertToStorageUnit(parameter, Number(value.toPrecision(FLOAT32_DIGITS)), unit),
    )
    .filter((value) => isInRange(value, PARAMETER_DEFINITIONS[parameter].possibleRange));
  return values.findLast((value) => isLikelyReading(parameter, value)) ?? values.at(-1);
}

function getValueInColumnUnit(
  quantity: Quantity,
  { parameter, unit, fallbackUnit }: ReadingFormat,
): number | undefined {
  const value = getStoredValue(parameter, quantity, unit);
  // A negative value here is frozen water: 28 in a Fahrenheit column means Celsius.
  if (fallbackUnit === undefined || (value !== undefined && value >= 0)) return value;
  const fallback = getStoredValue(parameter, quantity, fallbackUnit);
  return fallback !== undefined && isLikelyReading(parameter, fallback) ? fallback : value;
}

/** A unit in the cell wins over the column's. */
export function parseReading(cell: string, format: ReadingFormat): Reading | ReadingFailure {
  const { parameter } = format;
  const quantity = parseQuantity(cell);
  if (!quantity) return 'notANumber';
  const cellUnit = quantity.unit && resolveUnit(parameter, quantity.unit, format.unit);
  if (quantity.unit && !cellUnit) return 'wrongUnit';
  const value = cellUnit
    ? getStoredValue(parameter, quantity, cellUnit)
    : getValueInColumnUnit(quantity, format);
  return value === undefined ? 'impossible' : { parameter, value, offScale: quantity.offScale };
}
