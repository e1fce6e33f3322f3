import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../hooks/useFormat';
import type { Pool } from '../services/logbook/records/pool';

interface PoolBarProps {
  pool: Pool;
  onPress: () => void;
}

/** The top line of every tab: the active pool's name and volume. It opens the switcher. */
export function PoolBar({ pool, onPress }: PoolBarProps): ReactNode {
  const { t, formatPoolLabel, formatVolume } = useFormat();
  const { background } = useTheme();
  return (
    <View style={background.hero}>
      <Touchable
        aria-label={t('more.switchPool', { name: formatPoolLabel(pool) })}
        onPress={() => onPress()}
        style={styles.bar}
      >
        <Row gap="xs" style={styles.name}>
          <Text variant="label" color="onHero">
            {pool.name}
          </Text>
          <Icon source={ChevronDown} color="onHero" size={20} />
        </Row>
        <Text color="onHeroMuted">{formatVolume(pool.volumeLitres)}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  // A long name wraps beside the volume. Only large text moves the volume to its own line.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
