import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { MINUTE_MS } from '../../src/constants/time';
import type { AlertKind } from '../../src/domain/alerts/alert';
import { createServices } from '../../src/services/createServices';
import { readAlertKinds } from '../alertHarness';
import { type TestMiner, TestApp } from '../testApp';

const INCIDENTS: [AlertKind, (device: SimulatedMiner) => void][] = [
  ['high_temp', (device) => (device.faults.tempC = 84)],
  ['low_hash', (device) => (device.faults.hashrateFactor = 0.4)],
  ['best_share', (device) => device.submitShare(device.bestShare * 2)],
  ['block_found', (device) => device.findBlock()],
  ['offline', (device) => (device.faults.isOffline = true)],
];

let app: TestApp;
let bitaxe: TestMiner;

/** Each run is a cold start, 15 minutes after the previous one. */
async function runBackgroundChecks(runCount: number): Promise<void> {
  for (let index = 0; index < runCount; index += 1) {
    await app.clock.advanceTime(15 * MINUTE_MS);
    app.services = await createServices(app.platform);
    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());
  }
}

beforeEach(async () => {
  app = await TestApp.create();
  bitaxe = await app.addMiner('bitaxe');
  app.phone.setConditions({ isInForeground: false });
  await runBackgroundChecks(2);
});

describe('with only background runs, 15 minutes apart', () => {
  it.each(INCIDENTS)('raises and notifies %s once', async (expectedKind, startIncident) => {
    startIncident(bitaxe.device);

    await runBackgroundChecks(4);

    // A block also records its share as a best share, under the same notification.
    expect((await readAlertKinds(app)).filter((kind) => kind === expectedKind)).toHaveLength(1);
    expect(app.phone.notifications).toMatchObject([{ minerId: bitaxe.id }]);
  });

  it('raises nothing for a healthy miner', async () => {
    await runBackgroundChecks(8);

    expect(await readAlertKinds(app)).toEqual([]);
  });

  it('raises nothing while the phone is away from Wi-Fi', async () => {
    bitaxe.device.faults.isOffline = true;
    app.phone.setConditions({ isOnWifi: false });

    await runBackgroundChecks(4);

    expect(await readAlertKinds(app)).toEqual([]);
  });

  it('raises nothing for a miner that misses one run', async () => {
    bitaxe.device.faults.isOffline = true;
    await runBackgroundChecks(1);
    bitaxe.device.faults.isOffline = false;

    await runBackgroundChecks(1);

    expect(await readAlertKinds(app)).toEqual([]);
  });
});
