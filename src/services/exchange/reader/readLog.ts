import { EMPTY_POOL_LOG, type PoolLog } from '../../logbook/poolLog';
import type { TaskOptions } from '../../scheduling/timeSlicing';
import { createPhaseOptions } from '../taskPhase';
import type { SourceUnit } from './cells/sourceUnits';
import { type Column, type ColumnChoices, findColumn, isDataColumn } from './columns/column';
import { resolveColumns } from './columns/resolveColumns';
import { type ReadContext, readEntries } from './rows/readEntries';
import { type DateChoices, type DateSettings, readTimestamps } from './rows/readTimestamps';
import type { ReportSkip, SkippedCell } from './rows/skippedCell';
import type { Table } from './table/row';

export interface LogChoices extends DateChoices {
  columns?: ColumnChoices;
}

/** What the file leaves open. LogChoices holds the answers. */
export type LogQuestion =
  | { kind: 'dateColumn' | 'readingColumn' }
  | { kind: 'dateOrder' | 'firstYear'; example: string }
  | { kind: 'unit'; column: Column; units: SourceUnit[] };

export interface LogResult {
  columns: Column[];
  dateSettings: DateSettings;
  /** While it is set, `entries` and `skippedCells` are empty. */
  question?: LogQuestion;
  entries: PoolLog;
  skippedCells: SkippedCell[];
}

function findQuestion(
  columns: readonly Column[],
  { order, firstYear }: DateSettings,
): LogQuestion | undefined {
  if (!findColumn(columns, 'date')) return { kind: 'dateColumn' };
  if (!columns.some(isDataColumn)) return { kind: 'readingColumn' };
  if (!order.value && order.example) return { kind: 'dateOrder', example: order.example.text };
  if (firstYear && !firstYear.value) return { kind: 'firstYear', example: firstYear.example };
  const column = columns.find(({ reading }) => reading?.ambiguousUnits);
  const units = column?.reading?.ambiguousUnits;
  return column && units && { kind: 'unit', column, units };
}

/** Reads a table's tests, additions and maintenance, or finds what the user must answer first. */
export async function readLog(
  table: Table,
  choices: LogChoices,
  context: ReadContext,
  options: TaskOptions,
): Promise<LogResult> {
  const columns = await resolveColumns(
    table,
    choices.columns ?? {},
    createPhaseOptions(options, 0, 0.2),
  );
  const { dateSettings, datedRows } = await readTimestamps(
    table,
    columns,
    choices,
    createPhaseOptions(options, 0.2, 0.5),
  );
  const question = findQuestion(columns, dateSettings);
  const skippedCells: SkippedCell[] = [];
  if (question) return { columns, dateSettings, question, entries: EMPTY_POOL_LOG, skippedCells };

  const reportSkip: ReportSkip = (row, reason, text = '', column) => {
    const columnIndex = (column ?? findColumn(columns, 'date'))?.index ?? 0;
    const rowNumber = table.isTransposed ? columnIndex + 1 : row.number;
    skippedCells.push({ rowNumber, reason, text, columnTitle: column?.title ?? '' });
  };
  const source = { ...context, table, columns, reportSkip };
  const entries = await readEntries(datedRows, source, createPhaseOptions(options, 0.5, 1));
  return { columns, dateSettings, entries, skippedCells };
}
