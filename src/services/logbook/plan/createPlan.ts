import type { Water } from '../../chemistry/model/water';
import type { Targets } from '../../chemistry/targets/resolveTargets';
import type { PlanChoices } from '../records/planChoices';
import { DAY_MS, MINUTE_MS } from '../time';
import { type CompletedStep, listCompletedSteps } from './completedSteps';
import { planNextStep } from './nextStep';
import { listPlanNotes, type PlanNote } from './planNotes';
import { createPlanState, type PlanInput, type PlanState } from './planState';
import { simulateRetest, simulateStep } from './simulation';
import type { ScheduledStep } from './steps';

/** Bounds the work for absurd readings and contradictory targets. `notes` lists what remains. */
const MAX_STEP_COUNT = 80;

export interface Plan {
  /** Logged since the latest test. */
  completedSteps: CompletedStep[];
  /** The steps that need no further test. Only the first can be logged. */
  todaySteps: ScheduledStep[];
  /** A forecast, which assumes that each retest confirms the prediction. */
  laterSteps: ScheduledStep[];
  finalWater: Water;
  /** The FC range is that of the final CYA. */
  finalTargets: Targets;
  notes: PlanNote[];
  choices: PlanChoices;
  /** A test now would advance the plan. */
  isTestDue: boolean;
}

interface Schedule {
  steps: ScheduledStep[];
  finalState: PlanState;
}

/** Takes every possible step, and calls `advanceTime` whenever there is none. */
function scheduleSteps(
  initialState: PlanState,
  advanceTime?: (state: PlanState) => PlanState | undefined,
): Schedule {
  const steps: ScheduledStep[] = [];
  let state = initialState;
  let previousStepTime = state.time;
  while (steps.length < MAX_STEP_COUNT) {
    const step = planNextStep(state);
    const nextState = step ? simulateStep(state, step) : advanceTime?.(state);
    if (!nextState) break;
    state = nextState;
    if (!step) continue;
    steps.push({ ...step, waitMinutes: Math.ceil((state.time - previousStepTime) / MINUTE_MS) });
    previousStepTime = state.time;
  }
  return { steps, finalState: state };
}

/** A retest that fell due before the last step, such as chlorine's before acid, does not count. */
function isTestDue({ assessment, now }: PlanInput, completedSteps: CompletedStep[]): boolean {
  const { kind } = assessment.verdict;
  const lastStep = completedSteps.at(-1);
  if (!lastStep) return kind === 'retest' || kind === 'noTests';
  return completedSteps.some(({ retestAt }) => retestAt > lastStep.at && retestAt <= now);
}

/** The ordered steps that bring the water into range. Derived from the log and never stored. */
export function createPlan(input: PlanInput): Plan {
  const { catalog, log, assessment, now } = input;
  const testTime = assessment.latestTest?.at ?? now;
  const phTestTime = assessment.states.ph.measured?.at ?? now;
  const startTime = Math.min(testTime, phTestTime, now - DAY_MS);
  const recentSteps = listCompletedSteps(catalog, log, startTime, now);

  const today = scheduleSteps(createPlanState(input, recentSteps));
  const { steps: laterSteps, finalState } = scheduleSteps(today.finalState, simulateRetest);
  const completedSteps = recentSteps.filter(({ orderTime }) => orderTime >= testTime);
  return {
    completedSteps,
    todaySteps: today.steps,
    laterSteps,
    finalWater: finalState.water,
    finalTargets: finalState.targets,
    notes: listPlanNotes(today.finalState, finalState),
    choices: finalState.choices,
    isTestDue: isTestDue(input, completedSteps),
  };
}
