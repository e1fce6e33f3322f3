import { useMemo } from 'react';

import type { Pool } from '../services/logbook/records/pool';
import { assessWater, type WaterAssessment } from '../services/logbook/water/assessWater';
import { useWaterInput } from './useCare';

export function useWaterAssessment(pool: Pool): WaterAssessment {
  const input = useWaterInput(pool);
  return useMemo(() => assessWater(input), [input]);
}
