import Decimal from 'decimal.js';

import { roundToDecimals, trimFloatError } from '../chemistry/units';
import type { Language } from '../logbook/records/settings';
import type { DeviceLocale } from '../platform/deviceLocale';
import { parseNumber } from './parseNumber';

/** The bundled fonts lack U+202F, the narrow space that Intl uses for French. */
export const NO_BREAK_SPACE = '\u00a0';

const DEFAULT_MAX_DECIMALS = 2;

export interface NumberFormat {
  decimalMark: '.' | ',';
  /** Rounded and grouped, for display. */
  formatNumber: (value: number, maxDecimals?: number, minDecimals?: number) => string;
  /** For prefilling a field: parseNumber reads it back as `value`, without ambiguity. */
  formatNumberInput: (value: number) => string;
  formatPercent: (percent: number, maxDecimals?: number) => string;
}

/** Spain writes a decimal comma and Mexico a point, so Spanish follows a Spanish device. */
function getDecimalMark(language: Language, locale: DeviceLocale): '.' | ',' {
  if (language === 'en') return '.';
  const isDeviceSpanish = language === 'es' && locale.languageCodes[0] === 'es';
  return isDeviceSpanish && locale.decimalSeparator === '.' ? '.' : ',';
}

/** Plain decimal notation. decimal.js is slow, so it only expands an exponent. */
function formatDigits(value: number): string {
  const text = String(value);
  return text.includes('e') ? new Decimal(text).toFixed() : text;
}

/** Intl.NumberFormat is not used: Hermes rounds ties differently on iOS and Android. */
export function createNumberFormat(language: Language, locale: DeviceLocale): NumberFormat {
  const decimalMark = getDecimalMark(language, locale);
  const groupSeparator = language === 'en' ? ',' : NO_BREAK_SPACE;
  const percentSuffix = language === 'en' ? '%' : `${NO_BREAK_SPACE}%`;

  function formatNumber(
    value: number,
    maxDecimals = DEFAULT_MAX_DECIMALS,
    minDecimals = 0,
  ): string {
    const rounded = roundToDecimals(trimFloatError(value), maxDecimals);
    const [integerDigits = '', fractionDigits = ''] = formatDigits(Math.abs(rounded)).split('.');
    const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const fractionPart = fractionDigits.padEnd(minDecimals, '0');
    const sign = rounded < 0 ? '−' : '';
    return fractionPart ? sign + integerPart + decimalMark + fractionPart : sign + integerPart;
  }

  function formatNumberInput(value: number): string {
    const text = formatDigits(trimFloatError(value)).replace('.', decimalMark);
    // A fourth decimal keeps 1.125 from being read as 1125.
    return parseNumber(text).kind === 'ambiguous' ? `${text}0` : text;
  }

  return {
    decimalMark,
    formatNumber,
    formatNumberInput,
    formatPercent: (percent, maxDecimals) => formatNumber(percent, maxDecimals) + percentSuffix,
  };
}
