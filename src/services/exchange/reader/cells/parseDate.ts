import { isExists } from 'date-fns/isExists';

import type { DateFormat } from '../../../logbook/records/settings';
import { DAY_MS } from '../../../logbook/time';
import { convertDayFraction, type TimeOfDay } from './parseTime';
import { splitWords } from './words';

export interface ParsedDate {
  /** UTC midnight in epoch ms, for each field order in which the text is a valid date. */
  days: Partial<Record<DateFormat, number>>;
  /** Without a year, `days` lie in PLACEHOLDER_YEAR. */
  hasYear: boolean;
  /** The time that a serial or epoch number carries. */
  time?: TimeOfDay;
}

/** A leap year, so that 29 February is valid. */
const PLACEHOLDER_YEAR = '2024';
const MAX_DATE_LENGTH = 60;
const EARLIEST_YEAR = 1980;
const EARLIEST_DAY = Date.UTC(EARLIEST_YEAR, 0);
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const DAY_OR_MONTH_PATTERN = /^\d\d?$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,](\d+))?$/;
const EPOCH_PATTERN = /^(\d{10})(?:(\d{3})|\.\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_START_PATTERN =
  /[\sT_@,]\d{1,2}(?::\d|\.\d\d$|\s?h(?![a-z])|(?:\.\d\d)?\s?[ap]\.?\s?m\b)/i;
const TIME_FIRST_PATTERN = /^(\d{1,2}:[\d:]+(?:\s?[ap]m)?)[\s,]+(\S.*)$/i;

/** English, Spanish and French, as people abbreviate them. date-fns takes one spelling each. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^mar(ch|s|zo)?$/,
  /^a[pbv]r/,
  /^ma(y|yo|i)$/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^oct/,
  /^nov/,
  /^d[ei]c/,
];

/** Weekdays, ordinal suffixes and connectives. "mar" is handled apart, as it is also March. */
const IGNORED_WORD_PATTERN =
  /^((mon|tue|wed|thu|fri|sat|sun|lun|mard|mart|mer|mie|jeu|jue|ven|vie|sam|sab|dim|dom)[a-z]*|st|nd|rd|th|er|of|the|at|a|de|del|le|las?|deg)$/;

export function findMonthIndex(word: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word));
}

function splitFields(text: string): string[] {
  const spacedText = text.replace(COMPACT_PATTERN, '$1 $2 $3').replace(/\d+/g, ' $& ');
  const fields = splitWords(spacedText).filter((word) => !IGNORED_WORD_PATTERN.test(word));
  const otherFields = fields.slice(1);
  const startsWithTuesday =
    fields[0] === 'mar' &&
    (otherFields.length === 3 || otherFields.some((field) => findMonthIndex(field) >= 0));
  return startsWithTuesday ? otherFields : fields;
}

/** A two-digit year is the first such year from EARLIEST_YEAR on. */
function parseYear(field: string): number {
  if (/^\d{4}$/.test(field)) return Number(field);
  if (!/^\d\d$/.test(field)) return NaN;
  const year = 1900 + Number(field);
  return year < EARLIEST_YEAR ? year + 100 : year;
}

function parseDay(yearField: string, monthField: string, dayField: string): number | undefined {
  const year = parseYear(yearField);
  const monthIndex = DAY_OR_MONTH_PATTERN.test(monthField)
    ? Number(monthField) - 1
    : findMonthIndex(monthField);
  const day = DAY_OR_MONTH_PATTERN.test(dayField) ? Number(dayField) : NaN;
  const isValid = year >= EARLIEST_YEAR && isExists(year, monthIndex, day);
  return isValid ? Date.UTC(year, monthIndex, day) : undefined;
}

function createFixedDays(day: number | undefined): ParsedDate['days'] {
  return { mdy: day, dmy: day, ymd: day };
}

function parseFields(fields: string[]): ParsedDate['days'] {
  const [first = '', second = '', last = ''] = fields;
  if (/^\d{4}$/.test(first)) return createFixedDays(parseDay(first, second, last));
  if (findMonthIndex(first) >= 0) return createFixedDays(parseDay(last, first, second));
  if (findMonthIndex(second) >= 0) return createFixedDays(parseDay(last, second, first));
  return {
    mdy: parseDay(last, first, second),
    dmy: parseDay(last, second, first),
    ymd: last.length === 2 ? parseDay(first, second, last) : undefined,
  };
}

/** A spreadsheet's serial day number, or Unix time in seconds or ms. */
function parseDateNumber(text: string): ParsedDate | undefined {
  const [, serial, fractionDigits = '0'] = SERIAL_PATTERN.exec(text) ?? [];
  const serialDay = SERIAL_EPOCH + Number(serial) * DAY_MS;
  if (serialDay >= EARLIEST_DAY) {
    const time = Number(fractionDigits) > 0 ? convertDayFraction(fractionDigits) : undefined;
    return { days: createFixedDays(serialDay), hasYear: true, time };
  }
  const [, seconds, ms = '000'] = EPOCH_PATTERN.exec(text) ?? [];
  const instant = Number(`${seconds}${ms}`);
  if (seconds === undefined || instant < EARLIEST_DAY) return undefined;
  const time: TimeOfDay = { msSinceMidnight: instant % DAY_MS, offset: 'utc' };
  return { days: createFixedDays(instant - time.msSinceMidnight), hasYear: true, time };
}

/** Reads a date without its time of day: see splitDateTime. */
export function parseDate(text: string): ParsedDate | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const dateNumber = parseDateNumber(text);
  if (dateNumber) return dateNumber;
  const fields = splitFields(text);
  if (fields.length !== 2 && fields.length !== 3) return undefined;
  const hasYear = fields.length === 3;
  const days = parseFields(hasYear ? fields : [...fields, PLACEHOLDER_YEAR]);
  return (days.mdy ?? days.dmy ?? days.ymd) === undefined ? undefined : { days, hasYear };
}

/** Reads a day of the month with no month: "4", "4.0", "4th", "Thu 4" and "mar. 4", a Tuesday. */
export function parseDayNumber(text: string): number | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const [field = '', otherField] = splitFields(text.replace(/^mar\b|[.,]0+$/gi, ''));
  return DAY_OR_MONTH_PATTERN.test(field) && !otherField ? Number(field) : undefined;
}

export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const timeFirstMatch = TIME_FIRST_PATTERN.exec(cell);
  if (timeFirstMatch) {
    const [, timeText = '', dateText = ''] = timeFirstMatch;
    return { dateText, timeText };
  }
  const index = cell.search(TIME_START_PATTERN);
  if (index < 0) return { dateText: cell, timeText: '' };
  return { dateText: cell.slice(0, index), timeText: cell.slice(index + 1) };
}
