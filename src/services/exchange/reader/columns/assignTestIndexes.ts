// Finds the columns of each test in a sheet that has several tests in one row.
import { splitWords } from '../cells/words';
import { type Column, findColumn, isParameterRole } from './column';
import type { CandidateColumn } from './listColumns';
import { MATCH_RANKS } from './matchHeader';
import { PERIOD_WORDS } from './vocabulary';

/** -1 if the title names no period. */
function findPeriodIndex({ title }: Column): number {
  const words = splitWords(title);
  return PERIOD_WORDS.findLastIndex((periodWords) => words.some((word) => periodWords.has(word)));
}

/** For "pH AM, pH PM, TA". A column without a period belongs to the first test. */
function listIndexesByPeriod(columns: readonly Column[]): number[] | undefined {
  const indexes = columns.map((column) => Math.max(0, findPeriodIndex(column)));
  const hasSeveralPeriods = columns.some(
    ({ role }, index) =>
      isParameterRole(role) &&
      indexes[index] !== indexes[columns.findIndex((other) => other.role === role)],
  );
  return hasSeveralPeriods ? indexes : undefined;
}

/** For "Time, pH, Time, pH". If the date's title repeats too, these are tables side by side. */
function listIndexesByRepetition(columns: readonly Column[]): number[] | undefined {
  const listByTitle = (title: string | undefined): Column[] =>
    columns.filter((column) => column.title === title);
  const timeColumnCount = listByTitle(findColumn(columns, 'time')?.title).length;
  const dateColumnCount = listByTitle(findColumn(columns, 'date')?.title).length;
  if (timeColumnCount < 2 || dateColumnCount > 1) return undefined;
  return columns.map((column) => listByTitle(column.title).indexOf(column));
}

/** Sets each column's `testIndex`, and restores the outranked time columns of the later tests. */
export function assignTestIndexes(columns: CandidateColumn[]): CandidateColumn[] {
  const testIndexes = listIndexesByPeriod(columns) ?? listIndexesByRepetition(columns);
  return columns.map((column, index) => {
    const testIndex = testIndexes?.[index] ?? 0;
    const isLaterTime =
      testIndex > 0 && column.headerRole === 'time' && column.rank === MATCH_RANKS.none;
    return { ...column, testIndex, role: isLaterTime ? 'time' : column.role };
  });
}
