import { z } from 'zod';

import { UNIT_SYSTEMS } from '../../chemistry/unitPreferences';
import { DATE_FORMATS, LANGUAGES } from './settings';

export const REPORT_OUTPUTS = ['pdf', 'text'] as const;
export const PAPER_SIZES = ['letter', 'a4'] as const;

/** A pool's service report. An absent value follows the app's settings or the device's region. */
export const reportSettingsSchema = z.object({
  output: z.enum(REPORT_OUTPUTS).default('pdf'),
  paperSize: z.enum(PAPER_SIZES).optional(),
  language: z.enum(LANGUAGES).optional(),
  dateFormat: z.enum(DATE_FORMATS).optional(),
  unitSystem: z.enum(UNIT_SYSTEMS).optional(),
});

export type PaperSize = (typeof PAPER_SIZES)[number];
export type ReportSettings = z.infer<typeof reportSettingsSchema>;
