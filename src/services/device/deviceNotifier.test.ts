import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const mockIsAndroid = Platform.OS === 'android';
let mockSystem;

// It has no push function, so a call to one would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () =>
    mockIsAndroid && mockSystem.channelIds.length === 0
      ? mockSystem.permission
      : mockSystem.promptResult,
  setNotificationChannelAsync: async (id) => mockSystem.channelIds.push(id),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.requests = []),
  async scheduleNotificationAsync(request) {
    const isPast = Math.floor(request.trigger.date / 1_000) * 1_000 <= Date.now();
    if (isPast || request.content.title === mockSystem.failingTitle)
      throw new Error('Failed to schedule');
    mockSystem.requests.push(request);
  },
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

beforeEach(() => {
  mockSystem = {
    permission: { status: 'undetermined', granted: false, canAskAgain: true },
    promptResult: GRANTED,
    channelIds: [],
    requests: [],
    lastResponse: null,
  };
});

function buildNotification(overrides = {}) {
  const trigger = { kind: 'weekly', weekday: 0, hour: 9, minute: 30 } as const;
  return { poolId: 'pool-1', title: 'Pool', body: 'Test', trigger, ...overrides };
}

test('the permission prompt appears, which on Android needs a channel first', async () => {
  expect(await createDeviceNotifier().requestPermission('Reminders')).toBe('granted');
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('permission %o is %s', async (permission, expected) => {
  mockSystem.permission = permission;
  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});

test('Sunday is scheduled as weekday 1', async () => {
  await createDeviceNotifier().replaceSchedule([buildNotification()], 'Reminders');
  expect(mockSystem.requests).toMatchObject([
    { trigger: { type: 'weekly', channelId: 'reminders', weekday: 1, hour: 9, minute: 30 } },
  ]);
});

test('an empty schedule cancels earlier requests without creating a channel', async () => {
  mockSystem.requests = [{}];
  await createDeviceNotifier().replaceSchedule([], 'Reminders');
  expect(mockSystem).toMatchObject({ requests: [], channelIds: [] });
});

test('a date that has just passed is still scheduled', async () => {
  await createDeviceNotifier().replaceSchedule(
    [buildNotification({ trigger: { kind: 'once', at: Date.now() } })],
    'Reminders',
  );
  expect(mockSystem.requests).toHaveLength(1);
});

test('one failure does not prevent the other notifications', async () => {
  mockSystem.failingTitle = 'Spa';
  const notifications = [buildNotification({ title: 'Spa' }), buildNotification()];
  await expect(createDeviceNotifier().replaceSchedule(notifications, 'Reminders')).rejects.toThrow(
    'Failed to schedule',
  );
  expect(mockSystem.requests).toMatchObject([{ content: { title: 'Pool' } }]);
});

test('a notification is shown in the foreground', async () => {
  createDeviceNotifier();
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;
  expect(await handler.handleNotification(undefined)).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once', () => {
  mockSystem.lastResponse = { notification: { request: { content: { data: { poolId: 'spa' } } } } };
  const onTap = jest.fn();
  createDeviceNotifier().subscribeToTaps(onTap);
  createDeviceNotifier().subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['spa']]);
});
