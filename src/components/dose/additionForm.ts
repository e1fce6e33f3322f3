import { z } from 'zod';

import { UNIT_PAIRS } from '../../services/chemistry/amounts/amountUnits';
import { getContainer } from '../../services/chemistry/amounts/secondMeasure';
import type { Container } from '../../services/chemistry/products/product';
import { type Amount, type AmountUnit, trimFloatError } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import {
  createStrengthSchema,
  formatStrengthInput,
  getStrengthBasis,
} from '../../services/i18n/strengthInput';
import { resolveAdditionProduct } from '../../services/logbook/products/additions';
import type {
  CatalogProduct,
  ProductCatalog,
} from '../../services/logbook/products/productCatalog';
import type { Addition } from '../../services/logbook/records/entries';
import { MAX_AMOUNT } from '../../services/logbook/records/fields';
import {
  AMOUNT_RULE,
  createAmountSchema,
  getAmountValues,
  type QuantityValues,
} from './amountForm';

/** The form values that the addition editor and the calculator's what-if mode share. */
export interface AdditionValues {
  chemicalId: string;
  strength: string;
  /** With the unit 'container', the text counts the product's tablets, jugs, bags or scoops. */
  amount: QuantityValues<AmountUnit | 'container'>;
}

export type AdditionDose = Pick<Addition, 'chemicalId' | 'strengthPct' | 'amount' | 'unit'>;

/** Blank values for `product`, counted in tablets if it is sold as tablets. */
export function getBlankAdditionValues(
  product: CatalogProduct | undefined,
  format: Formatter,
): AdditionValues {
  const doseSystem = format.units.dose;
  const isTablet = product && getContainer(product, doseSystem)?.kind === 'tablet';
  return {
    chemicalId: product?.id ?? '',
    strength: formatStrengthInput(getStrengthBasis(product ?? { strengthPct: 100 }), format),
    amount: {
      text: '',
      unit: isTablet ? 'container' : UNIT_PAIRS[doseSystem][product?.form ?? 'liquid'].small,
    },
  };
}

/** The catalog's product, at the strength of `initial` if that is the same product. */
export function findFormProduct(
  catalog: ProductCatalog,
  chemicalId: string,
  initial?: Partial<AdditionDose>,
): CatalogProduct | undefined {
  return initial?.chemicalId === chemicalId && initial.strengthPct !== undefined
    ? resolveAdditionProduct(catalog, { chemicalId, strengthPct: initial.strengthPct })
    : catalog.productsById.get(chemicalId);
}

export function getAdditionValues(
  catalog: ProductCatalog,
  initial: Partial<AdditionDose>,
  format: Formatter,
): AdditionValues {
  const { chemicalId = '', amount, unit } = initial;
  const blankValues = getBlankAdditionValues(findFormProduct(catalog, chemicalId, initial), format);
  return {
    ...blankValues,
    chemicalId,
    amount: amount && unit ? getAmountValues({ amount, unit }, format) : blankValues.amount,
  };
}

function createCountSchema(
  { size }: Container,
  format: Formatter,
): z.ZodType<Amount, { text: string }> {
  const rule = { ...AMOUNT_RULE, max: Math.floor(MAX_AMOUNT / size.amount) };
  return z.object({ text: createNumberSchema(rule, format) }).transform(({ text: count }) => ({
    amount: trimFloatError(count * size.amount),
    unit: size.unit,
  }));
}

/** `product` is the one that `values` name. It is undefined for an imported, unknown chemical. */
export function createAdditionDoseSchema(
  values: AdditionValues,
  product: CatalogProduct | undefined,
  format: Formatter,
): z.ZodType<AdditionDose, AdditionValues> {
  const container =
    product && values.amount.unit === 'container' && getContainer(product, format.units.dose);
  return z
    .custom<AdditionValues>()
    .pipe(
      z.object({
        chemicalId: z.string().min(1, format.t('products.required')),
        strength: createStrengthSchema(getStrengthBasis(product ?? { strengthPct: 100 }), format),
        amount: z
          .any()
          .pipe(container ? createCountSchema(container, format) : createAmountSchema(format)),
      }),
    )
    .transform(({ chemicalId, strength, amount }) => ({
      chemicalId,
      strengthPct: strength,
      ...amount,
    }));
}
