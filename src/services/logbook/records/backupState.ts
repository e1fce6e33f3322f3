import { z } from 'zod';

import { epochMsSchema } from './fields';

const backupFailureSchema = z.enum([
  'noAccount',
  'noContainer',
  'offline',
  'directoryLost',
  'notDownloaded',
  'timeout',
  'unknownFormat',
  'newerVersion',
  'damaged',
  'tooLarge',
  'fewerEntries',
  'writeFailed',
  'readFailed',
  'restoreFailed',
]);

const writtenBackupSchema = z.object({
  fileId: z.string(),
  installId: z.string(),
  directoryUri: z.string().nullable(),
  createdAt: epochMsSchema,
  entryCount: z.number().int().nonnegative(),
  fingerprint: z.string(),
});

export const backupStateSchema = z.object({
  isAutomatic: z.boolean().default(false),
  directoryUri: z.string().nullable().default(null),
  /** Most recently written first. No other file is ever pruned. */
  writtenBackups: z.array(writtenBackupSchema).prefault([]),
  /** Why the latest attempt to back up failed, or null if it succeeded. */
  lastFailure: backupFailureSchema.nullable().default(null),
});

export type BackupFailure = z.infer<typeof backupFailureSchema>;
export type WrittenBackup = z.infer<typeof writtenBackupSchema>;
export type BackupState = z.infer<typeof backupStateSchema>;
