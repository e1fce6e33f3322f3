import type {
  LocalNotification,
  NotificationPermission,
} from '../../src/services/platform/notifier';

/** `promptResult` is the user's answer to the prompt. Set `scheduleError` to make scheduling fail. */
export function createFakeNotifier() {
  const tapListeners = new Set<(poolId: string) => void>();
  const notifier = {
    permission: 'requestable' as NotificationPermission,
    promptResult: 'granted' as NotificationPermission,
    promptCount: 0,
    settingsOpenCount: 0,
    scheduleCount: 0,
    scheduleError: null as Error | null,
    pending: [] as readonly LocalNotification[],

    getPermission: async (): Promise<NotificationPermission> => notifier.permission,

    async requestPermission(): Promise<NotificationPermission> {
      if (notifier.permission === 'requestable') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission;
    },

    // As on a phone, cancelling and scheduling are two calls, so overlapping replacements add up.
    async replaceSchedule(notifications: readonly LocalNotification[]) {
      notifier.scheduleCount += 1;
      notifier.pending = [];
      if (notifications.length === 0) return;
      await new Promise((resolve) => setTimeout(resolve));
      if (notifier.scheduleError) throw notifier.scheduleError;
      notifier.pending = [...notifier.pending, ...notifications];
    },

    async openSettings() {
      notifier.settingsOpenCount += 1;
    },

    subscribeToTaps(onTap: (poolId: string) => void) {
      tapListeners.add(onTap);
      return () => void tapListeners.delete(onTap);
    },

    tapNotification: (poolId: string) => tapListeners.forEach((onTap) => onTap(poolId)),
  };
  return notifier;
}
