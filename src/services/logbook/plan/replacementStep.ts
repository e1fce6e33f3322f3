import { DILUTED_PARAMETERS } from '../../chemistry/dosing/adjustments';
import { type Replacement, solveReplacement } from '../../chemistry/dosing/replacement';
import { getFillValue, replaceWater } from '../../chemistry/model/replaceWater';
import { isInRange, type MeasuredParameter } from '../../chemistry/parameters';
import { MIN_ESTIMATED_EXCESS } from '../water/parameterStates';
import { MAX_SWIMMING_COPPER } from '../water/swimWarnings';
import { isSkipped } from './choices';
import { getMargin, getPlannedStatus } from './needs';
import { PLANNED_PH_RANGE } from './phLimit';
import { isAwaitingRetest, type PlanState } from './planState';
import { getPlannedSaltRise } from './saltSteps';
import type { ReplacementStep } from './steps';

/** Goals, as fractions of the way from the maximum to the ideal. A later one must save a round. */
const GOAL_FRACTIONS = [0.5, 0.3, 0.1];

/** Almost every product adds salt, so it needs more headroom. */
const SALT_GOAL_FRACTIONS = [1, 0.6];

function getPlannedRise(state: PlanState, parameter: MeasuredParameter): number {
  return parameter === 'salt' ? getPlannedSaltRise(state) : 0;
}

/** False for a slight excess that is only a side effect of other steps. */
function isClearlyHigh(state: PlanState, parameter: MeasuredParameter): boolean {
  const status = getPlannedStatus(state, parameter);
  if (!status || status === 'low') return false;
  if (status === 'high' && state.assessment.states[parameter].measured?.status === 'high')
    return true;
  const finalValue = (state.water.readings[parameter] ?? 0) + getPlannedRise(state, parameter);
  return finalValue > MIN_ESTIMATED_EXCESS * state.targets[parameter].max;
}

function isDilutionAdvised(state: PlanState, parameter: MeasuredParameter): boolean {
  // Moderate copper in ionized water is corrected at the ionizer.
  const isIonizerCopper = parameter === 'copper' && state.pool.sanitizer === 'ionized';
  return !isIonizerCopper || (state.water.readings.copper ?? 0) > MAX_SWIMMING_COPPER;
}

function canDilute(state: PlanState, parameter: MeasuredParameter): boolean {
  if (!isDilutionAdvised(state, parameter)) return false;
  if (isSkipped(state.choices, { kind: 'replacement', parameter, direction: 'down' })) return false;
  const fillValue = getFillValue(state.pool.fillWater, parameter);
  // Partial rounds approach the fill water's value but never reach it.
  const lowestValue = fillValue + (state.pool.kind === 'spa' ? 0 : 2 * getMargin(parameter));
  const isAboveFill = (state.water.readings[parameter] ?? 0) > fillValue + getMargin(parameter);
  return isAboveFill && lowestValue <= state.targets[parameter].max;
}

/** The parameters that replacing water has yet to lower, now or after a retest. */
export function listDilutionNeeds(state: PlanState): MeasuredParameter[] {
  return DILUTED_PARAMETERS.filter(
    (parameter) => isClearlyHigh(state, parameter) && canDilute(state, parameter),
  );
}

function solveShortestReplacement(
  state: PlanState,
  parameter: MeasuredParameter,
): Replacement | undefined {
  const { water, pool, targets } = state;
  const plannedRise = getPlannedRise(state, parameter);
  const { ideal, max } = targets[parameter];
  const lowestGoal = Math.max(ideal, getFillValue(pool.fillWater, parameter));
  const needsSaltHeadroom = parameter === 'salt' && isClearlyHigh(state, parameter);
  let shortest: Replacement | undefined;
  for (const fraction of needsSaltHeadroom ? SALT_GOAL_FRACTIONS : GOAL_FRACTIONS) {
    const goal = max - fraction * (max - lowestGoal) - plannedRise;
    const result = solveReplacement(water, pool, parameter, goal);
    if (result.kind !== 'replacement') continue;
    if (!shortest || result.roundCount < shortest.roundCount) shortest = result;
    if (shortest.roundCount === 1) break;
  }
  return shortest;
}

/** Fill water can take a pH that is still being corrected out of the safe range. */
function needsPhCorrectionFirst(state: PlanState, phAfter: number): boolean {
  const isBeingCorrected = isAwaitingRetest(state, 'ph') && getPlannedStatus(state, 'ph') !== 'ok';
  return isBeingCorrected && !isInRange(phAfter, PLANNED_PH_RANGE);
}

/** One round for whichever of `parameters` needs the most fresh water. */
export function planReplacement(
  state: PlanState,
  parameters: MeasuredParameter[],
): ReplacementStep | undefined {
  const [largest] = parameters
    .filter((parameter) => !isAwaitingRetest(state, parameter))
    .flatMap((parameter) => {
      const replacement = solveShortestReplacement(state, parameter);
      return replacement ? [{ parameter, ...replacement }] : [];
    })
    .sort((left, right) => right.totalPct - left.totalPct);
  if (!largest) return undefined;
  const waterAfter = replaceWater(state.water, state.pool.fillWater, largest.roundPct / 100);
  if (needsPhCorrectionFirst(state, waterAfter.readings.ph)) return undefined;
  return {
    kind: 'replacement',
    parameter: largest.parameter,
    direction: 'down',
    replacedPct: largest.roundPct,
    waterBefore: state.water,
    waterAfter,
  };
}

/** Removes a slight excess that the plan itself caused, once every other step has been retested. */
export function planFinalReplacement(state: PlanState): ReplacementStep | undefined {
  if (!state.isForecast || Object.keys(state.retestTimes).length > 0) return undefined;
  const parameters = DILUTED_PARAMETERS.filter(
    (parameter) => getPlannedStatus(state, parameter) === 'high' && canDilute(state, parameter),
  );
  return planReplacement(state, parameters);
}
