import type { Parameter } from '../../services/chemistry/parameters';
import type { Formatter } from '../../services/i18n/formatter';
import { formatGuidance } from '../../services/i18n/waterText';
import { findNextRetest } from '../../services/logbook/water/nextRetest';
import type { DashboardSnapshot } from './snapshot';

/** The guidance under a parameter's range bar or gauge, if it has any. */
export function formatAdvice(
  { assessment, now }: DashboardSnapshot,
  parameter: Parameter,
  format: Formatter,
): string | undefined {
  const guidance = assessment.guidance.find((item) => item.parameter === parameter);
  if (!guidance || guidance.kind === 'testMissing') return undefined;
  // The agenda already gives the times of the next retest.
  const isNextRetest =
    guidance.kind === 'retestAfterDose' &&
    findNextRetest(assessment)?.parameters.some((candidate) => candidate === parameter);
  return isNextRetest
    ? format.t('dashboard.reading.retestFirst')
    : formatGuidance(guidance, assessment.states, format, now);
}
