import type { Miner } from '../src/domain/miner';
import type { ControlState } from '../src/domain/minerSettings';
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

/** A Bitaxe Gamma at its default tuning. */
export function buildControlState(overrides: Partial<ControlState> = {}): ControlState {
  return {
    capabilities: ['pool', 'workMode', 'frequency', 'voltage', 'fan', 'reboot'],
    settings: {
      pool: { host: 'pool.example', port: 3333, worker: 'bc1qold.desk' },
      workMode: 'Default',
      freqMHz: 525,
      voltageMv: 1150,
      fan: { mode: 'auto' },
    },
    workModes: [
      { id: 'Eco', level: 'eco', freqMHz: 400, voltageMv: 1100 },
      { id: 'Default', level: 'default', freqMHz: 525, voltageMv: 1150 },
    ],
    frequencyRange: { min: 400, max: 625, step: 1, options: [400, 490, 525, 550, 625] },
    voltageRange: { min: 1000, max: 1250, step: 1, options: [1000, 1100, 1150, 1250] },
    fanRange: { min: 25, max: 100, step: 5 },
    needsOneTimeCode: false,
    ...overrides,
  };
}
