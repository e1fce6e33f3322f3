import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

import { createActions, type UserData } from '../src/services/storage/actions';
import { createDatabase } from '../src/services/storage/database';
import { fetchSettingsRow } from '../src/services/storage/queries';
import { openStore } from '../src/services/storage/store';

/** Writes the seed data into a database that has never been written to. */
export async function seedDatabase(
  adapter: DatabaseAdapter,
  getSeedData: () => UserData | undefined,
): Promise<void> {
  if (await fetchSettingsRow(createDatabase(adapter), 'settings')) return;
  const data = getSeedData();
  if (data) await createActions(await openStore(adapter, data.settings)).replaceUserData(data);
}
