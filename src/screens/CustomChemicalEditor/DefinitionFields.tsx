import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { LabelRateFields } from '../../components/dose/LabelRateFields';
import { ProductFields } from '../../components/dose/ProductFields';
import { StrengthField } from '../../components/dose/StrengthField';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { BUILT_IN_PRODUCTS } from '../../services/chemistry/products/builtInProducts';
import { LABEL_RATE_ADJUSTMENTS } from '../../services/chemistry/products/labelRateProduct';
import { canAdjust, type Product } from '../../services/chemistry/products/product';
import { formatAdjustment } from '../../services/i18n/productText';
import { formatStrengthInput, getStrengthBasis } from '../../services/i18n/strengthInput';
import type { CustomChemical } from '../../services/logbook/records/customChemical';
import { type CustomChemicalValues, getCustomStrengthBasis } from './customChemicalForm';

/** What the chemical is: a built-in at another strength, or a rate from its label. */
export function DefinitionFields({
  original,
}: {
  original: CustomChemical | undefined;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control, setValue } = useFormContext<CustomChemicalValues>();
  const [kind, adjustment] = useWatch({ control, name: ['kind', 'adjustment'] });
  const { field: builtInField, fieldState: builtInState } = useController({
    control,
    name: 'builtInId',
  });
  const { field: strengthField } = useController({ control, name: 'strength' });

  function changeBuiltIn(product: Product): void {
    if (product.builtInId === builtInField.value) return;
    builtInField.onChange(product.builtInId);
    strengthField.onChange(formatStrengthInput(getStrengthBasis(product), format));
  }

  if (kind === 'builtInCopy') {
    return (
      <ProductFields
        label={t('chemicals.ingredient')}
        products={Object.values(BUILT_IN_PRODUCTS)}
        product={builtInField.value ? BUILT_IN_PRODUCTS[builtInField.value] : undefined}
        onChangeProduct={changeBuiltIn}
        error={builtInState.error?.message}
        strengthText={strengthField.value}
        onChangeStrength={strengthField.onChange}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('chemicals.purpose')}
        hint={adjustment.parameter === 'ph' ? t('doses.approximate') : undefined}
        options={LABEL_RATE_ADJUSTMENTS.map((option, index) => ({
          value: index,
          label: formatAdjustment(option, format),
        }))}
        value={LABEL_RATE_ADJUSTMENTS.findIndex((option) =>
          canAdjust({ adjustments: [option] }, adjustment),
        )}
        onChange={(index) =>
          setValue('adjustment', LABEL_RATE_ADJUSTMENTS[index] ?? adjustment, { shouldDirty: true })
        }
      />
      <LabelRateFields {...adjustment} />
      <StrengthField
        basis={getCustomStrengthBasis(original)}
        text={strengthField.value}
        onChangeText={strengthField.onChange}
        hint={t('chemicals.rateStrengthHint')}
      />
    </>
  );
}
