import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/StackScreen';
import { usePool } from '../../hooks/usePools';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { StackScreenProps } from '../navigation/routes';
import { NotificationSection } from './NotificationSection';
import { ScheduleSection } from './ScheduleSection';
import { WaterChangeSection } from './WaterChangeSection';

export function RemindersScreen({ navigation, route }: StackScreenProps<'Reminders'>): ReactNode {
  const { t } = useTranslation();
  const pool = usePool(route.params.poolId);

  function logWaterChange(): void {
    const prefill = { itemIds: [REPLACE_WATER_ID], replacedPct: 100 };
    navigation.navigate('MaintenanceEditor', { poolId: pool.id, prefill });
  }

  return (
    <StackScreen layout="flush" title={t('reminders.title')} pool={pool} onBack={navigation.goBack}>
      <WaterChangeSection pool={pool} onLogWaterChange={logWaterChange} />
      <NotificationSection pool={pool} />
      <ScheduleSection pool={pool} />
    </StackScreen>
  );
}
