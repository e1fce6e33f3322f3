import { z } from 'zod';

import { idSchema, nameSchema } from './fields';

export const customMaintenanceItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A deleted item is kept, so the events that refer to it stay valid. */
  isDeleted: z.boolean(),
});

export type CustomMaintenanceItem = z.infer<typeof customMaintenanceItemSchema>;
