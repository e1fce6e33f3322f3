import { shallow } from 'zustand/vanilla/shallow';

import type { Pool } from '../services/logbook/records/pool';
import { assessWater, type WaterAssessment } from '../services/logbook/water/assessWater';
import type { WaterInput } from '../services/logbook/water/waterHistory';
import { useWaterInput } from './useWaterInput';

/** Shared by all screens, so that opening one reuses the dashboard's assessment. */
const latestResults = new WeakMap<Pool, { input: WaterInput; assessment: WaterAssessment }>();

function getAssessment(input: WaterInput): WaterAssessment {
  const latestResult = latestResults.get(input.pool);
  if (latestResult && shallow(latestResult.input, input)) return latestResult.assessment;
  const assessment = assessWater(input);
  latestResults.set(input.pool, { input, assessment });
  return assessment;
}

export function useWaterAssessment(pool: Pool): WaterAssessment {
  return getAssessment(useWaterInput(pool));
}
