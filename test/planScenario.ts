import { createPlan } from '../src/services/logbook/plan/createPlan';
import type { Step } from '../src/services/logbook/plan/steps';
import type { PoolLog } from '../src/services/logbook/poolLog';
import { createProductCatalog } from '../src/services/logbook/products/productCatalog';
import type { Pool } from '../src/services/logbook/records/pool';
import { assessWater } from '../src/services/logbook/water/assessWater';
import { buildLog, buildPool, NOW } from './builders';

export const NEGLECTED_VALUES = { fc: 0, ph: 8.2, ta: 180, ch: 150, cya: 10 };

export interface PlanScenario extends Partial<PoolLog> {
  pool?: Partial<Pool>;
  now?: number;
}

export function planScenario({ pool: overrides, now = NOW, ...entries }: PlanScenario) {
  const pool = buildPool(overrides);
  const log = buildLog(entries);
  const assessment = assessWater({ pool, log, customChemicals: [], now });
  return createPlan({
    catalog: createProductCatalog(pool, []),
    log,
    assessment,
    doseSystem: 'us',
    now,
  });
}

/** The product id of each dose, and the kind of each other step. */
export function getStepNames(steps: Step[]) {
  return steps.map((step) => (step.kind === 'dose' ? step.product.id : step.kind));
}
