import { readAlertKinds, readAlerts } from '../../../test/alertHarness';
import { TestApp, type TestMiner } from '../../../test/testApp';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { readMiners } from '../../db/minerRepository';

const OTHER_POOL = { url: 'stratum+tcp://pool.example:3333', worker: 'other.1', password: 'x' };

async function launchMiner(profileId = 'bitaxe') {
  const app = await TestApp.launch();
  return { app, ...(await app.addMiner(profileId, { hostname: 'desk' })) };
}

it('raises nothing but best shares for a healthy mixed fleet over 24 hours with gaps', async () => {
  const app = await TestApp.launch();
  const profileIds = ['bitaxe', 'nerd', 'goldshell', 'hammer', 'avalon-nano3s', 'antminer-l7'];
  const miners = await app.addMiners(profileIds.map((profileId) => [profileId, { noise: 0.12 }]));
  await app.services.settings.updateSettings({ pollS: 30 });
  const gapsMin = [3, 15, 47, 15, 190, 8];
  const endAt = app.clock.getTimeMs() + DAY_MS;

  async function runRound({ device }: TestMiner, gapMin = 0) {
    device.submitShare(device.bestShare * 1.1);
    await app.advancePolls(12);
    // One lost poll, as on real Wi-Fi.
    device.faults.isOffline = true;
    await app.clock.advanceTime(35_000);
    device.faults.isOffline = false;
    await app.advancePolls(12);
    await app.restart(gapMin * MINUTE_MS);
  }
  while (app.clock.getTimeMs() < endAt) {
    for (const [index, miner] of miners.entries()) await runRound(miner, gapsMin[index]);
  }

  expect(new Set(await readAlertKinds(app))).toEqual(new Set(['best_share']));
}, 60_000);

it('repeats nothing when the app is reopened', async () => {
  const { app, device } = await launchMiner();
  device.faults.tempC = 80;
  device.settings.pools[0] = OTHER_POOL;
  device.findBlock();
  await app.advancePolls(3);
  const alerts = await readAlerts(app);
  const notifications = [...app.phone.notifications];

  await app.restart(30 * MINUTE_MS);
  await app.advancePolls(5);

  expect(alerts).toHaveLength(4);
  expect(await readAlerts(app)).toEqual(alerts);
  expect(app.phone.notifications).toEqual(notifications);
});

it('raises an alert at the next poll after its commit failed', async () => {
  const { app, device } = await launchMiner();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  device.findBlock();
  app.database.beforeStatement = (sql) => {
    if (sql.includes('INSERT INTO block_events')) throw new Error('database or disk is full');
  };
  await app.advancePolls(1);
  logError.mockRestore();
  expect(app.phone.notifications).toEqual([]);

  app.database.beforeStatement = () => undefined;
  await app.advancePolls(2);

  expect(await readAlertKinds(app)).toEqual(['best_share', 'block_found']);
});

it('runs one SQL statement in a cycle without changes', async () => {
  const app = await TestApp.launch();
  await app.addMiners(Array.from({ length: 20 }, () => ['bitaxe']));
  await app.advancePolls(1);
  const statements: string[] = [];
  app.database.beforeStatement = (sql) => statements.push(sql);

  await app.advancePolls(1);

  expect(statements.filter((sql) => /alert|pool_watch|notifi|block_ev/.test(sql))).toHaveLength(1);
});

describe('pool watch', () => {
  it.each(['bitaxe', 'antminer', 'goldshell'])(
    'raises exactly one alert for a worker changed on a %s',
    async (profileId) => {
      const { app, device } = await launchMiner(profileId);
      await app.advancePolls(1);

      device.settings.pools[0] = OTHER_POOL;
      await app.clock.advanceTime(20 * MINUTE_MS);

      expect(await readAlertKinds(app)).toEqual(['pool_changed']);
      expect(app.phone.notifications).toMatchObject([
        { body: 'Was bc1qexample.desk, now other.1.' },
      ]);
    },
  );

  it('raises nothing for a write that was expected before a restart of the app', async () => {
    const { app, id, device } = await launchMiner();
    const pool = { host: 'pool.example', port: 3333, worker: 'other.1' };
    await app.services.poolWatch.expectPoolChange(id, pool);

    device.settings.pools[0] = OTHER_POOL;
    await app.restart();
    await app.advancePolls(5);

    expect(await readAlertKinds(app)).toEqual([]);
    expect(app.services.poolWatch.getAcceptedWorkers(id)).toContain('other.1');
  });

  it('keeps the accepted worker and the deviation while poolChangeAlert is off', async () => {
    const { app, id, device } = await launchMiner();
    const { rules, poolWatch } = app.services;
    await rules.updateThreshold('axeos', { poolChangeAlert: false });

    device.settings.pools[0] = OTHER_POOL;
    await app.advancePolls(5);

    expect(await readAlertKinds(app)).toEqual([]);
    expect(poolWatch.getAcceptedWorkers(id)).toEqual(['bc1qexample.desk']);
    expect(poolWatch.store.getState().states.get(id)?.deviation?.to.worker).toBe('other.1');
  });
});

describe('blocks', () => {
  function getBlockEvent(app: TestApp, minerId: string) {
    const event = app.services.blocks.store.getState().events.get(minerId);
    if (!event) throw new Error(`No block event for minerId=${minerId}`);
    return event;
  }

  it('counts further blocks on one card until they are acknowledged', async () => {
    const { app, id, device } = await launchMiner();
    const { blocks } = app.services;
    for (let index = 0; index < 2; index += 1) {
      device.findBlock();
      await app.advancePolls(1);
    }
    const event = getBlockEvent(app, id);
    expect(event).toMatchObject({ blockCount: 2, height: 982_418, isCelebrated: false });

    await blocks.acknowledgeBlocks(event);
    await app.restart();

    expect(app.services.blocks.store.getState().events.size).toBe(0);
  });

  it('keeps a block that arrives between the display and the acknowledgement', async () => {
    const { app, id, device } = await launchMiner();
    const { blocks } = app.services;
    device.findBlock();
    await app.advancePolls(1);
    const displayedEvent = getBlockEvent(app, id);
    device.findBlock();
    await app.advancePolls(1);

    await blocks.acknowledgeBlocks(displayedEvent);

    expect(blocks.store.getState().events.get(id)).toMatchObject({ blockCount: 1 });
  });
});

it("follows a miner's new id without repeating its alerts", async () => {
  const { app, id, device } = await launchMiner();
  const { database, miners, blocks, poolWatch } = app.services;
  device.faults.tempC = 80;
  device.findBlock();
  await app.advancePolls(3);

  await database.runTransaction(async (transaction) => {
    const [miner] = await readMiners(transaction);
    const json = JSON.stringify({ ...miner, id: 'renamed' });
    await transaction.runStatement(`UPDATE miners SET id = 'renamed', json = ?`, [json]);
    await miners.reloadFleet(transaction);
  });
  await app.advancePolls(5);

  expect((await readAlerts(app)).map(({ minerId }) => minerId)).toEqual(Array(3).fill('renamed'));
  expect([...blocks.store.getState().minerIds]).toEqual(['renamed']);
  expect(poolWatch.getAcceptedWorkers(id)).toEqual([]);
});
