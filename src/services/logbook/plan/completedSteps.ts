import { type PoolLog, sliceByTime } from '../poolLog';
import type { ProductCatalog } from '../products/productCatalog';
import { MINUTE_MS } from '../time';
import { type Aeration, listAerations } from '../water/aerations';
import { listRecentTreatments, type Treatment } from '../water/treatments';

export type CompletedStep = Treatment | Aeration;

/** The additions, partial replacements and aerations logged from `startTime`, oldest first. */
export function listCompletedSteps(
  catalog: ProductCatalog,
  log: PoolLog,
  startTime: number,
  now: number,
): CompletedStep[] {
  // An entry's order time can be up to a minute after its `at`.
  const additions = sliceByTime(log.additions, startTime - MINUTE_MS, Infinity);
  const aerations = listAerations(log, catalog.pool.kind, startTime);
  return [...listRecentTreatments(catalog, { ...log, additions }, now), ...aerations]
    .filter(({ orderTime }) => orderTime >= startTime)
    .sort((left, right) => left.orderTime - right.orderTime);
}
