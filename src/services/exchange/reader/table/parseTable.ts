import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';
import { IMPORT_LIMITS, ImportError } from '../../importError';
import { alignTables } from './alignTables';
import { findHeaderRow, HEADER_SCORES, splitAtHeader } from './findHeader';
import { parseLeadingRows, parseRows } from './parseRows';
import { getCell, type Row, type Table } from './row';

const DELIMITERS = [',', ';', '\t', '|'];

interface Layout extends ReturnType<typeof findHeaderRow> {
  delimiter: string;
  isTransposed: boolean;
}

/** Column `index` as a row. A cell's index in it is its original row number minus one. */
function getColumnAsRow(rows: readonly Row[], index: number): Row {
  const cells = new Array<string>(rows.at(-1)?.number ?? 0).fill('');
  for (const row of rows) cells[row.number - 1] = getCell(row, index);
  return { number: index + 1, cells };
}

function transposeRows(rows: readonly Row[]): Row[] {
  if ((rows.at(-1)?.number ?? 0) > IMPORT_LIMITS.columnCount) {
    throw new ImportError({ kind: 'noHeader' });
  }
  const columnCount = Math.max(...rows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => getColumnAsRow(rows, index));
}

/** Looks for names across a row and, failing that, down the first column. */
function detectLayout(text: string, delimiter: string): Layout {
  const rows = parseLeadingRows(text, delimiter).filter((row) => row.cells.length > 1);
  const rowHeader = findHeaderRow(rows);
  if (rowHeader.score >= HEADER_SCORES.severalNames) {
    return { ...rowHeader, delimiter, isTransposed: false };
  }
  const columnHeader = findHeaderRow([getColumnAsRow(rows, 0)]);
  const isTransposed = columnHeader.score >= HEADER_SCORES.severalNames;
  return { ...(isTransposed ? columnHeader : rowHeader), delimiter, isTransposed };
}

/**
 * The delimiter is the one with the highest header score. Counting separators instead is misled by
 * decimal commas and by titles.
 */
export async function parseTable(text: string, options: TaskOptions): Promise<Table> {
  if (!/\S/.test(text)) throw new ImportError({ kind: 'empty' });
  const { signal } = options;
  const layouts = await mapInSlices(DELIMITERS, (item) => detectLayout(text, item), { signal });
  const { headerRow, delimiter, isTransposed } = layouts.reduce((best, layout) =>
    layout.score > best.score ? layout : best,
  );
  if (!headerRow) throw new ImportError({ kind: 'noHeader' });

  const rows = await parseRows(text, delimiter, options);
  const table = splitAtHeader(isTransposed ? transposeRows(rows) : rows, headerRow);
  if (table.rows.length === 0) throw new ImportError({ kind: 'noRows' });
  return { ...table, rows: await alignTables(table, signal), isTransposed };
}
