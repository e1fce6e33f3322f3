import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import { buildLogbook } from '../../../../test/backup';
import { buildTest } from '../../../../test/builders';
import { createTestPlatform, readStoredData } from '../../../../test/testPlatform';
import { createServices } from '../../createServices';
import { DAY_MS } from '../../logbook/time';
import { SCHEMA_VERSION } from '../../storage/schema';
import { parseSnapshot } from '../snapshot/parseSnapshot';
import { FORMAT_VERSION } from '../snapshot/snapshotFormat';
import { createRecovery } from './recovery';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/formats');
const DATA = buildLogbook(3);

// Where a migration is missing, WatermelonDB throws in development but erases in production.
beforeAll(() => void jest.replaceProperty(process.env, 'NODE_ENV', 'production'));
afterAll(() => void jest.restoreAllMocks());

async function createPlatformWithCopy() {
  const platform = await createTestPlatform(DATA);
  await (await createServices(platform)).backup.runAutomaticTasks();
  return platform;
}

function getLaunchFailure(platform) {
  return readStoredData(platform).then(() => null, createRecovery(platform).getFailure);
}

function corruptDatabase({ database }, startOffset = 0) {
  writeFileSync(database.filePath, readFileSync(database.filePath).fill(0xa5, startOffset));
}

function setSchemaVersion({ database, backup }, version: number) {
  const connection = new SqliteDatabase(database.filePath);
  connection.pragma(`user_version = ${version}`);
  connection.close();
  backup.localFiles.contents.set(`database-0-schema-${version}`, '');
}

describe.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))(
  'format version %i',
  (version) => {
    const getFixturePath = (name: string) => path.join(FIXTURE_DIRECTORY, `v${version}`, name);
    const { deviceState, ...expected } = JSON.parse(
      readFileSync(getFixturePath('expected.json'), 'utf8'),
    );

    test('its backup opens', async () => {
      const text = readFileSync(getFixturePath('backup.json'), 'utf8');
      expect(await parseSnapshot(text)).toMatchObject(expected);
    });

    test('its database opens', async () => {
      const platform = await createTestPlatform();
      copyFileSync(getFixturePath('database.db'), platform.database.filePath);
      const { store, actions } = await createServices(platform);
      expect(await actions.readUserData()).toMatchObject(expected);
      expect(store.getState().deviceState).toMatchObject(deviceState);
    });
  },
);

describe.each([
  ['a newer schema', 'newerVersion', (platform) => setSchemaVersion(platform, SCHEMA_VERSION + 1)],
  ['a corrupt header', 'unreadable', (platform) => corruptDatabase(platform)],
  ['corrupt pages', 'unreadable', (platform) => corruptDatabase(platform, 4_096)],
])('a database with %s', (_, expectedFailure, injectFault) => {
  let platform;

  async function launchAndRecover() {
    await getLaunchFailure(platform);
    const recovery = createRecovery(platform);
    await recovery.startNewDatabase(await recovery.findLatestCopy());
  }

  beforeEach(async () => {
    platform = await createPlatformWithCopy();
    injectFault(platform);
  });

  test(`fails the launch as ${expectedFailure}`, async () => {
    expect(await getLaunchFailure(platform)).toBe(expectedFailure);
  });

  test('is recovered from the latest copy', async () => {
    await launchAndRecover();
    expect(await readStoredData(platform)).toEqual(DATA);
  });

  test('is not modified by the launch or by recovery', async () => {
    const bytes = readFileSync(platform.database.filePath);
    await launchAndRecover();
    expect(readFileSync(platform.database.filePath).equals(bytes)).toBe(true);
  });
});

describe('a launch', () => {
  test('builds no adapter for a schema version without a migration path', async () => {
    const platform = await createTestPlatform();
    platform.backup.localFiles.contents.set('database-0-schema-0', '');
    const openAdapter = jest.spyOn(platform.database, 'openAdapter');
    expect(await getLaunchFailure(platform)).toBe('unreadable');
    expect(openAdapter).not.toHaveBeenCalled();
  });

  test('keeps failing on an empty database beside a local copy', async () => {
    const platform = await createPlatformWithCopy();
    rmSync(platform.database.filePath);
    expect(await getLaunchFailure(platform)).toBe('emptied');
    expect(await getLaunchFailure(platform)).toBe('emptied');
  });

  test('succeeds after the user deleted the last pool', async () => {
    const platform = await createPlatformWithCopy();
    await (await createServices(platform)).actions.deletePool(DATA.records.pools[0].id);
    expect(await getLaunchFailure(platform)).toBeNull();
  });

  test('succeeds repeatedly before onboarding is complete', async () => {
    const platform = await createTestPlatform();
    await createServices(platform);
    expect(await getLaunchFailure(platform)).toBeNull();
  });
});

describe('recovery', () => {
  test('skips a damaged copy for the one before it', async () => {
    const platform = await createPlatformWithCopy();
    const { actions, backup } = await createServices(platform);
    platform.clock.time += DAY_MS;
    await actions.saveRecords({ tests: [buildTest({ fc: 1 })] });
    await backup.runAutomaticTasks();
    platform.backup.localFiles.contents.set((await backup.listLocalCopies()).value[0].name, '');
    expect(await createRecovery(platform).findLatestCopy()).toMatchObject(DATA);
  });

  test('without data starts an empty log and keeps the copies', async () => {
    const platform = await createPlatformWithCopy();
    corruptDatabase(platform);
    await createRecovery(platform).startNewDatabase();
    const { store, backup } = await createServices(platform);
    expect(store.getState().pools).toEqual([]);
    expect((await backup.listLocalCopies()).value).toHaveLength(1);
  });

  test('can be repeated after it was interrupted', async () => {
    const platform = await createPlatformWithCopy();
    const recovery = createRecovery(platform);
    corruptDatabase(platform);
    platform.backup.localFiles.writeError = new Error('Disk full');
    await expect(recovery.startNewDatabase(DATA)).rejects.toThrow('Disk full');
    expect(await getLaunchFailure(platform)).toBe('unreadable');

    platform.backup.localFiles.writeError = null;
    await recovery.startNewDatabase(DATA);
    expect(await readStoredData(platform)).toEqual(DATA);
  });
});
