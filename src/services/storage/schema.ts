import { appSchema, tableSchema, type TableSchema } from '@nozbe/watermelondb';

export const SCHEMA_VERSION = 1;

export const TABLE_NAMES = {
  pools: 'pools',
  chemicals: 'chemicals',
  maintenanceItems: 'maintenance_items',
  tests: 'tests',
  additions: 'additions',
  maintenanceEvents: 'maintenance_events',
  settings: 'settings',
} as const;

/** A record is stored whole as JSON. Only fields that queries filter or sort on get a column. */
const JSON_COLUMN = { name: 'json', type: 'string' } as const;

function createRecordTable(name: string): TableSchema {
  return tableSchema({ name, columns: [JSON_COLUMN] });
}

function createEntryTable(name: string): TableSchema {
  return tableSchema({
    name,
    columns: [JSON_COLUMN, { name: 'pool_id', type: 'string' }, { name: 'at', type: 'number' }],
    // isIndexed cannot express a composite index.
    unsafeSql: (sql) =>
      `${sql}create index "${name}_by_time" on "${name}" ("pool_id", "at", "id");`,
  });
}

export const schema = appSchema({
  version: SCHEMA_VERSION,
  tables: [
    createRecordTable(TABLE_NAMES.pools),
    createRecordTable(TABLE_NAMES.chemicals),
    createRecordTable(TABLE_NAMES.maintenanceItems),
    createRecordTable(TABLE_NAMES.settings),
    createEntryTable(TABLE_NAMES.tests),
    createEntryTable(TABLE_NAMES.additions),
    createEntryTable(TABLE_NAMES.maintenanceEvents),
  ],
});
