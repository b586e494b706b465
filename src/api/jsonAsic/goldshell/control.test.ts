import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { interceptHttp, replaceReplies } from '../../../../test/profileOverrides';
import { listJsonBodies, listRequestLines } from '../../../../test/requestLog';

const PUT_SETTING = 'PUT /mcb/setting';
const NEW_POOL_URL = 'stratum+tcp://solo.example:4444';
const FULL_POOL_LIST = ['a', 'b', 'c'].map((name) => ({
  url: `stratum+tcp://${name}.example:3333`,
  worker: name,
  password: `${name}-pw`,
}));

function refuseNewPoolAt(refusedPath: string) {
  return interceptHttp('goldshell', ({ path, body }) =>
    path === refusedPath && body.includes('solo.example')
      ? { status: 500, body: 'Cannot store new-secret' }
      : undefined,
  );
}

describe('pool', () => {
  it('adds and promotes the new pool before it deletes the old one', async () => {
    const [oldPool] = FULL_POOL_LIST;
    const { miner, writeSettings } = connectControl('goldshell', {
      settings: { pools: FULL_POOL_LIST.slice(0, 1) },
    });

    await writeSettings({ pool: NEW_POOL });

    const newEntry = { url: NEW_POOL_URL, user: 'bc1qnew.rig', pass: 'new-secret' };
    const oldEntry = { url: oldPool?.url, user: 'a', pass: 'a-pw' };
    const writes = miner.requests.filter(({ line }) => line.startsWith('PUT'));
    expect(writes.map(({ line, body }) => [line, JSON.parse(body)])).toEqual([
      ['PUT /mcb/newpool', newEntry],
      [
        'PUT /mcb/pools',
        [
          { ...newEntry, legal: true, active: true, dragid: 0, 'pool-priority': 0 },
          { ...oldEntry, legal: true, active: false, dragid: 1, 'pool-priority': 1 },
        ],
      ],
      ['PUT /mcb/delpool', { ...oldEntry, dragid: 1 }],
    ]);
  });

  it('only reorders when the pool is already stored', async () => {
    const { miner, writeSettings } = connectControl('goldshell', {
      settings: { pools: FULL_POOL_LIST },
    });

    await writeSettings({ pool: { host: 'c.example', port: 3333, worker: 'c', password: null } });

    expect(miner.settings.pools.map(({ worker }) => worker)).toEqual(['c', 'a', 'b']);
  });

  it('replaces the primary pool when all three slots are in use', async () => {
    const { miner, writeSettings } = connectControl('goldshell', {
      settings: { pools: FULL_POOL_LIST },
    });

    await writeSettings({ pool: NEW_POOL });

    expect(miner.settings.pools.map(({ worker }) => worker)).toEqual(['bc1qnew.rig', 'b', 'c']);
  });

  it.each([
    ['/mcb/newpool', 2],
    ['/mcb/newpool', 3],
    ['/mcb/pools', 2],
    ['/mcb/pools', 3],
  ])('restores the list when %s refuses, with %i pools', async (refusedPath, poolCount) => {
    const pools = FULL_POOL_LIST.slice(0, poolCount);
    const { miner, writeSettings } = connectControl(refuseNewPoolAt(refusedPath), {
      settings: { pools },
    });

    const results = await writeSettings({ pool: NEW_POOL });

    expect(results).toEqual({ pool: { outcome: 'rejected', deviceMessage: 'Cannot store •••' } });
    expect(miner.settings.pools).toEqual(pools);
  });

  it('deletes nothing when the device ignores the new pool', async () => {
    const { miner, writeSettings } = connectControl('goldshell', {
      faults: { ignoresWrites: true },
    });

    const results = await writeSettings({ pool: NEW_POOL });

    expect(results.pool?.outcome).toBe('rejected');
    expect(listRequestLines(miner)).not.toContain('PUT /mcb/delpool');
  });

  it('is not offered on a Byte', async () => {
    const { capabilities } = await connectControl('goldshell-byte').readControlState();

    expect(capabilities).not.toContain('pool');
  });
});

describe('setting', () => {
  it('selects a plan by its index, and sends the other keys unchanged', async () => {
    const powerplans = [{ level: 0 }, { level: 2 }];
    const setting = { select: 0, manual: true, tempcontrol: true, temp_target: 65, powerplans };
    const { miner, writeSettings } = connectControl(
      replaceReplies('goldshell', { '/mcb/setting': setting }),
    );

    await writeSettings({ workMode: 'Low Power' });

    expect(listJsonBodies(miner, PUT_SETTING)).toEqual([{ ...setting, select: 1, manual: false }]);
  });

  it('lists the plans of the selected algorithm on a dual-algorithm model', async () => {
    const powerplans = [
      { algo: 'blake2b(SC)', mode: [{ level: 0 }] },
      { algo: 'scrypt(LTC)', mode: [{ level: 0 }, { level: 1 }] },
    ];
    const profile = replaceReplies('goldshell', { '/mcb/setting': { select: 0, powerplans } });

    expect((await connectControl(profile).readControlState()).workModes).toEqual([
      { id: 'Full Rate', level: 'default' },
      { id: 'Reduced', level: 'eco' },
    ]);
  });

  it('sets the level of only the Scrypt card on a Byte', async () => {
    const { miner, writeSettings } = connectControl('goldshell-byte');

    await writeSettings({ workMode: 'High' });

    expect(listJsonBodies(miner, PUT_SETTING)).toMatchObject([
      { cpbs: [{ mode: [{ select: 2 }] }, { mode: [{ algo: 'scrypt(LTC)', select: 0 }] }] },
    ]);
  });

  it('pauses and resumes a Byte', async () => {
    const { miner, driver, connection } = connectControl('goldshell-byte');

    await driver.control?.setPaused?.(connection, true);
    await driver.control?.setPaused?.(connection, false);

    expect(listJsonBodies(miner, PUT_SETTING)).toMatchObject([
      { idlemode: true },
      { idlemode: false },
    ]);
  });

  it('turns the LED on and off', async () => {
    const { miner, driver, connection } = connectControl('goldshell');

    const stopIdentifying = await driver.control?.identify?.(connection);
    await stopIdentifying?.();

    expect(listJsonBodies(miner, PUT_SETTING)).toMatchObject([
      { ledcontrol: true, tempcontrol: true },
      { ledcontrol: false, tempcontrol: true },
    ]);
  });
});

it('sends the reboot as one PUT without a body', async () => {
  const { miner, reboot } = connectControl('goldshell');

  await reboot();

  expect(miner.requests.filter(({ line }) => line.includes('restart'))).toMatchObject([
    { line: 'PUT /mcb/restart', body: '' },
  ]);
});
