import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../services/chemistry/parameters';
import { getDisplayUnit } from '../../services/chemistry/unitPreferences';
import type { Formatter } from '../../services/i18n/formatter';
import type { ReadingInput, TestDraft } from '../../services/logbook/records/testDraft';
import { createTimestamp, MINUTE_MS } from '../../services/logbook/time';
import { BLANK_INPUT, parseReading } from './readingInput';
import { listFilledParameters, type ReadingInputs, type TestFormValues } from './testForm';

/** An older draft keeps its own time, or its readings would count as a retest of later doses. */
const MAX_UNDATED_DRAFT_AGE_MS = 30 * MINUTE_MS;

/** Undefined when the form has no reading and no note. */
export function createDraft(
  { readings: inputs, details }: TestFormValues,
  now: number,
  format: Formatter,
): TestDraft | undefined {
  const filledParameters = listFilledParameters(inputs);
  if (filledParameters.length === 0 && details.note.trim() === '') return undefined;

  const readings: TestDraft['readings'] = {};
  for (const parameter of filledParameters) {
    const input = inputs[parameter];
    const { value = null } = parseReading(parameter, input, format);
    readings[parameter] = { input, value, unit: getDisplayUnit(parameter, format.units) };
  }
  return { readings, details, lastEdit: createTimestamp(now) };
}

function restoreInput(
  parameter: MeasuredParameter,
  draft: TestDraft,
  format: Formatter,
): ReadingInput {
  const reading = draft.readings[parameter];
  if (!reading) return BLANK_INPUT;
  const { input, unit, value } = reading;
  if (input.sampleSizeMl !== null || unit === getDisplayUnit(parameter, format.units)) {
    return {
      ...input,
      text: input.text.replace(/^(-?\d*)[.,](\d*)$/, `$1${format.decimalMark}$2`),
    };
  }
  // Invalid text is dropped, because it could be a valid and different value in the new unit.
  if (value === null) return BLANK_INPUT;
  return { ...input, text: format.formatReadingInput(parameter, value) };
}

export function restoreDraft(draft: TestDraft, now: number, format: Formatter): TestFormValues {
  const readings = {} as ReadingInputs;
  for (const parameter of MEASURED_PARAMETERS) {
    readings[parameter] = restoreInput(parameter, draft, format);
  }
  const hasOldReadings =
    listFilledParameters(readings).length > 0 && now - draft.lastEdit.at > MAX_UNDATED_DRAFT_AGE_MS;
  const timestamp = draft.details.timestamp ?? (hasOldReadings ? draft.lastEdit : null);
  return { readings, details: { ...draft.details, timestamp } };
}
