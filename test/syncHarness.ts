import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { Miner } from '../src/domain/miner';
import type { FleetRecords } from '../src/domain/sync/fleetRecords';
import type { NewMiner } from '../src/services/minerService';
import { MemoryCloud } from './adapters/memorySyncStore';
import { ManualClock } from './manualClock';
import { TestApp, type TestAppOptions } from './testApp';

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
export function createSyncEnvironment() {
  const clock = new ManualClock();
  return { clock, lan: new SimulatedLan(clock), cloud: new MemoryCloud() };
}

/** An installation with sync turned on. It syncs only on request until it is started. */
export async function createInstallation(options: TestAppOptions): Promise<TestApp> {
  const app = await TestApp.create(options);
  await app.services.sync.setSyncEnabled(true);
  return app;
}

export async function createPair() {
  const environment = createSyncEnvironment();
  const phone = await createInstallation(environment);
  const tablet = await createInstallation(environment);
  return { ...environment, phone, tablet };
}

/** Moves the clock first, so that no two actions of the user share a timestamp. */
export async function addDevice(app: TestApp, index: number, fields: Partial<NewMiner> = {}) {
  app.clock.jumpWallClock(1000);
  const miners = await app.services.miners.addMiners([{ ...buildDeviceFields(index), ...fields }]);
  return miners[0] as Miner;
}

export function addDevices(app: TestApp, deviceCount: number, firstIndex = 0) {
  return app.services.miners.addMiners(
    Array.from({ length: deviceCount }, (_, index) => buildDeviceFields(firstIndex + index)),
  );
}

export async function syncInOrder(...apps: TestApp[]): Promise<void> {
  for (const app of apps) await app.services.sync.syncNow();
}

export function listMiners(app: TestApp): Miner[] {
  return [...app.services.miners.store.getState().miners.values()];
}

export function getMinerId(app: TestApp, name: string): string {
  const miner = listMiners(app).find((candidate) => candidate.name === name);
  if (!miner) throw new Error(`No miner with name=${name}`);
  return miner.id;
}

export function listMinerNames(app: TestApp): string[] {
  return listMiners(app)
    .map(({ name }) => name)
    .sort();
}

export async function exportFleetText(app: TestApp): Promise<string> {
  await app.services.sync.exportFleet();
  return app.phone.sharedFiles.at(-1)?.text ?? '';
}

export async function previewFile(app: TestApp, text: string) {
  app.phone.pickedFileText = text;
  const preview = await app.services.sync.previewImport();
  if (!preview || 'problem' in preview) throw new Error(`Refused: ${JSON.stringify(preview)}`);
  return preview;
}

export async function importFile(app: TestApp, text: string, shouldRestoreDeleted = false) {
  const { file } = await previewFile(app, text);
  return app.services.sync.importFleet(file, { shouldRestoreDeleted });
}
