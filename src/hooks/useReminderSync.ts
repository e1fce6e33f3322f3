import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useFormat } from './useFormat';
import { useServices } from './useServices';
import { useStoreState } from './useStoreState';
import { useWrite } from './useWrite';

/** Keeps the pending notifications current, and selects the pool of a tapped one. */
export function useReminderSync(): void {
  const { reminders, actions } = useServices();
  const format = useFormat();
  const runWrite = useWrite();
  const pools = useStoreState((state) => state.pools);
  const logs = useStoreState((state) => state.logs);
  const maintenanceItems = useStoreState((state) => state.maintenanceItems);

  useEffect(() => {
    function syncNotifications(): void {
      // The next change or app state event retries, and the dashboard shows what is due regardless.
      reminders.syncNotifications(format).catch(() => undefined);
    }
    syncNotifications();
    const subscription = AppState.addEventListener('change', syncNotifications);
    return () => subscription.remove();
  }, [reminders, format, pools, logs, maintenanceItems]);

  useEffect(
    () =>
      reminders.subscribeToTaps((activePoolId) => {
        void runWrite(() => actions.updateSettings({ activePoolId }));
      }),
    [reminders, actions, runWrite],
  );
}
