import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { RawRecord } from '@nozbe/watermelondb/RawRecord';

import { type Collection, COLLECTIONS, type RecordTypes } from '../logbook/records/recordSet';
import { mapInSlices } from '../scheduling/timeSlicing';
import type { Changes } from './changes';
import type { SettingsRowId } from './queries';
import type { RowIndex } from './rowIndex';
import { TABLE_NAMES } from './schema';

const SETTINGS_ROW_IDS: SettingsRowId[] = ['settings', 'deviceState'];

interface Row extends RawRecord {
  json: string;
  pool_id?: string;
  at?: number;
}

function createRow(id: string, value: object): Row {
  // WatermelonDB requires its sync columns on every row.
  return { id, _status: 'created', _changed: '', json: JSON.stringify(value) };
}

function createRecordRow(record: RecordTypes[Collection]): Row {
  const row = createRow(record.id, record);
  if ('poolId' in record) {
    row.pool_id = record.poolId;
    row.at = record.at;
  }
  return row;
}

function createPutOperation(tableName: string, row: Row, rowIndex: RowIndex): BatchOperation {
  return [rowIndex.getIds(tableName).has(row.id) ? 'update' : 'create', tableName, row];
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
    return createPutOperation(tableName, createRecordRow(record), rowIndex);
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
    const row = createRow(id, changes[id]);
    operations.push(createPutOperation(TABLE_NAMES.settings, row, rowIndex));
  }
  return operations;
}
