import type { MeasuredParameter } from '../chemistry/parameters';
import type { ReadingIssue } from '../chemistry/plausibility/checkReading';
import type { Formatter } from './formatter';

/** The warning for a reading: "The decimal mark may be misplaced. Did you mean 7.5?" */
export function formatReadingIssue(
  parameter: MeasuredParameter,
  { cause, likelyValue }: ReadingIssue,
  { t, formatUnit, formatReadingWithUnit }: Formatter,
): string {
  const reason =
    cause.kind === 'wrongUnit'
      ? t('testEditor.issue.wrongUnit', { unit: formatUnit(cause.unit) })
      : t(`testEditor.issue.${cause.kind}`);
  if (likelyValue === undefined) return reason;
  const value = formatReadingWithUnit(parameter, likelyValue);
  return `${reason} ${t('testEditor.issue.suggestion', { value })}`;
}
