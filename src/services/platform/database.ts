import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

export interface DatabaseProvider {
  openAdapter: () => Promise<DatabaseAdapter>;
}
