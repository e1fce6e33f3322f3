import fc from 'fast-check';

import {
  buildLog,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  NOW,
} from '../../../../test/builders';
import { DAY_MS } from '../time';
import { getSnapshotValue, getTestSnapshot, listTestSnapshots } from './testSnapshots';

const POOL = buildPool();
const LOG = buildLog({
  tests: [
    buildTest({ ph: 7, ta: 50, ch: 200, temperature: 24.4 }, { at: NOW - 3 * DAY_MS }),
    buildTest({ ph: 7.5 }, { at: NOW - 2 * DAY_MS }),
    buildTest({ cya: 50 }, { at: NOW - DAY_MS }),
    buildTest({ fc: 4, tc: 4.5 }),
  ],
});

function listValues(parameter, startTime = 0) {
  return listTestSnapshots(POOL, LOG, startTime, NOW).map((snapshot) =>
    getSnapshotValue(POOL, snapshot, parameter),
  );
}

function listMinFc(pool) {
  return listTestSnapshots(pool, LOG, 0, NOW).map(({ targets }) => targets.fc.min);
}

it('computes an index only for tests that measured one of its inputs', () => {
  expect(listValues('lsi')).toEqual([-0.9, -0.4, undefined, undefined]);
});

it('carries values forward from before the start time', () => {
  expect(listValues('lsi', NOW - 2 * DAY_MS)[0]).toBe(-0.4);
});

it('gives a reading only for the test that measured it', () => {
  expect(listValues('cya')).toEqual([undefined, undefined, 50, undefined]);
});

it('derives combined chlorine', () => {
  expect(listValues('cc').at(-1)).toBe(0.5);
});

it('steps the FC target when CYA is measured', () => {
  expect(listMinFc(POOL)).toEqual([3, 3, 3.75, 3.75]);
});

it('applies a clean-up only from its start', () => {
  expect(listMinFc(buildPool({ cleanup: { startedAt: NOW, level: 'slam' } }))).toEqual([
    3, 3, 3.75, 20,
  ]);
});

it('gives the same snapshots in one pass as one at a time', () => {
  // Steps of 30 seconds produce equal times and entries in the same minute.
  const time = fc.nat(40).map((step) => NOW - step * 30_000);
  const values = fc.dictionary(fc.constantFrom('fc', 'tc', 'cc', 'ta', 'cya'), fc.nat(50));
  const tests = fc.array(
    fc.tuple(values, time).map(([testValues, at]) => buildTest(testValues, { at })),
    { maxLength: 80, size: 'max' },
  );
  const maintenanceEvents = fc.array(
    time.map((at) => buildMaintenanceEvent({ at, replacedPct: 100 })),
    { maxLength: 2 },
  );
  fc.assert(
    fc.property(fc.record({ tests, maintenanceEvents }).map(buildLog), (log) => {
      const expected = log.tests.map((test) => getTestSnapshot(POOL, log, test));
      expect(listTestSnapshots(POOL, log, 0, NOW)).toEqual(expected);
    }),
  );
});
