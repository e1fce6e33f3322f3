import { DAY_MS } from '../../../logbook/time';
import { parseDayNumber } from '../cells/parseDate';
import { parseUnit } from '../cells/sourceUnits';
import { isBlankCell, splitWords } from '../cells/words';
import { type Column, findColumn, isDataColumn } from '../columns/column';
import { HEADER_SCORES, isUnitRow, scoreHeader } from '../table/findHeader';
import { getCell, normalizeName, type Row, type Table } from '../table/row';
import type { DatedRow } from './readTimestamps';
import type { ReportSkip, SkipReason } from './skippedCell';

/** The first word of a row that summarizes the log or states its targets. */
const SUMMARY_WORD_PATTERN =
  /^((sub|grand)?tota(l|ls|les|ux)|grand|sum|suma|somme|count|average|averages|avg|mean|median|media|promedio|moyennes?|m(in|ax)(i|imum|imo)?|targets?|goal|ideal|range|rango|objetivo|objectif|cible|recommended)$/;

function isSummaryRow(row: Row, dateCell: string): boolean {
  const label = dateCell || (row.cells.find((cell) => cell !== '') ?? '');
  return SUMMARY_WORD_PATTERN.test(splitWords(label)[0] ?? '');
}

function getUndatedReason(dateCell: string): SkipReason {
  if (dateCell === '') return 'missingDate';
  return parseDayNumber(dateCell) === undefined ? 'unreadableDate' : 'missingMonth';
}

/**
 * True if an unquoted separator, such as a decimal comma, has moved cells under the wrong titles.
 * Separators inside a final note are harmless.
 */
function hasShiftedCells({ cells }: Row, columnCount: number, endsWithNote: boolean): boolean {
  if (cells.length <= columnCount) return false;
  const extraCells = cells.slice(endsWithNote ? columnCount - 1 : columnCount);
  const isNoteText = endsWithNote && /[^\d\s.]/.test(extraCells[0] ?? '');
  return !isNoteText && extraCells.some((cell) => cell !== '');
}

/**
 * Returns a function, to be called in the file's order, that tells whether a row is a dated entry.
 * It reports every other row that holds data. Totals, repeated headers and captions hold none.
 */
export function createRowFilter(
  { headerRow, titleParts }: Table,
  columns: readonly Column[],
  now: number,
  reportSkip: ReportSkip,
): (datedRow: DatedRow) => boolean {
  const dateIndex = findColumn(columns, 'date')?.index;
  const columnCount = titleParts.length;
  const endsWithNote = columns.some(
    ({ role, index }) => role === 'note' && index === columnCount - 1,
  );
  const dataColumns = columns.filter(isDataColumn);
  const names = headerRow.cells.map(normalizeName);
  let isInOtherTable = false;
  let repeatedHeaderNumber: number | undefined;

  function hasData(row: Row): boolean {
    return (
      row.cells.length > 1 && dataColumns.some(({ index }) => !isBlankCell(getCell(row, index)))
    );
  }

  function isOtherHeader(row: Row): boolean {
    const movedNames = row.cells
      .map(normalizeName)
      .filter((name, index) => name !== '' && name !== names[index] && names.includes(name));
    return movedNames.length >= 2 || scoreHeader(row) >= HEADER_SCORES.dateAndOtherName;
  }

  function hasOtherUnits({ cells }: Row): boolean {
    return cells.some((cell, index) => parseUnit(cell) && !titleParts[index]?.includes(cell));
  }

  function inspectUndatedRow(row: Row): void {
    const dateCell = getCell(row, dateIndex);
    if (row.cells.join() === headerRow.cells.join()) {
      isInOtherTable = false;
      repeatedHeaderNumber = row.number;
    } else if (row.number - 1 === repeatedHeaderNumber && isUnitRow(row)) {
      isInOtherTable = hasOtherUnits(row);
    } else if (isOtherHeader(row)) {
      isInOtherTable = true;
    } else if (hasData(row) && !isSummaryRow(row, dateCell)) {
      reportSkip(row, getUndatedReason(dateCell), dateCell);
    }
  }

  function findSkipReason(row: Row, at: number): SkipReason | undefined {
    if (isInOtherTable) return 'otherTable';
    if (row.hasExtraCells || hasShiftedCells(row, columnCount, endsWithNote)) return 'extraCells';
    // A day's margin covers today's rows without a time, and other time zones.
    return at > now + DAY_MS ? 'futureDate' : undefined;
  }

  return ({ row, timestamp }) => {
    if (!timestamp) {
      inspectUndatedRow(row);
      return false;
    }
    const reason = findSkipReason(row, timestamp.at);
    if (reason) reportSkip(row, reason, getCell(row, dateIndex));
    return reason === undefined;
  };
}
