import { readFileSync } from 'node:fs';

import { inspectLog } from './logCommand';

/** Later than every date in the fixtures. */
const IMPORT_TIME = Date.UTC(2027, 0);

function readFixture(name: string) {
  const path = `test/fixtures/logs/${name}`;
  return {
    bytes: readFileSync(`${path}.csv`),
    expected: JSON.parse(readFileSync(`${path}.expected.json`, 'utf8')),
  };
}

test.each(['poolmath', 'store-tests', 'french-excel', 'one-reading-per-row'])(
  'prints the tests of %s.csv',
  async (name) => {
    const { bytes, expected } = readFixture(name);
    const { tests, skipped } = await inspectLog(bytes, IMPORT_TIME);
    expect({ tests, skipped: skipped.length }).toEqual(expected);
  },
);

test.each(['day-or-month', 'no-dates'])('refuses %s.csv with a question', async (name) => {
  const { bytes, expected } = readFixture(name);
  await expect(inspectLog(bytes, IMPORT_TIME)).rejects.toThrow(new RegExp(expected.refused));
});
