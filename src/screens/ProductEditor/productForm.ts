import { z } from 'zod';

import {
  createAmountSchema,
  getAmountValues,
  ignoredValueSchema,
  type QuantityValues,
} from '../../components/dose/amountForm';
import {
  createLabelRateSchema,
  getLabelRateValues,
  type LabelRateValues,
} from '../../components/dose/labelRateForm';
import { UNIT_PAIRS } from '../../services/chemistry/amounts/amountUnits';
import { getContainer } from '../../services/chemistry/amounts/secondMeasure';
import type { LabelRate } from '../../services/chemistry/products/labelRate';
import {
  DEFAULT_PHOSPHATE_LABEL_RATE,
  METRIC_PHOSPHATE_LABEL_RATE,
} from '../../services/chemistry/products/phosphateRemover';
import {
  type Container,
  CONTAINER_KINDS,
  hasEditableStrength,
} from '../../services/chemistry/products/product';
import {
  STRENGTH_SCALES,
  type StrengthScale,
} from '../../services/chemistry/products/strengthScales';
import type { Formatter } from '../../services/i18n/formatter';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import {
  createStrengthSchema,
  formatStrengthInput,
  getStrengthBasis,
} from '../../services/i18n/strengthInput';
import type { CatalogProduct } from '../../services/logbook/products/productCatalog';
import { MAX_AMOUNT } from '../../services/logbook/records/fields';
import type { ProductSettings } from '../../services/logbook/records/productSettings';

export interface ProductFormValues {
  strength: string;
  strengthScale: StrengthScale;
  labelRate: LabelRateValues;
  preferred: boolean;
  hidden: boolean;
  containerKind: Container['kind'] | 'none';
  containerSize: QuantityValues;
  packSize: QuantityValues;
  packPrice: string;
}

export const PRICE_RULE: NumberRule = { min: 0, max: MAX_AMOUNT };

function getPhosphateRate({ settings }: CatalogProduct, format: Formatter): LabelRate {
  return (
    settings.labelRate ??
    (format.units.dose === 'us' ? DEFAULT_PHOSPHATE_LABEL_RATE : METRIC_PHOSPHATE_LABEL_RATE)
  );
}

export function getProductFormValues(
  product: CatalogProduct,
  format: Formatter,
): ProductFormValues {
  const { preferred = false, hidden = false, pack } = product.settings;
  const basis = getStrengthBasis(product);
  const container = getContainer(product, format.units.dose);
  const blankSize = { text: '', unit: UNIT_PAIRS[format.units.dose][product.form].large };
  return {
    strength: formatStrengthInput(basis, format),
    strengthScale: basis.scale,
    labelRate: getLabelRateValues(getPhosphateRate(product, format), 'phosphate', format),
    preferred,
    hidden,
    containerKind: container?.kind ?? 'none',
    containerSize: container ? getAmountValues(container.size, format) : blankSize,
    packSize: pack ? getAmountValues(pack.size, format) : blankSize,
    packPrice: pack ? format.formatNumberInput(pack.price) : '',
  };
}

/** The output holds the settings to merge into the stored ones. An undefined value removes one. */
export function createProductFormSchema(
  values: ProductFormValues,
  product: CatalogProduct,
  format: Formatter,
): z.ZodType<ProductSettings, ProductFormValues> {
  const { containerKind: initialKind, containerSize: initialSize } = getProductFormValues(
    product,
    format,
  );
  // An unedited default container is not stored, so that it keeps following the dose units.
  const isContainerEdited =
    values.containerKind !== initialKind ||
    values.containerSize.text !== initialSize.text ||
    values.containerSize.unit !== initialSize.unit;
  const storesContainer = isContainerEdited || product.container !== undefined;
  const hasPack = values.packSize.text.trim() !== '' || values.packPrice.trim() !== '';
  return z
    .object({
      strength: createStrengthSchema(
        { strengthPct: product.strengthPct, scale: values.strengthScale },
        format,
      ),
      strengthScale: z.enum(STRENGTH_SCALES),
      labelRate: hasEditableStrength(product)
        ? ignoredValueSchema
        : createLabelRateSchema(
            values.labelRate,
            'phosphate',
            getPhosphateRate(product, format),
            format,
          ),
      preferred: z.boolean(),
      hidden: z.boolean(),
      containerKind: z.enum([...CONTAINER_KINDS, 'none']),
      containerSize:
        values.containerKind === 'none' ? ignoredValueSchema : createAmountSchema(format),
      packSize: hasPack ? createAmountSchema(format) : ignoredValueSchema,
      packPrice: hasPack ? createNumberSchema(PRICE_RULE, format) : ignoredValueSchema,
    })
    .transform(
      ({
        strength,
        strengthScale,
        labelRate,
        preferred,
        hidden,
        containerKind,
        containerSize,
        packSize,
        packPrice,
      }) => ({
        strengthPct: strength === product.strengthPct ? product.settings.strengthPct : strength,
        strengthScale: strengthScale === 'tradePct' ? undefined : strengthScale,
        labelRate,
        preferred: preferred && !hidden,
        hidden,
        container:
          storesContainer && containerKind !== 'none' && containerSize
            ? { kind: containerKind, size: containerSize }
            : undefined,
        pack:
          packSize && packPrice !== undefined ? { size: packSize, price: packPrice } : undefined,
      }),
    );
}
