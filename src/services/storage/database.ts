import { Database, Model } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

import { TABLE_NAMES } from './schema';

/** Model classes only register the tables for queries: no model is ever instantiated. */
export function createDatabase(adapter: DatabaseAdapter): Database {
  const modelClasses = Object.values(TABLE_NAMES).map(
    (tableName) =>
      class extends Model {
        static override table: string = tableName;
      },
  );
  return new Database({ adapter, modelClasses });
}
