import { createSyncEnvironment, createInstallation, exportFleetText } from '../syncHarness';

const DEVICE_PASSWORD = 'device-pw-7Qx';
const POOL_PASSWORD = 'pool-pw-3Zk';
const NEW_POOL_PASSWORD = 'new-pool-pw-5Hd';
const SAVED_POOL_PASSWORD = 'saved-pw-9Vm';
const PASSWORDS = [DEVICE_PASSWORD, POOL_PASSWORD, NEW_POOL_PASSWORD, SAVED_POOL_PASSWORD];

/** All three families, with firmware that needs a password and firmware that echoes the pool's. */
const PROFILE_IDS = ['bitaxe', 'nmaxe', 'goldshell', 'kbox', 'antminer-z15', 'avalon-q'];

it('keeps every password out of the database, sync, exports, widgets and alerts', async () => {
  const app = await createInstallation(createSyncEnvironment());
  await app.start();
  const { services, phone, clock } = app;
  const pool = { url: 'stratum+tcp://pool.example:3333', worker: 'owner', password: POOL_PASSWORD };
  const options = { secret: DEVICE_PASSWORD, settings: { pools: [pool] }, faults: { tempC: 110 } };
  const fleet = await app.addMiners(PROFILE_IDS.map((profileId) => [profileId, options]));
  await app.advancePolls(4);
  const address = { host: 'solo.example', port: 3333, worker: 'owner' };
  const savedPool = { ...address, name: 'Solo', coin: 'BTC', mode: 'solo' } as const;
  await services.savedPools.savePool({ ...savedPool, password: SAVED_POOL_PASSWORD });
  const change = { pool: { ...address, password: NEW_POOL_PASSWORD } };
  for (const { id } of fleet) {
    await clock.runUntilSettled(services.control.applySettings(id, change));
  }
  await app.advancePolls(4);
  await services.alerts.exportHistory();

  const outputs = {
    alertsCsv: phone.sharedFiles[0]?.text,
    fleetFile: await exportFleetText(app),
    syncDocument: phone.cloud.documents.get(services.installationId),
    database: Buffer.from(app.database.exportFile()).toString('latin1'),
    notifications: JSON.stringify(phone.notifications),
    widgets: JSON.stringify(phone.widgetSnapshots),
  };

  const storedSecrets = [...phone.secrets.values()].join();
  expect(storedSecrets).toContain(DEVICE_PASSWORD);
  expect(storedSecrets).toContain(SAVED_POOL_PASSWORD);
  expect(JSON.stringify(fleet[0]?.device.requests)).toContain(NEW_POOL_PASSWORD);
  for (const [name, text = ''] of Object.entries(outputs)) {
    expect(text).toMatch(name === 'widgets' ? /H\/s|Sol\/s/ : fleet[0].miner.name);
    const leaks = PASSWORDS.filter((password) => text.includes(password));
    expect({ name, leaks }).toEqual({ name, leaks: [] });
  }
});
