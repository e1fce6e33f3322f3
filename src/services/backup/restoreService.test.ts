import fc from 'fast-check';

import { createUserDataArbitrary } from '../../../test/arbitraries/userData';
import { buildBackupText, buildLogbook } from '../../../test/backup';
import { buildTest, buildUserData } from '../../../test/builders';
import { createPickedFile } from '../../../test/doubles/fakeFiles';
import { createTestPlatform, readStoredData } from '../../../test/testPlatform';
import { createServices } from '../createServices';

const PHONE_DATA = buildLogbook(3);
const BACKUP_DATA = { ...buildLogbook(5), settings: { ...PHONE_DATA.settings, language: 'fr' } };

async function installApp(data = PHONE_DATA) {
  const platform = await createTestPlatform(data);
  return { platform, ...(await createServices(platform)) };
}

/** Backs up on one phone, restores on a new one, and reads that phone's database. */
async function moveToNewPhone(data) {
  const oldPhone = await installApp(data);
  await oldPhone.backup.createBackup();

  const platform = await createTestPlatform();
  platform.backup.store = oldPhone.platform.backup.store;
  const { backup } = await createServices(platform);
  const [{ name }] = (await backup.listBackups()).value;
  await backup.restoreData((await backup.previewRestore({ kind: 'cloud', name })).value.snapshot);
  return readStoredData(platform);
}

test('any logbook survives backup and restore exactly', async () => {
  await fc.assert(
    fc.asyncProperty(createUserDataArbitrary(), async (data) => {
      expect(await moveToNewPhone(data)).toEqual(data);
    }),
    { numRuns: 40 },
  );
});

test('a blank reading stays blank, and a zero stays zero', async () => {
  const { records } = await moveToNewPhone(buildUserData({ tests: [buildTest({ ch: 0 })] }));
  expect(Object.entries(records.tests[0].values)).toEqual([['ch', 0]]);
});

describe('a preview', () => {
  async function previewFile(pickedFile) {
    const { platform, backup } = await installApp();
    platform.files.pickedFile = pickedFile;
    const result = await backup.previewRestore({ kind: 'pickedFile' });
    expect(await readStoredData(platform)).toEqual(PHONE_DATA);
    return result;
  }

  test('counts the entries that the backup lacks', async () => {
    const tests = [PHONE_DATA.records.tests[0], ...BACKUP_DATA.records.tests];
    const file = createPickedFile('any name', await buildBackupText(buildUserData({ tests })));
    expect((await previewFile(file)).value.removedEntryCount).toBe(2);
  });

  test('gives the cause of a refusal', async () => {
    expect(await previewFile(createPickedFile('log.csv', 'Date,pH'))).toEqual({
      status: 'failed',
      reason: 'unknownFormat',
    });
  });

  test('refuses an oversized file without reading it', async () => {
    expect(await previewFile({ name: 'video.mp4', sizeBytes: 100_000_001 })).toEqual({
      status: 'failed',
      reason: 'tooLarge',
    });
  });

  test('is cancelled with the picker', async () => {
    expect(await previewFile(null)).toEqual({ status: 'cancelled' });
  });

  test('drops a read that completes after its cancellation', async () => {
    const { platform, backup } = await installApp();
    platform.backup.store.contents.set('late.json', await buildBackupText(BACKUP_DATA));
    const controller = new AbortController();
    const result = backup.previewRestore({ kind: 'cloud', name: 'late.json' }, controller.signal);
    controller.abort();
    expect(await result).toEqual({ status: 'cancelled' });
  });
});

describe('a restore', () => {
  test('leaves the device state unchanged', async () => {
    const { backup, store } = await installApp();
    await backup.createBackup();
    const { deviceState } = store.getState();
    await backup.restoreData(BACKUP_DATA);
    expect(store.getState().deviceState).toEqual(deviceState);
  });

  test('can be undone after further restores and a restart', async () => {
    const { platform, backup: firstBackup } = await installApp();
    for (const testCount of [5, 6, 7]) await firstBackup.restoreData(buildLogbook(testCount));

    const { backup } = await createServices(platform);
    const { name } = (await backup.listLocalCopies()).value.at(-1);
    const preview = await backup.previewRestore({ kind: 'localCopy', name });
    await backup.restoreData(preview.value.snapshot);
    expect(await readStoredData(platform)).toEqual(PHONE_DATA);
  });

  test.each([
    [
      'the undo copy cannot be written',
      ({ backup }) => (backup.localFiles.writeError = new Error()),
    ],
    ['the undo copy reads back wrongly', ({ backup }) => (backup.localFiles.read = async () => '')],
    ['the database write fails', ({ database }) => (database.writeError = new Error())],
  ])('changes nothing if %s', async (_, injectFault) => {
    const { platform, backup } = await installApp();
    injectFault(platform);
    expect(await backup.restoreData(BACKUP_DATA)).toEqual({
      status: 'failed',
      reason: 'restoreFailed',
    });
    expect(await readStoredData(platform)).toEqual(PHONE_DATA);
  });
});
