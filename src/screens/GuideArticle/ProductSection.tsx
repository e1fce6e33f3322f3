import type { ReactNode } from 'react';

import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { getDoseRate } from '../../services/chemistry/dosing/doseRate';
import type { Adjustment, Product } from '../../services/chemistry/products/product';
import {
  formatAdditionMethod,
  formatAdjustment,
  formatDoseAmount,
  formatProductLabel,
  formatSafetyLine,
} from '../../services/i18n/productText';
import { formatBoundWithUnit } from '../../services/i18n/waterText';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import { listProductsFor } from '../../services/logbook/products/productSelection';

interface ProductSectionProps {
  catalog: ProductCatalog;
  adjustment: Adjustment;
}

/** This pool's products for one adjustment, each with its rate and how to add it. */
export function ProductSection({ catalog, adjustment }: ProductSectionProps): ReactNode {
  const format = useFormat();
  const { pool } = catalog;

  function renderProduct(product: Product): ReactNode {
    const rate = getDoseRate(product, adjustment, { pool, doseSystem: format.units.dose });
    return (
      <Stack key={product.id} gap="xs" padding="lg">
        <Text variant="label">{formatProductLabel(product, format)}</Text>
        {rate && (
          <Text>
            {format.t(`guide.rate.${adjustment.direction}`, {
              amount: formatDoseAmount(rate.amount, format),
              change: formatBoundWithUnit(adjustment.parameter, rate.change, format),
            })}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {formatAdditionMethod(product, pool.kind, format)} {formatSafetyLine(product, format)}
        </Text>
      </Stack>
    );
  }

  return (
    <Section title={formatAdjustment(adjustment, format)} footnote={format.t('doses.labelWins')}>
      {listProductsFor(catalog, adjustment).map(renderProduct)}
    </Section>
  );
}
