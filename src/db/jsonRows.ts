import { z } from 'zod';

import type { SqlValue } from '../platform/adapters';
import type { SqlReader, Transaction } from './database';

const jsonRowSchema = z.object({ json: z.string() });
const minerJsonRowSchema = z.object({ miner_id: z.string(), json: z.string() });

/** Parses the `json` column of each row that `sql` selects. */
export async function readJsonRows<Value>(
  reader: SqlReader,
  schema: z.ZodType<Value>,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await reader.readRows(jsonRowSchema, sql, parameters);
  return rows.map((row) => schema.parse(JSON.parse(row.json)));
}

/** A table of `(miner_id PRIMARY KEY, json)` rows: one state document per miner. */
export function defineMinerStateTable<State>(tableName: string, schema: z.ZodType<State>) {
  return {
    /** Omits a state that does not parse, so that it is reset and the database still opens. */
    async readStates(reader: SqlReader): Promise<Map<string, State>> {
      const sql = `SELECT miner_id, json FROM ${tableName}`;
      const states = new Map<string, State>();
      for (const row of await reader.readRows(minerJsonRowSchema, sql)) {
        const result = schema.safeParse(JSON.parse(row.json));
        if (result.success) states.set(row.miner_id, result.data);
      }
      return states;
    },

    /** One statement for any number of miners. Skips miners that have been deleted. */
    async writeStates(transaction: Transaction, states: ReadonlyMap<string, State>): Promise<void> {
      if (states.size === 0) return;
      await transaction.runStatement(
        `INSERT OR REPLACE INTO ${tableName} (miner_id, json)
         SELECT miners.id, state.value FROM json_each(?) AS state
         CROSS JOIN miners ON miners.id = state.key`,
        [JSON.stringify(Object.fromEntries(states))],
      );
    },
  };
}
