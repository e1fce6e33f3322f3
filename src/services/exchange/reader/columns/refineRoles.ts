// Corrections to the roles that headers suggest, from the columns' contents and from each other.
import { parseDate, splitDateTime } from '../cells/parseDate';
import { parseQuantity } from '../cells/parseQuantity';
import { parseTime } from '../cells/parseTime';
import { parseUnit } from '../cells/sourceUnits';
import { splitWords } from '../cells/words';
import {
  type Column,
  type ColumnRole,
  findColumn,
  isDataColumn,
  isParameterRole,
  OWN_FORMAT_ROLES,
} from './column';
import type { CandidateColumn } from './listColumns';
import { MATCH_RANKS, matchHeader, NO_MATCH } from './matchHeader';

const INSPECTED_SAMPLE_COUNT = 12;

function matchesMostSamples({ samples }: Column, isMatch: (cell: string) => boolean): boolean {
  const cells = samples.slice(0, INSPECTED_SAMPLE_COUNT);
  return cells.length > 0 && cells.filter(isMatch).length >= cells.length / 2;
}

function isQuantity(cell: string): boolean {
  return parseQuantity(cell) !== undefined;
}

function isDate(cell: string): boolean {
  return !isClockTime(cell) && parseDate(splitDateTime(cell).dateText) !== undefined;
}

function isDateWithYear(cell: string): boolean {
  return parseDate(splitDateTime(cell).dateText)?.hasYear === true;
}

function isClockTime(cell: string): boolean {
  return /^\d{1,2}:/.test(cell) && parseTime(cell) !== undefined;
}

function countParameterNames({ samples }: Column): number {
  return samples
    .slice(0, INSPECTED_SAMPLE_COUNT)
    .map((cell) => matchHeader([cell]))
    .filter(({ role, rank }) => isParameterRole(role) && rank > MATCH_RANKS.partial).length;
}

function assignRole(
  columns: CandidateColumn[],
  target: CandidateColumn | undefined,
  role: ColumnRole,
): CandidateColumn[] {
  return columns.map((column) =>
    column === target ? { ...column, role, rank: MATCH_RANKS.exact } : column,
  );
}

function refineByContents(column: CandidateColumn): CandidateColumn {
  const { role, rank } = column;
  const isReading = isParameterRole(role);
  if (
    (isReading || role === 'ignored') &&
    matchesMostSamples(column, (cell) => Boolean(parseUnit(cell)))
  ) {
    return { ...column, role: 'unit' };
  }
  if (isReading && rank === MATCH_RANKS.partial && !matchesMostSamples(column, isQuantity)) {
    return { ...column, ...NO_MATCH };
  }
  if (role !== 'date' || matchesMostSamples(column, isDate)) return column;
  // "Day" may hold weekday names.
  if (!column.samples.some((cell) => /\d/.test(cell))) return { ...column, ...NO_MATCH };
  return {
    ...column,
    role: matchesMostSamples(column, isClockTime) ? 'time' : role,
    rank: MATCH_RANKS.none,
  };
}

/** "Chemical" and "Amount" name no known product or strength in another program's file. */
function ignoreForeignAdditions(columns: CandidateColumn[]): CandidateColumn[] {
  if (findColumn(columns, 'itemId')) return columns;
  return columns.map((column) =>
    OWN_FORMAT_ROLES.some((role) => role === column.role) ? { ...column, ...NO_MATCH } : column,
  );
}

/** Finds the dates under a missing, unknown or misleading title, such as "Time". */
function detectDateColumn(columns: CandidateColumn[]): CandidateColumn[] {
  if (columns.some(({ role, rank }) => role === 'date' && rank > MATCH_RANKS.none)) return columns;
  // A short number such as 7.5 is a valid date without a year, but far more likely a reading.
  const isUnambiguousDate = (cell: string): boolean =>
    isDate(cell) && (!isQuantity(cell) || /^\d{10}/.test(cell));
  const dateColumn = columns.find(
    (column) => !isDataColumn(column) && matchesMostSamples(column, isUnambiguousDate),
  );
  return assignRole(columns, dateColumn, 'date');
}

/** "Month" and "Year" count only where they complete the date column. */
function ignoreRedundantDateParts(columns: CandidateColumn[]): CandidateColumn[] {
  const dateColumns = columns.filter(({ role }) => role === 'date');
  const hasDates = (isMatch: (cell: string) => boolean): boolean =>
    dateColumns.some(({ samples }) => samples.some(isMatch));
  const isRedundant = ({ role }: Column): boolean =>
    (role === 'month' && hasDates(isDate)) || (role === 'year' && hasDates(isDateWithYear));
  return columns.map((column) => (isRedundant(column) ? { ...column, ...NO_MATCH } : column));
}

/** The column that names the most parameters, beside one of numeric values. */
function findParameterColumn(columns: CandidateColumn[]): CandidateColumn | undefined {
  const hasValues = columns.some(
    (column) => column.role === 'value' && matchesMostSamples(column, isQuantity),
  );
  // Photometers may log the temperature beside each reading. Any other means a test per row.
  const hasTestPerRow = columns.some(({ role }) => isParameterRole(role) && role !== 'temperature');
  if (!hasValues || hasTestPerRow) return undefined;
  const candidates = columns.filter(({ role }) => role === 'value' || role === 'ignored');
  const nameCounts = candidates.map(countParameterNames);
  const maxNameCount = Math.max(...nameCounts);
  return maxNameCount > 0 ? candidates[nameCounts.indexOf(maxNameCount)] : undefined;
}

function detectReadingPerRow(columns: CandidateColumn[]): CandidateColumn[] {
  const parameterColumn = findParameterColumn(columns);
  const isUnusedValueColumn = (column: Column): boolean =>
    column.role === 'value' && !(parameterColumn && matchesMostSamples(column, isQuantity));
  return assignRole(columns, parameterColumn, 'parameter').map((column) =>
    isUnusedValueColumn(column) ? { ...column, ...NO_MATCH } : column,
  );
}

/** "TAC" is French alkalinity, except beside "FAC", where it is total available chlorine. */
function detectTotalAvailableChlorine(columns: CandidateColumn[]): CandidateColumn[] {
  const findByWord = (word: string): CandidateColumn | undefined =>
    columns.find(({ title, role }) => isParameterRole(role) && splitWords(title).includes(word));
  const tacColumn = findByWord('fac') && findByWord('tac');
  return (tacColumn?.unit ?? 'ppm') === 'ppm' ? assignRole(columns, tacColumn, 'tc') : columns;
}

export function refineRoles(headerColumns: CandidateColumn[]): CandidateColumn[] {
  const columns = ignoreForeignAdditions(headerColumns).map(refineByContents);
  const datedColumns = ignoreRedundantDateParts(detectDateColumn(columns));
  return detectReadingPerRow(detectTotalAvailableChlorine(datedColumns));
}
