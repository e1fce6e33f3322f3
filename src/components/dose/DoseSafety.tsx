import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PoolKind } from '../../services/chemistry/poolTraits';
import type { Product } from '../../services/chemistry/products/product';
import { formatAdditionMethod, formatSafetyLine } from '../../services/i18n/productText';

interface DoseSafetyProps {
  product: Product;
  poolKind: PoolKind;
}

/** The product's one safety line, how to add it, and that its label takes precedence. */
export function DoseSafety({ product, poolKind }: DoseSafetyProps): ReactNode {
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Notice tone="warning" message={formatSafetyLine(product, format)} />
      <Text variant="caption" color="textMuted">
        {formatAdditionMethod(product, poolKind, format)} {format.t('doses.labelWins')}
      </Text>
    </Stack>
  );
}
