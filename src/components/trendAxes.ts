import { type Axis, createLinearAxis } from '../../components/chart/axis';
import { isDerivedParameter } from '../services/chemistry/parameters';
import {
  convertToDisplayValue,
  convertToStoredValue,
  getDisplayDecimals,
} from '../services/chemistry/unitPreferences';
import type { Formatter } from '../services/i18n/formatter';
import {
  type CalendarUnit,
  listTimeTicks,
  type TimeSpan,
} from '../services/logbook/series/periods';
import type { Series } from '../services/logbook/series/series';
import { createTimestamp } from '../services/logbook/time';

/** Padding beyond the lowest and highest values, as a fraction of their span. */
const MARGIN_FRACTION = 0.05;

/**
 * Contains the readings and the band. Ticks are round in the user's unit and positioned in storage
 * units: the conversion is linear, so no reading needs converting.
 */
export function createValueAxis({ parameter, band, statistics }: Series, format: Formatter): Axis {
  const { units } = format;
  const toDisplay = (value: number): number => convertToDisplayValue(parameter, value, units);
  const toStored = (value: number): number => convertToStoredValue(parameter, value, units);
  const lowest = toDisplay(Math.min(statistics.lowest, ...band.map(({ min }) => min)));
  const highest = toDisplay(Math.max(statistics.highest, ...band.map(({ max }) => max)));
  const margin = (highest - lowest) * MARGIN_FRACTION;
  const lowerLimit = lowest < 0 || isDerivedParameter(parameter) ? -Infinity : 0;
  const axis = createLinearAxis(
    { min: Math.max(lowest - margin, lowerLimit), max: highest + margin },
    getDisplayDecimals(parameter, units),
    (value, decimals) => format.formatNumber(value, decimals, decimals),
  );
  return {
    min: toStored(axis.min),
    max: toStored(axis.max),
    ticks: axis.ticks.map(({ value, label }) => ({ value: toStored(value), label })),
  };
}

function formatTimeTick(time: number, unit: CalendarUnit, format: Formatter): string {
  if (unit === 'year') return String(new Date(time).getFullYear());
  const timestamp = createTimestamp(time);
  return unit === 'month' ? format.formatMonth(timestamp) : format.formatShortDate(timestamp);
}

export function createTimeAxis(span: TimeSpan, format: Formatter): Axis {
  const { unit, times } = listTimeTicks(span);
  return {
    min: span.startTime,
    max: span.endTime,
    ticks: times.map((value) => ({ value, label: formatTimeTick(value, unit, format) })),
  };
}
