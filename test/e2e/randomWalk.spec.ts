import { readdirSync, readFileSync } from 'node:fs';

import { createDemoData } from '../../dev/demo/demoData';
import { ENTRY_COLLECTIONS } from '../../src/services/logbook/records/recordSet';
import { DAY_MS } from '../../src/services/logbook/time';
import { NOW } from '../builders';
import { runWalk } from './randomWalk/walk';
import { test } from './support/fixtures';

const FIRST_SEED = Number(process.env.WALK_SEED ?? 1);
const WALK_COUNT = Number(process.env.WALK_COUNT ?? 1);
const STEP_COUNT = Number(process.env.WALK_STEPS ?? 600);

const STEP_TIMEOUT_MS = 1_000;
const LOG_DIRECTORY = 'test/fixtures/logs';

const FILE_CONTENTS = {
  Restore: [readFileSync('test/fixtures/formats/v1/backup.json', 'utf8')],
  Import: readdirSync(LOG_DIRECTORY)
    .filter((name) => name.endsWith('.csv'))
    .map((name) => readFileSync(`${LOG_DIRECTORY}/${name}`, 'utf8')),
};

/** Two weeks of the demo pools. The whole database is read after each step, so it stays small. */
function createRecentDemoData() {
  const data = createDemoData(NOW);
  for (const collection of ENTRY_COLLECTIONS) {
    data.records[collection] = data.records[collection].filter(({ at }) => at > NOW - 14 * DAY_MS);
  }
  return data;
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + WALK_COUNT; seed += 1) {
  test(`random walk of ${STEP_COUNT} steps with seed ${seed}`, async ({ page }, testInfo) => {
    test.setTimeout(testInfo.timeout + STEP_COUNT * STEP_TIMEOUT_MS);
    const isFreshInstall = seed % 5 === 0;

    const coverage = await runWalk(page, {
      seed,
      stepCount: STEP_COUNT,
      data: isFreshInstall ? undefined : createRecentDemoData(),
      fileContents: FILE_CONTENTS,
    });

    testInfo.annotations.push({ type: 'coverage', description: JSON.stringify(coverage) });
  });
}
