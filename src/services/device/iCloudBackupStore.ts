import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';

import { type BackupFile, type BackupStore, BackupStoreError } from '../platform/backup';
import { parseBackupFileName } from '../platform/backupFileName';
import { hasErrorCode } from './errorCode';
import { isOffline } from './network';
import { applyTimeout, pollForValue } from './polling';

/** The library's default scope is hidden from the Files app. */
const SCOPE = CloudStorageScope.Documents;
const CALL_TIMEOUT_MS = 60_000;
const LIST_ATTEMPT_COUNT = 15;
const READ_ATTEMPT_COUNT = 60;

/** A file that is not downloaded yet may be listed as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function isContainerError(error: unknown): boolean {
  return hasErrorCode(error, CloudStorageErrorCode.DIRECTORY_NOT_FOUND);
}

async function isContainerReachable(): Promise<boolean> {
  try {
    await CloudStorage.exists('/', SCOPE);
    return true;
  } catch (error) {
    return !isContainerError(error);
  }
}

/** Resolves to null on the errors that iCloud also gives while it is still synchronizing. */
function attemptCall<T>(call: Promise<T>): Promise<T | null> {
  const result = call.catch((error: unknown) => {
    if (isContainerError(error)) throw new BackupStoreError('noContainer');
    return null;
  });
  return applyTimeout(result, CALL_TIMEOUT_MS);
}

/** Completion means that iCloud has the file locally. Nothing reports whether it was uploaded. */
async function writeFile({ name, content }: BackupFile): Promise<string> {
  const path = `/${name}`;
  try {
    await CloudStorage.writeFile(path, content, SCOPE);
  } catch (error) {
    if (!hasErrorCode(error, CloudStorageErrorCode.WRITE_ERROR)) throw error;
    // writeFile does not create a new container's Documents directory.
    await CloudStorage.mkdir('/', SCOPE);
    await CloudStorage.writeFile(path, content, SCOPE);
  }
  if ((await CloudStorage.readFile(path, SCOPE)) !== content) {
    await CloudStorage.unlink(path, SCOPE);
    throw new Error(`${path} did not read back as written`);
  }
  return name;
}

async function attemptList(): Promise<string[] | null> {
  const entries = (await attemptCall(CloudStorage.readdir('/', SCOPE))) ?? [];
  const names = new Set(entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1')));
  const backupNames = [...names].filter((name) => parseBackupFileName(name) !== null);
  return backupNames.length > 0 ? backupNames : null;
}

async function attemptRead(name: string): Promise<string | null> {
  await attemptCall(CloudStorage.triggerSync(`/${name}`, SCOPE));
  await attemptCall(CloudStorage.triggerSync(`/.${name}.icloud`, SCOPE));
  return attemptCall(CloudStorage.readFile(`/${name}`, SCOPE));
}

export function createICloudBackupStore(): BackupStore {
  return {
    async isAvailable() {
      if (!(await CloudStorage.isCloudAvailable())) return 'noAccount';
      if (!(await isContainerReachable())) return 'noContainer';
      return (await isOffline()) ? 'offline' : true;
    },

    getLocation: () => 'iCloud',

    write: (file) => applyTimeout(writeFile(file), CALL_TIMEOUT_MS),

    async read(name, signal) {
      const options = { maxAttemptCount: READ_ATTEMPT_COUNT, signal };
      const content = await pollForValue(() => attemptRead(name), options);
      if (content === null) throw new BackupStoreError('notDownloaded');
      return content;
    },

    remove: (name) => applyTimeout(CloudStorage.unlink(`/${name}`, SCOPE), CALL_TIMEOUT_MS),

    async list(signal) {
      const options = { maxAttemptCount: LIST_ATTEMPT_COUNT, signal };
      return (await pollForValue(attemptList, options)) ?? [];
    },
  };
}
