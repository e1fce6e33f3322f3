// Child process of atomicWrites.test.ts. It replays the SQL statements of the app's writes, BEGIN
// and COMMIT included, until it is killed, and prints each write's index before starting it.
// Loading only SQLite keeps its start-up short.
const { readFileSync, writeSync } = require('node:fs');

const SqliteDatabase = require('better-sqlite3');

const [databasePath, recordingPath] = process.argv.slice(2);
const statementsByWrite = JSON.parse(readFileSync(recordingPath, 'utf8'));
const connection = new SqliteDatabase(databasePath);

while (true) {
  for (const [writeIndex, statements] of statementsByWrite.entries()) {
    writeSync(1, String(writeIndex));
    for (const { sql, parameters } of statements) connection.prepare(sql).run(...parameters);
  }
}
