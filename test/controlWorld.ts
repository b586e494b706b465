import type { ControlState, PoolChange } from '../src/domain/minerSettings';
import type { ControlService } from '../src/services/control/controlService';
import type { SavedPoolDraft } from '../src/services/control/savedPoolService';
import { TestWorld, type TestMiner, type TestMinerOptions } from './testWorld';

export const NEW_POOL: PoolChange = {
  host: 'solo.example',
  port: 21496,
  worker: 'bc1qnew.desk',
  password: 'new-secret',
};

export const SAVED_POOL_DRAFT: SavedPoolDraft = {
  name: 'Solo lottery',
  host: 'solo.example',
  port: 21496,
  worker: 'bc1qnew',
  coin: 'BTC',
  mode: 'solo',
};

/** A running app with miners that have been polled once. */
export async function launchControlWorld(...entries: [string, TestMinerOptions?][]) {
  const world = await TestWorld.launch();
  const miners = await world.addMiners(entries);
  await world.advancePolls(1);
  const [first, second, third] = miners as [TestMiner, TestMiner, TestMiner];
  const runControl = <Result>(operation: (control: ControlService) => Promise<Result>) =>
    world.clock.runUntilSettled(operation(world.services.control));
  return { world, miners, ...first, first, second, third, runControl };
}

/** The HTTP requests other than GET that `device` has received. */
export function listHttpWrites({ requests }: TestMiner['device']) {
  return requests.filter(({ line }) => /^(POST|PUT|PATCH|DELETE) /.test(line));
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
