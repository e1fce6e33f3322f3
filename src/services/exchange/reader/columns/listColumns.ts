import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';
import { IMPORT_LIMITS, ImportError, TOO_LARGE } from '../../importError';
import { isBlankCell } from '../cells/words';
import { getCell, type Table } from '../table/row';
import { type Column, createRowLabelGetter, findColumn, getCellWithUnit } from './column';
import { type HeaderMatch, matchHeader } from './matchHeader';

const MAX_SAMPLE_COUNT = 100;

/** A column with its header match, before its cells and the other columns are considered. */
export type CandidateColumn = Column & HeaderMatch;

function createColumn(
  titleParts: string[],
  position: Pick<Column, 'key' | 'index' | 'unitIndex' | 'rowLabel'>,
): CandidateColumn {
  const match = matchHeader(titleParts);
  return {
    ...position,
    ...match,
    headerRole: match.role,
    title: titleParts.join(' '),
    samples: [],
    testIndex: 0,
  };
}

function addSample({ samples }: Column, cell: string): void {
  if (cell === '' || samples.length === MAX_SAMPLE_COUNT) return;
  if (!samples.includes(cell) && !isBlankCell(cell)) samples.push(cell);
}

function assertColumnCount(columnCount: number): void {
  if (columnCount > IMPORT_LIMITS.columnCount) throw new ImportError(TOO_LARGE);
}

/** The file's columns that have a title or a value. */
export async function listFileColumns(
  { titleParts, rows }: Table,
  options: TaskOptions,
): Promise<CandidateColumn[]> {
  const columns = await mapInSlices(
    titleParts,
    (parts, index) => createColumn(parts, { key: `column:${index}`, index }),
    { signal: options.signal },
  );
  await mapInSlices(
    rows,
    ({ cells }) =>
      cells.forEach((cell, index) => {
        const column = columns[index];
        if (column) addSample(column, cell);
      }),
    options,
  );
  const usedColumns = columns.filter(({ title, samples }) => title !== '' || samples.length > 0);
  assertColumnCount(usedColumns.length);
  return usedColumns;
}

/** For a file with one reading per row: a column for each parameter label and unit. */
export async function listLabelColumns(
  { rows }: Table,
  fileColumns: readonly Column[],
  options: TaskOptions,
): Promise<CandidateColumn[]> {
  const parameterColumn = findColumn(fileColumns, 'parameter');
  const valueColumn = findColumn(fileColumns, 'value');
  if (!parameterColumn || !valueColumn) return [];
  const position = { index: valueColumn.index, unitIndex: findColumn(fileColumns, 'unit')?.index };
  const getRowLabel = createRowLabelGetter(fileColumns);
  const columnsByLabel = new Map<string, CandidateColumn>();

  function addColumn(rowLabel: string, title: string): CandidateColumn {
    const column = createColumn([title], { ...position, key: `label:${rowLabel}`, rowLabel });
    columnsByLabel.set(rowLabel, column);
    assertColumnCount(columnsByLabel.size);
    return column;
  }

  await mapInSlices(
    rows,
    (row) => {
      const rowLabel = getRowLabel(row);
      if (rowLabel === '') return;
      const column =
        columnsByLabel.get(rowLabel) ?? addColumn(rowLabel, getCell(row, parameterColumn.index));
      addSample(column, getCellWithUnit(row, column));
    },
    options,
  );
  return [...columnsByLabel.values()];
}
