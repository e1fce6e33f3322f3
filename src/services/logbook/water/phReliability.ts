import { MAX_SANITIZER_FOR_PH_TEST } from '../../chemistry/dosing/phTestValidity';
import { getSanitizerParameter } from '../../chemistry/targets/presets';
import { DAY_MS } from '../time';
import { getComparableValue, getReadingsAsOf } from './timeline';
import type { WaterHistory } from './waterHistory';

/** True when sanitizer was too high in the latest pH test, or last measured so in the day before. */
export function isPhUnreliable({ pool, log, readings: { ph } }: WaterHistory): boolean {
  if (!ph) return false;
  const { fc, tc, bromine } = getReadingsAsOf(log, ph.at);
  const isBromine = pool.sanitizer === 'bromine';
  const sanitizer = (isBromine ? [bromine] : [fc, tc]).find(
    (reading) => reading && ph.at - reading.at <= DAY_MS,
  );
  const limit = MAX_SANITIZER_FOR_PH_TEST[getSanitizerParameter(pool.sanitizer)];
  return sanitizer !== undefined && getComparableValue(sanitizer) > limit;
}
