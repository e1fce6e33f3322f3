import { PARAMETER_DEFINITIONS } from '../parameters';
import { type Effect, getYieldParameters } from './effect';
import { computeAlkalinity, solvePh } from './equilibrium';
import { createSolution } from './solution';
import { addTotals, PPM_PER_MOLAR, ZERO_TOTALS } from './totals';
import type { Water } from './water';

const MAX_PH = PARAMETER_DEFINITIONS.ph.possibleRange.max;

/** The water once `mgPerL` of a pure substance has mixed into it. */
export function applyEffect(water: Water, effect: Effect, mgPerL: number): Water {
  if (mgPerL === 0) return water;
  const { assumptions, alkalinityOffset, constants } = water;
  const readings = { ...water.readings };
  for (const parameter of getYieldParameters(effect)) {
    const value = readings[parameter];
    if (value === undefined) continue;
    readings[parameter] = Math.max(value + (effect.yields[parameter] ?? 0) * mgPerL, 0);
  }

  const totals = addTotals(water.totals, effect.totals, mgPerL);
  const solution = createSolution(totals, constants);
  if (effect.yields.ph !== undefined) {
    // A label rate states the pH change, so the alkalinity follows from the pH.
    readings.ph = Math.min(readings.ph, MAX_PH);
    totals.alkalinity = computeAlkalinity(solution, readings.ph) - alkalinityOffset;
  } else if (effect.totals !== ZERO_TOTALS) {
    readings.ph = solvePh(solution, totals.alkalinity + alkalinityOffset, readings.ph);
  }
  // Excess acid makes the total negative while the reading stays at 0.
  if (totals.alkalinity !== water.totals.alkalinity) {
    readings.ta = Math.max(totals.alkalinity * PPM_PER_MOLAR.ta, 0);
  }
  return { readings, assumptions, totals, alkalinityOffset, constants };
}
