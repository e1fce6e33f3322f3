import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useDeferredValue } from 'react';

import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { Text } from '../../../components/Text';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useActivePool, usePools } from '../../hooks/usePools';
import { useSettings } from '../../hooks/useSettings';
import { MAX_POOL_COUNT } from '../../services/logbook/records/pool';
import type { StackScreenProps } from '../navigation/routes';
import { PoolRow } from './PoolRow';

export function PoolSwitcherScreen({ navigation }: StackScreenProps<'PoolSwitcher'>): ReactNode {
  const { t } = useFormat();
  const pools = usePools();
  // Selecting a pool changes it, and rendering the rows again would delay closing the screen.
  const activePoolId = useDeferredValue(useActivePool().id);
  const { updateSettings } = useSettings();
  const isAtPoolLimit = pools.length >= MAX_POOL_COUNT;

  async function selectPool(poolId: string): Promise<void> {
    const isStored = await updateSettings({ activePoolId: poolId });
    // After a double tap, the first write has already closed the screen.
    if (isStored && navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      {isAtPoolLimit && (
        <Text variant="caption" color="textMuted" align="center">
          {t('switcher.limit', { limit: MAX_POOL_COUNT })}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('switcher.add')}
        isDisabled={isAtPoolLimit}
        onPress={() => navigation.navigate('PoolEditor', {})}
      />
    </>
  );
  return (
    <StackScreen
      title={t('switcher.title')}
      layout="fixed"
      footer={footer}
      onClose={navigation.goBack}
    >
      <List
        data={pools}
        keyExtractor={(pool) => pool.id}
        renderItem={({ item: pool }) => (
          <PoolRow
            pool={pool}
            isActive={pool.id === activePoolId}
            onSelect={() => selectPool(pool.id)}
            onEdit={() => navigation.navigate('PoolEditor', { poolId: pool.id })}
          />
        )}
      />
    </StackScreen>
  );
}
