import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import { type Collection, COLLECTIONS, type RecordTypes } from '../logbook/records/recordSet';
import { mapInSlices } from '../scheduling/timeSlicing';
import type { Changes } from './changes';
import type { SettingsRowId } from './queries';
import type { RowIndex } from './rowIndex';
import { TABLE_NAMES } from './schema';

const SETTINGS_ROW_IDS: SettingsRowId[] = ['settings', 'deviceState'];

interface Row {
  id: string;
  json: string;
  pool_id?: string;
  at?: number;
}

function createRow(record: RecordTypes[Collection]): Row {
  const json = JSON.stringify(record);
  return 'poolId' in record
    ? { id: record.id, json, pool_id: record.poolId, at: record.at }
    : { id: record.id, json };
}

function createPutOperation(tableName: string, row: Row, rowIndex: RowIndex): BatchOperation {
  // WatermelonDB requires its sync columns on every row.
  const rawRecord = { ...row, _status: 'created' as const, _changed: '' };
  return rowIndex.getIds(tableName).has(row.id)
    ? ['update', tableName, rawRecord]
    : ['create', tableName, rawRecord];
}

async function createCollectionOperations(
  collection: Collection,
  changes: Changes,
  rowIndex: RowIndex,
): Promise<BatchOperation[]> {
  const tableName = TABLE_NAMES[collection];
  const records: readonly RecordTypes[Collection][] = changes.put?.[collection] ?? [];
  const removedIds = new Set(changes.remove?.[collection]);
  const operations = await mapInSlices(records, (record) => {
    removedIds.delete(record.id);
    return createPutOperation(tableName, createRow(record), rowIndex);
  });
  const storedIds = rowIndex.getIds(tableName);
  for (const id of removedIds) {
    if (storedIds.has(id)) operations.push(['destroyPermanently', tableName, id]);
  }
  return operations;
}

/**
 * Builds raw adapter operations instead of models. WatermelonDB never evicts a model from its
 * cache, and a failed batch leaves cached models holding the unsaved values.
 */
export async function createOperations(
  changes: Changes,
  rowIndex: RowIndex,
): Promise<BatchOperation[]> {
  let operations: BatchOperation[] = [];
  for (const collection of COLLECTIONS) {
    operations = operations.concat(await createCollectionOperations(collection, changes, rowIndex));
  }
  for (const id of SETTINGS_ROW_IDS) {
    if (!changes[id]) continue;
    const row = { id, json: JSON.stringify(changes[id]) };
    operations.push(createPutOperation(TABLE_NAMES.settings, row, rowIndex));
  }
  return operations;
}
