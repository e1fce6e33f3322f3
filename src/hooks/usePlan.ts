import { useMemo } from 'react';

import { createPlan, type Plan } from '../services/logbook/plan/createPlan';
import type { Pool } from '../services/logbook/records/pool';
import type { WaterAssessment } from '../services/logbook/water/assessWater';
import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { usePoolLog } from './usePools';
import { useProductCatalog } from './useProductCatalog';

/** `assessment` is the result of `useWaterAssessment(pool)`. */
export function usePlan(pool: Pool, assessment: WaterAssessment): Plan {
  const catalog = useProductCatalog(pool);
  const log = usePoolLog(pool.id);
  const doseSystem = useFormat().units.dose;
  const now = useNow();
  return useMemo(
    () => createPlan({ catalog, log, assessment, doseSystem, now }),
    [catalog, log, assessment, doseSystem, now],
  );
}
