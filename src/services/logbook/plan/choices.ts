import type { MeasuredParameter } from '../../chemistry/parameters';
import type { DoseChoice, PlanChoices, StepPurpose } from '../records/planChoices';
import type { Pool } from '../records/pool';

/** The pool's stored choices if they were made for `testId`, else empty ones. */
export function getPlanChoices({ planChoices }: Pool, testId: string): PlanChoices {
  return planChoices?.testId === testId ? planChoices : { testId, skippedSteps: [], doses: {} };
}

/** Only doses differ by parameter: one replacement, for example, dilutes them all. */
function isSamePurpose(left: StepPurpose, right: StepPurpose): boolean {
  if (left.kind !== right.kind) return false;
  return (
    left.kind !== 'dose' ||
    (left.parameter === right.parameter && left.direction === right.direction)
  );
}

export function isSkipped({ skippedSteps }: PlanChoices, purpose: StepPurpose): boolean {
  return skippedSteps.some((skipped) => isSamePurpose(skipped, purpose));
}

export function skipStep(choices: PlanChoices, purpose: StepPurpose): PlanChoices {
  if (isSkipped(choices, purpose)) return choices;
  const { kind, parameter, direction } = purpose;
  return { ...choices, skippedSteps: [...choices.skippedSteps, { kind, parameter, direction }] };
}

export function restoreStep(choices: PlanChoices, purpose: StepPurpose): PlanChoices {
  const skippedSteps = choices.skippedSteps.filter((skipped) => !isSamePurpose(skipped, purpose));
  return { ...choices, skippedSteps };
}

export function chooseDose(
  choices: PlanChoices,
  parameter: MeasuredParameter,
  choice: DoseChoice,
): PlanChoices {
  return { ...choices, doses: { ...choices.doses, [parameter]: choice } };
}
