import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatCost, formatUsage } from '../../services/i18n/usageText';
import type { ProductUsage } from '../../services/logbook/usage';

interface UsageRowProps {
  usage: ProductUsage;
  onEditPrice: (chemicalId: string) => void;
}

export function UsageRow({ usage, onEditPrice }: UsageRowProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { product, additionCount, cost, isFullyPriced } = usage;
  const { title, value } = formatUsage(usage, format);
  const isEditable = product !== undefined && !product.isDeleted;
  return (
    <ListRow title={title} onPress={isEditable ? () => onEditPrice(product.id) : undefined}>
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Text variant="title">{value}</Text>
        {cost !== undefined && <Text>{t('usage.cost', { cost: formatCost(cost, format) })}</Text>}
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('usage.additions', {
            count: additionCount,
            total: format.formatNumber(additionCount),
          })}
        </Text>
        {!isFullyPriced && (
          <Text variant="captionBold" color={isEditable ? 'primary' : 'textMuted'}>
            {t(isEditable ? 'usage.setPrice' : 'usage.noPrice')}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
