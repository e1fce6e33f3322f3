import type { Formatter } from '../i18n/formatter';
import type { Notifier } from '../platform/notifier';
import type { Platform } from '../platform/platform';
import { createTaskQueue } from '../scheduling/taskQueue';
import type { StorageContext } from '../storage/storageContext';
import { listNotifications } from './notifications';

export interface ReminderService extends Omit<Notifier, 'replaceSchedule'> {
  /** Makes the pending notifications match the stored data. It never prompts for permission. */
  syncNotifications: (format: Formatter) => Promise<void>;
}

export function createReminderService(
  { store }: StorageContext,
  { notifier, clock }: Platform,
): ReminderService {
  let scheduledJson: string | undefined;
  // Overlapping replacements would schedule duplicates.
  const enqueueTask = createTaskQueue();

  async function applySchedule(format: Formatter): Promise<void> {
    // A maintenance interval can start from an event older than the recent entries.
    await store.waitForHistory();
    const isGranted = (await notifier.getPermission()) === 'granted';
    const notifications = isGranted
      ? listNotifications(store.getState(), format, clock.getTime())
      : [];
    const json = JSON.stringify(notifications);
    if (json === scheduledJson) return;
    // After a failure the pending set is unknown, so the next sync must not be skipped.
    scheduledJson = undefined;
    await notifier.replaceSchedule(notifications, format.t('reminders.title'));
    scheduledJson = json;
  }

  return {
    getPermission: notifier.getPermission,
    requestPermission: notifier.requestPermission,
    openSettings: notifier.openSettings,
    subscribeToTaps: notifier.subscribeToTaps,
    syncNotifications: (format) => enqueueTask(() => applySchedule(format)),
  };
}
