import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { DateTimePicker } from '../../components/DateTimePicker';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { Pool } from '../../services/logbook/records/pool';
import { createTimestamp } from '../../services/logbook/time';
import { useNotificationPermission } from './useNotificationPermission';
import { useUpdateReminders } from './useUpdateReminders';

const NOTIFICATION_KINDS = ['retest', 'testing', 'maintenance'] as const;

/** Wednesday and Saturday. */
const DEFAULT_TEST_WEEKDAYS = [3, 6];

export function NotificationSection({ pool }: { pool: Pool }): ReactNode {
  const { t, formatTime } = useFormat();
  const { reminders } = useServices();
  const updateReminders = useUpdateReminders(pool.id);
  const { permission, requestPermission } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { notifications, time } = pool.reminders;
  const reminderTime = new Date(useNow()).setHours(time.hour, time.minute, 0, 0);
  const isAnyOn = NOTIFICATION_KINDS.some((kind) => notifications[kind]);

  async function setNotification(kind: keyof typeof notifications, isOn: boolean): Promise<void> {
    const isStored = await updateReminders((settings) => {
      const needsWeekdays = kind === 'testing' && isOn && settings.testWeekdays.length === 0;
      return {
        notifications: { ...settings.notifications, [kind]: isOn },
        testWeekdays: needsWeekdays ? DEFAULT_TEST_WEEKDAYS : settings.testWeekdays,
      };
    });
    if (isStored && isOn) await requestPermission();
  }

  function saveTime(date: Date): void {
    setIsPickerOpen(false);
    void updateReminders(() => ({ time: { hour: date.getHours(), minute: date.getMinutes() } }));
  }

  return (
    <>
      <Section title={t('reminders.notifications')} footnote={t('reminders.dashboardNote')}>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`reminders.notify.${kind}`)}
            isOn={notifications[kind]}
            onChange={(isOn) => setNotification(kind, isOn)}
          />
        ))}
        {(notifications.testing || notifications.maintenance) && (
          <ListRow
            title={t('reminders.time')}
            value={formatTime(createTimestamp(reminderTime))}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {isAnyOn && permission && permission !== 'granted' && (
          <Stack padding="lg">
            <Notice tone="warning" message={t('reminders.permission.missing')}>
              <Button
                label={t(`reminders.permission.${permission}`)}
                onPress={permission === 'blocked' ? reminders.openSettings : requestPermission}
              />
            </Notice>
          </Stack>
        )}
      </Section>
      {isPickerOpen && (
        <DateTimePicker
          title={t('reminders.time')}
          mode="time"
          value={new Date(reminderTime)}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
