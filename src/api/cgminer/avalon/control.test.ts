import { connectControl, NEW_POOL, POOL_WITHOUT_PASSWORD } from '../../../../test/controlHarness';
import { START_TIME_MS } from '../../../../test/manualClock';
import { overrideCommands } from '../../../../test/profileOverrides';
import { listCommands } from '../../../../test/requestLog';
import type { SettingsChange } from '../../../domain/minerSettings';

const WRITE_PATTERN = /^setpool|^ascset\|0,(?!help|led,get)/;
const POOL_VALUES = 'stratum+tcp://solo.example:4444,bc1qnew.rig,new-secret';
/** `ff0000ff` and the first 24 hex digits of SHA-256("admin"). */
const NANO_3_HASH = 'ff0000ff8c6976e5b5410415bde908bd';

it.each<[string, SettingsChange, string[]]>([
  ['avalon-nano3', { workMode: 'Low' }, ['ascset|0,worklevel,set,0']],
  ['avalon-nano3s', { workMode: 'Medium' }, ['ascset|0,workmode,set,1']],
  ['avalon-q', { workMode: 'Super' }, ['ascset|0,workmode,set,2']],
  ['avalon-a', { workMode: 'Performance' }, ['ascset|0,workmode,1']],
  ['avalon-mini3', { workMode: 'Mining Eco' }, ['ascset|0,worklevel,set,-1']],
  [
    'avalon-mini3',
    { workMode: 'Heater Eco' },
    ['ascset|0,workmode,set,0', 'ascset|0,worklevel,set,-1'],
  ],
  ['avalon-nano3s', { fan: { mode: 'manual', speedPct: 45 } }, ['ascset|0,fan-spd,45']],
  ['avalon-nano3s', { fan: { mode: 'auto' } }, ['ascset|0,fan-spd,-1']],
  ['avalon-nano3', { pool: NEW_POOL }, [`setpool|root,${NANO_3_HASH},0,${POOL_VALUES}`]],
  ['avalon-nano3s', { pool: NEW_POOL }, [`setpool|admin,admin,0,${POOL_VALUES}`]],
  ['avalon-a', { pool: NEW_POOL }, [`ascset|0,setpool,root,admin,${POOL_VALUES}`]],
])('%s writes %j', async (profileId, change, commands) => {
  const { miner, writeSettings } = connectControl(profileId);

  await writeSettings(change);

  expect(listCommands(miner, WRITE_PATTERN)).toEqual(commands);
});

describe('pool change', () => {
  it('is readable only after a restart', async () => {
    const results = await connectControl('avalon-q').writeSettings({ pool: NEW_POOL });

    expect(results).toEqual({ pool: { outcome: 'needs_restart', isReadable: false } });
  });

  it.each([
    ['avalon-q', 'pool-secret'],
    ['avalon-nano3s', 'x'],
  ])('on %s without a new password sends %s', async (profileId, password) => {
    const { miner, writeSettings } = connectControl(profileId);

    await writeSettings({ pool: POOL_WITHOUT_PASSWORD });

    expect(listCommands(miner, WRITE_PATTERN)[0]?.split(',').at(-1)).toBe(password);
  });

  it('throws unauthorized for a wrong password, before any other field is written', async () => {
    const getCredential = () => Promise.resolve({ username: null, secret: 'wrong' });
    const { miner, writeSettings } = connectControl('avalon-q', {}, { getCredential });

    const write = writeSettings({ workMode: 'Eco', pool: NEW_POOL });

    await expect(write).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(miner.settings.workMode).toBe('Standard');
  });

  it('is not sent with a comma in a value', async () => {
    const { miner, writeSettings } = connectControl('avalon-q');

    const results = await writeSettings({ pool: { ...NEW_POOL, worker: 'a,b' } });

    expect(results.pool?.outcome).toBe('rejected');
    expect(listCommands(miner, WRITE_PATTERN)).toEqual([]);
  });
});

describe('identify', () => {
  it.each([
    ['avalon-nano3', ['led,setmode,2', 'led,setmode,1']],
    ['avalon-nano3s', ['ledset,2-100-100-255-0-0', 'ledset,1-40-100-255-160-0']],
    ['avalon-q', ['lcd,0:0', 'lcd,0:1']],
    ['avalon-a', ['led,1-1', 'led,1-0']],
  ])('on %s restores the owner’s setting', async (profileId, options) => {
    const { miner, control, connection } = connectControl(profileId);

    await (
      await control.identify(connection)
    )?.();

    expect(listCommands(miner, WRITE_PATTERN)).toEqual(options.map((text) => `ascset|0,${text}`));
  });

  it('throws rejected when the LED is in night mode', async () => {
    const ascset = { status: 'I', code: 118, message: 'not in (day)mode now' } as const;
    const { control, connection } = connectControl(overrideCommands('avalon-nano3s', { ascset }));

    await expect(control.identify(connection)).rejects.toMatchObject({ kind: 'rejected' });
  });
});

describe('standby', () => {
  const DUE_AT_S = START_TIME_MS / 1000 + 5;

  it.each([
    ['avalon-q', [`ascset|0,softoff,1:${DUE_AT_S}`, `ascset|0,softon,1:${DUE_AT_S}`]],
    ['avalon-a', ['ascset|0,hashpower,0', 'ascset|0,reboot,0']],
  ])('on %s starts and ends with %j', async (profileId, commands) => {
    const { miner, control, connection } = connectControl(profileId);

    await control.setPaused(connection, true);
    await control.setPaused(connection, false);

    expect(listCommands(miner, WRITE_PATTERN)).toEqual(commands);
  });

  it('does not reboot an A-series miner that is already running', async () => {
    const { miner, control, connection } = connectControl('avalon-a');

    await control.setPaused(connection, false);

    expect(miner.rebootTimes).toEqual([]);
  });
});
