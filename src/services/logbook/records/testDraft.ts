import { z } from 'zod';

import { MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { OFF_SCALE_SIDES } from '../../chemistry/testKits';
import { entryDetailsSchema, timestampSchema } from '../entryDetails';
import { sampleSizeSchema } from './testEntrySettings';

/** One row of the test form. */
export const readingInputSchema = z.object({
  text: z.string(),
  /** Set when `text` is a count of drops instead of a value in the display unit. */
  sampleSizeMl: sampleSizeSchema.nullable(),
  offScale: z.enum(OFF_SCALE_SIDES).nullable(),
  /**
   * In storage units: a value that was stored, picked from a list or confirmed after a warning. It
   * is saved instead of `text`, which may be rounded, and raises no warning.
   */
  confirmedValue: z.number().nullable(),
});

const draftReadingSchema = z.object({
  input: readingInputSchema,
  /** The display unit when the draft was written. */
  unit: z.string(),
  /** In storage units, for restoring under another display unit. Null when the text is invalid. */
  value: z.number().nullable(),
});

export const testDraftSchema = z.object({
  readings: z.partialRecord(z.enum(MEASURED_PARAMETERS), draftReadingSchema),
  details: entryDetailsSchema,
  lastEdit: timestampSchema,
});

export type ReadingInput = z.infer<typeof readingInputSchema>;
export type TestDraft = z.infer<typeof testDraftSchema>;
