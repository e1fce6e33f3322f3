import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { roundDose } from '../../services/chemistry/amounts/roundDose';
import type { Formatter } from '../../services/i18n/formatter';
import {
  formatAdjustment,
  formatDoseAmount,
  formatProductLabel,
} from '../../services/i18n/productText';
import { groupSteps, type StepGroup } from '../../services/logbook/plan/groupSteps';
import type { Step } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';
import { formatPurpose } from './stepText';

function formatTotal(
  { lastStep, stepCount, totalMgPerL }: StepGroup,
  pool: Pool,
  format: Formatter,
): string | undefined {
  if (lastStep.kind === 'dose') {
    const options = { pool, doseSystem: format.units.dose };
    return formatDoseAmount(roundDose(lastStep.product, totalMgPerL, options), format);
  }
  if (lastStep.kind !== 'replacement') return undefined;
  const share = format.formatPercent(lastStep.replacedPct);
  return stepCount > 1 ? `${stepCount} × ${share}` : share;
}

function GroupRow({ group, pool }: { group: StepGroup; pool: Pool }): ReactNode {
  const { lastStep: step, stepCount } = group;
  const format = useFormat();
  const { t } = format;
  const purpose = formatAdjustment(step, format);
  const mayBeUnneeded =
    step.kind === 'dose'
      ? step.product.hazardClass === 'reducer'
      : step.kind === 'replacement' && stepCount === 1;
  return (
    <ListRow
      title={
        step.kind === 'dose'
          ? formatProductLabel(step.product, format)
          : formatPurpose(step, format)
      }
      value={formatTotal(group, pool, format)}
      description={
        mayBeUnneeded
          ? t('plan.later.ifStillHigh', { purpose })
          : t('plan.later.rounds', { count: stepCount, purpose })
      }
    />
  );
}

export function LaterSteps({ steps, pool }: { steps: Step[]; pool: Pool }): ReactNode {
  const { t } = useFormat();
  if (steps.length === 0) return null;
  return (
    <Section title={t('plan.later.title')} footnote={t('plan.later.footnote')}>
      {groupSteps(steps).map((group) => (
        <GroupRow key={group.id} group={group} pool={pool} />
      ))}
    </Section>
  );
}
