import { z } from 'zod';

import { MAX_VOLUME_LITRES } from '../../chemistry/poolTraits';
import { CONTAINER_KINDS } from '../../chemistry/products/product';
import { STRENGTH_SCALES } from '../../chemistry/products/strengthScales';
import { amountSchema, idSchema, MAX_AMOUNT, strengthSchema } from './fields';

/** Keeps the yield, a ratio of the three values, finite and above zero. */
const MIN_LABEL_VALUE = 1e-6;

export const labelRateSchema = amountSchema.extend({
  amount: z.number().min(MIN_LABEL_VALUE).max(MAX_AMOUNT),
  change: z.number().min(MIN_LABEL_VALUE).max(MAX_AMOUNT),
  volumeLitres: z.number().min(MIN_LABEL_VALUE).max(MAX_VOLUME_LITRES),
});

const productSettingsSchema = z.object({
  /** For liquid chlorine, trade % whatever `strengthScale` is. */
  strengthPct: strengthSchema.optional(),
  /** Liquid chlorine only: the scale in which the strength is typed and shown. */
  strengthScale: z.enum(STRENGTH_SCALES).optional(),
  preferred: z.boolean().optional(),
  hidden: z.boolean().optional(),
  /** Phosphate remover only. Storing a rate confirms it. */
  labelRate: labelRateSchema.optional(),
  container: z.object({ kind: z.enum(CONTAINER_KINDS), size: amountSchema }).optional(),
  pack: z
    .object({ size: amountSchema, price: z.number().nonnegative().max(MAX_AMOUNT) })
    .optional(),
});

/** A pool's product settings, keyed by chemical id. */
export const poolProductsSchema = z.record(idSchema, productSettingsSchema);

export type ProductSettings = z.infer<typeof productSettingsSchema>;
