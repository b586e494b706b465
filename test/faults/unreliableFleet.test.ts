import { createSeededRandom } from '../../dev/simulators/seededRandom';
import { NO_FAULTS, type SimulatedFaults } from '../../dev/simulators/simulatedMiner';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { addMixedFleet } from '../mixedFleet';
import { recordTraffic } from '../recordTraffic';
import { TestApp, type TestMiner } from '../testApp';
import { readAlertRows } from './storedRows';

const FAULTS: Partial<SimulatedFaults>[] = [
  { replyFault: 'dropped' },
  { replyFault: 'truncated' },
  { replyDelayMs: 2500 },
  { replyDelayMs: 9000 },
  { isOffline: true },
  { isStuck: true },
  { isPoolDown: true },
  { tempC: 112 },
];

/** Each hour has a few minutes in the foreground with a Wi-Fi loss, and then a background run. */
async function simulateDay(app: TestApp, fleet: TestMiner[]) {
  const { clock, phone, services } = app;
  const getRandom = createSeededRandom(9);

  function changeFaults() {
    for (const { device } of fleet) {
      const choice = getRandom();
      if (choice < 0.3) Object.assign(device.faults, NO_FAULTS);
      else if (choice < 0.34)
        Object.assign(device.faults, FAULTS[Math.floor(getRandom() * FAULTS.length)]);
      else if (choice < 0.35) device.reboot();
    }
  }

  for (let hour = 0; hour < 24; hour += 1) {
    const hourEndsAt = clock.getTimeMs() + HOUR_MS;
    changeFaults();
    phone.setConditions({ isInForeground: true });
    await clock.advanceTime(MINUTE_MS + getRandom() * 5000);
    phone.setConditions({ isOnWifi: false });
    await clock.advanceTime(getRandom() * 8000);
    changeFaults();
    phone.setConditions({ isOnWifi: true });
    await clock.advanceTime(1.5 * MINUTE_MS + getRandom() * 5000);
    phone.setConditions({ isInForeground: false });
    await clock.advanceTime(10 * MINUTE_MS);
    await clock.runUntilSettled(services.background.runBackgroundCheck());
    await clock.advanceTime(hourEndsAt - clock.getTimeMs());
  }
}

describe('100 unreliable miners for 24 hours', () => {
  let app: TestApp;
  let traffic: ReturnType<typeof recordTraffic>;
  const loggedErrors: unknown[] = [];

  beforeAll(async () => {
    // Detached work logs its rejections, and Jest fails the run on any that is unhandled.
    jest.spyOn(console, 'error').mockImplementation((error) => loggedErrors.push(error));
    app = await TestApp.launch();
    traffic = recordTraffic(app.platform);
    await app.services.settings.updateSettings({ pollS: 30, isAutoRecoveryEnabled: true });
    await simulateDay(app, await addMixedFleet(app, 100));
    app.stop();
    await app.clock.advanceTime(MINUTE_MS);
  }, 300_000);

  it('logs no error', () => {
    expect(loggedErrors).toEqual([]);
  });

  it('leaves no socket open', () => {
    expect([...traffic.openEndpoints]).toEqual([]);
  });

  it('leaves no timer running', () => {
    expect(app.clock.pendingTimerCount).toBe(0);
  });

  it('never sends two requests to one port of a miner at once', () => {
    expect([...traffic.overlappingEndpoints]).toEqual([]);
  });

  it('repeats no alert of one miner within 15 minutes', async () => {
    const alerts = (await readAlertRows(app)).filter(({ kind }) => kind !== 'recovery');

    const duplicates = alerts.filter((alert, index) =>
      alerts
        .slice(0, index)
        .some(
          ({ miner_id, kind, created_at }) =>
            miner_id === alert.miner_id &&
            kind === alert.kind &&
            alert.created_at - created_at < 15 * MINUTE_MS,
        ),
    );

    expect(alerts.length).toBeGreaterThan(20);
    expect(duplicates).toEqual([]);
  });

  it('reports no block and no pool change, since none happened', async () => {
    const kinds = new Set((await readAlertRows(app)).map(({ kind }) => kind));

    expect([...kinds].sort()).toEqual(['high_temp', 'low_hash', 'offline', 'recovery']);
  });
});
