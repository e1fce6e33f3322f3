import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Droplet from 'lucide-react-native/icons/droplet';
import History from 'lucide-react-native/icons/history';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ColorToken } from '../../../components/theme/palettes';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useActivePool } from '../../hooks/usePools';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconSource> = {
  Dashboard: Droplet,
  History,
  Graphs: ChartLine,
  More: Menu,
};

interface TabContentProps {
  icon: IconSource;
  label: string;
  color: ColorToken;
}

function TabContent({ icon, label, color }: TabContentProps): ReactNode {
  return (
    <>
      <Icon source={icon} color={color} />
      {/* Five labels share one line, so they keep their size, as in the iOS tab bar. */}
      <Text variant="captionBold" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </>
  );
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

function Tab({ name, isSelected, onSelect }: TabProps): ReactNode {
  const { t } = useFormat();
  const { border } = useTheme();
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={[styles.tab, isSelected && border.primary]}
    >
      <TabContent
        icon={TAB_ICONS[name]}
        label={label}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useFormat();
  const { background, border, divider } = useTheme();
  const stackNavigation = useNavigation();
  const pool = useActivePool();

  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: TabName): void {
    navigation.navigate(name, undefined, { merge: true });
  }

  function renderTab(name: TabName): ReactNode {
    return <Tab name={name} isSelected={name === selectedName} onSelect={selectTab} />;
  }

  return (
    <View
      testID="tab-bar"
      style={[
        styles.bar,
        background.surface,
        border.outline,
        { borderTopWidth: divider.width, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabGroup}>
        {renderTab('Dashboard')}
        {renderTab('History')}
      </View>
      <Touchable
        aria-label={t('common.newTest')}
        onPress={() => stackNavigation.navigate('TestEditor', { poolId: pool.id })}
        style={[styles.testButton, background.action, border.onAction]}
      >
        <TabContent icon={Plus} label={t('common.testTab')} color="onAction" />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        {renderTab('Graphs')}
        {renderTab('More')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tabGroup: { flex: 2, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 3,
    borderColor: 'transparent',
    paddingBottom: 3,
  },
  testButton: {
    flex: 0.9,
    minHeight: TOUCH_TARGET,
    marginVertical: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
  },
});
