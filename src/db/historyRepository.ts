import { z } from 'zod';

import { SECOND_MS } from '../constants/time';
import type { HistoryWindow } from '../domain/history/ranges';
import { createEmptyRollups, SOURCE, type Rollups } from '../domain/history/rollups';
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

/** One statement, with rollups and pruning. Skips deleted miners and stored samples. */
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
/** A cell is `miner_key * bucketCount + bucket index`. The first three arrays are parallel. */
const rollupColumnsSchema = z.object({
  cells: defineJsonArray<number>(),
  hashratesHs: defineJsonArray<number | null>(),
  tempsDeciC: defineJsonArray<number | null>(),
  logCells: defineJsonArray<number>(),
});

function copyColumns(
  { cells, hashratesHs, tempsDeciC, logCells }: z.infer<typeof rollupColumnsSchema>,
  rollupsByKey: readonly (Rollups | undefined)[],
  bucketCount: number,
): void {
  const { poll, log } = SOURCE;
  for (let row = 0; row < cells.length; row += 1) {
    const cell = cells[row] ?? 0;
    const index = cell % bucketCount;
    const rollups = rollupsByKey[(cell - index) / bucketCount];
    if (!rollups) continue;
    rollups.sources[index] = poll;
    rollups.hashratesHs[index] = hashratesHs[row] ?? NaN;
    rollups.tempsC[index] = (tempsDeciC[row] ?? NaN) / 10;
  }
  for (const cell of logCells) {
    const rollups = rollupsByKey[Math.floor(cell / bucketCount)];
    if (rollups) rollups.sources[cell % bucketCount] = log;
  }
}

/**
 * The rollups of every miner, or of `minerId` alone, by miner id. They arrive as one row of
 * integer arrays: a row per rollup, or floats as text, would cost several times as much.
 */
export async function readRollups(
  reader: SqlReader,
  window: HistoryWindow,
  minerId: string | null = null,
): Promise<Map<string, Rollups>> {
  const { bucketMs, firstBucket, bucketCount } = window;
  const minerRows = await reader.readRows(
    minerKeyRowSchema,
    'SELECT miner_key, id FROM miners WHERE ?1 IS NULL OR id = ?1',
    [minerId],
  );
  // iOS binds every number as REAL, so the integers of the cell are part of the statement.
  const cell = `miner_key * ${bucketCount} + bucket - (${firstBucket})`;
  const [columns] = await reader.readRows(
    rollupColumnsSchema,
    `SELECT json_group_array(${cell}) AS cells,
       json_group_array(CAST(hashrate_sum_hs / hashrate_count + 0.5 AS INTEGER)) AS hashratesHs,
       json_group_array(CAST(round(max_temp_c * 10) AS INTEGER)) AS tempsDeciC,
       json_group_array(${cell}) FILTER (WHERE NOT is_polled) AS logCells
     FROM rollups WHERE bucket_ms = ? AND bucket BETWEEN ? AND ?
     ${minerId === null ? '' : 'AND miner_key = (SELECT miner_key FROM miners WHERE id = ?)'}`,
    [bucketMs, firstBucket, firstBucket + bucketCount - 1, ...(minerId === null ? [] : [minerId])],
  );

  const miners = minerRows.map((row) => ({ ...row, rollups: createEmptyRollups(window) }));
  const rollupsByKey: Rollups[] = [];
  for (const { miner_key, rollups } of miners) rollupsByKey[miner_key] = rollups;
  if (columns) copyColumns(columns, rollupsByKey, bucketCount);
  return new Map(miners.map(({ id, rollups }) => [id, rollups]));
}
