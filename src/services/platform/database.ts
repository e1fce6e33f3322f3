import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

export interface DatabaseProvider {
  /**
   * Each `generation`, counted from 0, is a separate database. Recovery moves to the next one, so
   * a database that would not open is never overwritten.
   */
  openAdapter: (generation: number) => Promise<DatabaseAdapter>;
}
