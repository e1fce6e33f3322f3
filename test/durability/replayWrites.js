// Child process of atomicWrites.test.ts. It replays the app's recorded adapter batches in a loop
// until it is killed, and prints each write's index before starting it. Loading only the adapter
// keeps its start-up short.
const { readFileSync, writeSync } = require('node:fs');
const { promisify } = require('node:util');

const SQLiteAdapter = require('@nozbe/watermelondb/adapters/sqlite').default;

async function replayWrites(dbName, recordingPath) {
  const { schema, batchesByWrite } = JSON.parse(readFileSync(recordingPath, 'utf8'));
  const adapter = new SQLiteAdapter({ dbName, schema });
  await adapter.initializingPromise;
  const runBatch = promisify((batch, callback) =>
    adapter.batch(batch, ({ error }) => callback(error)),
  );
  for (;;) {
    for (const [index, batches] of batchesByWrite.entries()) {
      writeSync(1, String(index));
      for (const batch of batches) await runBatch(batch);
    }
  }
}

replayWrites(...process.argv.slice(2));
