import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Spinner } from '../../../components/Spinner';
import { useBackupUnavailableReason } from '../../hooks/useBackupUnavailableReason';
import { useServices } from '../../hooks/useServices';
import type { BackupResult } from '../../services/backup/backupResult';
import type { BackupInfo } from '../../services/platform/backupFileName';
import { BackupRow } from './BackupRow';

const COLLAPSED_ROW_COUNT = 3;

interface CloudBackupsProps {
  onSelect: (name: string) => void;
}

/** Includes the largest backup, which a fresh install's newer ones would otherwise hide. */
function selectCollapsedBackups(backups: readonly BackupInfo[]): BackupInfo[] {
  const entryCounts = backups.map((info) => info.entryCount);
  const largestIndex = entryCounts.indexOf(Math.max(...entryCounts));
  return backups.filter((_, index) => index < COLLAPSED_ROW_COUNT || index === largestIndex);
}

function CloudBackupList({ onSelect }: CloudBackupsProps): ReactNode {
  const { t } = useTranslation();
  const { backup } = useServices();
  const [listing, setListing] = useState<BackupResult<BackupInfo[]> | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLoading = listing === null;

  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    void backup.listBackups(controller.signal).then((result) => {
      if (result.status !== 'cancelled') setListing(result);
    });
    return () => controller.abort();
  }, [backup, isLoading]);

  const backups = listing?.status === 'done' ? listing.value : [];
  const visibleBackups = isExpanded ? backups : selectCollapsedBackups(backups);

  function getSearchHint(): string {
    if (listing?.status === 'failed') return t(`backup.failure.${listing.reason}`);
    return backups.length === 0 ? t('backup.restore.noneYet') : t('backup.restore.stillSyncing');
  }

  return (
    <Section title={t('backup.location.iCloud')}>
      {visibleBackups.map((info) => (
        <BackupRow key={info.name} info={info} onPress={() => onSelect(info.name)} />
      ))}
      {visibleBackups.length < backups.length && (
        <ListRow title={t('backup.restore.showAll')} onPress={() => setIsExpanded(true)} />
      )}
      {isLoading ? (
        <ListRow title={t('backup.restore.searching')} trailing={<Spinner />} />
      ) : (
        <ListRow
          title={t('backup.restore.searchAgain')}
          description={getSearchHint()}
          trailing={<Icon source={RefreshCw} color="primary" size={20} />}
          onPress={() => setListing(null)}
        />
      )}
    </Section>
  );
}

export function CloudBackups({ onSelect }: CloudBackupsProps): ReactNode {
  const { t } = useTranslation();
  const unavailableReason = useBackupUnavailableReason();
  if (unavailableReason === null) return <CloudBackupList onSelect={onSelect} />;
  return (
    <Section
      title={t('backup.location.iCloud')}
      footnote={t(`backup.unavailable.${unavailableReason}`)}
    >
      <ListRow isDisabled title={t('backup.restore.fromICloud')} onPress={() => undefined} />
    </Section>
  );
}
