import { aerateWater } from '../../chemistry/model/aeration';
import { replaceWater } from '../../chemistry/model/replaceWater';
import type { Water } from '../../chemistry/model/water';
import { applyFreshDose } from '../../chemistry/products/applyProduct';
import { getRetestMinutes } from '../../chemistry/products/product';
import { getSanitizerParameter } from '../../chemistry/targets/presets';
import { MINUTE_MS } from '../time';
import { AERATION_RETEST_MS } from '../water/aerations';
import { REPLACEMENT_RETEST_MS } from '../water/treatments';
import { isNeeded } from './needs';
import {
  DECAY_RETEST_MS,
  FRESH_CHLORINE_MS,
  getTargetsAtExpectedCya,
  type PlanState,
} from './planState';
import { getEarliestAdditionTime, isPostponed } from './separation';
import type { DoseStep, Step } from './steps';

type RetestTimes = PlanState['retestTimes'];

function getStartTime(state: PlanState, step: Step): number {
  if (step.kind === 'dose') return getEarliestAdditionTime(state, step.product.hazardClass);
  // Draining stops the pump, so earlier doses must have mixed.
  return step.kind === 'replacement' ? getEarliestAdditionTime(state, 'neutral') : state.time;
}

function applyToFreshWater({ freshWater, water, pool }: PlanState, step: Step): Water {
  const addsChlorine = step.kind === 'dose' && step.product.freshEffect !== undefined;
  if (freshWater === water && !addsChlorine) return step.waterAfter;
  switch (step.kind) {
    case 'dose':
      return applyFreshDose(freshWater, step.product, step.dose.mgPerL);
    case 'replacement':
      return replaceWater(freshWater, pool.fillWater, step.replacedPct / 100);
    case 'aeration':
      return aerateWater(freshWater, step.waterAfter.readings.ph);
    case 'decay':
      return freshWater;
  }
}

/** Mirrors `findPendingRetest`: the product's main parameter, and any other that it corrects. */
function getDoseRetestTimes(state: PlanState, step: DoseStep, time: number): RetestTimes {
  const retestAt = time + getRetestMinutes(step.product, state.pool.kind) * MINUTE_MS;
  const retestTimes: RetestTimes = { [step.parameter]: retestAt };
  step.product.adjustments.forEach((adjustment, index) => {
    if (index === 0 || isNeeded(state, adjustment)) {
      const { parameter } = adjustment;
      retestTimes[parameter] = Math.max(retestAt, state.retestTimes[parameter] ?? retestAt);
    }
  });
  return retestTimes;
}

function getRetestTimesAfter(state: PlanState, step: Step, time: number): RetestTimes {
  const { retestTimes, pool } = state;
  switch (step.kind) {
    case 'dose':
      return { ...retestTimes, ...getDoseRetestTimes(state, step, time) };
    case 'aeration':
      return { ...retestTimes, aeration: time + AERATION_RETEST_MS[pool.kind] };
    case 'decay':
      return { ...retestTimes, decay: time + DECAY_RETEST_MS };
    case 'replacement': {
      const retestAt = time + REPLACEMENT_RETEST_MS[pool.kind];
      // A full drain invalidates every reading and every pending retest.
      return step.replacedPct === 100
        ? { replacement: retestAt, [getSanitizerParameter(pool.sanitizer)]: retestAt }
        : { ...retestTimes, replacement: retestAt };
    }
  }
}

/** The state just after `step`, which is taken as early as the separation rules allow. */
export function simulateStep(state: PlanState, step: Step): PlanState {
  const time = getStartTime(state, step);
  const nextState = {
    ...state,
    time,
    water: step.waterAfter,
    freshWater: applyToFreshWater(state, step),
    retestTimes: getRetestTimesAfter(state, step, time),
    hasWaitedForDecay: state.hasWaitedForDecay || step.kind === 'decay',
  };
  if (step.kind === 'dose') {
    nextState.lastAdditionTimes = { ...state.lastAdditionTimes, [step.product.hazardClass]: time };
    nextState.isFirstDose = { ...state.isFirstDose, [step.parameter]: false };
  }
  if (step.kind === 'replacement') {
    nextState.lastAdditionTimes = { ...state.lastAdditionTimes, neutral: time };
    if (state.isForecast) nextState.targets = getTargetsAtExpectedCya(nextState);
  }
  return nextState;
}

/** The state at the next retest, which confirms the prediction. Undefined if nothing awaits one. */
export function simulateRetest(state: PlanState): PlanState | undefined {
  const postponedTimes = (['calcium', 'base'] as const)
    .filter((hazardClass) => isPostponed(state, hazardClass))
    .map((hazardClass) => getEarliestAdditionTime(state, hazardClass));
  const { water, freshWater, lastAdditionTimes } = state;
  const consumptionTime =
    freshWater === water
      ? Infinity
      : (lastAdditionTimes.oxidizer ?? state.time) + FRESH_CHLORINE_MS;
  const eventTime = Math.min(
    ...Object.values(state.retestTimes),
    ...postponedTimes,
    consumptionTime,
  );
  if (eventTime === Infinity) return undefined;

  const time = Math.max(eventTime, state.time);
  const retestTimes = Object.fromEntries(
    Object.entries(state.retestTimes).filter(([, retestAt]) => retestAt > time),
  );
  const targets = 'cya' in retestTimes ? state.targets : getTargetsAtExpectedCya(state);
  return {
    ...state,
    time,
    isForecast: true,
    freshWater: time >= consumptionTime ? water : freshWater,
    targets,
    retestTimes,
  };
}
