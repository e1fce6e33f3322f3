import { computeCsi } from '../../chemistry/model/csi';
import { computeLsi } from '../../chemistry/model/lsi';
import type { SaturationIndex } from '../../chemistry/model/saturationIndex';
import { createWater, getFallbackReadings, type Water } from '../../chemistry/model/water';
import type { DerivedParameter, Readings } from '../../chemistry/parameters';
import { getSaltTarget, type Targets } from '../../chemistry/targets/resolveTargets';
import type { Pool } from '../records/pool';

/** The model's water for `values`. Unmeasured salt in a salt pool is assumed to be on target. */
export function createPoolWater(values: Readings, pool: Pool, targets: Targets): Water {
  return createWater(values, getFallbackReadings(pool, getSaltTarget(pool, targets)));
}

export function computeIndex(
  parameter: DerivedParameter,
  values: Readings,
  pool: Pool,
  targets: Targets,
): SaturationIndex {
  return parameter === 'lsi'
    ? computeLsi(values)
    : computeCsi(createPoolWater(values, pool, targets));
}
