import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { Miner } from '../src/domain/miner';
import type { FleetRecords } from '../src/domain/sync/fleetRecords';
import type { NewMiner } from '../src/services/minerService';
import { MemoryCloud } from './adapters/memorySyncStore';
import { ManualClock } from './manualClock';
import { TestWorld, type WorldOptions } from './testWorld';

export function buildRecords(overrides: Partial<FleetRecords> = {}): FleetRecords {
  return { miners: [], tombstones: [], aliases: [], rules: [], ...overrides };
}

/** The fields of the device with this index, which are the same on every installation. */
export function buildDeviceFields(deviceIndex: number): NewMiner {
  const macSuffix = deviceIndex.toString(16).toUpperCase().padStart(4, '0');
  return {
    name: `Garage Gamma ${deviceIndex}`,
    host: `192.168.${10 + Math.floor(deviceIndex / 250)}.${1 + (deviceIndex % 250)}`,
    port: 80,
    type: 'axeos',
    driverId: 'bitaxe',
    model: 'Bitaxe Gamma',
    hardwareId: `02:00:00:00:${macSuffix.slice(0, 2)}:${macSuffix.slice(2)}`,
    coin: 'BTC',
    mode: 'solo',
    capabilities: ['pool', 'workMode', 'frequency', 'voltage', 'fan', 'identify', 'reboot'],
    estimatedPowerW: null,
  };
}

/** What the installations of one owner share. */
export function createHousehold() {
  const clock = new ManualClock();
  return { clock, lan: new SimulatedLan(clock), cloud: new MemoryCloud() };
}

/** An installation with sync turned on. It syncs only on request until it is started. */
export async function createInstallation(options: WorldOptions): Promise<TestWorld> {
  const world = await TestWorld.create(options);
  await world.services.sync.setSyncEnabled(true);
  return world;
}

export async function createPair() {
  const household = createHousehold();
  const phone = await createInstallation(household);
  const tablet = await createInstallation(household);
  return { ...household, phone, tablet };
}

/** Moves the clock first, so that no two actions of the user share a timestamp. */
export async function addDevice(world: TestWorld, index: number, fields: Partial<NewMiner> = {}) {
  world.clock.jumpWallClock(1000);
  const miners = await world.services.miners.addMiners([
    { ...buildDeviceFields(index), ...fields },
  ]);
  return miners[0] as Miner;
}

export function addDevices(world: TestWorld, deviceCount: number, firstIndex = 0) {
  return world.services.miners.addMiners(
    Array.from({ length: deviceCount }, (_, index) => buildDeviceFields(firstIndex + index)),
  );
}

export async function syncInOrder(...worlds: TestWorld[]): Promise<void> {
  for (const world of worlds) await world.services.sync.syncNow();
}

export function listMiners(world: TestWorld): Miner[] {
  return [...world.services.miners.store.getState().miners.values()];
}

export function getMinerId(world: TestWorld, name: string): string {
  const miner = listMiners(world).find((candidate) => candidate.name === name);
  if (!miner) throw new Error(`No miner with name=${name}`);
  return miner.id;
}

export function listMinerNames(world: TestWorld): string[] {
  return listMiners(world)
    .map(({ name }) => name)
    .sort();
}

export async function exportFleetText(world: TestWorld): Promise<string> {
  await world.services.sync.exportFleet();
  return world.phone.sharedFiles.at(-1)?.text ?? '';
}

export async function previewFile(world: TestWorld, text: string) {
  world.phone.pickedFileText = text;
  const preview = await world.services.sync.previewImport();
  if (!preview || 'problem' in preview) throw new Error(`Refused: ${JSON.stringify(preview)}`);
  return preview;
}

export async function importFile(world: TestWorld, text: string, shouldRestoreDeleted = false) {
  const { file } = await previewFile(world, text);
  return world.services.sync.importFleet(file, { shouldRestoreDeleted });
}
