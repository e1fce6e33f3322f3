const ZERO_CELSIUS_KELVIN = 273.15;
const REFERENCE_KELVIN = 298.15;

/** Temperature-dependent equilibrium constants, in terms of activities. */
export interface EquilibriumConstants {
  debyeHuckelA: number;
  carbonicAcid: number;
  bicarbonate: number;
  carbonDioxideSolubility: number;
  calciteSolubility: number;
  calciumBicarbonatePair: number;
  calciumCarbonatePair: number;
  sodiumCarbonatePair: number;
  boricAcid: number;
  water: number;
  hypochlorousAcid: number;
}

export const SODIUM_BICARBONATE_PAIR = 10 ** -0.25;

/** O'Brien and others (1974), at 25 °C; no temperature dependence is published with them. */
export const CYANURATE_CONSTANTS = {
  /** H3Cy = H2Cy- + H+ */
  firstDissociation: 10 ** -6.88,
  /** H2Cy- = HCy2- + H+ */
  secondDissociation: 10 ** -11.4,
  /** H2Cy- + HOCl = HClCy- + H2O */
  firstChlorination: 10 ** 5.62,
  /** H2ClCy = HClCy- + H+ */
  monochloroFirstDissociation: 10 ** -5.33,
  /** HClCy- = ClCy2- + H+ */
  monochloroSecondDissociation: 10 ** -10.12,
  /** HClCy- + HOCl = Cl2Cy- + H2O */
  secondChlorination: 10 ** 4.51,
  /** HCl2Cy = Cl2Cy- + H+ */
  dichloroDissociation: 10 ** -3.75,
};

/** From the USGS WATEQ4F database, except the textbook fits for water and hypochlorous acid. */
export function computeEquilibriumConstants(celsius: number): EquilibriumConstants {
  const t = celsius + ZERO_CELSIUS_KELVIN;
  const tSquared = t * t;
  const logT = Math.log10(t);
  const inverseOffset = 1 / t - 1 / REFERENCE_KELVIN;
  return {
    debyeHuckelA: 0.4883 + 0.0008074 * celsius,
    carbonicAcid:
      10 ** (-356.3094 - 0.06091964 * t + 21834.37 / t + 126.8339 * logT - 1684915 / tSquared),
    bicarbonate:
      10 ** (-107.8871 - 0.03252849 * t + 5151.79 / t + 38.92561 * logT - 563713.9 / tSquared),
    carbonDioxideSolubility:
      10 ** (108.3865 + 0.01985076 * t - 6919.53 / t - 40.45154 * logT + 669365 / tSquared),
    calciteSolubility: 10 ** (-171.9065 - 0.077993 * t + 2839.319 / t + 71.595 * logT),
    calciumBicarbonatePair: 10 ** (1209.12 + 0.31294 * t - 34765.05 / t - 478.782 * logT),
    calciumCarbonatePair: 10 ** (-1228.732 - 0.299444 * t + 35512.75 / t + 485.818 * logT),
    sodiumCarbonatePair: 10 ** (1.27 - 1947 * inverseOffset),
    boricAcid: 10 ** (-9.24 - 704.6 * inverseOffset),
    water: 10 ** (6.0875 - 4470.99 / t - 0.01706 * t),
    hypochlorousAcid: 10 ** (10.0686 - 0.0253 * t - 3000 / t),
  };
}
