import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { networkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const buildState = (type: string, ipAddress?: string) =>
  ({ type, isConnected: true, details: { ipAddress } }) as NetInfoState;

function readState(state: NetInfoState, wifiAddress?: string) {
  jest.mocked(NetInfo.refresh).mockResolvedValue(state);
  jest.mocked(NetInfo.fetch).mockResolvedValue(buildState(state.type, wifiAddress));
  return networkMonitor.readNetworkState();
}

function subscribeOnWifi() {
  const listener = jest.fn();
  networkMonitor.onChange(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  emitState?.(buildState('wifi', '10.0.0.7'));
  return { listener, emitState };
}

describe('networkMonitor', () => {
  it('disables the reachability request on import', () => {
    const configuration = jest.mocked(NetInfo.configure).mock.calls[0]?.[0];

    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it('reports the private address of the default network', async () => {
    expect(await readState(buildState('wifi', '192.168.1.20'))).toEqual({
      isOnLocalNetwork: true,
      ipAddress: '192.168.1.20',
    });
  });

  it.each(['wifi', 'ethernet', 'vpn', 'unknown'])(
    'treats %s as local without an address',
    async (type) => {
      expect(await readState(buildState(type))).toEqual({
        isOnLocalNetwork: true,
        ipAddress: null,
      });
    },
  );

  it('finds Wi-Fi without internet access behind a cellular default network', async () => {
    expect(await readState(buildState('cellular'), '10.0.0.7')).toEqual({
      isOnLocalNetwork: true,
      ipAddress: '10.0.0.7',
    });
  });

  it.each(['0.0.0.0', '203.0.113.9', 'fe80::1', undefined])(
    'is not local on cellular with Wi-Fi address %s',
    async (wifiAddress) => {
      expect(await readState(buildState('cellular'), wifiAddress)).toEqual({
        isOnLocalNetwork: false,
        ipAddress: null,
      });
    },
  );

  it('ignores the current state that NetInfo sends to a new subscriber', () => {
    const { listener } = subscribeOnWifi();

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores the unchanged state that refresh() emits', () => {
    const { listener, emitState } = subscribeOnWifi();

    emitState?.(buildState('cellular'));
    emitState?.(buildState('cellular'));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
