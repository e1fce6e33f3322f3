import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Parameter,
  PARAMETER_DEFINITIONS,
  type Readings,
} from '../../chemistry/parameters';
import type { OffScaleSide } from '../../chemistry/testKits';
import { findIndexAfter, findLatestEntry, type PoolLog } from '../poolLog';
import type { Entry, MaintenanceEvent, WaterTest } from '../records/entries';
import { DAY_MS, floorToMinute, MINUTE_MS, type Timestamp } from '../time';
import { findLatestTests } from './latestTests';
import { deriveTestValues } from './testValues';

/** A value in storage units, with the time of the test that measured it. */
export interface DatedReading extends Timestamp {
  value: number;
  test: WaterTest;
  /** Set when the value is the end of the kit's scale. */
  offScale?: OffScaleSide;
}

export type DatedReadings = Partial<Record<MeasuredParameter, DatedReading>>;

const OFF_SCALE_MARGIN = 1e-6;

const drainsByEvents = new WeakMap<readonly MaintenanceEvent[], MaintenanceEvent[]>();

function listFullDrains({ maintenanceEvents }: PoolLog): MaintenanceEvent[] {
  let drains = drainsByEvents.get(maintenanceEvents);
  if (!drains) {
    drains = maintenanceEvents.filter((event) => event.replacedPct === 100);
    drainsByEvents.set(maintenanceEvents, drains);
  }
  return drains;
}

/**
 * Tests up to and including the returned time precede the addition or replacement. The date picker
 * has no seconds, so an entry that was saved later is ordered at the end of its minute.
 */
export function getOrderTime({ at, updatedAt }: Pick<Entry, 'at' | 'updatedAt'>): number {
  const minuteEnd = floorToMinute(at) + MINUTE_MS - 1;
  return Math.max(at, Math.min(updatedAt, minuteEnd));
}

/** The order time of the last full drain up to `time`, or -Infinity if there is none. */
export function getLastDrainTime(log: PoolLog, time: number): number {
  const drain = findLatestEntry(listFullDrains(log), time);
  return drain ? getOrderTime(drain) : -Infinity;
}

/** The latest values among the first `testCount` tests, without those up to `drainTime`. */
export function collectReadings(log: PoolLog, testCount: number, drainTime: number): DatedReadings {
  const latestTests = findLatestTests(log.tests, testCount);
  const readings: DatedReadings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const test = latestTests[parameter];
    const value = test && deriveTestValues(test.values)[parameter];
    if (!test || value === undefined || test.at <= drainTime) continue;
    const { at, utcOffsetMinutes, offScale } = test;
    readings[parameter] = { value, at, utcOffsetMinutes, test, offScale: offScale?.[parameter] };
  }
  return readings;
}

/** The latest value of each parameter up to `time`. A full drain invalidates earlier values. */
export function getReadingsAsOf(log: PoolLog, time: number): DatedReadings {
  return collectReadings(log, findIndexAfter(log.tests, time), getLastDrainTime(log, time));
}

export function getReadingValues(readings: DatedReadings): Readings {
  const values: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const reading = readings[parameter];
    if (reading) values[parameter] = reading.value;
  }
  return values;
}

/** An OTO kit measures only total chlorine, which then substitutes for FC. */
export function isTotalChlorineNewer({ fc, tc }: DatedReadings): boolean {
  return (tc?.at ?? -Infinity) > (fc?.at ?? -Infinity);
}

export function getOldestFreshTime(parameter: Parameter, now: number): number {
  return now - PARAMETER_DEFINITIONS[parameter].maxAgeDays * DAY_MS;
}

export function isStale(parameter: Parameter, measuredAt: number, now: number): boolean {
  return measuredAt < getOldestFreshTime(parameter, now);
}

/** The value to compare with a limit: "8.2 or beyond" exceeds a limit of 8.2. */
export function getComparableValue({
  value,
  offScale,
}: Pick<DatedReading, 'value' | 'offScale'>): number {
  if (offScale === 'above') return value + OFF_SCALE_MARGIN;
  return offScale === 'below' && value !== 0 ? value - OFF_SCALE_MARGIN : value;
}
