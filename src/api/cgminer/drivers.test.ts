import { CGMINER_PROFILES } from '../../../dev/simulators/profiles/cgminer';
import { connectSimulator } from '../../../test/driverHarness';
import { getModelProfile } from '../../domain/modelProfiles';
import { detectDevice } from '../detection';

const PROFILE_IDS = CGMINER_PROFILES.map(({ id }) => id);

describe.each(PROFILE_IDS)('%s', (profileId) => {
  it('is detected as its driver, with its model', async () => {
    const { miner, network } = connectSimulator(profileId);

    const device = await detectDevice(network, { host: miner.address, priority: 'poll' });

    expect(device.driver.id).toBe(miner.profile.driverId);
    expect(device.model).toBe(miner.hardware.model);
  });

  it('reads the values of a hashing miner in SI units', async () => {
    const { miner, driver, connection } = connectSimulator(profileId);
    const metrics = miner.getMetrics();

    const reading = await driver.readMiner(connection);

    expect(reading).toMatchObject({
      model: miner.hardware.model,
      coin: miner.hardware.coin,
      hashrateHs: metrics.hashrateHs,
      tempC: metrics.tempC,
      uptimeS: metrics.uptimeS,
      sharesAccepted: metrics.sharesAccepted,
      sharesRejected: metrics.sharesRejected,
      bestShare: miner.sessionBestShare,
      poolUrl: 'stratum+tcp://pool.example:3333',
      poolWorker: 'bc1qexample.miner-41',
      isPoolConnected: true,
      isOnFallbackPool: false,
      isPaused: false,
    });
  });

  it('reports a pool outage at the first poll without a hashrate', async () => {
    const { miner, driver, connection } = connectSimulator(profileId);
    await driver.readMiner(connection);
    miner.faults.isPoolDown = true;

    expect(await driver.readMiner(connection)).toMatchObject({
      hashrateHs: 0,
      isPoolConnected: false,
      isOnFallbackPool: false,
      poolUrl: 'stratum+tcp://pool.example:3333',
    });
  });

  it('reports the backup pool as a fallback', async () => {
    const { driver, connection } = connectSimulator(profileId, {
      settings: { activePoolIndex: 1 },
    });

    expect(await driver.readMiner(connection)).toMatchObject({
      poolUrl: 'stratum+tcp://backup.example:3333',
      isOnFallbackPool: true,
    });
  });

  it('fails the poll of an unresponsive miner after one timeout', async () => {
    const { clock, driver, connection } = connectSimulator(profileId, {
      faults: { isOffline: true },
    });
    const startedAt = clock.getTimeMs();

    const poll = clock.runUntilSettled(driver.readMiner(connection));

    await expect(poll).rejects.toMatchObject({ kind: 'timeout' });
    expect(clock.getTimeMs() - startedAt).toBe(4000);
  });

  it('fails the poll when the replies become truncated', async () => {
    const { miner, driver, connection } = connectSimulator(profileId);
    await driver.readMiner(connection);
    miner.faults.replyFault = 'truncated';

    await expect(driver.readMiner(connection)).rejects.toMatchObject({ kind: 'invalid_reply' });
  });

  it('asks for no credential while the miner hashes', async () => {
    const getCredential = jest.fn();
    const { driver, connection } = connectSimulator(profileId, {}, { getCredential });

    await driver.readMiner(connection);

    expect(getCredential).not.toHaveBeenCalled();
  });

  it('lists the same capabilities in a reading and in the control state', async () => {
    const { driver, connection } = connectSimulator(profileId);

    const reading = await driver.readMiner(connection);
    const state = await driver.control?.readControlState(connection);

    expect(reading.capabilities).toEqual(state?.capabilities ?? []);
  });

  it('hashes again within the start-up time of its model', async () => {
    const { clock, miner, driver, connection } = connectSimulator(profileId);
    const { model } = miner.hardware;
    const { startupS } = getModelProfile({ type: driver.type, driverId: driver.id, model });

    miner.reboot();
    await clock.advanceTime((startupS - 1) * 1000);

    expect((await driver.readMiner(connection)).hashrateHs).toBeGreaterThan(0);
  });
});

it.each([
  ['cgminer', ['summary', 'devs']],
  ['antminer', ['summary', 'stats']],
  ['antminer-s9', ['summary', 'stats']],
  ['vnish', ['summary', 'stats']],
  ['braiins', ['summary', 'temps', 'tunerstatus']],
  ['luxos', ['summary', 'stats', 'power', 'temps']],
  ['whatsminer', ['summary']],
  ['avalon-q', ['summary', 'stats']],
])(
  '%s sends only %j in a poll within a minute of the last full one',
  async (profileId, commands) => {
    const { clock, miner, driver, connection } = connectSimulator(profileId);
    await driver.readMiner(connection);
    miner.requests.length = 0;

    await clock.advanceTime(55_000);
    await driver.readMiner(connection);

    expect(miner.requests.map(({ line }) => line)).toEqual(
      commands.map((command) => JSON.stringify({ command })),
    );
  },
);

it.each([
  ['cgminer', { powerW: null, hardwareId: null, blockHeight: 982_417, networkDifficulty: 163e12 }],
  ['antminer', { powerW: null, expectedHashrateHs: 95e12, freqMHz: 675, fanRpm: 3720 }],
  ['antminer-z15', { expectedHashrateHs: 420e3, blockHeight: null }],
  ['vnish', { powerW: 3051, firmware: 'Vnish 1.2.6', hardwareId: '02:A0:C0:A8:01:29', fanPct: 60 }],
  ['braiins', { powerW: 3000, workMode: '3000 W', freqMHz: 485, blockHeight: null }],
  ['luxos', { powerW: 2760, workMode: 'default', hardwareId: '02:A0:C0:A8:01:29' }],
  ['whatsminer', { powerW: 3400, workMode: 'Normal', blockCount: null, hostname: 'miner-41' }],
  ['avalon-nano3', { powerW: 128, workMode: 'High', freqMHz: null }],
  ['avalon-nano3s', { powerW: 132, workMode: 'High', hardwareId: '02:A0:C0:A8:01:29' }],
  ['avalon-mini3', { powerW: 800, workMode: 'Mining Super' }],
  ['avalon-q', { workMode: 'Standard', wifiRssiDbm: -58, blockHeight: 982_417 }],
])('%s reads its firmware-specific fields', async (profileId, expectedFields) => {
  const { driver, connection } = connectSimulator(profileId);

  expect(await driver.readMiner(connection)).toMatchObject(expectedFields);
});

it.each(['antminer', 'vnish', 'braiins', 'luxos', 'whatsminer', 'avalon-q', 'avalon-a'])(
  '%s reports standby at the next poll, with a hashrate of 0',
  async (profileId) => {
    const { miner, driver, connection } = connectSimulator(profileId);
    await driver.readMiner(connection);
    miner.settings.isPaused = true;

    expect(await driver.readMiner(connection)).toMatchObject({ isPaused: true, hashrateHs: 0 });
  },
);
