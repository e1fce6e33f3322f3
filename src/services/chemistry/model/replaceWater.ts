import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
  type Readings,
} from '../parameters';
import { resolveFillWater } from '../targets/fillWater';
import { solvePh } from './equilibrium';
import { createSolution } from './solution';
import { addTotals, computeDissolvedGrams, MG_PER_GRAM, ZERO_TOTALS } from './totals';
import { createWater, type Water } from './water';

const CONCENTRATION_PARAMETERS = MEASURED_PARAMETERS.filter(
  (parameter) => PARAMETER_DEFINITIONS[parameter].unit === 'ppm',
);

/** `enteredValues` is `pool.fillWater`. Without a TDS value, TDS follows from the other values. */
function createFillWater(enteredValues: Readings, temperature: number): Water {
  const fill = createWater({ ...resolveFillWater(enteredValues), temperature });
  const tds = enteredValues.tds ?? Math.round(computeDissolvedGrams(fill.totals) * MG_PER_GRAM);
  return { ...fill, readings: { ...fill.readings, tds } };
}

/** In °C. The estimated TDS barely depends on it. */
const NOMINAL_FILL_TEMPERATURE = 25;

/** The concentration of `parameter` in the fill water: entered, assumed or estimated. */
export function getFillValue(enteredValues: Readings, parameter: MeasuredParameter): number {
  // Only TDS needs the equilibrium to be solved.
  const readings =
    parameter === 'tds'
      ? createFillWater(enteredValues, NOMINAL_FILL_TEMPERATURE).readings
      : resolveFillWater(enteredValues);
  return readings[parameter] ?? 0;
}

/** Replaces `fraction` (0 to 1) of the water. The temperature is unchanged. */
export function replaceWater(water: Water, fillWater: Readings, fraction: number): Water {
  const fill = createFillWater(fillWater, water.readings.temperature);
  const mixValues = (value: number, fillValue = 0): number =>
    value + (fillValue - value) * fraction;

  const readings = { ...water.readings };
  for (const parameter of CONCENTRATION_PARAMETERS) {
    const value = readings[parameter];
    if (value !== undefined) readings[parameter] = mixValues(value, fill.readings[parameter]);
  }
  const remainingTotals = addTotals(ZERO_TOTALS, water.totals, 1 - fraction);
  const totals = addTotals(remainingTotals, fill.totals, fraction);
  const alkalinityOffset = mixValues(water.alkalinityOffset, fill.alkalinityOffset);
  const solution = createSolution(totals, water.constants);
  readings.ph = solvePh(solution, totals.alkalinity + alkalinityOffset, readings.ph);
  return { ...water, readings, totals, alkalinityOffset };
}
