import { clampToRange } from '../../chemistry/parameters';
import { convertUnit, trimFloatError } from '../../chemistry/units';
import { type MaintenanceItem, REPLACE_WATER_ID } from '../maintenanceItems';
import type { PoolLog } from '../poolLog';
import type { MaintenanceEvent } from '../records/entries';
import type { Pool } from '../records/pool';
import { countDaysBetween } from '../time';
import { getLastDrainTime } from '../water/timeline';

export interface ScheduledItem extends MaintenanceItem {
  intervalDays: number;
  /** In local calendar days. Negative when overdue. */
  daysUntilDue: number;
}

export interface WaterChange {
  intervalDays: number;
  daysUntilDue: number;
  /** False when no full drain is logged, so that the count starts at the spa's creation. */
  isFillLogged: boolean;
}

const GALLONS_PER_BATHER_DAY = 3;
const WATER_CHANGE_DAYS_RANGE = { min: 1, max: 120 };

const lastEventCaches = new WeakMap<readonly MaintenanceEvent[], Map<string, MaintenanceEvent>>();

function findLastEvent(
  { maintenanceEvents }: PoolLog,
  itemId: string,
): MaintenanceEvent | undefined {
  let lastEvents = lastEventCaches.get(maintenanceEvents);
  if (!lastEvents) {
    lastEvents = new Map();
    for (const event of maintenanceEvents) {
      for (const item of event.items) lastEvents.set(item.itemId, event);
    }
    lastEventCaches.set(maintenanceEvents, lastEvents);
  }
  return lastEvents.get(itemId);
}

/** A spa's water change follows its bather load instead of a fixed interval. */
export function isSchedulable({ itemId }: MaintenanceItem, pool: Pool): boolean {
  return pool.kind !== 'spa' || itemId !== REPLACE_WATER_ID;
}

/** Those of `items` that the user gave an interval, soonest first. */
export function listScheduledItems(
  pool: Pool,
  log: PoolLog,
  items: readonly MaintenanceItem[],
  now: number,
): ScheduledItem[] {
  return items
    .flatMap((item) => {
      const schedule = pool.reminders.maintenance[item.itemId];
      if (!schedule || !isSchedulable(item, pool)) return [];
      const { intervalDays, startedAt } = schedule;
      const lastDoneAt = findLastEvent(log, item.itemId)?.at ?? startedAt;
      return {
        ...item,
        intervalDays,
        daysUntilDue: intervalDays - countDaysBetween(lastDoneAt, now),
      };
    })
    .sort((left, right) => left.daysUntilDue - right.daysUntilDue);
}

/** The industry formula: US gallons / 3 / bathers per day. */
function computeWaterChangeDays(volumeLitres: number, bathersPerDay: number): number {
  const days = convertUnit(volumeLitres, 'L', 'gal') / GALLONS_PER_BATHER_DAY / bathersPerDay;
  return clampToRange(Math.floor(trimFloatError(days)), WATER_CHANGE_DAYS_RANGE);
}

/** Undefined unless `pool` is a spa. */
export function getWaterChange(pool: Pool, log: PoolLog, now: number): WaterChange | undefined {
  if (pool.kind !== 'spa') return undefined;
  const intervalDays = computeWaterChangeDays(pool.volumeLitres, pool.reminders.bathersPerDay);
  const drainTime = getLastDrainTime(log, now);
  const isFillLogged = Number.isFinite(drainTime);
  const ageDays = countDaysBetween(isFillLogged ? drainTime : pool.createdAt, now);
  return { intervalDays, daysUntilDue: intervalDays - ageDays, isFillLogged };
}
