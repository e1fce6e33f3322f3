import type { ReactNode } from 'react';

import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ImportPreview } from '../../services/exchange/import/previewImport';

const COUNTED_COLLECTIONS = ['tests', 'additions', 'maintenanceEvents', 'pools'] as const;

export function hasNewRecords({ records }: ImportPreview): boolean {
  return COUNTED_COLLECTIONS.some((collection) => records[collection].length > 0);
}

/** How many records the import adds, and over which dates. */
export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, formatNumber, formatDate } = useFormat();
  const { records, period } = preview;
  const [mainCount, ...otherCounts] = COUNTED_COLLECTIONS.flatMap((collection) => {
    const count = records[collection].length;
    return count > 0
      ? t(`importing.count.${collection}`, { count, number: formatNumber(count) })
      : [];
  });
  const dates = period && { start: formatDate(period.start), end: formatDate(period.end) };
  return (
    <Stack gap="xs">
      <Text role="heading" variant="headline">
        {mainCount ?? t('importing.nothingNew')}
      </Text>
      {otherCounts.length > 0 && <Text variant="label">{otherCounts.join(' · ')}</Text>}
      {dates && (
        <Text color="textMuted">
          {dates.start === dates.end ? dates.start : t('importing.period', dates)}
        </Text>
      )}
    </Stack>
  );
}
