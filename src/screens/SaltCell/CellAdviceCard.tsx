import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatEstimateWithUnit } from '../../services/i18n/waterText';
import type { CellAdvice } from '../../services/logbook/saltCell/cellOutput';

export function CellAdviceCard({ advice }: { advice: CellAdvice }): ReactNode {
  const format = useFormat();
  const { t } = format;
  return (
    <Card>
      <Stack accessible aria-live="polite">
        <Text color="textMuted">{t('saltCell.advice.title')}</Text>
        <Text variant="display">{format.formatPercent(advice.outputPct)}</Text>
        <Text variant="label">
          {t('saltCell.advice.pumpHours', { hours: format.formatNumber(advice.pumpHours) })}
        </Text>
      </Stack>
      {advice.kind === 'runLonger' && (
        <Notice tone="warning" message={t('saltCell.advice.runLonger')} />
      )}
      {advice.kind === 'undersized' && (
        <Notice
          tone="warning"
          message={t('saltCell.advice.undersized', {
            fc: formatEstimateWithUnit('fc', advice.shortfall, format),
          })}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t('saltCell.advice.note')}
      </Text>
    </Card>
  );
}
