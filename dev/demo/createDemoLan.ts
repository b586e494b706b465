import type { Clock } from '../../src/platform/clock';
import { SimulatedLan } from '../simulators/simulatedLan';
import { DEMO_DEVICES } from './demoDevices';

export function createDemoLan(clock: Clock): SimulatedLan {
  const lan = new SimulatedLan(clock);
  for (const { profileId, ...options } of DEMO_DEVICES) lan.addMiner(profileId, options);
  return lan;
}
