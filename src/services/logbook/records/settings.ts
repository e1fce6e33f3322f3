import { z } from 'zod';

import { UNIT_OPTIONS, UNIT_SYSTEMS } from '../../chemistry/unitPreferences';
import { idSchema } from './fields';

export const LANGUAGES = ['en', 'es', 'fr'] as const;
export const DATE_FORMATS = ['mdy', 'dmy', 'ymd'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const MAX_BUSINESS_NAME_LENGTH = 80;

export type Language = (typeof LANGUAGES)[number];
export type DateFormat = (typeof DATE_FORMATS)[number];

const unitOverridesSchema = z
  .object({
    volume: z.enum(UNIT_OPTIONS.volume),
    length: z.enum(UNIT_OPTIONS.length),
    dose: z.enum(UNIT_OPTIONS.dose),
    temperature: z.enum(UNIT_OPTIONS.temperature),
    alkalinity: z.enum(UNIT_OPTIONS.alkalinity),
    hardness: z.enum(UNIT_OPTIONS.hardness),
    salt: z.enum(UNIT_OPTIONS.salt),
    phosphate: z.enum(UNIT_OPTIONS.phosphate),
  })
  .partial();

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  unitSystem: z.enum(UNIT_SYSTEMS).default('us'),
  unitOverrides: unitOverridesSchema.prefault({}),
  dateFormat: z.enum(DATE_FORMATS).default('mdy'),
  theme: z.enum(THEME_MODES).default('system'),
  highContrast: z.boolean().default(false),
  activePoolId: idSchema.nullable().default(null),
  /** Printed on service reports. */
  businessName: z.string().max(MAX_BUSINESS_NAME_LENGTH).default(''),
});

export type Settings = z.infer<typeof settingsSchema>;
