import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openSqliteAdapter } from '../../src/services/storage/sqliteAdapter';

const directory = mkdtempSync(path.join(tmpdir(), 'limpid-test-'));
let databaseCount = 0;

afterAll(() => rmSync(directory, { recursive: true, force: true }));

/** A real SQLite file. Set `writeError` or `writeDelayMs` to make its writes fail or lag. */
export function createSqliteDatabase() {
  databaseCount += 1;
  const database = {
    filePath: path.join(directory, `${databaseCount}.db`),
    writeError: null as Error | null,
    writeDelayMs: 0,

    async openAdapter(generation = 0) {
      const dbName = generation === 0 ? database.filePath : `${database.filePath}.${generation}`;
      const adapter = await openSqliteAdapter(dbName);
      const runBatch = adapter.batch.bind(adapter);
      adapter.batch = (operations, callback) => {
        const { writeError, writeDelayMs } = database;
        if (writeError) callback({ error: writeError });
        else if (writeDelayMs) setTimeout(runBatch, writeDelayMs, operations, callback);
        else runBatch(operations, callback);
      };
      return adapter;
    },
  };
  return database;
}
