import {
  getDisplayStep,
  isDerivedParameter,
  type NumberRange,
  type Parameter,
  PARAMETER_DEFINITIONS,
} from '../parameters';
import { roundToDecimals } from '../units';

/** In storage units, with min <= ideal <= max. */
export interface TargetRange extends NumberRange {
  ideal: number;
}

export type Status = 'low' | 'ok' | 'high';

/** Absorbs the floating-point error of a unit conversion; far below any kit's resolution. */
const TOLERANCE = 1e-9;

export function createRange(min: number, ideal: number, max: number): TargetRange {
  return { min, ideal, max };
}

function isNearBound(parameter: Parameter, value: number, { min, max }: NumberRange): boolean {
  return Math.min(Math.abs(value - min), Math.abs(value - max)) < getDisplayStep(parameter);
}

/**
 * Compares `value` at its displayed precision, so that status and value agree: an index is
 * rounded first, and a reading keeps the precision that it was typed with. Bounds are inclusive.
 */
export function getStatus(parameter: Parameter, value: number, range: NumberRange): Status {
  // Decimal rounding is slow on Hermes, and it can change the status only near a bound.
  const displayedValue =
    isDerivedParameter(parameter) && isNearBound(parameter, value, range)
      ? roundToDecimals(value, PARAMETER_DEFINITIONS[parameter].decimals)
      : value;
  if (displayedValue < range.min - TOLERANCE) return 'low';
  return displayedValue > range.max + TOLERANCE ? 'high' : 'ok';
}
