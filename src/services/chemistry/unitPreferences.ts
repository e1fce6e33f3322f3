import { PARAMETER_DEFINITIONS, type Parameter } from './parameters';
import { convertUnit, LENGTH_UNITS, type ReadingUnit, trimFloatError, VOLUME_UNITS } from './units';

export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The quantities whose display unit can be set individually. */
export const UNIT_OPTIONS = {
  volume: VOLUME_UNITS,
  length: LENGTH_UNITS,
  dose: ['us', 'metric', 'imperial'],
  temperature: ['fahrenheit', 'celsius'],
  alkalinity: ['ppm', 'frenchDegree', 'germanDegree'],
  hardness: ['ppm', 'frenchDegree', 'germanDegree'],
  salt: ['ppm', 'gPerL'],
  phosphate: ['ppb', 'ppm'],
} as const;

export type Quantity = keyof typeof UNIT_OPTIONS;
export type UnitPreferences = { [Key in Quantity]: (typeof UNIT_OPTIONS)[Key][number] };
export type DoseSystem = UnitPreferences['dose'];

const CONCENTRATION_DEFAULTS = {
  alkalinity: 'ppm',
  hardness: 'ppm',
  salt: 'ppm',
  phosphate: 'ppb',
} as const;

const SYSTEM_DEFAULTS: Record<UnitSystem, UnitPreferences> = {
  us: {
    volume: 'gal',
    length: 'ft',
    dose: 'us',
    temperature: 'fahrenheit',
    ...CONCENTRATION_DEFAULTS,
  },
  metric: {
    volume: 'L',
    length: 'm',
    dose: 'metric',
    temperature: 'celsius',
    ...CONCENTRATION_DEFAULTS,
  },
};

const PARAMETER_QUANTITIES: Partial<
  Record<Parameter, Exclude<Quantity, 'volume' | 'length' | 'dose'>>
> = {
  temperature: 'temperature',
  ta: 'alkalinity',
  ch: 'hardness',
  salt: 'salt',
  phosphate: 'phosphate',
};

const UNIT_DECIMALS: Partial<Record<ReadingUnit, number>> = {
  ppb: 0,
  gPerL: 1,
  frenchDegree: 1,
  germanDegree: 1,
};

export function resolveUnitPreferences(
  system: UnitSystem,
  overrides: Partial<UnitPreferences> = {},
): UnitPreferences {
  return { ...SYSTEM_DEFAULTS[system], ...overrides };
}

export function getDisplayUnit(parameter: Parameter, units: UnitPreferences): ReadingUnit {
  const quantity = PARAMETER_QUANTITIES[parameter];
  return quantity ? units[quantity] : PARAMETER_DEFINITIONS[parameter].unit;
}

export function getDisplayDecimals(parameter: Parameter, units: UnitPreferences): number {
  return (
    UNIT_DECIMALS[getDisplayUnit(parameter, units)] ?? PARAMETER_DEFINITIONS[parameter].decimals
  );
}

export function convertToDisplayValue(
  parameter: Parameter,
  storedValue: number,
  units: UnitPreferences,
): number {
  const storageUnit = PARAMETER_DEFINITIONS[parameter].unit;
  return trimFloatError(convertUnit(storedValue, storageUnit, getDisplayUnit(parameter, units)));
}

export function convertToStoredValue(
  parameter: Parameter,
  displayValue: number,
  units: UnitPreferences,
): number {
  const storageUnit = PARAMETER_DEFINITIONS[parameter].unit;
  return convertUnit(displayValue, getDisplayUnit(parameter, units), storageUnit);
}
