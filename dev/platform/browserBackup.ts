import type { BackupPlatform } from '../../src/services/platform/backup';

export function createBrowserBackup(_storageName: string): BackupPlatform {
  return {};
}
