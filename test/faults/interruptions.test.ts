import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { createServices } from '../../src/services/createServices';
import { MemoryDatabase } from '../adapters/memoryDatabase';
import { TestWorld } from '../testWorld';
import { countRows, readAlertRows } from './storedRows';

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => consoleError.mockRestore());

/** Runs `runTrial` with a kill before each statement in turn, until one trial ends unharmed. */
async function repeatForEachStatement(runTrial: (statementCount: number) => Promise<boolean>) {
  let statementCount = 0;
  while (await runTrial(statementCount)) statementCount += 1;
  expect(statementCount).toBeGreaterThan(3);
}

describe('a kill at each step', () => {
  it('of a poll records a found block once, and notifies at most once', async () => {
    await repeatForEachStatement(async (statementCount) => {
      const world = await TestWorld.launch();
      const { device } = await world.addMiner('bitaxe-2.12');
      await world.advancePolls(1);
      device.findBlock();

      const kill = world.database.killAfterStatements(statementCount);
      await world.advancePolls(1);
      world.stop();
      world.database.recoverFromKill();
      await world.restart();
      await world.advancePolls(2);

      expect(await countRows(world, 'block_events')).toBe(1);
      const blockAlerts = (await readAlertRows(world)).filter(({ kind }) => kind === 'block_found');
      expect(blockAlerts).toHaveLength(1);
      expect(world.phone.notifications.length).toBeLessThanOrEqual(1);
      return kill.hasHappened;
    });
  });

  it('of the first start and its migration leaves a database that opens', async () => {
    const world = await TestWorld.create();
    await repeatForEachStatement(async (statementCount) => {
      const database = await MemoryDatabase.create();
      const platform = { ...world.platform, openDatabase: () => Promise.resolve(database) };

      const kill = database.killAfterStatements(statementCount);
      await createServices(platform).catch(() => null);
      database.recoverFromKill();

      await expect(createServices(platform)).resolves.toHaveProperty('installationId');
      return kill.hasHappened;
    });
  });
});

describe('a full disk', () => {
  async function launchWithFullDisk() {
    const world = await TestWorld.launch();
    const testMiner = await world.addMiner('bitaxe-2.12');
    world.database.beforeStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
    };
    return { world, ...testMiner };
  }

  it('keeps the readings live and reports the storage error', async () => {
    const { world, id } = await launchWithFullDisk();

    await world.advancePolls(3);

    expect(world.getStatus(id).lastSeenAt).toBe(world.clock.getTimeMs());
    expect(world.services.polling.store.getState().hasStorageError).toBe(true);
  });

  it('rejects an edit and keeps the stored value', async () => {
    const { world, id, miner } = await launchWithFullDisk();

    await expect(world.services.miners.updateMiner(id, { name: 'Lost' })).rejects.toThrow();

    expect(world.services.miners.getMiner(id)?.name).toBe(miner.name);
  });

  it('records a block that was found meanwhile once there is space again', async () => {
    const { world, device } = await launchWithFullDisk();
    device.findBlock();
    await world.advancePolls(3);

    world.database.beforeStatement = () => undefined;
    await world.advancePolls(3);

    expect(await countRows(world, 'block_events')).toBe(1);
    expect(world.services.polling.store.getState().hasStorageError).toBe(false);
  });
});

describe.each([
  ['forwards by a year', 365 * DAY_MS],
  ['forwards by an hour', HOUR_MS],
  ['back by an hour', -HOUR_MS],
  ['back by a year', -365 * DAY_MS],
])('a phone clock that jumps %s', (_name, offsetMs) => {
  async function launchAndJump() {
    const world = await TestWorld.launch();
    const fleet = await world.addMiners([['bitaxe-2.12'], ['goldshell'], ['avalon-q']]);
    await world.advancePolls(70);
    const sampleCount = await countRows(world, 'samples');
    world.clock.jumpWallClock(offsetMs);
    // The miners' own clocks do not jump.
    for (const { device } of fleet) device.bootedAt += offsetMs;
    return { world, fleet, sampleCount };
  }

  it('raises no alert for a healthy fleet', async () => {
    const { world } = await launchAndJump();

    await world.advancePolls(20);

    expect(await readAlertRows(world)).toEqual([]);
  });

  it('deletes no history', async () => {
    const { world, sampleCount = Infinity } = await launchAndJump();

    await world.advancePolls(20);

    expect(await countRows(world, 'samples')).toBe(sampleCount + 20 * 3);
  });

  it('still reports an outage', async () => {
    const { world, fleet } = await launchAndJump();

    for (const { device } of fleet.slice(0, 1)) device.faults.isOffline = true;
    await world.advancePolls(9);

    expect(await readAlertRows(world)).toMatchObject([{ kind: 'offline' }]);
  });
});

describe('during a poll', () => {
  async function launchIntoSlowPoll() {
    const world = await TestWorld.launch();
    const other = await world.addMiner('bitaxe-2.12');
    const slow = await world.addMiner('bitaxe-2.12');
    Object.assign(slow.device.faults, { replyDelayMs: 2000, tempC: 66 });
    await world.clock.advanceTime(11_000);
    return { world, other, slow };
  }

  it('a deleted miner leaves no row, and the others are committed', async () => {
    const { world, slow } = await launchIntoSlowPoll();

    await world.services.miners.deleteMiner(slow.id);
    await world.clock.advanceTime(5000);

    expect(await countRows(world, 'miner_statuses')).toBe(1);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('a new name is not overwritten by the commit', async () => {
    const { world, slow } = await launchIntoSlowPoll();

    await world.services.miners.updateMiner(slow.id, { name: 'Renamed' });
    await world.restart(5000);

    expect(world.services.miners.getMiner(slow.id)?.name).toBe('Renamed');
  });

  it('the reply from a replaced address is discarded', async () => {
    const { world, slow } = await launchIntoSlowPoll();

    await world.services.miners.updateMiner(slow.id, { host: '192.168.1.9' });
    await world.clock.advanceTime(2000);

    expect(world.getStatus(slow.id).reading?.tempC).not.toBe(66);
  });
});
