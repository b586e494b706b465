import {
  getRecoveryState,
  PERMANENTLY_STUCK,
  launchRecoveryApp,
  listRebootGapsMs,
  readRecoveryAlerts,
  readRecoveryEvents,
  type RecoveryApp,
} from '../../../test/recoveryHarness';
import type { TestMiner } from '../../../test/testApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createServices } from '../createServices';

const FAILED_RUN_EVENTS = ['rebooting', 'rebooting', 'rebooting', 'gave_up'];

let app: RecoveryApp;
beforeEach(async () => {
  app = await launchRecoveryApp();
});
afterEach(() => app.stop());

async function runBackgroundChecks(runCount: number) {
  for (let index = 0; index < runCount; index += 1) {
    await app.advanceMinutes(15);
    app.services = await createServices(app.platform);
    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());
  }
}

describe('a run', () => {
  it('ends as recovered after the reboot that helps', async () => {
    const { device } = await app.addMiner('bitaxe', { faults: { isStuck: true } });

    await app.advanceMinutes(5);

    expect(device.rebootTimes).toHaveLength(1);
    expect(await readRecoveryAlerts(app)).toMatchObject([
      { event: 'rebooting', reason: 'stuck', attempt: 1 },
      { event: 'recovered', attempts: 1 },
    ]);
  });

  it('starts at the third poll above maxTempC', async () => {
    const { device } = await app.addMiner('bitaxe');
    device.faults.tempC = 84;

    await app.advancePolls(2);
    expect(device.rebootTimes).toHaveLength(0);
    await app.advancePolls(1);

    expect(await readRecoveryAlerts(app)).toMatchObject([{ reason: 'overheat' }]);
  });

  it.each([5, 45, 60])('spaces its attempts 60 s apart with pollS=%d', async (pollS) => {
    await app.services.settings.updateSettings({ pollS });
    const { device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);

    await app.advanceMinutes(10);

    expect(listRebootGapsMs(device)).toEqual([MINUTE_MS, MINUTE_MS]);
  });

  it("keeps the driver's minimum restart interval", async () => {
    const { device } = await app.addMiner('kbox', PERMANENTLY_STUCK);

    await app.advanceMinutes(10);

    expect(listRebootGapsMs(device)).toEqual([90_000, 90_000]);
  });

  it('raises no offline alert while the miner boots', async () => {
    const { id } = await app.addMiner('avalon-q', { faults: { isStuck: true } });

    await app.advanceMinutes(4);

    expect(app.getStatus(id).state).not.toBe('offline');
    expect(getRecoveryState(app, id).run).toMatchObject({ attempts: 1, hold: 'booting' });
  });

  it('adds no SQL statement to a cycle of healthy miners', async () => {
    await app.addMiners([['bitaxe'], ['goldshell']]);
    const statements: string[] = [];
    app.database.beforeStatement = (sql) => statements.push(sql);

    await app.advancePolls(3);

    expect(statements.filter((sql) => sql.includes('recovery_states'))).toEqual([]);
  });

  it('leaves no timer behind when the app stops', async () => {
    await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.advanceMinutes(1);

    app.stop();

    expect(app.clock.pendingTimerCount).toBe(0);
  });

  it('ends when its miner is deleted', async () => {
    const { id, device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.advanceMinutes(1);

    await app.services.miners.deleteMiner(id);
    await app.advanceMinutes(5);

    expect(device.rebootTimes).toHaveLength(1);
    expect(app.services.recovery.store.getState().states.size).toBe(0);
  });
});

describe('after gave_up', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    await app.services.settings.updateSettings({ pollS: 60 });
    miner = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.advanceMinutes(10);
  });

  async function hashForMinutes(minuteCount: number) {
    miner.device.faults.isStuck = false;
    await app.advanceMinutes(minuteCount);
    miner.device.faults.isStuck = true;
    await app.advanceMinutes(10);
  }

  it('does nothing while the miner has been healthy for less than an hour at a time', async () => {
    await hashForMinutes(50);
    await hashForMinutes(50);

    expect(await readRecoveryEvents(app)).toEqual(FAILED_RUN_EVENTS);
  });

  it('acts again after a healthy hour', async () => {
    await hashForMinutes(62);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });

  it('acts again after a reset', async () => {
    await app.services.recovery.resetRun(miner.id);
    await app.advanceMinutes(10);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });
});

describe('the limit of 6 runs in 24 h', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await app.addMiner('bitaxe');
    for (let index = 0; index < 8; index += 1) {
      miner.device.faults.isStuck = true;
      await app.advanceMinutes(3);
    }
  });

  it('stops the seventh run, with one alert', async () => {
    const events = await readRecoveryEvents(app);

    expect(miner.device.rebootTimes).toHaveLength(6);
    expect(events.filter((event) => event === 'run_limit')).toHaveLength(1);
  });

  it('ends a day after the first run', async () => {
    await app.restart(DAY_MS);
    await app.advanceMinutes(1);

    expect(miner.device.rebootTimes).toHaveLength(7);
  });

  it('holds when the clock is set back', async () => {
    app.jumpPhoneClock(-2 * DAY_MS);
    await app.advanceMinutes(5);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });
});

describe('an interrupted run', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.advancePolls(3);
  });

  it.each([HOUR_MS, -HOUR_MS])('keeps its spacing after a clock jump of %d ms', async (jumpMs) => {
    app.jumpPhoneClock(jumpMs);
    await app.advanceMinutes(5);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(MINUTE_MS);
    expect(await readRecoveryEvents(app)).toEqual(FAILED_RUN_EVENTS);
  });

  it('keeps its spacing when the clock jumps forward while the app is closed', async () => {
    app.jumpPhoneClock(HOUR_MS);
    await app.restart();
    await app.advanceMinutes(5);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(MINUTE_MS);
  });

  it('keeps its attempts over hours', async () => {
    for (let index = 0; index < 4; index += 1) {
      await app.restart(5 * HOUR_MS);
      await app.advancePolls(8);
    }

    expect(await readRecoveryEvents(app)).toEqual(FAILED_RUN_EVENTS);
  });

  it('sends nothing to a miner that has recovered meanwhile', async () => {
    miner.device.faults.isStuck = false;

    await app.restart(5 * HOUR_MS);
    await app.advanceMinutes(5);

    expect(await readRecoveryEvents(app)).toEqual(['rebooting', 'recovered']);
  });
});

describe('with the app closed', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await app.addMiner('bitaxe');
    app.stop();
    app.phone.setConditions({ isInForeground: false });
    Object.assign(miner.device.faults, PERMANENTLY_STUCK.faults);
  });

  it('reboots and notifies before the background run ends', async () => {
    await runBackgroundChecks(1);

    expect(miner.device.rebootTimes).toHaveLength(1);
    expect(JSON.stringify(app.phone.notifications)).toContain('Rebooting');
    expect(app.clock.pendingTimerCount).toBe(0);
  });

  it('makes one attempt per background run, and then gives up', async () => {
    await runBackgroundChecks(6);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(15 * MINUTE_MS);
    expect(await readRecoveryEvents(app)).toEqual(FAILED_RUN_EVENTS);
  });
});
