import type { ReactNode } from 'react';

import { DoseChanges } from '../../components/dose/DoseChanges';
import { compareWaters } from '../../services/chemistry/dosing/waterChanges';
import type { Step } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';

export function StepChanges({ step, pool }: { step: Step; pool: Pool }): ReactNode {
  const { readings } = compareWaters(step.waterBefore, step.waterAfter, pool.sanitizer);
  // Dilution is proportional to the value, so its effect on an unmeasured one is unknown.
  const changes = readings.filter(({ kind }) => kind === 'measured' || step.kind !== 'replacement');
  return <DoseChanges changes={changes} parameter={step.parameter} />;
}
