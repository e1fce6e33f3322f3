import { mapInSlices } from '../../../scheduling/timeSlicing';
import { getCell, normalizeName, type Row, type Table } from './row';

/** The row's normalized cells, if two or more are among `names` and the others are empty. */
function findRepeatedNames(row: Row, names: readonly string[]): string[] | undefined {
  if (row.cells.some((cell) => cell !== '' && !names.includes(normalizeName(cell))))
    return undefined;
  const rowNames = row.cells.map(normalizeName);
  return rowNames.filter(Boolean).length >= 2 ? rowNames : undefined;
}

function isDuplicate(name: string, names: readonly string[]): boolean {
  return name !== '' && names.indexOf(name) !== names.lastIndexOf(name);
}

/** The index in `rowNames` of each of `names`, or -1. A column without a name keeps its index. */
function listSourceIndexes(rowNames: readonly string[], names: readonly string[]): number[] {
  return names.map((name, index) => {
    if (name !== '') return rowNames.indexOf(name);
    return rowNames[index] ? -1 : index;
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
  const names = titleParts.map((_, index) => normalizeName(getCell(headerRow, index)));
  let sourceIndexes: number[] | undefined;

  function alignRow(row: Row): Row {
    const rowNames = findRepeatedNames(row, names);
    if (!rowNames) return sourceIndexes ? reorderCells(row, sourceIndexes) : row;
    const isReordered = rowNames.some((name, index) => name !== '' && name !== names[index]);
    const hasDuplicates = rowNames.some(
      (name) => isDuplicate(name, rowNames) || isDuplicate(name, names),
    );
    sourceIndexes = isReordered && !hasDuplicates ? listSourceIndexes(rowNames, names) : undefined;
    // A header that is left as it is makes createRowFilter skip its table.
    if (isReordered && hasDuplicates) return row;
    return { ...headerRow, number: row.number };
  }

  return mapInSlices(rows, alignRow, { signal });
}
