import { z } from 'zod';

import { idSchema, strengthSchema } from './fields';

export const productSettingsSchema = z.object({
  strengthPct: strengthSchema.optional(),
  preferred: z.boolean().optional(),
  hidden: z.boolean().optional(),
});

/** A pool's product settings, keyed by chemical id. */
export const poolProductsSchema = z.record(idSchema, productSettingsSchema);
