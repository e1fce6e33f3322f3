import { getDefaultSettings } from '../../i18n/defaultSettings';
import type { Platform } from '../../platform/platform';
import { createDatabase } from '../../storage/database';
import { fetchSettingsRow } from '../../storage/queries';
import { SCHEMA_VERSION } from '../../storage/schema';
import { openStore, type Store } from '../../storage/store';
import { listLocalCopies } from '../localCopies';
import { assertMigratable, readMarker, writeMarker } from './databaseMarker';
import { StartupError } from './startupError';

/** Rejects with a StartupError if WatermelonDB would erase the database, or if its data is lost. */
export async function openCheckedStore(platform: Platform): Promise<Store> {
  const { localFiles } = platform.backup;
  const marker = await readMarker(localFiles);
  const generation = marker?.generation ?? 0;
  if (marker) assertMigratable(marker);
  // Written before the migration, so that a crash cannot leave the database newer than its marker.
  if (marker?.schemaVersion !== SCHEMA_VERSION) await writeMarker(localFiles, generation);

  const adapter = await platform.database.openAdapter(generation);
  const store = await openStore(adapter, getDefaultSettings(platform.locale));
  if (store.getState().pools.length > 0) return store;

  // Android replaces a corrupt database with an empty one. Deleting the last pool keeps this row.
  const settingsRow = await fetchSettingsRow(createDatabase(adapter), 'settings');
  const copyCount = (await listLocalCopies(localFiles)).length;
  if (settingsRow === undefined && copyCount > 0) {
    throw new StartupError('emptied', `The database is empty, but copyCount is ${copyCount}`);
  }
  return store;
}
