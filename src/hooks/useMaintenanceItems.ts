import { useMemo } from 'react';

import { listMaintenanceItems, type MaintenanceItem } from '../services/logbook/maintenanceItems';
import type { Pool } from '../services/logbook/records/pool';
import { useFormat } from './useFormat';
import { useStoreState } from './useStoreState';

/** The pool's built-in items, then the custom ones sorted by name. */
export function useMaintenanceItems(pool: Pool): MaintenanceItem[] {
  const { compareText } = useFormat();
  const customItems = useStoreState((state) => state.maintenanceItems);
  return useMemo(() => {
    const sortedItems = [...customItems].sort((left, right) => compareText(left.name, right.name));
    return listMaintenanceItems(pool, sortedItems);
  }, [compareText, customItems, pool]);
}
