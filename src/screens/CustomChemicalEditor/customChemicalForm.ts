import { z } from 'zod';

import { ignoredValueSchema } from '../../components/dose/amountForm';
import {
  createLabelRateSchema,
  getLabelRateValues,
  type LabelRateValues,
} from '../../components/dose/labelRateForm';
import type { Adjustment } from '../../services/chemistry/products/product';
import {
  BUILT_IN_PRODUCT_IDS,
  type BuiltInProductId,
} from '../../services/chemistry/products/productIds';
import type { Formatter } from '../../services/i18n/formatter';
import {
  createStrengthSchema,
  formatStrengthInput,
  getStrengthBasis,
  type StrengthBasis,
} from '../../services/i18n/strengthInput';
import {
  type CustomChemical,
  customChemicalSchema,
} from '../../services/logbook/records/customChemical';
import { createId, nameSchema } from '../../services/logbook/records/fields';

export interface CustomChemicalValues {
  name: string;
  kind: CustomChemical['kind'];
  builtInId: BuiltInProductId | null;
  strength: string;
  adjustment: Adjustment;
  labelRate: LabelRateValues;
}

const DEFAULT_ADJUSTMENT: Adjustment = { parameter: 'ta', direction: 'up' };

export function getCustomStrengthBasis(original: CustomChemical | undefined): StrengthBasis {
  return getStrengthBasis(original ?? { strengthPct: 100 });
}

export function getCustomChemicalValues(
  original: CustomChemical | undefined,
  format: Formatter,
): CustomChemicalValues {
  const labelRateChemical = original?.kind === 'labelRate' ? original : undefined;
  const { parameter, direction } = labelRateChemical ?? DEFAULT_ADJUSTMENT;
  return {
    name: original?.name ?? '',
    kind: original?.kind ?? 'builtInCopy',
    builtInId: original?.kind === 'builtInCopy' ? original.builtInId : null,
    strength: formatStrengthInput(getCustomStrengthBasis(original), format),
    adjustment: { parameter, direction },
    labelRate: getLabelRateValues(labelRateChemical?.labelRate, parameter, format),
  };
}

export function createCustomChemicalSchema(
  values: CustomChemicalValues,
  original: CustomChemical | undefined,
  format: Formatter,
): z.ZodType<CustomChemical, CustomChemicalValues> {
  const isCopy = values.kind === 'builtInCopy';
  const storedRate = original?.kind === 'labelRate' ? original.labelRate : undefined;
  return z
    .object({
      name: z.string().trim().min(1, format.t('validation.nameRequired')).pipe(nameSchema),
      kind: z.enum(['builtInCopy', 'labelRate']),
      builtInId: isCopy
        ? z.enum(BUILT_IN_PRODUCT_IDS, format.t('products.required'))
        : ignoredValueSchema,
      strength: createStrengthSchema(getCustomStrengthBasis(original), format),
      adjustment: z.custom<Adjustment>(),
      labelRate: isCopy
        ? ignoredValueSchema
        : createLabelRateSchema(values.labelRate, values.adjustment.parameter, storedRate, format),
    })
    .transform(({ strength, adjustment, ...fields }) =>
      // The record schema drops the fields of the other kind.
      customChemicalSchema.parse({
        ...fields,
        ...adjustment,
        id: original?.id ?? createId(),
        strengthPct: strength,
        isDeleted: false,
      }),
    );
}
