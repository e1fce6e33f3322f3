import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import { LabelRateFields } from '../../components/dose/LabelRateFields';
import { StrengthField, StrengthWarning } from '../../components/dose/StrengthField';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { hasEditableStrength, isDryChlorine } from '../../services/chemistry/products/product';
import {
  STRENGTH_SCALES,
  type StrengthScale,
} from '../../services/chemistry/products/strengthScales';
import { formatStrengthInput } from '../../services/i18n/strengthInput';
import type { CatalogProduct } from '../../services/logbook/products/productCatalog';
import type { ProductFormValues } from './productForm';

/** The strength as the label prints it or, for a phosphate remover, the label's rate. */
export function StrengthFields({ product }: { product: CatalogProduct }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control } = useFormContext<ProductFormValues>();
  const { field: strengthField } = useController({ control, name: 'strength' });
  const { field: scaleField } = useController({ control, name: 'strengthScale' });
  const { builtInId, strengthPct } = product;
  const basis = { strengthPct, scale: scaleField.value };
  const inputProps = { basis, text: strengthField.value, onChangeText: strengthField.onChange };

  /** A typed number came from the label and is kept. A prefilled one is converted. */
  function changeScale(scale: StrengthScale): void {
    if (strengthField.value === formatStrengthInput(basis, format)) {
      strengthField.onChange(formatStrengthInput({ strengthPct, scale }, format));
    }
    scaleField.onChange(scale);
  }

  if (!hasEditableStrength(product)) {
    return (
      <>
        <Notice message={t('chemicals.phosphateRate')} />
        <LabelRateFields parameter="phosphate" direction="down" />
      </>
    );
  }

  return (
    <>
      {builtInId === 'sodium-hypochlorite' && (
        <SelectField
          label={t('chemicals.scaleLabel')}
          options={STRENGTH_SCALES.map((value) => ({
            value,
            label: t(`chemicals.scale.${value}`),
            description: t(`chemicals.scaleDescription.${value}`),
          }))}
          value={scaleField.value}
          onChange={changeScale}
        />
      )}
      <StrengthField
        {...inputProps}
        hint={t(
          isDryChlorine(product) ? 'chemicals.availableChlorineHint' : 'chemicals.strengthHint',
        )}
      />
      <StrengthWarning {...inputProps} builtInId={builtInId} />
    </>
  );
}
