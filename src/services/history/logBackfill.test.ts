import type { SimulatedMiner } from '../../../dev/simulators/simulatedMiner';
import { TestWorld } from '../../../test/testWorld';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

async function leaveAndReturn(world: TestWorld, absenceMs: number, beforeReturn = () => {}) {
  world.phone.setConditions({ isInForeground: false });
  await world.clock.advanceTime(absenceMs);
  beforeReturn();
  world.phone.setConditions({ isInForeground: true });
  await world.advancePolls(2);
}

function countLogRequests(device: SimulatedMiner): number {
  return device.requests.filter(({ line }) => line.includes('/statistics')).length;
}

async function readLogSampleTimes(world: TestWorld) {
  const sql = 'SELECT sampled_at FROM samples WHERE NOT is_polled';
  const rows = (await world.database.getAllAsync(sql, [])) as { sampled_at: number }[];
  return rows.map((row) => row.sampled_at);
}

it.each(['bitaxe', 'nerd', 'nmaxe'])(
  'fills a gap of 3 hours from the log of %s',
  async (profileId) => {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner(profileId);
    const leftAt = world.clock.getTimeMs();

    await leaveAndReturn(world, 3 * HOUR_MS);

    const { hashrate } = await world.services.history.readMinerHashrate(id, '24h');
    const filledPoints = hashrate.filter(({ at }) => at > leftAt && at < leftAt + 3 * HOUR_MS);
    expect(filledPoints).toHaveLength((3 * HOUR_MS) / (5 * MINUTE_MS));
  },
);

it('reads the log once per return to the foreground', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  const requestCount = countLogRequests(device);

  await leaveAndReturn(world, HOUR_MS);
  await world.advancePolls(30);

  expect(countLogRequests(device)).toBe(requestCount + 1);
});

it('does not read the log after a brief switch to another app', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  const requestCount = countLogRequests(device);

  await leaveAndReturn(world, MINUTE_MS / 2);

  expect(countLogRequests(device)).toBe(requestCount);
});

it('stores no log sample for a time that was polled', async () => {
  const world = await TestWorld.launch();
  await world.addMiner('bitaxe');
  const fromAt = world.clock.getTimeMs();
  await world.advancePolls(60);
  const toAt = world.clock.getTimeMs();

  await leaveAndReturn(world, HOUR_MS);

  const times = await readLogSampleTimes(world);
  expect(times.filter((at) => at > toAt).length).toBeGreaterThan(25);
  expect(times.filter((at) => at >= fromAt && at <= toAt)).toEqual([]);
});

it('raises no alert for a high temperature in the log', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  const getMetrics = device.getMetrics.bind(device);
  device.getMetrics = (timeMs) => ({ ...getMetrics(timeMs), ...(timeMs && { tempC: 99 }) });

  await leaveAndReturn(world, HOUR_MS);

  const { window, temperatures } = await world.services.history.readFleetHistory('1h');
  expect(temperatures.get('axeos')).toContainEqual({ at: expect.any(Number), value: 99 });
  expect(await world.services.alerts.readAlertMarkers(window)).toEqual([]);
});

it("does not read the log of another device at the miner's address", async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  const otherDevice = world.addDevice('bitaxe');

  await leaveAndReturn(world, HOUR_MS, () => world.lan.moveMiner(otherDevice, device.address));

  expect(otherDevice.requests.length).toBeGreaterThan(0);
  expect(countLogRequests(otherDevice)).toBe(0);
});

it('reads the log of a miner that first answers later in the period', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner('bitaxe');
  const requestCount = countLogRequests(device);
  await leaveAndReturn(world, HOUR_MS, () => (device.faults.isOffline = true));

  device.faults.isOffline = false;
  await world.advancePolls(1);

  expect(countLogRequests(device)).toBe(requestCount + 1);
});

it('does not read the log in a background run', async () => {
  const world = await TestWorld.create();
  const { device } = await world.addMiner('bitaxe');

  world.services.polling.beginPeriod('background');
  await world.clock.runUntilSettled(world.services.polling.runPollCycle());
  await world.clock.advanceTime(MINUTE_MS);

  expect(countLogRequests(device)).toBe(0);
});

it('draws no dip in the sum when only one of two miners has a log', async () => {
  const world = await TestWorld.launch();
  const options = { noise: 0, hardware: { nominalHashrateHs: 1e12 } };
  await world.addMiners([
    ['bitaxe', options],
    ['bitaxe-2.4', options],
  ]);

  await leaveAndReturn(world, 3 * HOUR_MS);

  const { hashrate } = await world.services.history.readFleetHashrate('BTC', '24h');
  expect(new Set(hashrate.map(({ value }) => value))).toEqual(new Set([2e12]));
});
