import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPool, buildUserData } from '../../../test/builders';
import {
  launchApp,
  openFromMore,
  pressButton,
  pressControl,
  readAppData,
  renderApp,
} from '../../../test/renderApp';
import { createTestPlatform } from '../../../test/testPlatform';

async function enableTestReminders(promptResult: 'granted' | 'blocked') {
  const platform = await renderApp(buildUserData());
  platform.notifier.promptResult = promptResult;
  await openFromMore('Reminders');
  await pressControl('switch', 'On test days');
  await waitFor(() => expect(platform.notifier.promptCount).toBe(1));
  return platform;
}

test('a denied permission offers the phone settings', async () => {
  const platform = await enableTestReminders('blocked');
  await pressButton('Open phone settings');

  expect(platform.notifier.settingsOpenCount).toBe(1);
});

test('a denied permission keeps the reminder enabled', async () => {
  const platform = await enableTestReminders('blocked');
  expect((await readAppData(platform)).records.pools[0].reminders.notifications.testing).toBe(true);
});

test('a language change translates the pending notifications', async () => {
  const { notifier } = await enableTestReminders('granted');
  await pressButton('Back');
  await pressButton('Settings');
  await pressControl('radio', 'Español');

  await waitFor(() => expect(notifier.pending[0]?.body).toBe('Toca analizar el agua.'));
});

test('deleting a pool cancels its notifications', async () => {
  const { notifier } = await enableTestReminders('granted');
  await waitFor(() => expect(notifier.pending).toHaveLength(2));
  await pressButton('Back');
  await pressButton('Details and notes');
  await pressButton('Delete this pool');
  await pressButton('Delete');

  await waitFor(() => expect(notifier.pending).toEqual([]));
});

test('a launch cancels notifications that the data no longer asks for', async () => {
  const platform = await createTestPlatform(buildUserData());
  platform.notifier.pending = [
    { poolId: 'old', title: 'Old', body: '', trigger: { kind: 'once', at: 0 } },
  ];
  await launchApp(platform);

  await waitFor(() => expect(platform.notifier.pending).toEqual([]));
});

test('tapping a notification selects its pool', async () => {
  const pools = [buildPool(), buildPool({ id: 'spa', name: 'Hot tub', sortOrder: 1 })];
  const { notifier } = await renderApp(buildUserData({ pools }));
  await act(async () => notifier.tapNotification('spa'));

  expect(await screen.findByText('Hot tub')).toBeOnTheScreen();
});
