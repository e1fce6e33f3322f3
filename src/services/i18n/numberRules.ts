import {
  isDerivedParameter,
  type NumberRange,
  type Parameter,
  PARAMETER_DEFINITIONS,
} from '../chemistry/parameters';
import { LIKELY_RANGES, LIKELY_VOLUME_RANGES } from '../chemistry/plausibility/likelyRanges';
import { MAX_VOLUME_LITRES, type PoolKind } from '../chemistry/poolTraits';
import { convertToDisplayValue, type UnitPreferences } from '../chemistry/unitPreferences';
import { convertUnit, type VolumeUnit } from '../chemistry/units';
import type { NumberRule } from './parseNumber';

function mapRange({ min, max }: NumberRange, convert: (value: number) => number): NumberRange {
  return { min: convert(min), max: convert(max) };
}

/** For a reading or a target, typed in the user's display unit. */
export function getReadingRule(parameter: Parameter, units: UnitPreferences): NumberRule {
  const convert = (value: number): number => convertToDisplayValue(parameter, value, units);
  return {
    ...mapRange(PARAMETER_DEFINITIONS[parameter].possibleRange, convert),
    likelyRange: isDerivedParameter(parameter)
      ? undefined
      : mapRange(LIKELY_RANGES[parameter], convert),
  };
}

export function getVolumeRule(kind: PoolKind, unit: VolumeUnit): NumberRule {
  const convert = (litres: number): number => convertUnit(litres, 'L', unit);
  return {
    min: 0,
    isMinExclusive: true,
    max: Math.floor(convert(MAX_VOLUME_LITRES)),
    likelyRange: mapRange(LIKELY_VOLUME_RANGES[kind], convert),
  };
}
