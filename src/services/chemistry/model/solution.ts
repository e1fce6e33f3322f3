import type { EquilibriumConstants } from './constants';
import type { Totals } from './totals';

/** The Davies equation diverges above this ionic strength, about 29,000 ppm of salt. */
const MAX_IONIC_STRENGTH = 0.5;

/** Everything that speciation needs and that does not depend on pH. */
export interface Solution {
  totals: Totals;
  constants: EquilibriumConstants;
  /** mol/L, from the charge balance. */
  sodium: number;
  /** Activity coefficient of a singly charged ion. */
  gamma1: number;
  /** Activity coefficient of a doubly charged ion. */
  gamma2: number;
}

export function createSolution(totals: Totals, constants: EquilibriumConstants): Solution {
  const { alkalinity, calcium, chloride, sulfate } = totals;
  const ionicStrength = Math.min(
    Math.max(alkalinity, 0) + calcium + chloride + 3 * sulfate,
    MAX_IONIC_STRENGTH,
  );
  const root = Math.sqrt(ionicStrength);
  const gamma1 = 10 ** (-constants.daviesA * (root / (1 + root) - 0.3 * ionicStrength));
  const sodium = Math.max(alkalinity + chloride + 2 * sulfate - 2 * calcium, 0);
  return { totals, constants, sodium, gamma1, gamma2: gamma1 ** 4 };
}
