import { useMemo } from 'react';

import type { CareItem } from '../services/logbook/careItem';
import {
  type CleanupProgress,
  getCleanupProgress,
} from '../services/logbook/cleanup/cleanupProgress';
import { getChlorineForecast } from '../services/logbook/forecast/chlorineForecast';
import type { Pool } from '../services/logbook/records/pool';
import { listTasks, type Task } from '../services/logbook/schedule/dueTasks';
import { createWaterHistory, type WaterInput } from '../services/logbook/water/waterHistory';
import { useFormat } from './useFormat';
import { useMaintenanceItems } from './useMaintenanceItems';
import { useNow } from './useNow';
import { usePoolLog } from './usePools';
import { useStoreState } from './useStoreState';

export function useWaterInput(pool: Pool): WaterInput {
  const log = usePoolLog(pool.id);
  const customChemicals = useStoreState((state) => state.chemicals);
  const now = useNow();
  return useMemo(() => ({ pool, log, customChemicals, now }), [pool, log, customChemicals, now]);
}

export function useCleanupProgress(pool: Pool): CleanupProgress | undefined {
  const input = useWaterInput(pool);
  const doseSystem = useFormat().units.dose;
  return useMemo(() => getCleanupProgress(input, doseSystem), [input, doseSystem]);
}

export function useTasks(pool: Pool): Task[] {
  const log = usePoolLog(pool.id);
  const items = useMaintenanceItems(pool);
  const now = useNow();
  return useMemo(() => listTasks(pool, log, items, now), [pool, log, items, now]);
}

/** The clean-up or the forecast, then what is due. Empty when there is nothing to show. */
export function useCareItems(pool: Pool): CareItem[] {
  const input = useWaterInput(pool);
  const progress = useCleanupProgress(pool);
  const forecast = useMemo(() => getChlorineForecast(createWaterHistory(input)), [input]);
  const tasks = useTasks(pool);
  if (progress) return [{ kind: 'cleanup', progress }, ...tasks];
  return forecast ? [{ kind: 'forecast', forecast }, ...tasks] : tasks;
}
