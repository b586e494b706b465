import { connectControl, NEW_POOL, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';

describe.each(['goldshell', 'goldshell-locked', 'elphapex', 'hammer', 'apollo'])(
  'pool write of %s',
  (profileId) => {
    it('replaces the primary pool and keeps the backup', async () => {
      const { miner, writeSettings, readControlState } = connectControl(profileId);
      const backupPool = { ...miner.settings.pools[1] };

      await writeSettings({ pool: NEW_POOL });

      expect((await readControlState()).settings.pool).toEqual({
        host: 'solo.example',
        port: 4444,
        worker: 'bc1qnew.rig',
      });
      expect(miner.settings.pools).toEqual([
        { url: 'stratum+tcp://solo.example:4444', worker: 'bc1qnew.rig', password: 'new-secret' },
        backupPool,
      ]);
    });

    it('keeps the stored password for password=null', async () => {
      const { miner, writeSettings } = connectControl(profileId);

      await writeSettings({ pool: POOL_WITHOUT_PASSWORD });

      expect(miner.settings.pools[0]).toMatchObject({
        worker: 'bc1qnew.rig',
        password: 'pool-secret',
      });
    });

    it('keeps quotes, commas and braces in the worker as text', async () => {
      const { miner, writeSettings } = connectControl(profileId);

      await writeSettings({ pool: { ...NEW_POOL, worker: 'a"},{b\\' } });

      expect(miner.settings.pools[0]?.worker).toBe('a"},{b\\');
    });

    it('leaves the pools unchanged after a refusal', async () => {
      const { miner, writeSettings } = connectControl(profileId, {
        faults: { refusesWrites: true },
      });
      const expectedPools = structuredClone(miner.settings.pools);

      const results = await writeSettings({ pool: NEW_POOL });

      expect(results.pool?.outcome).toBe('rejected');
      expect(miner.settings.pools).toEqual(expectedPools);
    });
  },
);

describe.each(['goldshell', 'goldshell-byte', 'hammer', 'kbox', 'apollo'])('%s', (profileId) => {
  it('reads back every work mode that it offers', async () => {
    const { writeSettings, readControlState } = connectControl(profileId);
    const { workModes } = await readControlState();
    expect(workModes.length).toBeGreaterThan(1);

    for (const { id } of workModes) {
      await writeSettings({ workMode: id });
      expect((await readControlState()).settings.workMode).toBe(id);
    }
  });
});

describe.each([
  'goldshell',
  'goldshell-locked',
  'goldshell-byte',
  'elphapex',
  'hammer',
  'kbox',
  'apollo',
])('control of %s', (profileId) => {
  it('has the capabilities that the reading lists', async () => {
    const { readMiner, readControlState } = connectControl(profileId);

    expect((await readControlState()).capabilities).toEqual((await readMiner()).capabilities);
  });

  it('reboots once', async () => {
    const { miner, reboot } = connectControl(profileId);

    await reboot();

    expect(miner.rebootTimes).toHaveLength(1);
  });

  it('throws rejected for a refused reboot', async () => {
    const { reboot } = connectControl(profileId, { faults: { refusesWrites: true } });

    await expect(reboot()).rejects.toMatchObject({ kind: 'rejected' });
  });
});
