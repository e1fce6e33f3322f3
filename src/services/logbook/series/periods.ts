import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { DAY_MS } from '../time';

export const GRAPH_PERIODS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type GraphPeriod = (typeof GRAPH_PERIODS)[number];

/** Epoch ms, both inclusive. */
export interface TimeSpan {
  startTime: number;
  endTime: number;
}

export const ALL_TIME: TimeSpan = { startTime: -Infinity, endTime: Infinity };

const PERIOD_DAYS = { week: 7, month: 30, quarter: 90, year: 365 };

const CALENDAR_UNITS = {
  day: { days: 1, getStart: startOfDay, add: addDays },
  month: { days: 30.5, getStart: startOfMonth, add: addMonths },
  year: { days: 365, getStart: startOfYear, add: addYears },
};

export type CalendarUnit = keyof typeof CALENDAR_UNITS;

const MAX_TICK_INTERVAL_COUNT = 4.5;
const TICK_INTERVALS: { unit: CalendarUnit; count: number }[] = [
  ...[1, 2, 4, 7, 14].map((count) => ({ unit: 'day' as const, count })),
  ...[1, 2, 3, 6].map((count) => ({ unit: 'month' as const, count })),
];

export function expandToWholeDays(startTime: number, endTime: number): TimeSpan {
  return { startTime: startOfDay(startTime).getTime(), endTime: endOfDay(endTime).getTime() };
}

/** Whole days, so that a series changes once a day and not each time `now` advances. */
export function getPeriodSpan(period: GraphPeriod, now: number): TimeSpan {
  if (period === 'all') return ALL_TIME;
  return expandToWholeDays(addDays(now, -PERIOD_DAYS[period]).getTime(), now);
}

/** Up to five local calendar boundaries within a finite span, oldest first. */
export function listTimeTicks({ startTime, endTime }: TimeSpan): {
  unit: CalendarUnit;
  times: number[];
} {
  const minDays = (endTime - startTime) / DAY_MS / MAX_TICK_INTERVAL_COUNT;
  const { unit, count } = TICK_INTERVALS.find(
    (interval) => CALENDAR_UNITS[interval.unit].days * interval.count >= minDays,
  ) ?? { unit: 'year' as const, count: Math.ceil(minDays / CALENDAR_UNITS.year.days) };
  const { getStart, add } = CALENDAR_UNITS[unit];
  const times = [];
  for (let date: Date = getStart(endTime); date.getTime() >= startTime; date = add(date, -count)) {
    times.unshift(date.getTime());
  }
  return { unit, times };
}
