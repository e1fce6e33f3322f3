import type { PoolTraits } from '../chemistry/poolTraits';
import type { UnitSystem } from '../chemistry/unitPreferences';
import { createId } from './records/fields';
import { type Pool, poolSchema } from './records/pool';

/** A new pool with default targets and products, sorted after `existingPools`. */
export function createPool(
  details: PoolTraits & Pick<Pool, 'name' | 'presetId' | 'notes' | 'saltRange'>,
  context: { existingPools: readonly Pool[]; unitSystem: UnitSystem; now: number },
): Pool {
  return poolSchema.parse({
    ...details,
    id: createId(),
    createdAt: context.now,
    sortOrder: Math.max(-1, ...context.existingPools.map((pool) => pool.sortOrder)) + 1,
    unitSystemAtCreation: context.unitSystem,
  });
}
