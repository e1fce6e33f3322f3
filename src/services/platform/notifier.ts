/** 'requestable' can still show the system prompt. 'blocked' needs the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export type NotificationTrigger =
  | { kind: 'once'; at: number }
  /** In local time. `weekday` 0 is Sunday. */
  | { kind: 'weekly'; weekday: number; hour: number; minute: number };

export interface LocalNotification {
  poolId: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

/** `channelName` is the translated name that Android shows in its notification settings. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  /** Replaces every pending notification. If one fails, it schedules the rest and then rejects. */
  replaceSchedule: (
    notifications: readonly LocalNotification[],
    channelName: string,
  ) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (poolId: string) => void) => () => void;
}
