import Decimal from 'decimal.js';

import type { Readings } from '../parameters';
import { convertUnit } from '../units';
import { REQUIRED_INDEX_INPUTS, type SaturationIndex } from './saturationIndex';

/** The rows of the printed table. The temperature factor is the row index divided by 10. */
const TEMPERATURE_ROWS_FAHRENHEIT = [32, 37, 46, 53, 60, 66, 76, 84, 94, 105, 128];

/** The highest temperature, in °C, that selects each row: a tie takes the colder row. */
const ROW_UPPER_BOUNDS = TEMPERATURE_ROWS_FAHRENHEIT.map((fahrenheit, index, rows) =>
  convertUnit((fahrenheit + (rows[index + 1] ?? Infinity)) / 2, 'fahrenheit', 'celsius'),
);

const CALCIUM_OFFSET = -0.4;
const TDS_CONSTANT = -12.1;
const MAX_FLOAT_ERROR = 1e-9;

/**
 * The decimal sum of `terms`, rounded to one decimal. A sum in doubles rounds to the same tenth
 * unless it lies within floating-point error of a tie, so only that case uses decimal.js.
 */
function sumToOneDecimal(terms: number[]): number {
  const tenths = 10 * terms.reduce((sum, term) => sum + term);
  const roundedTenths = Math.floor(tenths + 0.5);
  if (Math.abs(tenths - roundedTenths) < 0.5 - MAX_FLOAT_ERROR) return roundedTenths / 10;
  return Decimal.sum(...terms)
    .toDecimalPlaces(1)
    .toNumber();
}

/** The Langelier saturation index, rounded to one decimal. Without `cya`, TA is uncorrected. */
export function computeLsi(readings: Readings): SaturationIndex {
  const { ph, ta, ch, temperature, cya = 0 } = readings;
  if (ph === undefined || ta === undefined || ch === undefined || temperature === undefined) {
    const parameters = REQUIRED_INDEX_INPUTS.filter((input) => readings[input] === undefined);
    return { kind: 'missingInput', parameters };
  }
  const carbonateAlkalinity = ta - cya / 3;
  if (ch <= 0) return { kind: 'noCalcium' };
  if (carbonateAlkalinity <= MAX_FLOAT_ERROR) return { kind: 'noCarbonateAlkalinity' };

  const temperatureFactor = ROW_UPPER_BOUNDS.findIndex((bound) => temperature <= bound) / 10;
  const value = sumToOneDecimal([
    ph,
    temperatureFactor,
    Math.log10(ch),
    CALCIUM_OFFSET,
    Math.log10(carbonateAlkalinity),
    TDS_CONSTANT,
  ]);
  return { kind: 'value', value };
}
