import { CGMINER_PROFILES } from '../../../dev/simulators/profiles/cgminer';
import { connectControl, NEW_POOL, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';

const CONTROLLABLE_IDS = CGMINER_PROFILES.map(({ id }) => id).filter((id) => id !== 'whatsminer');
const POOL_IDS = CONTROLLABLE_IDS.filter((id) => id !== 'avalon-mini3');
const WORK_MODE_IDS = CONTROLLABLE_IDS.filter((id) => !/^(cgminer|antminer-)/.test(id));
const FAN_IDS = ['antminer', 'antminer-s9', 'antminer-l7', 'vnish', 'braiins', 'luxos'];
const IDENTIFY_IDS = POOL_IDS.filter((id) => id !== 'cgminer');
const PAUSE_IDS = ['antminer', 'vnish', 'braiins', 'luxos', 'avalon-mini3', 'avalon-q'];

describe.each(POOL_IDS)('pool change on %s', (profileId) => {
  it('sets the primary pool and keeps the backup', async () => {
    const { miner, writeSettings } = connectControl(profileId);
    const backupPool = miner.settings.pools[1];

    const results = await writeSettings({ pool: NEW_POOL });
    if (results.pool?.outcome === 'needs_restart') miner.reboot();

    expect(miner.settings.pools[0]).toEqual({
      url: 'stratum+tcp://solo.example:4444',
      worker: 'bc1qnew.rig',
      password: 'new-secret',
    });
    expect(miner.settings.pools).toContainEqual(backupPool);
  });

  it('reports a refusal without a password, and changes nothing', async () => {
    const { miner, writeSettings } = connectControl(profileId, { faults: { refusesWrites: true } });
    const settingsText = JSON.stringify(miner.settings);

    const results = await writeSettings({ pool: NEW_POOL });

    expect(results.pool).toEqual({ outcome: 'rejected', deviceMessage: expect.any(String) });
    expect(JSON.stringify(results)).not.toContain('secret');
    expect(JSON.stringify(miner.settings)).toBe(settingsText);
  });

  it.each(['a"b', 'a\\b', 'a\nb'])('does not send the worker %j', async (worker) => {
    const { miner, writeSettings } = connectControl(profileId);

    const results = await writeSettings({ pool: { ...NEW_POOL, worker } });

    expect(results.pool).toEqual({ outcome: 'rejected', deviceMessage: null });
    expect(JSON.stringify(miner.requests)).not.toContain('solo.example');
  });
});

it.each(WORK_MODE_IDS)('%s reads back each of its work modes', async (profileId) => {
  const { control, connection, writeSettings } = connectControl(profileId);
  const { workModes } = await control.readControlState(connection);
  expect(workModes.length).toBeGreaterThan(1);

  for (const { id } of workModes) {
    await writeSettings({ workMode: id });
    expect((await control.readControlState(connection)).settings.workMode).toBe(id);
  }
});

it.each(FAN_IDS)('%s reads back a manual and an automatic fan', async (profileId) => {
  const { control, connection, writeSettings } = connectControl(profileId);

  for (const fan of [{ mode: 'manual', speedPct: 85 }, { mode: 'auto' }] as const) {
    expect(await writeSettings({ fan })).toEqual({ fan: { outcome: 'accepted' } });
    expect((await control.readControlState(connection)).settings.fan).toEqual(fan);
  }
});

it.each(IDENTIFY_IDS)('%s turns its identify signal on and off', async (profileId) => {
  const { miner, control, connection } = connectControl(profileId);

  const stopSignal = await control.identify(connection);
  expect(miner.isIdentifying).toBe(true);
  await stopSignal?.();
  expect(miner.isIdentifying).toBe(false);
});

it.each(PAUSE_IDS)('%s pauses and resumes', async (profileId) => {
  const { driver, control, connection } = connectControl(profileId);

  for (const isPaused of [true, false]) {
    await control.setPaused(connection, isPaused);
    expect((await driver.readMiner(connection)).isPaused).toBe(isPaused);
  }
});

describe.each(CONTROLLABLE_IDS)('reboot of %s', (profileId) => {
  it('is sent once', async () => {
    const { clock, miner, control, connection } = connectControl(profileId);

    await clock.runUntilSettled(control.reboot(connection));

    expect(miner.rebootTimes).toHaveLength(1);
  });

  it('throws rejected when the device refuses it', async () => {
    const { control, connection } = connectControl(profileId, { faults: { refusesWrites: true } });

    await expect(control.reboot(connection)).rejects.toMatchObject({ kind: 'rejected' });
  });
});

describe.each(['antminer', 'antminer-s9', 'vnish', 'braiins'])(
  'control state of %s',
  (profileId) => {
    it.each([null, { username: null, secret: 'wrong' }])(
      'throws unauthorized for credential=%j',
      async (credential) => {
        const getCredential = () => Promise.resolve(credential);
        const { control, connection } = connectControl(profileId, {}, { getCredential });

        await expect(control.readControlState(connection)).rejects.toMatchObject({
          kind: 'unauthorized',
        });
      },
    );

    it('shows the new pool, whose stored password was kept', async () => {
      const { miner, control, connection, writeSettings } = connectControl(profileId);

      await writeSettings({ pool: POOL_WITHOUT_PASSWORD });

      const { settings } = await control.readControlState(connection);
      expect(settings.pool).toEqual({ host: 'solo.example', port: 4444, worker: 'bc1qnew.rig' });
      expect(miner.settings.pools[0]?.password).toBe('pool-secret');
    });
  },
);
