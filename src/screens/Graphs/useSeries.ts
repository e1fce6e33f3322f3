import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { usePoolLog, usePools } from '../../hooks/usePools';
import { useStoreState } from '../../hooks/useStoreState';
import { DERIVED_PARAMETERS, type Parameter } from '../../services/chemistry/parameters';
import { EMPTY_POOL_LOG } from '../../services/logbook/poolLog';
import type { Pool } from '../../services/logbook/records/pool';
import { ALL_TIME, type TimeSpan } from '../../services/logbook/series/periods';
import { getReadingCache, type ReadingCache } from '../../services/logbook/series/readingCache';
import { createSeries, type Series } from '../../services/logbook/series/series';

/** Defers the computation until after the first paint. */
const PRECOMPUTE_DELAY_MS = 250;

type Task = () => unknown;

/** One task for each block, newest first. */
function listBlockTasks(cache: ReadingCache, parameters: readonly Parameter[]): Task[] {
  return cache
    .listBlockSpans(ALL_TIME)
    .reverse()
    .map((span) => () => parameters.map((parameter) => cache.listReadings(parameter, span)));
}

/** Runs one task for each turn of the event loop. Returns a function that cancels the rest. */
function scheduleTasks(tasks: Task[]): () => void {
  let timeout = setTimeout(runNextTask, PRECOMPUTE_DELAY_MS);

  function runNextTask(): void {
    tasks.shift()?.();
    if (tasks.length > 0) timeout = setTimeout(runNextTask, 0);
  }
  return () => clearTimeout(timeout);
}

/** Ten years take too long to compute on a tap, so the graphs one tap away are precomputed. */
function usePrecomputation(poolId: string, parameter: Parameter, isAllTime: boolean): void {
  const pools = usePools();
  const logs = useStoreState((state) => state.logs);

  useFocusEffect(
    useCallback(() => {
      const tasks: Task[] = [];
      for (const pool of pools) {
        const cache = getReadingCache(pool, logs[pool.id] ?? EMPTY_POOL_LOG);
        if (pool.id === poolId) {
          tasks.unshift(...listBlockTasks(cache, [parameter, ...DERIVED_PARAMETERS]));
        } else if (isAllTime) {
          tasks.push(...listBlockTasks(cache, [parameter]));
        }
      }
      return scheduleTasks(tasks);
    }, [pools, logs, poolId, parameter, isAllTime]),
  );
}

export function useSeries(
  pool: Pool,
  parameter: Parameter,
  { startTime, endTime }: TimeSpan,
): Series | undefined {
  const log = usePoolLog(pool.id);
  usePrecomputation(pool.id, parameter, startTime === ALL_TIME.startTime);
  return useMemo(
    () => createSeries(getReadingCache(pool, log), parameter, { startTime, endTime }),
    [pool, log, parameter, startTime, endTime],
  );
}
