import { z } from 'zod';

import { epochMsSchema, idSchema } from './fields';

/** Over twice the largest home cell, and low enough to reject g/h typed as lb/day. */
export const MAX_CELL_GRAMS_PER_HOUR = 150;

export const saltCellSettingsSchema = z.object({
  /** Null when the user typed the rated output. */
  modelId: idSchema.nullable(),
  /** Chlorine output at 100%. */
  ratedGramsPerHour: z.number().positive().max(MAX_CELL_GRAMS_PER_HOUR),
  pumpHours: z.number().positive().max(24),
  outputPct: z.number().min(0).max(100),
  /** Oldest first. The forecast needs what the cell made before each recent change. */
  earlierOutputs: z
    .array(z.object({ until: epochMsSchema, fullOutputHours: z.number().nonnegative() }))
    .default([]),
});

export type SaltCellSettings = z.infer<typeof saltCellSettingsSchema>;
