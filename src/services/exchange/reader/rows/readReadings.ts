import { memoize } from '../../memoize';
import { parseReading, type Reading } from '../cells/parseReading';
import { type Column, createRowLabelGetter, findColumn, getCellWithUnit } from '../columns/column';
import type { Row } from '../table/row';
import type { ReportSkip, SkipReason } from './skippedCell';

/** Two columns may give one reading in two units, each rounded: 28 °C and 82 °F. */
const SAME_READING_TOLERANCE = 0.02;

function isSameReading(left: Reading, right: Reading): boolean {
  if (left.parameter !== right.parameter) return false;
  const tolerance = left.parameter === 'ph' ? 0 : SAME_READING_TOLERANCE;
  return Math.abs(left.value - right.value) <= Math.abs(left.value) * tolerance;
}

interface ColumnReader {
  column: Column;
  parseCell: (cell: string) => Reading | SkipReason;
  /** A later column of one parameter may hold a dose or another pool, so it is never imported. */
  isRepeat: boolean;
}

function createColumnReader(column: Column, columns: readonly Column[]): ColumnReader {
  const { reading: format, role, rowLabel } = column;
  return {
    column,
    parseCell: memoize((cell) => (format ? parseReading(cell, format) : 'unknownParameter')),
    isRepeat: rowLabel === undefined && findColumn(columns, role) !== column,
  };
}

/** Returns a function that lists a row's readings. */
export function createReadingsReader(
  columns: readonly Column[],
  reportSkip: ReportSkip,
): (row: Row) => Reading[] {
  const getRowLabel = createRowLabelGetter(columns);
  const readers = columns
    .filter(({ reading, role, rowLabel }) => reading || (rowLabel && role === 'ignored'))
    .map((column) => createColumnReader(column, columns));

  return (row) => {
    const rowLabel = getRowLabel(row);
    const readings: Reading[] = [];
    for (const { column, parseCell, isRepeat } of readers) {
      if (column.rowLabel !== undefined && column.rowLabel !== rowLabel) continue;
      const cell = getCellWithUnit(row, column);
      if (cell === '') continue;
      const result = parseCell(cell);
      if (typeof result === 'string') {
        reportSkip(row, result, cell, column);
      } else if (!isRepeat) {
        readings.push(result);
      } else if (!readings.some((reading) => isSameReading(reading, result))) {
        reportSkip(row, 'repeatedParameter', cell, column);
      }
    }
    return readings;
  };
}
