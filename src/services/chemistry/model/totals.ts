/** The conserved quantities of a water, in mol/L (alkalinity in eq/L). */
export interface Totals {
  alkalinity: number;
  carbon: number;
  calcium: number;
  cyanurate: number;
  boron: number;
  freeChlorine: number;
  chloride: number;
  sulfate: number;
}

export const ZERO_TOTALS: Totals = {
  alkalinity: 0,
  carbon: 0,
  calcium: 0,
  cyanurate: 0,
  boron: 0,
  freeChlorine: 0,
  chloride: 0,
  sulfate: 0,
};

export const MG_PER_GRAM = 1_000;

/** The reading, in ppm, that 1 mol/L of the corresponding total gives. */
export const PPM_PER_MOLAR = {
  ta: 50_043.5,
  ch: 100_087,
  cya: 129_074,
  borate: 10_811,
  fc: 70_906,
  salt: 58_443,
};

/** mg/L of boric acid per ppm of borate, which is measured as boron. */
export const BORIC_ACID_PER_BORON = 5.72;

/** Returns `base + factor * added`. */
export function addTotals(base: Totals, added: Totals, factor: number): Totals {
  return {
    alkalinity: base.alkalinity + factor * added.alkalinity,
    carbon: base.carbon + factor * added.carbon,
    calcium: base.calcium + factor * added.calcium,
    cyanurate: base.cyanurate + factor * added.cyanurate,
    boron: base.boron + factor * added.boron,
    freeChlorine: base.freeChlorine + factor * added.freeChlorine,
    chloride: base.chloride + factor * added.chloride,
    sulfate: base.sulfate + factor * added.sulfate,
  };
}

/**
 * Grams of dissolved solids. Each factor is a molar mass plus that of the sodium which balances the
 * total's charge. Calcium displaces two sodium ions, so its factor is negative.
 */
export function computeDissolvedGrams(moles: Totals): number {
  return (
    22.99 * moles.alkalinity +
    61.017 * moles.carbon -
    5.902 * moles.calcium +
    129.074 * moles.cyanurate +
    61.833 * moles.boron +
    58.443 * moles.chloride +
    142.04 * moles.sulfate
  );
}
