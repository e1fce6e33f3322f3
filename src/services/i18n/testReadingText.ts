import type { TestReading } from '../logbook/testReadings';
import type { Formatter } from './formatter';

type ReadingValue = Pick<TestReading, 'parameter' | 'value' | 'offScale'>;

const OFF_SCALE_SIGNS = { below: '≤', above: '≥' };

/** "8.2", or "≥8.2" at the end of a kit's scale. No unit. */
export function formatTestReading(
  { parameter, value, offScale }: ReadingValue,
  format: Formatter,
): string {
  return (offScale ? OFF_SCALE_SIGNS[offScale] : '') + format.formatReading(parameter, value);
}

export function formatTestReadingWithUnit(reading: ReadingValue, format: Formatter): string {
  return format.appendUnit(reading.parameter, formatTestReading(reading, format));
}

/** For screen readers: "Free chlorine 2.0 ppm, Low". */
export function formatTestReadingSummary(reading: TestReading, format: Formatter): string {
  const { parameter, status } = reading;
  const name = format.t(`parameters.name.${parameter}`);
  const value = formatTestReadingWithUnit(reading, format);
  return `${name} ${value}, ${format.t(`parameters.status.${status}`)}`;
}
