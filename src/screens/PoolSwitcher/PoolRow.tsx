import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import type { Pool } from '../../services/logbook/records/pool';
import { PoolStatus } from './PoolStatus';

const ACTIVE_BAR_WIDTH = 6;

interface PoolRowProps {
  pool: Pool;
  isActive: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function PoolRow({ pool, isActive, onSelect, onEdit }: PoolRowProps): ReactNode {
  const { t, formatVolume } = useFormat();
  const { background, border } = useTheme();
  const rowColors = [background.surface, isActive ? border.primary : border.surface];
  const details = [t(`pools.kind.${pool.kind}`), formatVolume(pool.volumeLitres)];
  return (
    <>
      <View style={[styles.row, rowColors]}>
        <Touchable onPress={() => onSelect()} style={styles.summary}>
          <View style={styles.heading}>
            <Row gap="xs">
              <Text variant="title">{pool.name}</Text>
              {isActive && (
                <View accessible role="img" aria-label={t('switcher.active')}>
                  <Icon source={Check} color="primary" size={20} />
                </View>
              )}
            </Row>
            <Text variant="caption" color="textMuted">
              {details.join(' · ')}
            </Text>
          </View>
          <PoolStatus pool={pool} />
        </Touchable>
        <IconButton
          icon={Pencil}
          label={t('switcher.edit', { name: pool.name })}
          onPress={onEdit}
        />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderLeftWidth: ACTIVE_BAR_WIDTH, paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg - ACTIVE_BAR_WIDTH,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
