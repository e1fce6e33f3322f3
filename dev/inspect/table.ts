import Papa from 'papaparse';

import {
  isInRange,
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type NumberRange,
  PARAMETER_DEFINITIONS,
  type Readings,
} from '../../src/services/chemistry/parameters';
import { InputError } from './inputError';

export type Row = Partial<Record<string, string>>;

/** One object per CSV row: its `id` and the result of `computeOutputs`. */
export function mapRows<Outputs>(
  file: Uint8Array,
  computeOutputs: (row: Row) => Outputs,
): (Outputs & { id?: string })[] {
  const { data } = Papa.parse<Row>(new TextDecoder().decode(file), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  return data.map((row) => ({ id: row.id, ...computeOutputs(row) }));
}

export function readNumber(row: Row, column: string, range: NumberRange): number {
  const value = row[column]?.trim() ? Number(row[column]) : NaN;
  if (isInRange(value, range)) return value;
  throw new InputError(
    `Row ${row.id}, ${column}: Enter a number from ${range.min} to ${range.max}.`,
  );
}

export function readOption<Option extends string>(
  row: Row,
  column: string,
  options: readonly Option[],
): Option {
  const cell = row[column]?.trim().toLowerCase();
  const option = options.find((candidate) => candidate === cell);
  if (option) return option;
  throw new InputError(`Row ${row.id}, ${column}: Choose one of ${options.join(', ')}.`);
}

export function getColumnName(parameter: MeasuredParameter): string {
  return parameter === 'temperature' ? 'temp_c' : parameter;
}

/** A blank or absent column is an unmeasured parameter. */
export function readReadings(row: Row, columnPrefix = ''): Readings {
  const readings: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const column = columnPrefix + getColumnName(parameter);
    if (!row[column]?.trim()) continue;
    readings[parameter] = readNumber(row, column, PARAMETER_DEFINITIONS[parameter].possibleRange);
  }
  return readings;
}
