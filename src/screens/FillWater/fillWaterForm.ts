import { z } from 'zod';

import type { Readings } from '../../services/chemistry/parameters';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule } from '../../services/i18n/numberRules';
import { createOptionalNumberSchema } from '../../services/i18n/numberSchema';
import { resolveTypedReading } from '../../services/i18n/readingInput';

/** The parameters that apply to tap and well water. */
export const FILL_WATER_PARAMETERS = [
  'ph',
  'ta',
  'ch',
  'salt',
  'tds',
  'phosphate',
  'copper',
  'nitrate',
] as const;

export type FillWaterFormValues = Record<string, string>;

export function getInitialValues(fillWater: Readings, format: Formatter): FillWaterFormValues {
  return Object.fromEntries(
    FILL_WATER_PARAMETERS.map((parameter) => {
      const value = fillWater[parameter];
      return [parameter, value === undefined ? '' : format.formatReadingInput(parameter, value)];
    }),
  );
}

/** A blank field is an absent key in the output. */
export function createFillWaterSchema(
  fillWater: Readings,
  format: Formatter,
): z.ZodType<Readings, FillWaterFormValues> {
  const shape = Object.fromEntries(
    FILL_WATER_PARAMETERS.map((parameter) => [
      parameter,
      createOptionalNumberSchema(getReadingRule(parameter, format.units), format),
    ]),
  );
  return z.object(shape).transform((typedValues) => {
    const readings: Readings = {};
    for (const parameter of FILL_WATER_PARAMETERS) {
      const value = typedValues[parameter];
      if (typeof value !== 'number') continue;
      readings[parameter] = resolveTypedReading(parameter, value, [fillWater[parameter]], format);
    }
    return readings;
  });
}
