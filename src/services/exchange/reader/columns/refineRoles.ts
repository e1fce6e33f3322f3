// Corrections to the roles that headers suggest, from the columns' contents and from each other.
import { parseDate, splitDateTime } from '../cells/parseDate';
import { parseQuantity } from '../cells/parseQuantity';
import { parseTime } from '../cells/parseTime';
import { parseUnit } from '../cells/sourceUnits';
import {
  type Column,
  type ColumnRole,
  findColumn,
  isParameterRole,
  OWN_FORMAT_ROLES,
} from './column';
import type { CandidateColumn } from './listColumns';
import { MATCH_RANKS, matchHeader, NO_MATCH } from './matchHeader';

const INSPECTED_SAMPLE_COUNT = 12;

function hasMostly({ samples }: Column, isMatch: (cell: string) => boolean): boolean {
  const cells = samples.slice(0, INSPECTED_SAMPLE_COUNT);
  return cells.length > 0 && cells.filter(isMatch).length >= cells.length / 2;
}

function isQuantity(cell: string): boolean {
  return parseQuantity(cell) !== undefined;
}

function isDate(cell: string): boolean {
  return !isClockTime(cell) && parseDate(splitDateTime(cell).dateText) !== undefined;
}

function isClockTime(cell: string): boolean {
  return /^\d{1,2}:/.test(cell) && parseTime(cell) !== undefined;
}

function hasParameterNames({ samples }: Column): boolean {
  return samples.slice(0, INSPECTED_SAMPLE_COUNT).some((cell) => {
    const { role, rank } = matchHeader([cell]);
    return isParameterRole(role) && rank > MATCH_RANKS.partial;
  });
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
  if ((isReading || role === 'ignored') && hasMostly(column, (cell) => Boolean(parseUnit(cell)))) {
    return { ...column, role: 'unit' };
  }
  if (isReading && rank === MATCH_RANKS.partial && !hasMostly(column, isQuantity)) {
    return { ...column, ...NO_MATCH };
  }
  if (role !== 'date' || hasMostly(column, isDate)) return column;
  return {
    ...column,
    role: hasMostly(column, isClockTime) ? 'time' : role,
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

/** Finds the dates under an unknown or missing title, or under "Time". */
function detectDateColumn(columns: CandidateColumn[]): CandidateColumn[] {
  if (columns.some(({ role, rank }) => role === 'date' && rank > MATCH_RANKS.none)) return columns;
  // A short number such as 7.5 is a valid date without a year, but far more likely a reading.
  const isEvidentDate = (cell: string): boolean =>
    isDate(cell) && (!isQuantity(cell) || /^\d{10}/.test(cell));
  const dateColumn = columns.find(
    (column) => ['time', 'ignored'].includes(column.role) && hasMostly(column, isEvidentDate),
  );
  return assignRole(columns, dateColumn, 'date');
}

/** A file has one reading per row if a column of parameter names accompanies one of values. */
function detectParameterColumn(columns: CandidateColumn[]): CandidateColumn[] {
  if (!findColumn(columns, 'value')) return columns;
  const parameterColumn = columns.find(
    (column) => ['value', 'ignored'].includes(column.role) && hasParameterNames(column),
  );
  if (parameterColumn) return assignRole(columns, parameterColumn, 'parameter');
  return columns.map((column) => (column.role === 'value' ? { ...column, ...NO_MATCH } : column));
}

export function refineRoles(columns: CandidateColumn[]): CandidateColumn[] {
  return detectParameterColumn(
    detectDateColumn(ignoreForeignAdditions(columns).map(refineByContents)),
  );
}
