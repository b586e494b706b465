import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useLayout } from '../hooks/useLayout';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Fleet" component={FleetScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Groups" component={GroupsScreen} />
    </Tabs.Navigator>
  );
}
