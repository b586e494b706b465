import {
  getRecoveryState,
  HUNG,
  launchRecoveryWorld,
  listRebootGapsMs,
  readRecoveryAlerts,
  readRecoveryEvents,
  type RecoveryWorld,
} from '../../../test/recoveryHarness';
import type { TestMiner } from '../../../test/testWorld';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createServices } from '../createServices';

const FAILED_RUN_EVENTS = ['rebooting', 'rebooting', 'rebooting', 'gave_up'];

let world: RecoveryWorld;
beforeEach(async () => {
  world = await launchRecoveryWorld();
});
afterEach(() => world.stop());

async function runBackgroundChecks(runCount: number) {
  for (let index = 0; index < runCount; index += 1) {
    await world.advanceMinutes(15);
    world.services = await createServices(world.platform);
    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());
  }
}

describe('a run', () => {
  it('ends as recovered after the reboot that helps', async () => {
    const { device } = await world.addMiner('bitaxe', { faults: { isStuck: true } });

    await world.advanceMinutes(5);

    expect(device.rebootTimes).toHaveLength(1);
    expect(await readRecoveryAlerts(world)).toMatchObject([
      { event: 'rebooting', reason: 'stuck', attempt: 1 },
      { event: 'recovered', attempts: 1 },
    ]);
  });

  it('starts at the third poll above maxTempC', async () => {
    const { device } = await world.addMiner('bitaxe');
    device.faults.tempC = 84;

    await world.advancePolls(2);
    expect(device.rebootTimes).toHaveLength(0);
    await world.advancePolls(1);

    expect(await readRecoveryAlerts(world)).toMatchObject([{ reason: 'overheat' }]);
  });

  it.each([5, 45, 60])('spaces its attempts 60 s apart with pollS=%d', async (pollS) => {
    await world.services.settings.updateSettings({ pollS });
    const { device } = await world.addMiner('bitaxe', HUNG);

    await world.advanceMinutes(10);

    expect(listRebootGapsMs(device)).toEqual([MINUTE_MS, MINUTE_MS]);
  });

  it("keeps the driver's minimum restart interval", async () => {
    const { device } = await world.addMiner('kbox', HUNG);

    await world.advanceMinutes(10);

    expect(listRebootGapsMs(device)).toEqual([90_000, 90_000]);
  });

  it('raises no offline alert while the miner boots', async () => {
    const { id } = await world.addMiner('avalon-q', { faults: { isStuck: true } });

    await world.advanceMinutes(4);

    expect(world.getStatus(id).state).not.toBe('offline');
    expect(getRecoveryState(world, id).run).toMatchObject({ attempts: 1, hold: 'booting' });
  });

  it('adds no SQL statement to a cycle of healthy miners', async () => {
    await world.addMiners([['bitaxe'], ['goldshell']]);
    const statements: string[] = [];
    world.database.beforeStatement = (sql) => statements.push(sql);

    await world.advancePolls(3);

    expect(statements.filter((sql) => sql.includes('recovery_states'))).toEqual([]);
  });

  it('leaves no timer behind when the app stops', async () => {
    await world.addMiner('bitaxe', HUNG);
    await world.advanceMinutes(1);

    world.stop();

    expect(world.clock.pendingTimerCount).toBe(0);
  });

  it('ends when its miner is deleted', async () => {
    const { id, device } = await world.addMiner('bitaxe', HUNG);
    await world.advanceMinutes(1);

    await world.services.miners.deleteMiner(id);
    await world.advanceMinutes(5);

    expect(device.rebootTimes).toHaveLength(1);
    expect(world.services.recovery.store.getState().states.size).toBe(0);
  });
});

describe('after gave_up', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    await world.services.settings.updateSettings({ pollS: 60 });
    miner = await world.addMiner('bitaxe', HUNG);
    await world.advanceMinutes(10);
  });

  async function hashFor(minuteCount: number) {
    miner.device.faults.isStuck = false;
    await world.advanceMinutes(minuteCount);
    miner.device.faults.isStuck = true;
    await world.advanceMinutes(10);
  }

  it('does nothing while the miner has been healthy for less than an hour at a time', async () => {
    await hashFor(50);
    await hashFor(50);

    expect(await readRecoveryEvents(world)).toEqual(FAILED_RUN_EVENTS);
  });

  it('acts again after a healthy hour', async () => {
    await hashFor(62);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });

  it('acts again after a reset', async () => {
    await world.services.recovery.resetRun(miner.id);
    await world.advanceMinutes(10);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });
});

describe('the limit of 6 runs in 24 h', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await world.addMiner('bitaxe');
    for (let index = 0; index < 8; index += 1) {
      miner.device.faults.isStuck = true;
      await world.advanceMinutes(3);
    }
  });

  it('stops the seventh run, with one alert', async () => {
    const events = await readRecoveryEvents(world);

    expect(miner.device.rebootTimes).toHaveLength(6);
    expect(events.filter((event) => event === 'run_limit')).toHaveLength(1);
  });

  it('ends a day after the first run', async () => {
    await world.restart(DAY_MS);
    await world.advanceMinutes(1);

    expect(miner.device.rebootTimes).toHaveLength(7);
  });

  it('holds when the clock is set back', async () => {
    world.jumpPhoneClock(-2 * DAY_MS);
    await world.advanceMinutes(5);

    expect(miner.device.rebootTimes).toHaveLength(6);
  });
});

describe('an interrupted run', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await world.addMiner('bitaxe', HUNG);
    await world.advancePolls(3);
  });

  it.each([HOUR_MS, -HOUR_MS])('keeps its spacing after a clock jump of %d ms', async (jumpMs) => {
    world.jumpPhoneClock(jumpMs);
    await world.advanceMinutes(5);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(MINUTE_MS);
    expect(await readRecoveryEvents(world)).toEqual(FAILED_RUN_EVENTS);
  });

  it('keeps its spacing when the clock jumps forward while the app is closed', async () => {
    world.jumpPhoneClock(HOUR_MS);
    await world.restart();
    await world.advanceMinutes(5);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(MINUTE_MS);
  });

  it('keeps its attempts over hours', async () => {
    for (let index = 0; index < 4; index += 1) {
      await world.restart(5 * HOUR_MS);
      await world.advancePolls(8);
    }

    expect(await readRecoveryEvents(world)).toEqual(FAILED_RUN_EVENTS);
  });

  it('sends nothing to a miner that has come back meanwhile', async () => {
    miner.device.faults.isStuck = false;

    await world.restart(5 * HOUR_MS);
    await world.advanceMinutes(5);

    expect(await readRecoveryEvents(world)).toEqual(['rebooting', 'recovered']);
  });
});

describe('with the app closed', () => {
  let miner: TestMiner;
  beforeEach(async () => {
    miner = await world.addMiner('bitaxe');
    world.stop();
    world.phone.setConditions({ isInForeground: false });
    Object.assign(miner.device.faults, HUNG.faults);
  });

  it('reboots and notifies before the background run ends', async () => {
    await runBackgroundChecks(1);

    expect(miner.device.rebootTimes).toHaveLength(1);
    expect(JSON.stringify(world.phone.notifications)).toContain('Rebooting');
    expect(world.clock.pendingTimerCount).toBe(0);
  });

  it('makes one attempt per background run, and then gives up', async () => {
    await runBackgroundChecks(6);

    expect(Math.min(...listRebootGapsMs(miner.device))).toBeGreaterThanOrEqual(15 * MINUTE_MS);
    expect(await readRecoveryEvents(world)).toEqual(FAILED_RUN_EVENTS);
  });
});
