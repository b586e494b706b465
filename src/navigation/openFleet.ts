import type { NavigationProp } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Returns to the Fleet tab, and drops Onboarding from the history if the flow began there. */
export function openFleet(navigation: Pick<NavigationProp<StackRoutes>, 'reset'>): void {
  navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
}
