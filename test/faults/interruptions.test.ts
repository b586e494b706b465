import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { createServices } from '../../src/services/createServices';
import { MemoryDatabase } from '../adapters/memoryDatabase';
import { TestApp } from '../testApp';
import { countRows, readAlertRows } from './storedRows';

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => consoleError.mockRestore());

/** Runs `runTrial` with a kill before each statement in turn, until one trial completes without a kill. */
async function repeatForEachStatement(runTrial: (statementCount: number) => Promise<boolean>) {
  let statementCount = 0;
  while (await runTrial(statementCount)) statementCount += 1;
  expect(statementCount).toBeGreaterThan(3);
}

describe('a kill at each step', () => {
  it('of a poll records a found block once, and notifies at most once', async () => {
    await repeatForEachStatement(async (statementCount) => {
      const app = await TestApp.launch();
      const { device } = await app.addMiner('bitaxe-2.12');
      await app.advancePolls(1);
      device.findBlock();

      const kill = app.database.killAfterStatements(statementCount);
      await app.advancePolls(1);
      app.stop();
      app.database.recoverFromKill();
      await app.restart();
      await app.advancePolls(2);

      expect(await countRows(app, 'block_events')).toBe(1);
      const blockAlerts = (await readAlertRows(app)).filter(({ kind }) => kind === 'block_found');
      expect(blockAlerts).toHaveLength(1);
      expect(app.phone.notifications.length).toBeLessThanOrEqual(1);
      return kill.isTriggered;
    });
  });

  it('of the first start and its migration leaves a database that opens', async () => {
    const app = await TestApp.create();
    await repeatForEachStatement(async (statementCount) => {
      const database = await MemoryDatabase.create();
      const platform = { ...app.platform, openDatabase: () => Promise.resolve(database) };

      const kill = database.killAfterStatements(statementCount);
      await createServices(platform).catch(() => null);
      database.recoverFromKill();

      await expect(createServices(platform)).resolves.toHaveProperty('installationId');
      return kill.isTriggered;
    });
  });
});

describe('a full disk', () => {
  async function launchWithFullDisk() {
    const app = await TestApp.launch();
    const testMiner = await app.addMiner('bitaxe-2.12');
    app.database.beforeStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
    };
    return { app, ...testMiner };
  }

  it('keeps the readings live and reports the storage error', async () => {
    const { app, id } = await launchWithFullDisk();

    await app.advancePolls(3);

    expect(app.getStatus(id).lastSeenAt).toBe(app.clock.getTimeMs());
    expect(app.services.polling.store.getState().hasStorageError).toBe(true);
  });

  it('rejects an edit and keeps the stored value', async () => {
    const { app, id, miner } = await launchWithFullDisk();

    await expect(app.services.miners.updateMiner(id, { name: 'Lost' })).rejects.toThrow();

    expect(app.services.miners.getMiner(id)?.name).toBe(miner.name);
  });

  it('records a block that was found meanwhile once there is space again', async () => {
    const { app, device } = await launchWithFullDisk();
    device.findBlock();
    await app.advancePolls(3);

    app.database.beforeStatement = () => undefined;
    await app.advancePolls(3);

    expect(await countRows(app, 'block_events')).toBe(1);
    expect(app.services.polling.store.getState().hasStorageError).toBe(false);
  });
});

describe.each([
  ['forwards by a year', 365 * DAY_MS],
  ['forwards by an hour', HOUR_MS],
  ['back by an hour', -HOUR_MS],
  ['back by a year', -365 * DAY_MS],
])('a phone clock that jumps %s', (_name, offsetMs) => {
  async function launchAndJump() {
    const app = await TestApp.launch();
    const fleet = await app.addMiners([['bitaxe-2.12'], ['goldshell'], ['avalon-q']]);
    await app.advancePolls(70);
    const sampleCount = await countRows(app, 'samples');
    app.clock.jumpWallClock(offsetMs);
    // The miners' own clocks do not jump.
    for (const { device } of fleet) device.bootedAt += offsetMs;
    return { app, fleet, sampleCount };
  }

  it('raises no alert for a healthy fleet', async () => {
    const { app } = await launchAndJump();

    await app.advancePolls(20);

    expect(await readAlertRows(app)).toEqual([]);
  });

  it('deletes no history', async () => {
    const { app, sampleCount = Infinity } = await launchAndJump();

    await app.advancePolls(20);

    expect(await countRows(app, 'samples')).toBe(sampleCount + 20 * 3);
  });

  it('still reports an outage', async () => {
    const { app, fleet } = await launchAndJump();

    for (const { device } of fleet.slice(0, 1)) device.faults.isOffline = true;
    await app.advancePolls(9);

    expect(await readAlertRows(app)).toMatchObject([{ kind: 'offline' }]);
  });
});

describe('during a poll', () => {
  async function launchIntoSlowPoll() {
    const app = await TestApp.launch();
    const other = await app.addMiner('bitaxe-2.12');
    const slow = await app.addMiner('bitaxe-2.12');
    Object.assign(slow.device.faults, { replyDelayMs: 2000, tempC: 66 });
    await app.clock.advanceTime(11_000);
    return { app, other, slow };
  }

  it('a deleted miner leaves no row, and the others are committed', async () => {
    const { app, slow } = await launchIntoSlowPoll();

    await app.services.miners.deleteMiner(slow.id);
    await app.clock.advanceTime(5000);

    expect(await countRows(app, 'miner_statuses')).toBe(1);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('a new name is not overwritten by the commit', async () => {
    const { app, slow } = await launchIntoSlowPoll();

    await app.services.miners.updateMiner(slow.id, { name: 'Renamed' });
    await app.restart(5000);

    expect(app.services.miners.getMiner(slow.id)?.name).toBe('Renamed');
  });

  it('the reply from a replaced address is discarded', async () => {
    const { app, slow } = await launchIntoSlowPoll();

    await app.services.miners.updateMiner(slow.id, { host: '192.168.1.9' });
    await app.clock.advanceTime(2000);

    expect(app.getStatus(slow.id).reading?.tempC).not.toBe(66);
  });
});
