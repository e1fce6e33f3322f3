import { readFileSync } from 'node:fs';

import { inspectLog } from './logCommand';

const AFTER_THE_SAMPLES = Date.UTC(2027, 0);

function readSample(name: string) {
  const path = `test/fixtures/logs/${name}`;
  return {
    bytes: readFileSync(`${path}.csv`),
    expected: JSON.parse(readFileSync(`${path}.expected.json`, 'utf8')),
  };
}

test.each(['poolmath', 'store-tests', 'french-excel', 'one-reading-per-row'])(
  'prints the tests of %s.csv',
  async (name) => {
    const { bytes, expected } = readSample(name);
    const { tests, skipped } = await inspectLog(bytes, AFTER_THE_SAMPLES);
    expect({ tests, skipped: skipped.length }).toEqual(expected);
  },
);

test.each(['day-or-month', 'no-dates'])('refuses %s.csv with a question', async (name) => {
  const { bytes, expected } = readSample(name);
  await expect(inspectLog(bytes, AFTER_THE_SAMPLES)).rejects.toThrow(new RegExp(expected.refused));
});
