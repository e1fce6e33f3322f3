import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PickerField } from '../../../components/PickerField';
import { Row } from '../../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { hasEditableStrength, type Product } from '../../services/chemistry/products/product';
import { formatProductName } from '../../services/i18n/productText';
import { getStrengthBasis } from '../../services/i18n/strengthInput';
import { ProductSheet } from './ProductSheet';
import { StrengthField, StrengthWarning } from './StrengthField';

const MIN_PICKER_WIDTH = 170;
const MIN_STRENGTH_WIDTH = 112;

interface ProductFieldsProps<T> {
  label: string;
  products: readonly T[];
  /** At the strength that `strengthText` was prefilled with. */
  product: T | undefined;
  onChangeProduct: (product: T) => void;
  /** Shown while `product` is undefined. */
  placeholder?: string;
  error?: string;
  strengthText: string;
  onChangeStrength: (text: string) => void;
}

/** A product picker beside the product's strength. */
export function ProductFields<T extends Product>({
  label,
  products,
  product,
  onChangeProduct,
  placeholder,
  error,
  strengthText,
  onChangeStrength,
}: ProductFieldsProps<T>): ReactNode {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const strengthProps = product &&
    hasEditableStrength(product) && {
      builtInId: product.builtInId,
      basis: getStrengthBasis(product),
      text: strengthText,
      onChangeText: onChangeStrength,
    };
  return (
    <>
      <Row wrap gap="md" align="flex-start" testID="field-row">
        <View style={[styles.picker, { flexBasis: MIN_PICKER_WIDTH * fontScale }]}>
          <PickerField
            label={label}
            valueText={
              product
                ? formatProductName(product, format)
                : (placeholder ?? format.t('products.choose'))
            }
            error={error}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        {strengthProps && (
          <View style={[styles.strength, { flexBasis: MIN_STRENGTH_WIDTH * fontScale }]}>
            <StrengthField {...strengthProps} />
          </View>
        )}
      </Row>
      {strengthProps && <StrengthWarning {...strengthProps} />}
      {isSheetOpen && (
        <ProductSheet
          products={products}
          selectedId={product?.id}
          onSelect={onChangeProduct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 10, flexShrink: 1 },
  strength: { flexGrow: 1, flexShrink: 1 },
});
