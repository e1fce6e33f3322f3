import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationTrigger,
  Notifier,
} from '../platform/notifier';

const CHANNEL_ID = 'reminders';

/** iOS truncates a date to seconds, and rejects one that is not in the future. */
const MIN_DELAY_MS = 5_000;

/** `granted` stays true on Android 13+ when notifications are switched off, so `status` decides. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function convertTrigger(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.kind === 'once') {
    const date = Math.max(trigger.at, Date.now() + MIN_DELAY_MS);
    return { type: DATE, channelId: CHANNEL_ID, date };
  }
  const { weekday, hour, minute } = trigger;
  return { type: WEEKLY, channelId: CHANNEL_ID, weekday: weekday + 1, hour, minute };
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function scheduleNotification({
  poolId,
  title,
  body,
  trigger,
}: LocalNotification): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { poolId } },
    trigger: convertTrigger(trigger),
  });
}

/** Local notifications only: it never requests a push token. */
export function createDeviceNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows its prompt only once the app has a channel.
      await createChannel(channelName);
      const ios = { allowAlert: true, allowSound: true };
      return convertPermission(await Notifications.requestPermissionsAsync({ ios }));
    },

    async replaceSchedule(notifications, channelName) {
      if (notifications.length > 0) await createChannel(channelName);
      await Notifications.cancelAllScheduledNotificationsAsync();
      const results = await Promise.allSettled(notifications.map(scheduleNotification));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },

    openSettings: () => Linking.openSettings(),

    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const poolId = response?.notification.request.content.data?.poolId;
        if (typeof poolId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap(poolId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
