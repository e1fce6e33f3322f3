import { clampToRange, PARAMETER_DEFINITIONS } from '../parameters';
import {
  computeCarbon,
  computeCarbonateAlkalinity,
  computeCarbonateRatios,
  solveBicarbonateFromAlkalinity,
  solveBicarbonateFromCarbon,
} from './carbonate';
import { speciateChlorine } from './chlorine';
import { findRoot } from './findRoot';
import type { Solution } from './solution';

const { min: MIN_PH, max: MAX_PH } = PARAMETER_DEFINITIONS.ph.possibleRange;
const PH_SEARCH_STEP = 0.25;
const ATMOSPHERIC_CO2_ATM = 10 ** -3.377;

function computeNonCarbonateAlkalinity(solution: Solution, hydrogen: number): number {
  const { constants, gamma0, gamma1, gammaBorate, totals } = solution;
  const borate = totals.boron / (1 + (gammaBorate * hydrogen) / (gamma0 * constants.boricAcid));
  const netHydroxide = (constants.water / hydrogen - hydrogen) / gamma1;
  return borate + netHydroxide + speciateChlorine(solution, hydrogen).alkalinity;
}

/** The alkalinity, in eq/L, at which `solution` has the given pH. Increases with `ph`. */
export function computeAlkalinity(solution: Solution, ph: number): number {
  const hydrogen = 10 ** -ph;
  const ratios = computeCarbonateRatios(solution, hydrogen);
  const bicarbonate = solveBicarbonateFromCarbon(ratios, solution.totals.carbon);
  return (
    computeCarbonateAlkalinity(ratios, bicarbonate) +
    computeNonCarbonateAlkalinity(solution, hydrogen)
  );
}

function findPh(computeResidual: (ph: number) => number, startPh: number): number {
  return findRoot(computeResidual, {
    start: startPh,
    step: PH_SEARCH_STEP,
    min: MIN_PH,
    max: MAX_PH,
  });
}

export function solvePh(solution: Solution, alkalinity: number, startPh: number): number {
  return findPh((ph) => computeAlkalinity(solution, ph) - alkalinity, startPh);
}

/** The pH in equilibrium with the carbon dioxide of the air. Ignores the carbon total. */
export function solveOpenAirPh(solution: Solution, alkalinity: number, startPh: number): number {
  const carbonDioxide =
    (solution.constants.carbonDioxideSolubility * ATMOSPHERIC_CO2_ATM) / solution.gamma0;
  return findPh((ph) => {
    const hydrogen = 10 ** -ph;
    const ratios = computeCarbonateRatios(solution, hydrogen);
    return (
      computeCarbonateAlkalinity(ratios, carbonDioxide / ratios.carbonDioxide) +
      computeNonCarbonateAlkalinity(solution, hydrogen) -
      alkalinity
    );
  }, startPh);
}

/**
 * The carbon total that gives `alkalinity` at `ph`, bounded by zero and by saturation with pure
 * CO2. At a bound, `alkalinityOffset` is the modelled alkalinity minus the given one; otherwise 0.
 */
export function solveCarbon(
  solution: Solution,
  alkalinity: number,
  ph: number,
): { carbon: number; alkalinityOffset: number } {
  const hydrogen = 10 ** -ph;
  const ratios = computeCarbonateRatios(solution, hydrogen);
  const required = alkalinity - computeNonCarbonateAlkalinity(solution, hydrogen);
  const maxBicarbonate = solution.constants.carbonDioxideSolubility / ratios.carbonDioxide;
  const maxAlkalinity = computeCarbonateAlkalinity(ratios, maxBicarbonate);
  const bounded = clampToRange(required, { min: 0, max: maxAlkalinity });
  return {
    carbon: computeCarbon(ratios, solveBicarbonateFromAlkalinity(ratios, bounded)),
    alkalinityOffset: bounded - required,
  };
}
