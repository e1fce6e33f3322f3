import { z } from 'zod';

export const TEST_METHODS = ['number', 'strip', 'drops'] as const;
export const SAMPLE_SIZES_ML = [10, 25] as const;

const sampleSizeSchema = z.literal(SAMPLE_SIZES_ML);

/** How the pool's last test was entered. */
export const testEntrySettingsSchema = z.object({
  method: z.enum(TEST_METHODS).default('number'),
  /** For each titration. The defaults are the sizes that kit instructions give first. */
  sampleSizesMl: z
    .object({
      sanitizer: sampleSizeSchema.default(10),
      ta: sampleSizeSchema.default(25),
      ch: sampleSizeSchema.default(25),
    })
    .prefault({}),
});

export type TestEntrySettings = z.infer<typeof testEntrySettingsSchema>;
