import type { BackupFailure } from '../logbook/records/backupState';
import type { BackupStore, UnavailableReason } from '../platform/backup';
import type { ShareResult } from '../platform/files';
import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';
import { runAutomaticTasks } from './automaticBackup';
import { createBackupContext } from './backupContext';
import { type BackupResult, captureResult } from './backupResult';
import {
  type BackupOptions,
  createBackupFile,
  getBackupState,
  pickDirectory,
  runBackup,
  updateBackupState,
} from './cloudBackup';
import { hasUserDataChanged } from './dataSummary';
import { createRestoreService, type RestoreService } from './restoreService';

export interface BackupService extends RestoreService, Pick<BackupStore, 'getLocation'> {
  /** False where the store's directory is fixed. */
  canPickDirectory: boolean;
  pickDirectory: () => Promise<BackupResult>;
  getUnavailableReason: () => Promise<UnavailableReason | null>;
  createBackup: (options?: BackupOptions) => Promise<BackupResult>;
  /** Sends a backup file through the share sheet. Delivery is unknown, so it is not recorded. */
  shareBackup: () => Promise<BackupResult<ShareResult>>;
  setAutomatic: (isAutomatic: boolean) => Promise<void>;
  runAutomaticTasks: () => Promise<BackupFailure | null>;
  /** Calls `listener` when data that a backup holds changes. Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
}

export function createBackupService(storage: StorageContext, platform: Platform): BackupService {
  const context = createBackupContext(storage, platform);
  const backupStore = platform.backup.store;

  async function shareBackup(): Promise<ShareResult> {
    const summary = await context.readSummary();
    const file = await createBackupFile(context, summary, platform.clock.getTime());
    return platform.files.shareFile({ ...file, mimeType: 'application/json' });
  }

  return {
    ...createRestoreService(context),
    getLocation: backupStore.getLocation,
    canPickDirectory: backupStore.pickDirectory !== undefined,
    pickDirectory: () => captureResult(() => pickDirectory(context), 'directoryLost'),

    async getUnavailableReason() {
      const availability = await backupStore.isAvailable(getBackupState(context).directoryUri);
      return availability === true ? null : availability;
    },

    createBackup: (options) => context.enqueueTask(() => runBackup(context, options)),
    shareBackup: () => captureResult(shareBackup, 'writeFailed'),
    setAutomatic: (isAutomatic) => updateBackupState(context, { isAutomatic }),
    runAutomaticTasks: () => context.enqueueTask(() => runAutomaticTasks(context)),

    subscribeToChanges: (listener) =>
      storage.store.subscribe((state, previous) => {
        if (hasUserDataChanged(state, previous)) listener();
      }),
  };
}
