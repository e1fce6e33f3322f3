import type { Pool } from '../logbook/records/pool';

/** The pool's name in a CSV. Pools may share a name, so later namesakes get a number: "Spa (2)". */
export function getPoolLabel(pool: Pool, allPools: readonly Pool[]): string {
  const namesakes = allPools.filter(({ name }) => name.toLowerCase() === pool.name.toLowerCase());
  const index = namesakes.findIndex(({ id }) => id === pool.id);
  return index > 0 ? `${pool.name} (${index + 1})` : pool.name;
}
