import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { LabelledHeadline } from '../../../components/LabelledHeadline';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RecordCountTable } from '../../components/RecordCountTable';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { RestorePreview } from '../../services/backup/restoreService';
import { createTimestamp } from '../../services/logbook/time';

interface RestoreConfirmationProps {
  preview: RestorePreview;
  isRestoring: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreConfirmation({
  preview: { snapshot, currentData, removedEntryCount },
  isRestoring,
  onConfirm,
  onCancel,
}: RestoreConfirmationProps): ReactNode {
  const { t, formatDayAndTime, formatNumber } = useFormat();
  const now = useNow();
  const isReplacing = currentData.records.pools.length > 0;
  const backupColumn = { title: t('backup.restore.inBackup'), records: snapshot.records };
  const phoneColumn = { title: t('backup.restore.onPhone'), records: currentData.records };
  const removalWarning = t('backup.restore.removedEntries', {
    count: removedEntryCount,
    number: formatNumber(removedEntryCount),
  });

  const footer = (
    <Button
      variant="action"
      label={isReplacing ? t('backup.restore.replace') : t('backup.restore.confirm')}
      isBusy={isRestoring}
      onPress={onConfirm}
    />
  );
  return (
    <StackScreen title={t('backup.restore.title')} layout="flush" footer={footer} onBack={onCancel}>
      <Stack gap="md" padding="lg">
        <LabelledHeadline
          label={t('backup.restore.date')}
          value={formatDayAndTime(createTimestamp(snapshot.createdAt), now)}
        />
        {removedEntryCount > 0 && <Notice tone="warning" message={removalWarning} />}
      </Stack>
      <Divider />
      <RecordCountTable columns={isReplacing ? [backupColumn, phoneColumn] : [backupColumn]} />
      {isReplacing && (
        <Stack padding="lg">
          <Text>{t('backup.restore.consequence')}</Text>
        </Stack>
      )}
    </StackScreen>
  );
}
