import type { ReactNode } from 'react';

import { LabelledHeadline } from '../../../components/LabelledHeadline';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { WrittenBackup } from '../../services/logbook/records/backupState';
import { createTimestamp } from '../../services/logbook/time';

/** The last backup's time and location. */
export function LastBackup({ lastBackup }: { lastBackup: WrittenBackup | undefined }): ReactNode {
  const { t, formatDayAndTime } = useFormat();
  const { backup } = useServices();
  const now = useNow();

  if (!lastBackup) {
    return (
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {t('backup.none.title')}
        </Text>
        <Text color="textMuted">{t('backup.none.message')}</Text>
      </Stack>
    );
  }

  const location = backup.getLocation(lastBackup.directoryUri);
  const locationText = t(`backup.savedTo.${location}`);
  return (
    <Stack gap="sm">
      <LabelledHeadline
        label={t('backup.last')}
        value={formatDayAndTime(createTimestamp(lastBackup.createdAt), now)}
      />
      {location === 'phoneDirectory' ? (
        <Notice tone="warning" message={locationText} />
      ) : (
        <Text color="textMuted">{locationText}</Text>
      )}
    </Stack>
  );
}
