import { z } from 'zod';

export const saltCellSettingsSchema = z.object({});

export type SaltCellSettings = z.infer<typeof saltCellSettingsSchema>;
