import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SegmentedField } from '../../../components/Segmented';
import { AMOUNT_RULE, listUnitOptions } from '../../components/dose/amountForm';
import { QuantityField } from '../../components/dose/QuantityField';
import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import { UNIT_PAIRS } from '../../services/chemistry/amounts/amountUnits';
import { getContainer } from '../../services/chemistry/amounts/secondMeasure';
import { CONTAINER_KINDS_BY_FORM } from '../../services/chemistry/products/product';
import type { CatalogProduct } from '../../services/logbook/products/productCatalog';
import { PRICE_RULE, type ProductFormValues } from './productForm';

/** The container that doses are counted in, and the pack that their cost comes from. */
export function PackagingFields({ product }: { product: CatalogProduct }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control, setValue } = useFormContext<ProductFormValues>();
  const [containerKind, containerSize, packSize] = useWatch({
    control,
    name: ['containerKind', 'containerSize', 'packSize'],
  });
  const doseSystem = format.units.dose;
  // Without a container of its own, a product falls back to its default.
  const hasDefaultContainer =
    getContainer({ ...product, container: undefined }, doseSystem) !== undefined;
  const kinds = [
    ...(hasDefaultContainer ? [] : (['none'] as const)),
    ...CONTAINER_KINDS_BY_FORM[product.form],
  ];

  function changeContainerKind(kind: ProductFormValues['containerKind']): void {
    if (kind === containerKind) return;
    const { small, large } = UNIT_PAIRS[doseSystem][product.form];
    setValue('containerKind', kind, { shouldDirty: true });
    setValue('containerSize', { text: '', unit: kind === 'jug' || kind === 'bag' ? large : small });
  }

  return (
    <>
      <SegmentedField
        label={t('chemicals.containerLabel')}
        options={kinds.map((value) => ({
          value,
          label:
            value === 'none' ? t('chemicals.noContainer') : t(`additions.containerUnit.${value}`),
        }))}
        value={containerKind}
        onChange={changeContainerKind}
      />
      {containerKind !== 'none' && (
        <QuantityField
          name="containerSize"
          label={t(`chemicals.containerSize.${containerKind}`)}
          rule={AMOUNT_RULE}
          unitOptions={listUnitOptions(product.form, format, containerSize.unit)}
        />
      )}
      <QuantityField
        name="packSize"
        label={t('chemicals.packSize')}
        rule={AMOUNT_RULE}
        unitOptions={listUnitOptions(product.form, format, packSize.unit)}
      />
      <FormNumberField
        control={control}
        name="packPrice"
        label={t('chemicals.packPrice')}
        hint={t('chemicals.packHint')}
        rule={PRICE_RULE}
      />
    </>
  );
}
