import type { Clock } from '../../src/platform/clock';
import { getProfile } from './profiles';
import { SimulatedMiner, type SimulatedMinerOptions } from './simulatedMiner';
import type { SimulatorProfile } from './simulatorProfile';

/** The simulated devices by display address, such as 192.168.1.41. No packet goes to one. */
export class SimulatedLan {
  readonly miners: SimulatedMiner[] = [];
  private readonly minersByAddress = new Map<string, SimulatedMiner>();

  constructor(readonly clock: Clock) {}

  addMiner(profile: string | SimulatorProfile, options: SimulatedMinerOptions): SimulatedMiner {
    const resolvedProfile = typeof profile === 'string' ? getProfile(profile) : profile;
    const miner = new SimulatedMiner(resolvedProfile, this.clock, options);
    this.miners.push(miner);
    this.minersByAddress.set(miner.address, miner);
    return miner;
  }

  /** Swaps addresses with the device that holds `address`, if there is one. */
  moveMiner(miner: SimulatedMiner, address: string): void {
    const occupant = this.minersByAddress.get(address);
    this.minersByAddress.delete(miner.address);
    if (occupant) {
      occupant.address = miner.address;
      this.minersByAddress.set(occupant.address, occupant);
    }
    miner.address = address;
    this.minersByAddress.set(address, miner);
  }

  findMiner(address: string): SimulatedMiner | undefined {
    return this.minersByAddress.get(address);
  }

  /** Undefined when a request to `address` would time out. */
  findReachableMiner(address: string): SimulatedMiner | undefined {
    const miner = this.findMiner(address);
    return miner?.isReachable() ? miner : undefined;
  }
}
