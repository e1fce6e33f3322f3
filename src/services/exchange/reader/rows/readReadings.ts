import { memoize } from '../../memoize';
import { parseReading, type Reading } from '../cells/parseReading';
import { type Column, createRowLabelGetter, getCellWithUnit } from '../columns/column';
import type { Row } from '../table/row';
import type { ReportSkip } from './skippedCell';

/** Two columns may give one reading in two units, each rounded: 28 °C and 82 °F. */
const SAME_READING_TOLERANCE = 0.02;

function isSameReading(left: Reading, right: Reading): boolean {
  const tolerance = left.parameter === 'ph' ? 0 : SAME_READING_TOLERANCE;
  return Math.abs(left.value - right.value) <= Math.abs(left.value) * tolerance;
}

/** Returns a function that lists a row's readings, with at most one for each parameter. */
export function createReadingsReader(
  columns: readonly Column[],
  reportSkip: ReportSkip,
): (row: Row) => Reading[] {
  const getRowLabel = createRowLabelGetter(columns);
  const parsers = columns.flatMap((column) => {
    const { reading: format } = column;
    return format
      ? { column, parseCell: memoize((cell: string) => parseReading(cell, format)) }
      : [];
  });

  return (row) => {
    const rowLabel = getRowLabel(row);
    const readings: Reading[] = [];
    for (const { column, parseCell } of parsers) {
      if (column.rowLabel !== undefined && column.rowLabel !== rowLabel) continue;
      const cell = getCellWithUnit(row, column);
      if (cell === '') continue;
      const result = parseCell(cell);
      if (typeof result === 'string') {
        reportSkip(row, result, cell, column);
        continue;
      }
      const earlier = readings.find(({ parameter }) => parameter === result.parameter);
      if (!earlier) readings.push(result);
      else if (!isSameReading(earlier, result)) reportSkip(row, 'repeatedParameter', cell, column);
    }
    return readings;
  };
}
