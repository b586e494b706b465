import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { TestApp } from '../../../test/testApp';
import { RANGE_IDS } from '../../domain/history/ranges';
import type { Series } from '../../domain/history/series';

/** A firmware without a log, at a hashrate that does not vary. */
const PROFILE_ID = 'bitaxe-2.4';
const buildOptions = (nominalHashrateHs: number) => ({ noise: 0, hardware: { nominalHashrateHs } });

function listDistinctValues(series: Series = []) {
  return [...new Set(series.map(({ value }) => value))];
}

function readSamples(app: TestApp) {
  return app.database.getAllAsync('SELECT hashrate_hs, temp_c FROM samples', []);
}

async function readFleetValues(app: TestApp, coin: 'BTC' | 'LTC' = 'BTC') {
  const { hashrates } = await app.services.history.readFleetHistory('15m');
  return listDistinctValues(hashrates.get(coin));
}

async function launchTwoMiners() {
  const app = await TestApp.launch();
  const first = await app.addMiner(PROFILE_ID, buildOptions(1e12));
  const second = await app.addMiner(PROFILE_ID, buildOptions(2e12));
  await app.advancePolls(3);
  return { app, first, second };
}

it.each(RANGE_IDS)('sums the fleet in the %s range', async (rangeId) => {
  const { app } = await launchTwoMiners();

  const { hashrates } = await app.services.history.readFleetHistory(rangeId);

  expect(listDistinctValues(hashrates.get('BTC'))).toEqual([3e12]);
});

it('stores no sample for a failed poll of a miner that is not yet offline', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner(PROFILE_ID);
  const samples = await readSamples(app);

  device.faults.isOffline = true;
  await app.advancePolls(3);

  expect(await readSamples(app)).toEqual(samples);
});

it('stores an offline miner as a hashrate of 0 without a temperature', async () => {
  const app = await TestApp.launch();
  const { device } = await app.addMiner(PROFILE_ID);

  device.faults.isOffline = true;
  await app.advancePolls(8);

  expect((await readSamples(app)).at(-1)).toEqual({ hashrate_hs: 0, temp_c: null });
});

it('keeps the sum level while a miner misses polls', async () => {
  const { app, second } = await launchTwoMiners();

  second.device.faults.isOffline = true;
  await app.advancePolls(3);

  expect(await readFleetValues(app)).toEqual([3e12]);
});

it('moves the history of a miner whose coin is edited', async () => {
  const { app, second } = await launchTwoMiners();

  await app.services.miners.updateMiner(second.id, { coin: 'LTC' });

  expect(await readFleetValues(app, 'BTC')).toEqual([1e12]);
  expect(await readFleetValues(app, 'LTC')).toEqual([2e12]);
});

it('deletes the samples, rollups and sparkline of a deleted miner', async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner(PROFILE_ID);

  await app.services.miners.deleteMiner(id);
  await app.clock.advanceTime(0);

  expect(await readSamples(app)).toEqual([]);
  expect(await app.database.getAllAsync('SELECT * FROM rollups', [])).toEqual([]);
  expect(app.services.history.store.getState().sparklines.size).toBe(0);
});

it('writes a poll cycle with one statement', async () => {
  const { app } = await launchTwoMiners();
  const statements: string[] = [];
  app.database.beforeStatement = (sql) => statements.push(sql);

  await app.advancePolls(1);

  expect(statements.filter((sql) => /\b(samples|rollups|log_reads)\b/.test(sql))).toHaveLength(1);
});

it("replaces only the polled miner's sparkline", async () => {
  const { app, first, second } = await launchTwoMiners();
  const { store } = app.services.history;
  const previous = store.getState().sparklines;

  await app.clock.runUntilSettled(app.services.polling.pollMiners([first.id]));

  expect(store.getState().sparklines.get(first.id)).not.toBe(previous.get(first.id));
  expect(store.getState().sparklines.get(second.id)).toBe(previous.get(second.id));
});

it('restores the sparklines after a restart', async () => {
  const { app, first } = await launchTwoMiners();

  await app.restart(10 * MINUTE_MS);

  const sparkline = app.services.history.store.getState().sparklines.get(first.id);
  expect(sparkline?.[0]?.at).toBeLessThan(app.clock.getTimeMs() - 10 * MINUTE_MS);
});

it.each([
  ['forwards', 3650 * DAY_MS],
  ['backwards', -3650 * DAY_MS],
])('keeps every range through a clock that jumps %s and returns', async (_direction, offsetMs) => {
  const { app, first } = await launchTwoMiners();
  const readRanges = () =>
    Promise.all(RANGE_IDS.map((id) => app.services.history.readMinerHashrate(first.id, id)));
  const expected = await readRanges();

  app.clock.jumpWallClock(offsetMs);
  await app.advancePolls(6);
  app.clock.jumpWallClock(-offsetMs - MINUTE_MS);

  expect(await readRanges()).toEqual(expected);
});

it('returns no point in the future after the clock was set back', async () => {
  const { app } = await launchTwoMiners();

  app.clock.jumpWallClock(-2 * HOUR_MS);
  await app.advancePolls(1);

  const { window, hashrate } = await app.services.history.readFleetHashrate('BTC', '24h');
  expect(hashrate).toEqual([{ at: expect.any(Number), value: 3e12 }]);
  expect(hashrate[0]?.at).toBeLessThanOrEqual(window.toAt);
});
