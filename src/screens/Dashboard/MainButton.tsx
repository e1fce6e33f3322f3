import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useFormat } from '../../hooks/useFormat';
import { usePlan } from '../../hooks/usePlan';
import type { DashboardSnapshot } from './snapshot';

interface MainAction {
  label: string;
  screen: 'Cleanup' | 'Plan' | 'TestEditor';
}

function getMainAction(
  { assessment: { verdict }, careItems }: DashboardSnapshot,
  stepCount: number,
  t: TFunction,
): MainAction {
  if (careItems[0]?.kind === 'cleanup')
    return { label: t('dashboard.action.cleanup'), screen: 'Cleanup' };
  // Chlorine's retest falls due while the later steps of the same visit are still to do.
  const isPlanUnfinished =
    verdict.kind === 'retest' && verdict.reason !== 'oldTest' && stepCount > 0;
  if (verdict.kind === 'outOfRange' || verdict.kind === 'waitingForRetest' || isPlanUnfinished) {
    const label =
      stepCount > 0
        ? t('dashboard.action.planSteps', { count: stepCount })
        : t('dashboard.action.plan');
    return { label, screen: 'Plan' };
  }
  const isRetest =
    verdict.kind === 'retest' && (verdict.reason === 'oldTest' || verdict.reason === 'afterDose');
  return {
    label: t(isRetest ? 'dashboard.action.retest' : 'dashboard.action.test'),
    screen: 'TestEditor',
  };
}

export function MainButton({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { todaySteps } = usePlan(snapshot.pool, snapshot.assessment);
  const { label, screen } = getMainAction(snapshot, todaySteps.length, t);
  return (
    <Button
      variant="action"
      label={label}
      onPress={() => navigation.navigate(screen, { poolId: snapshot.pool.id })}
    />
  );
}
