import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { createTimestamp } from '../../services/logbook/time';
import type { BackupInfo } from '../../services/platform/backupFileName';

interface BackupRowProps {
  info: BackupInfo;
  description?: string;
  onPress: () => void;
}

export function BackupRow({ info, description, onPress }: BackupRowProps): ReactNode {
  const { t, formatDayAndTime, formatNumber } = useFormat();
  const now = useNow();
  const count = info.entryCount;
  return (
    <ListRow
      title={formatDayAndTime(createTimestamp(info.createdAt), now)}
      value={t('backup.restore.entries', { count, number: formatNumber(count) })}
      description={description}
      onPress={onPress}
    />
  );
}
