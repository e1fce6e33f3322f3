export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Sort and measure intervals on `at` (epoch ms). Display and group by the recorded offset, so
 * that travel does not move an evening entry to another day.
 */
export interface Timestamp {
  at: number;
  utcOffsetMinutes: number;
}

/** Pairs `at` with the device's UTC offset at that instant. */
export function createTimestamp(at: number): Timestamp {
  // Subtraction avoids the -0 that negation gives in UTC.
  return { at, utcOffsetMinutes: 0 - Math.round(new Date(at).getTimezoneOffset()) };
}

/** Epoch ms whose UTC fields are the timestamp's local date and time. */
export function getLocalTimeMs({ at, utcOffsetMinutes }: Timestamp): number {
  return at + utcOffsetMinutes * MINUTE_MS;
}

/** Local calendar day, counted from 1970-01-01. */
export function getDayIndex(timestamp: Timestamp): number {
  return Math.floor(getLocalTimeMs(timestamp) / DAY_MS);
}

/** Calendar days from the day that `timestamp` recorded to the device's day at `now`. */
export function countDaysAgo(timestamp: Timestamp, now: number): number {
  return getDayIndex(createTimestamp(now)) - getDayIndex(timestamp);
}

/** Calendar days from `startTime` to `endTime`, in the device's time zone. */
export function countDaysBetween(startTime: number, endTime: number): number {
  return countDaysAgo(createTimestamp(startTime), endTime);
}

export function floorToMinute(time: number): number {
  return time - (time % MINUTE_MS);
}
