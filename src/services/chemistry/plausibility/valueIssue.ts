import { isInRange, type NumberRange } from '../parameters';

export interface Correction<Cause> {
  cause: Cause;
  /** In storage units. */
  likelyValue: number;
}

export interface Diagnosis<Cause> {
  cause: Cause | { kind: 'tooLow' | 'tooHigh' };
  /** In storage units. Absent when no common mistake explains the value. */
  likelyValue?: number;
}

export interface ValueIssue<Cause> extends Diagnosis<Cause> {
  /** 'impossible' blocks saving; 'unlikely' only asks. */
  severity: 'impossible' | 'unlikely';
}

/** The first of `corrections` that lies in `typicalRange`, or else the side that `value` is on. */
export function selectDiagnosis<Cause>(
  value: number,
  corrections: Correction<Cause>[],
  typicalRange: NumberRange,
): Diagnosis<Cause> {
  const correction = corrections.find(({ likelyValue }) => isInRange(likelyValue, typicalRange));
  return correction ?? { cause: { kind: value < typicalRange.min ? 'tooLow' : 'tooHigh' } };
}
