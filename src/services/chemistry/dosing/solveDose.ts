import { computeAlkalinity } from '../model/equilibrium';
import { findRoot } from '../model/findRoot';
import { createSolution } from '../model/solution';
import { addTotals } from '../model/totals';
import type { Water } from '../model/water';
import type { Direction, MeasuredParameter } from '../parameters';
import type { Product } from '../products/product';

/** In mg/L. A pH that 10 kg per m³ does not reach counts as unreachable. */
const DOSE_SEARCH = { start: 0, step: 20, min: 0, max: 10_000 };
const PROBE_MG_PER_L = 1;

/** Positive when the dose takes the water above `ph`. Avoids a pH search inside the dose search. */
function computeExcessAlkalinity(
  water: Water,
  product: Product,
  mgPerL: number,
  ph: number,
): number {
  const totals = addTotals(water.totals, product.effect.totals, mgPerL);
  const required = computeAlkalinity(createSolution(totals, water.constants), ph);
  return totals.alkalinity + water.alkalinityOffset - required;
}

/** 'up' if a small or a full dose raises pH. Near pH 8.3, the two can differ for bicarbonate. */
export function getPhDirection(water: Water, product: Product): Direction {
  const isRaising = [PROBE_MG_PER_L, product.maxDoseMgPerL ?? PROBE_MG_PER_L].some(
    (mgPerL) =>
      (product.effect.yields.ph ??
        computeExcessAlkalinity(water, product, mgPerL, water.readings.ph)) > 0,
  );
  return isRaising ? 'up' : 'down';
}

function solvePhDose(water: Water, product: Product, targetPh: number): number | null {
  const sign = Math.sign(targetPh - water.readings.ph);
  const dose = findRoot(
    (mgPerL) => sign * computeExcessAlkalinity(water, product, mgPerL, targetPh),
    DOSE_SEARCH,
  );
  return dose < DOSE_SEARCH.max ? dose : null;
}

/** The mg/L of pure substance that takes `parameter` to `target`, or null if no dose does. */
export function solveDose(
  water: Water,
  product: Product,
  parameter: MeasuredParameter,
  target: number,
): number | null {
  const current = water.readings[parameter];
  if (current === undefined) return null;
  if (current === target) return 0;
  const linearYield = product.effect.yields[parameter];
  if (linearYield === undefined)
    return parameter === 'ph' ? solvePhDose(water, product, target) : null;
  const dose = (target - current) / linearYield;
  return dose > 0 ? dose : null;
}
