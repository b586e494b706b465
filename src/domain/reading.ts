import type { Capability, Coin } from './miner';

export const DEVICE_FAULTS = ['regulator', 'overheat_protection', 'hardware'] as const;
export type DeviceFault = (typeof DEVICE_FAULTS)[number];

/** One poll of one miner, in SI units. A value that the device does not report is null, never 0. */
export interface MinerReading {
  hardwareId: string | null;
  model: string | null;
  hostname: string | null;
  firmware: string | null;
  coin: Coin | null;
  /** The confirmed writes of this model and firmware version. */
  capabilities: Capability[];

  /** Hashes per second; solutions per second for Equihash. */
  hashrateHs: number | null;
  expectedHashrateHs: number | null;
  /** The hottest chip, or the hottest board where the device has no chip sensor. */
  tempC: number | null;
  regulatorTempC: number | null;
  powerW: number | null;
  uptimeS: number | null;

  /** The all-time best share where the firmware keeps one, else the best since boot. */
  bestShare: number | null;
  /** The best share since boot, where the firmware reports it beside the all-time value. */
  sessionBestShare: number | null;
  /** The value of the last printed digit of `bestShare` ("4.29G" gives 1e7); 0 when exact. */
  bestShareResolution: number;
  sharesAccepted: number | null;
  sharesRejected: number | null;

  /** The owner's pool in use, as `scheme://host:port`. Never a developer-fee pool. */
  poolUrl: string | null;
  poolWorker: string | null;
  /** False only when the firmware reports that no pool is alive. */
  isPoolConnected: boolean | null;
  /** True when the pool in use is not the first configured one. */
  isOnFallbackPool: boolean | null;

  /** The firmware reports standby, sleep or pause. */
  isPaused: boolean;
  fault: DeviceFault | null;

  /** The `id` of a `WorkModeOption`. */
  workMode: string | null;
  freqMHz: number | null;
  /** Core voltage of one chip. Null where the device reports only a board or chain voltage. */
  voltageMv: number | null;
  fanPct: number | null;
  fanRpm: number | null;
  wifiRssiDbm: number | null;

  /** The firmware's count of found blocks; a flag counts as 0 or 1. */
  blockCount: number | null;
  /** Height of the block that the miner works on now. */
  blockHeight: number | null;
  /** Above 0, or null. */
  networkDifficulty: number | null;
}

export const EMPTY_READING: MinerReading = {
  hardwareId: null,
  model: null,
  hostname: null,
  firmware: null,
  coin: null,
  capabilities: [],
  hashrateHs: null,
  expectedHashrateHs: null,
  tempC: null,
  regulatorTempC: null,
  powerW: null,
  uptimeS: null,
  bestShare: null,
  sessionBestShare: null,
  bestShareResolution: 0,
  sharesAccepted: null,
  sharesRejected: null,
  poolUrl: null,
  poolWorker: null,
  isPoolConnected: null,
  isOnFallbackPool: null,
  isPaused: false,
  fault: null,
  workMode: null,
  freqMHz: null,
  voltageMv: null,
  fanPct: null,
  fanRpm: null,
  wifiRssiDbm: null,
  blockCount: null,
  blockHeight: null,
  networkDifficulty: null,
};

/** One point of a miner's history. */
export interface Sample {
  sampledAt: number;
  hashrateHs: number | null;
  tempC: number | null;
  powerW: number | null;
}
