import fc from 'fast-check';

import { MemoryDatabase } from '../../test/adapters/memoryDatabase';
import { buildMiner } from '../../test/builders';
import { START_TIME_MS } from '../../test/manualClock';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { createHistoryWindow, HISTORY_RANGES, RANGE_IDS } from '../domain/history/ranges';
import { SOURCE, type Rollups } from '../domain/history/rollups';
import { findMaximum, sumNonNull } from '../utils/numbers';
import {
  readRollups,
  writeLogSamples,
  writePolledSamples,
  type MinerSample,
} from './historyRepository';
import { writeMiners } from './minerRepository';
import { openDatabase } from './openDatabase';

const MINER_IDS = ['miner-1', 'miner-2'];

async function openHistory() {
  const connection = await MemoryDatabase.create();
  const database = await openDatabase(connection);
  const miners = MINER_IDS.map((id) => buildMiner({ id }));
  await database.runTransaction((transaction) => writeMiners(transaction, miners));
  return {
    database,
    writeSamples: (samples: MinerSample[], write = writePolledSamples) =>
      database.runTransaction((transaction) => write(transaction, samples)),
    closeHistory: () => connection.engine.close(),
    readColumn: (sql: string) => connection.engine.exec(sql)[0]?.values.map(([value]) => value),
  };
}

function buildSample(offsetMs: number, overrides: Partial<MinerSample> = {}): MinerSample {
  const sampledAt = START_TIME_MS + offsetMs;
  return { minerId: 'miner-1', sampledAt, hashrateHs: 1e12, tempC: 60, powerW: 18, ...overrides };
}

function buildSamples(durationMs: number, intervalMs: number, offsetMs = 0): MinerSample[] {
  return Array.from({ length: durationMs / intervalMs }, (_, index) =>
    buildSample(offsetMs + index * intervalMs),
  );
}

/** Computes a miner's rollups from the raw samples, independently of the SQL. */
function aggregateSamples(samples: MinerSample[], bucketMs: number) {
  const getBucket = ({ sampledAt }: MinerSample) => Math.floor(sampledAt / bucketMs);
  const buckets = [...new Set(samples.map(getBucket))].sort((first, second) => first - second);
  return buckets.map((bucket) => {
    const members = samples.filter((sample) => getBucket(sample) === bucket);
    const hashrates = members.map(({ hashrateHs }) => hashrateHs).filter((value) => value !== null);
    const sum = sumNonNull(hashrates);
    return {
      bucket,
      hashrateHs: sum === null ? null : Math.round(sum / hashrates.length),
      tempC: findMaximum(members.map(({ tempC }) => tempC)),
      source: SOURCE.poll,
    };
  });
}

function listBuckets(rollups: Rollups | undefined, firstBucket: number) {
  const replaceNaN = (value = NaN) => (Number.isNaN(value) ? null : value);
  return Array.from(rollups?.sources ?? [], (source, index) => ({
    bucket: firstBucket + index,
    hashrateHs: replaceNaN(rollups?.hashratesHs[index]),
    tempC: replaceNaN(rollups?.tempsC[index]),
    source,
  })).filter(({ source }) => source !== SOURCE.none);
}

it.each(RANGE_IDS)('gives the mean hashrate and peak temperature of the %s samples', (rangeId) => {
  const { spanMs, bucketMs } = HISTORY_RANGES[rangeId];
  const window = createHistoryWindow(rangeId, START_TIME_MS);
  // Most samples share a few buckets; the others lie anywhere in the range.
  const ageMs = fc.oneof(fc.nat(3 * bucketMs), fc.integer({ min: 0, max: spanMs }));
  const sample = fc.record({
    minerId: fc.constantFrom(...MINER_IDS),
    sampledAt: ageMs.map((value) => START_TIME_MS - value),
    hashrateHs: fc.option(fc.integer({ min: 0, max: 1e13 })),
    tempC: fc.option(fc.integer({ min: -200, max: 1200 }).map((deciC) => deciC / 10)),
    powerW: fc.constant(null),
  });
  const sampleList = fc.uniqueArray(sample, {
    selector: ({ minerId, sampledAt }) => `${minerId} ${sampledAt}`,
    maxLength: 60,
    size: 'max',
  });

  const property = fc.asyncProperty(sampleList, fc.nat(60), async (samples, splitIndex) => {
    const { database, writeSamples, closeHistory } = await openHistory();
    await writeSamples(samples.slice(0, splitIndex));
    await writeSamples(samples.slice(splitIndex));

    const rollups = await readRollups(database, window);
    closeHistory();

    for (const id of MINER_IDS) {
      const minerSamples = samples.filter(({ minerId }) => minerId === id);
      expect(listBuckets(rollups.get(id), window.firstBucket)).toEqual(
        aggregateSamples(minerSamples, bucketMs),
      );
    }
  });
  return fc.assert(property, { numRuns: 25 });
});

