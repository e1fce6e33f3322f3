import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type NumberRange,
} from '../../chemistry/parameters';
import { getStatus } from '../../chemistry/targets/targetRange';
import { roundToDecimals } from '../../chemistry/units';
import { MINUTE_MS } from '../time';
import { estimateMinSanitizer, SANITIZER_PARAMETERS } from './expectedValues';
import type { ParameterState, ParameterStates } from './parameterStates';
import { type DatedReading, getComparableValue, isTotalChlorineNewer } from './timeline';
import type { WaterHistory } from './waterHistory';

const LEVELS = ['doNotSwim', 'caution'] as const;
type Level = (typeof LEVELS)[number];

interface LimitWarning {
  level: Level;
  kind: 'low' | 'high';
  parameter: MeasuredParameter;
  /** In storage units, as is `limit`. */
  value: number;
  limit: number;
  basis: 'measured' | 'expected' | 'stale';
}

export type SwimWarning =
  | LimitWarning
  | { level: 'doNotSwim'; kind: 'lowChlorineForCya' | 'cleanup' }
  | { level: 'doNotSwim'; kind: 'doseMixing'; until: number };

type Limits = Partial<Record<Level, Partial<NumberRange>>>;
type LimitTable = Partial<Record<MeasuredParameter, Limits>>;

export const MAX_SWIMMING_COPPER = 1;
export const MAX_BATHING_CELSIUS = 40;
const MAX_CYA_PER_FC = 45;
const MIN_STABILIZING_CYA = 20;

const COMMON_LIMITS: LimitTable = {
  ph: { doNotSwim: { min: 6.8, max: 8.2 }, caution: { min: 7, max: 8 } },
  temperature: { doNotSwim: { max: MAX_BATHING_CELSIUS } },
  turbidity: { doNotSwim: { max: 5 } },
  copper: { doNotSwim: { max: MAX_SWIMMING_COPPER } },
};

/** An excess of these remains until it is treated. Any other excess passes within days. */
const PERSISTENT_PARAMETERS: readonly MeasuredParameter[] = ['ph', 'cya', 'copper'];

function getSanitizerLimits({ pool, readings, targets }: WaterHistory): LimitTable {
  const isSpa = pool.kind === 'spa';
  if (pool.sanitizer === 'bromine')
    return { bromine: { doNotSwim: { min: isSpa ? 3 : 2, max: 8 } } };
  const isStabilized = (readings.cya?.value ?? targets.cya.ideal) >= MIN_STABILIZING_CYA;
  const chlorineLimits = {
    doNotSwim: { min: isSpa ? 3 : 1, max: 10 },
    caution: isStabilized ? {} : { max: 5 },
  };
  const isTotalNewer = isTotalChlorineNewer(readings);
  return {
    fc: readings.fc || !isTotalNewer ? chlorineLimits : undefined,
    tc: isTotalNewer ? chlorineLimits : undefined,
    cc: { doNotSwim: { max: 3 }, caution: { max: 1 } },
    cya: { caution: { max: 150 } },
  };
}

function checkLimits(
  parameter: MeasuredParameter,
  reading: Pick<DatedReading, 'value' | 'offScale'>,
  limits: Limits,
  basis: LimitWarning['basis'],
): LimitWarning | undefined {
  for (const level of LEVELS) {
    const { min = -Infinity, max = Infinity } = limits[level] ?? {};
    const kind = getStatus(parameter, getComparableValue(reading), { min, max });
    if (kind === 'ok') continue;
    return {
      level,
      kind,
      parameter,
      value: reading.value,
      limit: kind === 'low' ? min : max,
      basis,
    };
  }
  return undefined;
}

function checkMeasuredValue(
  parameter: MeasuredParameter,
  { measured }: ParameterState,
  limits: Limits,
): LimitWarning | undefined {
  const warning = measured && checkLimits(parameter, measured, limits, 'measured');
  if (!warning || !measured.isStale) return warning;
  const isPersistent = warning.kind === 'low' || PERSISTENT_PARAMETERS.includes(parameter);
  return isPersistent ? { ...warning, level: 'caution', basis: 'stale' } : undefined;
}

function checkExpectedValue(
  history: WaterHistory,
  parameter: MeasuredParameter,
  { measured, expected }: ParameterState,
  limits: Limits,
): LimitWarning | undefined {
  if (SANITIZER_PARAMETERS.includes(parameter)) {
    const value = roundToDecimals(estimateMinSanitizer(history, parameter), 1);
    const warning = checkLimits(parameter, { value }, limits, 'expected');
    return warning?.kind === 'high' ? warning : undefined;
  }
  return expected && !measured?.isStale
    ? checkLimits(parameter, expected, limits, 'expected')
    : undefined;
}

function hasLowChlorineForCya({ fc, cya }: ParameterStates): boolean {
  if (!fc.measured || fc.measured.isStale || !cya.measured) return false;
  return getComparableValue(cya.measured) > MAX_CYA_PER_FC * fc.measured.value;
}

function getMixingEndTime({ treatments }: WaterHistory): number {
  return treatments.reduce((endTime, treatment) => {
    const waitMinutes = treatment.kind === 'addition' ? treatment.product.swimWaitMinutes : 0;
    return waitMinutes > 0 ? Math.max(endTime, treatment.at + waitMinutes * MINUTE_MS) : endTime;
  }, -Infinity);
}

function sortByLevel<T extends SwimWarning>(warnings: (T | undefined)[]): T[] {
  return LEVELS.flatMap((level) =>
    warnings.filter((warning): warning is T => warning?.level === level),
  );
}

/**
 * Do-not-swim warnings, then cautions, regardless of the pool's targets. An estimate can raise a
 * warning, but only a test clears one. An empty list does not mean that the water is safe.
 */
export function listSwimWarnings(history: WaterHistory, states: ParameterStates): SwimWarning[] {
  const limitTable = { ...COMMON_LIMITS, ...getSanitizerLimits(history) };
  const limitWarnings = MEASURED_PARAMETERS.flatMap((parameter) => {
    const limits = limitTable[parameter];
    if (!limits) return [];
    return sortByLevel([
      checkMeasuredValue(parameter, states[parameter], limits),
      checkExpectedValue(history, parameter, states[parameter], limits),
    ]).slice(0, 1);
  });

  const warnings: SwimWarning[] = [...limitWarnings];
  if (history.pool.sanitizer !== 'bromine') {
    const hasLowFc = limitWarnings.some(
      ({ parameter, kind }) => parameter === 'fc' && kind === 'low',
    );
    if (!hasLowFc && hasLowChlorineForCya(states))
      warnings.push({ level: 'doNotSwim', kind: 'lowChlorineForCya' });
    if (history.pool.cleanup) warnings.push({ level: 'doNotSwim', kind: 'cleanup' });
  }
  const until = getMixingEndTime(history);
  if (until > history.now) warnings.push({ level: 'doNotSwim', kind: 'doseMixing', until });
  return sortByLevel(warnings);
}
