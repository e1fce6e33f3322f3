import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { buildLogbook } from '../../../test/backup';
import { iCloud, resetICloud } from '../../../test/doubles/cloudStorage';
import { fileSystem, resetFileSystem } from '../../../test/doubles/expoFileSystem';
import { createTestPlatform } from '../../../test/testPlatform';
import { createServices } from '../createServices';
import { createDeviceBackup } from './deviceBackup';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/doubles/expoFileSystem'));
jest.mock('react-native-cloud-storage', () =>
  jest.requireActual('../../../test/doubles/cloudStorage'),
);
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const FILE = { name: 'limpid-20260601T080000Z-aaaaaa-bbbbbb-500.json', content: '{"a":1}' };
const DRIVE_URI = 'content://com.google.android.apps.docs.storage/tree/acc%3D1';
const PHONE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ABackups';

/** Advances the fake timers until `promise` settles. */
async function runTimers<T>(promise: Promise<T>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(100);
  return promise;
}

async function launchServices(platform) {
  return runTimers(createServices({ ...platform, backup: createDeviceBackup() }));
}

async function installApp(testCount: number) {
  const platform = await runTimers(createTestPlatform(buildLogbook(testCount)));
  return { platform, ...(await launchServices(platform)) };
}

async function createBackups(backup, backupCount: number) {
  for (let index = 0; index < backupCount; index += 1) {
    expect(await runTimers(backup.createBackup())).toMatchObject({ status: 'done' });
  }
}

const { store } = createDeviceBackup();

beforeEach(() => {
  jest.useFakeTimers();
  resetICloud();
  resetFileSystem();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
});

afterEach(() => jest.useRealTimers());

