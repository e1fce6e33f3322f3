import { getDefaultSettings } from '../../i18n/defaultSettings';
import { EMPTY_POOL_LOG } from '../../logbook/poolLog';
import type { Platform } from '../../platform/platform';
import { createActions, type UserData } from '../../storage/actions';
import { openStore } from '../../storage/store';
import { listLocalCopies } from '../localCopies';
import { parseSnapshot } from '../snapshot/parseSnapshot';
import type { Snapshot } from '../snapshot/snapshotFormat';
import { readMarker, writeMarker } from './databaseMarker';
import { StartupError, type StartupFailure } from './startupError';

/** What the app can do when its database will not open. */
export interface Recovery {
  getFailure: (error: unknown) => StartupFailure;
  /** The latest local copy that this version can read. */
  findLatestCopy: () => Promise<Snapshot | null>;
  /** Moves to a new database that holds `data`, or nothing. The failed database is not touched. */
  startNewDatabase: (data?: UserData) => Promise<void>;
}

export function createRecovery(platform: Platform): Recovery {
  const { localFiles } = platform.backup;
  const emptyData: UserData = {
    records: { pools: [], chemicals: [], maintenanceItems: [], ...EMPTY_POOL_LOG },
    settings: getDefaultSettings(platform.locale),
  };
  return {
    getFailure: (error) => (error instanceof StartupError ? error.reason : 'unreadable'),

    async findLatestCopy() {
      for (const { name } of await listLocalCopies(localFiles).catch(() => [])) {
        const snapshot = await localFiles
          .read(name)
          .then(parseSnapshot)
          .catch(() => null);
        if (snapshot) return snapshot;
      }
      return null;
    },

    async startNewDatabase(data = emptyData) {
      const generation = ((await readMarker(localFiles))?.generation ?? 0) + 1;
      const store = await openStore(await platform.database.openAdapter(generation), data.settings);
      await createActions(store).replaceUserData(data);
      // Written last: until then, a launch still opens the previous generation.
      await writeMarker(localFiles, generation);
    },
  };
}
