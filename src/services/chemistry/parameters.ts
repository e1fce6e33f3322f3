/** In testing order, which is also the display order. */
export const MEASURED_PARAMETERS = [
  'fc',
  'bromine',
  'ph',
  'ta',
  'ch',
  'cya',
  'salt',
  'temperature',
  'cc',
  'tc',
  'borate',
  'phosphate',
  'copper',
  'tds',
  'orp',
  'nitrate',
  'turbidity',
] as const;

/** Computed from measured values and never stored. */
export const DERIVED_PARAMETERS = ['csi', 'lsi'] as const;

export const PARAMETERS = [...MEASURED_PARAMETERS, ...DERIVED_PARAMETERS] as const;

export type MeasuredParameter = (typeof MEASURED_PARAMETERS)[number];
export type DerivedParameter = (typeof DERIVED_PARAMETERS)[number];
export type Parameter = MeasuredParameter | DerivedParameter;

/** Values in storage units (ppm, °C, mV, NTU). An untested parameter is an absent key. */
export type Readings = Partial<Record<MeasuredParameter, number>>;

export const DIRECTIONS = ['up', 'down'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export type StorageUnit = 'none' | 'ppm' | 'mV' | 'ntu' | 'celsius';

export interface NumberRange {
  min: number;
  max: number;
}

interface ParameterDefinition {
  unit: StorageUnit;
  /** Decimals shown for a computed value, and the fewest shown for a typed one. */
  decimals: number;
  /** A value outside this range is rejected. */
  possibleRange: NumberRange;
  /** A value older than this is stale. */
  maxAgeDays: number;
}

export const PARAMETER_DEFINITIONS: Record<Parameter, ParameterDefinition> = {
  fc: { unit: 'ppm', decimals: 1, possibleRange: { min: 0, max: 200 }, maxAgeDays: 7 },
  bromine: { unit: 'ppm', decimals: 1, possibleRange: { min: 0, max: 200 }, maxAgeDays: 7 },
  ph: { unit: 'none', decimals: 1, possibleRange: { min: 0, max: 14 }, maxAgeDays: 7 },
  ta: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 2_000 }, maxAgeDays: 14 },
  ch: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 5_000 }, maxAgeDays: 60 },
  cya: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 1_000 }, maxAgeDays: 60 },
  salt: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 50_000 }, maxAgeDays: 60 },
  temperature: {
    unit: 'celsius',
    decimals: 0,
    possibleRange: { min: -5, max: 60 },
    maxAgeDays: 14,
  },
  cc: { unit: 'ppm', decimals: 1, possibleRange: { min: 0, max: 50 }, maxAgeDays: 7 },
  tc: { unit: 'ppm', decimals: 1, possibleRange: { min: 0, max: 200 }, maxAgeDays: 7 },
  borate: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 500 }, maxAgeDays: 60 },
  phosphate: { unit: 'ppm', decimals: 2, possibleRange: { min: 0, max: 100 }, maxAgeDays: 60 },
  copper: { unit: 'ppm', decimals: 1, possibleRange: { min: 0, max: 20 }, maxAgeDays: 60 },
  tds: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 60_000 }, maxAgeDays: 60 },
  orp: { unit: 'mV', decimals: 0, possibleRange: { min: -1_000, max: 1_500 }, maxAgeDays: 7 },
  nitrate: { unit: 'ppm', decimals: 0, possibleRange: { min: 0, max: 1_000 }, maxAgeDays: 60 },
  turbidity: { unit: 'ntu', decimals: 1, possibleRange: { min: 0, max: 1_000 }, maxAgeDays: 7 },
  csi: { unit: 'none', decimals: 2, possibleRange: { min: -5, max: 5 }, maxAgeDays: 7 },
  lsi: { unit: 'none', decimals: 1, possibleRange: { min: -5, max: 5 }, maxAgeDays: 7 },
};

export function isDerivedParameter(parameter: Parameter): parameter is DerivedParameter {
  return parameter === 'csi' || parameter === 'lsi';
}

/** The value of the last displayed digit, in storage units: 0.1 for pH. */
export function getDisplayStep(parameter: Parameter): number {
  return 10 ** -PARAMETER_DEFINITIONS[parameter].decimals;
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(Math.max(value, min), max);
}
