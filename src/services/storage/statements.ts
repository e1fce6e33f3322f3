import type { SQLiteArg, SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite';
import type { BatchOperation, BatchOperationType } from '@nozbe/watermelondb/adapters/type';
import type { DirtyRaw } from '@nozbe/watermelondb/RawRecord';

import { mapInSlices } from '../scheduling/timeSlicing';

/** SQLite's limit for one statement before 3.32, and so before Android 12. */
const MAX_PARAMETER_COUNT = 999;

/** Consecutive operations of one type on one table. */
interface Statement {
  type: BatchOperationType;
  tableName: string;
  columnNames: string[];
  /** The values of `columnNames`, row after row. */
  parameters: SQLiteArg[];
}

function repeatInList(text: string, count: number): string {
  return new Array<string>(count).fill(text).join();
}

function formatSql({ type, tableName, columnNames, parameters }: Statement): string {
  if (type === 'markAsDeleted') throw new RangeError(`Unsupported operation type ${type}`);
  const rowCount = parameters.length / columnNames.length;
  if (type === 'destroyPermanently') {
    return `delete from "${tableName}" where "id" in (${repeatInList('?', rowCount)})`;
  }
  const command = type === 'create' ? 'insert' : 'replace';
  const columns = columnNames.map((name) => `"${name}"`).join();
  const rows = repeatInList(`(${repeatInList('?', columnNames.length)})`, rowCount);
  return `${command} into "${tableName}" (${columns}) values ${rows}`;
}

/** Multi-row SQL for `operations`, in their order. Each row must hold every column of its table. */
export async function encodeStatements(
  operations: readonly BatchOperation[],
): Promise<SQLiteQuery[]> {
  const statements: Statement[] = [];
  let statement: Statement | undefined;

  function addOperation([type, tableName, operand]: BatchOperation): void {
    const row: DirtyRaw = typeof operand === 'string' ? { id: operand } : operand;
    if (
      statement?.type !== type ||
      statement.tableName !== tableName ||
      statement.parameters.length + statement.columnNames.length > MAX_PARAMETER_COUNT
    ) {
      statement = { type, tableName, columnNames: Object.keys(row), parameters: [] };
      statements.push(statement);
    }
    for (const name of statement.columnNames) statement.parameters.push(row[name]);
  }

  await mapInSlices(operations, addOperation);
  return mapInSlices(statements, (item): SQLiteQuery => [formatSql(item), item.parameters]);
}
