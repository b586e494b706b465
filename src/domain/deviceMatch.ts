import type { Miner, MinerType } from './miner';
import type { MinerReading } from './reading';

export interface ObservedDevice {
  type: MinerType;
  driverId: string;
  /** Null when the device needs a credential for reading. */
  reading: MinerReading | null;
}

/** Whether the values of `device` may be attributed to `miner`. Writes use a stricter check. */
export function isSameDevice(miner: Miner, { type, driverId, reading }: ObservedDevice): boolean {
  if (miner.hardwareId && reading?.hardwareId) return miner.hardwareId === reading.hardwareId;
  if (miner.driverId === null) return true;
  if (driverId === miner.driverId) {
    return !miner.model || !reading?.model || miner.model === reading.model;
  }
  // Without a MAC address, new firmware of the same family and algorithm is taken as an update.
  return !miner.hardwareId && type === miner.type && reading?.coin === miner.coin;
}
