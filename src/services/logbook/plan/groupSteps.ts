import type { Step } from './steps';

export interface StepGroup {
  id: string;
  /** Its purpose stands for the group: acid lowers pH first, but mostly TA. */
  lastStep: Step;
  stepCount: number;
  /** The sum of the doses, or 0 for other kinds of step. */
  totalMgPerL: number;
}

/** One group for each product and each other kind of step, in order of first use. */
export function groupSteps(steps: readonly Step[]): StepGroup[] {
  const groups = new Map<string, StepGroup>();
  for (const step of steps) {
    const id = step.kind === 'dose' ? step.product.id : step.kind;
    const { stepCount = 0, totalMgPerL = 0 } = groups.get(id) ?? {};
    const mgPerL = step.kind === 'dose' ? step.dose.mgPerL : 0;
    groups.set(id, {
      id,
      lastStep: step,
      stepCount: stepCount + 1,
      totalMgPerL: totalMgPerL + mgPerL,
    });
  }
  return [...groups.values()];
}
