import type { Platform } from '../platform/platform';
import { createTaskQueue, type EnqueueTask } from '../scheduling/taskQueue';
import type { StorageContext } from '../storage/storageContext';
import { createSummaryReader, type DataSummary } from './dataSummary';

/** What the parts of the backup service share. */
export interface BackupContext extends StorageContext {
  platform: Platform;
  readSummary: () => Promise<DataSummary>;
  /** Backups and restores share one queue, so they never interleave. */
  enqueueTask: EnqueueTask;
}

export function createBackupContext(storage: StorageContext, platform: Platform): BackupContext {
  return {
    ...storage,
    platform,
    readSummary: createSummaryReader(storage),
    enqueueTask: createTaskQueue(),
  };
}
