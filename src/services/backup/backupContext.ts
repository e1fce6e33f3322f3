import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';
import { createSummaryReader, type DataSummary } from './dataSummary';

/** What the parts of the backup service share. */
export interface BackupContext extends StorageContext {
  platform: Platform;
  readSummary: () => Promise<DataSummary>;
  /** Runs `task` after all earlier ones, so that backups and restores never interleave. */
  enqueueTask: <Value>(task: () => Promise<Value>) => Promise<Value>;
}

export function createBackupContext(storage: StorageContext, platform: Platform): BackupContext {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    ...storage,
    platform,
    readSummary: createSummaryReader(storage),
    enqueueTask(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
