// Writes the current format version's fixtures: npx tsx test/writeFormatFixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import fc from 'fast-check';

import { FORMAT_VERSION } from '../src/services/backup/snapshot/snapshotFormat';
import { deviceStateSchema } from '../src/services/logbook/records/deviceState';
import { migrations } from '../src/services/storage/migrations';
import { schema } from '../src/services/storage/schema';
import { openStore } from '../src/services/storage/store';
import { createArbitrary } from './arbitraries/fromSchema';
import { createUserDataArbitrary } from './arbitraries/userData';
import { buildBackupText } from './backup';

function sampleValue<T>(arbitrary: fc.Arbitrary<T>): T {
  return fc.sample(arbitrary, { seed: FORMAT_VERSION, numRuns: 1, unbiased: true })[0];
}

async function writeFixtures() {
  const directory = path.join(__dirname, 'fixtures/formats', `v${FORMAT_VERSION}`);
  // Throws if the directory exists: a released version's fixtures must never change.
  mkdirSync(directory);

  const data = sampleValue(createUserDataArbitrary({ isComplete: true }));
  const deviceState = sampleValue(createArbitrary(deviceStateSchema, { isComplete: true }));
  writeFileSync(path.join(directory, 'expected.json'), JSON.stringify({ ...data, deviceState }));
  writeFileSync(path.join(directory, 'backup.json'), await buildBackupText(data));

  const dbName = path.join(directory, 'database.db');
  const store = await openStore(new SQLiteAdapter({ dbName, schema, migrations }), data.settings);
  await store.commitChanges(() => ({ put: data.records, settings: data.settings, deviceState }));
}

void writeFixtures();
