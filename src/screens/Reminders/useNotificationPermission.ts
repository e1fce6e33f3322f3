import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '../../../components/toast/ToastProvider';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/platform/notifier';

interface PermissionControls {
  /** Undefined until it is known. */
  permission: NotificationPermission | undefined;
  /** Prompts if the system still allows it, then schedules. A failure is shown in a toast. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionControls {
  const { reminders } = useServices();
  const format = useFormat();
  const { showToast } = useToast();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    function refreshPermission(): void {
      reminders.getPermission().then(setPermission, () => setPermission('requestable'));
    }
    refreshPermission();
    // The user can change it in the system settings and return.
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [reminders]);

  async function requestPermission(): Promise<void> {
    try {
      setPermission(await reminders.requestPermission(format.t('reminders.title')));
      await reminders.syncNotifications(format);
    } catch {
      showToast({ message: format.t('reminders.scheduleFailed'), isError: true });
    }
  }

  return { permission, requestPermission };
}
