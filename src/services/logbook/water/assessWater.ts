import type { SaturationIndex } from '../../chemistry/model/saturationIndex';
import type { Water } from '../../chemistry/model/water';
import {
  DERIVED_PARAMETERS,
  type DerivedParameter,
  MEASURED_PARAMETERS,
  type Readings,
} from '../../chemistry/parameters';
import type { Targets } from '../../chemistry/targets/resolveTargets';
import type { WaterTest } from '../records/entries';
import { estimateValue } from './expectedValues';
import { listGuidance } from './guidance';
import type { Guidance } from './guidanceKinds';
import { computeIndex, createPoolWater } from './indices';
import { createIndexState, createReadingState, type ParameterStates } from './parameterStates';
import { findPendingRetest, isFirstDose } from './pendingRetests';
import { isPhUnreliable } from './phReliability';
import { listSwimWarnings, type SwimWarning } from './swimWarnings';
import { getReadingValues, isStale } from './timeline';
import { getVerdict, type Verdict } from './verdict';
import { createWaterHistory, type WaterInput } from './waterHistory';

export interface WaterAssessment {
  latestTest: WaterTest | undefined;
  targets: Targets;
  /** All 19 parameters, disabled ones included. */
  states: ParameterStates;
  /** From the measured values: each index, or the reason that it has no value. */
  indices: Record<DerivedParameter, SaturationIndex>;
  /** The readings plus the treatments since, unrounded. Doses and plans start from it. */
  expectedWater: Water;
  /** `pool.fillWater`, over the values tested after the last full drain. */
  fillWater: Readings;
  /** When true, no pH dose may be offered. */
  isPhUnreliable: boolean;
  /** Whether a dose now would be the first, which adds only a fraction of the need. */
  isFirstDose: Record<'salt' | 'cya', boolean>;
  guidance: Guidance[];
  verdict: Verdict;
  swimWarnings: SwimWarning[];
}

/** The state of a pool's water at `now`, derived from its log. */
export function assessWater(input: WaterInput): WaterAssessment {
  const history = createWaterHistory(input);
  const { pool, readings, targets } = history;

  const states = {} as ParameterStates;
  const measuredValues = getReadingValues(readings);
  const expectedValues: Readings = { ...measuredValues };
  for (const parameter of MEASURED_PARAMETERS) {
    const reading = readings[parameter];
    const estimate = reading && estimateValue(history, parameter, reading);
    const pendingRetest = findPendingRetest(history, parameter, estimate);
    // A stale reading is no basis for an estimate, except to show a dose that awaits its retest.
    if (reading && (pendingRetest || !isStale(parameter, reading.at, history.now))) {
      expectedValues[parameter] = estimate;
    }
    states[parameter] = createReadingState(
      history,
      parameter,
      expectedValues[parameter],
      pendingRetest,
    );
  }

  const indices = {} as WaterAssessment['indices'];
  for (const parameter of DERIVED_PARAMETERS) {
    indices[parameter] = computeIndex(parameter, measuredValues, pool, targets);
    const expectedIndex = computeIndex(parameter, expectedValues, pool, targets);
    states[parameter] = createIndexState(history, parameter, indices[parameter], expectedIndex);
  }

  const context = { pool, states, isPhUnreliable: isPhUnreliable(history) };
  const guidance = listGuidance(context);
  return {
    latestTest: history.latestTest,
    targets,
    states,
    indices,
    expectedWater: createPoolWater(expectedValues, pool, targets),
    fillWater: pool.fillWater,
    isPhUnreliable: context.isPhUnreliable,
    isFirstDose: { salt: isFirstDose(history, 'salt'), cya: isFirstDose(history, 'cya') },
    guidance,
    verdict: getVerdict(history, states, guidance),
    swimWarnings: listSwimWarnings(history, states),
  };
}
