import { DAY_MS } from '../../../logbook/time';

/** A shorter step against the log's direction is a row out of order, not another year. */
const MIN_ROLLOVER_MS = 90 * DAY_MS;

/** 1 if most steps between `days` go forward, and -1 if most go backward. */
export function getDirection(days: readonly number[]): number {
  const signSum = days.reduce(
    (sum, day, index) => sum + Math.sign(day - (days[index - 1] ?? day)),
    0,
  );
  return signSum < 0 ? -1 : 1;
}

/**
 * Returns a function that moves each of `days`, called in the file's order, from its placeholder
 * year to its real one. The first is in `firstYear`, and the year changes where the dates wrap.
 */
export function createYearAssigner(
  days: readonly number[],
  firstYear: number,
): (day: number) => number | undefined {
  const direction = getDirection(days);
  let year = firstYear;
  let previousDay = days[0] ?? 0;
  return (day) => {
    if ((previousDay - day) * direction > MIN_ROLLOVER_MS) year += direction;
    previousDay = day;
    const date = new Date(day);
    const month = date.getUTCMonth();
    date.setUTCFullYear(year);
    // 29 February overflows into March in a common year.
    return date.getUTCMonth() === month ? date.getTime() : undefined;
  };
}
