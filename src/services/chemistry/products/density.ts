/** Rows of weight % and g/mL at 20 °C, in ascending order. */
export type DensityTable = readonly (readonly [strengthPct: number, density: number])[];

const WATER_DENSITY = 0.998;

// Derived from the coefficients of Laliberté (2009).
// prettier-ignore
export const HYDROCHLORIC_ACID_DENSITIES: DensityTable = [
  [5, 1.023], [10, 1.047], [14.5, 1.07], [20, 1.098], [23, 1.113], [25, 1.123],
  [28, 1.138], [30, 1.149], [31.45, 1.156], [33, 1.164], [35, 1.174], [37, 1.185],
];

// prettier-ignore
export const SULFURIC_ACID_DENSITIES: DensityTable = [
  [5, 1.032], [10, 1.067], [15, 1.103], [20, 1.14], [25, 1.179], [30, 1.219], [35, 1.261],
  [38, 1.287], [40, 1.304], [50, 1.397], [60, 1.498], [70, 1.608], [93, 1.828], [98, 1.836],
];

// prettier-ignore
export const SODIUM_HYDROXIDE_DENSITIES: DensityTable = [
  [5, 1.053], [10, 1.109], [15, 1.164], [20, 1.219], [25, 1.273],
  [30, 1.326], [35, 1.377], [40, 1.426], [50, 1.516],
];

/** Interpolates linearly. Above the last row, the strongest grade sold, density is constant. */
export function interpolateDensity(table: DensityTable, strengthPct: number): number {
  let lowerPct = 0;
  let lowerDensity = WATER_DENSITY;
  for (const [upperPct, upperDensity] of table) {
    if (strengthPct < upperPct) {
      const fraction = (strengthPct - lowerPct) / (upperPct - lowerPct);
      return lowerDensity + fraction * (upperDensity - lowerDensity);
    }
    lowerPct = upperPct;
    lowerDensity = upperDensity;
  }
  return lowerDensity;
}
