import { z } from 'zod';

import type { Parameter } from '../../services/chemistry/parameters';
import type { Target } from '../../services/chemistry/targets/resolveTargets';
import type { TargetRange } from '../../services/chemistry/targets/targetRange';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule } from '../../services/i18n/numberRules';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import { resolveTypedReading } from '../../services/i18n/readingInput';

export const BOUNDS = ['min', 'ideal', 'max'] as const;

export type TargetFormValues = { enabled: boolean } & Record<keyof TargetRange, string>;
export type TargetFormOutput = { enabled: boolean } & TargetRange;

export function getInitialValues(
  parameter: Parameter,
  { enabled, min, ideal, max }: Target,
  format: Formatter,
): TargetFormValues {
  return {
    enabled,
    min: format.formatReadingInput(parameter, min),
    ideal: format.formatReadingInput(parameter, ideal),
    max: format.formatReadingInput(parameter, max),
  };
}

export function createTargetFormSchema(
  parameter: Parameter,
  target: TargetRange,
  format: Formatter,
): z.ZodType<TargetFormOutput, TargetFormValues> {
  const storedValues = BOUNDS.map((bound) => target[bound]);
  const boundSchema = createNumberSchema(getReadingRule(parameter, format.units), format).transform(
    (value) => resolveTypedReading(parameter, value, storedValues, format),
  );
  return z
    .object({ enabled: z.boolean(), min: boundSchema, ideal: boundSchema, max: boundSchema })
    .refine(({ min, max }) => min <= max, {
      path: ['max'],
      error: format.t('targets.maxBelowMin'),
      abort: true,
    })
    .refine(({ min, ideal, max }) => min <= ideal && ideal <= max, {
      path: ['ideal'],
      error: format.t('targets.idealOutsideRange'),
    });
}
