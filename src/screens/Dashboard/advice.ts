import type { Parameter } from '../../services/chemistry/parameters';
import type { Formatter } from '../../services/i18n/formatter';
import { formatGuidance } from '../../services/i18n/waterText';
import { findNextRetest } from '../../services/logbook/water/nextRetest';
import type { ParameterState } from '../../services/logbook/water/parameterStates';
import type { DashboardSnapshot } from './snapshot';

function formatExpectation(
  { parameter, measured, expected }: ParameterState,
  format: Formatter,
): string | undefined {
  if (!measured || !expected) return undefined;
  return format.t('dashboard.reading.expected', {
    measured: format.formatReading(parameter, measured.value),
    expected: format.formatEstimate(parameter, expected.value),
  });
}

function formatGuidanceLine(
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

/** The sentences under a parameter's range bar or gauge. */
export function formatAdvice(
  snapshot: DashboardSnapshot,
  parameter: Parameter,
  format: Formatter,
): { expectation?: string; guidance?: string } {
  return {
    expectation: formatExpectation(snapshot.assessment.states[parameter], format),
    guidance: formatGuidanceLine(snapshot, parameter, format),
  };
}
