import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useMaintenanceItems } from '../../hooks/useMaintenanceItems';
import { useNow } from '../../hooks/useNow';
import { usePoolLog } from '../../hooks/usePools';
import { formatDueDay } from '../../services/i18n/careText';
import { formatInterval, formatMaintenanceItem } from '../../services/i18n/maintenanceText';
import type { Pool } from '../../services/logbook/records/pool';
import { INTERVAL_DAYS_RANGE } from '../../services/logbook/records/reminderSettings';
import {
  isSchedulable,
  listScheduledItems,
} from '../../services/logbook/schedule/maintenanceSchedule';
import { NumberSheet } from './NumberSheet';
import { TestDaysRow } from './TestDaysRow';
import { useUpdateReminders } from './useUpdateReminders';

const DEFAULT_INTERVAL_DAYS = 30;

export function ScheduleSection({ pool }: { pool: Pool }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const updateReminders = useUpdateReminders(pool.id);
  const [isAdding, setIsAdding] = useState(false);
  const [editedItemId, setEditedItemId] = useState<string>();
  const items = useMaintenanceItems(pool);
  const scheduledItems = listScheduledItems(pool, usePoolLog(pool.id), items, now);
  const editedItem = scheduledItems.find(({ itemId }) => itemId === editedItemId);

  function getUsualInterval(itemId: string): number {
    return items.find((item) => item.itemId === itemId)?.intervalDays ?? DEFAULT_INTERVAL_DAYS;
  }

  function saveInterval(itemId: string, intervalDays: number): Promise<boolean> {
    return updateReminders(({ maintenance }) => ({
      maintenance: {
        ...maintenance,
        [itemId]: { startedAt: now, ...maintenance[itemId], intervalDays },
      },
    }));
  }

  function removeItem(itemId: string): void {
    setEditedItemId(undefined);
    void updateReminders((settings) => {
      const maintenance = { ...settings.maintenance };
      delete maintenance[itemId];
      return { maintenance };
    });
  }

  const options = items
    .filter((item) => isSchedulable(item, pool) && !pool.reminders.maintenance[item.itemId])
    .map((item) => ({
      value: item.itemId,
      label: formatMaintenanceItem(item, format),
      description: formatInterval(getUsualInterval(item.itemId), format),
    }));

  return (
    <>
      <Section title={t('reminders.schedule')}>
        <TestDaysRow pool={pool} />
        {scheduledItems.map((item) => (
          <ListRow
            key={item.itemId}
            title={formatMaintenanceItem(item, format)}
            description={`${formatInterval(item.intervalDays, format)} · ${formatDueDay(item.daysUntilDue, format)}`}
            onPress={() => setEditedItemId(item.itemId)}
          />
        ))}
        {options.length > 0 && (
          <ListRow
            icon={Plus}
            title={t('reminders.addTask')}
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Section>
      {isAdding && (
        <OptionSheet
          title={t('reminders.addTask')}
          closeLabel={t('common.cancel')}
          options={options}
          value={undefined}
          onChange={(itemId) => saveInterval(itemId, getUsualInterval(itemId))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedItem && (
        <NumberSheet
          title={formatMaintenanceItem(editedItem, format)}
          label={t('reminders.intervalLabel')}
          rule={INTERVAL_DAYS_RANGE}
          value={editedItem.intervalDays}
          onSave={(days) => saveInterval(editedItem.itemId, Math.round(days))}
          onClose={() => setEditedItemId(undefined)}
        >
          <Button
            variant="danger"
            label={t('reminders.removeTask')}
            onPress={() => removeItem(editedItem.itemId)}
          />
        </NumberSheet>
      )}
    </>
  );
}
