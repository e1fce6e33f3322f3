import type { PoolKind } from '../../chemistry/poolTraits';
import type { HazardClass } from '../../chemistry/products/product';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { PlanState } from './planState';

const MIXING_MS: Record<PoolKind, number> = { pool: 20 * MINUTE_MS, spa: 30 * MINUTE_MS };

const SEPARATIONS_MS: Partial<Record<HazardClass, Partial<Record<HazardClass, number>>>> = {
  acid: { oxidizer: 30 * MINUTE_MS, reducer: 30 * MINUTE_MS, base: 30 * MINUTE_MS },
  calcium: { base: DAY_MS },
};

/** The least time between additions of two hazard classes, in either order. */
export function getSeparationMs(
  first: HazardClass,
  second: HazardClass,
  poolKind: PoolKind,
): number {
  return SEPARATIONS_MS[first]?.[second] ?? SEPARATIONS_MS[second]?.[first] ?? MIXING_MS[poolKind];
}

/** The earliest time at which a product of `hazardClass` may follow the additions so far. */
export function getEarliestAdditionTime(state: PlanState, hazardClass: HazardClass): number {
  const additions = Object.entries(state.lastAdditionTimes) as [HazardClass, number][];
  const endTimes = additions.map(
    ([addedClass, addedAt]) => addedAt + getSeparationMs(addedClass, hazardClass, state.pool.kind),
  );
  return Math.max(state.time, ...endTimes);
}

/** True when the wait exceeds the hour that may separate two steps of one visit. */
export function isPostponed(state: PlanState, hazardClass: HazardClass): boolean {
  return getEarliestAdditionTime(state, hazardClass) > state.time + HOUR_MS;
}
