import type { Domain } from './geometry';

export interface Tick {
  value: number;
  label: string;
}

export interface Axis extends Domain {
  /** In ascending order. */
  ticks: readonly Tick[];
}

const MAX_INTERVAL_COUNT = 6;
const STEP_MULTIPLIERS = [1, 2, 5];

function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return multiplier * magnitude;
}

/**
 * An axis with round ticks that contains `min` and `max`. Ticks have at most `maxDecimals`, and
 * `formatTick` receives the decimal count of the step.
 */
export function createLinearAxis(
  { min, max }: Domain,
  maxDecimals: number,
  formatTick: (value: number, decimals: number) => string,
): Axis {
  const step = getRoundStep(Math.max((max - min) / MAX_INTERVAL_COUNT, 10 ** -maxDecimals));
  const decimals = Math.max(-Math.floor(Math.log10(step)), 0);
  const firstIndex = Math.floor(min / step);
  const intervalCount = Math.max(Math.ceil(max / step) - firstIndex, 1);
  const getTickValue = (index: number): number =>
    Number(((firstIndex + index) * step).toFixed(decimals));
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const value = getTickValue(index);
    return { value, label: formatTick(value, decimals) };
  });
  return { min: getTickValue(0), max: getTickValue(intervalCount), ticks };
}
