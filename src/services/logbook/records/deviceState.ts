import { z } from 'zod';

import { backupStateSchema } from './backupState';
import { idSchema } from './fields';
import { testDraftSchema } from './testDraft';

/** State of this installation. Backups exclude it, and a restore leaves it unchanged. */
export const deviceStateSchema = z.object({
  /** Unsaved tests, keyed by pool id. */
  testDrafts: z.record(idSchema, testDraftSchema).prefault({}),
  backup: backupStateSchema.prefault({}),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
