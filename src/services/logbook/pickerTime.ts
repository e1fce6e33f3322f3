import { createTimestamp, floorToMinute, getLocalTimeMs, MINUTE_MS, type Timestamp } from './time';

/** True when `timestamp` was recorded in the device's current time zone. */
function isInDeviceZone({ at, utcOffsetMinutes }: Timestamp): boolean {
  return createTimestamp(at).utcOffsetMinutes === utcOffsetMinutes;
}

/** A Date that reads, on this device, as `at` does in the time zone of `original`. */
export function getPickerDate(at: number, original: Timestamp): Date {
  if (isInDeviceZone(original)) return new Date(at);
  const local = new Date(getLocalTimeMs({ ...original, at }));
  return new Date(
    local.getUTCFullYear(),
    local.getUTCMonth(),
    local.getUTCDate(),
    local.getUTCHours(),
    local.getUTCMinutes(),
  );
}

/** The inverse of getPickerDate. An unchanged date and time gives `original` itself. */
export function getPickedTimestamp(pickedDate: Date, original: Timestamp): Timestamp {
  const picked = createTimestamp(floorToMinute(pickedDate.getTime()));
  const shown = createTimestamp(floorToMinute(getPickerDate(original.at, original).getTime()));
  // Compares local times, because the hour that repeats at a clock change has two instants.
  if (getLocalTimeMs(picked) === getLocalTimeMs(shown)) return original;
  if (isInDeviceZone(original)) return picked;
  const { utcOffsetMinutes } = original;
  return { at: getLocalTimeMs(picked) - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}
