import { useMemo } from 'react';

import type { Pool } from '../services/logbook/records/pool';
import { listTasks, type Task } from '../services/logbook/schedule/dueTasks';
import { useMaintenanceItems } from './useMaintenanceItems';
import { useNow } from './useNow';
import { usePoolLog } from './usePools';

export function useDueTasks(pool: Pool): Task[] {
  const log = usePoolLog(pool.id);
  const items = useMaintenanceItems(pool);
  const now = useNow();
  return useMemo(() => listTasks(pool, log, items, now), [pool, log, items, now]);
}
