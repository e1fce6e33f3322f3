import { MAX_POOL_COUNT, type Pool } from '../../logbook/records/pool';
import { getPoolLabel } from '../poolLabels';

export interface SourcePool {
  /** The `poolId` of its entries in the file. */
  key: string;
  /** '' if the file names no pool. */
  name: string;
  /** The pool's full record, which only a JSON file holds. */
  record?: Pool;
}

export interface PoolAssignment extends SourcePool {
  /** The id of the pool that receives the entries, or null to leave them out. */
  destinationId: string | null;
  /** True if `record` can be added as a new pool, which `destinationId === key` selects. */
  canAddPool: boolean;
}

/** The user's destination ids, by source pool key. */
export type DestinationChoices = ReadonlyMap<string, string | null>;

interface AssignmentContext {
  pools: readonly Pool[];
  /** The pool from which the import was opened. */
  currentPoolId: string;
}

function findPoolByName(pools: readonly Pool[], name: string): Pool | undefined {
  return pools.find((pool) => getPoolLabel(pool, pools).toLowerCase() === name.toLowerCase());
}

/** Matches a JSON pool by id and a CSV pool by name. A CSV's only pool defaults to the current one. */
export function assignPools(
  sourcePools: readonly SourcePool[],
  choices: DestinationChoices | undefined,
  { pools, currentPoolId }: AssignmentContext,
): PoolAssignment[] {
  const isStored = (key: string): boolean => pools.some(({ id }) => id === key);
  let freeSlotCount = MAX_POOL_COUNT - pools.length;

  function getDefaultDestination({ key, name, record }: SourcePool): string | null {
    if (record) return key;
    return findPoolByName(pools, name)?.id ?? (sourcePools.length === 1 ? currentPoolId : null);
  }

  return sourcePools.map((sourcePool) => {
    const { key, record } = sourcePool;
    const choice = choices?.get(key);
    const destinationId = choice === undefined ? getDefaultDestination(sourcePool) : choice;
    const isNewPool = record !== undefined && !isStored(key);
    const canAddPool = isNewPool && freeSlotCount > 0;
    if (!isNewPool || destinationId !== key) return { ...sourcePool, destinationId, canAddPool };
    freeSlotCount -= 1;
    return { ...sourcePool, destinationId: canAddPool ? key : null, canAddPool };
  });
}
