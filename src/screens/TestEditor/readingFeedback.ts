import type { MeasuredParameter, Readings } from '../../services/chemistry/parameters';
import {
  checkReading,
  type ReadingContext,
} from '../../services/chemistry/plausibility/checkReading';
import type { Formatter } from '../../services/i18n/formatter';
import { formatReadingIssue } from '../../services/i18n/readingIssueText';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import { parseReading } from './readingInput';
import { listFilledParameters, parseReadings, type ReadingInputs } from './testForm';

/** Only primitives, so that a memoized row can take it as props. Values are in storage units. */
export interface ReadingFeedback {
  value?: number;
  /** Blocks saving. */
  error?: string;
  /** Requires confirmation before saving. */
  warning?: string;
  likelyValue?: number;
}

export function getReadingFeedback(
  parameter: MeasuredParameter,
  input: ReadingInput,
  context: ReadingContext,
  format: Formatter,
): ReadingFeedback {
  const { value, error, rejectedValue } = parseReading(parameter, input, format);
  const typedValue = value ?? rejectedValue;
  if (typedValue === undefined || input.confirmedValue !== null) return { value, error };

  const issue = checkReading(parameter, typedValue, context);
  if (issue && !error && input.sampleSizeMl !== null) {
    // A drop count has no decimal mark or unit to correct.
    return { value, warning: format.t('testEditor.drops.unlikely') };
  }
  const warning = issue && !error ? formatReadingIssue(parameter, issue, format) : undefined;
  return { value, error, warning, likelyValue: issue?.likelyValue };
}

export interface ReadingWarning {
  parameter: MeasuredParameter;
  value: number;
  message: string;
  likelyValue?: number;
}

/** The first unlikely reading that the user has not confirmed. */
export function findReadingWarning(
  inputs: ReadingInputs,
  previousValues: Readings,
  format: Formatter,
): ReadingWarning | undefined {
  const context = {
    units: format.units,
    testValues: parseReadings(inputs, format),
    previousValues,
  };
  for (const parameter of listFilledParameters(inputs)) {
    const feedback = getReadingFeedback(parameter, inputs[parameter], context, format);
    const { value, warning, likelyValue } = feedback;
    if (warning && value !== undefined) return { parameter, value, message: warning, likelyValue };
  }
  return undefined;
}
