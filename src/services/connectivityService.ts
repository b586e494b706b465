import { createStore } from 'zustand/vanilla';

import type { NetworkState, PermissionStatus } from '../platform/adapters';
import type { Unsubscribe } from '../platform/clock';
import { runDetached } from '../utils/runDetached';
import { createSerialQueue } from '../utils/serialQueue';
import type { MinerService } from './minerService';
import type { ServiceContext } from './serviceContext';

export interface ConnectivityState extends NetworkState {
  localNetworkPermission: PermissionStatus;
}

/** Why miners cannot be reached, or null when they can. */
export function selectNetworkProblem(state: ConnectivityState) {
  if (!state.isOnLocalNetwork) return 'no_wifi' as const;
  return state.localNetworkPermission === 'denied' ? ('permission_denied' as const) : null;
}

export type ConnectivityService = ReturnType<typeof createConnectivityService>;

export function createConnectivityService({
  platform,
  miners,
}: ServiceContext & { miners: MinerService }) {
  const store = createStore<ConnectivityState>(() => ({
    isOnLocalNetwork: true,
    ipAddress: null,
    localNetworkPermission: 'unknown',
  }));
  const enqueue = createSerialQueue();
  let hasRequestedAccess = false;

  function refreshConnectivity(): Promise<void> {
    return enqueue(async () => {
      const networkState = await platform.network.readNetworkState();
      // The first check shows the system prompt, which must not precede its explanation.
      const mayPrompt = hasRequestedAccess || miners.store.getState().miners.size > 0;
      const localNetworkPermission =
        mayPrompt && networkState.isOnLocalNetwork
          ? await platform.localNetwork.checkAccess(networkState.ipAddress)
          : store.getState().localNetworkPermission;
      store.setState({ ...networkState, localNetworkPermission });
    });
  }

  return {
    store,
    refreshConnectivity,
    canReachMiners: () => selectNetworkProblem(store.getState()) === null,
    requestLocalNetworkAccess(): Promise<void> {
      hasRequestedAccess = true;
      return refreshConnectivity();
    },
    startWatching: (): Unsubscribe =>
      platform.network.onChange(() => runDetached(refreshConnectivity())),
  };
}
