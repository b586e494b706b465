import { createBitaxeProfile } from '../../../dev/simulators/profiles/axeos/bitaxe';
import { connectControl } from '../../../test/controlHarness';

const READ_PROTECTED_PROFILE = createBitaxeProfile({
  id: 'read-protected',
  minorVersion: 16,
  secret: 'pä:ss',
  needsPasswordToRead: true,
});

it('recognises a read-protected Bitaxe without sending the password', async () => {
  const { driver, connection, miner } = connectControl(READ_PROTECTED_PROFILE);

  expect(await driver.matchFingerprint(connection)).toEqual({ model: null });
  expect(miner.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

it('polls with one request once the challenge is known', async () => {
  const { readMiner, miner } = connectControl(READ_PROTECTED_PROFILE);
  await readMiner();
  miner.requests.length = 0;

  expect((await readMiner()).hashrateHs).toBe(1.2e12);
  expect(miner.requests).toHaveLength(1);
});

it.each([
  ['missing', null],
  ['wrong', { username: null, secret: 'other' }],
])('fails a poll as unauthorized when the password is %s', async (_, credential) => {
  const getCredential = () => Promise.resolve(credential);
  const { readMiner } = connectControl(READ_PROTECTED_PROFILE, {}, { getCredential });

  await expect(readMiner()).rejects.toMatchObject({ kind: 'unauthorized' });
});

it('reboots a write-protected Bitaxe once, with the password', async () => {
  const { reboot, miner } = connectControl('bitaxe-2.16', { secret: 'hunter2' });

  await reboot();

  expect(miner.rebootTimes).toHaveLength(1);
  expect(miner.requests.at(-1)?.headers.authorization).toBe(`Basic ${btoa('admin:hunter2')}`);
});

it('fails a write as unauthorized without the password', async () => {
  const getCredential = () => Promise.resolve(null);
  const { writeSettings, miner } = connectControl('bitaxe-2.16', {}, { getCredential });

  await expect(writeSettings({ freqMHz: 490 })).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(miner.settings.freqMHz).toBe(525);
});
