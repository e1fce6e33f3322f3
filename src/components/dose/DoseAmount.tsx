import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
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
import { ProductSheet } from './ProductSheet';

interface ProductPicker {
  products: readonly Product[];
  onSelect: (product: Product) => void;
}

function ProductButton({ product, ...picker }: ProductPicker & { product: Product }): ReactNode {
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = formatProductLabel(product, format);
  return (
    <>
      <Touchable
        aria-label={format.t('products.change', { label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.productButton}
      >
        <Text variant="label">{label}</Text>
        <Icon source={ChevronDown} color="primary" size={20} />
      </Touchable>
      {isSheetOpen && (
        <ProductSheet {...picker} selectedId={product.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface DoseFigureProps {
  product: Product;
  /** Already rounded. */
  amount: Amount;
  pool: Pick<PoolTraits, 'kind' | 'volumeLitres'>;
}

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

interface DoseAmountProps extends DoseFigureProps {
  /** Makes the product's label a button that opens a ProductSheet. */
  picker?: ProductPicker;
}

/** The amount above the product and its strength. */
export function DoseAmount({ product, amount, pool, picker }: DoseAmountProps): ReactNode {
  const format = useFormat();
  return (
    <View>
      <DoseFigure product={product} amount={amount} pool={pool} />
      {picker ? (
        <ProductButton product={product} {...picker} />
      ) : (
        <Text variant="label">{formatProductLabel(product, format)}</Text>
      )}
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
