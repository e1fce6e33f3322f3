import { exceedsLimit, roundDose } from '../../chemistry/amounts/roundDose';
import { getDoseCap, getDoseLimit } from '../../chemistry/dosing/doseLimit';
import { solveDose } from '../../chemistry/dosing/solveDose';
import type { Water } from '../../chemistry/model/water';
import { isInRange, type MeasuredParameter, type NumberRange } from '../../chemistry/parameters';
import { applyDose } from '../../chemistry/products/applyProduct';
import { convertAmountToDose } from '../../chemistry/products/concentration';
import {
  type Adjustment,
  getPartialFraction,
  type Product,
} from '../../chemistry/products/product';
import { canDose, getMargin, isNeeded } from './needs';
import { limitDoseByPh } from './phLimit';
import type { PlanState } from './planState';
import { selectProduct } from './selectProduct';
import { isPostponed } from './separation';
import type { DoseStep } from './steps';

type SizedDose = Pick<DoseStep, 'dose' | 'amountSource'>;

/** A dose that pH limits to a smaller fraction is postponed until pH has been corrected. */
const MIN_PH_LIMITED_FRACTION = 0.8;

/** Correcting a pH in this range would gain a limited dose little. */
export const CORRECTED_PH_RANGE: NumberRange = { min: 7.45, max: 7.8 };

/** Two significant figures round up by at most 5%. */
const MAX_ROUNDING_FACTOR = 1.05;

/** Raising a low pH would leave a base less room, so only a high pH postpones it. */
function needsPhCorrection({ readings: { ph } }: Water, { hazardClass }: Product): boolean {
  return hazardClass === 'base' ? ph > CORRECTED_PH_RANGE.max : !isInRange(ph, CORRECTED_PH_RANGE);
}

function calculateDose(
  state: PlanState,
  product: Product,
  parameter: MeasuredParameter,
  goal: number,
): SizedDose | undefined {
  const neededMgPerL = solveDose(state.water, product, parameter, goal);
  if (!neededMgPerL) return undefined;
  const isFirstDose = state.isFirstDose[parameter] ?? false;
  const partialMgPerL = neededMgPerL * getPartialFraction(product, isFirstDose);
  const cap = getDoseCap(state.water, product);
  const upperBound = Math.min(partialMgPerL * MAX_ROUNDING_FACTOR, cap);
  const maxMgPerL = limitDoseByPh(state, product, parameter, upperBound);

  const canWaitForPh = parameter !== 'ph' && needsPhCorrection(state.water, product);
  if (maxMgPerL <= (canWaitForPh ? MIN_PH_LIMITED_FRACTION * upperBound : 0)) return undefined;

  const dose = roundDose(product, Math.min(partialMgPerL, maxMgPerL), state, maxMgPerL);
  if (maxMgPerL < partialMgPerL) return { dose, amountSource: maxMgPerL < cap ? 'ph' : 'cap' };
  return { dose, amountSource: partialMgPerL < neededMgPerL ? 'partialDose' : 'need' };
}

/** The largest dose, in mg/L, that the user may type for a step. Infinity if nothing limits it. */
export function getMaxChosenDose(water: Water, product: Product): number {
  return product.hazardClass === 'oxidizer'
    ? getDoseCap(water, product)
    : getDoseLimit(water, product).mgPerL;
}

/** The amount that the user typed for today's step, unless it exceeds the single-dose limit. */
function getChosenDose(
  { choices, isForecast, pool, water }: PlanState,
  product: Product,
  parameter: MeasuredParameter,
): SizedDose | undefined {
  const choice = choices.doses[parameter];
  if (isForecast || !choice?.amount || choice.chemicalId !== product.id) return undefined;
  const mgPerL = convertAmountToDose(product, choice.amount, pool.volumeLitres);
  if (exceedsLimit(mgPerL, getMaxChosenDose(water, product))) return undefined;
  return { dose: { ...choice.amount, mgPerL }, amountSource: 'user' };
}

/** One rounded, limited dose towards `goal`, or undefined if none may be added now. */
export function planDose(
  state: PlanState,
  adjustment: Adjustment,
  goal: number,
): DoseStep | undefined {
  const { water } = state;
  const { parameter } = adjustment;
  const distance = Math.abs(goal - (water.readings[parameter] ?? goal));
  if (!canDose(state, adjustment) || distance < getMargin(parameter)) return undefined;

  const selection = selectProduct(state, adjustment, goal);
  if (!selection || isPostponed(state, selection.product.hazardClass)) return undefined;
  const { product } = selection;
  const sizedDose =
    getChosenDose(state, product, parameter) ?? calculateDose(state, product, parameter, goal);
  if (!sizedDose) return undefined;

  const waterAfter = applyDose(water, product, sizedDose.dose.mgPerL);
  return {
    kind: 'dose',
    ...adjustment,
    ...selection,
    ...sizedDose,
    waterBefore: water,
    waterAfter,
  };
}

/** A dose towards the ideal, if the parameter is out of range on the side that it corrects. */
export function planCorrection(state: PlanState, adjustment: Adjustment): DoseStep | undefined {
  if (!isNeeded(state, adjustment)) return undefined;
  return planDose(state, adjustment, state.targets[adjustment.parameter].ideal);
}
