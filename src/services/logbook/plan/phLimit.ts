import { SAFE_PH_RANGE } from '../../chemistry/dosing/doseLimit';
import { solveDose } from '../../chemistry/dosing/solveDose';
import { createWater, type Water } from '../../chemistry/model/water';
import type { MeasuredParameter, NumberRange } from '../../chemistry/parameters';
import { applyDose } from '../../chemistry/products/applyProduct';
import { canAdjust, type Product } from '../../chemistry/products/product';
import { getKitResolutions, type KitResolutions } from '../../chemistry/testKits';
import { NEGLIGIBLE_CHANGE } from './needs';
import type { PlanState } from './planState';

/** Model errors add up over the steps between two aerations. */
const SAFETY_MARGIN = 0.07;

export const PLANNED_PH_RANGE: NumberRange = {
  min: SAFE_PH_RANGE.min + SAFETY_MARGIN,
  max: SAFE_PH_RANGE.max - SAFETY_MARGIN,
};

export function isBelowSafePh({ readings }: Water): boolean {
  return readings.ph < SAFE_PH_RANGE.min - NEGLIGIBLE_CHANGE;
}

function limitPhRise(water: Water, product: Product, mgPerL: number): number {
  const { ph } = water.readings;
  const maxPh = product.maxPh ?? PLANNED_PH_RANGE.max;
  // Bicarbonate lowers a very high pH.
  const phAfter = applyDose(water, product, mgPerL).readings.ph;
  if (phAfter <= Math.max(maxPh, ph - SAFETY_MARGIN)) return mgPerL;
  return ph >= maxPh ? 0 : (solveDose(water, product, 'ph', maxPh) ?? 0);
}

/** The water that a base raises furthest among those that the kit reads the same. */
function createLeastBufferedWater({ readings }: Water, resolutions: KitResolutions): Water {
  const ta = Math.max(readings.ta - resolutions.ta / 2, 0);
  return createWater({ ...readings, ph: readings.ph + resolutions.ph / 2, ta });
}

/**
 * Buffering is weakest near pH 8.2, so a pH increaser multiplies the error of a reading. Borax for
 * borate is exempt: at a strip's pH of 7.8, its doses would be too small ever to finish.
 */
function needsKitMargin(product: Product, parameter: MeasuredParameter): boolean {
  return canAdjust(product, { parameter: 'ph', direction: 'up' }) && parameter !== 'borate';
}

function limitPhFall(water: Water, product: Product, mgPerL: number): number {
  const { ph } = water.readings;
  const minPh = PLANNED_PH_RANGE.min;
  const phAfter = applyDose(water, product, mgPerL).readings.ph;
  if (phAfter >= Math.min(minPh, ph - NEGLIGIBLE_CHANGE)) return mgPerL;
  return ph <= minPh ? 0 : (solveDose(water, product, 'ph', minPh) ?? 0);
}

/**
 * The largest part of `mgPerL` that keeps pH in PLANNED_PH_RANGE. pH is highest while recent
 * chlorine is fresh and lowest once it is consumed. Sanitizer is never reduced.
 */
export function limitDoseByPh(
  state: PlanState,
  product: Product,
  parameter: MeasuredParameter,
  mgPerL: number,
): number {
  if (product.hazardClass === 'oxidizer') return mgPerL;
  if (product.hazardClass !== 'base') return limitPhFall(state.water, product, mgPerL);
  const limitedMgPerL = limitPhRise(state.freshWater, product, mgPerL);
  const resolutions = getKitResolutions(state.pool.testEntry);
  if (resolutions.ph === 0 || !needsKitMargin(product, parameter)) return limitedMgPerL;
  const leastBufferedWater = createLeastBufferedWater(state.freshWater, resolutions);
  return limitPhRise(leastBufferedWater, product, limitedMgPerL);
}
