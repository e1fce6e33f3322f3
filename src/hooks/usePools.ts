import { useState } from 'react';

import { findActivePool } from '../services/logbook/activePool';
import { EMPTY_POOL_LOG, type PoolLog } from '../services/logbook/poolLog';
import type { Pool } from '../services/logbook/records/pool';
import { useStoreState } from './useStoreState';

export function usePools(): readonly Pool[] {
  return useStoreState((state) => state.pools);
}

/** A screen renders again while it closes after its pool is deleted, so the last value is kept. */
function useLastKnownPool(pool: Pool | undefined, poolId: string | null): Pool {
  const [lastPool, setLastPool] = useState(pool);
  if (pool && pool !== lastPool) setLastPool(pool);
  const knownPool = pool ?? lastPool;
  if (!knownPool) throw new RangeError(`Unknown poolId ${poolId}`);
  return knownPool;
}

export function usePool(poolId: string): Pool {
  const pool = useStoreState((state) => state.pools.find(({ id }) => id === poolId));
  return useLastKnownPool(pool, poolId);
}

/** For the tabs. Every other screen takes its `poolId` from the route. */
export function useActivePool(): Pool {
  const pool = useStoreState((state) => findActivePool(state.pools, state.settings));
  return useLastKnownPool(pool, null);
}

export function usePoolLog(poolId: string): PoolLog {
  return useStoreState((state) => state.logs[poolId] ?? EMPTY_POOL_LOG);
}
