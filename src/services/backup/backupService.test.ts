import { buildLogbook } from '../../../test/backup';
import { buildPool, buildTest, buildUserData, NOW } from '../../../test/builders';
import { createTestPlatform } from '../../../test/testPlatform';
import { createServices } from '../createServices';
import { DAY_MS, MINUTE_MS } from '../logbook/time';

async function installApp(data = buildLogbook(30)) {
  const platform = await createTestPlatform(data);
  const services = await createServices(platform);
  const { store, actions } = services;
  return {
    ...services,
    platform,
    cloud: platform.backup.store,
    getBackupState: () => store.getState().deviceState.backup,
    addTest: () => actions.saveRecords({ tests: [buildTest({ fc: 3 })] }),
    deleteTests: (count: number) =>
      actions.deleteRecords({ tests: data.records.tests.slice(0, count).map(({ id }) => id) }),
  };
}

describe('a manual backup', () => {
  test('is one new file, named by its time and entry count', async () => {
    const { backup, cloud } = await installApp();
    await backup.createBackup();
    expect(await cloud.list()).toEqual([
      expect.stringMatching(/^limpid-20260715T120000Z-[a-z0-9]{6}-[a-z0-9]{6}-30\.json$/),
    ]);
  });

  test('holds no device state', async () => {
    const { backup, cloud, platform } = await installApp();
    await backup.createBackup();
    await backup.createBackup();
    expect([...cloud.contents.values()][1]).not.toContain(await platform.backup.getInstallId());
  });

  test('checks availability again when it runs', async () => {
    const { backup, cloud } = await installApp();
    cloud.availability = 'offline';
    expect(await backup.createBackup()).toEqual({ status: 'failed', reason: 'offline' });
  });

  test('leaves the time of the last backup unchanged when it fails', async () => {
    const { backup, cloud, platform, getBackupState } = await installApp();
    await backup.createBackup();
    platform.clock.time += DAY_MS;
    cloud.writeError = new Error('Disk full');
    expect(await backup.createBackup()).toEqual({ status: 'failed', reason: 'writeFailed' });
    expect(getBackupState().writtenBackups).toMatchObject([{ createdAt: NOW }]);
  });

  test('is refused without a pool', async () => {
    const { backup, cloud } = await installApp(buildUserData({ pools: [] }));
    expect(await backup.createBackup()).toMatchObject({ status: 'failed' });
    expect(cloud.contents.size).toBe(0);
  });

  test.each([
    [{}, { status: 'failed', reason: 'fewerEntries' }],
    [{ allowsFewerEntries: true }, { status: 'done' }],
  ])('with %j after most entries were deleted is %j', async (options, expected) => {
    const { backup, deleteTests } = await installApp();
    await backup.createBackup();
    await deleteTests(16);
    expect(await backup.createBackup(options)).toEqual(expected);
  });

  test('is not recorded when it is only shared', async () => {
    const { backup, platform, getBackupState } = await installApp();
    await backup.shareBackup();
    expect(platform.files.sharedFiles).toHaveLength(1);
    expect(getBackupState().writtenBackups).toEqual([]);
  });
});

describe('pruning', () => {
  async function listBackupDays(backup) {
    const { value } = await backup.listBackups();
    return value.map(({ createdAt }) => new Date(createdAt).toISOString().slice(5, 10));
  }

  test('keeps the newest ten, the newest of each month and the largest', async () => {
    const { backup, platform, deleteTests } = await installApp();
    for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
      await backup.createBackup();
      await deleteTests(1);
      platform.clock.time += DAY_MS;
    }
    expect((await listBackupDays(backup)).join(' ')).toBe(
      '09-12 09-11 09-10 09-09 09-08 09-07 09-06 09-05 09-04 09-03 08-31 07-31 07-15',
    );
  });

  test('keeps the new backup after the clock is set back', async () => {
    const { backup, platform, deleteTests } = await installApp();
    for (let index = 0; index < 10; index += 1) await backup.createBackup();
    platform.clock.time -= DAY_MS;
    await deleteTests(1);
    await backup.createBackup();
    expect(await listBackupDays(backup)).toContain('07-14');
  });
});

describe('an automatic backup', () => {
  async function installWithBackup() {
    const app = await installApp();
    await app.backup.setAutomatic(true);
    await app.backup.runAutomaticTasks();
    expect(app.cloud.contents.size).toBe(1);
    return app;
  }

  test('is off by default', async () => {
    const { backup, cloud } = await installApp();
    await backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(0);
  });

  test('does not run twice in a day', async () => {
    const { backup, cloud, addTest } = await installWithBackup();
    await addTest();
    await backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(1);
  });

  test('does not run when only the active pool changed', async () => {
    const { backup, actions, cloud, platform } = await installWithBackup();
    platform.clock.time += DAY_MS;
    await actions.updateSettings({ activePoolId: buildPool().id });
    await backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(1);
  });

  test('does not run after a restart without a change', async () => {
    const { cloud, platform } = await installWithBackup();
    platform.clock.time += DAY_MS;
    await (await createServices(platform)).backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(1);
  });

  test.each([1, -400])('detects a change after a restart, %i days later', async (dayCount) => {
    const { cloud, platform, addTest } = await installWithBackup();
    await addTest();
    platform.clock.time += dayCount * DAY_MS;
    await (await createServices(platform)).backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(2);
  });

  test.each([
    ['noAccount', 'noAccount'],
    ['offline', null],
  ])('with availability %s reports %s', async (availability, expected) => {
    const { backup, cloud } = await installApp();
    await backup.setAutomatic(true);
    cloud.availability = availability;
    expect(await backup.runAutomaticTasks()).toBe(expected);
  });

  test('is refused after most entries were deleted', async () => {
    const { backup, platform, deleteTests } = await installWithBackup();
    await deleteTests(30);
    platform.clock.time += DAY_MS;
    expect(await backup.runAutomaticTasks()).toBe('fewerEntries');
  });

  test('clears that failure once the entries are restored', async () => {
    const { backup, actions, platform, deleteTests, getBackupState } = await installWithBackup();
    const data = await actions.readUserData();
    await deleteTests(30);
    platform.clock.time += DAY_MS;
    await backup.runAutomaticTasks();
    expect(getBackupState().lastFailure).toBe('fewerEntries');
    await backup.restoreData(data);
    await backup.runAutomaticTasks();
    expect(getBackupState().lastFailure).toBeNull();
  });

  test('runs although the local copy failed', async () => {
    const { backup, cloud, platform } = await installApp();
    await backup.setAutomatic(true);
    platform.backup.localFiles.writeError = new Error('Disk full');
    await backup.runAutomaticTasks();
    expect(cloud.contents.size).toBe(1);
  });
});

describe('local copies', () => {
  test('are not repeated for unchanged data', async () => {
    const { backup, platform } = await installApp();
    await backup.runAutomaticTasks();
    platform.clock.time += DAY_MS;
    await backup.runAutomaticTasks();
    expect((await backup.listLocalCopies()).value).toMatchObject([{ createdAt: NOW }]);
  });

  test('are pruned to the newest of each of five days, and the largest', async () => {
    const { backup, platform, addTest, deleteTests } = await installApp();
    await backup.runAutomaticTasks();
    await deleteTests(30);
    for (let index = 0; index < 14; index += 1) {
      platform.clock.time += index % 2 === 0 ? DAY_MS : MINUTE_MS;
      await addTest();
      await backup.runAutomaticTasks();
    }
    const { value: copies } = await backup.listLocalCopies();
    expect(copies.map((copy) => copy.entryCount)).toEqual([14, 12, 10, 8, 6, 30]);
  });
});
