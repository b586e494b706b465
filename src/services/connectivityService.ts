import { createStore } from 'zustand/vanilla';

import type { NetworkState, PermissionStatus } from '../platform/adapters';
import type { Unsubscribe } from '../platform/clock';
import { logError, runDetached } from '../utils/runDetached';
import { createSerialQueue } from '../utils/serialQueue';
import type { MinerService } from './minerService';
import type { ServiceContext } from './serviceContext';

export interface ConnectivityState extends NetworkState {
  localNetworkPermission: PermissionStatus;
}

/** Polling goes on while the network is unknown: the polls show whether miners answer. */
const UNKNOWN_NETWORK: NetworkState = { isOnLocalNetwork: true, ipAddress: null };

function createErrorFallback<const Value>(value: Value) {
  return (error: unknown): Value => {
    logError(error);
    return value;
  };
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
    ...UNKNOWN_NETWORK,
    localNetworkPermission: 'unknown',
  }));
  const enqueue = createSerialQueue();
  let hasRequestedAccess = false;

  /** Never rejects and always updates the store, because polling resumes on that update. */
  function refreshConnectivity(): Promise<void> {
    return enqueue(async () => {
      const networkState = await platform.network
        .readNetworkState()
        .catch(createErrorFallback(UNKNOWN_NETWORK));
      // The first check shows the system prompt, which must not precede its explanation.
      const mayPrompt = hasRequestedAccess || miners.store.getState().miners.size > 0;
      const localNetworkPermission =
        mayPrompt && networkState.isOnLocalNetwork
          ? await platform.localNetwork
              .checkAccess(networkState.ipAddress)
              .catch(createErrorFallback('unknown'))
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
