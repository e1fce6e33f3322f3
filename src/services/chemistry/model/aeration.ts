import { solveCarbon, solveOpenAirPh } from './equilibrium';
import { createSolution } from './solution';
import type { Water } from './water';

/** The pH that the water drifts to as it exchanges carbon dioxide with the air. */
export function computePhCeiling(water: Water): number {
  const { totals, constants, alkalinityOffset, readings } = water;
  const solution = createSolution(totals, constants);
  return solveOpenAirPh(solution, totals.alkalinity + alkalinityOffset, readings.ph);
}

/** Removes carbon dioxide until pH reaches `targetPh` or the pH ceiling. TA is unchanged. */
export function aerateWater(water: Water, targetPh: number): Water {
  const { totals, constants, alkalinityOffset, readings } = water;
  const ph = Math.min(targetPh, computePhCeiling(water));
  if (ph <= readings.ph) return water;
  const solution = createSolution(totals, constants);
  const { carbon } = solveCarbon(solution, totals.alkalinity + alkalinityOffset, ph);
  return { ...water, readings: { ...readings, ph }, totals: { ...totals, carbon } };
}
