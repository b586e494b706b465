import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool, SimulatedSettings } from '../../simulatorProfile';

export interface PoolSlot {
  url: string;
  user: string;
  pass: string;
}

export function applySettings(miner: SimulatedMiner, settings: Partial<SimulatedSettings>): void {
  if (!miner.faults.ignoresWrites) Object.assign(miner.settings, settings);
}

/** A negative speed selects automatic control. */
export function getFanSettings(speedPct: number): Partial<SimulatedSettings> {
  return speedPct < 0 ? { isFanAuto: true } : { isFanAuto: false, fanPct: speedPct };
}

/** Hashrate and power follow the frequency, so a mode scales it by the ratio of the two loads. */
export function getWorkModeSettings(
  { settings }: SimulatedMiner,
  workMode: string,
  getLoad: (workMode: string) => number,
): Partial<SimulatedSettings> {
  const loadRatio = getLoad(workMode) / getLoad(settings.workMode ?? workMode);
  return { workMode, freqMHz: Math.round(settings.freqMHz * loadRatio) };
}

export function convertSlotsToPools(slots: PoolSlot[]): SimulatedPool[] {
  return slots
    .filter(({ url }) => url !== '')
    .map(({ url, user, pass }) => ({
      url: url.includes('://') ? url : `stratum+tcp://${url}`,
      worker: user,
      password: pass,
    }));
}

export function convertPoolsToSlots(pools: SimulatedPool[]): PoolSlot[] {
  return pools.map(({ url, worker, password }) => ({ url, user: worker, pass: password }));
}
