import type { z } from 'zod';

import type { SqlReader, Transaction } from './database';
import { readJsonRows } from './jsonRows';

/** One named JSON value of this installation. */
export function defineStoredValue<Value>(name: string, schema: z.ZodType<Value>) {
  return {
    async readValue(reader: SqlReader): Promise<Value | undefined> {
      const sql = 'SELECT json FROM stored_values WHERE name = ?';
      return (await readJsonRows(reader, schema, sql, [name]))[0];
    },
    writeValue: (transaction: Transaction, value: Value): Promise<void> =>
      transaction.runStatement('INSERT OR REPLACE INTO stored_values (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]),
  };
}
