import { connectControl } from '../../../../test/controlHarness';
import { replaceReplies } from '../../../../test/profileOverrides';
import { listJsonBodies } from '../../../../test/requestLog';

const buildApiKeyOptions = (secret: string) => ({
  getCredential: async () => ({ username: null, secret }),
});

it('reports null, not 0, while the mining process starts', async () => {
  const { readMiner, reboot } = connectControl('kbox');

  await reboot();

  expect(await readMiner()).toMatchObject({ hashrateHs: null, tempC: null, uptimeS: 0 });
});

it('parses the documented text form of the best share', async () => {
  const profile = replaceReplies('kbox', { '/api/v1/status': { ok: true, best_share: '2.23T' } });

  expect((await connectControl(profile).readMiner()).bestShare).toBe(2.23e12);
});

it('reports the first active pool during dual mining', async () => {
  const pools = ['first', 'second'].map((name) => ({
    url: `stratum+tcp://${name}.example:3333`,
    user: name,
    status: 'Alive',
    active: true,
  }));
  const profile = replaceReplies('kbox', {
    '/api/v1/status': { ok: true, dual_mining: true, pool: pools[1] },
    '/api/v1/pools': { ok: true, pools },
  });

  expect(await connectControl(profile).readMiner()).toMatchObject({
    poolWorker: 'first',
    isOnFallbackPool: false,
  });
});

it('throws unauthorized while the API is switched off', async () => {
  const { readMiner } = connectControl('kbox', { secret: null }, buildApiKeyOptions('key'));

  await expect(readMiner()).rejects.toMatchObject({ kind: 'unauthorized' });
});

it('times out on an unresponsive device even without a key', async () => {
  const { readMiner, clock } = connectControl('kbox', {
    secret: null,
    faults: { isOffline: true },
  });

  await expect(clock.runUntilSettled(readMiner())).rejects.toMatchObject({ kind: 'timeout' });
});

it('trims a pasted key', async () => {
  const { readMiner } = connectControl(
    'kbox',
    { secret: 'abc123' },
    buildApiKeyOptions(' abc123\n'),
  );

  expect((await readMiner()).hashrateHs).toBe(16e12);
});

it.each(['abc\r\nX-Other: 1', 'schlüssel'])('does not put key=%j into a header', async (secret) => {
  const { miner, readMiner } = connectControl('kbox', { secret });

  await expect(readMiner()).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(miner.requests.map(({ headers }) => headers)).toEqual([{}]);
});

it('sends the work mode by name', async () => {
  const { miner, writeSettings } = connectControl('kbox');

  await writeSettings({ workMode: 'Low' });

  expect(listJsonBodies(miner, 'POST /api/v1/power')).toEqual([{ mode: 'Low' }]);
});

it.each([
  [{ mode: 'auto' } as const, { mode: 'auto' }],
  [{ mode: 'manual', speedPct: 70 } as const, { percent: 70 }],
])('sends fan=%j as %j', async (fan, expectedBody) => {
  const { miner, writeSettings } = connectControl('kbox');

  await writeSettings({ fan });

  expect(listJsonBodies(miner, 'POST /api/v1/fan')).toEqual([expectedBody]);
});

it('returns the device message of a refused write', async () => {
  const { writeSettings } = connectControl('kbox', { faults: { refusesWrites: true } });

  expect(await writeSettings({ workMode: 'Low' })).toEqual({
    workMode: { outcome: 'rejected', deviceMessage: 'The miner is busy' },
  });
});

it('accepts a second restart only after minRestartIntervalS', async () => {
  const { reboot, driver, clock } = connectControl('kbox');
  await reboot();

  await clock.advanceTime(driver.minRestartIntervalS * 1000 - 1);
  await expect(reboot()).rejects.toMatchObject({ kind: 'rejected' });
  await clock.advanceTime(1);
  await expect(reboot()).resolves.toBeUndefined();
});

it('reports a failover as a fallback on the next poll', async () => {
  const { miner, readMiner } = connectControl('kbox');
  await readMiner();

  miner.settings.activePoolIndex = 1;

  expect(await readMiner()).toMatchObject({
    poolUrl: 'stratum+tcp://backup.example:3333',
    isOnFallbackPool: true,
  });
});
