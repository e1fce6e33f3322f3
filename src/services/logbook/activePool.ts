import type { Pool } from './records/pool';
import type { Settings } from './records/settings';

/** Falls back to the first pool when the selected one was deleted. */
export function findActivePool(pools: readonly Pool[], settings: Settings): Pool | undefined {
  return pools.find((pool) => pool.id === settings.activePoolId) ?? pools[0];
}
