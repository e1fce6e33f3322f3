import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../chemistry/parameters';
import type { WaterAssessment } from './assessWater';
import type { PendingRetest } from './pendingRetests';

interface NextRetest {
  retest: PendingRetest;
  /** Every parameter that one test at that time, or now if it has passed, would release. */
  parameters: MeasuredParameter[];
}

/** The earliest of the retests that the guidance asks for. */
export function findNextRetest({ states, guidance }: WaterAssessment): NextRetest | undefined {
  const pending = MEASURED_PARAMETERS.flatMap((parameter) => {
    const retest = states[parameter].pendingRetest;
    const isAdvised = guidance.some(
      (item) => item.parameter === parameter && item.kind === 'retestAfterDose',
    );
    return retest && isAdvised ? [{ parameter, retest }] : [];
  }).sort((left, right) => left.retest.retestAt - right.retest.retestAt);

  const earliest = pending[0]?.retest;
  if (!earliest) return undefined;
  const parameters = pending
    .filter(({ retest }) => retest.isDue || retest.retestAt === earliest.retestAt)
    .map(({ parameter }) => parameter);
  return { retest: earliest, parameters };
}
