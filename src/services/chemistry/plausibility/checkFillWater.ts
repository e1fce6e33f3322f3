import type { MeasuredParameter } from '../parameters';
import type { UnitPreferences } from '../unitPreferences';
import { checkReading, type ReadingIssue } from './checkReading';
import { LIKELY_RANGES } from './likelyRanges';

/** As checkReading, but accepts the low concentrations of rainwater and softened water. */
export function checkFillWater(
  parameter: MeasuredParameter,
  value: number,
  units: UnitPreferences,
): ReadingIssue | undefined {
  const issue = checkReading(parameter, value, { units, testValues: {}, previousValues: {} });
  const isLowConcentration = parameter !== 'ph' && value < LIKELY_RANGES[parameter].min;
  const isInFrenchDegrees =
    issue?.cause.kind === 'wrongUnit' && issue.cause.unit === 'frenchDegree';
  return isLowConcentration && !isInFrenchDegrees ? undefined : issue;
}
