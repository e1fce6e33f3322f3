import Decimal from 'decimal.js';

export const VOLUME_UNITS = ['gal', 'impGal', 'L', 'm3'] as const;
export const LENGTH_UNITS = ['ft', 'm'] as const;
const MASS_UNITS = ['g', 'kg', 'oz', 'lb'] as const;
const LIQUID_UNITS = ['ml', 'L', 'floz', 'gal', 'impFloz', 'impGal'] as const;
export const AMOUNT_UNITS = [...MASS_UNITS, ...LIQUID_UNITS] as const;

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export type ReadingUnit =
  | 'none'
  | 'ppm'
  | 'ppb'
  | 'gPerL'
  | 'frenchDegree'
  | 'germanDegree'
  | 'mV'
  | 'ntu'
  | 'celsius'
  | 'fahrenheit';

export type Unit = VolumeUnit | LengthUnit | AmountUnit | ReadingUnit;

/** A quantity of product. */
export interface Amount {
  amount: number;
  unit: AmountUnit;
}

/** Exact size of each unit in its dimension's base unit: g, mL, m, ppm or °C. */
const UNIT_SIZES: Record<Unit, Decimal.Value> = {
  g: 1,
  kg: 1_000,
  oz: '28.349523125',
  lb: '453.59237',
  ml: 1,
  L: 1_000,
  m3: 1_000_000,
  floz: '29.5735295625',
  gal: '3785.411784',
  impFloz: '28.4130625',
  impGal: '4546.09',
  m: 1,
  ft: '0.3048',
  ppm: 1,
  ppb: '0.001',
  gPerL: 1_000,
  frenchDegree: 10,
  germanDegree: '17.85',
  celsius: 1,
  fahrenheit: new Decimal(5).div(9),
  none: 1,
  mV: 1,
  ntu: 1,
};

/** The unit's value where the base unit is zero. */
const UNIT_OFFSETS: Partial<Record<Unit, number>> = { fahrenheit: 32 };

const SIGNIFICANT_DIGITS = 12;

/** Converts between two units of one dimension. The result is unrounded, so it suits storage. */
export function convertUnit(value: number, from: Unit, to: Unit): number {
  if (from === to) return value;
  return new Decimal(value)
    .minus(UNIT_OFFSETS[from] ?? 0)
    .times(UNIT_SIZES[from])
    .div(UNIT_SIZES[to])
    .plus(UNIT_OFFSETS[to] ?? 0)
    .toNumber();
}

/** Removes binary floating-point error, so that a stored value converts back to the typed one. */
export function trimFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Rounds half away from zero in decimal arithmetic, identically on every platform. */
export function roundToDecimals(value: number, decimals: number): number {
  // Doubles round identically except near a tie, so only that case uses the slower decimal.js.
  const scale = 10 ** decimals;
  const scaled = Math.abs(value) * scale;
  const isNearTie = Math.abs((scaled % 1) - 0.5) <= scaled * 10 ** (1 - SIGNIFICANT_DIGITS);
  if (!isNearTie) return (Math.sign(value) * Math.round(scaled)) / scale;
  return new Decimal(trimFloatError(value)).toDecimalPlaces(decimals).toNumber();
}

export function isMassUnit(unit: AmountUnit): boolean {
  return MASS_UNITS.some((massUnit) => massUnit === unit);
}
