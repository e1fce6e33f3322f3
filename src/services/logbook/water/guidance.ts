import { isDilutedParameter } from '../../chemistry/dosing/adjustments';
import { SAFE_PH_RANGE } from '../../chemistry/dosing/doseLimit';
import { getFillValue } from '../../chemistry/model/replaceWater';
import { ADJUSTABLE_INDEX_INPUTS } from '../../chemistry/model/saturationIndex';
import {
  isDerivedParameter,
  type MeasuredParameter,
  type Parameter,
} from '../../chemistry/parameters';
import { MAX_MANAGEABLE_CYA } from '../../chemistry/targets/chlorineLevels';
import {
  getSanitizerParameter,
  hasCementSurface,
  isAdvisedParameter,
  isOutdoorPool,
} from '../../chemistry/targets/presets';
import type { Pool } from '../records/pool';
import { type Guidance, GUIDANCE_CATEGORIES, type GuidanceKind } from './guidanceKinds';
import {
  getCurrentValue,
  isInconclusive,
  type ParameterState,
  type ParameterStates,
} from './parameterStates';
import { MAX_SWIMMING_COPPER } from './swimWarnings';
import { isTotalBelowFree } from './testValues';
import { getComparableValue } from './timeline';

interface GuidanceContext {
  pool: Pool;
  states: ParameterStates;
  isPhUnreliable: boolean;
}

/** Most urgent first. */
// prettier-ignore
const PARAMETER_PRIORITY: readonly Parameter[] = [
  'fc', 'bromine', 'ph', 'cc', 'ta', 'cya', 'ch', 'salt', 'temperature', 'copper', 'turbidity',
  'csi', 'lsi', 'borate', 'phosphate', 'tds', 'nitrate', 'tc', 'orp',
];

const CATEGORY_PRIORITY = ['action', 'retest', 'information'] as const;
const RAISED_PARAMETERS: readonly Parameter[] = [
  'fc',
  'bromine',
  'ph',
  'ta',
  'ch',
  'cya',
  'salt',
  'borate',
];

/** Below this pH, one pH step precedes the sanitizer. */
const URGENT_PH = SAFE_PH_RANGE.min;

/** One drop of a titration kit, in ppm. */
const MIN_DETECTABLE_FC = 0.2;

/** The water is never reported as in range without a fresh value of these. */
export function isEssentialParameter(parameter: Parameter, pool: Pool): boolean {
  return parameter === 'ph' || parameter === getSanitizerParameter(pool.sanitizer);
}

function getLowGuidance(parameter: Parameter, { pool }: GuidanceContext): GuidanceKind {
  if (parameter === 'copper' && pool.sanitizer === 'ionized') return 'adjustIonizer';
  return RAISED_PARAMETERS.includes(parameter) ? 'raise' : 'noTreatment';
}

function getDilutionGuidance(
  parameter: MeasuredParameter,
  { pool, states }: GuidanceContext,
): GuidanceKind {
  return getFillValue(pool.fillWater, parameter) > states[parameter].target.max
    ? 'fillWaterTooHigh'
    : 'replaceWater';
}

function getHighGuidance(
  parameter: Parameter,
  value: number,
  context: GuidanceContext,
): GuidanceKind {
  const { pool, states } = context;
  if (pool.cleanup && (parameter === 'fc' || parameter === 'cc')) return 'cleanupRunning';
  switch (parameter) {
    case 'fc':
    case 'bromine':
      return isOutdoorPool(pool) ? 'waitForSun' : 'waitForDecay';
    case 'cc':
      return (states.cya.measured?.value ?? 0) > MAX_MANAGEABLE_CYA
        ? 'replaceWaterBeforeShock'
        : 'shock';
    case 'copper':
      return pool.sanitizer === 'ionized' && value <= MAX_SWIMMING_COPPER
        ? 'adjustIonizer'
        : getDilutionGuidance(parameter, context);
    case 'temperature':
      return 'coolWater';
    case 'turbidity':
      return 'filterWater';
    case 'orp':
      return 'noTreatment';
    default:
      return isDilutedParameter(parameter) ? getDilutionGuidance(parameter, context) : 'lower';
  }
}

