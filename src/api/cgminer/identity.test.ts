import { denyAccess, INVALID_COMMAND } from '../../../dev/simulators/profiles/cgminer/envelope';
import { connectSimulator } from '../../../test/driverHarness';
import { buildRpcReply, overrideCommands } from '../../../test/profileOverrides';
import { CGMINER_DRIVERS } from '.';
import { identifyFirmware } from './identity';

it.each([
  [{ 'BOSminer+': '0.9.0' }, { firmwareId: 'braiins', firmware: '0.9.0' }],
  [
    { LUXminer: '2026.1', Type: 'Antminer S21' },
    { firmwareId: 'luxos', model: 'Antminer S21' },
  ],
  [
    { PROD: 'AvalonMiner 16-280', VERSION: '26' },
    { firmwareId: 'avalon', firmware: '26' },
  ],
  [{ Type: 'Antminer L7 (Vnish 1.2.0-rc4)' }, { firmwareId: 'vnish', model: 'Antminer L7' }],
  [{ Type: 'Antminer S19 Hiveon' }, { firmwareId: 'antminer', isAntminerPort: true }],
  [
    { Type: 'S19-90 v.2', BMMiner: '4.11 rwglr' },
    { firmwareId: 'antminer', isAntminerPort: true },
  ],
  [{ Type: 'Antminer S23' }, { firmwareId: 'antminer', isAntminerPort: false }],
  [
    { Type: 'Other T1', CGMiner: '4.10.0' },
    { firmwareId: 'cgminer', model: 'Other T1' },
  ],
])('identifies the version row %j', async (row, expected) => {
  const profile = overrideCommands('cgminer', { version: buildRpcReply('version', row) });

  expect(await identifyFirmware(connectSimulator(profile).connection)).toMatchObject(expected);
});

it.each(['antminer-z15', 'vnish', 'avalon-a', 'braiins', 'whatsminer'])(
  'identifies %s without a version reply',
  async (profileId) => {
    const { driver, connection } = connectSimulator(
      overrideCommands(profileId, { version: INVALID_COMMAND }),
    );

    expect(await driver.matchFingerprint(connection)).not.toBeNull();
  },
);

it('matches no driver to a service without an envelope', async () => {
  const { connection } = connectSimulator(overrideCommands('cgminer', { version: '@PJL READY' }));

  for (const driver of CGMINER_DRIVERS)
    expect(await driver.matchFingerprint(connection)).toBeNull();
});

it('fails the poll within a minute after stock firmware became Braiins OS', async () => {
  const answers = {};
  const { clock, driver, connection } = connectSimulator(overrideCommands('antminer', answers));
  await driver.readMiner(connection);

  Object.assign(answers, { version: buildRpcReply('version', { BOSer: '0.1.0' }) });
  await clock.advanceTime(60_000);

  await expect(driver.readMiner(connection)).rejects.toMatchObject({ kind: 'invalid_reply' });
});

it('loses only the values of a denied and of a malformed command', async () => {
  const profile = overrideCommands('avalon-nano3s', {
    pools: denyAccess('pools'),
    coin: ',"id":1}',
  });
  const { driver, connection } = connectSimulator(profile);

  expect(await driver.readMiner(connection)).toMatchObject({
    hashrateHs: 6.4e12,
    tempC: 96,
    poolUrl: null,
    isPoolConnected: null,
    networkDifficulty: null,
  });
});
