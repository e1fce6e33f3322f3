import type { PoolLog } from '../src/services/logbook/poolLog';
import type { CustomChemical } from '../src/services/logbook/records/customChemical';
import type { Pool } from '../src/services/logbook/records/pool';
import { assessWater } from '../src/services/logbook/water/assessWater';
import { buildLog, buildPool, NOW } from './builders';

/** In range for the default pool of `buildPool`. */
export const BALANCED_VALUES = { fc: 6, ph: 7.5, ta: 80, ch: 350, cya: 40, temperature: 27 };

// Addition fields. Each comment gives the published change in 10,000 gal.
/** FC +5. */
export const CHLORINE_DOSE = {
  chemicalId: 'sodium-hypochlorite',
  strengthPct: 10,
  amount: 64,
  unit: 'floz',
} as const;
/** CYA +20. */
export const STABILIZER_DOSE = {
  chemicalId: 'cyanuric-acid',
  strengthPct: 100,
  amount: 26.7,
  unit: 'oz',
} as const;

interface Scenario extends Partial<PoolLog> {
  pool?: Partial<Pool>;
  customChemicals?: CustomChemical[];
  now?: number;
}

export function assessScenario({ pool, customChemicals = [], now = NOW, ...entries }: Scenario) {
  return assessWater({ pool: buildPool(pool), log: buildLog(entries), customChemicals, now });
}
