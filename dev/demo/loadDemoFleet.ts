import type { Services } from '../../src/services/createServices';
import type { SimulatorSummary } from '../bridge/bridgeProtocol';
import { addToFleet } from '../simulators/addToFleet';
import { callBridge } from '../standIns/bridgeClient';
import { DEMO_DEVICES } from './demoDevices';
import { seedHistory } from './seedHistory';

const DEMO_KWH_RATE = 0.2;

/** Adds every simulator with history, except the demo devices that are left for Scan to find. */
export async function loadDemoFleet(services: Services): Promise<void> {
  const fleet = [...services.miners.store.getState().miners.values()];
  const simulators = await callBridge<SimulatorSummary[]>({ action: 'list' });
  const entries = simulators.flatMap(({ address, hostname, secret, faults }) => {
    const demoDevice = DEMO_DEVICES.find((device) => device.hostname === hostname);
    const name = demoDevice ? demoDevice.name : hostname;
    const isAdded = fleet.some(({ host }) => host === address);
    return name && !isAdded && !faults.isOffline
      ? [{ host: address, secret, fields: { name } }]
      : [];
  });

  const miners = await addToFleet(services, entries);
  await services.polling.pollMiners(miners.map(({ id }) => id));
  await seedHistory(services, miners);
  if (services.settings.store.getState().kwhRate === null) {
    await services.settings.updateSettings({ kwhRate: DEMO_KWH_RATE });
  }
}
