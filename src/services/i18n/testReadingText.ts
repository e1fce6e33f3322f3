import type { TestReading } from '../logbook/testReadings';
import type { Formatter } from './formatter';

const OFF_SCALE_SIGNS = { below: '≤', above: '≥' };
const MAX_PREVIEW_LENGTH = 160;

/** "8.2", or "≥8.2" at the end of a kit's scale. No unit. */
export function formatTestReading(
  { parameter, value, offScale }: Pick<TestReading, 'parameter' | 'value' | 'offScale'>,
  format: Formatter,
): string {
  return (offScale ? OFF_SCALE_SIGNS[offScale] : '') + format.formatReading(parameter, value);
}

/** For screen readers: "Free chlorine 2.0 ppm, Low". */
export function formatTestReadingSummary(reading: TestReading, format: Formatter): string {
  const { parameter, status } = reading;
  const name = format.t(`parameters.name.${parameter}`);
  const value = format.appendUnit(parameter, formatTestReading(reading, format));
  return `${name} ${value}, ${format.t(`parameters.status.${status}`)}`;
}

/** A note on one paragraph, shortened for a list. Its editor shows all of it. */
export function formatNotePreview(note: string): string {
  const text = note.trim().replace(/\s+/g, ' ');
  if (text.length <= MAX_PREVIEW_LENGTH) return text;
  // A cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, MAX_PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}
