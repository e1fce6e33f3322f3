import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { StackScreen } from '../../components/StackScreen';
import { useBackupUnavailableReason } from '../../hooks/useBackupUnavailableReason';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import type { StackScreenProps } from '../navigation/routes';
import { LastBackup } from './LastBackup';
import { useBackupActions } from './useBackupActions';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { backup } = useServices();
  const backupState = useStoreState((state) => state.deviceState.backup);
  const { isAutomatic, directoryUri, writtenBackups, lastFailure } = backupState;
  const unavailableReason = useBackupUnavailableReason();
  const actions = useBackupActions(backupState);

  const footer = (
    <Button
      variant="action"
      label={actions.needsDirectory ? t('backup.chooseDirectory') : t('backup.backUpNow')}
      isDisabled={unavailableReason !== null}
      isBusy={actions.runningTask === 'backup'}
      onPress={actions.createBackup}
    />
  );
  return (
    <StackScreen
      title={t('backup.title')}
      layout="flush"
      footer={footer}
      onBack={navigation.goBack}
    >
      <Stack gap="lg" padding="lg">
        <LastBackup lastBackup={writtenBackups[0]} />
        {unavailableReason && (
          <Notice tone="warning" message={t(`backup.unavailable.${unavailableReason}`)} />
        )}
        {lastFailure && !unavailableReason && (
          <Notice
            tone="warning"
            title={t('backup.failed')}
            message={t(`backup.failure.${lastFailure}`)}
          />
        )}
      </Stack>
      <Divider />
      <Section footnote={t('backup.localCopies')}>
        <SwitchRow
          icon={RefreshCw}
          title={t('backup.automatic.title')}
          description={t('backup.automatic.description')}
          isOn={isAutomatic}
          isDisabled={!isAutomatic && unavailableReason !== null}
          onChange={actions.setAutomatic}
        />
        {directoryUri !== null && (
          <ListRow
            icon={Folder}
            title={t('backup.changeDirectory')}
            description={t(`backup.location.${backup.getLocation(directoryUri)}`)}
            onPress={actions.changeDirectory}
          />
        )}
        <ListRow
          icon={Share}
          title={t('backup.share.title')}
          description={t('backup.share.description')}
          isDisabled={actions.runningTask === 'share'}
          onPress={actions.shareBackup}
        />
        <ListRow
          icon={CloudDownload}
          title={t('backup.restore.link')}
          description={t('backup.restore.linkDescription')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Section>
    </StackScreen>
  );
}
