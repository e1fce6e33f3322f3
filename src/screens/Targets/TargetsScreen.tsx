import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { usePool } from '../../hooks/usePools';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import { useExclusiveWrite } from '../../hooks/useWrite';
import { PARAMETERS } from '../../services/chemistry/parameters';
import type { StackScreenProps } from '../navigation/routes';
import { TargetRow } from './TargetRow';

export function TargetsScreen({ navigation, route }: StackScreenProps<'Targets'>): ReactNode {
  const { poolId } = route.params;
  const { t } = useFormat();
  const pool = usePool(poolId);
  const { targets } = useWaterAssessment(pool);
  const { updatePool } = useActions();
  const { runWrite } = useExclusiveWrite();
  const showUndoToast = useUndoToast();
  const { targetOverrides } = pool;

  async function resetTargets(): Promise<void> {
    if (await runWrite(() => updatePool(poolId, () => ({ targetOverrides: {} })))) {
      showUndoToast(t('targets.resetAllDone'), () =>
        updatePool(poolId, () => ({ targetOverrides })),
      );
    }
  }

  function renderSection(title: string, enabled: boolean): ReactNode {
    const rows = PARAMETERS.filter((parameter) => targets[parameter].enabled === enabled).map(
      (parameter) => (
        <TargetRow
          key={parameter}
          parameter={parameter}
          target={targets[parameter]}
          onPress={() => navigation.navigate('TargetEditor', { poolId, parameter })}
        />
      ),
    );
    return (
      rows.length > 0 && (
        <Section title={title} initialRowCount={7}>
          {rows}
        </Section>
      )
    );
  }

  const hasOverrides = Object.keys(targetOverrides).length > 0;
  return (
    <StackScreen
      title={t('more.link.Targets')}
      pool={pool}
      layout="flush"
      onBack={navigation.goBack}
      footer={hasOverrides && <Button label={t('targets.resetAll')} onPress={resetTargets} />}
    >
      <Section>
        <ListRow
          title={t('pools.presetLabel')}
          description={[
            t(`pools.preset.${pool.presetId}`),
            t(`pools.liner.${pool.liner}`),
            t(`pools.sanitizer.${pool.sanitizer}`),
          ].join(' · ')}
          onPress={() => navigation.navigate('PoolEditor', { poolId })}
        />
        <ListRow
          title={t('targets.fillWater.title')}
          description={t('targets.fillWater.hint')}
          onPress={() => navigation.navigate('FillWater', { poolId })}
        />
      </Section>
      {renderSection(t('targets.tracked'), true)}
      <DeferredMount>{renderSection(t('targets.untracked'), false)}</DeferredMount>
    </StackScreen>
  );
}
