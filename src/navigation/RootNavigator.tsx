import {
  DarkTheme,
  NavigationContainer,
  type Route,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { colors } from '../constants/theme';
import { useLearnedModelNotice } from '../hooks/useLearnedModelNotice';
import { useServices } from '../hooks/useServices';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MinerThresholdsScreen } from '../screens/alerts/MinerThresholdsScreen';
import { ThresholdsScreen } from '../screens/alerts/ThresholdsScreen';
import { ControlScreen } from '../screens/control/ControlScreen';
import { NetworkFiguresScreen } from '../screens/earnings/NetworkFiguresScreen';
import { AlwaysOnScreen } from '../screens/fleet/AlwaysOnScreen';
import { SavedPoolScreen } from '../screens/groups/SavedPoolScreen';
import { FleetGraphScreen } from '../screens/history/FleetGraphScreen';
import { MinerDetailScreen } from '../screens/miner/MinerDetailScreen';
import { MinerFormScreen } from '../screens/minerForm/MinerFormScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.strong,
    background: colors.screen,
    card: colors.screen,
    text: colors.strong,
    border: colors.outline,
  },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // The full-width back gesture of iOS 26 would take the drags of sliders and charts.
  fullScreenGestureEnabled: false,
};

function isMinerDetail(route: Route<string> | undefined, minerId: string): boolean {
  const params = route?.name === 'MinerDetail' ? route.params : undefined;
  return params !== undefined && 'minerId' in params && params.minerId === minerId;
}

export function RootNavigator() {
  const { miners, platform } = useServices();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const [isFleetEmptyAtLaunch] = useState(() => miners.store.getState().miners.size === 0);
  useLearnedModelNotice();

  useEffect(() => {
    if (!isReady) return;
    return platform.notifier.onTap((minerId) => {
      if (minerId === null || !miners.getMiner(minerId)) {
        navigation.navigate('Alerts');
      } else if (!isMinerDetail(navigation.getCurrentRoute(), minerId)) {
        // Pushing keeps an unsaved form underneath.
        navigation.dispatch(StackActions.push('MinerDetail', { minerId }));
      }
    });
  }, [isReady, miners, navigation, platform]);

  return (
    <NavigationContainer ref={navigation} theme={NAVIGATION_THEME} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={isFleetEmptyAtLaunch ? 'Onboarding' : 'Tabs'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="MinerForm" component={MinerFormScreen} />
        <Stack.Screen name="MinerDetail" component={MinerDetailScreen} />
        <Stack.Screen name="Control" component={ControlScreen} />
        <Stack.Screen name="FleetGraph" component={FleetGraphScreen} />
        <Stack.Screen name="SavedPool" component={SavedPoolScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
        <Stack.Screen name="MinerThresholds" component={MinerThresholdsScreen} />
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NetworkFigures" component={NetworkFiguresScreen} />
        <Stack.Screen name="AlwaysOn" component={AlwaysOnScreen} options={{ animation: 'fade' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
