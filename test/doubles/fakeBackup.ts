import type { BackupPlatform } from '../../src/services/platform/backup';

export function createFakeBackup(): BackupPlatform {
  return {};
}
