import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, useContext } from 'react';
import { Freeze } from 'react-freeze';

import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { GraphsScreen } from '../Graphs/GraphsScreen';
import { HistoryScreen } from '../History/HistoryScreen';
import { MoreScreen } from '../More/MoreScreen';
import type { TabParams } from './routes';
import { renderWithErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const SelectedTabKeyContext = createContext<string | undefined>(undefined);

/**
 * A hidden tab keeps its state and does not render. Unlike `freezeOnBlur`, which waits for a timer
 * and needs native screens, this takes effect in the render that hides the tab.
 */
function TabFreeze({ tabKey, children }: { tabKey: string; children: ReactNode }): ReactNode {
  return <Freeze freeze={useContext(SelectedTabKeyContext) !== tabKey}>{children}</Freeze>;
}

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      layout={({ state, children }) => (
        <SelectedTabKeyContext value={state.routes[state.index]?.key}>
          {children}
        </SelectedTabKeyContext>
      )}
      screenLayout={(props) => (
        <TabFreeze tabKey={props.route.key}>{renderWithErrorBoundary(props)}</TabFreeze>
      )}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Graphs" component={GraphsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
