import { TestWorld } from '../../../test/testWorld';

it('shows a new miner’s reading without waiting for the next cycle', async () => {
  const world = await TestWorld.launch();

  const { id } = await world.addMiner('bitaxe');

  expect(world.services.miners.store.getState().statuses.get(id)?.state).toBe('online');
});

it('shows a healthy miner’s reading while another miner is still silent', async () => {
  const world = await TestWorld.launch();
  const silent = await world.addMiner('bitaxe');
  const healthy = await world.addMiner('bitaxe');
  silent.device.faults.isOffline = true;
  healthy.device.faults.tempC = 61;

  await world.clock.advanceTime(10_100);

  expect(world.services.miners.store.getState().statuses.get(healthy.id)?.reading?.tempC).toBe(61);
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
    const world = await TestWorld.launch();
    const faulty = await world.addMiner(profileId);
    const healthy = await world.addMiner(profileId);
    Object.assign(faulty.device.faults, faults);

    await world.clock.advanceTime(14_000);

    const failureCounts = [faulty, healthy].map(
      ({ id }) => world.getStatus(id).consecutiveFailures,
    );
    expect(failureCounts).toEqual([1, 0]);
  });
});

it('follows the poll interval of the settings', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe-2.4');
  await world.services.settings.updateSettings({ pollS: 30 });
  await world.clock.advanceTime(0);
  device.requests.length = 0;

  await world.clock.advanceTime(60_000);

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
  async function launchPausedWorld() {
    const world = await TestWorld.launch();
    const testMiner = await world.addMiner('bitaxe');
    world.phone.setConditions(pausingConditions);
    await world.clock.advanceTime(0);
    testMiner.device.requests.length = 0;
    await world.clock.advanceTime(600_000);
    return { world, ...testMiner };
  }

  it('sends no request', async () => {
    const { device } = await launchPausedWorld();

    expect(device.requests).toEqual([]);
  });

  it('polls at once when the condition ends', async () => {
    const { world, id } = await launchPausedWorld();

    world.phone.setConditions(resumingConditions);
    await world.clock.advanceTime(0);

    expect(world.getStatus(id).lastSeenAt).toBe(world.clock.getTimeMs());
  });
});

it('discards a poll that spans a suspension', async () => {
  const world = await TestWorld.launch();
  const { id, device } = await world.addMiner('bitaxe');
  device.faults.isOffline = true;
  await world.clock.advanceTime(11_000);

  world.phone.setConditions({ isInForeground: false });
  await world.clock.advanceTime(10_000);

  expect(world.getStatus(id).consecutiveFailures).toBe(0);
});

it('has the last status, the miners and the settings after a restart', async () => {
  const world = await TestWorld.launch();
  await world.addMiner('bitaxe');
  await world.services.settings.updateSettings({ kwhRate: 0.2 });
  await world.advancePolls(2);

  const reopened = await TestWorld.create({ databaseFile: world.database.exportFile() });

  expect(reopened.services.miners.store.getState()).toEqual(world.services.miners.store.getState());
  expect(reopened.services.settings.store.getState().kwhRate).toBe(0.2);
});

describe('suspended monitoring', () => {
  async function launchWithSuspendedMiner() {
    const world = await TestWorld.launch();
    const { id, device } = await world.addMiner('bitaxe');
    await world.services.miners.updateMiner(id, { isMonitoringSuspended: true });
    const isSuspended = () => world.services.miners.getMiner(id)?.isMonitoringSuspended;
    return { world, device, isSuspended };
  }

  it('stays on while the miner has not been turned off yet', async () => {
    const { world, isSuspended } = await launchWithSuspendedMiner();

    await world.advancePolls(5);

    expect(isSuspended()).toBe(true);
  });

  it('clears when the miner comes back and hashes', async () => {
    const { world, device, isSuspended } = await launchWithSuspendedMiner();
    device.faults.isOffline = true;
    await world.advancePolls(8);

    device.faults.isOffline = false;
    await world.advancePolls(1);

    expect(isSuspended()).toBe(false);
  });

  it('clears when the miner was off and on again while the app was closed', async () => {
    const { world, device, isSuspended } = await launchWithSuspendedMiner();
    world.stop();
    await world.clock.advanceTime(3_600_000);
    device.reboot();

    await world.restart(600_000);

    expect(isSuspended()).toBe(false);
  });
});
