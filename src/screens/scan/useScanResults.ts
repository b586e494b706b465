import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';

import type { InspectedDevice } from '../../api/inspection';
import type { Miner } from '../../domain/miner';
import type { FleetMatch } from '../../domain/scanPlan';
import { useServices } from '../../hooks/useServices';
import { useFleet } from '../../hooks/useStores';
import { matchDeviceToFleet } from '../../services/scanService';

const RENDER_INTERVAL_MS = 100;

/** The store changes twice per address, so progress is throttled. A new phase shows at once. */
function useThrottledScanState() {
  const { scan, platform } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      let cancelTimer: (() => void) | null = null;
      function notifyListener() {
        cancelTimer?.();
        cancelTimer = null;
        listener();
      }
      const unsubscribe = scan.store.subscribe((state, previousState) => {
        if (state.phase !== previousState.phase) notifyListener();
        else cancelTimer ??= platform.clock.startTimer(RENDER_INTERVAL_MS, notifyListener);
      });
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    },
    [scan, platform],
  );
  return useSyncExternalStore(subscribe, scan.store.getState);
}

/** A match searches the whole fleet, so each device is matched once. */
function createFleetMatcher(miners: ReadonlyMap<string, Miner>) {
  const matches = new WeakMap<InspectedDevice, FleetMatch>();
  return (device: InspectedDevice): FleetMatch => {
    const match = matches.get(device) ?? matchDeviceToFleet(device, miners.values());
    matches.set(device, match);
    return match;
  };
}

/** The scan, and its devices with their relation to the fleet. Each starts out selected. */
export function useScanResults() {
  const scanState = useThrottledScanState();
  const miners = useFleet((state) => state.miners);
  const matchDevice = useMemo(() => createFleetMatcher(miners), [miners]);
  const [deselectedHosts, setDeselectedHosts] = useState<ReadonlySet<string>>(new Set());
  const { devices } = scanState;

  const results = useMemo(
    () =>
      devices.map((device, index) => {
        const match = matchDevice(device);
        const isSelected = match.relation !== 'added' && !deselectedHosts.has(device.host);
        const edges = { isFirst: index === 0, isLast: index === devices.length - 1 };
        return { key: device.host, device, match, isSelected, ...edges };
      }),
    [devices, matchDevice, deselectedHosts],
  );
  const selectHosts = useCallback((hosts: string[], isSelected: boolean) => {
    setDeselectedHosts((previousHosts) => {
      const nextHosts = new Set(previousHosts);
      hosts.forEach((host) => (isSelected ? nextHosts.delete(host) : nextHosts.add(host)));
      return nextHosts;
    });
  }, []);
  return { scanState, results, selectHosts };
}
