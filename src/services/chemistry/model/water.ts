import type { MeasuredParameter, Readings } from '../parameters';
import type { PoolTraits } from '../poolTraits';
import { computeEquilibriumConstants, type EquilibriumConstants } from './constants';
import { solveCarbon } from './equilibrium';
import { createSolution } from './solution';
import { BORIC_ACID_PER_BORON, PPM_PER_MOLAR, type Totals } from './totals';

const MODEL_INPUTS = ['fc', 'ph', 'ta', 'ch', 'cya', 'salt', 'temperature', 'borate'] as const;

export type ModelInputs = Record<(typeof MODEL_INPUTS)[number], number>;

/** An input that was not measured, with the value used instead. */
export interface Assumption {
  parameter: MeasuredParameter;
  value: number;
}

/** A closed system at equilibrium. Immutable. */
export interface Water {
  /** Includes the assumed inputs; `getKnownReadings` omits them. */
  readings: Readings & ModelInputs;
  assumptions: readonly Assumption[];
  totals: Totals;
  /** Non-zero when no carbon total reconciles the measured pH and TA: see `solveCarbon`. */
  alkalinityOffset: number;
  constants: EquilibriumConstants;
}

/** Buffers default to 0, so a missing reading can only make a pH dose smaller. */
const DEFAULT_FALLBACKS: ModelInputs = {
  fc: 0,
  ph: 7.5,
  ta: 80,
  ch: 250,
  cya: 0,
  salt: 1_000,
  temperature: 27,
  borate: 0,
};

const SPA_FALLBACKS: ModelInputs = { ...DEFAULT_FALLBACKS, ch: 175, temperature: 37 };

/** mg/L of sodium bicarbonate per ppm of TA. */
const TDS_PER_TA = 1.68;

/** The values assumed for a pool's unmeasured inputs. Pass `saltTarget` for a salt pool. */
export function getFallbackReadings(
  pool: Pick<PoolTraits, 'kind'>,
  saltTarget?: number,
): ModelInputs {
  const fallbacks = pool.kind === 'spa' ? SPA_FALLBACKS : DEFAULT_FALLBACKS;
  return saltTarget === undefined ? fallbacks : { ...fallbacks, salt: saltTarget };
}

function estimateSalt(tds: number, { ta, cya, borate }: ModelInputs): number {
  return Math.max(Math.round(tds - TDS_PER_TA * ta - cya - BORIC_ACID_PER_BORON * borate), 0);
}

export function createWater(measured: Readings, fallbacks = DEFAULT_FALLBACKS): Water {
  const readings = { ...measured } as Water['readings'];
  const missingInputs = MODEL_INPUTS.filter((parameter) => measured[parameter] === undefined);
  for (const parameter of missingInputs) readings[parameter] = fallbacks[parameter];
  if (measured.salt === undefined && measured.tds !== undefined) {
    readings.salt = estimateSalt(measured.tds, readings);
  }
  const assumptions = missingInputs.map((parameter) => ({ parameter, value: readings[parameter] }));

  const constants = computeEquilibriumConstants(readings.temperature);
  const totals = convertToTotals(readings);
  const solution = createSolution(totals, constants);
  const { carbon, alkalinityOffset } = solveCarbon(solution, totals.alkalinity, readings.ph);
  totals.carbon = carbon;
  return { readings, assumptions, totals, alkalinityOffset, constants };
}

function convertToTotals(readings: ModelInputs): Totals {
  const calcium = readings.ch / PPM_PER_MOLAR.ch;
  return {
    alkalinity: readings.ta / PPM_PER_MOLAR.ta,
    carbon: 0,
    calcium,
    cyanurate: readings.cya / PPM_PER_MOLAR.cya,
    boron: readings.borate / PPM_PER_MOLAR.borate,
    freeChlorine: readings.fc / PPM_PER_MOLAR.fc,
    chloride: Math.max(readings.salt / PPM_PER_MOLAR.salt, 2 * calcium),
    sulfate: 0,
  };
}

export function isAssumed(water: Water, parameter: MeasuredParameter): boolean {
  return water.assumptions.some((assumption) => assumption.parameter === parameter);
}

/** The current, unrounded value of each parameter that was measured. */
export function getKnownReadings(water: Water): Readings {
  const readings: Readings = { ...water.readings };
  for (const { parameter } of water.assumptions) delete readings[parameter];
  return readings;
}
