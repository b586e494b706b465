import { z } from 'zod';

import { SECOND_MS } from '../constants/time';
import type { HistoryWindow } from '../domain/history/ranges';
import type { Rollup } from '../domain/history/series';
import type { Sample } from '../domain/reading';
import type { SqlReader, Transaction } from './database';
import { defineMinerStateTable } from './jsonRows';

/** More than half the spacing of polls and of log samples, which is at most a minute. */
const MIN_LOG_SAMPLE_DISTANCE_MS = 45 * SECOND_MS;

export interface MinerSample extends Sample {
  minerId: string;
}

/** When each miner's own log was last read. */
export const logReadTable = defineMinerStateTable('log_reads', z.object({ readAt: z.number() }));

function insertSamples(
  transaction: Transaction,
  samples: readonly MinerSample[],
  source: { isPolled: boolean; condition: string },
): Promise<void> {
  const rows = samples.map(({ sampledAt, minerId, hashrateHs, tempC, powerW }) => [
    Math.round(sampledAt),
    minerId,
    hashrateHs,
    tempC,
    powerW,
  ]);
  return transaction.runStatement(
    `INSERT INTO samples
     SELECT value ->> 0, miners.miner_key, value ->> 2, value ->> 3, value ->> 4, ?
     FROM json_each(?) CROSS JOIN miners ON miners.id = value ->> 1
     WHERE ${source.condition} ON CONFLICT DO NOTHING`,
    [Number(source.isPolled), JSON.stringify(rows)],
  );
}

/** One statement, with rollups and pruning. Skips duplicates and deleted miners. */
export function writePolledSamples(transaction: Transaction, samples: readonly MinerSample[]) {
  return insertSamples(transaction, samples, { isPolled: true, condition: 'true' });
}

/** Stores only the samples that lie in a gap of the miner's history. */
export function writeLogSamples(transaction: Transaction, samples: readonly MinerSample[]) {
  const condition = `NOT EXISTS (
    SELECT 1 FROM samples WHERE samples.miner_key = miners.miner_key
    AND sampled_at BETWEEN (value ->> 0) - ${MIN_LOG_SAMPLE_DISTANCE_MS}
    AND (value ->> 0) + ${MIN_LOG_SAMPLE_DISTANCE_MS})`;
  return insertSamples(transaction, samples, { isPolled: false, condition });
}

/** SQLite builds these arrays from STRICT columns, so their elements need no validation. */
function defineJsonArray<Element>() {
  return z.string().transform((text) => JSON.parse(text) as Element[]);
}

const minerKeyRowSchema = z.object({ miner_key: z.int(), id: z.string() });
const bucketRowSchema = z.object({
  bucket: z.int(),
  miner_keys: defineJsonArray<number>(),
  hashrates_hs: defineJsonArray<number | null>(),
  temps_deci_c: defineJsonArray<number | null>(),
  poll_flags: defineJsonArray<number>(),
});

/** Both take ?1 bucketMs, ?2 firstBucket, ?3 lastBucket, and ?4 a miner_key or null for all. */
const SELECT_FROM_SAMPLES = `
  SELECT sampled_at / CAST(?1 AS INTEGER) AS bucket, miner_key, avg(hashrate_hs) AS hashrate_hs,
    max(temp_c) AS max_temp_c, max(is_polled) AS is_polled
  FROM samples
  WHERE sampled_at >= ?2 * ?1 AND sampled_at < (?3 + 1) * ?1 AND (?4 IS NULL OR miner_key = ?4)
  GROUP BY bucket, miner_key`;
const SELECT_FROM_ROLLUPS = `
  SELECT bucket, miner_key, hashrate_sum_hs / hashrate_count AS hashrate_hs, max_temp_c, is_polled
  FROM rollups
  WHERE bucket_ms = ?1 AND bucket BETWEEN ?2 AND ?3 AND (?4 IS NULL OR miner_key = ?4)`;

/**
 * The rollups of every miner, or of `minerId` alone, by miner id and oldest first. A bucket arrives
 * as one row of integer arrays: a row per miner, or a float as text, costs several times as much.
 */
export async function readRollups(
  reader: SqlReader,
  window: HistoryWindow,
  minerId: string | null = null,
): Promise<Map<string, Rollup[]>> {
  const miners = await reader.readRows(
    minerKeyRowSchema,
    'SELECT miner_key, id FROM miners WHERE ?1 IS NULL OR id = ?1',
    [minerId],
  );
  const [firstMiner] = miners;
  if (!firstMiner) return new Map();

  const rows = await reader.readRows(
    bucketRowSchema,
    `SELECT bucket, json_group_array(miner_key) AS miner_keys,
       json_group_array(CAST(hashrate_hs + 0.5 AS INTEGER)) AS hashrates_hs,
       json_group_array(CAST(round(max_temp_c * 10) AS INTEGER)) AS temps_deci_c,
       json_group_array(is_polled) AS poll_flags
     FROM (${window.rangeId === '15m' ? SELECT_FROM_SAMPLES : SELECT_FROM_ROLLUPS})
     GROUP BY bucket ORDER BY bucket`,
    [
      window.bucketMs,
      window.firstBucket,
      window.lastBucket,
      minerId === null ? null : firstMiner.miner_key,
    ],
  );

  const rollupsByKey = new Map(miners.map(({ miner_key }) => [miner_key, [] as Rollup[]]));
  for (const { bucket, miner_keys, hashrates_hs, temps_deci_c, poll_flags } of rows) {
    miner_keys.forEach((minerKey, index) => {
      const tempDeciC = temps_deci_c[index] ?? null;
      rollupsByKey.get(minerKey)?.push({
        bucket,
        hashrateHs: hashrates_hs[index] ?? null,
        tempC: tempDeciC === null ? null : tempDeciC / 10,
        isPolled: poll_flags[index] === 1,
      });
    });
  }
  return new Map(miners.map(({ id, miner_key }) => [id, rollupsByKey.get(miner_key) ?? []]));
}
