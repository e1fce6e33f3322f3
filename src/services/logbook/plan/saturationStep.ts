import { isInRange } from '../../chemistry/parameters';
import { planDose } from './doseStep';
import { getPlannedStatus, hasKitHeadroom, isPlannable } from './needs';
import { getCsiCorrection, getPhGoal, getPlannedCsi } from './phGoal';
import { planPhRise } from './phSteps';
import { isAwaitingRetest, type PlanState } from './planState';
import { getSaltHeadroom, SALT_PER_CORRECTION } from './saltSteps';
import type { Step } from './steps';

const CSI_INPUTS = ['ph', 'ta', 'ch', 'cya', 'salt'] as const;

/** About one step of a drop kit: a retest could not confirm a smaller change. */
const MIN_CHANGES = { ph: 0.15, ta: 10, ch: 25 };

/** After a smaller rise from 7.2, a strip reads either 7.2 again or 7.8, which can be high. */
const MIN_STRIP_PH_CHANGE = 0.4;

function planPhShift(state: PlanState, correction: number): Step | undefined {
  const goal = getPhGoal(state);
  const change = (goal - state.water.readings.ph) * Math.sign(correction);
  const minChange = state.pool.testEntry.method === 'strip' ? MIN_STRIP_PH_CHANGE : MIN_CHANGES.ph;
  if (change < minChange) return undefined;
  return correction > 0
    ? planPhRise(state, goal)
    : planDose(state, { parameter: 'ph', direction: 'down' }, goal);
}

/** Goes no further than halfway from the ideal to the maximum. */
function planMineralRise(
  state: PlanState,
  parameter: 'ta' | 'ch',
  correction: number,
): Step | undefined {
  const value = state.water.readings[parameter];
  const { ideal, max } = state.targets[parameter];
  const goal = Math.min(value * 10 ** correction, (ideal + max) / 2);
  if (goal - value < MIN_CHANGES[parameter] || !hasKitHeadroom(state, parameter)) return undefined;
  if (parameter === 'ch' && SALT_PER_CORRECTION * (goal - value) > getSaltHeadroom(state))
    return undefined;
  return planDose(state, { parameter, direction: 'up' }, goal);
}

/** Moves pH, TA or CH within its range when CSI is out of range although its inputs are not. */
export function planSaturationStep(state: PlanState): Step | undefined {
  const isSettled = CSI_INPUTS.every(
    (input) => !isAwaitingRetest(state, input) && (getPlannedStatus(state, input) ?? 'ok') === 'ok',
  );
  if (!isSettled || !isPlannable(state, 'ph')) return undefined;
  const csi = getPlannedCsi(state);
  if (csi === undefined || isInRange(csi, state.targets.csi)) return undefined;

  const correction = getCsiCorrection(state, csi);
  const step =
    planPhShift(state, correction) ??
    planMineralRise(state, 'ta', correction) ??
    planMineralRise(state, 'ch', correction);
  return step && { ...step, motive: 'csi' };
}
