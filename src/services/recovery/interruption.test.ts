import {
  getRecoveryState,
  launchRecoveryApp,
  listRebootGapsMs,
  listSettingsWrites,
  overheatUntilReboot,
  readRecoveryEvents,
} from '../../../test/recoveryHarness';
import { TestApp } from '../../../test/testApp';
import { MINUTE_MS } from '../../constants/time';

/** A second overheat run, which downclocks, reboots three times without effect and gives up. */
async function startSecondRun() {
  const app = await launchRecoveryApp({ undervoltEnabled: true });
  await app.services.settings.updateSettings({ pollS: 60 });
  const miner = await app.addMiner('bitaxe');
  overheatUntilReboot(miner.device);
  await app.advanceMinutes(5);
  miner.device.rebootTimes.length = 0;
  Object.assign(miner.device.faults, { tempC: 84, ignoresReboot: true });
  await app.advanceMinutes(2);
  return { app, ...miner };
}

/** Fails every commit from the one at `commitIndex` on. Resolves with whether the run reached it. */
async function runUntilKilled(app: TestApp, commitIndex: number): Promise<boolean> {
  let commitCount = 0;
  app.database.beforeStatement = (sql) => {
    if (sql === 'COMMIT') commitCount += 1;
    if (commitCount > commitIndex)
      throw new Error(`Simulated process kill: commitIndex=${commitIndex}`);
  };
  for (let second = 0; second < 250 && commitCount <= commitIndex; second += 5) {
    await app.clock.advanceTime(5000);
  }
  app.stop();
  return commitCount > commitIndex;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

// A kill at any statement of a transaction leaves the same file as a kill at its COMMIT.
it('repeats no action when the app is killed in any transaction of a run', async () => {
  let commitIndex = 0;
  for (; ; commitIndex += 1) {
    const { app, id, device } = await startSecondRun();
    if (!(await runUntilKilled(app, commitIndex))) break;

    const { clock, lan, database } = app;
    database.recoverFromKill();
    const restarted = await TestApp.launch({ clock, lan, databaseFile: database.exportFile() });
    await clock.advanceTime(7 * MINUTE_MS);
    restarted.stop();

    const events = (await readRecoveryEvents(restarted)).slice(2);
    const writeCount = listSettingsWrites(device).length;
    expect({
      commitIndex,
      isWithinLimits: device.rebootTimes.length <= 3 && writeCount <= 1,
      shortGapsMs: listRebootGapsMs(device).filter((gapMs) => gapMs < MINUTE_MS),
      originalMHz: getRecoveryState(restarted, id).tuning?.original.freqMHz,
      downclockAlertCount: events.filter((event) => event === 'downclocked').length,
      runEvents: events.filter((event) => event !== 'downclocked'),
    }).toEqual({
      commitIndex,
      isWithinLimits: true,
      shortGapsMs: [],
      originalMHz: writeCount === 1 ? 525 : undefined,
      downclockAlertCount: writeCount,
      runEvents: ['rebooting', 'rebooting', 'rebooting', 'gave_up'],
    });
  }
  expect(commitIndex).toBeGreaterThan(15);
}, 120_000);
