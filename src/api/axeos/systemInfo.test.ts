import { AXEOS_PROFILES } from '../../../dev/simulators/profiles/axeos';
import { replyWithJson, type SimulatedHttpReply } from '../../../dev/simulators/simulatorProfile';
import { connectControl } from '../../../test/controlHarness';
import { overrideReply } from '../../../test/profileOverrides';
import type { MinerConnection } from '../driver';
import { AXEOS_DRIVERS } from '.';
import { isVersionAtLeast } from './systemInfo';
import fc from 'fast-check';

async function listMatchingDriverIds(connection: MinerConnection) {
  const driverIds = [];
  for (const driver of AXEOS_DRIVERS) {
    if (await driver.matchFingerprint(connection)) driverIds.push(driver.id);
  }
  return driverIds;
}

function createChallenge(header: string, body = 'Unauthorized') {
  return { status: 401, headers: { 'www-authenticate': header }, body };
}

describe.each(AXEOS_PROFILES)('profile $id', (profile) => {
  it('matches only its own driver', async () => {
    const { connection } = connectControl(profile);

    expect(await listMatchingDriverIds(connection)).toEqual([profile.driverId]);
  });

  it('is polled with one request and no credential after the first poll', async () => {
    const getCredential = jest.fn();
    const { readMiner, miner } = connectControl(profile, {}, { getCredential });
    await readMiner();
    miner.requests.length = 0;

    await readMiner();

    expect(miner.requests.map(({ line }) => line)).toEqual(['GET /api/system/info']);
    expect(getCredential).not.toHaveBeenCalled();
  });

  it('reports the simulated hardware', async () => {
    const hardware = { nominalHashrateHs: 2e12, nominalPowerW: 33, normalTempC: 47 };

    expect(await connectControl(profile, { hardware }).readMiner()).toMatchObject({
      model: profile.hardware.model,
      coin: 'BTC',
      hashrateHs: 2e12,
      powerW: 33,
      tempC: 47,
      poolUrl: 'stratum+tcp://pool.example:3333',
      poolWorker: 'bc1qexample.miner-41',
      isPaused: false,
      fault: null,
    });
  });

  it('keeps the pool password out of the reading', async () => {
    const reading = await connectControl(profile).readMiner();

    expect(JSON.stringify(reading)).not.toContain('pool-secret');
  });

  it('declares the same capabilities in a poll and before a write', async () => {
    const { driver, readMiner, readControlState } = connectControl(profile);

    const expectedCapabilities = driver.control ? (await readControlState()).capabilities : [];

    expect((await readMiner()).capabilities).toEqual(expectedCapabilities);
  });
});

describe.each<[string, SimulatedHttpReply]>([
  ['a web page', { status: 200, body: '<html>Router</html>' }],
  ['JSON of another device', replyWithJson({ hwModel: 'LaserJet', hostname: 'printer' })],
  ['a JSON array', replyWithJson([{ ASICModel: 'BM1370', hashRate: 1 }])],
  ["the firmware's network check", { status: 401, body: 'Unauthorized' }],
  ["a router's Basic challenge", createChallenge('Basic realm="Router"')],
  ['a Digest challenge', createChallenge('Digest realm="antMiner Configuration", nonce="1"')],
  ['the same realm with a web page', createChallenge('Basic realm="Requires password"', '<html>')],
])('%s', (_, reply) => {
  const profile = overrideReply('bitaxe-2.16', '/api/system/info', () => reply);

  it('matches no driver', async () => {
    expect(await listMatchingDriverIds(connectControl(profile).connection)).toEqual([]);
  });

  it('fails a Bitaxe poll without using the credential', async () => {
    const getCredential = jest.fn();
    const { readMiner } = connectControl(profile, {}, { getCredential });

    await expect(readMiner()).rejects.toMatchObject({ kind: 'invalid_reply' });
    expect(getCredential).not.toHaveBeenCalled();
  });
});

it('fails a poll when another fork answers', async () => {
  const { driver } = connectControl('bitaxe');

  await expect(driver.readMiner(connectControl('nerd').connection)).rejects.toMatchObject({
    kind: 'invalid_reply',
  });
});

describe('isVersionAtLeast', () => {
  it.each([
    ['V1.0.37.2-LTS', [1, 0, 36], true],
    ['v1.0.9', [1, 0, 36], false],
    ['v3.2.02', [3, 2, 2], true],
    ['v2.0.0-test.1', [2], true],
    ['custom', [1], false],
    [null, [1], false],
  ])('compares %s with %j', (version, minimum, expected) => {
    expect(isVersionAtLeast(version, minimum)).toBe(expected);
  });

  it('orders versions by their numeric parts', () => {
    const versionParts = fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99));
    const getOrdinal = (parts: number[]) => parts.reduce((sum, part) => sum * 100 + part);
    fc.assert(
      fc.property(versionParts, versionParts, (parts, minimum) => {
        expect(isVersionAtLeast(`v${parts.join('.')}`, minimum)).toBe(
          getOrdinal(parts) >= getOrdinal(minimum),
        );
      }),
    );
  });
});
