import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ReplacementAmount } from '../../components/dose/ReplacementAmount';
import { useFormat } from '../../hooks/useFormat';
import { isOutdoorPool } from '../../services/chemistry/targets/presets';
import type { AerationStep, ReplacementStep } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';
import { StepChanges } from './StepChanges';

interface ReplacementDetailsProps {
  step: ReplacementStep;
  pool: Pool;
  isCurrent: boolean;
}

export function ReplacementDetails({ step, pool, isCurrent }: ReplacementDetailsProps): ReactNode {
  const { t } = useFormat();
  return (
    <>
      <Stack gap="sm">
        <ReplacementAmount replacedPct={step.replacedPct} pool={pool} />
        <StepChanges step={step} pool={pool} />
      </Stack>
      {isCurrent && (
        <Notice tone="warning" message={t(`calculator.replacement.safety.${pool.kind}`)} />
      )}
    </>
  );
}

export function AerationDetails({ step, pool }: { step: AerationStep; pool: Pool }): ReactNode {
  const { t, formatEstimate } = useFormat();
  return (
    <Stack gap="sm">
      <Text variant="headline">
        {t('plan.aeration.goal', { ph: formatEstimate('ph', step.waterAfter.readings.ph) })}
      </Text>
      <Text>{t(`plan.aeration.method.${pool.kind}`)}</Text>
      <Text variant="caption">{t('plan.aeration.reason')}</Text>
    </Stack>
  );
}

export function DecayDetails({ pool }: { pool: Pool }): ReactNode {
  const { t } = useFormat();
  return (
    <Stack gap="sm">
      <Text variant="headline">
        {t(isOutdoorPool(pool) ? 'plan.decay.sun' : 'plan.decay.noSun')}
      </Text>
      <Text>{t('plan.decay.method')}</Text>
    </Stack>
  );
}
