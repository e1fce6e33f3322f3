import { z } from 'zod';

import { epochMsSchema } from './fields';

export const cleanupStateSchema = z.object({
  startedAt: epochMsSchema,
  /** The chlorine level that the FC target follows while the clean-up runs. */
  level: z.enum(['slam', 'mustard']),
});

export type CleanupState = z.infer<typeof cleanupStateSchema>;
