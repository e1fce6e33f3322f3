import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, writeFileSync } from 'node:fs';

import SqliteDatabase from 'better-sqlite3';

import { createServices } from '../../src/services/createServices';
import { buildLogbook } from '../backup';
import {
  buildAddition,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
} from '../builders';
import { createTestPlatform, readStoredData } from '../testPlatform';

const KILL_COUNT = 200;
const INITIAL_DATA = buildLogbook(4);
const SPA = buildPool({ id: 'spa', name: 'Spa', sortOrder: 1 });

const SAVED_TEST = buildTest({ fc: 2 });
const IMPORTED_RECORDS = {
  pools: [SPA],
  maintenanceItems: [{ id: 'cover', name: 'Rinse cover', isDeleted: false }],
  tests: buildLogbook(5).records.tests,
  additions: [buildAddition({ poolId: SPA.id })],
  maintenanceEvents: [buildMaintenanceEvent()],
};
/** Restoring it updates, inserts and deletes rows. */
const RESTORED_DATA = buildUserData(
  { tests: [{ ...INITIAL_DATA.records.tests[0], note: 'Edited' }], additions: [buildAddition()] },
  { language: 'fr' },
);

const WRITES = {
  'a save': ({ actions }) => actions.saveDraftedTest(SAVED_TEST),
  'an import': ({ actions }) => actions.saveRecords(IMPORTED_RECORDS),
  'a restore': ({ backup }) => backup.restoreData(RESTORED_DATA),
};

/** Runs `write` with its SQL statement at `failingIndex` throwing. Returns whether one threw. */
async function runWithFailure(write: () => Promise<unknown>, failingIndex: number) {
  const { prepare } = SqliteDatabase.prototype;
  let statementCount = 0;
  const spy = jest.spyOn(SqliteDatabase.prototype, 'prepare').mockImplementation(function (sql) {
    if (statementCount++ === failingIndex) throw new Error('database or disk is full');
    return prepare.call(this, sql);
  });
  await Promise.allSettled([write()]);
  spy.mockRestore();
  return statementCount > failingIndex;
}

test.each(Object.entries(WRITES))(
  'a failure at any SQL statement of %s leaves the old data',
  async (_, write) => {
    const referencePlatform = await createTestPlatform(INITIAL_DATA);
    await write(await createServices(referencePlatform));
    const platform = await createTestPlatform(INITIAL_DATA);
    const services = await createServices(platform);
    await services.store.waitForHistory();

    let failingIndex = 0;
    while (await runWithFailure(() => write(services), failingIndex)) {
      expect(await services.actions.readUserData()).toEqual(INITIAL_DATA);
      expect(await readStoredData(platform)).toEqual(INITIAL_DATA);
      failingIndex += 1;
    }
    expect(failingIndex).toBeGreaterThan(1);
    expect(await readStoredData(platform)).toEqual(await readStoredData(referencePlatform));
  },
);

/** The SQL statements that `write` executes, without its queries. */
async function recordStatements(write: () => Promise<unknown>) {
  const statementPrototype = Object.getPrototypeOf(new SqliteDatabase().prepare('BEGIN'));
  const spy = jest.spyOn(statementPrototype, 'run');
  await write();
  const { calls, contexts } = spy.mock;
  const statements = calls.map((parameters, index) => ({
    sql: contexts[index].source,
    parameters,
  }));
  spy.mockRestore();
  return statements;
}

/** Records a cycle of writes that ends on INITIAL_DATA, and the stored data between them. */
async function recordWrites() {
  const platform = await createTestPlatform(INITIAL_DATA);
  const services = await createServices(platform);
  // Creates the row, so that every pass through the cycle updates it.
  await services.actions.updateDeviceState(() => ({}));

  const statementsByWrite = [];
  const states = [INITIAL_DATA];
  for (const write of [
    ...Object.values(WRITES),
    ({ backup }) => backup.restoreData(INITIAL_DATA),
  ]) {
    statementsByWrite.push(await recordStatements(() => write(services)));
    states.push(await readStoredData(platform));
  }
  const databasePath = platform.database.filePath;
  const recordingPath = `${databasePath}.json`;
  writeFileSync(recordingPath, JSON.stringify(statementsByWrite));
  return { databasePath, recordingPath, states };
}

/** Sends SIGKILL `delayMs` after the first write starts. Returns the interrupted write's index. */
async function killWriter(databasePath: string, recordingPath: string, delayMs: number) {
  const childArguments = [require.resolve('./replayWrites'), databasePath, recordingPath];
  // An inherited environment can make Node load options and certificates at every start.
  const child = spawn(process.execPath, childArguments, {
    env: {},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.at(-1));
}

test(`${KILL_COUNT} kills in mid-write each leave all of the old data or all of the new`, async () => {
  const { databasePath, recordingPath, states } = await recordWrites();
  const rolledBackIndices = new Set();

  async function runKills(killCount: number) {
    for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
      const platform = await createTestPlatform();
      const { filePath } = platform.database;
      copyFileSync(databasePath, filePath);
      const writeIndex = await killWriter(filePath, recordingPath, killIndex % 30);
      if (existsSync(`${filePath}-journal`)) rolledBackIndices.add(writeIndex);
      expect(states.slice(writeIndex, writeIndex + 2)).toContainEqual(
        await readStoredData(platform),
      );
    }
  }

  await Promise.all([runKills(KILL_COUNT / 2), runKills(KILL_COUNT / 2)]);
  // A leftover journal proves that a kill landed inside a transaction.
  expect(rolledBackIndices.size).toBeGreaterThan(1);
});
