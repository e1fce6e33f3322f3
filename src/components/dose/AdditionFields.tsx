import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/Segmented';
import { useFormat } from '../../hooks/useFormat';
import { getContainer } from '../../services/chemistry/amounts/secondMeasure';
import { isMassUnit } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { formatContainer, formatProductDescription } from '../../services/i18n/productText';
import type {
  CatalogProduct,
  ProductCatalog,
} from '../../services/logbook/products/productCatalog';
import { listOfferedProducts } from '../../services/logbook/products/productSelection';
import { type AdditionValues, getBlankAdditionValues } from './additionForm';
import { AMOUNT_RULE, listUnitOptions } from './amountForm';
import { ProductFields } from './ProductFields';
import { QuantityField } from './QuantityField';

interface AdditionFieldsProps {
  catalog: ProductCatalog;
  /** The product that the form's values name. */
  product: CatalogProduct | undefined;
  /** The stored name of a chemical that is not in the catalog. */
  unknownName?: string;
}

function listQuantityOptions(
  product: CatalogProduct | undefined,
  unit: AdditionValues['amount']['unit'],
  format: Formatter,
): Option<string>[] {
  const options = listUnitOptions(product?.form, format, unit === 'container' ? undefined : unit);
  const container = product && getContainer(product, format.units.dose);
  if (!container) return options;
  return [
    {
      value: 'container',
      label: format.t(`additions.containerUnit.${container.kind}`),
      description: formatContainer(container, format),
    },
    ...options,
  ];
}

/** Chemical, strength, amount and unit, for a FormProvider whose `addition` is AdditionValues. */
export function AdditionFields({ catalog, product, unknownName }: AdditionFieldsProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control, setValue } = useFormContext<{ addition: AdditionValues }>();
  const { error } = useController({ control, name: 'addition.chemicalId' }).fieldState;
  const { field: strengthField } = useController({ control, name: 'addition.strength' });
  const amount = useWatch({ control, name: 'addition.amount' });
  const container =
    product && amount.unit === 'container' ? getContainer(product, format.units.dose) : undefined;

  function changeProduct(nextProduct: CatalogProduct): void {
    if (nextProduct.id === product?.id) return;
    const values = getBlankAdditionValues(nextProduct, format);
    // A number must not silently take on another unit.
    const keepsAmount =
      amount.text !== '' &&
      amount.unit !== 'container' &&
      isMassUnit(amount.unit) === (nextProduct.form === 'solid');
    setValue('addition', keepsAmount ? { ...values, amount } : values, { shouldDirty: true });
  }

  return (
    <>
      <ProductFields
        label={t('products.chemical')}
        products={listOfferedProducts(catalog)}
        product={product}
        onChangeProduct={changeProduct}
        placeholder={unknownName}
        error={error?.message}
        strengthText={strengthField.value}
        onChangeStrength={strengthField.onChange}
      />
      {product?.adjustments.length === 0 && (
        <Notice
          message={t('additions.logOnly', {
            description: formatProductDescription({ ...product, customName: null }, format),
          })}
        />
      )}
      <QuantityField
        name="addition.amount"
        label={t('additions.amount')}
        hint={container && formatContainer(container, format)}
        rule={AMOUNT_RULE}
        unitOptions={listQuantityOptions(product, amount.unit, format)}
      />
    </>
  );
}
