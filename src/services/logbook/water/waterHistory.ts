import type { MeasuredParameter } from '../../chemistry/parameters';
import { resolveTargets, type Targets } from '../../chemistry/targets/resolveTargets';
import { findLatestEntry, type PoolLog } from '../poolLog';
import { createProductCatalog } from '../products/productCatalog';
import type { CustomChemical } from '../records/customChemical';
import type { WaterTest } from '../records/entries';
import type { Pool } from '../records/pool';
import { MINUTE_MS } from '../time';
import { getMeasuredFillWater } from './measuredFillWater';
import { type DatedReadings, getOldestFreshTime, getReadingsAsOf } from './timeline';
import { listRecentTreatments, type Treatment } from './treatments';

export interface WaterInput {
  pool: Pool;
  log: PoolLog;
  customChemicals: readonly CustomChemical[];
  now: number;
}

/** The part of a log that determines the water at `now`. */
export interface WaterHistory extends Omit<WaterInput, 'customChemicals'> {
  latestTest: WaterTest | undefined;
  readings: DatedReadings;
  targets: Targets;
  treatments: Treatment[];
}

/** A screen's `now` can lag behind the time of an entry that was just saved. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export function createWaterHistory({ pool, log, customChemicals, now }: WaterInput): WaterHistory {
  const endTime = now + CLOCK_TOLERANCE_MS;
  const readings = getReadingsAsOf(log, endTime);
  const catalog = createProductCatalog(pool, customChemicals);
  const fillWater = { ...getMeasuredFillWater(catalog, log, endTime), ...pool.fillWater };
  return {
    pool: { ...pool, fillWater },
    log,
    now,
    latestTest: findLatestEntry(log.tests, endTime),
    readings,
    targets: resolveTargets(pool, readings.cya?.value),
    treatments: listRecentTreatments(catalog, log, endTime),
  };
}

/** Omits a treatment once every `parameter` reading from before its retest time is stale. */
export function listUnexpiredTreatments(
  { treatments, now }: WaterHistory,
  parameter: MeasuredParameter,
): Treatment[] {
  const oldestFreshTime = getOldestFreshTime(parameter, now);
  return treatments.filter(({ retestAt }) => retestAt >= oldestFreshTime);
}
