import { isOutdoorPool } from '../../chemistry/targets/presets';
import { DAY_MS, getLocalTimeMs, HOUR_MS } from '../time';
import type { WaterHistory } from '../water/waterHistory';
import { type ChlorineSupply, getChlorineSupply } from './chlorineSupply';

export interface DecayModel extends ChlorineSupply {
  isOutdoor: boolean;
  utcOffsetMinutes: number;
}

/** A span with a constant feed, which starts with its `doses`. */
export interface Segment {
  doses: ChlorineSupply['doses'];
  fcPerDay: number;
  exposureDays: number;
}

/** Sunlight takes a fraction of FC. Other demand is constant, and equals this much more FC. */
const BASE_DEMAND_FC = 2;

/** Outdoors loss varies by this fraction of its mean, and is lowest at MIN_EXPOSURE_TIME_MS. */
const DAYLIGHT_AMPLITUDE = 0.8;
const MIN_EXPOSURE_TIME_MS = HOUR_MS;

export function createDecayModel(history: WaterHistory): DecayModel {
  return {
    ...getChlorineSupply(history),
    isOutdoor: isOutdoorPool(history.pool),
    utcOffsetMinutes: history.latestTest?.utcOffsetMinutes ?? 0,
  };
}

/** The ppm lost per day while FC is held at `fc`. */
export function computeDailyLoss(decayRate: number, fc: number): number {
  return decayRate * (fc + BASE_DEMAND_FC);
}

/** A time scale that runs faster by day than by night, and advances by 1 in 24 hours. */
function getExposureDays({ isOutdoor, utcOffsetMinutes }: DecayModel, at: number): number {
  const days = (getLocalTimeMs({ at, utcOffsetMinutes }) - MIN_EXPOSURE_TIME_MS) / DAY_MS;
  if (!isOutdoor) return days;
  return days - (DAYLIGHT_AMPLITUDE * Math.sin(2 * Math.PI * days)) / (2 * Math.PI);
}

/** Splits a span at each dose and each change of feed. A dose at `endTime` is excluded. */
export function listSegments(model: DecayModel, startTime: number, endTime: number): Segment[] {
  const isInSpan = (time: number): boolean => time >= startTime && time < endTime;
  const doses = model.doses.filter(({ at }) => isInSpan(at));
  const changeTimes = [
    startTime,
    ...doses.map(({ at }) => at),
    ...model.feeds.flatMap((feed) => [feed.startTime, feed.endTime]),
  ];
  const times = [...new Set(changeTimes.filter(isInSpan))].sort((left, right) => left - right);
  return times.map((time, index) => ({
    doses: doses.filter(({ at }) => at === time),
    fcPerDay: model.feeds
      .filter((feed) => feed.startTime <= time && time < feed.endTime)
      .reduce((sum, feed) => sum + feed.fcPerDay, 0),
    exposureDays:
      getExposureDays(model, times[index + 1] ?? endTime) - getExposureDays(model, time),
  }));
}

/** Solves dFC/dt = fcPerDay - decayRate * (FC + BASE_DEMAND_FC). `decayRate` must be positive. */
export function simulateDecay(
  startFc: number,
  segments: Segment[],
  decayRate: number,
): { fc: number; lostFc: number } {
  let fc = startFc;
  let lostFc = 0;
  for (const { doses, fcPerDay, exposureDays } of segments) {
    for (const dose of doses) fc = Math.max(fc * dose.keptFraction + dose.addedFc, 0);
    const steadyFc = fcPerDay / decayRate - BASE_DEMAND_FC;
    const endFc = Math.max(steadyFc + (fc - steadyFc) * Math.exp(-decayRate * exposureDays), 0);
    lostFc += fc + fcPerDay * exposureDays - endFc;
    fc = endFc;
  }
  return { fc, lostFc };
}
