import { readAlertKinds, readAlerts } from '../../../test/alertHarness';
import { TestWorld, type TestMiner } from '../../../test/testWorld';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { readMiners } from '../../db/minerRepository';

const FOREIGN_POOL = { url: 'stratum+tcp://pool.example:3333', worker: 'other.1', password: 'x' };

async function launchMiner(profileId = 'bitaxe') {
  const world = await TestWorld.launch();
  return { world, ...(await world.addMiner(profileId, { hostname: 'desk' })) };
}

it('raises nothing but best shares for a healthy mixed fleet over 24 hours with gaps', async () => {
  const world = await TestWorld.launch();
  const profileIds = ['bitaxe', 'nerd', 'goldshell', 'hammer', 'avalon-nano3s', 'antminer-l7'];
  const miners = await world.addMiners(profileIds.map((profileId) => [profileId, { noise: 0.12 }]));
  await world.services.settings.updateSettings({ pollS: 30 });
  const gapsMin = [3, 15, 47, 15, 190, 8];
  const endAt = world.clock.getTimeMs() + DAY_MS;

  async function runRound({ device }: TestMiner, gapMin = 0) {
    device.submitShare(device.bestShare * 1.1);
    await world.advancePolls(12);
    // One lost poll, as on real Wi-Fi.
    device.faults.isOffline = true;
    await world.clock.advanceTime(35_000);
    device.faults.isOffline = false;
    await world.advancePolls(12);
    await world.restart(gapMin * MINUTE_MS);
  }
  while (world.clock.getTimeMs() < endAt) {
    for (const [index, miner] of miners.entries()) await runRound(miner, gapsMin[index]);
  }

  expect(new Set(await readAlertKinds(world))).toEqual(new Set(['best_share']));
}, 60_000);

it('repeats nothing when the app is reopened', async () => {
  const { world, device } = await launchMiner();
  device.faults.tempC = 80;
  device.settings.pools[0] = FOREIGN_POOL;
  device.findBlock();
  await world.advancePolls(3);
  const alerts = await readAlerts(world);
  const notifications = [...world.phone.notifications];

  await world.restart(30 * MINUTE_MS);
  await world.advancePolls(5);

  expect(alerts).toHaveLength(4);
  expect(await readAlerts(world)).toEqual(alerts);
  expect(world.phone.notifications).toEqual(notifications);
});

it('raises an alert at the next poll after its commit failed', async () => {
  const { world, device } = await launchMiner();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  device.findBlock();
  world.database.beforeStatement = (sql) => {
    if (sql.includes('INSERT INTO block_events')) throw new Error('database or disk is full');
  };
  await world.advancePolls(1);
  logError.mockRestore();
  expect(world.phone.notifications).toEqual([]);

  world.database.beforeStatement = () => undefined;
  await world.advancePolls(2);

  expect(await readAlertKinds(world)).toEqual(['best_share', 'block_found']);
});

it('runs one SQL statement in a quiet cycle', async () => {
  const world = await TestWorld.launch();
  await world.addMiners(Array.from({ length: 20 }, () => ['bitaxe']));
  await world.advancePolls(1);
  const statements: string[] = [];
  world.database.beforeStatement = (sql) => statements.push(sql);

  await world.advancePolls(1);

  expect(statements.filter((sql) => /alert|pool_watch|notifi|block_ev/.test(sql))).toHaveLength(1);
});

describe('pool watch', () => {
  it.each(['bitaxe', 'antminer', 'goldshell'])(
    'raises exactly one alert for a worker changed on a %s',
    async (profileId) => {
      const { world, device } = await launchMiner(profileId);
      await world.advancePolls(1);

      device.settings.pools[0] = FOREIGN_POOL;
      await world.clock.advanceTime(20 * MINUTE_MS);

      expect(await readAlertKinds(world)).toEqual(['pool_changed']);
      expect(world.phone.notifications).toMatchObject([
        { body: 'Was bc1qexample.desk, now other.1.' },
      ]);
    },
  );

  it('raises nothing for a write that was expected before a restart of the app', async () => {
    const { world, id, device } = await launchMiner();
    const pool = { host: 'pool.example', port: 3333, worker: 'other.1' };
    await world.services.poolWatch.expectPoolChange(id, pool);

    device.settings.pools[0] = FOREIGN_POOL;
    await world.restart();
    await world.advancePolls(5);

    expect(await readAlertKinds(world)).toEqual([]);
    expect(world.services.poolWatch.getAcceptedWorkers(id)).toContain('other.1');
  });

  it('keeps the accepted worker and the deviation while poolChangeAlert is off', async () => {
    const { world, id, device } = await launchMiner();
    const { rules, poolWatch } = world.services;
    await rules.updateThreshold('axeos', { poolChangeAlert: false });

    device.settings.pools[0] = FOREIGN_POOL;
    await world.advancePolls(5);

    expect(await readAlertKinds(world)).toEqual([]);
    expect(poolWatch.getAcceptedWorkers(id)).toEqual(['bc1qexample.desk']);
    expect(poolWatch.store.getState().states.get(id)?.deviation?.to.worker).toBe('other.1');
  });
});

describe('blocks', () => {
  function getBlockEvent(world: TestWorld, minerId: string) {
    const event = world.services.blocks.store.getState().events.get(minerId);
    if (!event) throw new Error(`No block event for minerId=${minerId}`);
    return event;
  }

  it('counts further blocks on one card until they are acknowledged', async () => {
    const { world, id, device } = await launchMiner();
    const { blocks } = world.services;
    for (let index = 0; index < 2; index += 1) {
      device.findBlock();
      await world.advancePolls(1);
    }
    const event = getBlockEvent(world, id);
    expect(event).toMatchObject({ blockCount: 2, height: 982_418, isCelebrated: false });

    await blocks.acknowledgeBlocks(event);
    await world.restart();

    expect(world.services.blocks.store.getState().events.size).toBe(0);
  });

  it('keeps a block that arrives between the display and the acknowledgement', async () => {
    const { world, id, device } = await launchMiner();
    const { blocks } = world.services;
    device.findBlock();
    await world.advancePolls(1);
    const displayedEvent = getBlockEvent(world, id);
    device.findBlock();
    await world.advancePolls(1);

    await blocks.acknowledgeBlocks(displayedEvent);

    expect(blocks.store.getState().events.get(id)).toMatchObject({ blockCount: 1 });
  });
});

it("follows a miner's new id without repeating its alerts", async () => {
  const { world, id, device } = await launchMiner();
  const { database, miners, blocks, poolWatch } = world.services;
  device.faults.tempC = 80;
  device.findBlock();
  await world.advancePolls(3);

  await database.runTransaction(async (transaction) => {
    const [miner] = await readMiners(transaction);
    const json = JSON.stringify({ ...miner, id: 'renamed' });
    await transaction.runStatement(`UPDATE miners SET id = 'renamed', json = ?`, [json]);
    await miners.reloadFleet(transaction);
  });
  await world.advancePolls(5);

  expect((await readAlerts(world)).map(({ minerId }) => minerId)).toEqual(Array(3).fill('renamed'));
  expect([...blocks.store.getState().minerIds]).toEqual(['renamed']);
  expect(poolWatch.getAcceptedWorkers(id)).toEqual([]);
});
