import { SODIUM_BICARBONATE_PAIR } from './constants';
import type { Solution } from './solution';

/** The carbonate species at one pH, each per mol/L of free bicarbonate. */
export interface CarbonateRatios {
  totalCalcium: number;
  carbonDioxide: number;
  carbonateActivity: number;
  /** Carbon and alkalinity of the species that contain no calcium. */
  carbon: number;
  alkalinity: number;
  /** Carbon and alkalinity of the calcium ion pairs, per mol/L of free calcium. */
  pairedCarbon: number;
  pairedAlkalinity: number;
}

export function computeCarbonateRatios(solution: Solution, hydrogen: number): CarbonateRatios {
  const { constants, sodium, gamma0, gamma1, gammaBicarbonate, gammaCarbonate, gammaCalcium } =
    solution;
  const carbonDioxide = (gammaBicarbonate * hydrogen) / (constants.carbonicAcid * gamma0);
  const carbonateActivity = (gammaBicarbonate * constants.bicarbonate) / hydrogen;
  const bicarbonates = 1 + (SODIUM_BICARBONATE_PAIR * sodium * gamma1 * gammaBicarbonate) / gamma0;
  // A charged pair takes the activity coefficient of its singly charged ion, so the two cancel.
  const carbonates =
    carbonateActivity * (1 / gammaCarbonate + constants.sodiumCarbonatePair * sodium);
  const pairedBicarbonate = constants.calciumBicarbonatePair * gammaCalcium;
  const pairedCarbonate =
    (constants.calciumCarbonatePair * gammaCalcium * carbonateActivity) / gamma0;
  return {
    totalCalcium: solution.totals.calcium,
    carbonDioxide,
    carbonateActivity,
    carbon: carbonDioxide + bicarbonates + carbonates,
    alkalinity: bicarbonates + 2 * carbonates,
    pairedCarbon: pairedBicarbonate + pairedCarbonate,
    pairedAlkalinity: pairedBicarbonate + 2 * pairedCarbonate,
  };
}

export function computeFreeCalcium(ratios: CarbonateRatios, bicarbonate: number): number {
  return ratios.totalCalcium / (1 + ratios.pairedCarbon * bicarbonate);
}

export function computeCarbon(ratios: CarbonateRatios, bicarbonate: number): number {
  const freeCalcium = computeFreeCalcium(ratios, bicarbonate);
  return bicarbonate * (ratios.carbon + ratios.pairedCarbon * freeCalcium);
}

export function computeCarbonateAlkalinity(ratios: CarbonateRatios, bicarbonate: number): number {
  const freeCalcium = computeFreeCalcium(ratios, bicarbonate);
  return bicarbonate * (ratios.alkalinity + ratios.pairedAlkalinity * freeCalcium);
}

/** The inverse of `computeCarbon`. */
export function solveBicarbonateFromCarbon(ratios: CarbonateRatios, carbon: number): number {
  return solveQuadratic(
    ratios.carbon * ratios.pairedCarbon,
    ratios.carbon + ratios.pairedCarbon * (ratios.totalCalcium - carbon),
    carbon,
  );
}

/** The inverse of `computeCarbonateAlkalinity`. */
export function solveBicarbonateFromAlkalinity(
  ratios: CarbonateRatios,
  alkalinity: number,
): number {
  const { totalCalcium, pairedCarbon, pairedAlkalinity } = ratios;
  return solveQuadratic(
    ratios.alkalinity * pairedCarbon,
    ratios.alkalinity + pairedAlkalinity * totalCalcium - pairedCarbon * alkalinity,
    alkalinity,
  );
}

/** The non-negative root of `a x² + b x = c`, in the form that avoids cancellation. */
function solveQuadratic(a: number, b: number, c: number): number {
  const root = Math.sqrt(b * b + 4 * a * c);
  return b > 0 ? (2 * c) / (b + root) : (root - b) / (2 * a);
}
