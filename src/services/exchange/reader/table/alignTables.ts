import { mapInSlices } from '../../../scheduling/timeSlicing';
import { getCell, hasSameCells, type Row, type Table } from './row';

/**
 * The index in `row` of each of `names`, or -1. A column without a name keeps its index. Undefined
 * if `row` has fewer than two names, or one that does not identify a single column.
 */
function listSourceIndexes(row: Row, names: readonly string[]): number[] | undefined {
  const rowNames = row.cells.map((cell) => cell.toLowerCase());
  const nameCount = rowNames.filter(Boolean).length;
  const uniqueNameCount = new Set(
    rowNames.filter((name) => name !== '' && names.indexOf(name) === names.lastIndexOf(name)),
  ).size;
  if (nameCount < 2 || uniqueNameCount < nameCount) return undefined;
  return names.map((name, index) => {
    if (name !== '') return rowNames.indexOf(name);
    return getCell(row, index) === '' ? index : -1;
  });
}

/** Cells under no name go last, so that the header of an unrelated table is still recognized. */
function reorderCells(row: Row, sourceIndexes: readonly number[]): Row {
  const extraCells = row.cells.filter(
    (cell, index) => cell !== '' && !sourceIndexes.includes(index),
  );
  const cells = sourceIndexes.map((index) => getCell(row, index)).concat(extraCells);
  return { number: row.number, cells, hasExtraCells: extraCells.length > 0 };
}

/** The rows, with the columns of each later table in the order of the first table's header. */
export function alignTables(
  { headerRow, titleParts, rows }: Omit<Table, 'isTransposed'>,
  signal?: AbortSignal,
): Promise<Row[]> {
  const names = titleParts.map((_, index) => getCell(headerRow, index).toLowerCase());
  let sourceIndexes: number[] | undefined;

  function alignRow(row: Row): Row {
    const hasOnlyNames = row.cells.every(
      (cell) => cell === '' || names.includes(cell.toLowerCase()),
    );
    if (hasOnlyNames && hasSameCells(row, headerRow)) {
      sourceIndexes = undefined;
      return row;
    }
    const headerIndexes = hasOnlyNames ? listSourceIndexes(row, names) : undefined;
    if (!headerIndexes) return sourceIndexes ? reorderCells(row, sourceIndexes) : row;
    sourceIndexes = headerIndexes;
    return { ...headerRow, number: row.number };
  }

  return mapInSlices(rows, alignRow, { signal });
}
