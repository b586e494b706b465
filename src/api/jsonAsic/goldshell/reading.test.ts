import { createMiniDogeProfile } from '../../../../dev/simulators/profiles/jsonAsic/goldshell/miniDoge';
import { replyWithJson } from '../../../../dev/simulators/simulatorProfile';
import { connectControl } from '../../../../test/controlHarness';
import { interceptHttp, replaceReplies } from '../../../../test/profileOverrides';
import { listRequestLines } from '../../../../test/requestLog';
import { MinerError } from '../../minerError';
import { parseSetting } from './setting';

const DEVS_PATH = '/mcb/cgminer?cgminercmd=devs';
const LOCKED_WITH_RPC = createMiniDogeProfile({
  id: 'test',
  hasOpenReads: false,
  hasRpcPort: true,
});

const listLogins = ({ miner }: ReturnType<typeof connectControl>) =>
  listRequestLines(miner).filter((line) => line.startsWith('GET /user/login'));

describe('with TCP 4028', () => {
  it('reports the best share, the block count and the uptime in seconds', async () => {
    const { miner, readMiner } = connectControl('goldshell');

    miner.findBlock();

    expect(await readMiner()).toMatchObject({
      bestShare: miner.sessionBestShare,
      blockCount: 1,
      uptimeS: miner.getMetrics().uptimeS,
      powerW: null,
    });
  });

  it('reads the metrics when the web API needs a missing password', async () => {
    const { readMiner } = connectControl(LOCKED_WITH_RPC, {}, { getCredential: async () => null });

    expect(await readMiner()).toMatchObject({ hashrateHs: 700e6, coin: 'LTC', hardwareId: null });
  });

  it('adds the MAC address when the password is stored', async () => {
    const { miner, readMiner } = connectControl(LOCKED_WITH_RPC);

    expect((await readMiner()).hardwareId).toBe(miner.macAddress);
  });

  it('does not retry a refused password on later polls', async () => {
    const getCredential = async () => ({ username: null, secret: 'wrong' });
    const simulator = connectControl(LOCKED_WITH_RPC, {}, { getCredential });
    await simulator.readMiner();
    const firstPollLogins = listLogins(simulator);

    await simulator.clock.advanceTime(120_000);
    await simulator.readMiner();

    expect(listLogins(simulator)).toEqual(firstPollLogins);
  });

  it('falls back to the web API when the port is filtered', async () => {
    const { driver, connection } = connectControl('goldshell');
    const sendTcpRequest = () => Promise.reject(new MinerError('timeout', 'Filtered'));

    expect((await driver.readMiner({ ...connection, sendTcpRequest })).hashrateHs).toBe(700e6);
  });

  it('keeps the hashrate of an unsupported algorithm, without a coin', async () => {
    const hardware = { model: 'Goldshell-SCBox', coin: null };

    expect(await connectControl('goldshell', { hardware }).readMiner()).toMatchObject({
      coin: null,
      hashrateHs: 700e6,
    });
  });

  it('reports the idle plan on the next poll', async () => {
    const { miner, readMiner, clock } = connectControl('goldshell');
    await readMiner();

    miner.settings.isPaused = true;
    await clock.advanceTime(10_000);

    expect(await readMiner()).toMatchObject({ isPaused: true, workMode: 'Idle' });
  });
});

describe('with the web API only', () => {
  it('sums the boards and reads the uptime in minutes', async () => {
    const data = [
      { hashrate: 90, temp: '70.5 °C', time: 3, fanspeed: '1500 rpm / 1620 rpm' },
      { hashrate: 95, temp: '68.0 °C', time: 3 },
    ];
    const { readMiner } = connectControl(
      replaceReplies('goldshell-locked', { [DEVS_PATH]: { data } }),
    );

    expect(await readMiner()).toMatchObject({
      hashrateHs: 185e6,
      tempC: 70.5,
      uptimeS: 180,
      fanRpm: 1620,
    });
  });

  it('logs in once with the encrypted password', async () => {
    const simulator = connectControl('goldshell-locked');

    await simulator.readMiner();
    await simulator.clock.advanceTime(10_000);
    await simulator.readMiner();

    expect(listLogins(simulator)).toEqual([
      'GET /user/login?username=admin&password=bbad7537f4c8b6ea31eea0b3d760e257&cipher=true',
    ]);
  });

  it('falls back to the URL-encoded plain password', async () => {
    const profile = interceptHttp('goldshell-locked', ({ path }) =>
      path.endsWith('cipher=true') ? { status: 500, body: 'Server Error' } : undefined,
    );

    const { readMiner } = connectControl(profile, { secret: 'a&b=c #ü' });

    expect((await readMiner()).hashrateHs).toBe(700e6);
  });

  it('logs in again after a reboot has invalidated the token', async () => {
    const simulator = connectControl('goldshell-locked');
    await simulator.readMiner();
    simulator.miner.reboot();
    await simulator.clock.advanceTime(90_000);

    await simulator.readMiner();

    expect(listLogins(simulator)).toHaveLength(2);
  });

  it('does not report a spurious 401 after a login as a wrong password', async () => {
    const profile = interceptHttp('goldshell-locked', ({ path }) =>
      path === DEVS_PATH ? replyWithJson({}, 401) : undefined,
    );

    await expect(connectControl(profile).readMiner()).rejects.toMatchObject({
      kind: 'invalid_reply',
    });
  });
});

describe('Byte', () => {
  it('reports the hashrate of the Scrypt card and the power of both cards', async () => {
    expect(await connectControl('goldshell-byte').readMiner()).toMatchObject({
      hashrateHs: 80e6,
      powerW: 130,
    });
  });

  it('reports the first algorithm, without a coin, when no card runs Scrypt', async () => {
    const minfos = [
      { name: 'scrypt(LTC)', infos: [] },
      { name: 'zkSNARK(ALEO)', infos: [{ hashrate: 5 }, { hashrate: 6 }] },
    ];
    const { readMiner } = connectControl(
      replaceReplies('goldshell-byte', { [DEVS_PATH]: { minfos } }),
    );

    expect(await readMiner()).toMatchObject({ coin: null, hashrateHs: 11e6 });
  });
});

it('sends its requests 10 s apart when polled every 5 s', async () => {
  const { miner, readMiner, clock } = connectControl('goldshell-locked');
  const startedAt = clock.getTimeMs();

  for (let pollIndex = 0; pollIndex < 5; pollIndex += 1) {
    await readMiner();
    await clock.advanceTime(5000);
  }

  const offsetsMs = new Set(miner.requests.map(({ receivedAt }) => receivedAt - startedAt));
  expect([...offsetsMs]).toEqual([0, 10_000, 20_000]);
});

describe('idle plan', () => {
  it('is found among nested plans while the algorithm is unknown', () => {
    const mode = [{ level: 0 }, { level: 3 }];
    const json = { select: 1, powerplans: [{ algo: 'scrypt(LTC)', mode }] };

    expect(parseSetting(json, null).isPaused).toBe(true);
  });

  it.each([
    [{ level: 1, info: '0 MHz 0 V' }, true],
    [{ level: 3, info: '400 MHz 0.4 V' }, false],
  ])('is decided by the frequency of plan=%j', (plan, isPaused) => {
    expect(parseSetting({ select: 0, powerplans: [plan] }, null).isPaused).toBe(isPaused);
  });
});
