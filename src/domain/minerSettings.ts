import type { Capability } from './miner';

/** A `stratum+tcp://` pool. `host` has no scheme and no port. */
export interface PoolAddress {
  host: string;
  port: number;
  worker: string;
}

export interface PoolChange extends PoolAddress {
  /** Null keeps the password that the device stores, or sends `x` where it cannot keep one. */
  password: string | null;
}

export type FanSetting = { mode: 'auto' } | { mode: 'manual'; speedPct: number };

export interface NumericRange {
  min: number;
  max: number;
  step: number;
  /** The device's own presets in ascending order, where it lists them. */
  options?: number[];
}

export const WORK_MODE_LEVELS = ['eco', 'default', 'performance'] as const;
export type WorkModeLevel = (typeof WORK_MODE_LEVELS)[number];

export interface WorkModeOption {
  /** Unique for one device, and readable, because Miner Detail shows it: "Eco", "Super", "415MHz". */
  id: string;
  /** The vendor-neutral meaning, which lets one group action address different firmware. */
  level: WorkModeLevel | null;
  /** The tuning that the mode applies, where known. */
  freqMHz?: number;
  voltageMv?: number;
}

/** The configured values of a device, which can differ from the running ones until a restart. */
export interface MinerSettings {
  /** The primary pool. */
  pool: PoolAddress | null;
  workMode: string | null;
  freqMHz: number | null;
  voltageMv: number | null;
  fan: FanSetting | null;
}

/** What a device lets the app change, read uncached before every write. */
export interface ControlState {
  capabilities: Capability[];
  settings: MinerSettings;
  workModes: WorkModeOption[];
  /** Each range is present exactly when its capability is. */
  frequencyRange: NumericRange | null;
  voltageRange: NumericRange | null;
  fanRange: NumericRange | null;
  /** Settings writes need `MinerConnection.oneTimeCode`. */
  needsOneTimeCode: boolean;
}

/** Holds only the fields that the user edited. */
export interface SettingsChange {
  pool?: PoolChange;
  workMode?: string;
  freqMHz?: number;
  voltageMv?: number;
  fan?: FanSetting;
}

export type SettingsField = keyof SettingsChange;
