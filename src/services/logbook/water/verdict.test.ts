import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import { assessScenario, BALANCED_VALUES } from '../../../../test/waterScenario';
import { DAY_MS, HOUR_MS } from '../time';

const DAILY_TEST = buildTest({ fc: 6, ph: 7.5 });
const DOSED_SCENARIO = {
  tests: [buildTest({ ...BALANCED_VALUES, ph: 8, ta: 120 })],
  additions: [buildAddition()],
};

it.each([
  ['an empty log', {}, { kind: 'noTests' }],
  ['balanced water', { tests: [buildTest(BALANCED_VALUES)] }, { kind: 'inRange' }],
  [
    'a test saved just after `now` was read',
    { tests: [DAILY_TEST], now: NOW - 30_000 },
    { kind: 'inRange' },
  ],
  [
    'low chlorine and high pH',
    { tests: [buildTest({ ...BALANCED_VALUES, fc: 1, ph: 8 })] },
    {
      kind: 'outOfRange',
      problems: [
        { parameter: 'fc', status: 'low' },
        { parameter: 'ph', status: 'high' },
      ],
    },
  ],
  [
    'a test from 8 days ago',
    { tests: [DAILY_TEST], now: NOW + 8 * DAY_MS },
    { kind: 'retest', reason: 'oldTest', parameters: ['fc', 'ph'] },
  ],
  [
    'a fresh dose',
    DOSED_SCENARIO,
    { kind: 'waitingForRetest', retestAt: NOW + 4 * HOUR_MS, parameters: ['ph'] },
  ],
  [
    'a dose past its retest time',
    { ...DOSED_SCENARIO, now: NOW + 4 * HOUR_MS },
    { kind: 'retest', reason: 'afterDose', parameters: ['ph'] },
  ],
  [
    'sanitizer that was never measured',
    { tests: [buildTest({ ph: 7.5 })] },
    { kind: 'retest', reason: 'unconfirmed', parameters: ['fc'] },
  ],
  [
    'stale CH that was in range',
    { tests: [buildTest({ ch: 350 }, { at: NOW - 90 * DAY_MS }), DAILY_TEST] },
    { kind: 'inRange' },
  ],
  [
    'stale CH that was high',
    { tests: [buildTest({ ch: 900 }, { at: NOW - 90 * DAY_MS }), DAILY_TEST] },
    { kind: 'retest', reason: 'unconfirmed', parameters: ['ch'] },
  ],
  [
    'FC that a later total chlorine of 0 contradicts',
    { tests: [buildTest(BALANCED_VALUES, { at: NOW - 3 * DAY_MS }), buildTest({ tc: 0 })] },
    { kind: 'retest', reason: 'unconfirmed', parameters: ['fc'] },
  ],
  [
    'a low index from a stale temperature',
    {
      tests: [
        buildTest({ temperature: 5 }, { at: NOW - 180 * DAY_MS }),
        buildTest({ fc: 6, ph: 7.4, ta: 80, ch: 300, cya: 40 }),
      ],
    },
    { kind: 'retest', reason: 'unconfirmed', parameters: ['temperature'] },
  ],
  [
    'FC at the shock level of a clean-up',
    {
      pool: { cleanup: { startedAt: NOW - DAY_MS, level: 'slam' } },
      tests: [buildTest({ fc: 16, ph: 7.3, cya: 40 })],
    },
    { kind: 'cleanup' },
  ],
  [
    'a clean-up whose acid dose was never retested',
    {
      pool: { cleanup: { startedAt: NOW - 2 * DAY_MS, level: 'slam' } },
      tests: [
        buildTest({ fc: 1, ph: 7.8, ta: 80, cya: 40 }, { at: NOW - 2 * DAY_MS }),
        buildTest({ fc: 16 }),
      ],
      additions: [buildAddition({ at: NOW - 2 * DAY_MS })],
    },
    { kind: 'cleanup' },
  ],
  [
    'a full drain',
    { tests: [DAILY_TEST], maintenanceEvents: [buildMaintenanceEvent({ replacedPct: 100 })] },
    { kind: 'retest', reason: 'refilled', parameters: ['fc', 'ph'] },
  ],
])('gives the verdict for %s', (_, scenario, expected) => {
  expect(assessScenario(scenario).verdict).toEqual(expected);
});
