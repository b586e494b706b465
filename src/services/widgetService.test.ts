import { TestApp } from '../../test/testApp';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { STALE_AFTER_MS } from '../widgets/summarizeFleet';
import { createServices } from './createServices';

let app: TestApp;
const getLastSnapshot = () => app.phone.widgetSnapshots.at(-1);

async function setForeground(isInForeground: boolean) {
  app.phone.setConditions({ isInForeground });
  await app.clock.advanceTime(0);
}

beforeEach(async () => {
  app = await TestApp.launch();
});

describe('widget publication', () => {
  it('publishes the empty state at the first launch', () => {
    expect(app.phone.widgetSnapshots).toMatchObject([{ isEmpty: true }]);
  });

  it('publishes at once when the fleet gets its first miner or loses its last', async () => {
    const { id } = await app.addMiner('bitaxe');
    await app.services.miners.deleteMiner(id);
    await app.clock.advanceTime(0);

    expect(app.phone.widgetSnapshots.map(({ isEmpty }) => isEmpty)).toEqual([true, false, true]);
  });

  it('publishes once a minute while polling every 10 s', async () => {
    await app.addMiner('bitaxe');
    app.phone.widgetSnapshots.length = 0;

    await app.clock.advanceTime(5 * MINUTE_MS);

    expect(app.phone.widgetSnapshots).toHaveLength(5);
  });

  it('publishes the latest values in the chosen unit on leaving the foreground', async () => {
    await app.addMiner('bitaxe', { faults: { tempC: 60 } });
    await app.services.settings.updateSettings({ temperatureUnit: 'F' });

    await setForeground(false);

    expect(getLastSnapshot()).toMatchObject({ onlineValue: '1/1', hottestValue: '140°F' });
  });

  it('contains no name, address, worker or password', async () => {
    await app.addMiner('bitaxe', { hostname: 'attic', fields: { name: 'Attic Gamma' } });

    await app.clock.advanceTime(MINUTE_MS);

    expect(getLastSnapshot()?.onlineValue).toBe('1/1');
    expect(JSON.stringify(app.phone.widgetSnapshots)).not.toMatch(/attic|192\.168|bc1q|secret/i);
  });
});

describe('widget freshness', () => {
  it('does not advance while polling is paused without Wi-Fi', async () => {
    const { id } = await app.addMiner('bitaxe');
    app.phone.setConditions({ isOnWifi: false });
    await app.clock.advanceTime(HOUR_MS);

    await setForeground(false);

    expect(getLastSnapshot()?.staleAt).toBe(Number(app.getStatus(id).lastSeenAt) + STALE_AFTER_MS);
  });

  it('advances with each poll of a fleet that is all offline, also after a restart', async () => {
    const { device } = await app.addMiner('bitaxe');
    device.faults.isOffline = true;
    await app.clock.advanceTime(STALE_AFTER_MS + MINUTE_MS);
    app.stop();

    const snapshot = (await createServices(app.platform)).widgets.buildSnapshot();

    expect(snapshot).toMatchObject({ onlineValue: '0/1', hasFault: true });
    expect(snapshot.staleAt).toBeGreaterThan(app.clock.getTimeMs() + STALE_AFTER_MS - MINUTE_MS);
  });
});

describe('live summary', () => {
  const isSwitchOn = () => app.services.widgets.store.getState().isLiveSummaryActive;

  it('is still on after a restart', async () => {
    await app.services.widgets.setLiveSummaryActive(true);

    await app.restart();

    expect(isSwitchOn()).toBe(true);
  });

  it('is off on return when it ended outside the app', async () => {
    await app.services.widgets.setLiveSummaryActive(true);
    await setForeground(false);
    app.phone.isLiveSummaryActive = false;

    await setForeground(true);

    expect(isSwitchOn()).toBe(false);
  });

  it('stays off when the system refuses it', async () => {
    app.platform.widgets.startLiveSummary = () => Promise.reject(new Error('Disabled'));

    await expect(app.services.widgets.setLiveSummaryActive(true)).rejects.toThrow('Disabled');
    expect(isSwitchOn()).toBe(false);
  });
});
