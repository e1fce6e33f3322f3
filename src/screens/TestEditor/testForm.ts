import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Readings,
} from '../../services/chemistry/parameters';
import { resolveTargets } from '../../services/chemistry/targets/resolveTargets';
import type { Formatter } from '../../services/i18n/formatter';
import {
  type EntryDetails,
  entryDetailsSchema,
  getEntryDetails,
} from '../../services/logbook/entryDetails';
import type { Entry, WaterTest } from '../../services/logbook/records/entries';
import type { Pool } from '../../services/logbook/records/pool';
import { type ReadingInput, readingInputSchema } from '../../services/logbook/records/testDraft';
import { BLANK_INPUT, createConfirmedInput, parseReading } from './readingInput';

export type ReadingInputs = Record<MeasuredParameter, ReadingInput>;

export interface TestFormValues {
  readings: ReadingInputs;
  details: EntryDetails;
}

export type TestForm = UseFormReturn<TestFormValues>;

export function getInitialValues(
  poolId: string,
  test: WaterTest | undefined,
  format: Formatter,
): TestFormValues {
  const readings = {} as ReadingInputs;
  for (const parameter of MEASURED_PARAMETERS) {
    const value = test?.values[parameter];
    const input =
      value === undefined ? BLANK_INPUT : createConfirmedInput(parameter, value, format);
    readings[parameter] = { ...input, offScale: test?.offScale?.[parameter] ?? null };
  }
  return { readings, details: getEntryDetails(poolId, test) };
}

export function listFilledParameters(inputs: ReadingInputs): MeasuredParameter[] {
  return MEASURED_PARAMETERS.filter((parameter) => inputs[parameter].text.trim() !== '');
}

/** Removes duplicates and sorts into testing order. */
export function sortParameters(parameters: readonly MeasuredParameter[]): MeasuredParameter[] {
  return MEASURED_PARAMETERS.filter((parameter) => parameters.includes(parameter));
}

/** Never empty, so that the form always has a row. */
export function listEnabledParameters(pool: Pool): MeasuredParameter[] {
  const targets = resolveTargets(pool, undefined);
  const parameters = MEASURED_PARAMETERS.filter((parameter) => targets[parameter].enabled);
  return parameters.length > 0 ? parameters : ['ph'];
}

/** The valid inputs, in storage units. */
export function parseReadings(inputs: ReadingInputs, format: Formatter): Readings {
  const values: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const { value } = parseReading(parameter, inputs[parameter], format);
    if (value !== undefined) values[parameter] = value;
  }
  return values;
}

/** An empty test is reported on the first of `shownParameters`. */
export function createTestFormSchema(
  shownParameters: readonly MeasuredParameter[],
  format: Formatter,
): z.ZodType<TestFormValues, TestFormValues> {
  const readingsSchema = z
    .record(z.enum(MEASURED_PARAMETERS), readingInputSchema)
    .superRefine((inputs, context) => {
      const filledParameters = listFilledParameters(inputs);
      if (filledParameters.length === 0) {
        const message = format.t('testEditor.empty');
        context.addIssue({ code: 'custom', path: shownParameters.slice(0, 1), message });
      }
      for (const parameter of filledParameters) {
        const { error } = parseReading(parameter, inputs[parameter], format);
        if (error) context.addIssue({ code: 'custom', path: [parameter], message: error });
      }
    });
  return z.object({ readings: readingsSchema, details: entryDetailsSchema });
}

export function createWaterTest(entry: Entry, inputs: ReadingInputs, format: Formatter): WaterTest {
  const test: WaterTest = { ...entry, values: parseReadings(inputs, format) };
  for (const parameter of listFilledParameters(inputs)) {
    const { offScale } = inputs[parameter];
    if (offScale) test.offScale = { ...test.offScale, [parameter]: offScale };
  }
  return test;
}
