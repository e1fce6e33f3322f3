import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { roundDose } from '../../services/chemistry/amounts/roundDose';
import {
  formatAdjustment,
  formatDoseAmount,
  formatProductLabel,
} from '../../services/i18n/productText';
import { groupSteps, type StepGroup } from '../../services/logbook/plan/groupSteps';
import type { Step } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';
import { formatPurpose } from './stepText';

function GroupRow({ group, pool }: { group: StepGroup; pool: Pool }): ReactNode {
  const { lastStep, stepCount, totalMgPerL } = group;
  const format = useFormat();
  const { t } = format;
  const description = t('plan.later.rounds', {
    count: stepCount,
    purpose: formatAdjustment(lastStep, format),
  });
  if (lastStep.kind !== 'dose') {
    return <ListRow title={formatPurpose(lastStep, format)} description={description} />;
  }
  const { product } = lastStep;
  const totalDose = roundDose(product, totalMgPerL, { pool, doseSystem: format.units.dose });
  return (
    <ListRow
      title={formatProductLabel(product, format)}
      value={formatDoseAmount(totalDose, format)}
      description={product.hazardClass === 'reducer' ? t('plan.later.ifStillHigh') : description}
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
