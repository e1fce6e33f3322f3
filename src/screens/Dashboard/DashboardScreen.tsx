import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { PoolBar } from '../../components/PoolBar';
import { useActivePool } from '../../hooks/usePools';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import type { TabScreenProps } from '../navigation/routes';
import { QuickActions } from './QuickActions';
import { VerdictHeader } from './VerdictHeader';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactNode {
  const pool = useActivePool();
  const assessment = useWaterAssessment(pool);
  return (
    <Screen
      layout="flush"
      header={<PoolBar pool={pool} onPress={() => navigation.navigate('PoolSwitcher')} />}
    >
      <VerdictHeader pool={pool} assessment={assessment} />
      <Stack padding="lg">
        <QuickActions poolId={pool.id} />
      </Stack>
    </Screen>
  );
}
