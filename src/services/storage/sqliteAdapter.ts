import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import { migrations } from './migrations';
import { schema } from './schema';
import { encodeStatements } from './statements';

/** WatermelonDB's own `batch` encodes in one blocking call, and runs a statement for each row. */
class MultiRowSQLiteAdapter extends SQLiteAdapter {
  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    encodeStatements(operations)
      // The drivers run `sqls` through the same native method as a batch, in one transaction.
      .then((sqls) => this.unsafeExecute({ sqls }, callback))
      .catch((error: Error) => callback({ error }));
  }
}

export async function openSqliteAdapter(dbName: string): Promise<SQLiteAdapter> {
  const adapter = new MultiRowSQLiteAdapter({ dbName, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  return adapter;
}
