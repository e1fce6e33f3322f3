import { z } from 'zod';

export const testEntrySettingsSchema = z.object({});

export type TestEntrySettings = z.infer<typeof testEntrySettingsSchema>;
