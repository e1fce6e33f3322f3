import { type ReactNode, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import type { Pool } from '../../services/logbook/records/pool';
import { DAY_MS } from '../../services/logbook/time';
import { useUpdateReminders } from './useUpdateReminders';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const SAMPLE_SUNDAY = Date.UTC(2026, 0, 4);

export function TestDaysRow({ pool }: { pool: Pool }): ReactNode {
  const { t, formatList, formatWeekday } = useFormat();
  const updateReminders = useUpdateReminders(pool.id);
  const [isOpen, setIsOpen] = useState(false);
  const days = WEEKDAYS.map((weekday) => ({
    weekday,
    name: formatWeekday({ at: SAMPLE_SUNDAY + weekday * DAY_MS, utcOffsetMinutes: 0 }),
    isChecked: pool.reminders.testWeekdays.includes(weekday),
  }));

  function formatSelection(): string {
    const names = days.filter(({ isChecked }) => isChecked).map(({ name }) => name);
    if (names.length === 0) return t('reminders.noTestDays');
    return names.length === WEEKDAYS.length
      ? t('reminders.interval', { count: 1 })
      : t('reminders.weekdays', { names: formatList(names) });
  }

  function toggleWeekday(weekday: number): void {
    void updateReminders(({ testWeekdays }) => ({
      testWeekdays: testWeekdays.includes(weekday)
        ? testWeekdays.filter((other) => other !== weekday)
        : [...testWeekdays, weekday],
    }));
  }

  return (
    <>
      <ListRow
        title={t('reminders.testDays')}
        description={formatSelection()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('reminders.testDays')}
          closeLabel={t('common.done')}
          onClose={() => setIsOpen(false)}
        >
          <Section>
            {days.map(({ weekday, name, isChecked }) => (
              <OptionRow
                key={weekday}
                role="checkbox"
                title={name}
                isChecked={isChecked}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
