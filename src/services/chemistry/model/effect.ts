import type { MeasuredParameter, Readings } from '../parameters';
import {
  addTotals,
  computeDissolvedGrams,
  MG_PER_GRAM,
  PPM_PER_MOLAR,
  type Totals,
  ZERO_TOTALS,
} from './totals';

/** What 1 mg/L of a pure substance does to a water. */
export interface Effect {
  totals: Totals;
  /** The change in each reading that is linear in the dose. Unaffected readings are absent. */
  yields: Readings;
}

export const BROMINE_PER_CHLORINE = 2.254;

const CHLORINE_MOLAR_MASS = PPM_PER_MOLAR.fc / MG_PER_GRAM;

/** HOCl is reduced to HCl. */
const CHLORINE_CONSUMPTION: Totals = {
  ...ZERO_TOTALS,
  alkalinity: -1,
  freeChlorine: -1,
  chloride: 1,
};

/** `stoichiometry` is the moles added to each total by one mole of the substance. */
export function createEffect(molarMass: number, stoichiometry: Partial<Totals>): Effect {
  const moles = { ...ZERO_TOTALS, ...stoichiometry };
  const mgPerMole = molarMass * MG_PER_GRAM;
  const ppmPerMolar: Readings = {
    fc: moles.freeChlorine * PPM_PER_MOLAR.fc,
    tc: moles.freeChlorine * PPM_PER_MOLAR.fc,
    ta: moles.alkalinity * PPM_PER_MOLAR.ta,
    ch: moles.calcium * PPM_PER_MOLAR.ch,
    cya: moles.cyanurate * PPM_PER_MOLAR.cya,
    salt: moles.chloride * PPM_PER_MOLAR.salt,
    borate: moles.boron * PPM_PER_MOLAR.borate,
    tds: computeDissolvedGrams(moles) * MG_PER_GRAM,
  };
  const yields = Object.entries(ppmPerMolar)
    .filter(([, ppm]) => ppm !== 0)
    .map(([parameter, ppm]) => [parameter, ppm / mgPerMole]);
  return {
    totals: addTotals(ZERO_TOTALS, moles, 1 / mgPerMole),
    yields: Object.fromEntries(yields),
  };
}

/** An effect on readings that take no part in the equilibrium. */
export function createLinearEffect(yields: Readings): Effect {
  return { totals: ZERO_TOTALS, yields };
}

/**
 * The effects of 1 mg/L of available chlorine. `freshEffect` is the state just after mixing.
 * `effect` raises the FC reading equally, but gives pH, TA and salt once that chlorine is consumed.
 */
export function createChlorineEffects(stoichiometry: Partial<Totals>): {
  effect: Effect;
  freshEffect: Effect;
} {
  const moles = { ...ZERO_TOTALS, ...stoichiometry, freeChlorine: 1 };
  const consumed = createEffect(CHLORINE_MOLAR_MASS, addTotals(moles, CHLORINE_CONSUMPTION, 1));
  // In bromine water, chlorine oxidizes the bromide reserve and reads as bromine.
  const yields = { ...consumed.yields, fc: 1, tc: 1, bromine: BROMINE_PER_CHLORINE };
  return {
    effect: { totals: consumed.totals, yields },
    freshEffect: createEffect(CHLORINE_MOLAR_MASS, moles),
  };
}

export function getYieldParameters(effect: Effect): MeasuredParameter[] {
  return Object.keys(effect.yields) as MeasuredParameter[];
}

/** False for neutral salts and consumed hypochlorite, which shift pH only by ionic strength. */
export function isAcidOrBase({ totals, yields }: Effect): boolean {
  return (
    totals.alkalinity !== 0 ||
    totals.cyanurate !== 0 ||
    totals.boron !== 0 ||
    yields.ph !== undefined
  );
}
