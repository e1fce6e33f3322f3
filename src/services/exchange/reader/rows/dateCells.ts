import { parseDate, type ParsedDate, splitDateTime } from '../cells/parseDate';
import { isBlankCell } from '../cells/words';
import { type Column, findColumn } from '../columns/column';
import { getCell, type Row } from '../table/row';
import { createMonthAppender } from './missingMonths';

export interface DateCells {
  row: Row;
  date: ParsedDate | undefined;
  timeText: string;
}

const MERIDIEM_PATTERN = /^[ap]\.? ?m\.?$/i;
/** "PM time", but not "Time (AM/PM)". */
const AFTERNOON_TITLE_PATTERN = /^(?!.*\bam\b).*\bpm\b/i;

/** The time cell, with the "AM" or "PM" of the next cell or of the title. '' if it is blank. */
export function getTimeText(row: Row, timeColumn: Column | undefined): string {
  const cell = getCell(row, timeColumn?.index);
  if (!timeColumn || isBlankCell(cell)) return '';
  if (!/^[\d:.]+$/.test(cell)) return cell;
  const nextCell = getCell(row, timeColumn.index + 1);
  if (MERIDIEM_PATTERN.test(nextCell)) return `${cell} ${nextCell}`;
  return AFTERNOON_TITLE_PATTERN.test(timeColumn.title) ? `${cell} PM` : cell;
}

/**
 * Returns a function, to be called in the file's order, that appends a row's month and year cells
 * to its day. An empty month or year is the one above it.
 */
function createDatePartJoiner(columns: readonly Column[]): (row: Row, dayText: string) => string {
  const partColumns = (['month', 'year'] as const).flatMap(
    (role) => findColumn(columns, role) ?? [],
  );
  let parts: string[] = [];
  return (row, dayText) => {
    if (partColumns.length === 0) return dayText;
    parts = partColumns.map(
      ({ index }, partIndex) => getCell(row, index) || (parts[partIndex] ?? ''),
    );
    return dayText === '' ? '' : [dayText, ...parts].join('/');
  };
}

/** Parses each row's date, and adds each distinct one to `datesByText`. */
export function createDateCellReader(
  preamble: string,
  columns: readonly Column[],
  datesByText: Map<string, ParsedDate>,
): (row: Row) => DateCells {
  const dateIndex = findColumn(columns, 'date')?.index;
  const timeColumn = findColumn(columns, 'time');
  const parameterIndex = findColumn(columns, 'parameter')?.index;
  const joinDateParts = createMonthAppender(preamble, columns) ?? createDatePartJoiner(columns);
  let previousDateCell = '';
  return (row) => {
    // Sheets name a day once, above its further times or parameters.
    const isContinuation =
      getCell(row, timeColumn?.index) !== '' || getCell(row, parameterIndex) !== '';
    const dateCell = getCell(row, dateIndex) || (isContinuation ? previousDateCell : '');
    previousDateCell = dateCell;
    const { dateText: dayText, timeText } = splitDateTime(dateCell);
    const dateText = joinDateParts(row, dayText);
    const date = datesByText.get(dateText) ?? parseDate(dateText);
    // A serial or epoch number with a time is unique to its row, and raises no question.
    if (date && !date.time) datesByText.set(dateText, date);
    return { row, date, timeText: getTimeText(row, timeColumn) || timeText };
  };
}
