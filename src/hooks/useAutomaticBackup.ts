import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useToast } from '../../components/toast/ToastProvider';
import { useFormat } from './useFormat';
import { useServices } from './useServices';

/** Defers the tasks until start-up has finished and any undo toast has expired. */
const IDLE_DELAY_MS = 15_000;

/** Runs the automatic copy and backup once the data has been idle, and on backgrounding. */
export function useAutomaticBackup(): void {
  const { backup } = useServices();
  const { t } = useFormat();
  const { showToast } = useToast();
  const hasReportedFailureRef = useRef(false);

  const runTasks = useEffectEvent(async () => {
    // A rejection is a storage failure, and the next run repeats the work.
    const failure = await backup.runAutomaticTasks().catch(() => null);
    // Reported once per launch, and only while the toast can be seen.
    if (!failure || hasReportedFailureRef.current || AppState.currentState !== 'active') return;
    hasReportedFailureRef.current = true;
    showToast({ message: t('backup.automatic.failed'), isError: true });
  });

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleTasks(): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => void runTasks(), IDLE_DELAY_MS);
    }

    scheduleTasks();
    const unsubscribe = backup.subscribeToChanges(scheduleTasks);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduleTasks();
      if (appState === 'background') void runTasks();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [backup]);
}
