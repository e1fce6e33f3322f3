import { trimFloatError } from '../../chemistry/units';
import { sliceByTime } from '../poolLog';
import type { WaterTest } from '../records/entries';
import { DAY_MS, getLocalTimeMs, HOUR_MS } from '../time';
import type { WaterHistory } from '../water/waterHistory';

export const MAX_OVERNIGHT_LOSS = 1;

/** Local hours from the midnight before the evening, so 26 is 02:00. Sunlight only adds loss. */
const EVENING_HOURS = { min: 17, max: 26 };
const MORNING_HOURS = { min: 28, max: 35 };
const MIN_NIGHT_MS = 6 * HOUR_MS;

/** Water with little chlorine loses little, whatever lives in it. */
const MIN_SHOCK_LEVEL_FRACTION = 0.75;

/** True when nothing that changes FC was added, or was still mixing, between the two times. */
function isUndisturbed({ treatments }: WaterHistory, startTime: number, endTime: number): boolean {
  return !treatments.some(
    (treatment) =>
      treatment.retestAt > startTime &&
      treatment.orderTime < endTime &&
      (treatment.kind === 'replacement' || treatment.product.effect.yields.fc !== undefined),
  );
}

/** When the morning test can be taken, or undefined if `test` cannot start an overnight test. */
export function getMorningWindow(
  { targets }: WaterHistory,
  test: WaterTest,
): { startTime: number; endTime: number } | undefined {
  const isAtShockLevel = (test.values.fc ?? 0) >= MIN_SHOCK_LEVEL_FRACTION * targets.fc.min;
  if (!isAtShockLevel || test.offScale?.fc) return undefined;
  const eveningStartMs = EVENING_HOURS.min * HOUR_MS;
  const sinceMidnightMs = eveningStartMs + ((getLocalTimeMs(test) - eveningStartMs) % DAY_MS);
  if (sinceMidnightMs > EVENING_HOURS.max * HOUR_MS) return undefined;
  const midnight = test.at - sinceMidnightMs;
  return {
    startTime: Math.max(midnight + MORNING_HOURS.min * HOUR_MS, test.at + MIN_NIGHT_MS),
    endTime: midnight + MORNING_HOURS.max * HOUR_MS,
  };
}

function measureLoss(
  history: WaterHistory,
  evening: WaterTest,
  morning: WaterTest,
): number | undefined {
  const morningWindow = getMorningWindow(history, evening);
  if (!morningWindow || morning.at < morningWindow.startTime || morning.at > morningWindow.endTime)
    return undefined;
  if (morning.offScale?.fc || !isUndisturbed(history, evening.at, morning.at)) return undefined;
  const loss = trimFloatError((evening.values.fc ?? 0) - (morning.values.fc ?? 0));
  // A gain beyond the kit's error means that a cell or feeder was running.
  return loss < -MAX_OVERNIGHT_LOSS ? undefined : Math.max(loss, 0);
}

/** The FC lost in the latest valid pair of evening and morning tests from `startTime` on. */
export function findOvernightLoss(history: WaterHistory, startTime: number): number | undefined {
  const tests = sliceByTime(
    history.log.tests,
    startTime,
    history.readings.fc?.at ?? history.now,
  ).filter(({ values }) => values.fc !== undefined);
  return tests
    .map((morning, index) => {
      const evening = tests[index - 1];
      return evening && measureLoss(history, evening, morning);
    })
    .findLast((loss) => loss !== undefined);
}
