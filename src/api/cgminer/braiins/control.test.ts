import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import {
  buildRpcReply,
  overrideCommands,
  removeWebServer,
  replaceReplies,
} from '../../../../test/profileOverrides';
import { listAuthorizedBodies, listRequestLines } from '../../../../test/requestLog';
import type { SettingsChange } from '../../../domain/minerSettings';

const LIMITS = { hot_temperature: { degree_c: 85 }, dangerous_temperature: { degree_c: 95 } };
const POOLS = [
  { url: 'stratum+tcp://solo.example:4444', user: 'bc1qnew.rig', password: 'new-secret' },
  {
    url: 'stratum+tcp://backup.example:3333',
    user: 'bc1qexample.miner-41',
    password: 'backup-secret',
  },
].map((pool) => ({ ...pool, enabled: true }));

it.each<[SettingsChange, string, unknown]>([
  [{ pool: NEW_POOL }, '/pools/batch', [{ name: 'Default', pools: POOLS }]],
  [{ workMode: '2100 W' }, '/performance/power-target', { watt: 2100 }],
  [
    { fan: { mode: 'manual', speedPct: 60 } },
    '/cooling/mode',
    { manual: { ...LIMITS, fan_speed_ratio: 0.6 } },
  ],
  [{ fan: { mode: 'auto' } }, '/cooling/mode', { auto: LIMITS }],
])('writes %j with one PUT to %s', async (change, path, body) => {
  const { miner, writeSettings } = connectControl('braiins');

  await writeSettings(change);

  expect(listAuthorizedBodies(miner, `PUT /api/v1${path}`).map((text) => JSON.parse(text))).toEqual(
    [body],
  );
});

it('offers power targets from the minimum to the default, and the current one', async () => {
  const { control, connection } = connectControl('braiins', { settings: { workMode: '3333 W' } });

  expect((await control.readControlState(connection)).workModes).toEqual([
    { id: '1500 W', level: null },
    { id: '1800 W', level: null },
    { id: '2100 W', level: 'eco' },
    { id: '2400 W', level: null },
    { id: '2700 W', level: null },
    { id: '3000 W', level: 'default' },
    { id: '3333 W', level: null },
  ]);
});

it('offers only pause, without a credential, before release 25.07', async () => {
  const getCredential = () => Promise.resolve(null);
  const { control, connection } = connectControl(removeWebServer('braiins'), {}, { getCredential });

  expect((await control.readControlState(connection)).capabilities).toEqual(['pause']);
});

it('reads the board sensors when every chip sensor is 0', async () => {
  const temps = buildRpcReply('temps', { ID: 100, TEMP: 0, Board: 66, Chip: 0 });
  const { driver, connection } = connectControl(overrideCommands('braiins', { temps }));

  expect((await driver.readMiner(connection)).tempC).toBe(66);
});

describe('without a stored credential', () => {
  const getCredential = () => Promise.resolve(null);

  it('reboots with the empty factory password', async () => {
    const { miner, reboot } = connectControl('braiins', { secret: '' }, { getCredential });

    await reboot();

    expect(miner.rebootTimes).toHaveLength(1);
  });

  it('tries no login in a poll', async () => {
    const options = { secret: '', faults: { isStuck: true } };
    const { miner, readMiner } = connectControl('braiins', options, { getCredential });

    await readMiner();

    expect(listRequestLines(miner)).not.toContain('POST /api/v1/auth/login');
  });

  it('offers no reboot while paused', async () => {
    const options = { secret: '', settings: { isPaused: true } };
    const { readControlState } = connectControl('braiins', options, { getCredential });

    const { capabilities } = await readControlState();

    expect(capabilities).toEqual(['pool', 'workMode', 'fan', 'identify', 'pause']);
  });
});

it.each([
  { status: 3, areBoardsOff: false, isPaused: true },
  { status: 1, areBoardsOff: false, isPaused: true },
  { status: 2, areBoardsOff: true, isPaused: false },
  { status: 4, areBoardsOff: true, isPaused: true },
  { status: 4, areBoardsOff: false, isPaused: false },
])(
  'reads status=$status with areBoardsOff=$areBoardsOff as isPaused=$isPaused',
  async ({ status, areBoardsOff, isPaused }) => {
    const profile = replaceReplies('braiins', { '/api/v1/miner/details': { status } });
    const options = { faults: { isStuck: true }, settings: { isPaused: areBoardsOff } };

    expect((await connectControl(profile, options).readMiner()).isPaused).toBe(isPaused);
  },
);
