import { z } from 'zod';

import { SAMPLE_SIZES_ML } from '../../chemistry/testKits';

export const TEST_METHODS = ['number', 'strip', 'drops'] as const;

export const sampleSizeSchema = z.literal(SAMPLE_SIZES_ML);

/** How the pool's last test was entered. */
export const testEntrySettingsSchema = z.object({
  method: z.enum(TEST_METHODS).default('number'),
  sampleSizesMl: z
    .object({
      sanitizer: sampleSizeSchema.default(10),
      ta: sampleSizeSchema.default(25),
      ch: sampleSizeSchema.default(25),
      salt: sampleSizeSchema.default(10),
    })
    .prefault({}),
});

export type TestEntrySettings = z.infer<typeof testEntrySettingsSchema>;
