import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';

import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../chemistry/parameters';
import { AMOUNT_UNITS } from '../../chemistry/units';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_AMOUNT = 100_000_000;
export const STRENGTH_RANGE = { min: 1, max: 100 };

const ID_LENGTH = 16;

/** Ids are also object keys, where a name such as "valueOf" would find an inherited property. */
const RESERVED_IDS = new Set(Object.getOwnPropertyNames(Object.prototype));

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !RESERVED_IDS.has(id), 'id must not name a property of Object.prototype');
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const epochMsSchema = z.number().int().min(0).max(Date.UTC(2200, 0));
export const strengthSchema = z.number().min(STRENGTH_RANGE.min).max(STRENGTH_RANGE.max);

export const amountSchema = z.object({
  amount: z.number().positive().max(MAX_AMOUNT),
  unit: z.enum(AMOUNT_UNITS),
});

const readingShape = Object.fromEntries(
  MEASURED_PARAMETERS.map((parameter) => {
    const { min, max } = PARAMETER_DEFINITIONS[parameter].possibleRange;
    return [parameter, z.number().min(min).max(max).optional()];
  }),
) as Record<MeasuredParameter, z.ZodOptional<z.ZodNumber>>;

export const readingsSchema = z.strictObject(readingShape);

/** Hermes has no crypto.getRandomValues, and record ids only need to be unique. */
export function createId(): string {
  return nanoid(ID_LENGTH);
}
