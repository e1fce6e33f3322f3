import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { GraphsScreen } from '../Graphs/GraphsScreen';
import { HistoryScreen } from '../History/HistoryScreen';
import { MoreScreen } from '../More/MoreScreen';
import type { TabParams } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

/** Keeps the other tabs out of the launch. */
const PRELOAD_DELAY_MS = 2_000;

/** Mounts a tab ahead of its first use. Unlike `navigation.preload`, a touch interrupts it. */
function TabPreloader({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isMounted) return undefined;
    const timeout = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isMounted]);

  return isMounted && children;
}

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenLayout={(props) => <TabPreloader>{renderScreenLayout(props)}</TabPreloader>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Graphs" component={GraphsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
