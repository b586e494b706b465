import { type TestMiner, TestApp } from '../../test/testApp';
import { SECOND_MS } from '../constants/time';
import { CHECK_DEADLINE_MS } from './backgroundService';
import { createServices } from './createServices';

let app: TestApp;
let bitaxe: TestMiner;
let batchCount: number;

const runCheck = () => app.clock.runUntilSettled(app.services.background.runBackgroundCheck());
const getLastCheck = () => app.services.background.store.getState().lastCheck;
const createPendingPromise = () => new Promise<never>(() => undefined);

beforeEach(async () => {
  app = await TestApp.launch();
  bitaxe = await app.addMiner('bitaxe');
  app.phone.setConditions({ isInForeground: false });
  await app.clock.advanceTime(60 * SECOND_MS);
  app.phone.widgetSnapshots.length = 0;
  bitaxe.device.requests.length = 0;
  batchCount = 0;
  app.services.polling.addBatchListener(async () => void (batchCount += 1));
});

describe('runBackgroundCheck', () => {
  it('takes three polls 5 s apart', async () => {
    const startedAt = app.clock.getTimeMs();
    const pollOffsetsMs: number[] = [];
    app.services.polling.addBatchListener(async ({ outcomes }) => {
      pollOffsetsMs.push(...outcomes.map(({ polledAt }) => polledAt - startedAt));
    });

    await runCheck();

    expect(pollOffsetsMs).toEqual([0, 5000, 10_000]);
  });

  it('confirms a stuck miner within one run, and updates the widgets once', async () => {
    bitaxe.device.faults.isStuck = true;

    await runCheck();

    expect(app.phone.widgetSnapshots).toMatchObject([{ onlineValue: '0/1', hasFault: true }]);
  });

  it('takes all three polls when another miner is unresponsive', async () => {
    (await app.addMiner('bitaxe')).device.faults.isOffline = true;

    await runCheck();

    expect(batchCount).toBe(3);
  });

  it('stores the time of the check', async () => {
    await runCheck();

    const { background } = await createServices(app.platform);
    expect(background.store.getState().lastCheck).toEqual({
      checkedAt: app.clock.getTimeMs(),
      networkProblem: null,
    });
  });

  it.each([
    ['no_wifi', { isOnWifi: false }],
    ['permission_denied', { localNetworkPermission: 'denied' }],
  ])('sends no request and stores the reason %s', async (networkProblem, conditions) => {
    Object.assign(app.phone.conditions, conditions);

    await runCheck();

    expect(bitaxe.device.requests).toEqual([]);
    expect(getLastCheck()).toMatchObject({ networkProblem });
  });

  it('leaves no polling period open', async () => {
    await runCheck();

    await app.clock.runUntilSettled(app.services.polling.runPollCycle());

    expect(batchCount).toBe(3);
  });

  it('joins a check that is running', async () => {
    void app.services.background.runBackgroundCheck();

    await runCheck();

    expect(app.phone.widgetSnapshots).toHaveLength(1);
  });

  it('does nothing in the foreground', async () => {
    app.phone.setConditions({ isInForeground: true });

    await runCheck();

    expect(getLastCheck()).toBeNull();
  });

  it('leaves foreground polling running when the app opens during the check', async () => {
    const check = app.services.background.runBackgroundCheck();
    await app.clock.advanceTime(SECOND_MS);
    app.phone.setConditions({ isInForeground: true });
    await app.clock.runUntilSettled(check);
    batchCount = 0;

    await app.advancePolls(4);

    expect(batchCount).toBe(4);
  });

  it('stores the check and updates the widgets before the deadline when a listener hangs', async () => {
    app.services.polling.addBatchListener(createPendingPromise);
    const startedAt = app.clock.getTimeMs();

    await runCheck();

    expect(app.clock.getTimeMs() - startedAt).toBeLessThan(CHECK_DEADLINE_MS);
    expect(getLastCheck()).not.toBeNull();
    expect(app.phone.widgetSnapshots).toHaveLength(1);
  });

  it('ends at the deadline when the widget update hangs', async () => {
    app.platform.widgets.publishSnapshot = createPendingPromise;
    const startedAt = app.clock.getTimeMs();

    await runCheck();

    expect(app.clock.getTimeMs() - startedAt).toBe(CHECK_DEADLINE_MS);
  });
});

describe('task registration', () => {
  it('reports a system restriction on return to the foreground', async () => {
    app.platform.background.registerTask = () => Promise.resolve(false);

    app.phone.setConditions({ isInForeground: true });
    await app.clock.advanceTime(0);

    expect(app.services.background.store.getState().isRestricted).toBe(true);
  });
});
