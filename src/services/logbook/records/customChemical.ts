import { z } from 'zod';

import { DIRECTIONS, MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { LABEL_RATE_ADJUSTMENTS } from '../../chemistry/products/labelRateProduct';
import { canAdjust } from '../../chemistry/products/product';
import { BUILT_IN_PRODUCT_IDS } from '../../chemistry/products/productIds';
import { idSchema, nameSchema, strengthSchema } from './fields';
import { labelRateSchema } from './productSettings';

const commonSchema = z.object({
  id: idSchema,
  name: nameSchema,
  strengthPct: strengthSchema,
  /** A deleted chemical is kept, so the effect of its logged additions stays known. */
  isDeleted: z.boolean(),
});

const builtInCopySchema = commonSchema.extend({
  kind: z.literal('builtInCopy'),
  builtInId: z.enum(BUILT_IN_PRODUCT_IDS),
});

/** `labelRate` describes the product at `strengthPct`; its unit decides solid or liquid. */
const labelRateChemicalSchema = commonSchema
  .extend({
    kind: z.literal('labelRate'),
    parameter: z.enum(MEASURED_PARAMETERS),
    direction: z.enum(DIRECTIONS),
    labelRate: labelRateSchema,
  })
  .refine(
    (chemical) => canAdjust({ adjustments: LABEL_RATE_ADJUSTMENTS }, chemical),
    'parameter and direction must be one of LABEL_RATE_ADJUSTMENTS',
  );

export const customChemicalSchema = z.discriminatedUnion('kind', [
  builtInCopySchema,
  labelRateChemicalSchema,
]);

export type CustomChemical = z.infer<typeof customChemicalSchema>;
