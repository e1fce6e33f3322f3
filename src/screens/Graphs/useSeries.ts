import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { DERIVED_PARAMETERS, type Parameter } from '../../services/chemistry/parameters';
import type { PoolLog } from '../../services/logbook/poolLog';
import type { Pool } from '../../services/logbook/records/pool';
import { ALL_TIME, type TimeSpan } from '../../services/logbook/series/periods';
import { createReadingCache, type ReadingCache } from '../../services/logbook/series/readingCache';
import { createSeries, type Series } from '../../services/logbook/series/series';

/** Defers the computation until after the first paint. */
const PRECOMPUTE_DELAY_MS = 250;

/**
 * Ten years of indices take too long to compute on a tap, so they are computed beforehand, newest
 * first and one block for each turn of the event loop. Returns a function that cancels it.
 */
function precomputeIndices(cache: ReadingCache): () => void {
  const blockSpans = cache.listBlockSpans(ALL_TIME);
  let timeout = setTimeout(computeNextBlock, PRECOMPUTE_DELAY_MS);

  function computeNextBlock(): void {
    const span = blockSpans.pop();
    if (!span) return;
    for (const parameter of DERIVED_PARAMETERS) cache.listReadings(parameter, span);
    timeout = setTimeout(computeNextBlock, 0);
  }

  return () => clearTimeout(timeout);
}

export function useSeries(
  pool: Pool,
  log: PoolLog,
  parameter: Parameter,
  { startTime, endTime }: TimeSpan,
): Series | undefined {
  const cache = useMemo(() => createReadingCache(pool, log), [pool, log]);
  useFocusEffect(useCallback(() => precomputeIndices(cache), [cache]));
  return useMemo(
    () => createSeries(cache, parameter, { startTime, endTime }),
    [cache, parameter, startTime, endTime],
  );
}
