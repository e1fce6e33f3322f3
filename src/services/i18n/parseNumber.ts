import { isInRange, type NumberRange } from '../chemistry/parameters';

export type ParsedNumber =
  | { kind: 'blank' }
  | { kind: 'invalid' }
  | { kind: 'number'; value: number }
  /** One separator before exactly three digits: "3,200" is 3.2 or 3200. */
  | { kind: 'ambiguous'; asDecimal: number; asGrouped: number };

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d*))?$/,
  /^()[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

/** Accepts a decimal comma or point in every language, because keyboards follow the device's. */
export function parseNumber(text: string): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') return { kind: 'blank' };
  const sign = /^[-−]/.test(trimmedText) ? -1 : 1;
  const unsignedText = trimmedText.replace(/^[-−+]/, '');

  if (AMBIGUOUS_PATTERN.test(unsignedText)) {
    return {
      kind: 'ambiguous',
      asDecimal: sign * Number(unsignedText.replace(',', '.')),
      asGrouped: sign * Number(unsignedText.replace(/[.,]/, '')),
    };
  }
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(unsignedText);
    if (!match) continue;
    const [, integerPart = '', fractionDigits = ''] = match;
    const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
    if (!Number.isFinite(magnitude)) break;
    return { kind: 'number', value: magnitude === 0 ? 0 : sign * magnitude };
  }
  return { kind: 'invalid' };
}

/** What one field accepts, in the unit that the user types. */
export interface NumberRule extends NumberRange {
  isMinExclusive?: boolean;
  /** Resolves ambiguous input when both interpretations are within min and max. */
  likelyRange?: NumberRange;
}

export type ValidatedNumber = ParsedNumber | { kind: 'outOfRange'; value: number };

function isAllowed(value: number, rule: NumberRule): boolean {
  return isInRange(value, rule) && !(rule.isMinExclusive && value === rule.min);
}

/** Parses `text` and checks it against `rule`. It stays ambiguous unless only one value fits. */
export function validateNumber(text: string, rule: NumberRule): ValidatedNumber {
  const parsed = parseNumber(text);
  if (parsed.kind === 'blank' || parsed.kind === 'invalid') return parsed;
  if (parsed.kind === 'number') {
    return isAllowed(parsed.value, rule) ? parsed : { kind: 'outOfRange', value: parsed.value };
  }

  const allowedValues = [parsed.asDecimal, parsed.asGrouped].filter((value) =>
    isAllowed(value, rule),
  );
  if (allowedValues.length === 0) return { kind: 'outOfRange', value: parsed.asDecimal };
  const candidates =
    allowedValues.length === 1
      ? allowedValues
      : allowedValues.filter((value) => isInRange(value, rule.likelyRange ?? rule));
  const [value] = candidates;
  return value !== undefined && candidates.length === 1 ? { kind: 'number', value } : parsed;
}

/** The value of `text`, or undefined unless it is a number that `rule` accepts. */
export function getValidNumber(text: string, rule: NumberRule): number | undefined {
  const result = validateNumber(text, rule);
  return result.kind === 'number' ? result.value : undefined;
}
