import { z } from 'zod';

import { idSchema, nameSchema, strengthSchema } from './fields';

export const customChemicalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  strengthPct: strengthSchema,
  /** A deleted chemical is kept, so the effect of its logged additions stays known. */
  isDeleted: z.boolean(),
});

export type CustomChemical = z.infer<typeof customChemicalSchema>;
