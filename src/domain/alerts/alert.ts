import { z } from 'zod';

import { COINS, type Coin, type MinerType } from '../miner';
import { DEVICE_FAULTS } from '../reading';
import { FAILURE_REASONS, STUCK_REASONS } from '../status';

export const ALERT_KINDS = [
  'offline',
  'high_temp',
  'low_hash',
  'best_share',
  'block_found',
  'recovery',
  'pool_changed',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const optionalNumber = z.number().nullable();

export const poolIdentitySchema = z.object({ url: z.string(), worker: z.string().nullable() });
export type PoolIdentity = z.infer<typeof poolIdentitySchema>;

export const poolDeviationSchema = z.object({
  cause: z.enum(['changed', 'fallback']),
  /** Null when the miner has only been seen on its fallback pool. */
  from: poolIdentitySchema.nullable(),
  to: poolIdentitySchema,
});
export type PoolDeviation = z.infer<typeof poolDeviationSchema>;

export const blockFindSchema = z.object({
  /** Approximate: the height that the miner worked on at the previous reading. */
  height: optionalNumber,
  /** The network difficulty. */
  difficulty: optionalNumber,
  /** Above 1 when the firmware's counter rose by more between two readings. */
  blockCount: z.number(),
});
export type BlockFind = z.infer<typeof blockFindSchema>;

const lowHash = z.object({ kind: z.literal('low_hash') });
const lowHashSchema = z.discriminatedUnion('cause', [
  lowHash.extend({
    cause: z.literal('below_average'),
    hashrateHs: z.number(),
    averageHs: z.number(),
    minHashPct: z.number(),
    coin: z.enum(COINS).nullable(),
  }),
  lowHash.extend({
    cause: z.literal('stuck'),
    stuckReason: z.enum(STUCK_REASONS),
    fault: z.enum(DEVICE_FAULTS).nullable(),
  }),
  lowHash.extend({ cause: z.literal('pool_down') }),
]);

const recovery = z.object({ kind: z.literal('recovery') });
const recoverySchema = z.discriminatedUnion('event', [
  recovery.extend({
    event: z.literal('rebooting'),
    reason: z.enum(['stuck', 'overheat']),
    attempt: z.number(),
  }),
  recovery.extend({ event: z.literal('recovered'), attempts: z.number() }),
  recovery.extend({ event: z.literal('gave_up'), attempts: z.number() }),
  recovery.extend({ event: z.literal('run_limit'), runCount: z.number() }),
  recovery.extend({
    event: z.literal('downclocked'),
    fromMHz: z.number(),
    toMHz: z.number(),
    fromMv: optionalNumber,
    toMv: optionalNumber,
  }),
  recovery.extend({
    event: z.literal('action_failed'),
    action: z.enum(['reboot', 'downclock']),
    cause: z.enum(['unauthorized', 'identity_mismatch', 'no_reply', 'rejected']),
  }),
]);

/** An alert stores values only. Its text is rendered at display time, in the user's language. */
export const alertDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('offline'),
    downtimeS: z.number(),
    failureReason: z.enum(FAILURE_REASONS),
  }),
  z.object({ kind: z.literal('high_temp'), tempC: z.number(), maxTempC: z.number() }),
  lowHashSchema,
  z.object({ kind: z.literal('best_share'), bestShare: z.number(), previousShare: z.number() }),
  blockFindSchema.extend({ kind: z.literal('block_found') }),
  recoverySchema,
  poolDeviationSchema.extend({ kind: z.literal('pool_changed') }),
]);
export type AlertDetails = z.infer<typeof alertDetailsSchema>;
export type AlertDetailsOf<Kind extends AlertKind> = Extract<AlertDetails, { kind: Kind }>;
export type RecoveryAlertDetails = AlertDetailsOf<'recovery'>;

export interface Alert {
  /** Ascending in the order of recording, whatever the wall clock did. */
  id: number;
  /** Null once the miner has been deleted. */
  minerId: string | null;
  minerName: string;
  minerType: MinerType;
  createdAt: number;
  /** Whether a notification was shown for it. */
  isDelivered: boolean;
  details: AlertDetails;
}

export interface BlockEvent extends BlockFind {
  id: number;
  minerId: string;
  minerName: string;
  coin: Coin | null;
  foundAt: number;
  isCelebrated: boolean;
}

export interface AlertMarker {
  createdAt: number;
  kind: AlertKind;
}

export function isMuted(muteUntil: number | null, now: number): boolean {
  return muteUntil !== null && now < muteUntil;
}
