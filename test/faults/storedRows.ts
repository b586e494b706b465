import { z } from 'zod';

import type { TestApp } from '../testApp';

const alertRowSchema = z.object({ miner_id: z.string(), kind: z.string(), created_at: z.number() });

export function readAlertRows(app: TestApp) {
  const sql = 'SELECT miner_id, kind, created_at FROM alerts ORDER BY id';
  return app.services.database.readRows(alertRowSchema, sql);
}

export async function countRows(app: TestApp, tableName: string): Promise<number | undefined> {
  const sql = `SELECT count(*) AS row_count FROM ${tableName}`;
  const [row] = await app.services.database.readRows(z.object({ row_count: z.int() }), sql);
  return row?.row_count;
}
