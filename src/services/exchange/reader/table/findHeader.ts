import { parseCaption } from '../cells/parseCaption';
import { parseUnit } from '../cells/sourceUnits';
import { isBlankCell } from '../cells/words';
import { isParameterRole } from '../columns/column';
import { matchHeader } from '../columns/matchHeader';
import { getCell, type Row, type Table } from './row';

/** How much a row looks like a header. */
export const HEADER_SCORES = {
  none: 0,
  oneName: 1,
  severalNames: 2,
  dateAndOtherName: 3,
  dateAndReadings: 4,
};

const NUMERIC_CELL_PATTERN = /^[-+]?\d[\d\s.,:/-]*$/;
/** A digit that is not part of a formula such as CaCO3. */
const NUMBER_PATTERN = /(^|[^a-z\d])\d/i;

export function scoreHeader({ cells }: Row): number {
  const numericCount = cells.filter((cell) => NUMERIC_CELL_PATTERN.test(cell)).length;
  const roles = cells
    .filter((cell) => /[a-z]/i.test(cell))
    .map((cell) => matchHeader([cell]).role)
    .filter((role) => role !== 'ignored');
  if (roles.length <= numericCount) return HEADER_SCORES.none;
  if (roles.length === 1) return HEADER_SCORES.oneName;
  if (!roles.includes('date')) return HEADER_SCORES.severalNames;
  const hasReadings = roles.some((role) => role === 'value' || isParameterRole(role));
  return hasReadings ? HEADER_SCORES.dateAndReadings : HEADER_SCORES.dateAndOtherName;
}

/** The first of the rows that look most like a header. */
export function findHeaderRow(rows: readonly Row[]): { headerRow?: Row; score: number } {
  let best: ReturnType<typeof findHeaderRow> = { score: HEADER_SCORES.none };
  for (const row of rows) {
    const score = row.cells.length > 1 ? scoreHeader(row) : HEADER_SCORES.none;
    if (score > best.score) best = { headerRow: row, score };
    if (score === HEADER_SCORES.dateAndReadings) break;
  }
  return best;
}

function hasOnlyLabels(row: Row): boolean {
  return !row.cells.some((cell) => NUMBER_PATTERN.test(cell));
}

/** Group names over the column names, as opposed to a title or a "Name: value" line. */
function isGroupRow(row: Row): boolean {
  const hasLaterCells = row.cells.slice(1).some((cell) => cell !== '');
  return hasLaterCells && hasOnlyLabels(row) && !/[:=#]/.test(getCell(row, 0));
}

export function isUnitRow(row: Row): boolean {
  return hasOnlyLabels(row) && row.cells.some((cell) => parseUnit(cell));
}

function isMonthCaption({ cells }: Row): boolean {
  const { monthIndexes, otherWords } = parseCaption(cells.join('\n'));
  return monthIndexes.length > 0 && otherWords.length === 0;
}

/** More names or units directly under the header, or units under a row of targets. */
function findSubheaderRow([first, second]: readonly Row[]): Row | undefined {
  if (first && hasOnlyLabels(first) && !isMonthCaption(first)) return first;
  return second && isUnitRow(second) ? second : undefined;
}

/** A merged cell is saved in its first column only, so it extends over the names under it. */
function listTitleParts(headerRows: readonly Row[]): string[][] {
  const columnCount = Math.max(...headerRows.map((row) => row.cells.length));
  const titleParts = Array.from({ length: columnCount }, (): string[] => []);
  for (const row of headerRows.toReversed()) {
    let groupName = '';
    titleParts.forEach((parts, index) => {
      const cell = getCell(row, index);
      groupName = cell || groupName;
      const part = parts.length > 0 ? groupName : cell;
      if (!isBlankCell(part)) parts.unshift(part);
    });
  }
  return titleParts;
}

/** Splits `rows` at the header, which may have group names above it and units under it. */
export function splitAtHeader(rows: Row[], headerRow: Row): Omit<Table, 'isTransposed'> {
  const headerIndex = rows.findIndex((row) => row.number === headerRow.number);
  const previousRow = rows[headerIndex - 1];
  const laterRows = rows.slice(headerIndex + 1);
  const subheaderRow = findSubheaderRow(laterRows);
  const hasGroupRow = previousRow?.number === headerRow.number - 1 && isGroupRow(previousRow);
  const startIndex = hasGroupRow ? headerIndex - 1 : headerIndex;
  return {
    preamble: rows
      .slice(0, headerIndex)
      .flatMap((row) => row.cells)
      .join('\n'),
    headerRow,
    titleParts: listTitleParts(rows.slice(startIndex, headerIndex + 1).concat(subheaderRow ?? [])),
    rows: laterRows.filter((row) => row !== subheaderRow),
  };
}
