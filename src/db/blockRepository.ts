import { z } from 'zod';

import { blockFindSchema, type BlockEvent } from '../domain/alerts/alert';
import { COINS } from '../domain/miner';
import type { SqlReader, Transaction } from './database';

const blockEventSchema = blockFindSchema.extend({
  id: z.number(),
  minerId: z.string(),
  minerName: z.string(),
  coin: z.enum(COINS).nullable(),
  foundAt: z.number(),
  isCelebrated: z.coerce.boolean(),
});
export type NewBlockEvent = Omit<BlockEvent, 'id' | 'isCelebrated'>;

export function insertBlockEvents(transaction: Transaction, events: NewBlockEvent[]) {
  return transaction.runStatement(
    `INSERT INTO block_events (miner_id, miner_name, coin, height, difficulty, block_count, found_at)
     SELECT value ->> 'minerId', value ->> 'minerName', value ->> 'coin', value ->> 'height',
       value ->> 'difficulty', value ->> 'blockCount', value ->> 'foundAt'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(events)],
  );
}

/** Each miner's newest unacknowledged event, with the `blockCount` of all of them. */
export function readUnacknowledgedBlocks(reader: SqlReader): Promise<BlockEvent[]> {
  // SQLite takes the bare columns from the row that holds max(id).
  return reader.readRows(
    blockEventSchema,
    `SELECT max(id) AS id, miner_id AS minerId, miner_name AS minerName, coin, height, difficulty,
       sum(block_count) AS blockCount, found_at AS foundAt, is_celebrated AS isCelebrated
     FROM block_events WHERE NOT is_acknowledged AND miner_id IS NOT NULL
     GROUP BY miner_id ORDER BY 1`,
  );
}

/** Flags `event` and its miner's earlier events, but none that arrived after it. */
export function flagBlockEvents(
  transaction: Transaction,
  event: BlockEvent,
  column: 'is_celebrated' | 'is_acknowledged',
): Promise<void> {
  return transaction.runStatement(
    `UPDATE block_events SET ${column} = 1 WHERE miner_id = ? AND id <= ? AND NOT is_acknowledged`,
    [event.minerId, event.id],
  );
}
