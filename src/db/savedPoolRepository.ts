import { savedPoolSchema, type SavedPool } from '../domain/savedPool';
import type { SqlReader, Transaction } from './database';
import { readJsonRows } from './jsonRows';

export function readSavedPools(reader: SqlReader): Promise<SavedPool[]> {
  const sql = `SELECT json FROM saved_pools ORDER BY json ->> 'name' COLLATE NOCASE, id`;
  return readJsonRows(reader, savedPoolSchema, sql);
}

export function writeSavedPool(transaction: Transaction, pool: SavedPool): Promise<void> {
  return transaction.runStatement('INSERT OR REPLACE INTO saved_pools (id, json) VALUES (?, ?)', [
    pool.id,
    JSON.stringify(pool),
  ]);
}

export function deleteSavedPool(transaction: Transaction, poolId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM saved_pools WHERE id = ?', [poolId]);
}
