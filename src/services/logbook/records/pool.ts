import { z } from 'zod';

import {
  LINERS,
  MAX_VOLUME_LITRES,
  POOL_KINDS,
  PRESET_IDS,
  SANITIZERS,
} from '../../chemistry/poolTraits';
import { UNIT_SYSTEMS } from '../../chemistry/unitPreferences';
import { cleanupStateSchema } from './cleanupState';
import { epochMsSchema, idSchema, nameSchema, noteSchema, readingsSchema } from './fields';
import { planChoicesSchema } from './planChoices';
import { poolProductsSchema } from './productSettings';
import { reminderSettingsSchema } from './reminderSettings';
import { reportSettingsSchema } from './reportSettings';
import { saltCellSettingsSchema } from './saltCellSettings';
import { saltRangeSchema, targetOverridesSchema } from './targetSettings';
import { testEntrySettingsSchema } from './testEntrySettings';

export const MAX_POOL_COUNT = 5;

export const poolSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(POOL_KINDS),
  volumeLitres: z.number().positive().max(MAX_VOLUME_LITRES),
  liner: z.enum(LINERS),
  sanitizer: z.enum(SANITIZERS),
  presetId: z.enum(PRESET_IDS),
  notes: noteSchema,
  createdAt: epochMsSchema,
  sortOrder: z.number().int(),
  /** Selects the default acid, which must not change when the display units do. */
  unitSystemAtCreation: z.enum(UNIT_SYSTEMS),
  targetOverrides: targetOverridesSchema.prefault({}),
  saltRange: saltRangeSchema.nullable().default(null),
  /** Only the values that the user entered. */
  fillWater: readingsSchema.prefault({}),
  products: poolProductsSchema.prefault({}),
  planChoices: planChoicesSchema.nullable().default(null),
  cleanup: cleanupStateSchema.nullable().default(null),
  saltCell: saltCellSettingsSchema.nullable().default(null),
  reminders: reminderSettingsSchema.prefault({}),
  testEntry: testEntrySettingsSchema.prefault({}),
  report: reportSettingsSchema.prefault({}),
});

export type Pool = z.infer<typeof poolSchema>;
