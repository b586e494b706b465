import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { overrideReply, removeWebServer } from '../../../../test/profileOverrides';
import { listAuthorizedBodies } from '../../../../test/requestLog';
import type { SettingsChange } from '../../../domain/minerSettings';
import { buildSettingsPatch, settingsSchema } from './settings';

const SETTINGS_LINE = 'POST /api/v1/settings';
const BACKUP_SLOT = {
  url: 'backup.example:3333',
  user: 'bc1qexample.miner-41',
  pass: 'backup-secret',
};

it.each<[SettingsChange, object]>([
  [
    { pool: NEW_POOL },
    { pools: [{ url: 'solo.example:4444', user: 'bc1qnew.rig', pass: 'new-secret' }, BACKUP_SLOT] },
  ],
  [{ workMode: '2300 watt ~ 85 TH' }, { overclock: { preset: '2300' } }],
  [{ fan: { mode: 'manual', speedPct: 70 } }, { cooling: { mode: { name: 'manual', param: 70 } } }],
  [{ fan: { mode: 'auto' } }, { cooling: { mode: { name: 'auto', param: 70 } } }],
])('posts only the section that %j changes', async (change, section) => {
  const { miner, writeSettings } = connectControl('vnish');

  await writeSettings(change);

  expect(listAuthorizedBodies(miner, SETTINGS_LINE)).toEqual([JSON.stringify({ miner: section })]);
});

it('sets the frequency under manual tuning, keeps the voltage and asks for a restart', async () => {
  const { miner, writeSettings } = connectControl('vnish', { settings: { workMode: 'Disabled' } });

  const results = await writeSettings({ freqMHz: 450 });

  expect(results).toEqual({ freqMHz: { outcome: 'needs_restart', isReadable: true } });
  expect(listAuthorizedBodies(miner, SETTINGS_LINE)).toEqual([
    '{"miner":{"overclock":{"globals":{"freq":450,"volt":1380}}}}',
  ]);
});

it('offers no preset that needs a modified power supply', async () => {
  const { control, connection } = connectControl('vnish');

  const { workModes } = await control.readControlState(connection);

  expect(workModes.map(({ id }) => parseInt(id, 10))).toEqual([2300, 3050, 3500]);
});

it('does not toggle a locator light that is already on', async () => {
  const { miner, control, connection } = connectControl('vnish');
  miner.isIdentifying = true;

  await control.identify(connection);

  expect(miner.isIdentifying).toBe(true);
});

it('unlocks once, and again after the token has expired', async () => {
  const { miner, control, connection } = connectControl('vnish');
  await control.readControlState(connection);
  miner.bootedAt -= 1000;

  await control.setPaused(connection, true);

  const unlockRequests = miner.requests.filter(({ line }) => line === 'POST /api/v1/unlock');
  expect(unlockRequests.map(({ body }) => body)).toEqual(['{"pw":"admin"}', '{"pw":"admin"}']);
  expect(miner.settings.isPaused).toBe(true);
});

it('is monitored without writes when it has no REST API', async () => {
  const { driver, connection } = connectControl(removeWebServer('vnish'));

  expect(await driver.readMiner(connection)).toMatchObject({
    hashrateHs: 104e12,
    capabilities: [],
  });
});

it('reports a pause while the information route fails', async () => {
  const profile = overrideReply('vnish', '/api/v1/info', () => ({ status: 500, body: '' }));
  const { readMiner } = connectControl(profile, { settings: { isPaused: true } });

  expect((await readMiner()).isPaused).toBe(true);
});

it('omits an unknown voltage from a frequency write', () => {
  const settings = settingsSchema.parse({ miner: { pools: [] } });

  const patch = buildSettingsPatch(settings, undefined, { freqMHz: 500 });

  expect(JSON.stringify(patch)).toBe('{"miner":{"overclock":{"globals":{"freq":500}}}}');
});
