import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool, SimulatedSettings } from '../../simulatorProfile';

const EMPTY_POOL: SimulatedPool = { url: '', worker: '', password: '' };

/** For firmware that stores a write at once and keeps running on the old values until a restart. */
export function createRunningSettings(miner: SimulatedMiner) {
  let snapshot: SimulatedSettings | null = null;
  miner.onReboot(() => (snapshot = null));
  return {
    get: () => snapshot ?? miner.settings,
    /** Call before changing `miner.settings`. */
    keepUntilReboot() {
      snapshot ??= JSON.parse(JSON.stringify(miner.settings)) as SimulatedSettings;
    },
  };
}

export function getPool(settings: SimulatedSettings, index = settings.activePoolIndex) {
  const pool = settings.pools[index] ?? EMPTY_POOL;
  const [host = '', port = '0'] = pool.url.replace(/^.*\/\//, '').split(':');
  return { ...pool, host, port: Number(port) };
}

/** The firmware has failed over past every pool that precedes the active one. */
export function isPoolAlive(miner: SimulatedMiner, index: number): boolean {
  return !miner.faults.isPoolDown && index >= miner.settings.activePoolIndex;
}
