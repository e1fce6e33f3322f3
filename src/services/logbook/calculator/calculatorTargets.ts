import { needsReplacement } from '../../chemistry/dosing/adjustments';
import type { Adjustment } from '../../chemistry/products/product';
import { getShockFc, SHOCK_LEVELS } from '../../chemistry/targets/chlorineLevels';
import { resolveTargets, type Targets } from '../../chemistry/targets/resolveTargets';
import type { Pool } from '../records/pool';
import type { CalculatorWater } from './calculatorWater';

export const CHLORINE_LEVELS = ['maintenance', 'ideal', ...SHOCK_LEVELS] as const;
export type ChlorineLevel = (typeof CHLORINE_LEVELS)[number];

/** The FC of each level. An unknown CYA gives the lowest shock levels. */
export function getChlorineTargets(
  pool: Pool,
  { readings: { cya }, testedCya }: Pick<CalculatorWater, 'readings' | 'testedCya'>,
): Record<ChlorineLevel, number> {
  const { min, ideal } = resolveTargets({ ...pool, cleanup: null }, testedCya).fc;
  return {
    maintenance: min,
    ideal,
    slam: getShockFc('slam', cya ?? 0),
    mustard: getShockFc('mustard', cya ?? 0),
  };
}

/** The ideal value, except that replacing part of the water can never reach an ideal of 0. */
export function getDefaultTarget(adjustment: Adjustment, targets: Targets): number {
  const { ideal, max } = targets[adjustment.parameter];
  return ideal === 0 && needsReplacement(adjustment) ? max : ideal;
}
