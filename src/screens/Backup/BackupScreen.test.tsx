import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildBackupText, buildLogbook } from '../../../test/backup';
import { buildPool, buildUserData } from '../../../test/builders';
import { fileSystem, resetFileSystem } from '../../../test/doubles/expoFileSystem';
import { createPickedFile } from '../../../test/doubles/fakeFiles';
import {
  launchApp,
  openFromMore,
  pressButton,
  pressControl,
  readAppData,
  renderApp,
} from '../../../test/renderApp';
import { createTestPlatform } from '../../../test/testPlatform';
import { createDirectoryBackupStore } from '../../services/device/directoryBackupStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/doubles/expoFileSystem'));
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));

const DATA = buildLogbook(1);

async function openBackupWithPicker(authority: string | null) {
  resetFileSystem();
  fileSystem.pickedDirectoryUri = authority && `content://${authority}/tree/1`;
  const platform = await createTestPlatform(DATA);
  platform.backup.store = createDirectoryBackupStore();
  await launchApp(platform);
  await openFromMore('Backup');
  return platform;
}

test.each([
  ['com.google.android.apps.docs.storage', /Drive uploads it in the background/],
  ['com.android.externalstorage.documents', /Saved on this phone only/],
  ['org.nextcloud.documents', /cannot tell whether that folder is in the cloud/],
])('a backup to %s says only what is known', async (authority, expected) => {
  await openBackupWithPicker(authority);
  await pressButton('Choose a folder and back up');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a lost directory is asked for again', async () => {
  await openBackupWithPicker('com.google.android.apps.docs.storage');
  await pressButton('Choose a folder and back up');
  await screen.findByText('Backup saved');
  fileSystem.provider.isGrantRevoked = true;
  await pressButton('Back up now');
  await screen.findByText(/cannot open the backup folder/);
  await pressButton('Choose a folder and back up');
  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
});

test('automatic backup stays off when the directory picker is cancelled', async () => {
  await openBackupWithPicker(null);
  await pressControl('switch', /Automatic backup/);
  expect(screen.getByRole('switch', { name: /Automatic backup/ })).not.toBeChecked();
});

test('a restore opens the dashboard, with an undo in the restored language', async () => {
  const platform = await openBackupWithPicker(null);
  const pools = [buildPool({ id: 'villa', name: 'Villa' })];
  const backupText = await buildBackupText(buildUserData({ pools }, { language: 'es' }));
  platform.files.pickedFile = createPickedFile('backup.json', backupText);
  await pressButton(/Restore a backup/);
  await pressButton('Choose a backup file');
  await pressButton('Replace with this backup');
  await screen.findByRole('tab', { name: 'Agua', selected: true });

  await pressButton('Deshacer');
  await screen.findByText('Restore undone');
  expect(await readAppData(platform)).toEqual(DATA);
});

test('leaving the app saves an automatic copy', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { backup } = await renderApp(DATA);
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  await waitFor(async () =>
    expect(await backup.localFiles.list()).toContainEqual(expect.stringContaining('automatic')),
  );
});

test('a database from a newer version asks for an update, and shows no onboarding', async () => {
  const platform = await createTestPlatform(DATA);
  platform.backup.localFiles.contents.set('database-0-schema-999', '');
  await launchApp(platform);
  await screen.findByText(/no usable automatic copy/);
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByText('Create your first pool')).toBeNull();
});
