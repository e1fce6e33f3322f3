import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import { mapInSlices } from '../scheduling/timeSlicing';

/** The ids of the rows that are both in the database and in memory, by table name. */
export class RowIndex {
  private readonly idsByTable = new Map<string, Set<string>>();

  getIds(tableName: string): Set<string> {
    let ids = this.idsByTable.get(tableName);
    if (!ids) {
      ids = new Set();
      this.idsByTable.set(tableName, ids);
    }
    return ids;
  }

  /** Adds the records' ids, and returns the records that were not indexed yet. */
  addNewRecords<T extends { id: string }>(tableName: string, records: readonly T[]): T[] {
    const ids = this.getIds(tableName);
    const newRecords = records.filter((record) => !ids.has(record.id));
    for (const record of newRecords) ids.add(record.id);
    return newRecords;
  }

  /** Resolves to an index of the rows that were replaced or removed. */
  async applyOperations(operations: readonly BatchOperation[]): Promise<RowIndex> {
    const changedRows = new RowIndex();
    await mapInSlices(operations, ([type, tableName, operand]) => {
      if (type === 'create') this.getIds(tableName).add(operand.id);
      if (type === 'update') changedRows.getIds(tableName).add(operand.id);
      if (type === 'destroyPermanently') {
        this.getIds(tableName).delete(operand);
        changedRows.getIds(tableName).add(operand);
      }
    });
    return changedRows;
  }
}
