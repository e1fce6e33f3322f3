import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../logbook/time';

export interface TimeOfDay {
  msSinceMidnight: number;
  /** Absent for a time on the local clock. 'utc' is an instant that names no local offset. */
  offset?: number | 'utc';
}

const SECOND_MS = 1_000;

/** Captures hours, minutes, seconds, "a" or "p", and the remaining text. */
const TIME_PATTERN =
  /^(\d{1,2}?)(?:\s?[:.h]?\s?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?(?!\d)\s*(?:h(?:rs?|s)?\b\.?|([ap])\.?\s?(?:m\b\.?|$))?\s*(.*)$/i;
const OFFSET_PATTERN = /^(?:utc|gmt)?\s?([+−-])(\d{1,2}):?(\d{2})?(?:\s*[([].*)?$/i;
const UTC_PATTERN = /^(z|utc|gmt)$/i;
/** An abbreviation such as "EDT" does not identify one offset, so it is read as the local clock. */
const LOCAL_ZONE_PATTERN = /^([A-Z]{1,4}T)?$/;
const DAY_FRACTION_PATTERN = /^0?[.,](\d+)$/;
const NOON_PATTERN = /^((12 ?)?noon|midday|mediod[ií]a|midi)$/i;

export const MAX_OFFSET_MINUTES = 14 * 60;
export const NOON: TimeOfDay = { msSinceMidnight: 12 * HOUR_MS };

/** Spreadsheets store a time as a fraction of a day. `digits` are that fraction's decimals. */
export function convertDayFraction(digits: string): TimeOfDay {
  return { msSinceMidnight: Math.round((Number(`0.${digits}`) * DAY_MS) / MINUTE_MS) * MINUTE_MS };
}

function parseZone(text: string): Pick<TimeOfDay, 'offset'> | undefined {
  if (UTC_PATTERN.test(text)) return { offset: 'utc' };
  if (LOCAL_ZONE_PATTERN.test(text)) return {};
  const [, sign, hours, minutes = '0'] = OFFSET_PATTERN.exec(text) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (sign === undefined || magnitude > MAX_OFFSET_MINUTES) return undefined;
  // Subtracting from 0 avoids the -0 that negation gives for "-00:00".
  return { offset: sign === '+' ? magnitude : 0 - magnitude };
}

function convertTo24Hours(hours: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hours > 12) return hours;
  return (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Reads "08:30", "8h30", "0830", "6:05:41 p. m.", "08:30:00+02:00" and "0.354". */
export function parseTime(text: string): TimeOfDay | undefined {
  if (NOON_PATTERN.test(text)) return NOON;
  const fractionDigits = DAY_FRACTION_PATTERN.exec(text)?.[1];
  if (fractionDigits !== undefined) return convertDayFraction(fractionDigits);

  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hourText, minuteText = '0', secondText = '0', meridiem, zoneText = ''] = match;
  const zone = parseZone(zoneText);
  if (!zone) return undefined;
  const hours = convertTo24Hours(Number(hourText), meridiem);
  const minutes = Number(minuteText);
  const seconds = Number(secondText);
  if (hours > 23 || minutes > 59 || seconds > 59) return undefined;
  const msSinceMidnight = hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
  return { msSinceMidnight, offset: zone.offset };
}
