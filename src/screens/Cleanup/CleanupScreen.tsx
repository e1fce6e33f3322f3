import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { DeferredMount } from '../../../components/Deferred';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { StackScreen } from '../../components/StackScreen';
import { useCleanupProgress } from '../../hooks/useCleanupProgress';
import { useFormat } from '../../hooks/useFormat';
import { usePool } from '../../hooks/usePools';
import type { StackScreenProps } from '../navigation/routes';
import { CleanupIntro } from './CleanupIntro';
import { ExitConditionList } from './ExitConditionList';
import { ShockLevelRow } from './ShockLevelRow';
import { StepButton } from './StepButton';
import { StepCard } from './StepCard';
import { useCleanupActions } from './useCleanupActions';

export function CleanupScreen({ navigation, route }: StackScreenProps<'Cleanup'>): ReactNode {
  const { t } = useFormat();
  const requestConfirmation = useConfirm();
  const pool = usePool(route.params.poolId);
  const progress = useCleanupProgress(pool);
  const { endCleanup, setWaterClear } = useCleanupActions(pool);
  if (!progress) return <CleanupIntro pool={pool} />;
  const { phase, step } = progress;

  async function finishCleanup(): Promise<void> {
    if (await endCleanup()) navigation.popTo('Home', { screen: 'Dashboard' });
  }

  async function abortCleanup(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cleanup.stop.title'),
      message: t('cleanup.stop.message'),
      confirmLabel: t('cleanup.stop.confirm'),
      cancelLabel: t('cleanup.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await finishCleanup();
  }

  return (
    <StackScreen
      layout="flush"
      title={t('more.link.Cleanup')}
      pool={pool}
      onBack={navigation.goBack}
      footer={<StepButton poolId={pool.id} step={step} onFinish={finishCleanup} />}
    >
      <Stack padding="lg">
        <StepCard pool={pool} progress={progress} />
      </Stack>
      {phase !== 'preparation' && step.kind !== 'finish' && (
        <Section>
          <ShockLevelRow
            fc={progress.fc}
            onPress={() =>
              navigation.navigate('TestEditor', { poolId: pool.id, parameters: ['fc', 'cc'] })
            }
          />
          <ListRow
            title={t('cleanup.tasks.title')}
            description={t(`cleanup.tasks.${phase}`)}
            onPress={() =>
              navigation.navigate('MaintenanceEditor', {
                poolId: pool.id,
                prefill: { itemIds: ['brush'] },
              })
            }
          />
        </Section>
      )}
      <DeferredMount>
        {phase === 'slam' && (
          <ExitConditionList conditions={progress.conditions} onChangeWaterClear={setWaterClear} />
        )}
        {step.kind !== 'finish' && (
          <Stack padding="lg">
            <Button variant="text" label={t('cleanup.stop.button')} onPress={abortCleanup} />
          </Stack>
        )}
      </DeferredMount>
    </StackScreen>
  );
}
