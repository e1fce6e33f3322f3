import { z } from 'zod';

export const backupStateSchema = z.object({});

export type BackupState = z.infer<typeof backupStateSchema>;
