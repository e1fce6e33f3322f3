import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useFormat } from '../../hooks/useFormat';

export const QuickActions = memo(function QuickActions({ poolId }: { poolId: string }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        isCompact
        label={t('dashboard.action.calculator')}
        onPress={() => navigation.navigate('Calculator', { poolId })}
      />
      <Button
        isCompact
        label={t('dashboard.action.addition')}
        onPress={() => navigation.navigate('AdditionEditor', { poolId })}
      />
      <Button
        isCompact
        label={t('dashboard.action.maintenance')}
        onPress={() => navigation.navigate('MaintenanceEditor', { poolId })}
      />
    </ButtonRow>
  );
});
