import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../../../components/Figure';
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

function ProductLabel({ product, onChangeProduct }: ProductLabelProps): ReactNode {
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

interface DoseFigureProps {
  product: Product;
  /** Already rounded. */
  amount: Amount;
  pool: Pick<PoolTraits, 'kind' | 'volumeLitres'>;
}

/** The amount in the largest type, with its second measure. */
export function DoseFigure({ product, amount, pool }: DoseFigureProps): ReactNode {
  const format = useFormat();
  return (
    <View>
      <Figure
        value={formatDoseAmount(amount, format)}
        detail={formatSecondMeasure(product, amount, pool, format)}
      />
      {isApproximate(product) && (
        <Text variant="caption" color="textMuted">
          {format.t('doses.approximate')}
        </Text>
      )}
    </View>
  );
}

/** The amount above the product and its strength. */
export function DoseAmount({
  onChangeProduct,
  ...figureProps
}: DoseFigureProps & ProductLabelProps): ReactNode {
  return (
    <View>
      <DoseFigure {...figureProps} />
      <ProductLabel product={figureProps.product} onChangeProduct={onChangeProduct} />
    </View>
  );
}

const styles = StyleSheet.create({
  productButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
