import { usePreventRemove } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { Stack } from '../../../components/Stack';
import { StackScreen } from '../../components/StackScreen';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../navigation/routes';
import { CloudBackups } from './CloudBackups';
import { LocalCopies } from './LocalCopies';
import { RestoreConfirmation } from './RestoreConfirmation';
import { useRestoreFlow } from './useRestoreFlow';

/** A completed restore remounts the navigator, which closes this screen and every other. */
export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { canListBackups } = useServices().backup;
  const { step, isRestoring, selectSource, cancelStep, confirmRestore } = useRestoreFlow();
  usePreventRemove(step.name !== 'choosing', cancelStep);

  if (step.name === 'confirming') {
    return (
      <RestoreConfirmation
        preview={step.preview}
        isRestoring={isRestoring}
        onConfirm={() => confirmRestore(step.preview.snapshot)}
        onCancel={cancelStep}
      />
    );
  }

  if (step.name === 'reading') {
    return (
      <StackScreen title={t('backup.restore.title')} layout="flush" onBack={cancelStep}>
        <EmptyState
          icon={CloudDownload}
          title={t('backup.restore.reading.title')}
          message={t('backup.restore.reading.message')}
        >
          <Spinner />
          <Button variant="text" label={t('common.cancel')} onPress={cancelStep} />
        </EmptyState>
      </StackScreen>
    );
  }

  const footer = (
    <Button
      variant={canListBackups ? 'outline' : 'action'}
      label={t('backup.restore.chooseFile')}
      onPress={() => selectSource({ kind: 'pickedFile' })}
    />
  );
  return (
    <StackScreen
      title={t('backup.restore.title')}
      layout="flush"
      footer={footer}
      onBack={navigation.goBack}
    >
      {step.failure && (
        <Stack padding="lg">
          <Notice
            tone="danger"
            title={t('backup.restore.failed')}
            message={t(`backup.failure.${step.failure}`)}
          />
        </Stack>
      )}
      {canListBackups ? (
        <CloudBackups onSelect={(name) => selectSource({ kind: 'cloud', name })} />
      ) : (
        <EmptyState
          icon={FolderOpen}
          title={t('backup.restore.findFile.title')}
          message={t('backup.restore.findFile.message')}
        />
      )}
      <LocalCopies onSelect={(name) => selectSource({ kind: 'localCopy', name })} />
    </StackScreen>
  );
}
