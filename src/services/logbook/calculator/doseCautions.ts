import type { Adjustment } from '../../chemistry/products/product';
import { getChlorineRange, MAX_MANAGEABLE_CYA } from '../../chemistry/targets/chlorineLevels';
import { getSanitizerParameter, isOutdoorPool } from '../../chemistry/targets/presets';
import type { Pool } from '../records/pool';
import type { MeasuredValue } from '../water/parameterStates';

export type DoseCaution =
  | 'staleReading'
  | 'offScaleReading'
  | 'waitForSun'
  | 'waitForDecay'
  | 'cleanupRunning'
  | 'replaceWaterBeforeShock';

interface CautionInput extends Adjustment {
  pool: Pool;
  /** Undefined when the user typed the current value. */
  loggedReading: MeasuredValue | undefined;
  cya: number | undefined;
  target: number;
}

function getLoweringCaution(pool: Pool): DoseCaution {
  if (pool.cleanup) return 'cleanupRunning';
  return isOutdoorPool(pool) ? 'waitForSun' : 'waitForDecay';
}

/** What the user should do instead of, or before, a calculated dose. */
export function listDoseCautions({
  pool,
  parameter,
  direction,
  loggedReading,
  cya = 0,
  target,
}: CautionInput): DoseCaution[] {
  const cautions: DoseCaution[] = [];
  if (loggedReading?.isStale) cautions.push('staleReading');
  if (loggedReading?.offScale) cautions.push('offScaleReading');
  if (parameter === getSanitizerParameter(pool.sanitizer) && direction === 'down') {
    cautions.push(getLoweringCaution(pool));
  }
  const isShock =
    parameter === 'fc' && direction === 'up' && target > getChlorineRange(cya, pool).max;
  if (isShock && cya > MAX_MANAGEABLE_CYA) cautions.push('replaceWaterBeforeShock');
  return cautions;
}
