import type { EquilibriumConstants } from './constants';
import type { Totals } from './totals';

/** The Davies equation diverges above this ionic strength, about 29,000 ppm of salt. */
const MAX_IONIC_STRENGTH = 0.5;

/** Per ångström, at 25 °C. It varies by 1% over pool temperatures. */
const DEBYE_HUCKEL_B = 0.3285;

// Ion sizes in ångströms and linear coefficients, from WATEQ4F.
const CARBONATE_SIZE = 5.4;
const CALCIUM_SIZE = 5;
const CALCIUM_LINEAR_COEFFICIENT = 0.165;
const NEUTRAL_LINEAR_COEFFICIENT = 0.1;

/** In ångströms. Model-recalled, and verified only by its fit to the reference tables. */
const BORATE_SIZE = 2.5;

/** Everything that speciation needs and that does not depend on pH. */
export interface Solution {
  totals: Totals;
  constants: EquilibriumConstants;
  /** mol/L, from the charge balance. */
  sodium: number;
  /** Activity coefficients by charge: Setchenow for 0, Davies for 1 and 2. */
  gamma0: number;
  gamma1: number;
  gamma2: number;
  /** Ion-specific activity coefficients, from the extended Debye-Hückel equation. */
  gammaBicarbonate: number;
  gammaCarbonate: number;
  gammaBorate: number;
  gammaCalcium: number;
}

export function createSolution(totals: Totals, constants: EquilibriumConstants): Solution {
  const { alkalinity, calcium, chloride, sulfate } = totals;
  const ionicStrength = Math.min(
    Math.max(alkalinity, 0) + calcium + chloride + 3 * sulfate,
    MAX_IONIC_STRENGTH,
  );
  const root = Math.sqrt(ionicStrength);
  const limitingLog = -constants.debyeHuckelA * root;
  const gamma1 = 10 ** (limitingLog * (1 / (1 + root) - 0.3 * root));
  const gammaBicarbonate = 10 ** (limitingLog / (1 + DEBYE_HUCKEL_B * CARBONATE_SIZE * root));
  const calciumLog = (4 * limitingLog) / (1 + DEBYE_HUCKEL_B * CALCIUM_SIZE * root);
  return {
    totals,
    constants,
    sodium: Math.max(alkalinity + chloride + 2 * sulfate - 2 * calcium, 0),
    gamma0: 10 ** (NEUTRAL_LINEAR_COEFFICIENT * ionicStrength),
    gamma1,
    gamma2: gamma1 ** 4,
    gammaBicarbonate,
    gammaCarbonate: gammaBicarbonate ** 4,
    gammaBorate: 10 ** (limitingLog / (1 + DEBYE_HUCKEL_B * BORATE_SIZE * root)),
    gammaCalcium: 10 ** (calciumLog + CALCIUM_LINEAR_COEFFICIENT * ionicStrength),
  };
}
