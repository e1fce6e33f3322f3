import { Directory, File } from 'expo-file-system';

import {
  type BackupFile,
  type BackupLocation,
  type BackupStore,
  BackupStoreError,
} from '../platform/backup';
import { hasErrorCode } from './errorCode';
import { isOffline } from './network';
import { applyTimeout, pollForValue, waitMilliseconds } from './polling';

const READ_TIMEOUT_MS = 60_000;
const READ_BACK_ATTEMPT_COUNT = 5;
/** Provider calls block the JS thread, so the busy state gets this long to paint first. */
const PAINT_DELAY_MS = 50;

const LOCATIONS_BY_AUTHORITY: Record<string, BackupLocation> = {
  'com.android.externalstorage.documents': 'phoneDirectory',
  'com.android.providers.downloads.documents': 'phoneDirectory',
  'com.google.android.apps.docs.storage': 'googleDrive',
};

function getLocation(directoryUri: string | null): BackupLocation {
  const authority = directoryUri?.split('/')[2] ?? '';
  return LOCATIONS_BY_AUTHORITY[authority] ?? 'otherDirectory';
}

/** A deleted directory does not exist, and one whose grant is lost may also throw. */
function isAccessible(directoryUri: string): boolean {
  try {
    return new Directory(directoryUri).exists;
  } catch {
    return false;
  }
}

function readFile(fileUri: string): Promise<string> {
  return applyTimeout(new File(fileUri).text(), READ_TIMEOUT_MS);
}

/** A provider can drop a write without an error, or show it only after a delay. */
async function assertContent(fileUri: string, expected: string): Promise<void> {
  const isEqual = await pollForValue(
    async () => ((await readFile(fileUri)) === expected ? true : null),
    { maxAttemptCount: READ_BACK_ATTEMPT_COUNT },
  );
  if (!isEqual) throw new Error(`${fileUri} did not read back as written`);
}

/** The id is the file's URI, because a provider's file names are opaque. */
async function writeFile(
  { name, content }: BackupFile,
  directoryUri: string | null,
): Promise<string> {
  await waitMilliseconds(PAINT_DELAY_MS);
  if (directoryUri === null || !isAccessible(directoryUri)) {
    throw new BackupStoreError('directoryLost');
  }
  const file = new Directory(directoryUri).createFile(name, 'application/json');
  try {
    await file.write(content);
    await assertContent(file.uri, content);
  } catch (error) {
    file.delete();
    throw error;
  }
  return file.uri;
}

/** A directory that the user picks through Android's Storage Access Framework. */
export function createDirectoryBackupStore(): BackupStore {
  return {
    async isAvailable(directoryUri) {
      return getLocation(directoryUri) === 'googleDrive' && (await isOffline()) ? 'offline' : true;
    },
    getLocation,
    write: writeFile,
    read: readFile,
    remove: async (fileUri) => new File(fileUri).delete(),

    async pickDirectory() {
      try {
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
        throw error;
      }
    },
  };
}
