import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { listCommands } from '../../../../test/requestLog';
import type { SettingsChange } from '../../../domain/minerSettings';
import { sendCommand } from '../rpc';

const SESSION_PATTERN = /^logon|sid/;

it.each<[SettingsChange, string[]]>([
  [{ workMode: '490MHz' }, ['profileset|sid1,490MHz']],
  [{ freqMHz: 490 }, [0, 1, 2].map((boardId) => `frequencyset|sid1,${boardId},490`)],
  [{ fan: { mode: 'manual', speedPct: 70 } }, ['fanset|sid1,speed=70']],
  [{ fan: { mode: 'auto' } }, ['fanset|sid1,speed=-1']],
])('writes %j inside a session', async (change, commands) => {
  const { miner, writeSettings } = connectControl('luxos');

  await writeSettings(change);

  expect(listCommands(miner, SESSION_PATTERN)).toEqual(['logon', ...commands, 'logoff|sid1']);
});

it('sends each action in a session of its own', async () => {
  const { clock, miner, control, connection } = connectControl('luxos');

  await (
    await control.identify(connection)
  )?.();
  await control.setPaused(connection, true);
  await control.setPaused(connection, false);
  await clock.runUntilSettled(control.reboot(connection));

  expect(listCommands(miner, /^(?!log)/)).toEqual([
    'ledset|sid1,red,blink',
    'ledset|sid2,red,auto',
    'curtail|sid3,sleep',
    'curtail|sid4,wakeup',
    'rebootdevice|sid5',
  ]);
});

it('logs off after a refusal', async () => {
  const { miner, writeSettings } = connectControl('luxos', { faults: { refusesWrites: true } });

  await writeSettings({ workMode: '490MHz' });

  expect(listCommands(miner).at(-1)).toBe('logoff|sid1');
});

it('leaves the session of another client open', async () => {
  const { miner, connection, writeSettings } = connectControl('luxos');
  await sendCommand(connection, 'logon');

  const results = await writeSettings({ workMode: '490MHz' });

  expect(results.workMode).toEqual({
    outcome: 'rejected',
    deviceMessage: 'Another session is active',
  });
  expect(listCommands(miner, /^(logoff|kill)/)).toEqual([]);
});

it('lets an explicit frequency win over the profile', async () => {
  const { miner, writeSettings } = connectControl('luxos');

  await writeSettings({ freqMHz: 390, workMode: '490MHz' });

  expect(miner.settings).toMatchObject({ workMode: '490MHz', freqMHz: 390 });
});

it('offers frequencies up to that of the profile in use', async () => {
  const { control, connection } = connectControl('luxos');

  const { frequencyRange } = await control.readControlState(connection);

  expect(frequencyRange).toMatchObject({ min: 290, max: 590, options: [290, 390, 490, 590] });
});

it('switches to a new pool without waiting for it, since it lists idle pools as dead', async () => {
  const { miner, writeSettings } = connectControl('luxos');

  await writeSettings({ pool: NEW_POOL });

  expect(listCommands(miner, /pool\|/)).toEqual([
    'addpool|stratum+tcp://solo.example:4444,bc1qnew.rig,new-secret',
    'switchpool|2',
  ]);
});

it('does not send a pool password with a comma', async () => {
  const { miner, writeSettings } = connectControl('luxos');

  const results = await writeSettings({ pool: { ...NEW_POOL, password: 'd=1,x' } });

  expect(results.pool?.outcome).toBe('rejected');
  expect(listCommands(miner, /pool\|/)).toEqual([]);
});
