import { MAX_SANITIZER_FOR_PH_TEST } from '../../chemistry/dosing/phTestValidity';
import { getSanitizerParameter } from '../../chemistry/targets/presets';
import { estimateMinSanitizer } from './expectedValues';
import { getComparableValue, getReadingsAsOf, isStale, isTotalChlorineNewer } from './timeline';
import type { WaterHistory } from './waterHistory';

/**
 * True when sanitizer was too high for the latest pH test. If that test has no sanitizer reading,
 * the last fresh one and the doses logged since decide.
 */
export function isPhUnreliable(history: WaterHistory): boolean {
  const { ph } = history.readings;
  if (!ph) return false;
  const readings = getReadingsAsOf(history.log, ph.at);
  const sanitizer = getSanitizerParameter(history.pool.sanitizer);
  const limit = MAX_SANITIZER_FOR_PH_TEST[sanitizer];
  const parameter = sanitizer === 'fc' && isTotalChlorineNewer(readings) ? 'tc' : sanitizer;
  const reading = readings[parameter];
  if (reading && !isStale(parameter, reading.at, ph.at) && getComparableValue(reading) > limit) {
    return true;
  }
  if (reading?.at === ph.at) return false;

  const treatments = history.treatments.filter(({ orderTime }) => orderTime < ph.at);
  return estimateMinSanitizer({ ...history, readings, treatments, now: ph.at }, parameter) > limit;
}
