import { z } from 'zod';

import { MAX_ALERT_COUNT } from '../constants/limits';
import { ALERT_KINDS, alertDetailsSchema } from '../domain/alerts/alert';
import type { Alert, AlertKind, AlertMarker } from '../domain/alerts/alert';
import { MINER_TYPES, type MinerType } from '../domain/miner';
import type { SqlReader, Transaction } from './database';

const MARKER_INTERVAL_COUNT = 60;

export type NewAlert = Pick<Alert, 'minerId' | 'minerName' | 'minerType' | 'createdAt' | 'details'>;

export interface AlertPageQuery {
  minerType: MinerType;
  /** Null selects every kind. */
  kind: AlertKind | null;
  rowCount: number;
}

export interface MarkerQuery {
  fromAt: number;
  toAt: number;
  minerId?: string;
}

const SELECT_ALERTS = `
  SELECT id, miner_id AS minerId, miner_name AS minerName, miner_type AS minerType,
    created_at AS createdAt, is_delivered AS isDelivered, json AS details
  FROM alerts`;

const alertRowSchema: z.ZodType<Alert> = z.object({
  id: z.number(),
  minerId: z.string().nullable(),
  minerName: z.string(),
  minerType: z.enum(MINER_TYPES),
  createdAt: z.number(),
  isDelivered: z.coerce.boolean(),
  details: z.string().transform((json) => alertDetailsSchema.parse(JSON.parse(json))),
});
const countRowSchema = z.object({ minerType: z.enum(MINER_TYPES), alertCount: z.number() });
const unreadRowSchema = z.object({ unreadCount: z.number() });
const markerRowSchema = z.object({ createdAt: z.number(), kind: z.enum(ALERT_KINDS) });

/** Appends `alerts` and deletes the oldest beyond `MAX_ALERT_COUNT`. */
export async function insertAlerts(transaction: Transaction, alerts: NewAlert[]): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO alerts (miner_id, miner_name, miner_type, kind, created_at, json)
     SELECT (SELECT id FROM miners WHERE id = alert.value ->> 'minerId'), value ->> 'minerName',
       value ->> 'minerType', value ->> '$.details.kind', value ->> 'createdAt', value -> 'details'
     FROM json_each(?) AS alert ORDER BY key`,
    [JSON.stringify(alerts)],
  );
  // The ids have no gaps, since rows are deleted only from the oldest end or all at once.
  await transaction.runStatement(
    'DELETE FROM alerts WHERE id <= (SELECT max(id) FROM alerts) - ?',
    [MAX_ALERT_COUNT],
  );
}

export function deleteAllAlerts(transaction: Transaction): Promise<void> {
  return transaction.runStatement('DELETE FROM alerts');
}

export function readAllAlerts(reader: SqlReader): Promise<Alert[]> {
  return reader.readRows(alertRowSchema, `${SELECT_ALERTS} ORDER BY id DESC`);
}

/** The newest `rowCount` alerts of one miner type. */
export function readAlertPage(reader: SqlReader, { minerType, kind, rowCount }: AlertPageQuery) {
  return reader.readRows(
    alertRowSchema,
    `${SELECT_ALERTS} WHERE miner_type = ? ${kind ? 'AND kind = ?' : ''} ORDER BY id DESC LIMIT ?`,
    kind ? [minerType, kind, rowCount] : [minerType, rowCount],
  );
}

export async function readAlertCounts(reader: SqlReader, kind: AlertKind | null) {
  const rows = await reader.readRows(
    countRowSchema,
    `SELECT miner_type AS minerType, sum(alert_count) AS alertCount FROM alert_counts
     WHERE kind = coalesce(?, kind) GROUP BY miner_type`,
    [kind],
  );
  return new Map(rows.map(({ minerType, alertCount }) => [minerType, alertCount]));
}

/** The id of the newest alert, or 0. */
export async function readLastAlertId(reader: SqlReader): Promise<number> {
  const sql = 'SELECT id FROM alerts ORDER BY id DESC LIMIT 1';
  return (await reader.readRows(z.object({ id: z.number() }), sql))[0]?.id ?? 0;
}

export async function readUnreadCount(reader: SqlReader, lastReadId: number): Promise<number> {
  const sql = 'SELECT count(*) AS unreadCount FROM alerts WHERE id > ?';
  return (await reader.readRows(unreadRowSchema, sql, [lastReadId]))[0]?.unreadCount ?? 0;
}

/** At most one marker per kind in each of `MARKER_INTERVAL_COUNT` intervals, oldest first. */
export function readAlertMarkers(
  reader: SqlReader,
  { fromAt, toAt, minerId }: MarkerQuery,
): Promise<AlertMarker[]> {
  const intervalMs = Math.max(1, Math.ceil((toAt - fromAt) / MARKER_INTERVAL_COUNT));
  return reader.readRows(
    markerRowSchema,
    `SELECT min(created_at) AS createdAt, kind FROM alerts
     WHERE ${minerId ? 'miner_id = ? AND' : ''} created_at BETWEEN ? AND ?
     GROUP BY CAST(created_at / ? AS INTEGER), kind ORDER BY createdAt`,
    [...(minerId ? [minerId] : []), fromAt, toAt, intervalMs],
  );
}
