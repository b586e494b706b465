import { type TestMiner, TestWorld } from '../../test/testWorld';
import { SECOND_MS } from '../constants/time';
import { CHECK_DEADLINE_MS } from './backgroundService';
import { createServices } from './createServices';

let world: TestWorld;
let bitaxe: TestMiner;
let batchCount: number;

const runCheck = () => world.clock.runUntilSettled(world.services.background.runBackgroundCheck());
const getLastCheck = () => world.services.background.store.getState().lastCheck;
const waitForever = () => new Promise<never>(() => undefined);

beforeEach(async () => {
  world = await TestWorld.launch();
  bitaxe = await world.addMiner('bitaxe');
  world.phone.setConditions({ isInForeground: false });
  await world.clock.advanceTime(60 * SECOND_MS);
  world.phone.widgetSnapshots.length = 0;
  bitaxe.device.requests.length = 0;
  batchCount = 0;
  world.services.polling.addBatchListener(async () => void (batchCount += 1));
});

describe('runBackgroundCheck', () => {
  it('takes three polls 5 s apart', async () => {
    const startedAt = world.clock.getTimeMs();
    const pollOffsetsMs: number[] = [];
    world.services.polling.addBatchListener(async ({ outcomes }) => {
      pollOffsetsMs.push(...outcomes.map(({ polledAt }) => polledAt - startedAt));
    });

    await runCheck();

    expect(pollOffsetsMs).toEqual([0, 5000, 10_000]);
  });

  it('confirms a stuck miner within one run, and updates the widgets once', async () => {
    bitaxe.device.faults.isStuck = true;

    await runCheck();

    expect(world.phone.widgetSnapshots).toMatchObject([{ onlineValue: '0/1', hasFault: true }]);
  });

  it('takes all three polls when another miner is silent', async () => {
    (await world.addMiner('bitaxe')).device.faults.isOffline = true;

    await runCheck();

    expect(batchCount).toBe(3);
  });

  it('stores the time of the check', async () => {
    await runCheck();

    const { background } = await createServices(world.platform);
    expect(background.store.getState().lastCheck).toEqual({
      checkedAt: world.clock.getTimeMs(),
      networkProblem: null,
    });
  });

  it.each([
    ['no_wifi', { isOnWifi: false }],
    ['permission_denied', { localNetworkPermission: 'denied' }],
  ])('sends no request and stores the reason %s', async (networkProblem, conditions) => {
    Object.assign(world.phone.conditions, conditions);

    await runCheck();

    expect(bitaxe.device.requests).toEqual([]);
    expect(getLastCheck()).toMatchObject({ networkProblem });
  });

  it('leaves no polling period open', async () => {
    await runCheck();

    await world.clock.runUntilSettled(world.services.polling.runPollCycle());

    expect(batchCount).toBe(3);
  });

  it('joins a check that is running', async () => {
    void world.services.background.runBackgroundCheck();

    await runCheck();

    expect(world.phone.widgetSnapshots).toHaveLength(1);
  });

  it('does nothing in the foreground', async () => {
    world.phone.setConditions({ isInForeground: true });

    await runCheck();

    expect(getLastCheck()).toBeNull();
  });

  it('leaves foreground polling running when the app opens during the check', async () => {
    const check = world.services.background.runBackgroundCheck();
    await world.clock.advanceTime(SECOND_MS);
    world.phone.setConditions({ isInForeground: true });
    await world.clock.runUntilSettled(check);
    batchCount = 0;

    await world.advancePolls(4);

    expect(batchCount).toBe(4);
  });

  it('stores the check and updates the widgets before the deadline when a listener hangs', async () => {
    world.services.polling.addBatchListener(waitForever);
    const startedAt = world.clock.getTimeMs();

    await runCheck();

    expect(world.clock.getTimeMs() - startedAt).toBeLessThan(CHECK_DEADLINE_MS);
    expect(getLastCheck()).not.toBeNull();
    expect(world.phone.widgetSnapshots).toHaveLength(1);
  });

  it('ends at the deadline when the widget update hangs', async () => {
    world.platform.widgets.publishSnapshot = waitForever;
    const startedAt = world.clock.getTimeMs();

    await runCheck();

    expect(world.clock.getTimeMs() - startedAt).toBe(CHECK_DEADLINE_MS);
  });
});

describe('task registration', () => {
  it('reports a system restriction on return to the foreground', async () => {
    world.platform.background.registerTask = () => Promise.resolve(false);

    world.phone.setConditions({ isInForeground: true });
    await world.clock.advanceTime(0);

    expect(world.services.background.store.getState().isRestricted).toBe(true);
  });
});
