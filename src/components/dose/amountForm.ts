import { z } from 'zod';

import type { Option } from '../../../components/Segmented';
import { listAmountUnits } from '../../services/chemistry/amounts/amountUnits';
import type { Product } from '../../services/chemistry/products/product';
import { type Amount, AMOUNT_UNITS, type AmountUnit } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { MAX_AMOUNT } from '../../services/logbook/records/fields';

/** The form value of a QuantityField. */
export interface QuantityValues<UnitValue extends string = AmountUnit> {
  text: string;
  unit: UnitValue;
}

export const AMOUNT_RULE: NumberRule = { min: 0, isMinExclusive: true, max: MAX_AMOUNT };

/** For a form value whose fields are not shown. */
export const ignoredValueSchema = z.any().transform(() => undefined);

export function getAmountValues({ amount, unit }: Amount, format: Formatter): QuantityValues {
  return { text: format.formatNumberInput(amount), unit };
}

export function createAmountSchema(
  format: Formatter,
  rule = AMOUNT_RULE,
): z.ZodType<Amount, QuantityValues> {
  return z
    .object({ text: createNumberSchema(rule, format), unit: z.enum(AMOUNT_UNITS) })
    .transform(({ text, unit }) => ({ amount: text, unit }));
}

/** The units for `form`, or for both forms if it is undefined. `storedUnit` is always included. */
export function listUnitOptions(
  form: Product['form'] | undefined,
  format: Formatter,
  storedUnit?: AmountUnit,
): Option<AmountUnit>[] {
  const forms = form ? [form] : (['solid', 'liquid'] as const);
  const amountUnits = forms.flatMap((productForm) =>
    listAmountUnits(productForm, format.units.dose),
  );
  if (storedUnit && !amountUnits.includes(storedUnit)) amountUnits.push(storedUnit);
  return amountUnits.map((unit) => ({
    value: unit,
    label: format.formatUnit(unit),
    description: format.t(`additions.unitName.${unit}`),
  }));
}
