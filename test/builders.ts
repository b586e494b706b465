import type { Miner } from '../src/domain/miner';
import { EMPTY_READING, type MinerReading } from '../src/domain/reading';
import { INITIAL_STATUS, type MinerStatus } from '../src/domain/status';
import { START_TIME_MS } from './manualClock';

export function buildMiner(overrides: Partial<Miner> = {}): Miner {
  return {
    id: 'miner-1',
    name: 'Desk Gamma',
    host: '192.168.1.41',
    port: 80,
    type: 'axeos',
    driverId: 'bitaxe',
    model: 'Bitaxe Gamma',
    hardwareId: '02:A0:C0:A8:01:29',
    coin: 'BTC',
    mode: 'solo',
    capabilities: [],
    estimatedPowerW: null,
    isMonitoringSuspended: false,
    createdAt: START_TIME_MS,
    syncVersion: 1,
    updatedAt: START_TIME_MS,
    updatedBy: 'installation-1',
    ...overrides,
  };
}

/** A healthy Bitaxe. */
export function buildReading(overrides: Partial<MinerReading> = {}): MinerReading {
  return {
    ...EMPTY_READING,
    coin: 'BTC',
    hashrateHs: 1.2e12,
    tempC: 58,
    powerW: 18,
    uptimeS: 86_400,
    ...overrides,
  };
}

export function buildStatus(overrides: Partial<MinerStatus> = {}): MinerStatus {
  return {
    ...INITIAL_STATUS,
    state: 'online',
    reading: buildReading(),
    lastSeenAt: START_TIME_MS,
    ...overrides,
  };
}
