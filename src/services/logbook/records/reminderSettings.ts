import { z } from 'zod';

import { epochMsSchema, idSchema } from './fields';

export const INTERVAL_DAYS_RANGE = { min: 1, max: 3_650 };
export const BATHERS_PER_DAY_RANGE = { min: 0.1, max: 200 };

const maintenanceScheduleSchema = z.object({
  intervalDays: z.number().int().min(INTERVAL_DAYS_RANGE.min).max(INTERVAL_DAYS_RANGE.max),
  /** The first interval of an item that was never logged starts here. */
  startedAt: epochMsSchema,
});

/** The schedules decide what is due. `notifications` only decides what is also announced. */
export const reminderSettingsSchema = z.object({
  notifications: z
    .object({
      retest: z.boolean().default(false),
      testing: z.boolean().default(false),
      maintenance: z.boolean().default(false),
    })
    .prefault({}),
  /** Local time of the testing and maintenance notifications. */
  time: z
    .object({ hour: z.number().int().min(0).max(23), minute: z.number().int().min(0).max(59) })
    .default({ hour: 9, minute: 0 }),
  /** 0 is Sunday. */
  testWeekdays: z.array(z.number().int().min(0).max(6)).max(7).default([]),
  /** Keyed by item id. An absent item is never due. */
  maintenance: z.record(idSchema, maintenanceScheduleSchema).default({}),
  /** Spas only. */
  bathersPerDay: z
    .number()
    .min(BATHERS_PER_DAY_RANGE.min)
    .max(BATHERS_PER_DAY_RANGE.max)
    .default(1),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
