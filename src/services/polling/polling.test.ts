import { TestApp } from '../../../test/testApp';

it('shows a new miner’s reading without waiting for the next cycle', async () => {
  const app = await TestApp.launch();

  const { id } = await app.addMiner('bitaxe');

  expect(app.services.miners.store.getState().statuses.get(id)?.state).toBe('online');
});

it('shows a healthy miner’s reading while another miner is still unresponsive', async () => {
  const app = await TestApp.launch();
  const offlineMiner = await app.addMiner('bitaxe');
  const healthy = await app.addMiner('bitaxe');
  offlineMiner.device.faults.isOffline = true;
  healthy.device.faults.tempC = 61;

  await app.clock.advanceTime(10_100);

  expect(app.services.miners.store.getState().statuses.get(healthy.id)?.reading?.tempC).toBe(61);
});

describe.each(['bitaxe', 'hammer', 'avalon-q'])('%s', (profileId) => {
  it.each([
    { isOffline: true },
    { replyDelayMs: 5000 },
    { replyFault: 'truncated' },
    { replyFault: 'oversized' },
    { replyFault: 'redirect' },
    { replyFault: 'not_json' },
    { replyFault: 'dropped' },
  ] as const)('fails one poll of that miner alone with %j', async (faults) => {
    const app = await TestApp.launch();
    const faulty = await app.addMiner(profileId);
    const healthy = await app.addMiner(profileId);
    Object.assign(faulty.device.faults, faults);

    await app.clock.advanceTime(14_000);

    const failureCounts = [faulty, healthy].map(({ id }) => app.getStatus(id).consecutiveFailures);
    expect(failureCounts).toEqual([1, 0]);
  });
});

it('follows the poll interval of the settings', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe-2.4');
  await app.services.settings.updateSettings({ pollS: 30 });
  await app.clock.advanceTime(0);
  device.requests.length = 0;

  await app.clock.advanceTime(60_000);

  expect(device.requests).toHaveLength(2);
});

describe.each([
  ['without Wi-Fi', { isOnWifi: false }, { isOnWifi: true }],
  ['in the background', { isInForeground: false }, { isInForeground: true }],
  [
    'without local network access',
    { localNetworkPermission: 'denied', isInForeground: true },
    { localNetworkPermission: 'granted', isInForeground: true },
  ],
] as const)('%s', (_name, pausingConditions, resumingConditions) => {
  async function launchPausedApp() {
    const app = await TestApp.launch();
    const testMiner = await app.addMiner('bitaxe');
    app.phone.setConditions(pausingConditions);
    await app.clock.advanceTime(0);
    testMiner.device.requests.length = 0;
    await app.clock.advanceTime(600_000);
    return { app, ...testMiner };
  }

  it('sends no request', async () => {
    const { device } = await launchPausedApp();

    expect(device.requests).toEqual([]);
  });

  it('polls at once when the condition ends', async () => {
    const { app, id } = await launchPausedApp();

    app.phone.setConditions(resumingConditions);
    await app.clock.advanceTime(0);

    expect(app.getStatus(id).lastSeenAt).toBe(app.clock.getTimeMs());
  });
});

it('discards a poll that spans a suspension', async () => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner('bitaxe');
  device.faults.isOffline = true;
  await app.clock.advanceTime(11_000);

  app.phone.setConditions({ isInForeground: false });
  await app.clock.advanceTime(10_000);

  expect(app.getStatus(id).consecutiveFailures).toBe(0);
});

it('has the last status, the miners and the settings after a restart', async () => {
  const app = await TestApp.launch();
  await app.addMiner('bitaxe');
  await app.services.settings.updateSettings({ kwhRate: 0.2 });
  await app.advancePolls(2);

  const reopened = await TestApp.create({ databaseFile: app.database.exportFile() });

  expect(reopened.services.miners.store.getState()).toEqual(app.services.miners.store.getState());
  expect(reopened.services.settings.store.getState().kwhRate).toBe(0.2);
});

describe('suspended monitoring', () => {
  async function launchWithSuspendedMiner() {
    const app = await TestApp.launch();
    const { id, device } = await app.addMiner('bitaxe');
    await app.services.miners.updateMiner(id, { isMonitoringSuspended: true });
    const isSuspended = () => app.services.miners.getMiner(id)?.isMonitoringSuspended;
    return { app, device, isSuspended };
  }

  it('stays on while the miner has not been turned off yet', async () => {
    const { app, isSuspended } = await launchWithSuspendedMiner();

    await app.advancePolls(5);

    expect(isSuspended()).toBe(true);
  });

  it('clears when the miner resumes hashing', async () => {
    const { app, device, isSuspended } = await launchWithSuspendedMiner();
    device.faults.isOffline = true;
    await app.advancePolls(8);

    device.faults.isOffline = false;
    await app.advancePolls(1);

    expect(isSuspended()).toBe(false);
  });

  it('clears when the miner was off and on again while the app was closed', async () => {
    const { app, device, isSuspended } = await launchWithSuspendedMiner();
    app.stop();
    await app.clock.advanceTime(3_600_000);
    device.reboot();

    await app.restart(600_000);

    expect(isSuspended()).toBe(false);
  });
});
