import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { Recovery } from '../../services/backup/startup/recovery';
import type { UserData } from '../../services/storage/actions';

export interface StartupFailureProps {
  error: unknown;
  recovery: Recovery;
  onRestart: () => void;
}

interface RecoveryActions {
  isBusy: boolean;
  restartApp: () => void;
  restoreCopy: (data: UserData) => void;
  startWithoutData: () => void;
}

export function useRecoveryActions({
  error,
  recovery,
  onRestart,
}: StartupFailureProps): RecoveryActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { runWrite, isWriting } = useExclusiveWrite();
  // The screen stays mounted during a restart, which is over once `error` is a new one. A second
  // recovery in that time would abandon the database that is being opened.
  const [restartedError, setRestartedError] = useState<unknown>();

  function restartApp(): void {
    setRestartedError(error);
    onRestart();
  }

  async function startNewDatabase(data?: UserData): Promise<void> {
    if (await runWrite(() => recovery.startNewDatabase(data))) restartApp();
  }

  async function startWithoutData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.startup.startOver.title'),
      message: t('backup.startup.startOver.message'),
      confirmLabel: t('backup.startup.startOver.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await startNewDatabase();
  }

  return {
    isBusy: isWriting || restartedError === error,
    restartApp,
    restoreCopy: (data) => void startNewDatabase(data),
    startWithoutData: () => void startWithoutData(),
  };
}
