import { MG_PER_GRAM } from '../../chemistry/model/totals';
import { HOURS_PER_DAY, trimFloatError } from '../../chemistry/units';
import type { SaltCellSettings } from '../records/saltCellSettings';

export type CellSetup = Omit<SaltCellSettings, 'earlierOutputs'>;

export type CellAdvice =
  | { kind: 'setOutput'; outputPct: number; pumpHours: number }
  /** 100% is enough only with a longer `pumpHours`. */
  | { kind: 'runLonger'; outputPct: number; pumpHours: number }
  /** `shortfall` is the FC per day that must be added by hand. */
  | { kind: 'undersized'; outputPct: number; pumpHours: number; shortfall: number };

const OUTPUT_STEP_PCT = 5;
const MAX_EARLIER_OUTPUT_COUNT = 20;

/** The hours per day at 100% that make as much chlorine as the setup does. */
export function computeFullOutputHours({ pumpHours, outputPct }: CellSetup): number {
  return (pumpHours * outputPct) / 100;
}

export function convertGramsToFc(grams: number, volumeLitres: number): number {
  return (grams * MG_PER_GRAM) / volumeLitres;
}

/** The setting that replaces `dailyLoss` ppm of FC, rounded up to a step that cells offer. */
export function getCellAdvice(
  { ratedGramsPerHour, pumpHours }: Pick<CellSetup, 'ratedGramsPerHour' | 'pumpHours'>,
  dailyLoss: number,
  volumeLitres: number,
): CellAdvice {
  const fcPerHour = convertGramsToFc(ratedGramsPerHour, volumeLitres);
  const requiredHours = trimFloatError(dailyLoss / fcPerHour);
  if (requiredHours <= pumpHours) {
    const stepCount = Math.ceil(
      trimFloatError((100 * requiredHours) / pumpHours / OUTPUT_STEP_PCT),
    );
    return { kind: 'setOutput', outputPct: stepCount * OUTPUT_STEP_PCT, pumpHours };
  }
  if (requiredHours <= HOURS_PER_DAY) {
    return { kind: 'runLonger', outputPct: 100, pumpHours: Math.ceil(requiredHours) };
  }
  const shortfall = dailyLoss - HOURS_PER_DAY * fcPerHour;
  return { kind: 'undersized', outputPct: 100, pumpHours: HOURS_PER_DAY, shortfall };
}

/** The settings to store when the cell changes from `previous` to `setup` at `now`. */
export function applyCellSetup(
  previous: SaltCellSettings,
  setup: CellSetup,
  now: number,
): SaltCellSettings {
  const earlierOutputs = [...previous.earlierOutputs];
  if (computeFullOutputHours(previous) !== computeFullOutputHours(setup)) {
    earlierOutputs.push({ until: now, fullOutputHours: computeFullOutputHours(previous) });
  }
  return { ...setup, earlierOutputs: earlierOutputs.slice(-MAX_EARLIER_OUTPUT_COUNT) };
}
