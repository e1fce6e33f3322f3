import type { ReactNode } from 'react';

import { Figure } from '../../../components/Figure';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatCost } from '../../services/i18n/usageText';
import { type ProductUsage, sumCosts } from '../../services/logbook/usage';

export function TotalCost({ usages }: { usages: readonly ProductUsage[] }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const totalCost = sumCosts(usages);
  if (totalCost === undefined) return <Notice message={t('usage.noPrices')} />;

  const unpricedCount = usages.filter(({ isFullyPriced }) => !isFullyPriced).length;
  return (
    <Stack>
      <Text variant="captionBold" color="textMuted">
        {t('usage.totalCost')}
      </Text>
      <Figure value={formatCost(totalCost, format)} />
      {unpricedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('usage.unpriced', { count: unpricedCount })}
        </Text>
      )}
    </Stack>
  );
}
