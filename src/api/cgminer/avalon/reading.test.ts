import { denyAccess, INVALID_COMMAND } from '../../../../dev/simulators/profiles/cgminer/envelope';
import { connectSimulator } from '../../../../test/driverHarness';
import { buildRpcReply, overrideCommands } from '../../../../test/profileOverrides';
import { parseTokens } from './stats';
import fc from 'fast-check';

function readWithReplies(profileId: string, answers: Parameters<typeof overrideCommands>[1]) {
  const { driver, connection } = connectSimulator(overrideCommands(profileId, answers));
  return driver.readMiner(connection);
}

const buildStats = (text: string) => buildRpcReply('stats', { ID: 'AVA100', 'MM ID0': text });

it('parses every token of a module block', () => {
  const tokenList = fc.uniqueArray(
    fc.tuple(fc.stringMatching(/^\w{1,8}$/), fc.stringMatching(/^(-?\d{1,4}( -?\d{1,4}){0,4})?$/)),
    { selector: ([name]) => name },
  );
  fc.assert(
    fc.property(tokenList, (tokens) => {
      const text = tokens.map(([name, value]) => `${name}[ ${value}]`).join(' ');
      expect([...parseTokens(`'STATS':{${text}}`)]).toEqual(tokens);
    }),
  );
});

it.each([
  ['PS[0 1200 1300 200 2600 1300]', 2600],
  ['PS[0 1200 1300 200 2600 1300 2790]', 2790],
  ['PS[0 1200 1300 200 2600 1300 2790] WALLPOWER[2800]', 2800],
  ['PS[0 0 0 0 0 0] MPO[2200]', null],
])('reads the power of %s', async (text, powerW) => {
  expect((await readWithReplies('avalon-a', { stats: buildStats(text) })).powerW).toBe(powerW);
});

it('prefers GHSspd to the summary', async () => {
  const reading = await readWithReplies('avalon-nano3s', { stats: buildStats('GHSspd[5000.00]') });

  expect(reading.hashrateHs).toBe(5e12);
});

it('reports neither a stale hashrate nor stale chip temperatures in standby', async () => {
  const stats = buildStats('STATE[2] GHSspd[900] TMax[0] ITemp[40] HBOTemp[27] PVT_T0[80 82]');

  expect(await readWithReplies('avalon-q', { stats })).toMatchObject({
    isPaused: true,
    hashrateHs: 0,
    tempC: 27,
  });
});

it('sends estats when the block in stats is empty', async () => {
  const answers = { stats: buildStats(''), estats: buildStats('TMax[77]') };

  expect((await readWithReplies('avalon-q', answers)).tempC).toBe(77);
});

it('reads the object form of the block', async () => {
  const block = { Sysinfo: { FanR: '40%', PS: [0, 0, 0, 0, 0, 0, 99] }, Hashinfo: { TMax: 81 } };
  const stats = buildRpcReply('stats', { MMID0Summary: block });

  expect(await readWithReplies('avalon-nano3s', { stats })).toMatchObject({
    fanPct: 40,
    powerW: 99,
    tempC: 81,
  });
});

it('takes model and firmware from the Ver token when version fails', async () => {
  const answers = { version: INVALID_COMMAND, stats: buildStats('Ver[1066-20010101_ab12]') };

  expect(await readWithReplies('avalon-a', answers)).toMatchObject({
    model: 'Avalon 1066',
    firmware: '20010101_ab12',
  });
});

describe('capabilities', () => {
  it('leave out an option that help does not list', async () => {
    const ascset = { status: 'I', code: 118, message: 'ASC 0 set info: help|reboot|' } as const;

    expect((await readWithReplies('avalon-q', { ascset })).capabilities).toEqual([
      'pool',
      'reboot',
    ]);
  });

  it('are empty when the firmware denies ascset', async () => {
    const reading = await readWithReplies('avalon-q', { ascset: denyAccess('ascset') });

    expect(reading.capabilities).toEqual([]);
  });

  it('are only a reboot on an unknown model', async () => {
    const hardware = { model: 'Avalon Nano 4' };
    const { driver, connection } = connectSimulator('avalon-nano3s', { hardware });

    expect(await driver.readMiner(connection)).toMatchObject({
      tempC: 96,
      capabilities: ['reboot'],
    });
  });
});
