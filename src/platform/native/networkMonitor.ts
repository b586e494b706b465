import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { isLocalAddress, parseIpv4 } from '../../domain/ipv4';
import type { NetworkMonitor } from '../adapters';

// Without this, NetInfo requests a Google URL every minute on iOS. Each configure() call starts
// from the defaults, so no other file imports NetInfo.
NetInfo.configure({ reachabilityShouldRun: () => false });

const LOCAL_CONNECTION_TYPES: string[] = ['wifi', 'ethernet', 'vpn', 'unknown'];

/** iOS reports 0.0.0.0 for an unknown address, and Android can omit it. */
function getLocalAddress({ details }: NetInfoState): string | null {
  if (!details || !('ipAddress' in details) || typeof details.ipAddress !== 'string') return null;
  const address = parseIpv4(details.ipAddress);
  return address !== null && isLocalAddress(address) ? details.ipAddress : null;
}

export const networkMonitor: NetworkMonitor = {
  async readNetworkState() {
    // fetch() without an interface name returns a cached state.
    const state = await NetInfo.refresh();
    // Android reports `cellular` while Wi-Fi has no internet access.
    const ipAddress = getLocalAddress(state) ?? getLocalAddress(await NetInfo.fetch('wifi'));
    const isOnLocalNetwork = ipAddress !== null || LOCAL_CONNECTION_TYPES.includes(state.type);
    return { isOnLocalNetwork, ipAddress };
  },

  onChange(listener) {
    // NetInfo sends the current state to a new subscriber, and to every subscriber at refresh().
    // Neither is a change, and a listener that reads the state would loop forever.
    let previousConnection: string | undefined;
    return NetInfo.addEventListener((state) => {
      const connection = JSON.stringify([state.type, state.isConnected, getLocalAddress(state)]);
      const hasChanged = previousConnection !== undefined && connection !== previousConnection;
      previousConnection = connection;
      if (hasChanged) listener();
    });
  },
};
