import { isDilutedParameter } from '../../chemistry/dosing/adjustments';
import { getFillValue } from '../../chemistry/model/replaceWater';
import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Parameter,
} from '../../chemistry/parameters';
import { getStatus } from '../../chemistry/targets/targetRange';
import type { Guidance, GuidanceKind } from '../water/guidanceKinds';
import { isSkipped } from './choices';
import { getMargin, isNeeded, isPlannable } from './needs';
import { getCsiCorrection, getPlannedCsi } from './phGoal';
import { isAwaitingRetest, isCleanupRunning, type PlanState } from './planState';
import { getDefaultStepProduct } from './selectProduct';
import { isPostponed } from './separation';

/** Something that the plan leaves out of range or does not dose. */
export type PlanNote =
  | { kind: 'guidance'; guidance: Guidance }
  | { kind: 'cleanup' | 'missingAlkalinity' | 'separateDays' }
  | { kind: 'stale'; parameters: Parameter[] }
  | { kind: 'fillWaterTooHigh' | 'noProduct' | 'unresolved'; parameter: MeasuredParameter }
  | { kind: 'unconfirmedRate'; chemicalId: string }
  | { kind: 'saturation'; status: 'low' | 'high' };

/** Advice that the plan passes on because it is not a step. */
const FORWARDED_GUIDANCE: readonly GuidanceKind[] = [
  'shock',
  'replaceWaterBeforeShock',
  'coolWater',
  'filterWater',
  'adjustIonizer',
  'testMissing',
  'retestOffScale',
  'phUnreliable',
];

// prettier-ignore
const DOSED_PARAMETERS: readonly MeasuredParameter[] = [
  'fc', 'bromine', 'ph', 'ta', 'ch', 'cya', 'salt', 'borate', 'phosphate',
];

function explainFinalValue(state: PlanState, parameter: MeasuredParameter): PlanNote | undefined {
  const { water, targets, choices, pool } = state;
  const value = water.readings[parameter];
  if (value === undefined || !isPlannable(state, parameter)) return undefined;
  const { min, max } = targets[parameter];
  const margin = getMargin(parameter);
  const status = getStatus(parameter, value, { min: min - margin, max: max + margin });
  if (status === 'ok') return undefined;

  const direction = status === 'low' ? 'up' : 'down';
  const isDiluted = status === 'high' && isDilutedParameter(parameter);
  const kind = isDiluted ? 'replacement' : 'dose';
  if (isSkipped(choices, { kind, parameter, direction })) return undefined;
  if (isDiluted && getFillValue(pool.fillWater, parameter) >= max - 2 * margin) {
    return { kind: 'fillWaterTooHigh', parameter };
  }
  if (!DOSED_PARAMETERS.includes(parameter)) return undefined;

  const product = getDefaultStepProduct(state, { parameter, direction });
  if (product?.isRateUnconfirmed) return { kind: 'unconfirmedRate', chemicalId: product.id };
  return { kind: product || isDiluted ? 'unresolved' : 'noProduct', parameter };
}

function listUnresolved(state: PlanState): PlanNote[] {
  if (isCleanupRunning(state)) return [{ kind: 'cleanup' }];
  const notes = MEASURED_PARAMETERS.flatMap(
    (parameter) => explainFinalValue(state, parameter) ?? [],
  );
  const csi = getPlannedCsi(state);
  const isExplained = notes.length > 0 || state.choices.skippedSteps.length > 0;
  if (csi === undefined || isExplained || !isPlannable(state, 'ph')) return notes;
  const status = getStatus('csi', csi, state.targets.csi);
  return status === 'ok' || getCsiCorrection(state, csi) === 0
    ? []
    : [{ kind: 'saturation', status }];
}

/** True when calcium must wait because of an increaser, or the reverse. */
function needsSeparateDays(state: PlanState): boolean {
  return (['ch', 'ph', 'ta'] as const).some(
    (parameter) =>
      isNeeded(state, { parameter, direction: 'up' }) &&
      !isAwaitingRetest(state, parameter) &&
      isPostponed(state, parameter === 'ch' ? 'calcium' : 'base'),
  );
}

/** `todayState` follows today's steps, and `finalState` the whole plan. */
export function listPlanNotes(todayState: PlanState, finalState: PlanState): PlanNote[] {
  const { guidance, states } = finalState.assessment;
  const notes = listUnresolved(finalState);
  if (needsSeparateDays(todayState)) notes.push({ kind: 'separateDays' });
  const needsPhDose = guidance.some(
    (item) => item.parameter === 'ph' && item.category === 'action',
  );
  if (needsPhDose && !states.ta.measured) notes.push({ kind: 'missingAlkalinity' });
  for (const item of guidance) {
    if (FORWARDED_GUIDANCE.includes(item.kind)) notes.push({ kind: 'guidance', guidance: item });
  }
  const parameters = guidance
    .filter(({ kind }) => kind === 'retestStale')
    .map(({ parameter }) => parameter);
  return parameters.length > 0 ? [...notes, { kind: 'stale', parameters }] : notes;
}
