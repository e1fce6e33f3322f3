import type { CareItem } from '../../services/logbook/careItem';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { TabScreenProps } from '../navigation/routes';

/** Opens the screen on which the user acts on `item`. */
export function openCareItem(
  navigation: TabScreenProps<'Dashboard'>['navigation'],
  poolId: string,
  item: CareItem,
): void {
  switch (item.kind) {
    case 'cleanup':
      return navigation.navigate('Cleanup', { poolId });
    case 'forecast':
      if (item.forecast.kind === 'needsSaltCell')
        return navigation.navigate('SaltCell', { poolId });
      if (item.forecast.kind === 'tooFewTests')
        return navigation.navigate('TestEditor', { poolId });
      return navigation.navigate('Graphs', { parameter: 'fc' });
    case 'test':
      return navigation.navigate('TestEditor', { poolId });
    case 'monthlyTest':
      return navigation.navigate('TestEditor', { poolId, parameters: item.parameters });
    case 'maintenance':
      return navigation.navigate('MaintenanceEditor', {
        poolId,
        prefill: { itemIds: item.items.map(({ itemId }) => itemId) },
      });
    case 'waterChange':
      if (item.daysUntilDue > 0) return navigation.navigate('Reminders', { poolId });
      return navigation.navigate('MaintenanceEditor', {
        poolId,
        prefill: { itemIds: [REPLACE_WATER_ID], replacedPct: 100 },
      });
  }
}
