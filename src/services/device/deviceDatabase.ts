import type { DatabaseProvider } from '../platform/database';
import { openSqliteAdapter } from '../storage/sqliteAdapter';

export function createDeviceDatabase(): DatabaseProvider {
  return { openAdapter: (generation) => openSqliteAdapter(`limpid-${generation}`) };
}
