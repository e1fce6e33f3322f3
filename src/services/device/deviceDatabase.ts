import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseProvider } from '../platform/database';
import { migrations } from '../storage/migrations';
import { schema } from '../storage/schema';

export function createDeviceDatabase(): DatabaseProvider {
  return {
    async openAdapter(generation) {
      const dbName = `limpid-${generation}`;
      const adapter = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
      await adapter.initializingPromise;
      return adapter;
    },
  };
}
