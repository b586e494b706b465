import type {
  FanSetting,
  MinerSettings,
  PoolAddress,
  SettingsChange,
  SettingsField,
} from './minerSettings';
import { isSamePool } from './poolInput';
import { splitPoolUrl } from './poolUrl';
import type { MinerReading } from './reading';

function isSameFan(first: FanSetting | null, second: FanSetting): boolean {
  if (first?.mode === 'manual' && second.mode === 'manual') {
    return first.speedPct === second.speedPct;
  }
  return first?.mode === second.mode;
}

/** Whether `settings` holds the value that `change` has for `field`. Passwords are not compared. */
export function hasChangedValue(
  settings: MinerSettings,
  change: SettingsChange,
  field: SettingsField,
): boolean {
  if (field === 'pool') return change.pool !== undefined && isSamePool(settings.pool, change.pool);
  if (field === 'fan') return change.fan !== undefined && isSameFan(settings.fan, change.fan);
  return settings[field] === change[field];
}

/** Whether the device mines on `pool` now, as opposed to having stored it. */
export function isMiningOn(reading: MinerReading | null, pool: PoolAddress): boolean {
  const parts = splitPoolUrl(reading?.poolUrl ?? '');
  if (!parts?.port) return false;
  return isSamePool({ ...parts, port: parts.port, worker: reading?.poolWorker ?? '' }, pool);
}
