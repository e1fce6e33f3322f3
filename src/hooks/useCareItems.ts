import { useMemo } from 'react';

import type { CareItem } from '../services/logbook/careItem';
import { getChlorineForecast } from '../services/logbook/forecast/chlorineForecast';
import type { Pool } from '../services/logbook/records/pool';
import { createWaterHistory } from '../services/logbook/water/waterHistory';
import { useCleanupProgress } from './useCleanupProgress';
import { useDueTasks } from './useDueTasks';
import { useWaterInput } from './useWaterInput';

/** The clean-up or the forecast, then what is due. Empty when there is nothing to show. */
export function useCareItems(pool: Pool): CareItem[] {
  const input = useWaterInput(pool);
  const progress = useCleanupProgress(pool);
  const forecast = useMemo(() => getChlorineForecast(createWaterHistory(input)), [input]);
  const tasks = useDueTasks(pool);
  if (progress) return [{ kind: 'cleanup', progress }, ...tasks];
  return forecast ? [{ kind: 'forecast', forecast }, ...tasks] : tasks;
}
