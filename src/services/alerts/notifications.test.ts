import { createFakePushGateway } from '../../../dev/standIns/fakePushGateway';
import { listNotificationTitles, readAlertKinds, readAlerts } from '../../../test/alertHarness';
import { TestWorld } from '../../../test/testWorld';
import { HOUR_MS } from '../../constants/time';

async function launchFleet(minerCount: number) {
  const world = await TestWorld.launch();
  const miners = await world.addMiners(
    Array.from({ length: minerCount }, (_, index) => [
      'bitaxe',
      { fields: { name: `Axe ${index}` } },
    ]),
  );
  return { world, devices: miners.map(({ device }) => device) };
}

async function launchHotMiner() {
  const world = await TestWorld.launch();
  const options = { faults: { tempC: 80 }, fields: { name: 'Desk' } };
  return { world, ...(await world.addMiner('bitaxe', options)) };
}

describe('delivery', () => {
  it("names the miner, in the user's unit", async () => {
    const { world, id } = await launchHotMiner();
    await world.services.settings.updateSettings({ temperatureUnit: 'F' });

    await world.advancePolls(3);

    const body = '176°F, above your 158°F limit.';
    expect(world.phone.notifications).toEqual([
      { channel: 'problems', minerId: id, title: 'Desk is running hot', body },
    ]);
    expect(await readAlerts(world)).toMatchObject([{ isDelivered: true }]);
  });

  it('shows what was committed before a kill once, at the next start', async () => {
    const { world, miner } = await launchHotMiner();
    const { database, alerts } = world.services;
    await database.runTransaction((transaction) =>
      alerts.recordAlert(transaction, miner, { kind: 'recovery', event: 'gave_up', attempts: 3 }),
    );
    world.phone.conditions.isOnWifi = false;

    await world.restart();
    await world.restart();

    expect(listNotificationTitles(world)).toEqual(['Auto-recovery gave up on Desk']);
  });

  it('does not repeat a notification when the app is killed while showing it', async () => {
    const { world } = await launchHotMiner();
    const showNotification = jest.fn(() => new Promise<void>(() => undefined));
    world.platform.notifier.showNotification = showNotification;
    await world.advancePolls(3);

    await world.restart();
    await world.advancePolls(3);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('records the history while notifications are denied, and shows no backlog later', async () => {
    const { world } = await launchHotMiner();
    world.phone.setConditions({ notificationPermission: 'denied' });
    await world.advancePolls(3);

    world.phone.setConditions({ notificationPermission: 'granted', isInForeground: true });
    await world.advancePolls(1);

    expect(await readAlerts(world)).toMatchObject([{ isDelivered: false }]);
    expect(world.phone.notifications).toEqual([]);
    expect(world.services.notifications.store.getState().permission).toBe('granted');
  });

  it('notifies an incident that outlasts a mute across a restart', async () => {
    const { world } = await launchHotMiner();
    await world.services.settings.updateSettings({ muteUntil: world.clock.getTimeMs() + HOUR_MS });
    await world.advancePolls(3);
    expect(world.phone.notifications).toEqual([]);

    await world.restart(HOUR_MS);

    expect(listNotificationTitles(world)).toEqual(['Desk is running hot']);
    expect(await readAlerts(world)).toMatchObject([{ isDelivered: true }]);
  });

  it('names the channels before it asks for permission', async () => {
    const { platform, services } = await TestWorld.create();
    const configureChannels = jest.spyOn(platform.notifier, 'configureChannels');
    const requestPermission = jest.spyOn(platform.notifier, 'requestPermission');

    await services.notifications.requestPermission();

    expect(configureChannels.mock.calls).toEqual([
      [{ problems: 'Miner problems', achievements: 'Best shares and blocks' }],
    ]);
    expect(configureChannels.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermission.mock.invocationCallOrder[0] ?? 0,
    );
  });

  it('registers a push gateway and shows its messages', async () => {
    const world = await TestWorld.create();
    const pushGateway = createFakePushGateway();
    world.platform.pushGateway = pushGateway;
    await world.restart();

    pushGateway.emitTestAlert();
    await world.clock.advanceTime(0);

    expect(listNotificationTitles(world)).toEqual(['Test alert']);
  });
});

describe('many alerts', () => {
  it('become one summary, beside which a block keeps its own notification', async () => {
    const { world, devices } = await launchFleet(10);
    devices.forEach(({ faults }) => (faults.tempC = 80));
    await world.advancePolls(2);
    devices[0]?.findBlock();

    await world.advancePolls(1);

    expect(listNotificationTitles(world)).toEqual(['10 new alerts', 'Axe 0 reported a block']);
    expect(world.phone.notifications[0]?.body).toMatch(/is running hot\nand 6 more$/);
  });

  it('in consecutive polls wait after six notifications, and none is lost', async () => {
    const { world, devices } = await launchFleet(12);

    for (const index of [0, 3, 6, 9]) {
      devices.slice(index, index + 3).forEach((device) => device.submitShare(1e12));
      await world.advancePolls(1);
    }
    expect(world.phone.notifications).toHaveLength(6);

    await world.advancePolls(4);
    expect(listNotificationTitles(world).slice(6)).toEqual(['6 new alerts']);
  });
});

describe('a fleet that stops answering', () => {
  it('gets one notification, also with different timeouts and after a restart', async () => {
    const { world, devices } = await launchFleet(2);
    const { id, device } = await world.addMiner('bitaxe');
    await world.services.rules.updateOverride(id, { offlineAfterS: 120 });

    [...devices, device].forEach(({ faults }) => (faults.isOffline = true));
    await world.advancePolls(14);
    await world.restart(HOUR_MS);
    await world.advancePolls(14);

    expect(listNotificationTitles(world)).toEqual(['Can’t reach your miners']);
    expect(await readAlertKinds(world)).toEqual(['offline', 'offline', 'offline']);
  });

  it('gets separate notifications when its miners stop at different times', async () => {
    const { world, devices } = await launchFleet(2);

    for (const { faults } of devices) {
      faults.isOffline = true;
      await world.advancePolls(20);
    }

    expect(listNotificationTitles(world)).toEqual(['Axe 0 is offline', 'Axe 1 is offline']);
  });
});
