import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coin } from '../domain/miner';

export type TabRoutes = {
  Fleet: undefined;
  Earnings: undefined;
  Groups: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Scan: undefined;
  /** Edits `minerId`, or adds a miner when it is absent. */
  MinerForm: { minerId?: string } | undefined;
  MinerDetail: { minerId: string };
  Control: { minerId: string };
  /** Edits `poolId`, or adds a saved pool when it is absent. */
  SavedPool: { poolId?: string } | undefined;
  FleetGraph: undefined;
  Alerts: undefined;
  Thresholds: undefined;
  MinerThresholds: { minerId: string };
  Recovery: undefined;
  Settings: undefined;
  NetworkFigures: { coin: Coin; shouldFocusPrice?: boolean };
  AlwaysOn: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
