import { z } from 'zod';

import type { Formatter } from './formatter';
import {
  getValidNumber,
  type NumberRule,
  parseNumber,
  type ValidatedNumber,
  validateNumber,
} from './parseNumber';

/** The translated reason why `result` is not a usable number. */
export function formatNumberError(
  result: Exclude<ValidatedNumber, { kind: 'number' }>,
  rule: NumberRule,
  { t, formatNumber, formatNumberInput }: Formatter,
): string {
  switch (result.kind) {
    case 'blank':
      return t('validation.numberRequired');
    case 'invalid':
      return t('validation.notANumber', { example: formatNumber(7.5) });
    case 'ambiguous':
      return t('validation.ambiguous', {
        grouped: formatNumberInput(result.asGrouped),
        decimal: formatNumberInput(result.asDecimal),
      });
    case 'outOfRange':
      return t(rule.isMinExclusive ? 'validation.aboveAndAtMost' : 'validation.between', {
        min: formatNumber(rule.min),
        max: formatNumber(rule.max),
      });
  }
}

/** Form text to a number. */
export function createNumberSchema(rule: NumberRule, format: Formatter): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = validateNumber(text, rule);
    if (result.kind === 'number') return result.value;
    context.addIssue({ code: 'custom', message: formatNumberError(result, rule, format) });
    return z.NEVER;
  });
}

/** Form text to a number, or to null when it is blank. */
export function createOptionalNumberSchema(
  rule: NumberRule,
  format: Formatter,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createNumberSchema(rule, format).nullable());
}

/** "Read as 3200" when `rule` resolved ambiguous text, so that none is accepted silently. */
export function formatInterpretation(
  text: string,
  rule: NumberRule,
  format: Formatter,
): string | undefined {
  const value = getValidNumber(text, rule);
  if (value === undefined || parseNumber(text).kind !== 'ambiguous') return undefined;
  return format.t('validation.readAs', { value: format.formatNumberInput(value) });
}
