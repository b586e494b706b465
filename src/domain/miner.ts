export const MINER_TYPES = ['axeos', 'json_asic', 'cgminer'] as const;
export type MinerType = (typeof MINER_TYPES)[number];

export const COINS = ['BTC', 'LTC', 'ZEC'] as const;
export type Coin = (typeof COINS)[number];

export const ALGORITHM_NAMES: Record<Coin, string> = {
  BTC: 'SHA-256',
  LTC: 'Scrypt',
  ZEC: 'Equihash',
};

export const MINING_MODES = ['solo', 'pool'] as const;
export type MiningMode = (typeof MINING_MODES)[number];

export const CAPABILITIES = [
  'pool',
  'workMode',
  'frequency',
  'voltage',
  'fan',
  'identify',
  'reboot',
  'pause',
] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const DEFAULT_PORTS: Record<MinerType, number> = { axeos: 80, json_asic: 80, cgminer: 4028 };

/** Decides which of two copies of a synced record wins. */
export interface SyncMetadata {
  syncVersion: number;
  updatedAt: number;
  /** Id of the installation that wrote this version. */
  updatedBy: string;
}

/** Every timestamp in the app is in milliseconds since the Unix epoch. */
export interface Miner extends SyncMetadata {
  id: string;
  name: string;
  host: string;
  port: number;
  type: MinerType;
  /** Null until a device has answered at `host`. */
  driverId: string | null;
  model: string | null;
  /** The MAC address in the form of `normalizeMacAddress`, where the firmware reports one. */
  hardwareId: string | null;
  /** Null for an algorithm outside the three supported coins. */
  coin: Coin | null;
  mode: MiningMode;
  capabilities: Capability[];
  /** Used while the miner hashes and reports no power. */
  estimatedPowerW: number | null;
  isMonitoringSuspended: boolean;
  createdAt: number;
}

/** What remains of a deleted miner, so that sync does not bring it back. */
export interface MinerTombstone extends SyncMetadata {
  id: string;
  hardwareId: string | null;
  deletedAt: number;
}

/** A device password or API key. Stored only in the secure store. */
export interface Credential {
  /** Null selects the driver's default user name. */
  username: string | null;
  secret: string;
}
