export interface Row {
  /** The row's position in the spreadsheet, from 1. */
  number: number;
  /** Trimmed. */
  cells: string[];
  /** True for a row of a later table with cells under none of that table's names. */
  hasExtraCells?: boolean;
}

export interface Table {
  /** The cells above `headerRow`, one on each line. */
  preamble: string;
  /** The row that names the columns. */
  headerRow: Row;
  /** For each column, its non-blank cells in the header rows, from the top. */
  titleParts: string[][];
  /** The non-blank rows under the header. */
  rows: Row[];
  /** True if the file has one test per column, so that `rows` are its columns. */
  isTransposed: boolean;
}

/** For comparing the cells of two headers, whatever their letter case and spacing. */
export function normalizeName(cell: string): string {
  return cell.toLowerCase().replace(/[\s_]+/g, '');
}

/** '' for a missing column or cell. */
export function getCell(row: Row, index: number | undefined): string {
  return index === undefined ? '' : (row.cells[index] ?? '');
}
