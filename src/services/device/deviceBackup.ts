import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupPlatform } from '../platform/backup';
import { createRandomToken } from '../platform/backupFileName';
import { createDeviceLocalFiles } from './deviceLocalFiles';
import { createDirectoryBackupStore } from './directoryBackupStore';
import { createICloudBackupStore } from './iCloudBackupStore';

/**
 * Kept in the cache, which neither system copies to a new install. If the cache is purged, the id
 * changes, and the only effect is that the earlier backups are never pruned.
 */
async function getInstallId(): Promise<string> {
  const file = new File(Paths.cache, 'install-id');
  if (!file.exists || file.size === 0) await file.write(createRandomToken());
  return file.text();
}

export function createDeviceBackup(): BackupPlatform {
  return {
    store: Platform.OS === 'ios' ? createICloudBackupStore() : createDirectoryBackupStore(),
    localFiles: createDeviceLocalFiles(new Directory(Paths.document, 'recovery')),
    getInstallId,
  };
}
