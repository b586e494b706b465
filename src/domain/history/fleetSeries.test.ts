import { buildMiner } from '../../../test/builders';
import { START_TIME_MS } from '../../../test/manualClock';
import type { Miner } from '../miner';
import { buildFleetSeries, type MinerRollups } from './fleetSeries';
import { createHistoryWindow } from './ranges';
import { createEmptyRollups, SOURCE } from './rollups';
import type { Series } from './series';

/** Buckets of 30 s, and a gap from 41 buckets on. */
const window = createHistoryWindow('1h', START_TIME_MS);
const BASE_BUCKET = window.fromAt / window.bucketMs;

type Entry = { index: number; value: number | null; source: number };

/** `values` maps a bucket, counted from `BASE_BUCKET`, to both the hashrate and the temperature. */
function buildRollups(values: Record<number, number | null>, isPolled = true): Entry[] {
  return Object.entries(values).map(([key, value]) => ({
    index: BASE_BUCKET - window.firstBucket + Number(key),
    value,
    source: isPolled ? SOURCE.poll : SOURCE.log,
  }));
}

function buildMember(entries: Entry[], fields: Partial<Miner> = {}): MinerRollups {
  const rollups = createEmptyRollups(window);
  for (const { index, value, source } of entries) {
    rollups.sources[index] = source;
    rollups.hashratesHs[index] = rollups.tempsC[index] = value ?? NaN;
  }
  return { miner: buildMiner({ createdAt: 0, ...fields }), rollups };
}

function indexByBucket(series: Series = []) {
  return Object.fromEntries(
    series.map(({ at, value }) => [Math.floor(at / window.bucketMs) - BASE_BUCKET, value]),
  );
}

function sumBitcoin(...fleet: MinerRollups[]) {
  return indexByBucket(buildFleetSeries(fleet, window).hashrates.get('BTC'));
}

it('never adds hashrates of different algorithms', () => {
  const fleet = [
    buildMember(buildRollups({ 0: 10 })),
    buildMember(buildRollups({ 0: 5 }), { coin: 'LTC' }),
    buildMember(buildRollups({ 0: 7 }), { coin: null }),
  ];

  const { hashrates } = buildFleetSeries(fleet, window);

  expect([...hashrates].map(([coin, series]) => [coin, indexByBucket(series)])).toEqual([
    ['BTC', { 0: 10 }],
    ['LTC', { 0: 5 }],
  ]);
});

it('keeps the sum level when two miners are polled in alternating buckets', () => {
  const sum = sumBitcoin(
    buildMember(buildRollups({ 0: 10, 2: 10 })),
    buildMember(buildRollups({ 1: 5, 3: 5 })),
  );

  expect(sum).toEqual({ 0: 15, 1: 15, 2: 15, 3: 15 });
});

it('keeps the value of a miner that missed an isolated background run', () => {
  const sum = sumBitcoin(
    buildMember(buildRollups({ 0: 10, 50: 10, 100: 10 })),
    buildMember(buildRollups({ 0: 5, 100: 5 })),
  );

  expect(sum[50]).toBe(15);
});

it('drops a miner from the sum once it reports no hashrate', () => {
  const sum = sumBitcoin(
    buildMember(buildRollups({ 0: 10, 1: 10, 2: 10 })),
    buildMember(buildRollups({ 0: 5, 1: null })),
  );

  expect(sum).toEqual({ 0: 15, 1: 10, 2: 10 });
});

it('counts a miner from the time at which it was added, not from the start of its log', () => {
  const createdAt = (BASE_BUCKET + 2) * window.bucketMs;
  const sum = sumBitcoin(
    buildMember(buildRollups({ 0: 10, 1: 10, 2: 10 })),
    buildMember([...buildRollups({ 1: 5 }, false), ...buildRollups({ 2: 5 })], { createdAt }),
  );

  expect(sum).toEqual({ 0: 10, 1: 10, 2: 15 });
});

it('counts the polls of a miner whose createdAt is in the future', () => {
  const member = buildMember(buildRollups({ 0: 10 }), { createdAt: 2 * START_TIME_MS });

  expect(sumBitcoin(member)).toEqual({ 0: 10 });
});

it('leaves a long gap open when only some miners have a log for it', () => {
  const sum = sumBitcoin(
    buildMember([...buildRollups({ 0: 10, 100: 10 }), ...buildRollups({ 1: 10, 50: 10 }, false)]),
    buildMember(buildRollups({ 0: 5, 100: 5 })),
  );

  expect(sum).toEqual({ 0: 15, 100: 15 });
});

it('fills a long gap when every miner has a log for it', () => {
  const polled = { 0: 10, 60: 10 };
  const sum = sumBitcoin(
    buildMember([...buildRollups(polled), ...buildRollups({ 30: 10 }, false)]),
    buildMember([...buildRollups(polled), ...buildRollups({ 31: 10 }, false)]),
  );

  expect(sum).toEqual({ 0: 20, 30: 20, 31: 20, 60: 20 });
});

it('interpolates a miner without a log across a short gap', () => {
  const sum = sumBitcoin(
    buildMember([...buildRollups({ 0: 10, 20: 10 }), ...buildRollups({ 10: 10 }, false)]),
    buildMember(buildRollups({ 0: 4, 20: 8 })),
  );

  expect(sum[10]).toBe(16);
});

it('draws the hottest miner of each type', () => {
  const fleet = [
    buildMember(buildRollups({ 0: 60, 1: 60 })),
    buildMember(buildRollups({ 0: 55, 1: 65 })),
    buildMember(buildRollups({ 0: 90 }), { type: 'cgminer' }),
  ];

  const { temperatures } = buildFleetSeries(fleet, window);

  expect(indexByBucket(temperatures.get('axeos'))).toEqual({ 0: 60, 1: 65 });
  expect(indexByBucket(temperatures.get('cgminer'))).toEqual({ 0: 90 });
});

it('gives an empty line, not zeros, for a type without temperatures', () => {
  const fleet = [buildMember(buildRollups({ 0: null, 1: null }))];

  expect(buildFleetSeries(fleet, window).temperatures.get('axeos')).toEqual([]);
});
