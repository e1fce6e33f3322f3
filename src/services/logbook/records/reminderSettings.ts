import { z } from 'zod';

export const reminderSettingsSchema = z.object({});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