function describeICloudStore() {
  test('is available with an account and a network', async () => {
    expect(await store.isAvailable(null)).toBe(true);
  });

  test('reports a missing account', async () => {
    iCloud.isSignedIn = false;
    expect(await store.isAvailable(null)).toBe('noAccount');
  });

  test('reports an unreachable container, rather than no backups', async () => {
    iCloud.hasContainer = false;
    expect(await store.isAvailable(null)).toBe('noContainer');
    await expect(runTimers(store.list())).rejects.toMatchObject({ reason: 'noContainer' });
  });

  test.each([
    [false, 'offline'],
    [undefined, true],
  ])('with isConnected %s, availability is %s', async (isConnected, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
    expect(await store.isAvailable(null)).toBe(expected);
  });

  test.each(['placeholder', 'realName'])(
    'lists and downloads a file in %s form',
    async (pendingForm) => {
      iCloud.files.set(FILE.name, { content: FILE.content, pendingForm });
      expect(await runTimers(store.list())).toEqual([FILE.name]);
      expect(await runTimers(store.read(FILE.name))).toBe(FILE.content);
    },
  );

  test('retries a download that is refused just after a reinstall', async () => {
    iCloud.files.set(FILE.name, { content: FILE.content, pendingForm: 'placeholder' });
    iCloud.syncFailureCount = 9;
    expect(await runTimers(store.read(FILE.name))).toBe(FILE.content);
  });

  test('retries a listing that holds no backup yet', async () => {
    iCloud.files.set('notes.txt', { content: '' });
    iCloud.files.set(FILE.name, { content: FILE.content, visibleFrom: Date.now() + 10_000 });
    expect(await runTimers(store.list())).toEqual([FILE.name]);
  });

  test('lists nothing when the directory never appears', async () => {
    iCloud.hasDocumentsDirectory = false;
    expect(await runTimers(store.list())).toEqual([]);
  });

  test('reports a file that never downloads', async () => {
    await expect(runTimers(store.read(FILE.name))).rejects.toMatchObject({
      reason: 'notDownloaded',
    });
  });

  test('stops polling once the read is cancelled', async () => {
    const controller = new AbortController();
    const read = store.read(FILE.name, controller.signal);
    controller.abort();
    await expect(runTimers(read)).rejects.toThrow();
    expect(iCloud.callCount).toBe(3);
  });

  test('creates the directory of a new container', async () => {
    iCloud.hasDocumentsDirectory = false;
    await runTimers(store.write(FILE, null));
    expect(iCloud.files.get(FILE.name)).toEqual({ content: FILE.content });
  });

  test.each(['isDiskFull', 'truncatesWrites'])(
    'fails a write and leaves no file when %s',
    async (fault) => {
      iCloud[fault] = true;
      await expect(runTimers(store.write(FILE, null))).rejects.toThrow();
      expect(iCloud.files.size).toBe(0);
    },
  );

  test.each([
    ['write', () => store.write(FILE, null)],
    ['read', () => store.read(FILE.name)],
  ])('times out a %s that blocks', async (_, startCall) => {
    iCloud.latencyMs = 600_000;
    await expect(runTimers(startCall())).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('a fresh install neither replaces, prunes nor hides a backup that it cannot see yet', async () => {
    iCloud.files.set(FILE.name, { content: FILE.content, visibleFrom: Date.now() + 30_000 });
    const { backup } = await installApp(1);
    await createBackups(backup, 20);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(iCloud.files.get(FILE.name).content).toBe(FILE.content);
    expect((await runTimers(backup.listBackups())).value).toContainEqual({
      name: FILE.name,
      createdAt: Date.UTC(2026, 5, 1, 8),
      entryCount: 500,
    });
  });
}

function describeDirectoryStore() {
  function listProviderUris() {
    return [...fileSystem.files.keys()].filter((uri) => uri.startsWith('content://'));
  }

  beforeEach(() => {
    fileSystem.directories.add(DRIVE_URI);
    fileSystem.pickedDirectoryUri = DRIVE_URI;
  });

  test.each([
    [DRIVE_URI, 'googleDrive'],
    [PHONE_URI, 'phoneDirectory'],
    ['content://org.nextcloud.documents/tree/1', 'otherDirectory'],
  ])('labels %s as %s', (directoryUri, expected) => {
    expect(store.getLocation(directoryUri)).toBe(expected);
  });

  test.each([
    [DRIVE_URI, 'offline'],
    [PHONE_URI, true],
    [null, true],
  ])('without a network, availability for %s is %s', async (directoryUri, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    expect(await store.isAvailable(directoryUri)).toBe(expected);
  });

  test('treats a cancelled picker as no choice', async () => {
    fileSystem.pickedDirectoryUri = null;
    expect(await store.pickDirectory()).toBeNull();
  });

  test('keeps a short backup intact after a long one, though writes never truncate', async () => {
    const longFileId = await runTimers(
      store.write({ ...FILE, content: 'x'.repeat(99) }, DRIVE_URI),
    );
    const shortFileId = await runTimers(store.write(FILE, DRIVE_URI));
    expect(await store.read(shortFileId)).toBe(FILE.content);
    expect(await store.read(longFileId)).toBe('x'.repeat(99));
  });

  test('fails a dropped write, and deletes only the new file', async () => {
    const fileId = await runTimers(store.write(FILE, DRIVE_URI));
    fileSystem.provider.dropsWrites = true;
    await expect(runTimers(store.write(FILE, DRIVE_URI))).rejects.toThrow('did not read back');
    expect(listProviderUris()).toEqual([fileId]);
  });

  test('accepts a write that reads back after a delay', async () => {
    fileSystem.provider.staleReadCount = 3;
    expect(await store.read(await runTimers(store.write(FILE, DRIVE_URI)))).toBe(FILE.content);
  });

  test.each([
    ['was deleted', () => fileSystem.directories.delete(DRIVE_URI)],
    ['lost its grant', () => (fileSystem.provider.isGrantRevoked = true)],
  ])('reports a directory that %s', async (_, injectFault) => {
    injectFault();
    await expect(runTimers(store.write(FILE, DRIVE_URI))).rejects.toMatchObject({
      reason: 'directoryLost',
    });
  });

  test('lets a frame paint before the first blocking provider call', async () => {
    const write = store.write(FILE, DRIVE_URI);
    await jest.advanceTimersByTimeAsync(17);
    expect(fileSystem.provider.callCount).toBe(0);
    await runTimers(write);
  });

  test('makes no provider call at launch or in the availability check', async () => {
    const { platform, backup } = await installApp(1);
    await runTimers(backup.pickDirectory());
    await runTimers(backup.setAutomatic(true));
    await (await launchServices(platform)).backup.getUnavailableReason();
    expect(fileSystem.provider.callCount).toBe(0);
  });

  test('prunes by stored URI, though names are opaque and the listing is empty', async () => {
    const { backup } = await installApp(1);
    await runTimers(backup.pickDirectory());
    await createBackups(backup, 12);
    expect(listProviderUris()).toHaveLength(10);
  });

  test('a new install that received the device state prunes none of the old backups', async () => {
    const { platform, backup } = await installApp(1);
    await runTimers(backup.pickDirectory());
    await createBackups(backup, 5);
    const oldUris = listProviderUris();

    // Auto Backup restores everything except the cache.
    fileSystem.files.delete('file:///cache/install-id');
    await createBackups((await launchServices(platform)).backup, 20);
    expect(listProviderUris()).toEqual(expect.arrayContaining(oldUris));
  });
}

if (Platform.OS === 'ios') describe('the iCloud store', describeICloudStore);
else describe('the picked directory store', describeDirectoryStore);

describe('local files', () => {
  test('read back a text of several chunks', async () => {
    const { localFiles } = createDeviceBackup();
    const content = '0123456'.repeat(400_000);
    await runTimers(localFiles.write({ name: 'copy.json', content }));
    expect((await localFiles.read('copy.json')) === content).toBe(true);
  });

  test('do not list a file until it is complete', async () => {
    const { localFiles } = createDeviceBackup();
    const write = localFiles.write(FILE);
    expect(await localFiles.list()).toEqual([]);
    await runTimers(write);
    expect(await localFiles.list()).toEqual([FILE.name]);
  });

  test('leave nothing behind on a full disk', async () => {
    fileSystem.isDiskFull = true;
    await expect(runTimers(createDeviceBackup().localFiles.write(FILE))).rejects.toThrow('ENOSPC');
    expect(fileSystem.files.size).toBe(0);
  });

  test('delete what a killed process left half written', async () => {
    fileSystem.files.set('file:///documents/recovery/old.json.partial', Buffer.from('{'));
    await runTimers(createDeviceBackup().localFiles.write(FILE));
    expect([...fileSystem.files.keys()]).toEqual([`file:///documents/recovery/${FILE.name}`]);
  });
});
