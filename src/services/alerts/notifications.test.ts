import { createFakePushGateway } from '../../../dev/standIns/fakePushGateway';
import { listNotificationTitles, readAlertKinds, readAlerts } from '../../../test/alertHarness';
import { TestApp } from '../../../test/testApp';
import { HOUR_MS } from '../../constants/time';

async function launchFleet(minerCount: number) {
  const app = await TestApp.launch();
  const miners = await app.addMiners(
    Array.from({ length: minerCount }, (_, index) => [
      'bitaxe',
      { fields: { name: `Axe ${index}` } },
    ]),
  );
  return { app, devices: miners.map(({ device }) => device) };
}

async function launchHotMiner() {
  const app = await TestApp.launch();
  const options = { faults: { tempC: 80 }, fields: { name: 'Desk' } };
  return { app, ...(await app.addMiner('bitaxe', options)) };
}

describe('delivery', () => {
  it("names the miner, in the user's unit", async () => {
    const { app, id } = await launchHotMiner();
    await app.services.settings.updateSettings({ temperatureUnit: 'F' });

    await app.advancePolls(3);

    const body = '176°F, above your 158°F limit.';
    expect(app.phone.notifications).toEqual([
      { channel: 'problems', minerId: id, title: 'Desk is running hot', body },
    ]);
    expect(await readAlerts(app)).toMatchObject([{ isDelivered: true }]);
  });

  it('shows what was committed before a kill once, at the next start', async () => {
    const { app, miner } = await launchHotMiner();
    const { database, alerts } = app.services;
    await database.runTransaction((transaction) =>
      alerts.recordAlert(transaction, miner, { kind: 'recovery', event: 'gave_up', attempts: 3 }),
    );
    app.phone.conditions.isOnWifi = false;

    await app.restart();
    await app.restart();

    expect(listNotificationTitles(app)).toEqual(['Auto-recovery gave up on Desk']);
  });

  it('does not repeat a notification when the app is killed while showing it', async () => {
    const { app } = await launchHotMiner();
    const showNotification = jest.fn(() => new Promise<void>(() => undefined));
    app.platform.notifier.showNotification = showNotification;
    await app.advancePolls(3);

    await app.restart();
    await app.advancePolls(3);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('records the history while notifications are denied, and shows no backlog later', async () => {
    const { app } = await launchHotMiner();
    app.phone.setConditions({ notificationPermission: 'denied' });
    await app.advancePolls(3);

    app.phone.setConditions({ notificationPermission: 'granted', isInForeground: true });
    await app.advancePolls(1);

    expect(await readAlerts(app)).toMatchObject([{ isDelivered: false }]);
    expect(app.phone.notifications).toEqual([]);
    expect(app.services.notifications.store.getState().permission).toBe('granted');
  });

  it('notifies an incident that outlasts a mute across a restart', async () => {
    const { app } = await launchHotMiner();
    await app.services.settings.updateSettings({ muteUntil: app.clock.getTimeMs() + HOUR_MS });
    await app.advancePolls(3);
    expect(app.phone.notifications).toEqual([]);

    await app.restart(HOUR_MS);

    expect(listNotificationTitles(app)).toEqual(['Desk is running hot']);
    expect(await readAlerts(app)).toMatchObject([{ isDelivered: true }]);
  });

  it('names the channels before it asks for permission', async () => {
    const { platform, services } = await TestApp.create();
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
    const app = await TestApp.create();
    const pushGateway = createFakePushGateway();
    app.platform.pushGateway = pushGateway;
    await app.restart();

    pushGateway.emitTestAlert();
    await app.clock.advanceTime(0);

    expect(listNotificationTitles(app)).toEqual(['Test alert']);
  });
});

describe('many alerts', () => {
  it('become one summary, beside which a block keeps its own notification', async () => {
    const { app, devices } = await launchFleet(10);
    devices.forEach(({ faults }) => (faults.tempC = 80));
    await app.advancePolls(2);
    devices[0]?.findBlock();

    await app.advancePolls(1);

    expect(listNotificationTitles(app)).toEqual(['10 new alerts', 'Axe 0 reported a block']);
    expect(app.phone.notifications[0]?.body).toMatch(/is running hot\nand 6 more$/);
  });

  it('in consecutive polls wait after six notifications, and none is lost', async () => {
    const { app, devices } = await launchFleet(12);

    for (const index of [0, 3, 6, 9]) {
      devices.slice(index, index + 3).forEach((device) => device.submitShare(1e12));
      await app.advancePolls(1);
    }
    expect(app.phone.notifications).toHaveLength(6);

    await app.advancePolls(4);
    expect(listNotificationTitles(app).slice(6)).toEqual(['6 new alerts']);
  });
});

describe('a fleet that stops answering', () => {
  it('gets one notification, also with different timeouts and after a restart', async () => {
    const { app, devices } = await launchFleet(2);
    const { id, device } = await app.addMiner('bitaxe');
    await app.services.rules.updateOverride(id, { offlineAfterS: 120 });

    [...devices, device].forEach(({ faults }) => (faults.isOffline = true));
    await app.advancePolls(14);
    await app.restart(HOUR_MS);
    await app.advancePolls(14);

    expect(listNotificationTitles(app)).toEqual(['Can’t reach your miners']);
    expect(await readAlertKinds(app)).toEqual(['offline', 'offline', 'offline']);
  });

  it('gets separate notifications when its miners stop at different times', async () => {
    const { app, devices } = await launchFleet(2);

    for (const { faults } of devices) {
      faults.isOffline = true;
      await app.advancePolls(20);
    }

    expect(listNotificationTitles(app)).toEqual(['Axe 0 is offline', 'Axe 1 is offline']);
  });
});
