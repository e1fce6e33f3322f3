import type { Readings } from '../../chemistry/parameters';
import { type PoolLog, sliceByTime } from '../poolLog';
import type { ProductCatalog } from '../products/productCatalog';
import { DAY_MS } from '../time';
import { getLastDrainTime, getOrderTime } from './timeline';

/** Tap and well water can hold too much of these. */
const SUPPLY_PARAMETERS = ['ch', 'copper', 'nitrate'] as const;
const MAX_FILL_AGE_MS = 3 * DAY_MS;

/** The first readings after the last full drain, unless a logged addition had changed them. */
export function getMeasuredFillWater(
  catalog: ProductCatalog,
  log: PoolLog,
  time: number,
): Readings {
  const drainTime = getLastDrainTime(log, time);
  const tests = sliceByTime(log.tests, drainTime, Math.min(drainTime + MAX_FILL_AGE_MS, time));
  const fillWater: Readings = {};
  for (const parameter of SUPPLY_PARAMETERS) {
    const test = tests.find(({ at, values }) => at > drainTime && values[parameter] !== undefined);
    if (!test) continue;
    const isTreated = sliceByTime(log.additions, drainTime, test.at).some(
      (addition) =>
        getOrderTime(addition) < test.at &&
        catalog.productsById.get(addition.chemicalId)?.effect.yields[parameter],
    );
    if (!isTreated) fillWater[parameter] = test.values[parameter];
  }
  return fillWater;
}
