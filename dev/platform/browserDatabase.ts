import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseProvider } from '../../src/services/platform/database';
import type { UserData } from '../../src/services/storage/actions';
import { migrations } from '../../src/services/storage/migrations';
import { schema } from '../../src/services/storage/schema';
import { seedDatabase } from '../seedDatabase';

logger.silence();

/** Loki saves on a timer, so a reload could lose a write. This completes a batch once it is saved. */
class DurableLokiAdapter extends LokiJSAdapter {
  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    super.batch(operations, (result) => {
      this._driver.loki.saveDatabase((error?: Error) => callback(error ? { error } : result));
    });
  }
}

export function createBrowserDatabase(
  storageName: string,
  getSeedData: () => UserData | undefined,
): DatabaseProvider {
  return {
    async openAdapter(generation) {
      const adapter = new DurableLokiAdapter({
        dbName: `${storageName}-${generation}`,
        schema,
        migrations,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: false },
      });
      await seedDatabase(adapter, getSeedData);
      return adapter;
    },
  };
}
