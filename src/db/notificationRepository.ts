import { z } from 'zod';

import { alertDetailsSchema } from '../domain/alerts/alert';
import type { Transaction } from './database';

const subjectSchema = z.union([
  alertDetailsSchema,
  z.object({ kind: z.literal('fleet_unreachable') }),
]);

const pendingRowSchema = z.object({
  minerId: z.string().nullable(),
  /** With `minerId` and the kind, this identifies the alert in the history. */
  createdAt: z.number(),
  details: z.string().transform((json) => subjectSchema.parse(JSON.parse(json))),
});
export type PendingNotification = z.infer<typeof pendingRowSchema>;

/** Skips miners that have been deleted. */
export function insertPendingNotifications(
  transaction: Transaction,
  notifications: PendingNotification[],
): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO pending_notifications (miner_id, created_at, json)
     SELECT value ->> 'minerId', value ->> 'createdAt', value -> 'details' FROM json_each(?)
     WHERE value ->> 'minerId' IS NULL OR value ->> 'minerId' IN (SELECT id FROM miners)
     ORDER BY key`,
    [JSON.stringify(notifications)],
  );
}

/** Removes and returns the pending notifications, oldest first. */
export async function takePendingNotifications(
  transaction: Transaction,
  { willBeShown }: { willBeShown: boolean },
): Promise<PendingNotification[]> {
  const notifications = await transaction.readRows(
    pendingRowSchema,
    `SELECT miner_id AS minerId, created_at AS createdAt, json AS details
     FROM pending_notifications ORDER BY id`,
  );
  if (notifications.length === 0) return [];
  if (willBeShown) {
    await transaction.runStatement(
      `UPDATE alerts SET is_delivered = 1 WHERE (miner_id, created_at, kind) IN
         (SELECT miner_id, created_at, json ->> 'kind' FROM pending_notifications)`,
    );
  }
  await transaction.runStatement('DELETE FROM pending_notifications');
  return notifications;
}
