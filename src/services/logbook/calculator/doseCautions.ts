import type { Adjustment, Product } from '../../chemistry/products/product';
import { getChlorineRange, MAX_MANAGEABLE_CYA } from '../../chemistry/targets/chlorineLevels';
import { getSanitizerParameter, isOutdoorPool } from '../../chemistry/targets/presets';
import type { Pool } from '../records/pool';
import type { MeasuredValue, ParameterStates } from '../water/parameterStates';
import type { PendingRetest } from '../water/pendingRetests';

export type DoseCaution =
  | 'staleReading'
  | 'offScaleReading'
  | 'inconclusiveReading'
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
  if (pool.cleanup && pool.sanitizer !== 'bromine') return 'cleanupRunning';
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
  if (loggedReading?.offScale) {
    const isTowardsTarget = loggedReading.offScale === (direction === 'up' ? 'above' : 'below');
    cautions.push(isTowardsTarget ? 'inconclusiveReading' : 'offScaleReading');
  }
  if (parameter === getSanitizerParameter(pool.sanitizer) && direction === 'down') {
    cautions.push(getLoweringCaution(pool));
  }
  const isShock =
    parameter === 'fc' && direction === 'up' && target > getChlorineRange(cya, pool).max;
  if (isShock && cya > MAX_MANAGEABLE_CYA) cautions.push('replaceWaterBeforeShock');
  return cautions;
}

/** The retest that a dose must wait for. Acid or soda ash for TA also waits for that of pH. */
export function findBlockingRetest(
  states: ParameterStates,
  { parameter }: Adjustment,
  product: Product | undefined,
): PendingRetest | undefined {
  const isPhProduct = product?.adjustments[0]?.parameter === 'ph';
  return states[parameter].pendingRetest ?? (isPhProduct ? states.ph.pendingRetest : undefined);
}
