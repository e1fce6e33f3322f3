import type { HazardClass } from '../../chemistry/products/product';
import { getSeparationMs } from '../products/mixingConflict';
import { HOUR_MS } from '../time';
import type { PlanState } from './planState';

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
