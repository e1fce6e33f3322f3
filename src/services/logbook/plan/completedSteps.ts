import { type PoolLog, sliceByTime } from '../poolLog';
import type { ProductCatalog } from '../products/productCatalog';
import { MINUTE_MS } from '../time';
import { type Aeration, listAerations } from '../water/aerations';
import type { ParameterState } from '../water/parameterStates';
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

/** Adds the treatments that `pendingStates` await a retest for to `steps`. Oldest first. */
export function mergePendingSteps(
  steps: readonly CompletedStep[],
  pendingStates: readonly ParameterState[],
): CompletedStep[] {
  const pendingSteps = pendingStates.flatMap(({ pendingRetest }) => pendingRetest?.treatment ?? []);
  const stepsByKey = new Map<string, CompletedStep>();
  for (const step of [...pendingSteps, ...steps]) stepsByKey.set(getStepKey(step), step);
  return [...stepsByKey.values()].sort((left, right) => left.orderTime - right.orderTime);
}

/** One maintenance entry can be both a replacement and an aeration. */
export function getStepKey({ kind, entry }: CompletedStep): string {
  return `${kind} ${entry.id}`;
}
