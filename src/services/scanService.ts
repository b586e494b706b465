import { createStore } from 'zustand/vanilla';

import { FAST_PROBE_TIMEOUT_MS, scanHosts, SLOW_PROBE_TIMEOUT_MS } from '../api/hostScanner';
import type { InspectedDevice } from '../api/inspection';
import type { Subnet } from '../domain/ipv4';
import type { Miner } from '../domain/miner';
import { listSubnetHosts, matchToFleet, orderScanHosts, type FleetMatch } from '../domain/scanPlan';
import { IDLE_SCAN, type HostProgress, type ScanState } from '../store/scanStore';
import type { CoreServices } from './createCoreServices';
import { createMinerDraft } from './minerDraft';

export function matchDeviceToFleet(device: InspectedDevice, miners: Iterable<Miner>): FleetMatch {
  const { host, port, reading } = device;
  return matchToFleet({ host, port, hardwareId: reading?.hardwareId ?? null }, [...miners]);
}

export function createScanService({ platform, network, miners, connectivity }: CoreServices) {
  const store = createStore<ScanState>(() => IDLE_SCAN);
  let controller: AbortController | null = null;

  const listMiners = () => [...miners.store.getState().miners.values()];

  function stopScan(): void {
    controller?.abort();
    if (store.getState().phase !== 'scanning') return;
    store.setState(({ progress }) => ({
      phase: 'stopped',
      progress: progress.map((value) => (value === 'probing' ? 'waiting' : value)),
    }));
  }

  function setProgress(host: string, value: HostProgress, device?: InspectedDevice | null): void {
    store.setState((state) => {
      const progress = [...state.progress];
      progress[state.hosts.indexOf(host)] = value;
      // A device with both Ethernet and Wi-Fi answers at two addresses, and is listed once.
      const hardwareId = device?.reading?.hardwareId;
      const isListed = state.devices.some(({ reading }) => reading?.hardwareId === hardwareId);
      const isNew = device && !(hardwareId && isListed);
      return { progress, devices: isNew ? [...state.devices, device] : state.devices };
    });
  }

  /** Probes the hosts of `initialState` that are waiting. */
  async function runScan(initialState: Omit<ScanState, 'phase'>): Promise<void> {
    stopScan();
    if (!connectivity.canReachMiners()) return;
    const { signal } = (controller = new AbortController());
    store.setState({ ...initialState, phase: 'scanning' });

    // Timers stop in the background, and a lost network would look like an empty one.
    const subscriptions = [
      platform.lifecycle.onChange((isInForeground) => {
        if (!isInForeground) stopScan();
      }),
      connectivity.store.subscribe(() => {
        if (!connectivity.canReachMiners()) stopScan();
      }),
    ];
    const hosts = orderScanHosts(
      initialState.hosts.filter((_, index) => initialState.progress[index] === 'waiting'),
      connectivity.store.getState().ipAddress,
      listMiners().map(({ host }) => host),
    );
    try {
      await scanHosts(network, hosts, {
        signal,
        probeTimeoutMs: initialState.isSlowScan ? SLOW_PROBE_TIMEOUT_MS : FAST_PROBE_TIMEOUT_MS,
        onHostStart: (host) => setProgress(host, 'probing'),
        onHostEnd: (host, device) => setProgress(host, device ? 'found' : 'empty', device),
      });
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (!signal.aborted) store.setState({ phase: 'finished' });
    }
  }

  return {
    store,
    stopScan,

    startScan(subnet: Subnet): Promise<void> {
      const hosts = listSubnetHosts(subnet);
      const progress = hosts.map((): HostProgress => 'waiting');
      return runScan({ hosts, progress, devices: [], isSlowScan: false });
    },

    /** Scans the hosts without a miner again, with a longer timeout, and keeps the results. */
    startSlowScan(): Promise<void> {
      const state = store.getState();
      const progress = state.progress.map((value) => (value === 'found' ? value : 'waiting'));
      return runScan({ ...state, progress, isSlowScan: true });
    },

    clearScan(): void {
      stopScan();
      store.setState(IDLE_SCAN);
    },

    /** Adds the new devices, updates the address of the moved ones, and returns the added miners. */
    async saveDevices(devices: InspectedDevice[]): Promise<Miner[]> {
      const matches = devices.map((device) => ({
        device,
        match: matchDeviceToFleet(device, listMiners()),
      }));
      const newDevices = matches.filter(({ match }) => match.relation === 'new');
      const added = await miners.addMiners(
        newDevices.map(({ device }) => createMinerDraft(device)),
      );
      for (const { device, match } of matches) {
        if (match.relation !== 'moved') continue;
        await miners.updateMiner(match.miner.id, { host: device.host, port: device.port });
      }
      return added;
    },
  };
}
