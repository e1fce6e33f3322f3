import type { LocalNotification, Notifier } from '../../src/services/platform/notifier';

declare global {
  interface Window {
    /** What a phone would have pending, for browser tests and the developer console. */
    limpidNotifications?: readonly LocalNotification[];
  }
}

/** A browser cannot schedule notifications, so this only records them. */
export function createBrowserNotifier(): Notifier {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    async replaceSchedule(notifications) {
      window.limpidNotifications = notifications;
    },
    openSettings: async () => {},
    subscribeToTaps: () => () => {},
  };
}
