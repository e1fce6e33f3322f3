import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_TARGET, SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import type { PoolTraits } from '../../services/chemistry/poolTraits';
import { isApproximate, type Product } from '../../services/chemistry/products/product';
import type { Amount } from '../../services/chemistry/units';
import {
  formatDoseAmount,
  formatProductLabel,
  formatSecondMeasure,
} from '../../services/i18n/productText';

interface ProductLabelProps {
  product: Product;
  /** Makes the product's label a button. */
  onChangeProduct?: () => void;
}

export function ProductLabel({ product, onChangeProduct }: ProductLabelProps): ReactNode {
  const format = useFormat();
  const label = formatProductLabel(product, format);
  if (!onChangeProduct) return <Text variant="label">{label}</Text>;
  return (
    <Touchable
      aria-label={format.t('products.change', { label })}
      onPress={() => onChangeProduct()}
      style={styles.productButton}
    >
      <Text variant="label">{label}</Text>
      <Icon source={ChevronDown} color="primary" size={20} />
    </Touchable>
  );
}

interface DoseAmountProps extends ProductLabelProps {
  /** Already rounded. */
  amount: Amount;
  pool: Pick<PoolTraits, 'kind' | 'volumeLitres'>;
}

/** The amount with its second measure, above the product and its strength. */
export function DoseAmount({ product, amount, pool, onChangeProduct }: DoseAmountProps): ReactNode {
  const format = useFormat();
  const secondMeasure = formatSecondMeasure(product, amount, pool, format);
  return (
    <View>
      <View style={styles.amounts}>
        <Text variant="display">{formatDoseAmount(amount, format)}</Text>
        {secondMeasure !== undefined && (
          <Text variant="title" color="textMuted">
            {secondMeasure}
          </Text>
        )}
      </View>
      <ProductLabel product={product} onChangeProduct={onChangeProduct} />
      {isApproximate(product) && (
        <Text variant="caption" color="textMuted">
          {format.t('doses.approximate')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  productButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
