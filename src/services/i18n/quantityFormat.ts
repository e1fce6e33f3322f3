import type { TFunction } from 'i18next';

import { isDerivedParameter, type NumberRange, type Parameter } from '../chemistry/parameters';
import {
  convertToDisplayValue,
  getDisplayDecimals,
  getDisplayUnit,
  type UnitPreferences,
} from '../chemistry/unitPreferences';
import { type Amount, convertUnit, roundToDecimals, type Unit } from '../chemistry/units';
import { NO_BREAK_SPACE, type NumberFormat } from './numberFormat';

const MAX_AMOUNT_DECIMALS = 10;

/** Every `value` is in storage units, and is shown in the user's. */
export interface QuantityFormat {
  /** Empty for a unitless quantity. */
  formatUnit: (unit: Unit) => string;
  formatParameterUnit: (parameter: Parameter) => string;
  appendUnit: (parameter: Parameter, text: string) => string;
  /** A measured value with the precision that it was typed with, or an index. No unit. */
  formatReading: (parameter: Parameter, value: number) => string;
  formatReadingWithUnit: (parameter: Parameter, value: number) => string;
  /** A computed value, rounded to the parameter's decimals. No unit. */
  formatEstimate: (parameter: Parameter, value: number) => string;
  /** A target or axis value, without padding zeros. No unit. */
  formatBound: (parameter: Parameter, value: number) => string;
  /** "3 to 7 ppm". */
  formatRange: (parameter: Parameter, range: NumberRange) => string;
  /** For prefilling a field. A converted value is rounded, so write back only edited fields. */
  formatReadingInput: (parameter: Parameter, value: number) => string;
  formatVolume: (litres: number) => string;
  formatVolumeInput: (litres: number) => string;
  /** An amount as given, padded to `minDecimals`. */
  formatAmount: (amount: Amount, minDecimals?: number) => string;
}

export function createQuantityFormat(
  t: TFunction,
  units: UnitPreferences,
  { formatNumber, formatNumberInput }: NumberFormat,
): QuantityFormat {
  const unitLabels = { ...t('units.symbol', { returnObjects: true }), none: '' };

  function joinUnit(text: string, unit: Unit): string {
    return unit === 'none' ? text : text + NO_BREAK_SPACE + unitLabels[unit];
  }

  function appendUnit(parameter: Parameter, text: string): string {
    return joinUnit(text, getDisplayUnit(parameter, units));
  }

  function getMaxDecimals(parameter: Parameter): number {
    return getDisplayDecimals(parameter, units) + 2;
  }

  /** Keeps every typed digit, and shortens the long fraction that a unit conversion produces. */
  function getDisplayValue(parameter: Parameter, value: number): number {
    const converted = convertToDisplayValue(parameter, value, units);
    if (Number(converted.toFixed(getMaxDecimals(parameter))) === converted) return converted;
    return roundToDecimals(converted, Math.max(getDisplayDecimals(parameter, units), 1));
  }

  function formatEstimate(parameter: Parameter, value: number): string {
    const decimals = getDisplayDecimals(parameter, units);
    const rounded = roundToDecimals(convertToDisplayValue(parameter, value, units), decimals);
    const sign = isDerivedParameter(parameter) && rounded > 0 ? '+' : '';
    return sign + formatNumber(rounded, decimals, decimals);
  }

  function formatReading(parameter: Parameter, value: number): string {
    if (isDerivedParameter(parameter)) return formatEstimate(parameter, value);
    const minDecimals = getDisplayDecimals(parameter, units);
    return formatNumber(getDisplayValue(parameter, value), getMaxDecimals(parameter), minDecimals);
  }

  function formatBound(parameter: Parameter, value: number): string {
    const minDecimals = parameter === 'ph' ? 1 : 0;
    return formatNumber(getDisplayValue(parameter, value), getMaxDecimals(parameter), minDecimals);
  }

  function getDisplayVolume(litres: number): number {
    const volume = convertUnit(litres, 'L', units.volume);
    return roundToDecimals(volume, units.volume === 'm3' || volume < 10 ? 2 : 0);
  }

  return {
    formatUnit: (unit) => unitLabels[unit],
    formatParameterUnit: (parameter) => unitLabels[getDisplayUnit(parameter, units)],
    appendUnit,
    formatReading,
    formatReadingWithUnit: (parameter, value) =>
      appendUnit(parameter, formatReading(parameter, value)),
    formatEstimate,
    formatBound,
    formatRange: (parameter, { min, max }) =>
      appendUnit(
        parameter,
        t('common.range', { min: formatBound(parameter, min), max: formatBound(parameter, max) }),
      ),
    formatReadingInput: (parameter, value) => formatNumberInput(getDisplayValue(parameter, value)),
    formatVolume: (litres) => joinUnit(formatNumber(getDisplayVolume(litres)), units.volume),
    formatVolumeInput: (litres) => formatNumberInput(getDisplayVolume(litres)),
    formatAmount: ({ amount, unit }, minDecimals) =>
      joinUnit(formatNumber(amount, MAX_AMOUNT_DECIMALS, minDecimals), unit),
  };
}