/** FC cannot exceed total chlorine, so a later, low total outdates an FC that was not low. */
function isFcOutdated({ fc, tc }: ParameterStates): boolean {
  if (!fc.measured || !tc.measured || fc.measured.status === 'low') return false;
  return tc.measured.at > fc.measured.at && tc.measured.value < fc.target.min;
}

function getReadingGuidance(
  state: ParameterState,
  context: GuidanceContext,
): GuidanceKind | undefined {
  const { parameter, measured, expected, pendingRetest } = state;
  if (pendingRetest) return 'retestAfterDose';
  if (!measured) return isEssentialParameter(parameter, context.pool) ? 'testMissing' : undefined;
  if (measured.isStale) return 'retestStale';
  if (parameter === 'fc' && isFcOutdated(context.states)) return 'retestStale';
  if (parameter === 'ph' && context.isPhUnreliable) return 'phUnreliable';
  if (isInconclusive(measured)) return 'retestOffScale';

  const { value, status } = expected ?? measured;
  if (status === 'low') return getLowGuidance(parameter, context);
  if (status === 'high') return getHighGuidance(parameter, value, context);
  return measured.status === 'ok' ? undefined : 'retestAfterSideEffect';
}

function getTotalChlorineGuidance({ measured }: ParameterState): GuidanceKind | undefined {
  if (!measured || measured.isStale) return undefined;
  if (isTotalBelowFree(measured.test.values)) return 'checkTest';
  return measured.status === 'ok' ? undefined : 'followsChlorine';
}

function getIndexGuidance(
  { parameter, measured, expected }: ParameterState,
  context: GuidanceContext,
): GuidanceKind | undefined {
  const { pool, states } = context;
  if (!measured || measured.status === 'ok') return undefined;
  if (measured.status === 'low' && !hasCementSurface(pool)) return 'harmlessLowIndex';
  const hasInputGuidance = ADJUSTABLE_INDEX_INPUTS.some((input) =>
    getReadingGuidance(states[input], context),
  );
  if (measured.isStale || hasInputGuidance || expected?.status === 'ok') return 'followsBalance';
  const hasCsi = states.csi.target.enabled && states.csi.measured !== undefined;
  return parameter === 'lsi' && hasCsi ? 'followsCsi' : 'rebalance';
}

function getGuidanceKind(
  state: ParameterState,
  context: GuidanceContext,
): GuidanceKind | undefined {
  const { parameter, target } = state;
  if (!target.enabled || !isAdvisedParameter(parameter, context.pool.sanitizer)) return undefined;
  if (isDerivedParameter(parameter)) return getIndexGuidance(state, context);
  return parameter === 'tc' ? getTotalChlorineGuidance(state) : getReadingGuidance(state, context);
}

function getRank({ parameter, kind, category }: Guidance, states: ParameterStates): number {
  const isUrgentPh =
    parameter === 'ph' &&
    kind === 'raise' &&
    (getCurrentValue(states.ph)?.value ?? URGENT_PH) < URGENT_PH;
  if (isUrgentPh) return -1;
  return (
    CATEGORY_PRIORITY.indexOf(category) * PARAMETER_PRIORITY.length +
    PARAMETER_PRIORITY.indexOf(parameter)
  );
}

/** At most one item for each enabled parameter, most urgent first. */
export function listGuidance(context: GuidanceContext): Guidance[] {
  const { states } = context;
  return PARAMETER_PRIORITY.flatMap((parameter) => {
    const kind = getGuidanceKind(states[parameter], context);
    return kind ? [{ parameter, kind, category: GUIDANCE_CATEGORIES[kind] }] : [];
  }).sort((left, right) => getRank(left, states) - getRank(right, states));
}

/** True when a chlorinated pool was last measured with no FC, and no clean-up is running. */
export function isAlgaeLikely(pool: Pool, { fc: { measured, target } }: ParameterStates): boolean {
  if (pool.cleanup || !target.enabled || !isAdvisedParameter('fc', pool.sanitizer)) return false;
  return (
    measured !== undefined && !measured.isStale && getComparableValue(measured) < MIN_DETECTABLE_FC
  );
}
