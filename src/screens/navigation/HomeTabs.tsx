import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { GraphsScreen } from '../Graphs/GraphsScreen';
import { HistoryScreen } from '../History/HistoryScreen';
import { MoreScreen } from '../More/MoreScreen';
import type { TabParams } from './routes';
import { renderWithErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenLayout={renderWithErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Graphs" component={GraphsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
