import {
  buildAddition,
  buildFormatter,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../../../test/builders';
import { createTestPlatform } from '../../../test/testPlatform';
import { createServices } from '../createServices';
import { reminderSettingsSchema } from '../logbook/records/reminderSettings';
import { DAY_MS } from '../logbook/time';

const format = buildFormatter();
const getJulyTime = (day: number, hour: number) => new Date(2026, 6, day, hour).getTime();

function buildNotifyingPool(settings = {}, id = 'pool-1') {
  const notifications = { retest: true, testing: true, maintenance: true };
  return buildPool({ id, reminders: reminderSettingsSchema.parse({ notifications, ...settings }) });
}

/** The clock is at 12:00 local time on July 15. */
async function openServices(records = {}) {
  const pools = [buildNotifyingPool({ testWeekdays: [6] })];
  const platform = await createTestPlatform(buildUserData({ pools, ...records }));
  platform.clock.time = getJulyTime(15, 12);
  platform.notifier.permission = 'granted';
  const { actions, reminders } = await createServices(platform);
  return { ...platform, actions, syncNotifications: reminders.syncNotifications };
}

test('nothing is scheduled by default', async () => {
  const { notifier, syncNotifications } = await openServices({
    pools: [buildPool({ kind: 'spa' })],
    additions: [buildAddition()],
  });
  await syncNotifications(format);
  expect(notifier.pending).toEqual([]);
});

test('a sync never prompts for permission', async () => {
  const { notifier, syncNotifications } = await openServices();
  notifier.permission = 'requestable';
  await syncNotifications(format);
  expect(notifier).toMatchObject({ promptCount: 0, pending: [] });
});

test('a test day repeats weekly at the chosen time', async () => {
  const { notifier, syncNotifications } = await openServices();
  await syncNotifications(format);
  expect(notifier.pending).toEqual([
    {
      poolId: 'pool-1',
      title: 'Back garden',
      body: 'Time to test the water.',
      trigger: { kind: 'weekly', weekday: 6, hour: 9, minute: 0 },
    },
  ]);
});

test.each([
  ['4 hours later', 12, getJulyTime(15, 16)],
  ['at 07:00 instead of at night', 20, getJulyTime(16, 7)],
])('a retest after acid is announced %s', async (_name, doseHour, at) => {
  const doseTime = getJulyTime(15, doseHour);
  const { notifier, clock, syncNotifications } = await openServices({
    pools: [buildNotifyingPool()],
    additions: [buildAddition({ at: doseTime })],
  });
  clock.time = doseTime;
  await syncNotifications(format);
  expect(notifier.pending).toMatchObject([{ body: 'Time to retest pH.', trigger: { at } }]);
});

test('no pH retest is announced at shock level, where pH reads false', async () => {
  const at = getJulyTime(15, 12);
  const { notifier, syncNotifications } = await openServices({
    pools: [buildNotifyingPool()],
    tests: [buildTest({ fc: 16 }, { at })],
    additions: [buildAddition({ at })],
  });
  await syncNotifications(format);
  expect(notifier.pending).toEqual([]);
});

test('overdue items share one notification at the next reminder time', async () => {
  const schedule = { intervalDays: 7, startedAt: NOW - 30 * DAY_MS };
  const { notifier, syncNotifications } = await openServices({
    pools: [buildNotifyingPool({ maintenance: { brush: schedule, vacuum: schedule } })],
  });
  await syncNotifications(format);
  expect(notifier.pending).toMatchObject([
    { body: 'Due: Brush, Vacuum', trigger: { at: getJulyTime(16, 9) } },
  ]);
});

test('of 60 notifications, the weekly and the soonest 50 are kept', async () => {
  const maintenance = Object.fromEntries(
    ['skim', 'brush', 'vacuum', 'backwash', 'aerate'].map((itemId, index) => [
      itemId,
      { intervalDays: index + 1, startedAt: getJulyTime(15, 12) },
    ]),
  );
  const pools = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    buildNotifyingPool({ testWeekdays: [0, 1, 2, 3, 4, 5, 6], maintenance }, id),
  );
  const { notifier, syncNotifications } = await openServices({ pools });
  await syncNotifications(format);
  expect(notifier.pending).toHaveLength(50);
  expect(notifier.pending.at(-1).trigger).toEqual({ kind: 'once', at: getJulyTime(18, 9) });
});

test('overlapping syncs leave only the last schedule', async () => {
  const { notifier, syncNotifications } = await openServices();
  await Promise.all([
    syncNotifications(format),
    syncNotifications(buildFormatter({ language: 'es' })),
  ]);
  expect(notifier.pending).toMatchObject([{ body: 'Toca analizar el agua.' }]);
});

test('an unchanged schedule is not replaced', async () => {
  const { notifier, syncNotifications } = await openServices();
  await syncNotifications(format);
  await syncNotifications(format);
  expect(notifier.scheduleCount).toBe(1);
});

test('a failed sync is repeated by the next one', async () => {
  const { notifier, syncNotifications } = await openServices();
  notifier.scheduleError = new Error('Scheduling failed');
  await expect(syncNotifications(format)).rejects.toThrow('Scheduling failed');
  notifier.scheduleError = null;
  await syncNotifications(format);
  expect(notifier.pending).toHaveLength(1);
});

test('a restore cancels the notifications of the replaced data', async () => {
  const { notifier, actions, syncNotifications } = await openServices();
  await syncNotifications(format);
  await actions.replaceUserData(buildUserData());
  await syncNotifications(format);
  expect(notifier.pending).toEqual([]);
});
