import { computePhCeiling } from '../model/aeration';
import { replaceWater } from '../model/replaceWater';
import { createWater, getFallbackReadings, type Water } from '../model/water';
import { applyDose } from '../products/applyProduct';
import { BUILT_IN_PRODUCTS } from '../products/builtInProducts';
import {
  type Adjustment,
  canAdjust,
  isApproximate,
  isSuitableFor,
  type Product,
} from '../products/product';
import { needsReplacement } from './adjustments';
import type { Calculation, CalculationRefusal, CalculationRequest } from './calculation';
import { listAssumptions, predictOutcome } from './doseOutcome';
import { type PhCorrection, planAeration, planNeutralization } from './phCorrection';
import { MAX_FC_FOR_PH_TEST } from './phTestValidity';
import { solveReplacement } from './replacement';
import { solveDose } from './solveDose';
import { type SplitDose, splitDose } from './splitDose';
import { compareWaters } from './waterChanges';

/** In storage units; far below any kit's resolution. */
const TARGET_TOLERANCE = 1e-6;

/** A TA at which aeration cannot restore this pH is not a usable target. */
const MIN_PH_CEILING = 7.2;

function lowersAlkalinity({ parameter, direction }: Adjustment): boolean {
  return parameter === 'ta' && direction === 'down';
}

function needsNeutralization({ parameter }: Adjustment, product: Product): boolean {
  return parameter === 'borate' && product.hazardClass === 'base';
}

function checkTarget({
  readings,
  parameter,
  direction,
  target,
}: CalculationRequest): CalculationRefusal | null {
  const current = readings[parameter];
  if (current === undefined) return { kind: 'missingReading', parameter };
  if (Math.abs(target - current) < TARGET_TOLERANCE) return { kind: 'atTarget' };
  const targetDirection = target > current ? 'up' : 'down';
  return targetDirection === direction ? null : { kind: 'pastTarget' };
}

function checkProduct(request: CalculationRequest, product: Product): CalculationRefusal | null {
  if (!canAdjust(product, request)) return { kind: 'noProduct' };
  if (!isSuitableFor(product, request.pool.kind)) return { kind: 'unsuitableForSpa' };
  return product.isRateUnconfirmed ? { kind: 'unconfirmedLabelRate' } : null;
}

/** A pH dose, and any amount of acid, needs a real pH and TA rather than assumed ones. */
export function needsPhInputs(adjustment: Adjustment, product: Product): boolean {
  return (
    adjustment.parameter === 'ph' ||
    lowersAlkalinity(adjustment) ||
    needsNeutralization(adjustment, product)
  );
}

function checkPhInputs(request: CalculationRequest, product: Product): CalculationRefusal | null {
  const { readings } = request;
  if (!needsPhInputs(request, product)) return null;
  if (readings.ph === undefined) return { kind: 'missingReading', parameter: 'ph' };
  const isPhUnreliable = request.isPhUnreliable ?? (readings.fc ?? 0) > MAX_FC_FOR_PH_TEST;
  if (isPhUnreliable) return { kind: 'invalidPhTest' };
  return readings.ta === undefined ? { kind: 'missingReading', parameter: 'ta' } : null;
}

function planPhCorrection(
  request: CalculationRequest,
  water: Water,
  product: Product,
  dose: SplitDose,
): PhCorrection | null {
  if (lowersAlkalinity(request)) return planAeration(water, product, dose);
  if (!needsNeutralization(request, product)) return null;
  // A label's fixed pH rate does not hold in borate-buffered water.
  const acid =
    request.acid && !isApproximate(request.acid)
      ? request.acid
      : BUILT_IN_PRODUCTS['hydrochloric-acid'];
  return planNeutralization(water, { base: product, acid }, dose, request);
}

function calculateDose(request: CalculationRequest, water: Water, product: Product): Calculation {
  const exactMgPerL = solveDose(water, product, request.parameter, request.target);
  if (exactMgPerL === null) return { kind: 'unreachable' };
  if (
    lowersAlkalinity(request) &&
    computePhCeiling(applyDose(water, product, exactMgPerL)) < MIN_PH_CEILING
  ) {
    return { kind: 'unreachable' };
  }

  const dose = splitDose(water, product, exactMgPerL, request);
  if (dose.kind === 'blockedByPh') return { ...dose, product, exactMgPerL };
  return {
    ...dose,
    ...predictOutcome(water, product, dose.part.mgPerL, request.pool),
    product,
    exactMgPerL,
    phCorrection: planPhCorrection(request, water, product, dose),
  };
}

function calculateReplacement(
  { pool, parameter, target }: CalculationRequest,
  water: Water,
): Calculation {
  const replacement = solveReplacement(water, pool, parameter, target);
  if (replacement.kind !== 'replacement') return replacement;
  const after = replaceWater(water, pool.fillWater, replacement.roundPct / 100);
  const changes = compareWaters(water, after, pool.sanitizer);
  // Dilution is proportional to the value, so its effect on an unmeasured one is unknown.
  const readings = changes.readings.filter((change) => change.kind === 'measured');
  return {
    ...replacement,
    changes: { ...changes, readings },
    assumptions: listAssumptions(water, pool),
  };
}

/** What to add or replace to take one parameter to a target, or the reason that nothing will. */
export function calculateAdjustment(request: CalculationRequest): Calculation {
  const refusal = checkTarget(request);
  if (refusal) return refusal;

  const { readings, pool, saltTarget, product } = request;
  const water = createWater(readings, getFallbackReadings(pool, saltTarget));
  if (needsReplacement(request)) return calculateReplacement(request, water);
  if (!product) return { kind: 'noProduct' };
  return (
    checkProduct(request, product) ??
    checkPhInputs(request, product) ??
    calculateDose(request, water, product)
  );
}
