import { type MeasuredParameter, PARAMETER_DEFINITIONS } from '../../services/chemistry/parameters';
import { getPpmPerDrop, type SampleSizeMl, TITRATIONS } from '../../services/chemistry/testKits';
import { convertToStoredValue } from '../../services/chemistry/unitPreferences';
import { trimFloatError } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule } from '../../services/i18n/numberRules';
import { formatInterpretation, formatNumberError } from '../../services/i18n/numberSchema';
import { validateNumber } from '../../services/i18n/parseNumber';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';

const MAX_TYPED_LENGTH = 7;

export const BLANK_INPUT: ReadingInput = {
  text: '',
  sampleSizeMl: null,
  offScale: null,
  confirmedValue: null,
};

/** Values are in storage units. A blank input has no property set. */
interface ParsedReading {
  value?: number;
  error?: string;
  /** The number behind an out-of-range `error`. */
  rejectedValue?: number;
}

export function createConfirmedInput(
  parameter: MeasuredParameter,
  value: number,
  format: Formatter,
): ReadingInput {
  return {
    ...BLANK_INPUT,
    text: format.formatReadingInput(parameter, value),
    confirmedValue: value,
  };
}

/** The sample size for new input, or null unless `parameter` is being entered in drops. */
export function getSampleSize(
  parameter: MeasuredParameter,
  { method, sampleSizesMl }: TestEntrySettings,
): SampleSizeMl | null {
  const titration = TITRATIONS[parameter];
  return method === 'drops' && titration ? sampleSizesMl[titration.sample] : null;
}

/** Appends a digit or a decimal mark, unless that would make `text` invalid or too long. */
export function appendCharacter(text: string, character: string): string {
  if (text.length >= MAX_TYPED_LENGTH) return text;
  if (/\d/.test(character)) return text + character;
  if (/[.,]/.test(text)) return text;
  return /\d/.test(text) ? text + character : `${text}0${character}`;
}

function parseDropCount(
  parameter: MeasuredParameter,
  text: string,
  ppmPerDrop: number,
  { t }: Formatter,
): ParsedReading {
  const maxCount = Math.floor(PARAMETER_DEFINITIONS[parameter].possibleRange.max / ppmPerDrop);
  return /^\d+$/.test(text.trim()) && Number(text) <= maxCount
    ? { value: trimFloatError(Number(text) * ppmPerDrop) }
    : { error: t('testEditor.drops.invalid', { max: maxCount }) };
}

export function parseReading(
  parameter: MeasuredParameter,
  { text, sampleSizeMl, confirmedValue }: ReadingInput,
  format: Formatter,
): ParsedReading {
  if (text.trim() === '') return {};
  if (confirmedValue !== null) return { value: confirmedValue };
  if (sampleSizeMl !== null) {
    return parseDropCount(parameter, text, getPpmPerDrop(parameter, sampleSizeMl), format);
  }

  const rule = getReadingRule(parameter, format.units);
  const result = validateNumber(text, rule);
  const value =
    'value' in result ? convertToStoredValue(parameter, result.value, format.units) : undefined;
  return result.kind === 'number'
    ? { value }
    : { error: formatNumberError(result, rule, format), rejectedValue: value };
}

/** Describes the parsed value. Undefined when `input.text` already shows it. */
export function formatInputInterpretation(
  parameter: MeasuredParameter,
  input: ReadingInput,
  format: Formatter,
): string | undefined {
  const { t, formatReadingWithUnit } = format;
  const { text, sampleSizeMl, offScale } = input;
  const { value } = parseReading(parameter, input, format);

  function formatValue(exactValue: number): string {
    const reading = formatReadingWithUnit(parameter, exactValue);
    return offScale ? `${reading} ${t(`testEditor.offScale.${offScale}`)}` : reading;
  }

  if (sampleSizeMl !== null) {
    return t('testEditor.drops.result', {
      count: value === undefined ? 1 : Number(text),
      sample: format.formatAmount({ amount: sampleSizeMl, unit: 'ml' }),
      value: formatValue(value ?? getPpmPerDrop(parameter, sampleSizeMl)),
    });
  }
  if (value === undefined) return undefined;
  if (offScale) return formatValue(value);
  return formatInterpretation(text, getReadingRule(parameter, format.units), format);
}
