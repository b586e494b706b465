import { randomUUID } from 'node:crypto';

import { createMemoryTransports } from '../dev/simulators/memoryTransports';
import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { SimulatedMinerOptions } from '../dev/simulators/simulatedMiner';
import type { SimulatorProfile } from '../dev/simulators/simulatorProfile';
import { createConnection, type ConnectionOptions } from '../src/api/connection';
import { findDriver } from '../src/api/registry';
import { createMinerNetwork } from '../src/api/transport/minerNetwork';
import { ManualClock } from './manualClock';

/** One simulated miner without noise, its driver, and a connection that holds its credential. */
export function connectSimulator(
  profile: string | SimulatorProfile,
  minerOptions: Partial<SimulatedMinerOptions> = {},
  connectionOptions: Partial<ConnectionOptions> = {},
) {
  const clock = new ManualClock();
  const lan = new SimulatedLan(clock);
  const miner = lan.addMiner(profile, { address: '192.168.1.41', noise: 0, ...minerOptions });
  const driver = findDriver(miner.profile.driverId);
  if (!driver) throw new Error(`No driver with id=${miner.profile.driverId}`);

  const random = { createUuid: randomUUID };
  const network = createMinerNetwork({ ...createMemoryTransports(lan), clock, random });
  const credential = miner.secret === null ? null : { username: null, secret: miner.secret };
  const connection = createConnection(network, {
    host: miner.address,
    port: driver.defaultPort,
    type: driver.type,
    priority: 'poll',
    getCredential: () => Promise.resolve(credential),
    ...connectionOptions,
  });
  return { clock, miner, driver, network, connection };
}