it('counts a sample that is written twice once', async () => {
  const { writeSamples, readColumn } = await openHistory();

  await writeSamples([buildSample(0), buildSample(0)]);

  expect(readColumn('SELECT DISTINCT hashrate_count FROM rollups')).toEqual([1]);
});

it('reads one miner alone', async () => {
  const { database, writeSamples } = await openHistory();
  await writeSamples([buildSample(0), buildSample(0, { minerId: 'miner-2', hashrateHs: 5 })]);

  const rollups = await readRollups(database, createHistoryWindow('1h', START_TIME_MS), 'miner-2');

  expect([...rollups.keys()]).toEqual(['miner-2']);
  expect(rollups.get('miner-2')?.hashratesHs.at(-1)).toBe(5);
});

it('stores a log sample only where its miner has none nearby', async () => {
  const { writeSamples, readColumn } = await openHistory();
  await writeSamples([buildSample(0), buildSample(MINUTE_MS, { minerId: 'miner-2' })]);

  await writeSamples([buildSample(20 * SECOND_MS), buildSample(MINUTE_MS)], writeLogSamples);

  expect(readColumn('SELECT sampled_at FROM samples WHERE NOT is_polled')).toEqual([
    START_TIME_MS + MINUTE_MS,
  ]);
});

describe('pruning', () => {
  it('keeps the samples of 24 hours and the grace hour', async () => {
    const { writeSamples, readColumn } = await openHistory();

    await writeSamples(buildSamples(48 * HOUR_MS, MINUTE_MS));

    expect(readColumn('SELECT max(sampled_at) - min(sampled_at) FROM samples')).toEqual([
      25 * HOUR_MS,
    ]);
  });

  it.each(RANGE_IDS)('bounds the %s tier at twice its range', async (rangeId) => {
    const { spanMs, bucketMs } = HISTORY_RANGES[rangeId];
    const { writeSamples, readColumn } = await openHistory();

    await writeSamples(buildSamples(3 * spanMs, bucketMs));

    expect(readColumn(`SELECT count(*) FROM rollups WHERE bucket_ms = ${bucketMs}`)).toEqual([
      (2 * spanMs) / bucketMs + 1,
    ]);
  });

  it('deletes at most 16 samples for each that it stores', async () => {
    const { writeSamples, readColumn } = await openHistory();
    await writeSamples([...buildSamples(100 * MINUTE_MS, MINUTE_MS), buildSample(3 * DAY_MS)]);

    await writeSamples([buildSample(3 * DAY_MS + HOUR_MS)]);

    expect(readColumn('SELECT count(*) FROM samples')).toEqual([100 + 2 - 16]);
  });

  it('keeps a year of rollups while the clock is ten years ahead for a month', async () => {
    const { database, writeSamples } = await openHistory();
    await writeSamples(buildSamples(365 * DAY_MS, DAY_MS, -364 * DAY_MS));

    await writeSamples(buildSamples(30 * DAY_MS, HOUR_MS, 3650 * DAY_MS));

    const rollups = await readRollups(database, createHistoryWindow('1y', START_TIME_MS));
    expect(listBuckets(rollups.get('miner-1'), 0)).toHaveLength(365);
  });
});
