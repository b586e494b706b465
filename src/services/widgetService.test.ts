import { TestWorld } from '../../test/testWorld';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { STALE_AFTER_MS } from '../widgets/summarizeFleet';
import { createServices } from './createServices';

let world: TestWorld;
const getLastSnapshot = () => world.phone.widgetSnapshots.at(-1);

async function setForeground(isInForeground: boolean) {
  world.phone.setConditions({ isInForeground });
  await world.clock.advanceTime(0);
}

beforeEach(async () => {
  world = await TestWorld.launch();
});

describe('widget publication', () => {
  it('publishes the empty state at the first launch', () => {
    expect(world.phone.widgetSnapshots).toMatchObject([{ isEmpty: true }]);
  });

  it('publishes at once when the fleet gets its first miner or loses its last', async () => {
    const { id } = await world.addMiner('bitaxe');
    await world.services.miners.deleteMiner(id);
    await world.clock.advanceTime(0);

    expect(world.phone.widgetSnapshots.map(({ isEmpty }) => isEmpty)).toEqual([true, false, true]);
  });

  it('publishes once a minute while polling every 10 s', async () => {
    await world.addMiner('bitaxe');
    world.phone.widgetSnapshots.length = 0;

    await world.clock.advanceTime(5 * MINUTE_MS);

    expect(world.phone.widgetSnapshots).toHaveLength(5);
  });

  it('publishes the latest values in the chosen unit on leaving the foreground', async () => {
    await world.addMiner('bitaxe', { faults: { tempC: 60 } });
    await world.services.settings.updateSettings({ temperatureUnit: 'F' });

    await setForeground(false);

    expect(getLastSnapshot()).toMatchObject({ onlineValue: '1/1', hottestValue: '140°F' });
  });

  it('contains no name, address, worker or password', async () => {
    await world.addMiner('bitaxe', { hostname: 'attic', fields: { name: 'Attic Gamma' } });

    await world.clock.advanceTime(MINUTE_MS);

    expect(getLastSnapshot()?.onlineValue).toBe('1/1');
    expect(JSON.stringify(world.phone.widgetSnapshots)).not.toMatch(/attic|192\.168|bc1q|secret/i);
  });
});

describe('widget freshness', () => {
  it('does not advance while polling is paused without Wi-Fi', async () => {
    const { id } = await world.addMiner('bitaxe');
    world.phone.setConditions({ isOnWifi: false });
    await world.clock.advanceTime(HOUR_MS);

    await setForeground(false);

    expect(getLastSnapshot()?.staleAt).toBe(
      Number(world.getStatus(id).lastSeenAt) + STALE_AFTER_MS,
    );
  });

  it('advances with each poll of a fleet that is all offline, also after a restart', async () => {
    const { device } = await world.addMiner('bitaxe');
    device.faults.isOffline = true;
    await world.clock.advanceTime(STALE_AFTER_MS + MINUTE_MS);
    world.stop();

    const snapshot = (await createServices(world.platform)).widgets.buildSnapshot();

    expect(snapshot).toMatchObject({ onlineValue: '0/1', hasFault: true });
    expect(snapshot.staleAt).toBeGreaterThan(world.clock.getTimeMs() + STALE_AFTER_MS - MINUTE_MS);
  });
});

describe('live summary', () => {
  const isSwitchOn = () => world.services.widgets.store.getState().isLiveSummaryActive;

  it('is still on after a restart', async () => {
    await world.services.widgets.setLiveSummaryActive(true);

    await world.restart();

    expect(isSwitchOn()).toBe(true);
  });

  it('is off on return when it ended outside the app', async () => {
    await world.services.widgets.setLiveSummaryActive(true);
    await setForeground(false);
    world.phone.isLiveSummaryActive = false;

    await setForeground(true);

    expect(isSwitchOn()).toBe(false);
  });

  it('stays off when the system refuses it', async () => {
    world.platform.widgets.startLiveSummary = () => Promise.reject(new Error('Disabled'));

    await expect(world.services.widgets.setLiveSummaryActive(true)).rejects.toThrow('Disabled');
    expect(isSwitchOn()).toBe(false);
  });
});
