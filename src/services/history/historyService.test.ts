import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { TestWorld } from '../../../test/testWorld';
import { RANGE_IDS } from '../../domain/history/ranges';
import type { Series } from '../../domain/history/series';

/** A firmware without a log, at a hashrate that does not vary. */
const PROFILE_ID = 'bitaxe-2.4';
const buildOptions = (nominalHashrateHs: number) => ({ noise: 0, hardware: { nominalHashrateHs } });

function listDistinctValues(series: Series = []) {
  return [...new Set(series.map(({ value }) => value))];
}

function readSamples(world: TestWorld) {
  return world.database.getAllAsync('SELECT hashrate_hs, temp_c FROM samples', []);
}

async function readFleetValues(world: TestWorld, coin: 'BTC' | 'LTC' = 'BTC') {
  const { hashrates } = await world.services.history.readFleetHistory('15m');
  return listDistinctValues(hashrates.get(coin));
}

async function launchTwoMiners() {
  const world = await TestWorld.launch();
  const first = await world.addMiner(PROFILE_ID, buildOptions(1e12));
  const second = await world.addMiner(PROFILE_ID, buildOptions(2e12));
  await world.advancePolls(3);
  return { world, first, second };
}

it.each(RANGE_IDS)('sums the fleet in the %s range', async (rangeId) => {
  const { world } = await launchTwoMiners();

  const { hashrates } = await world.services.history.readFleetHistory(rangeId);

  expect(listDistinctValues(hashrates.get('BTC'))).toEqual([3e12]);
});

it('stores no sample for a failed poll of a miner that is not yet offline', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner(PROFILE_ID);
  const samples = await readSamples(world);

  device.faults.isOffline = true;
  await world.advancePolls(3);

  expect(await readSamples(world)).toEqual(samples);
});

it('stores an offline miner as a hashrate of 0 without a temperature', async () => {
  const world = await TestWorld.launch();
  const { device } = await world.addMiner(PROFILE_ID);

  device.faults.isOffline = true;
  await world.advancePolls(8);

  expect((await readSamples(world)).at(-1)).toEqual({ hashrate_hs: 0, temp_c: null });
});

it('keeps the sum level while a miner misses polls', async () => {
  const { world, second } = await launchTwoMiners();

  second.device.faults.isOffline = true;
  await world.advancePolls(3);

  expect(await readFleetValues(world)).toEqual([3e12]);
});

it('moves the history of a miner whose coin is edited', async () => {
  const { world, second } = await launchTwoMiners();

  await world.services.miners.updateMiner(second.id, { coin: 'LTC' });

  expect(await readFleetValues(world, 'BTC')).toEqual([1e12]);
  expect(await readFleetValues(world, 'LTC')).toEqual([2e12]);
});

it('deletes the samples, rollups and sparkline of a deleted miner', async () => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner(PROFILE_ID);

  await world.services.miners.deleteMiner(id);
  await world.clock.advanceTime(0);

  expect(await readSamples(world)).toEqual([]);
  expect(await world.database.getAllAsync('SELECT * FROM rollups', [])).toEqual([]);
  expect(world.services.history.store.getState().sparklines.size).toBe(0);
});

it('writes a poll cycle with one statement', async () => {
  const { world } = await launchTwoMiners();
  const statements: string[] = [];
  world.database.beforeStatement = (sql) => statements.push(sql);

  await world.advancePolls(1);

  expect(statements.filter((sql) => /\b(samples|rollups|log_reads)\b/.test(sql))).toHaveLength(1);
});

it("replaces only the polled miner's sparkline", async () => {
  const { world, first, second } = await launchTwoMiners();
  const { store } = world.services.history;
  const previous = store.getState().sparklines;

  await world.clock.runUntilSettled(world.services.polling.pollMiners([first.id]));

  expect(store.getState().sparklines.get(first.id)).not.toBe(previous.get(first.id));
  expect(store.getState().sparklines.get(second.id)).toBe(previous.get(second.id));
});

it('restores the sparklines after a restart', async () => {
  const { world, first } = await launchTwoMiners();

  await world.restart(10 * MINUTE_MS);

  const sparkline = world.services.history.store.getState().sparklines.get(first.id);
  expect(sparkline?.[0]?.at).toBeLessThan(world.clock.getTimeMs() - 10 * MINUTE_MS);
});

it.each([
  ['forwards', 3650 * DAY_MS],
  ['backwards', -3650 * DAY_MS],
])('keeps every range through a clock that jumps %s and returns', async (_direction, offsetMs) => {
  const { world, first } = await launchTwoMiners();
  const readRanges = () =>
    Promise.all(RANGE_IDS.map((id) => world.services.history.readMinerHashrate(first.id, id)));
  const expected = await readRanges();

  world.clock.jumpWallClock(offsetMs);
  await world.advancePolls(6);
  world.clock.jumpWallClock(-offsetMs - MINUTE_MS);

  expect(await readRanges()).toEqual(expected);
});

it('returns no point in the future after the clock was set back', async () => {
  const { world } = await launchTwoMiners();

  world.clock.jumpWallClock(-2 * HOUR_MS);
  await world.advancePolls(1);

  const { window, hashrate } = await world.services.history.readFleetHashrate('BTC', '24h');
  expect(hashrate).toEqual([{ at: expect.any(Number), value: 3e12 }]);
  expect(hashrate[0]?.at).toBeLessThanOrEqual(window.toAt);
});
