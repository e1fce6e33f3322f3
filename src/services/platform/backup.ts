export type BackupPlatform = object;
