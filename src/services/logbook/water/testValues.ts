import type { Readings } from '../../chemistry/parameters';
import { trimFloatError } from '../../chemistry/units';

/** True when the test implies negative combined chlorine, so one of the two readings is wrong. */
export function isTotalBelowFree({ fc, tc }: Readings): boolean {
  return fc !== undefined && tc !== undefined && tc < fc;
}

/** One test's typed `values`, plus the combined or total chlorine that follows from them. */
export function deriveTestValues(values: Readings): Readings {
  const { fc, cc, tc } = values;
  if (fc === undefined) return values;
  if (cc === undefined && tc !== undefined && tc >= fc) {
    return { ...values, cc: trimFloatError(tc - fc) };
  }
  if (tc === undefined && cc !== undefined) return { ...values, tc: trimFloatError(fc + cc) };
  return values;
}
