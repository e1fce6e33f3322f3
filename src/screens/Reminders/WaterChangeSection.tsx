import { type ReactNode, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePoolLog } from '../../hooks/usePools';
import { formatDueDay } from '../../services/i18n/careText';
import type { Pool } from '../../services/logbook/records/pool';
import { BATHERS_PER_DAY_RANGE } from '../../services/logbook/records/reminderSettings';
import { getWaterChange } from '../../services/logbook/schedule/maintenanceSchedule';
import { NumberSheet } from './NumberSheet';
import { useUpdateReminders } from './useUpdateReminders';

interface WaterChangeSectionProps {
  pool: Pool;
  onLogWaterChange: () => void;
}

/** Renders nothing unless `pool` is a spa. */
export function WaterChangeSection({ pool, onLogWaterChange }: WaterChangeSectionProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const updateReminders = useUpdateReminders(pool.id);
  const [isEditing, setIsEditing] = useState(false);
  const waterChange = getWaterChange(pool, usePoolLog(pool.id), useNow());
  if (!waterChange) return null;

  return (
    <>
      <Section title={t('reminders.waterChange.title')}>
        <ListRow
          title={formatDueDay(waterChange.daysUntilDue, format)}
          description={t('reminders.waterChange.interval', { count: waterChange.intervalDays })}
        />
        <ListRow
          title={t('reminders.waterChange.bathers')}
          value={format.formatNumber(pool.reminders.bathersPerDay)}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          title={t('reminders.waterChange.log')}
          description={waterChange.isFillLogged ? undefined : t('reminders.waterChange.notLogged')}
          onPress={onLogWaterChange}
        />
      </Section>
      {isEditing && (
        <NumberSheet
          title={t('reminders.waterChange.title')}
          label={t('reminders.waterChange.bathers')}
          hint={t('reminders.waterChange.bathersHint')}
          rule={BATHERS_PER_DAY_RANGE}
          value={pool.reminders.bathersPerDay}
          onSave={(bathersPerDay) => updateReminders(() => ({ bathersPerDay }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
