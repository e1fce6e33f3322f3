import { type Database, Q } from '@nozbe/watermelondb';

import type { PoolLog } from '../logbook/poolLog';
import type { Entry } from '../logbook/records/entries';
import {
  type Collection,
  type EntryCollection,
  RECORD_SCHEMAS,
  type RecordTypes,
} from '../logbook/records/recordSet';
import { DAY_MS } from '../logbook/time';
import { TABLE_NAMES } from './schema';

/** The longest time that a reading stays fresh, so advice needs nothing older. */
const RECENT_WINDOW_MS = 60 * DAY_MS;

export const PAGE_SIZE = 500;

/** Rows of the settings table. */
export type SettingsRowId = 'settings' | 'deviceState';

async function fetchJson<T>(
  database: Database,
  tableName: string,
  clauses: Q.Clause[],
): Promise<T[]> {
  const rows: { json: string }[] = await database.get(tableName).query(clauses).unsafeFetchRaw();
  return rows.map((row) => JSON.parse(row.json) as T);
}

export async function fetchSettingsRow(database: Database, id: SettingsRowId): Promise<unknown> {
  const [row] = await fetchJson(database, TABLE_NAMES.settings, [Q.where('id', id)]);
  return row;
}

/** Parsing fills in the defaults of fields that were added after a record was written. */
export async function fetchRecords<Key extends Collection>(
  database: Database,
  collection: Key,
): Promise<RecordTypes[Key][]> {
  const records = await fetchJson(database, TABLE_NAMES[collection], []);
  return records.map((record) => RECORD_SCHEMAS[collection].parse(record));
}

/** The entries from RECENT_WINDOW_MS before the pool's newest test onward. */
export async function fetchRecentLog(database: Database, poolId: string): Promise<PoolLog> {
  const inPool = Q.where('pool_id', poolId);
  const [newestTest] = await fetchJson<Entry>(database, TABLE_NAMES.tests, [
    inPool,
    Q.sortBy('at', Q.desc),
    Q.take(1),
  ]);
  const clauses = [inPool, Q.where('at', Q.gte((newestTest?.at ?? 0) - RECENT_WINDOW_MS))];
  return {
    tests: await fetchJson(database, TABLE_NAMES.tests, clauses),
    additions: await fetchJson(database, TABLE_NAMES.additions, clauses),
    maintenanceEvents: await fetchJson(database, TABLE_NAMES.maintenanceEvents, clauses),
  };
}

/** Keyset pagination, newest first: up to PAGE_SIZE entries that sort before `cursor`. */
export function fetchEntryPage<Key extends EntryCollection>(
  database: Database,
  collection: Key,
  poolId: string,
  cursor: Entry | undefined,
): Promise<RecordTypes[Key][]> {
  const beforeCursor = cursor
    ? [
        Q.where('at', Q.lte(cursor.at)),
        Q.or(Q.where('at', Q.lt(cursor.at)), Q.where('id', Q.lt(cursor.id))),
      ]
    : [];
  return fetchJson(database, TABLE_NAMES[collection], [
    Q.where('pool_id', poolId),
    ...beforeCursor,
    Q.sortBy('at', Q.desc),
    Q.sortBy('id', Q.desc),
    Q.take(PAGE_SIZE),
  ]);
}
