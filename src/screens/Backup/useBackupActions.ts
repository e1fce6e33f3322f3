import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/toast/ToastProvider';
import { useServices } from '../../hooks/useServices';
import { useShareResultToast } from '../../hooks/useShareResultToast';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { BackupResult } from '../../services/backup/backupResult';
import type { BackupState } from '../../services/logbook/records/backupState';

type BackupTask = 'backup' | 'share' | 'setting';

interface BackupActions {
  runningTask: BackupTask | null;
  /** True if the next backup starts with the directory picker. */
  needsDirectory: boolean;
  createBackup: () => void;
  changeDirectory: () => void;
  setAutomatic: (isAutomatic: boolean) => void;
  shareBackup: () => void;
}

export function useBackupActions({ directoryUri, lastFailure }: BackupState): BackupActions {
  const { backup } = useServices();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showShareResult = useShareResultToast();
  const requestConfirmation = useConfirm();
  const { runWrite, isWriting } = useExclusiveWrite();
  const [lastTask, setLastTask] = useState<BackupTask | null>(null);
  const needsDirectory =
    backup.canPickDirectory && (directoryUri === null || lastFailure === 'directoryLost');

  function runTask(task: BackupTask, run: () => Promise<unknown>): void {
    void runWrite(() => {
      setLastTask(task);
      return run();
    });
  }

  /** Shows a failure, and returns true if there was neither one nor a cancellation. */
  function checkResult(result: BackupResult<unknown>): boolean {
    if (result.status === 'failed') {
      showToast({ message: t(`backup.failure.${result.reason}`), isError: true });
    }
    return result.status === 'done';
  }

  async function writeConfirmedBackup(): Promise<BackupResult> {
    const result = await backup.createBackup();
    if (result.status !== 'failed' || result.reason !== 'fewerEntries') return result;
    const isConfirmed = await requestConfirmation({
      title: t('backup.fewerEntries.title'),
      message: t('backup.fewerEntries.message'),
      confirmLabel: t('backup.fewerEntries.confirm'),
      cancelLabel: t('common.cancel'),
    });
    return isConfirmed
      ? backup.createBackup({ allowsFewerEntries: true })
      : { status: 'cancelled' };
  }

  async function writeBackup({ picksDirectory }: { picksDirectory: boolean }): Promise<boolean> {
    if (picksDirectory && !checkResult(await backup.pickDirectory())) return false;
    const { status } = await writeConfirmedBackup();
    // The screen shows the stored reason of a failure.
    if (status === 'failed') showToast({ message: t('backup.failed'), isError: true });
    if (status === 'done') showToast({ message: t('backup.saved') });
    return status === 'done';
  }

  /** The first backup is made at once, so the switch is never on without a working destination. */
  async function enableAutomatic(): Promise<void> {
    if (await writeBackup({ picksDirectory: needsDirectory })) await backup.setAutomatic(true);
  }

  async function shareBackup(): Promise<void> {
    const result = await backup.shareBackup();
    checkResult(result);
    if (result.status === 'done') showShareResult(result.value);
  }

  return {
    runningTask: isWriting ? lastTask : null,
    needsDirectory,
    createBackup: () => runTask('backup', () => writeBackup({ picksDirectory: needsDirectory })),
    changeDirectory: () => runTask('backup', () => writeBackup({ picksDirectory: true })),
    setAutomatic(isAutomatic) {
      if (isAutomatic) runTask('backup', enableAutomatic);
      else runTask('setting', () => backup.setAutomatic(false));
    },
    shareBackup: () => runTask('share', shareBackup),
  };
}
