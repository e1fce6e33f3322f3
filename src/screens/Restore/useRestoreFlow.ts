import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/toast/ToastProvider';
import { useServices } from '../../hooks/useServices';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { RestorePreview, RestoreSource } from '../../services/backup/restoreService';
import type { BackupFailure } from '../../services/logbook/records/backupState';
import type { UserData } from '../../services/storage/actions';

type RestoreStep =
  | { name: 'choosing'; failure?: BackupFailure }
  | { name: 'reading' }
  | { name: 'confirming'; preview: RestorePreview };

interface RestoreFlow {
  step: RestoreStep;
  isRestoring: boolean;
  selectSource: (source: RestoreSource) => void;
  /** Returns to the list of sources. */
  cancelStep: () => void;
  confirmRestore: (data: UserData) => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { backup } = useServices();
  const { i18n } = useTranslation();
  const { showToast, hideToast } = useToast();
  const { runWrite, isWriting } = useExclusiveWrite();
  const [step, setStep] = useState<RestoreStep>({ name: 'choosing' });
  const readControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => readControllerRef.current?.abort(), []);

  async function selectSource(source: RestoreSource): Promise<void> {
    readControllerRef.current?.abort();
    readControllerRef.current = new AbortController();
    const { signal } = readControllerRef.current;
    setStep({ name: 'reading' });
    const result = await backup.previewRestore(source, signal);
    if (result.status === 'done') setStep({ name: 'confirming', preview: result.value });
    else if (result.status === 'failed') setStep({ name: 'choosing', failure: result.reason });
    else if (!signal.aborted) setStep({ name: 'choosing' });
  }

  // A restore can change the language, so each toast uses that of the data then on screen.
  async function undoRestore(replacedData: UserData, restoredData: UserData): Promise<void> {
    const isUndone = (await backup.restoreData(replacedData)).status === 'done';
    const t = i18n.getFixedT((isUndone ? replacedData : restoredData).settings.language);
    const message = isUndone ? t('backup.restore.undone') : t('backup.failure.restoreFailed');
    showToast({ message, isError: !isUndone });
  }

  async function restoreData(data: UserData): Promise<void> {
    // A pending undo would write a record of the replaced data.
    hideToast();
    const result = await backup.restoreData(data);
    if (result.status === 'failed') setStep({ name: 'choosing', failure: result.reason });
    if (result.status !== 'done') return;
    const t = i18n.getFixedT(data.settings.language);
    showToast({
      message: t('backup.restore.done'),
      action: { label: t('common.undo'), onPress: () => void undoRestore(result.value, data) },
    });
  }

  return {
    step,
    isRestoring: isWriting,
    selectSource: (source) => void selectSource(source),
    cancelStep() {
      readControllerRef.current?.abort();
      if (!isWriting) setStep({ name: 'choosing' });
    },
    confirmRestore: (data) => void runWrite(() => restoreData(data)),
  };
}
