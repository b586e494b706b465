import { JSON_ASIC_PROFILES } from '../../../dev/simulators/profiles/jsonAsic';
import { replyWithJson } from '../../../dev/simulators/simulatorProfile';
import { connectSimulator } from '../../../test/driverHarness';
import { interceptHttp } from '../../../test/profileOverrides';
import { getModelProfile } from '../../domain/modelProfiles';
import { detectDevice } from '../detection';
import { REQUEST_TIMEOUT_MS } from '../transport/minerNetwork';
import { JSON_ASIC_DRIVERS } from '.';

const PROFILE_IDS = JSON_ASIC_PROFILES.map(({ id }) => id);

describe.each(PROFILE_IDS)('%s', (profileId) => {
  it('is detected without a credential', async () => {
    const { miner, network } = connectSimulator(profileId);

    const device = await detectDevice(network, { host: miner.address, priority: 'poll' });

    expect(device.driver.id).toBe(miner.profile.driverId);
  });

  it('reports the model, coin, hashrate, temperature and pool', async () => {
    const { miner, driver, connection } = connectSimulator(profileId);
    const { model, coin, nominalHashrateHs, normalTempC } = miner.hardware;

    expect(await driver.readMiner(connection)).toMatchObject({
      model,
      coin,
      hashrateHs: expect.closeTo(nominalHashrateHs, 0),
      tempC: normalTempC,
      poolUrl: 'stratum+tcp://pool.example:3333',
      isPaused: false,
    });
  });

  it('reports a hashrate of 0 while stuck', async () => {
    const { driver, connection } = connectSimulator(profileId, { faults: { isStuck: true } });

    expect((await driver.readMiner(connection)).hashrateHs).toBe(0);
  });

  it.each([0, 1])('times out once when it stops responding after %i polls', async (pollCount) => {
    const { miner, driver, connection, clock } = connectSimulator(profileId);
    if (pollCount > 0) await driver.readMiner(connection);
    await clock.advanceTime(10_000);
    miner.faults.isOffline = true;
    const startedAt = clock.getTimeMs();

    const poll = clock.runUntilSettled(driver.readMiner(connection));

    await expect(poll).rejects.toMatchObject({ kind: 'timeout' });
    expect(clock.getTimeMs() - startedAt).toBe(REQUEST_TIMEOUT_MS);
  });

  it('throws invalid_reply when another kind of device answers', async () => {
    const profile = interceptHttp(profileId, () => replyWithJson({ printer: 'ready' }));
    const { driver, connection } = connectSimulator(profile);

    await expect(driver.readMiner(connection)).rejects.toMatchObject({ kind: 'invalid_reply' });
  });

  it('hashes again within startupS of a reboot', () => {
    const { driver, miner } = connectSimulator(profileId);
    const { model, bootDurationS, warmupDurationS } = miner.hardware;

    const { startupS } = getModelProfile({ type: driver.type, driverId: driver.id, model });

    expect(bootDurationS + warmupDurationS).toBeLessThan(startupS);
  });
});

it.each([
  ['goldshell', 2],
  ['goldshell-locked', 1],
  ['goldshell-byte', 1],
  ['elphapex', 1],
  ['hammer', 2],
  ['kbox', 1],
  ['fluminer', 1],
  ['apollo', 1],
])('polls %s with %i requests while the slow values are cached', async (profileId, count) => {
  const { miner, driver, connection, clock } = connectSimulator(profileId);
  await driver.readMiner(connection);
  await clock.advanceTime(10_000);
  miner.requests.length = 0;

  await driver.readMiner(connection);

  expect(miner.requests).toHaveLength(count);
});

it.each(['goldshell', 'goldshell-byte', 'hammer', 'fluminer', 'apollo'])(
  'polls %s without asking for the credential',
  async (profileId) => {
    const getCredential = jest.fn();
    const { driver, connection } = connectSimulator(profileId, {}, { getCredential });

    await driver.readMiner(connection);

    expect(getCredential).not.toHaveBeenCalled();
  },
);

describe.each(['goldshell-locked', 'elphapex', 'kbox'])('%s needs a credential', (profileId) => {
  it.each([null, { username: null, secret: 'wrong-secret' }])(
    'throws unauthorized for credential=%j',
    async (credential) => {
      const getCredential = async () => credential;
      const { driver, connection } = connectSimulator(profileId, {}, { getCredential });

      await expect(driver.readMiner(connection)).rejects.toMatchObject({
        kind: 'unauthorized',
        message: expect.not.stringContaining('wrong-secret'),
      });
    },
  );
});

it.each(['goldshell', 'elphapex', 'kbox', 'fluminer'])(
  'reports a lost pool of %s on the next poll',
  async (profileId) => {
    const { miner, driver, connection, clock } = connectSimulator(profileId);
    await driver.readMiner(connection);

    miner.faults.isPoolDown = true;
    await clock.advanceTime(10_000);

    expect((await driver.readMiner(connection)).isPoolConnected).toBe(false);
  },
);

it.each(['goldshell', 'goldshell-locked', 'goldshell-byte', 'elphapex', 'hammer', 'kbox'])(
  'reports the fallback pool of %s',
  async (profileId) => {
    const { driver, connection } = connectSimulator(profileId, {
      settings: { activePoolIndex: 1 },
    });

    expect(await driver.readMiner(connection)).toMatchObject({
      poolUrl: 'stratum+tcp://backup.example:3333',
      isOnFallbackPool: true,
    });
  },
);

it.each([
  { status: 200, body: '<html>Router</html>' },
  { status: 200, body: '{"ok":true,"code":0,"firmware":"1.0","model":"Printer"}' },
  { status: 401, body: 'Unauthorized', headers: { 'www-authenticate': 'Basic realm="Router"' } },
])('matches no fingerprint on a device that answers $body', async (reply) => {
  const { connection } = connectSimulator(interceptHttp('hammer', () => reply));

  for (const driver of JSON_ASIC_DRIVERS) {
    expect(await driver.matchFingerprint(connection)).toBeNull();
  }
});
