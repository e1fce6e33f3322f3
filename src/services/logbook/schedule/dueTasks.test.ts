import {
  buildLog,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  NOW,
} from '../../../../test/builders';
import { listMaintenanceItems } from '../maintenanceItems';
import { reminderSettingsSchema } from '../records/reminderSettings';
import { DAY_MS } from '../time';
import { listTasks } from './dueTasks';

const LITRES_PER_GALLON = 3.785411784;
const WEEKLY = { intervalDays: 7, startedAt: NOW - 7 * DAY_MS };

/** NOW is a Wednesday. */
function listScenarioTasks({ pool = {}, reminders = {}, customItems = [], ...entries }) {
  const builtPool = buildPool({ ...pool, reminders: reminderSettingsSchema.parse(reminders) });
  return listTasks(builtPool, buildLog(entries), listMaintenanceItems(builtPool, customItems), NOW);
}

test('a new pool has nothing due', () => {
  expect(listScenarioTasks({})).toEqual([]);
});

test('a test is overdue from the first test day after the last test', () => {
  const tests = [buildTest({ fc: 5 }, { at: NOW - 4 * DAY_MS })];
  expect(listScenarioTasks({ tests, reminders: { testWeekdays: [1, 6] } })).toEqual([
    { kind: 'test', daysUntilDue: -2 },
  ]);
});

test('testing on a test day clears the task', () => {
  expect(
    listScenarioTasks({ tests: [buildTest({ fc: 5 })], reminders: { testWeekdays: [3] } }),
  ).toEqual([]);
});

test('an enabled slow parameter is due 30 days after its reading', () => {
  const tests = [
    buildTest({ ch: 300, cya: 40, salt: 900 }, { at: NOW - 30 * DAY_MS }),
    buildTest({ cya: 40 }),
  ];
  expect(listScenarioTasks({ tests })).toEqual([
    { kind: 'monthlyTest', parameters: ['ch'], daysUntilDue: 0 },
  ]);
});

test('a maintenance interval counts from the last event of its item', () => {
  const maintenanceEvents = [
    buildMaintenanceEvent({ at: NOW - 20 * DAY_MS }),
    buildMaintenanceEvent({ at: NOW - 10 * DAY_MS }),
  ];
  expect(
    listScenarioTasks({ maintenanceEvents, reminders: { maintenance: { brush: WEEKLY } } }),
  ).toMatchObject([{ kind: 'maintenance', daysUntilDue: -3 }]);
});

test.each([
  [false, 1],
  [true, 0],
])('a never-logged custom item with isDeleted %s gives %d tasks', (isDeleted, taskCount) => {
  const customItems = [{ id: 'robot', name: 'Empty robot', isDeleted }];
  expect(
    listScenarioTasks({ customItems, reminders: { maintenance: { robot: WEEKLY } } }),
  ).toHaveLength(taskCount);
});

test.each([
  [600, 2, 100],
  [500, 2, 83],
  [600, 0.5, 120],
])('%d gal of spa water with %d bathers a day lasts %d days', (gallons, bathersPerDay, days) => {
  const tasks = listScenarioTasks({
    pool: { kind: 'spa', volumeLitres: gallons * LITRES_PER_GALLON },
    reminders: { bathersPerDay },
    maintenanceEvents: [buildMaintenanceEvent({ at: NOW - 10 * DAY_MS, replacedPct: 100 })],
  });
  expect(tasks).toMatchObject([
    { kind: 'waterChange', intervalDays: days, daysUntilDue: days - 10 },
  ]);
});
