import { trimFloatError } from '../../../chemistry/units';
import { parseNumber } from '../../../i18n/parseNumber';
import { type NamedUnit, parseUnit } from './sourceUnits';

export type OffScaleSide = 'below' | 'above';

export interface Quantity {
  /** Two values, the decimal one first, for text such as "3,200". */
  candidates: number[];
  unit?: NamedUnit;
  offScale?: OffScaleSide;
}

const MAX_QUANTITY_LENGTH = 60;

/** Captures a comparison sign, the number, an exponent, a trailing plus and the remaining text. */
const QUANTITY_PATTERN =
  /^['="~≈]*\s*([<>≤≥]?)=?\s*([-−+]?[.,]?\d[\d.,'’ ]*)(?:e([-+]?\d{1,2}))?(\+?)(.*)$/i;

/** Spanish handwriting has 7'4 for 7.4. Before three digits, an apostrophe groups thousands. */
const DECIMAL_APOSTROPHE_PATTERN = /^(\d+)['’](\d{1,2} *)$/;

function getOffScaleSide(sign: string): OffScaleSide | undefined {
  if (sign === '') return undefined;
  return sign === '<' || sign === '≤' ? 'below' : 'above';
}

function listCandidates(numberText: string, exponent: string | undefined): number[] {
  const parsed = parseNumber(numberText.replace(DECIMAL_APOSTROPHE_PATTERN, '$1.$2'));
  if (parsed.kind === 'blank' || parsed.kind === 'invalid') return [];
  const value = parsed.kind === 'number' ? parsed.value : parsed.asDecimal;
  if (exponent !== undefined) return [trimFloatError(value * 10 ** Number(exponent))];
  return parsed.kind === 'number' ? [value] : [value, parsed.asGrouped];
}

/** Reads cells such as "7,2", "<0.5", "10+" and "4.5 g/L". */
export function parseQuantity(cell: string): Quantity | undefined {
  if (cell.length > MAX_QUANTITY_LENGTH) return undefined;
  // NFKC maps full-width digits and no-break spaces to ASCII, but would turn º into a letter.
  const match = QUANTITY_PATTERN.exec(cell.replaceAll('º', '°').normalize('NFKC'));
  if (!match) return undefined;
  const [, comparison, numberText = '', exponent, plus = '', unitText = ''] = match;
  const candidates = listCandidates(numberText, exponent);
  const unit = unitText === '' ? undefined : parseUnit(unitText);
  if (candidates.length === 0 || unit === null) return undefined;
  return { candidates, unit, offScale: getOffScaleSide(comparison || plus) };
}

/** For the columns of the app's own CSV, which never groups digits. */
export function parseUngroupedNumber(cell: string): number | undefined {
  return parseQuantity(cell)?.candidates[0];
}
