import { z } from 'zod';

import { MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { OFF_SCALE_SIDES } from '../../chemistry/testKits';
import { createTimestamp } from '../time';
import {
  amountSchema,
  createId,
  epochMsSchema,
  idSchema,
  noteSchema,
  readingsSchema,
  strengthSchema,
} from './fields';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Longer than a typed name, because it also holds translated built-in names. */
const storedNameSchema = z.string().min(1).max(200);

const entrySchema = z.object({
  id: idSchema,
  poolId: idSchema,
  at: epochMsSchema,
  utcOffsetMinutes: z.number().int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  note: noteSchema,
  updatedAt: epochMsSchema,
});

export const waterTestSchema = entrySchema.extend({
  values: readingsSchema.refine(
    (values) => Object.values(values).some((value) => value !== undefined),
    'values must contain at least one reading',
  ),
  /** Readings at the end of the kit's scale, with the side on which the true value may lie. */
  offScale: z.partialRecord(z.enum(MEASURED_PARAMETERS), z.enum(OFF_SCALE_SIDES)).optional(),
});

/** `name` and `strengthPct` are copied at logging time, so later product edits change nothing. */
export const additionSchema = entrySchema.extend({
  chemicalId: idSchema,
  name: storedNameSchema,
  strengthPct: strengthSchema,
  ...amountSchema.shape,
  cost: z.number().nonnegative().optional(),
});

export const maintenanceEventSchema = entrySchema.extend({
  items: z.array(z.object({ itemId: idSchema, name: storedNameSchema })).min(1),
  /** Percentage of the water replaced; 100 is a full drain. */
  replacedPct: z.number().positive().max(100).optional(),
});

export type Entry = z.infer<typeof entrySchema>;
export type WaterTest = z.infer<typeof waterTestSchema>;
export type Addition = z.infer<typeof additionSchema>;
export type MaintenanceEvent = z.infer<typeof maintenanceEventSchema>;

/** The common fields of a new entry dated `now`. */
export function createEntry(poolId: string, now: number): Entry {
  return { id: createId(), poolId, ...createTimestamp(now), note: '', updatedAt: now };
}
