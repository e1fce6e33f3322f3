import { DATE_FORMATS, type DateFormat } from '../../../logbook/records/settings';
import type { ParsedDate } from '../cells/parseDate';
import { type Column, findColumn } from '../columns/column';

export interface DateOrder {
  /** Undefined when the user has to choose. */
  value: DateFormat | undefined;
  /** The orders in which at least one date that depends on the order is valid. */
  options: DateFormat[];
  /** A date of the file that depends on the order. Absent if none does. */
  example?: { text: string; days: ParsedDate['days'] };
}

/** Titles such as "Date (DD/MM/YYYY)" and "Date (jj/mm/aa)". */
const TITLE_HINTS: [DateFormat, RegExp][] = [
  ['ymd', /(yy|aa)\W?mm\W?(dd|jj)/i],
  ['dmy', /\b(dd?|jj)\Wmm?\b/i],
  ['mdy', /\bmm?\W(dd?|jj)\b/i],
];

function findHintedOrder(columns: readonly Column[]): DateFormat | undefined {
  // A date split over columns is joined day first.
  if (findColumn(columns, 'month')) return 'dmy';
  const title = findColumn(columns, 'date')?.title ?? '';
  return TITLE_HINTS.find(([, pattern]) => pattern.test(title))?.[0];
}

function listDays(dates: readonly ParsedDate[], order: DateFormat): number[] {
  return dates.flatMap(({ days }) => days[order] ?? []);
}

function getSpan(days: readonly number[]): number {
  const latest = days.reduce((left, right) => Math.max(left, right), -Infinity);
  return latest - days.reduce((left, right) => Math.min(left, right), Infinity);
}

function hasDifferentDays({ days }: ParsedDate, orders: readonly DateFormat[]): boolean {
  return orders.some((order) => days[order] !== days[orders[0] ?? order]);
}

/** A date that only one order can read settles it, unless another date contradicts that. */
function listPlausibleOrders(dates: readonly ParsedDate[]): DateFormat[] {
  const needsMonthFirst = dates.some(({ days }) => days.mdy && !days.dmy);
  const needsDayFirst = dates.some(({ days }) => days.dmy && !days.mdy);
  const orders: DateFormat[] = [];
  if (needsMonthFirst || !needsDayFirst) orders.push('mdy');
  if (needsDayFirst || !needsMonthFirst) orders.push('dmy');

  // Most dates like 14/06/26 are valid year first too, but then they scatter over decades.
  const yearFirstDays = listDays(dates, 'ymd');
  const isYearFirstPlausible = orders
    .map((order) => listDays(dates, order))
    .every((days) => yearFirstDays.length >= days.length && getSpan(yearFirstDays) < getSpan(days));
  return isYearFirstPlausible ? [...orders, 'ymd'] : orders;
}

/** One field order for the whole file. `datesByText` holds its distinct dates. */
export function resolveDateOrder(
  datesByText: ReadonlyMap<string, ParsedDate>,
  columns: readonly Column[],
): DateOrder {
  const entries = [...datesByText].filter(([, date]) => hasDifferentDays(date, DATE_FORMATS));
  const orders = listPlausibleOrders(entries.map(([, date]) => date));
  const conflicts = entries.filter(([, date]) => hasDifferentDays(date, orders));
  const example =
    conflicts.find(([, { days }]) => orders.every((order) => days[order])) ??
    conflicts[0] ??
    entries[0];
  return {
    value: conflicts.length > 0 ? findHintedOrder(columns) : orders[0],
    options: DATE_FORMATS.filter((order) => entries.some(([, { days }]) => days[order])),
    example: example && { text: example[0], days: example[1].days },
  };
}
