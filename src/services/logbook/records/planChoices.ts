import { z } from 'zod';

export const planChoicesSchema = z.object({});

export type PlanChoices = z.infer<typeof planChoicesSchema>;
