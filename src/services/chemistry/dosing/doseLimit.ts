import { isAcidOrBase } from '../model/effect';
import type { Water } from '../model/water';
import type { NumberRange } from '../parameters';
import type { Product } from '../products/product';
import { getShockFc, MAX_MANAGEABLE_CYA } from '../targets/chlorineLevels';
import { getPhDirection, solveDose } from './solveDose';

/** No single dose may take pH out of this range, or further out of it. */
export const SAFE_PH_RANGE: NumberRange = { min: 7, max: 8.2 };

/** `mgPerL` is Infinity where nothing limits the dose, and 0 where pH is at or past `ph`. */
export type DoseLimit =
  { kind: 'cap'; mgPerL: number } | { kind: 'ph'; mgPerL: number; ph: number };

/** The product's single-dose cap in mg/L. For liquid chlorine it is the shock level. */
export function getDoseCap(water: Water, product: Product): number {
  return product.builtInId === 'sodium-hypochlorite'
    ? getShockFc('slam', Math.min(Math.round(water.readings.cya), MAX_MANAGEABLE_CYA))
    : (product.maxDoseMgPerL ?? Infinity);
}

/** The dose at which pH leaves the safe range, or null if it never does. */
export function getPhLimit(water: Water, product: Product): DoseLimit | null {
  if (!isAcidOrBase(product.effect)) return null;
  const isRaising = getPhDirection(water, product) === 'up';
  const ph = isRaising ? (product.maxPh ?? SAFE_PH_RANGE.max) : SAFE_PH_RANGE.min;
  const isPastLimit = isRaising ? water.readings.ph >= ph : water.readings.ph <= ph;
  const mgPerL = isPastLimit ? 0 : solveDose(water, product, 'ph', ph);
  return mgPerL === null ? null : { kind: 'ph', mgPerL, ph };
}

/** The largest single dose: the lower of the cap and the pH limit. */
export function getDoseLimit(water: Water, product: Product): DoseLimit {
  const cap = getDoseCap(water, product);
  const phLimit = getPhLimit(water, product);
  return phLimit && phLimit.mgPerL < cap ? phLimit : { kind: 'cap', mgPerL: cap };
}
