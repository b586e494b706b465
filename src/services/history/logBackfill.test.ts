import type { SimulatedMiner } from '../../../dev/simulators/simulatedMiner';
import { TestApp } from '../../../test/testApp';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

async function simulateBackgroundPeriod(app: TestApp, absenceMs: number, beforeReturn = () => {}) {
  app.phone.setConditions({ isInForeground: false });
  await app.clock.advanceTime(absenceMs);
  beforeReturn();
  app.phone.setConditions({ isInForeground: true });
  await app.advancePolls(2);
}

function countLogRequests(device: SimulatedMiner): number {
  return device.requests.filter(({ line }) => line.includes('/statistics')).length;
}

async function readLogSampleTimes(app: TestApp) {
  const sql = 'SELECT sampled_at FROM samples WHERE NOT is_polled';
  const rows = (await app.database.getAllAsync(sql, [])) as { sampled_at: number }[];
  return rows.map((row) => row.sampled_at);
}

it.each(['bitaxe', 'nerd', 'nmaxe'])(
  'fills a gap of 3 hours from the log of %s',
  async (profileId) => {
    const app = await TestApp.launch();
    const { id } = await app.addMiner(profileId);
    const leftAt = app.clock.getTimeMs();

    await simulateBackgroundPeriod(app, 3 * HOUR_MS);

    const { hashrate } = await app.services.history.readMinerHashrate(id, '24h');
    const filledPoints = hashrate.filter(({ at }) => at > leftAt && at < leftAt + 3 * HOUR_MS);
    expect(filledPoints).toHaveLength((3 * HOUR_MS) / (5 * MINUTE_MS));
  },
);

it('reads the log once per return to the foreground', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  const requestCount = countLogRequests(device);

  await simulateBackgroundPeriod(app, HOUR_MS);
  await app.advancePolls(30);

  expect(countLogRequests(device)).toBe(requestCount + 1);
});

it('does not read the log after a brief switch to another app', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  const requestCount = countLogRequests(device);

  await simulateBackgroundPeriod(app, MINUTE_MS / 2);

  expect(countLogRequests(device)).toBe(requestCount);
});

it('stores no log sample for a time that was polled', async () => {
  const app = await TestApp.launch();
  await app.addMiner('bitaxe');
  const fromAt = app.clock.getTimeMs();
  await app.advancePolls(60);
  const toAt = app.clock.getTimeMs();

  await simulateBackgroundPeriod(app, HOUR_MS);

  const times = await readLogSampleTimes(app);
  expect(times.filter((at) => at > toAt).length).toBeGreaterThan(25);
  expect(times.filter((at) => at >= fromAt && at <= toAt)).toEqual([]);
});

it('raises no alert for a high temperature in the log', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  const getMetrics = device.getMetrics.bind(device);
  device.getMetrics = (timeMs) => ({ ...getMetrics(timeMs), ...(timeMs && { tempC: 99 }) });

  await simulateBackgroundPeriod(app, HOUR_MS);

  const { window, temperatures } = await app.services.history.readFleetHistory('1h');
  expect(temperatures.get('axeos')).toContainEqual({ at: expect.any(Number), value: 99 });
  expect(await app.services.alerts.readAlertMarkers(window)).toEqual([]);
});

it("does not read the log of another device at the miner's address", async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  const otherDevice = app.addDevice('bitaxe');

  await simulateBackgroundPeriod(app, HOUR_MS, () =>
    app.lan.moveMiner(otherDevice, device.address),
  );

  expect(otherDevice.requests.length).toBeGreaterThan(0);
  expect(countLogRequests(otherDevice)).toBe(0);
});

it('reads the log of a miner that first answers later in the period', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner('bitaxe');
  const requestCount = countLogRequests(device);
  await simulateBackgroundPeriod(app, HOUR_MS, () => (device.faults.isOffline = true));

  device.faults.isOffline = false;
  await app.advancePolls(1);

  expect(countLogRequests(device)).toBe(requestCount + 1);
});

it('does not read the log in a background run', async () => {
  const app = await TestApp.create();
  const { device } = await app.addMiner('bitaxe');

  app.services.polling.beginPeriod('background');
  await app.clock.runUntilSettled(app.services.polling.runPollCycle());
  await app.clock.advanceTime(MINUTE_MS);

  expect(countLogRequests(device)).toBe(0);
});

it('draws no dip in the sum when only one of two miners has a log', async () => {
  const app = await TestApp.launch();
  const options = { noise: 0, hardware: { nominalHashrateHs: 1e12 } };
  await app.addMiners([
    ['bitaxe', options],
    ['bitaxe-2.4', options],
  ]);

  await simulateBackgroundPeriod(app, 3 * HOUR_MS);

  const { hashrate } = await app.services.history.readFleetHashrate('BTC', '24h');
  expect(new Set(hashrate.map(({ value }) => value))).toEqual(new Set([2e12]));
});
