import { z } from 'zod';

import { PARAMETERS } from '../../chemistry/parameters';

const targetRangeSchema = z
  .object({ min: z.number(), ideal: z.number(), max: z.number() })
  .refine(({ min, ideal, max }) => min <= ideal && ideal <= max, 'expected min <= ideal <= max');

/** A range is overridden whole: a preset change could otherwise move min above max. */
export const targetOverridesSchema = z.partialRecord(
  z.enum(PARAMETERS),
  z.object({ enabled: z.boolean().optional(), range: targetRangeSchema.optional() }),
);

/** The salt range that the pool's salt cell requires, in ppm. */
export const saltRangeSchema = z
  .object({ min: z.number().nonnegative(), max: z.number().positive() })
  .refine(({ min, max }) => min <= max, 'expected min <= max');
