import type { MeasuredParameter } from '../../chemistry/parameters';
import { isAdvisedParameter } from '../../chemistry/targets/presets';
import { resolveTargets } from '../../chemistry/targets/resolveTargets';
import type { MaintenanceItem } from '../maintenanceItems';
import { findLatestEntry, type PoolLog } from '../poolLog';
import type { Pool } from '../records/pool';
import { countDaysBetween } from '../time';
import { getReadingsAsOf } from '../water/timeline';
import {
  getWaterChange,
  listScheduledItems,
  type ScheduledItem,
  type WaterChange,
} from './maintenanceSchedule';

/** `daysUntilDue` is in local calendar days, and negative when the task is overdue. */
export type Task = { daysUntilDue: number } & (
  | { kind: 'test' }
  | { kind: 'monthlyTest'; parameters: MeasuredParameter[] }
  | { kind: 'maintenance'; items: ScheduledItem[] }
  | ({ kind: 'waterChange' } & WaterChange)
);

const DAYS_PER_WEEK = 7;
const MONTHLY_TEST_DAYS = 30;
const MONTHLY_PARAMETERS = ['ta', 'ch', 'cya', 'salt'] as const;

/** From 1 to 7: the same weekday is a week later. */
function countDaysToWeekday(startWeekday: number, endWeekday: number): number {
  const difference = endWeekday - startWeekday;
  return difference > 0 ? difference : difference + DAYS_PER_WEEK;
}

function findDueTest({ reminders }: Pool, { tests }: PoolLog, now: number): Task | undefined {
  const latestTest = findLatestEntry(tests, now);
  if (!latestTest) return undefined;
  const testedWeekday = new Date(latestTest.at).getDay();
  const dayGaps = reminders.testWeekdays.map((weekday) =>
    countDaysToWeekday(testedWeekday, weekday),
  );
  const daysUntilDue = Math.min(...dayGaps) - countDaysBetween(latestTest.at, now);
  return daysUntilDue <= 0 ? { kind: 'test', daysUntilDue } : undefined;
}

/** Omits a parameter that was never measured, since the user may have no kit for it. */
function findDueMonthlyTest(pool: Pool, log: PoolLog, now: number): Task | undefined {
  const readings = getReadingsAsOf(log, now);
  const targets = resolveTargets(pool, readings.cya?.value);
  const getDaysUntilDue = (parameter: MeasuredParameter): number =>
    MONTHLY_TEST_DAYS - countDaysBetween(readings[parameter]?.at ?? now, now);
  const parameters = MONTHLY_PARAMETERS.filter(
    (parameter) =>
      targets[parameter].enabled &&
      isAdvisedParameter(parameter, pool.sanitizer) &&
      getDaysUntilDue(parameter) <= 0,
  );
  if (parameters.length === 0) return undefined;
  return {
    kind: 'monthlyTest',
    parameters,
    daysUntilDue: Math.min(...parameters.map(getDaysUntilDue)),
  };
}

function findDueMaintenance(scheduledItems: ScheduledItem[]): Task | undefined {
  const items = scheduledItems.filter(({ daysUntilDue }) => daysUntilDue <= 0);
  return items[0] && { kind: 'maintenance', items, daysUntilDue: items[0].daysUntilDue };
}

/** What is due, at most one task of each kind. A spa's water change is listed before it is due. */
export function listTasks(
  pool: Pool,
  log: PoolLog,
  items: readonly MaintenanceItem[],
  now: number,
): Task[] {
  const waterChange = getWaterChange(pool, log, now);
  const tasks: (Task | undefined)[] = [
    findDueTest(pool, log, now),
    findDueMonthlyTest(pool, log, now),
    findDueMaintenance(listScheduledItems(pool, log, items, now)),
    waterChange && { kind: 'waterChange', ...waterChange },
  ];
  return tasks.filter((task) => task !== undefined);
}
