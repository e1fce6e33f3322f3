import type { Pool } from '../logbook/records/pool';

/** The pool's name in a CSV. A duplicate name gets a numeric suffix: "Spa (2)". */
export function getPoolLabel(pool: Pool, allPools: readonly Pool[]): string {
  const sameNamePools = allPools.filter(
    ({ name }) => name.toLowerCase() === pool.name.toLowerCase(),
  );
  const index = sameNamePools.findIndex(({ id }) => id === pool.id);
  return index > 0 ? `${pool.name} (${index + 1})` : pool.name;
}
