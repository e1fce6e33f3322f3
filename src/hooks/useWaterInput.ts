import { useMemo } from 'react';

import type { Pool } from '../services/logbook/records/pool';
import type { WaterInput } from '../services/logbook/water/waterHistory';
import { useNow } from './useNow';
import { usePoolLog } from './usePools';
import { useStoreState } from './useStoreState';

export function useWaterInput(pool: Pool): WaterInput {
  const log = usePoolLog(pool.id);
  const customChemicals = useStoreState((state) => state.chemicals);
  const now = useNow();
  return useMemo(() => ({ pool, log, customChemicals, now }), [pool, log, customChemicals, now]);
}
