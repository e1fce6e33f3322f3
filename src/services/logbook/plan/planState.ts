import type { Water } from '../../chemistry/model/water';
import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../chemistry/parameters';
import { applyDose, applyFreshDose } from '../../chemistry/products/applyProduct';
import type { HazardClass } from '../../chemistry/products/product';
import { getChlorineRange } from '../../chemistry/targets/chlorineLevels';
import { getSanitizerParameter } from '../../chemistry/targets/presets';
import type { Targets } from '../../chemistry/targets/resolveTargets';
import type { DoseSystem } from '../../chemistry/unitPreferences';
import type { PoolLog } from '../poolLog';
import type { ProductCatalog } from '../products/productCatalog';
import type { PlanChoices, StepPurpose } from '../records/planChoices';
import type { Pool } from '../records/pool';
import { DAY_MS } from '../time';
import type { WaterAssessment } from '../water/assessWater';
import { getReadingsAsOf } from '../water/timeline';
import { getPlanChoices } from './choices';
import type { CompletedStep } from './completedSteps';

export const FRESH_CHLORINE_MS = DAY_MS;
export const DECAY_RETEST_MS = DAY_MS;
const MAX_DECAY_INTERVAL_MS = 3 * DAY_MS;

export interface PlanInput {
  catalog: ProductCatalog;
  log: PoolLog;
  /** Of `catalog.pool` and `log` at `now`. */
  assessment: WaterAssessment;
  doseSystem: DoseSystem;
  now: number;
}

/** The planner's simulation, after zero or more steps. */
export interface PlanState extends Omit<PlanInput, 'log' | 'now'> {
  pool: Pool;
  choices: PlanChoices;
  time: number;
  /** True from the first simulated retest. */
  isForecast: boolean;
  /** With the added chlorine consumed. */
  water: Water;
  /** With none of the last day's chlorine consumed. */
  freshWater: Water;
  targets: Targets;
  /** The parameters and kinds of step that await a retest, with the earliest time for it. */
  retestTimes: Partial<Record<MeasuredParameter | Exclude<StepPurpose['kind'], 'dose'>, number>>;
  /** Fresh water counts as a neutral addition. */
  lastAdditionTimes: Partial<Record<HazardClass, number>>;
  isFirstDose: Partial<Record<MeasuredParameter, boolean>>;
  hasWaitedForDecay: boolean;
}

function getRetestTimes(
  { states }: WaterAssessment,
  completedSteps: CompletedStep[],
): PlanState['retestTimes'] {
  const retestTimes: PlanState['retestTimes'] = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const { pendingRetest } = states[parameter];
    if (pendingRetest) retestTimes[parameter] = pendingRetest.retestAt;
  }
  const ph = states.ph.measured;
  for (const { kind, orderTime, retestAt } of completedSteps) {
    if (kind === 'addition' || !ph || orderTime < ph.at) continue;
    // Aeration at a high pH is routine maintenance, not a correction.
    if (kind === 'replacement' || (states.ph.expected ?? ph).status !== 'high') {
      retestTimes[kind] = retestAt;
    }
  }
  return retestTimes;
}

/** True when sanitizer was at least as high in a test one to three days before the latest. */
function hasWaitedForDecay({ catalog, log, assessment }: PlanInput): boolean {
  const parameter = getSanitizerParameter(catalog.pool.sanitizer);
  const latest = assessment.states[parameter].measured;
  if (latest?.status !== 'high') return false;
  const earlier = getReadingsAsOf(log, latest.at - DECAY_RETEST_MS)[parameter];
  if (!earlier) return false;
  return earlier.value >= latest.value && latest.at - earlier.at <= MAX_DECAY_INTERVAL_MS;
}

/** Swaps the consumed effect of recently logged chlorine for its fresh effect. */
function createFreshWater({ assessment, now }: PlanInput, completedSteps: CompletedStep[]): Water {
  const startTime = Math.max(assessment.states.ph.measured?.at ?? now, now - FRESH_CHLORINE_MS);
  return completedSteps.reduce((water, step) => {
    if (step.kind !== 'addition' || !step.product.freshEffect || step.orderTime < startTime)
      return water;
    return applyFreshDose(applyDose(water, step.product, -step.mgPerL), step.product, step.mgPerL);
  }, assessment.expectedWater);
}

export function createPlanState(input: PlanInput, completedSteps: CompletedStep[]): PlanState {
  const { catalog, assessment, doseSystem, now } = input;
  const lastAdditionTimes: PlanState['lastAdditionTimes'] = {};
  for (const step of completedSteps) {
    if (step.kind === 'addition') lastAdditionTimes[step.product.hazardClass] = step.at;
    if (step.kind === 'replacement') lastAdditionTimes.neutral = step.at;
  }
  return {
    catalog,
    assessment,
    doseSystem,
    pool: { ...catalog.pool, fillWater: assessment.fillWater },
    choices: getPlanChoices(catalog.pool, assessment.latestTest?.id ?? ''),
    time: now,
    isForecast: false,
    water: assessment.expectedWater,
    freshWater: createFreshWater(input, completedSteps),
    targets: assessment.targets,
    retestTimes: getRetestTimes(assessment, completedSteps),
    lastAdditionTimes,
    isFirstDose: assessment.isFirstDose,
    hasWaitedForDecay: hasWaitedForDecay(input),
  };
}

/** The targets that a test of CYA would give, where the FC range follows it. */
export function getTargetsAtExpectedCya({ targets, water, pool }: PlanState): Targets {
  const { cya } = water.readings;
  const { source } = targets.fc;
  if (source.kind !== 'cya' || source.cya === cya) return targets;
  const range = getChlorineRange(cya, pool);
  return { ...targets, fc: { ...targets.fc, ...range, source: { kind: 'cya', cya } } };
}

export function isAwaitingRetest(state: PlanState, key: keyof PlanState['retestTimes']): boolean {
  return state.retestTimes[key] !== undefined;
}

/** A bromine pool's targets ignore a clean-up. */
export function isCleanupRunning({ targets }: PlanState): boolean {
  return targets.cya.source.kind === 'cleanup';
}
