import type { BackupPlatform } from '../platform/backup';

export function createDeviceBackup(): BackupPlatform {
  return {};
}
