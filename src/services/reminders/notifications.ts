import { addDays } from 'date-fns/addDays';

import { MAX_FC_FOR_PH_TEST } from '../chemistry/dosing/phTestValidity';
import type { Parameter } from '../chemistry/parameters';
import type { Formatter } from '../i18n/formatter';
import { formatMaintenanceItem } from '../i18n/maintenanceText';
import { formatParameterList } from '../i18n/waterText';
import { listMaintenanceItems } from '../logbook/maintenanceItems';
import { EMPTY_POOL_LOG } from '../logbook/poolLog';
import type { CustomMaintenanceItem } from '../logbook/records/customMaintenanceItem';
import type { ReminderSettings } from '../logbook/records/reminderSettings';
import { getWaterChange, listScheduledItems } from '../logbook/schedule/maintenanceSchedule';
import { assessWater } from '../logbook/water/assessWater';
import type { WaterInput } from '../logbook/water/waterHistory';
import type { LocalNotification } from '../platform/notifier';
import type { StoreState } from '../storage/state';

type Reminder = Pick<LocalNotification, 'body' | 'trigger'>;

/** iOS keeps 64 pending notifications, and does not define which ones it drops. */
const MAX_PENDING_COUNT = 50;

const QUIET_HOURS = { start: 22, end: 7 };

/** `time` on the day `dayOffset` days from `now`, or its next occurrence if that has passed. */
function getNextLocalTime(
  { hour, minute }: ReminderSettings['time'],
  dayOffset: number,
  now: number,
): number {
  const getTimeOn = (offset: number): number => addDays(now, offset).setHours(hour, minute, 0, 0);
  const time = getTimeOn(Math.max(dayOffset, 0));
  return time > now ? time : getTimeOn(1);
}

function postponePastQuietHours(at: number): number {
  const hour = new Date(at).getHours();
  const isQuiet = hour >= QUIET_HOURS.start || hour < QUIET_HOURS.end;
  return isQuiet ? getNextLocalTime({ hour: QUIET_HOURS.end, minute: 0 }, 0, at) : at;
}

/** One reminder for all the subjects that share a time. */
function createGroupedReminders<T>(
  entries: { at: number; subject: T }[],
  formatBody: (subjects: T[]) => string,
): Reminder[] {
  return [...new Set(entries.map(({ at }) => at))].map((at) => ({
    body: formatBody(entries.filter((entry) => entry.at === at).map(({ subject }) => subject)),
    trigger: { kind: 'once', at },
  }));
}

function listRetestReminders(input: WaterInput, format: Formatter): Reminder[] {
  const { states, expectedWater } = assessWater(input);
  const isPhReadable = expectedWater.readings.fc <= MAX_FC_FOR_PH_TEST;
  const retests = Object.values(states)
    .filter(({ parameter }) => parameter !== 'ph' || isPhReadable)
    .flatMap(({ parameter, pendingRetest }) =>
      pendingRetest
        ? { at: postponePastQuietHours(pendingRetest.retestAt), subject: parameter }
        : [],
    )
    .filter(({ at }) => at > input.now);
  return createGroupedReminders<Parameter>(retests, (parameters) =>
    format.t('reminders.body.retest', { names: formatParameterList(parameters, format) }),
  );
}

function listTestingReminders(
  { testWeekdays, time }: ReminderSettings,
  { t }: Formatter,
): Reminder[] {
  return testWeekdays.map((weekday) => ({
    body: t('reminders.body.testing'),
    trigger: { kind: 'weekly', weekday, ...time },
  }));
}

function listMaintenanceReminders(
  { pool, log, now }: WaterInput,
  customItems: readonly CustomMaintenanceItem[],
  format: Formatter,
): Reminder[] {
  const tasks = listScheduledItems(pool, log, listMaintenanceItems(pool, customItems), now).map(
    (item) => ({ name: formatMaintenanceItem(item, format), daysUntilDue: item.daysUntilDue }),
  );
  const waterChange = getWaterChange(pool, log, now);
  if (waterChange) tasks.push({ name: format.t('reminders.task.waterChange'), ...waterChange });
  const entries = tasks.map(({ name, daysUntilDue }) => ({
    at: getNextLocalTime(pool.reminders.time, daysUntilDue, now),
    subject: name,
  }));
  return createGroupedReminders(entries, (names) =>
    format.t('reminders.due.summary', { names: names.join(', ') }),
  );
}

function getSortTime({ trigger }: Reminder): number {
  return trigger.kind === 'once' ? trigger.at : 0;
}

/** The notifications that should be pending at `now`: the weekly ones, then the soonest. */
export function listNotifications(
  state: StoreState,
  format: Formatter,
  now: number,
): LocalNotification[] {
  return state.pools
    .flatMap((pool) => {
      const { retest, testing, maintenance } = pool.reminders.notifications;
      const log = state.logs[pool.id] ?? EMPTY_POOL_LOG;
      const input = { pool, log, customChemicals: state.chemicals, now };
      return [
        ...(retest ? listRetestReminders(input, format) : []),
        ...(testing ? listTestingReminders(pool.reminders, format) : []),
        ...(maintenance ? listMaintenanceReminders(input, state.maintenanceItems, format) : []),
      ].map((reminder) => ({ ...reminder, poolId: pool.id, title: pool.name }));
    })
    .sort((left, right) => getSortTime(left) - getSortTime(right))
    .slice(0, MAX_PENDING_COUNT);
}
