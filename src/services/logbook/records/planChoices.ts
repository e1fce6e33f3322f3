import { z } from 'zod';

import { DIRECTIONS, MEASURED_PARAMETERS } from '../../chemistry/parameters';
import { amountSchema, idSchema } from './fields';

/** Identifies a step across recalculations of the plan. */
const stepPurposeSchema = z.object({
  kind: z.enum(['dose', 'replacement', 'aeration', 'decay']),
  parameter: z.enum(MEASURED_PARAMETERS),
  direction: z.enum(DIRECTIONS),
});

const doseChoiceSchema = z.object({ chemicalId: idSchema, amount: amountSchema.optional() });

export const planChoicesSchema = z.object({
  /** The choices apply only while this is the pool's latest test. */
  testId: idSchema,
  skippedSteps: z.array(stepPurposeSchema),
  doses: z.partialRecord(z.enum(MEASURED_PARAMETERS), doseChoiceSchema),
});

export type StepPurpose = z.infer<typeof stepPurposeSchema>;
export type DoseChoice = z.infer<typeof doseChoiceSchema>;
export type PlanChoices = z.infer<typeof planChoicesSchema>;
