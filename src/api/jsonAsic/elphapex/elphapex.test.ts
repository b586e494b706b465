import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { replaceReplies } from '../../../../test/profileOverrides';
import { listJsonBodies } from '../../../../test/requestLog';

const SET_CONFIG = 'POST /cgi-bin/set_miner_conf.cgi';

it('sums the chains and converts thousandths of a degree', async () => {
  const chain = [
    { hashrate: 3000, temp_chip: ['48250', '51500', ''], temp_pcb: [47, 46, 67, 66] },
    { hashrate: 3200, temp_chip: ['', ''] },
  ];
  const profile = replaceReplies('elphapex', {
    '/cgi-bin/stats.cgi': { STATS: [{ rate_unit: 'MH/s', rate_5s: 5000, chain }] },
  });

  expect(await connectControl(profile).readMiner()).toMatchObject({
    hashrateHs: 6.2e9,
    tempC: 51.5,
  });
});

it('reports sleep mode on the next poll', async () => {
  const { miner, readMiner } = connectControl('elphapex');
  await readMiner();

  miner.settings.isPaused = true;

  expect(await readMiner()).toMatchObject({ isPaused: true, workMode: 'Sleep' });
});

it('selects the alive pool with the lowest priority value', async () => {
  const POOLS = [2, 1, 0].map((priority) => ({
    url: `stratum+tcp://pool${priority}.example:3333`,
    priority,
    status: priority === 0 ? 'Unreachable' : 'Alive',
  }));
  const profile = replaceReplies('elphapex', { '/cgi-bin/pools.cgi': { POOLS } });

  expect((await connectControl(profile).readMiner()).poolUrl).toBe(
    'stratum+tcp://pool1.example:3333',
  );
});

it('sends every other configuration key back with its type', async () => {
  const backupPool = { url: 'stratum+tcp://b.example:1', user: 'b', pass: '' };
  const config = { 'fc-freq': '1850', 'fc-work-mode': 0, pools: [backupPool, backupPool] };
  const profile = replaceReplies('elphapex', { '/cgi-bin/get_miner_conf.cgi': config });
  const { miner, readMiner, writeSettings } = connectControl(profile);
  await readMiner();

  await writeSettings({ pool: NEW_POOL });

  const newPool = {
    url: 'stratum+tcp://solo.example:4444',
    user: 'bc1qnew.rig',
    pass: 'new-secret',
  };
  expect(listJsonBodies(miner, SET_CONFIG)).toEqual([{ ...config, pools: [newPool, backupPool] }]);
});

it('writes nothing when the configuration has no valid pool list', async () => {
  const profile = replaceReplies('elphapex', { '/cgi-bin/get_miner_conf.cgi': { pools: [{}] } });
  const { miner, writeSettings } = connectControl(profile);

  await expect(writeSettings({ pool: NEW_POOL })).rejects.toMatchObject({ kind: 'invalid_reply' });
  expect(listJsonBodies(miner, SET_CONFIG)).toEqual([]);
});

it('turns the blink on and off', async () => {
  const { miner, driver, connection, readMiner } = connectControl('elphapex');
  await readMiner();

  const stopIdentifying = await driver.control?.identify?.(connection);
  await stopIdentifying?.();

  expect(listJsonBodies(miner, 'POST /cgi-bin/blink.cgi')).toEqual([
    { blink: 'true' },
    { blink: 'false' },
  ]);
});

it('sends the reboot as an uncacheable GET', async () => {
  const { miner, reboot } = connectControl('elphapex');

  await reboot();

  expect(miner.requests.at(-1)).toMatchObject({
    line: 'GET /cgi-bin/reboot.cgi',
    headers: { 'cache-control': 'no-store' },
  });
});

it.each([true, false])(
  'reads work mode 1 as isPaused=%s, by whether hashing has stopped',
  async (isStuck) => {
    const profile = replaceReplies('elphapex', {
      '/cgi-bin/get_miner_conf.cgi': { 'fc-work-mode': 1 },
    });
    const { readMiner } = connectControl(profile, { faults: { isStuck } });

    expect((await readMiner()).isPaused).toBe(isStuck);
  },
);
