import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { formatCleanupStep } from '../../services/i18n/careText';
import type { Formatter } from '../../services/i18n/formatter';
import { formatAdjustment } from '../../services/i18n/productText';
import type { CleanupProgress } from '../../services/logbook/cleanup/cleanupProgress';
import {
  type CleanupDoseStep,
  getSkippableParameter,
} from '../../services/logbook/cleanup/cleanupStep';
import type { Pool } from '../../services/logbook/records/pool';
import { createTimestamp } from '../../services/logbook/time';
import { DoseDetails } from './DoseDetails';
import { useCleanupActions } from './useCleanupActions';

function formatPhase(
  { phase, dayNumber, mustardEndsAt }: CleanupProgress,
  format: Formatter,
  now: number,
): string {
  return mustardEndsAt !== undefined && mustardEndsAt > now
    ? format.t('cleanup.mustard.endsAt', {
        time: format.formatTimePhrase(createTimestamp(mustardEndsAt), now),
      })
    : format.t(`cleanup.phase.${phase}`, { day: dayNumber });
}

export function StepCard({ pool, progress }: { pool: Pool; progress: CleanupProgress }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const now = useNow();
  const { skipParameter, startMustardDay } = useCleanupActions(pool);
  const { step, phase } = progress;
  const skippableParameter = getSkippableParameter(step);

  function changeAmount({ product, dose: { part } }: CleanupDoseStep): void {
    const prefill = { chemicalId: product.id, amount: part.amount, unit: part.unit };
    navigation.navigate('AdditionEditor', { poolId: pool.id, prefill });
  }

  return (
    <Card>
      <Stack aria-live="polite">
        <Text variant="caption" color="textMuted">
          {formatPhase(progress, format, now)}
        </Text>
        <Text role="heading" variant="title">
          {formatCleanupStep(step, format, now)}
        </Text>
      </Stack>
      {step.kind === 'dose' ? (
        <DoseDetails pool={pool} step={step} />
      ) : (
        <Text>{t(`cleanup.instruction.${step.kind}`)}</Text>
      )}
      {step.kind === 'waitBetweenDoses' && (
        <Text variant="label">
          {t('cleanup.nextDose', { name: formatAdjustment(step, format) })}
        </Text>
      )}
      {(step.kind === 'dose' || skippableParameter) && (
        <ButtonRow>
          {step.kind === 'dose' && (
            <Button isCompact label={t('plan.changeAmount')} onPress={() => changeAmount(step)} />
          )}
          {skippableParameter && (
            <Button
              isCompact
              label={t(`cleanup.action.skip.${skippableParameter}`)}
              onPress={() => skipParameter(skippableParameter)}
            />
          )}
        </ButtonRow>
      )}
      {step.kind === 'finish' && phase === 'slam' && (
        <Notice title={t('cleanup.mustard.question')} message={t('cleanup.mustard.explanation')}>
          <Button label={t('cleanup.mustard.start')} onPress={startMustardDay} />
        </Notice>
      )}
    </Card>
  );
}
