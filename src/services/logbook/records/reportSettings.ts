import { z } from 'zod';

export const reportSettingsSchema = z.object({});

export type ReportSettings = z.infer<typeof reportSettingsSchema>;
