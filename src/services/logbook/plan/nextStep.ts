import { planCorrection } from './doseStep';
import { isNeeded } from './needs';
import { isBelowSafePh } from './phLimit';
import {
  planAlkalinityReduction,
  planFinalAeration,
  planPhCorrection,
  planPhRiseForMinerals,
  planPhRiseForStabilizer,
} from './phSteps';
import { isAwaitingRetest, isCleanupRunning, type PlanState } from './planState';
import { listDilutionNeeds, planFinalReplacement, planReplacement } from './replacementStep';
import { planSalt } from './saltSteps';
import { planHighSanitizer, planLowSanitizer } from './sanitizerSteps';
import { planSaturationStep } from './saturationStep';
import type { Step } from './steps';

type Rule = (state: PlanState) => Step | undefined;

/** Calcium would postpone the more urgent increasers by a day, so it follows the last of them. */
function planCalcium(state: PlanState): Step | undefined {
  const needsIncreaser =
    isNeeded(state, { parameter: 'ph', direction: 'up' }) ||
    isNeeded(state, { parameter: 'ta', direction: 'up' });
  const isRetestPlanned = isAwaitingRetest(state, 'ph') || isAwaitingRetest(state, 'ta');
  if (needsIncreaser && isRetestPlanned) return undefined;
  return planCorrection(state, { parameter: 'ch', direction: 'up' });
}

const BALANCING_RULES: Rule[] = [
  (state) => planCorrection(state, { parameter: 'ta', direction: 'up' }),
  planPhCorrection,
  (state) => planCorrection(state, { parameter: 'cya', direction: 'up' }),
  planPhRiseForStabilizer,
  planCalcium,
  planSalt,
  (state) => planCorrection(state, { parameter: 'borate', direction: 'up' }),
  planPhRiseForMinerals,
  (state) => planCorrection(state, { parameter: 'phosphate', direction: 'down' }),
  planAlkalinityReduction,
  planFinalAeration,
  planSaturationStep,
];

/** The first rule's dose. Aeration takes hours, so it follows every dose that is possible now. */
function planBalancing(state: PlanState): Step | undefined {
  let aeration: Step | undefined;
  for (const planStep of BALANCING_RULES) {
    const step = planStep(state);
    if (step?.kind === 'dose') return step;
    aeration ??= step;
  }
  return aeration;
}

/** Nothing but a pH correction is added to water that will be replaced. */
function planReplacementOrBalancing(state: PlanState): Step | undefined {
  if (isAwaitingRetest(state, 'replacement') || isAwaitingRetest(state, 'aeration'))
    return undefined;
  const parameters = listDilutionNeeds(state);
  if (parameters.length === 0) return planBalancing(state) ?? planFinalReplacement(state);

  const phStep = state.pool.kind === 'pool' ? planPhCorrection(state) : undefined;
  const isPhFirst = phStep?.kind === 'dose' || isBelowSafePh(state.water);
  return (isPhFirst ? phStep : undefined) ?? planReplacement(state, parameters);
}

/** The most urgent step that needs no further test. It depends on `state` alone. */
export function planNextStep(state: PlanState): Step | undefined {
  // A running clean-up gives its own steps.
  if (isCleanupRunning(state)) return undefined;
  const step = planLowSanitizer(state) ?? planReplacementOrBalancing(state);
  if (step || isAwaitingRetest(state, 'replacement')) return step;
  return planHighSanitizer(state);
}
