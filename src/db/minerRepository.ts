import type { Miner, MinerTombstone } from '../domain/miner';
import { minerSchema, tombstoneSchema } from '../domain/records';
import type { SqlReader, Transaction } from './database';
import { readJsonRows } from './jsonRows';

const DEVICE_STATE_TABLES = ['miner_statuses', 'alert_states', 'pool_watches', 'recovery_states'];

export function readMiners(reader: SqlReader): Promise<Miner[]> {
  return readJsonRows(reader, minerSchema, 'SELECT json FROM miners ORDER BY miner_key');
}

/** Validates first, so that no stored miner can fail to load. */
export async function writeMiners(transaction: Transaction, miners: Miner[]): Promise<void> {
  if (miners.length === 0) return;
  await transaction.runStatement(
    `INSERT INTO miners (id, json) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    [JSON.stringify(miners.map((miner) => minerSchema.parse(miner)))],
  );
}

/** Deletes the status, baselines, accepted pool and recovery state. History and alerts stay. */
export async function deleteDeviceStates(
  transaction: Transaction,
  minerIds: string[],
): Promise<void> {
  if (minerIds.length === 0) return;
  for (const tableName of DEVICE_STATE_TABLES) {
    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE miner_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(minerIds)],
    );
  }
}

export function readTombstones(reader: SqlReader): Promise<MinerTombstone[]> {
  return readJsonRows(reader, tombstoneSchema, 'SELECT json FROM miner_tombstones');
}

/** Deletes each miner with its override. Foreign keys delete its status and history. */
export async function writeTombstones(
  transaction: Transaction,
  tombstones: MinerTombstone[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const parameters = [JSON.stringify(tombstones)];
  const selectIds = `SELECT value ->> 'id' FROM json_each(?)`;
  await transaction.runStatement(`DELETE FROM miners WHERE id IN (${selectIds})`, parameters);
  await transaction.runStatement(
    `DELETE FROM rule_records WHERE kind = 'override' AND key IN (${selectIds})`,
    parameters,
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO miner_tombstones (id, json) SELECT value ->> 'id', value FROM json_each(?)`,
    parameters,
  );
}
