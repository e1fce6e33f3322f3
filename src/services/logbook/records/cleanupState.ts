import { z } from 'zod';

import { SHOCK_LEVELS } from '../../chemistry/targets/chlorineLevels';
import { epochMsSchema, idSchema } from './fields';

/** The part of a clean-up that cannot be derived from the log. */
export const cleanupStateSchema = z.object({
  startedAt: epochMsSchema,
  /** The chlorine level that the FC target follows while the clean-up runs. */
  level: z.enum(SHOCK_LEVELS),
  mustardStartedAt: epochMsSchema.optional(),
  isWaterClear: z.boolean().optional(),
  /** The products that the user chose for this clean-up alone. */
  productIds: z.partialRecord(z.enum(['fc', 'ph', 'cya']), idSchema).optional(),
  /** The preparation steps that the user skipped. */
  skippedParameters: z.array(z.enum(['ph', 'cya'])).optional(),
});

export type CleanupState = z.infer<typeof cleanupStateSchema>;
