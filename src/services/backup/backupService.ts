import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';

export type BackupService = object;

export function createBackupService(storage: StorageContext, platform: Platform): BackupService {
  return { storage, platform };
}
