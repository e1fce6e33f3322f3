import { z } from 'zod';

import { SHOCK_LEVELS } from '../../chemistry/targets/chlorineLevels';
import { epochMsSchema } from './fields';

export const cleanupStateSchema = z.object({
  startedAt: epochMsSchema,
  /** The chlorine level that the FC target follows while the clean-up runs. */
  level: z.enum(SHOCK_LEVELS),
});

export type CleanupState = z.infer<typeof cleanupStateSchema>;
