import { useMemo } from 'react';

import type { Pool } from '../services/logbook/records/pool';
import { assessWater, type WaterAssessment } from '../services/logbook/water/assessWater';
import { useNow } from './useNow';
import { usePoolLog } from './usePools';
import { useStoreState } from './useStoreState';

export function useWaterAssessment(pool: Pool): WaterAssessment {
  const log = usePoolLog(pool.id);
  const customChemicals = useStoreState((state) => state.chemicals);
  const now = useNow();
  return useMemo(
    () => assessWater({ pool, log, customChemicals, now }),
    [pool, log, customChemicals, now],
  );
}
