import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { MINUTE_MS } from '../../src/constants/time';
import { readAllAlerts } from '../../src/db/alertRepository';
import type { AlertKind } from '../../src/domain/alerts/alert';
import { createServices } from '../../src/services/createServices';
import { type TestMiner, TestWorld } from '../testWorld';

const INCIDENTS: [AlertKind, (device: SimulatedMiner) => void][] = [
  ['high_temp', (device) => (device.faults.tempC = 84)],
  ['low_hash', (device) => (device.faults.hashrateFactor = 0.4)],
  ['best_share', (device) => device.submitShare(device.bestShare * 2)],
  ['block_found', (device) => device.findBlock()],
  ['offline', (device) => (device.faults.isOffline = true)],
];

let world: TestWorld;
let bitaxe: TestMiner;

/** Each run is a cold start, 15 minutes after the previous one. */
async function runBackgroundChecks(runCount: number): Promise<void> {
  for (let index = 0; index < runCount; index += 1) {
    await world.clock.advanceTime(15 * MINUTE_MS);
    world.services = await createServices(world.platform);
    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());
  }
}

async function readAlertKinds(): Promise<AlertKind[]> {
  return (await readAllAlerts(world.services.database)).map(({ details }) => details.kind);
}

beforeEach(async () => {
  world = await TestWorld.create();
  bitaxe = await world.addMiner('bitaxe');
  world.phone.setConditions({ isInForeground: false });
  await runBackgroundChecks(2);
});

describe('with only background runs, 15 minutes apart', () => {
  it.each(INCIDENTS)('raises and notifies %s once', async (expectedKind, startIncident) => {
    startIncident(bitaxe.device);

    await runBackgroundChecks(4);

    // A block also records its share as a best share, under the same notification.
    expect((await readAlertKinds()).filter((kind) => kind === expectedKind)).toHaveLength(1);
    expect(world.phone.notifications).toMatchObject([{ minerId: bitaxe.id }]);
  });

  it('raises nothing for a healthy miner', async () => {
    await runBackgroundChecks(8);

    expect(await readAlertKinds()).toEqual([]);
  });

  it('raises nothing while the phone is away from Wi-Fi', async () => {
    bitaxe.device.faults.isOffline = true;
    world.phone.setConditions({ isOnWifi: false });

    await runBackgroundChecks(4);

    expect(await readAlertKinds()).toEqual([]);
  });

  it('raises nothing for a miner that misses one run', async () => {
    bitaxe.device.faults.isOffline = true;
    await runBackgroundChecks(1);
    bitaxe.device.faults.isOffline = false;

    await runBackgroundChecks(1);

    expect(await readAlertKinds()).toEqual([]);
  });
});
