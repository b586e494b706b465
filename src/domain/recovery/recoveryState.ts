import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { RecoveryAlertDetails } from '../alerts/alert';

export const MAX_ATTEMPT_COUNT = 3;
export const MAX_RUNS_PER_DAY = 6;
export const ATTEMPT_SPACING_MS = MINUTE_MS;

const optionalNumber = z.number().nullable();

const reasonSchema = z.enum(['stuck', 'overheat']);
export type RecoveryReason = z.infer<typeof reasonSchema>;

/** A guard that defers a reboot that is due. */
const holdSchema = z.enum([
  'booting',
  'no_reply',
  'pool_down',
  'overheat_protection',
  'restart_interval',
  'fleet_outage',
]);
export type RecoveryHold = z.infer<typeof holdSchema>;

const failureCauseSchema = z.enum(['unauthorized', 'identity_mismatch', 'no_reply', 'rejected']);
export type FailureCause = z.infer<typeof failureCauseSchema>;

const runSchema = z.object({
  reason: reasonSchema,
  /** `pending` until the first reboot, then `waiting` for a recheck. */
  state: z.enum(['pending', 'waiting', 'recovered', 'gave_up']),
  attempts: z.number(),
  /** The earliest time of the recheck, by the wall clock. `cooldown` enforces the spacing. */
  nextAttemptAt: optionalNumber,
  endedAt: optionalNumber,
  /** False until the first action, so that a run that was only held does not count. */
  isCounted: z.boolean(),
  hold: holdSchema.nullable(),
  /** The reading at the last reboot for being stuck. */
  stuckReading: z.object({ uptimeS: optionalNumber, hashrateHs: optionalNumber }).nullable(),
  /** Control operations of this run that the miner did not answer. */
  noReplyCount: z.number(),
  /** Set when the run gave up because a reboot could not be sent. */
  failureCause: failureCauseSchema.nullable(),
  /** After `gave_up`, the start of the current stretch of healthy polls. */
  healthySinceAt: optionalNumber,
});
export type RecoveryRun = z.infer<typeof runSchema>;

const downclockSchema = z.object({
  fromMHz: z.number(),
  toMHz: z.number(),
  fromMv: z.number(),
  toMv: z.number(),
});
export type Downclock = z.infer<typeof downclockSchema>;

export const recoveryStateSchema = z.object({
  /** The current run, or the last one that recovered or gave up. */
  run: runSchema.nullable(),
  /**
   * Set with each attempt, and cleared only on a signal other than the wall clock that
   * `ATTEMPT_SPACING_MS` has passed. `uptimeS` is the miner's at the attempt.
   */
  cooldown: z.object({ uptimeS: optionalNumber }).nullable(),
  /** The counted runs of the last 24 h, oldest first. */
  runStartTimes: z.array(z.number()),
  isRunLimitReported: z.boolean(),
  lastOverheatRunAt: optionalNumber,
  /** Null while the miner hashes. The outage guard compares it across the fleet. */
  stoppedHashingAt: optionalNumber,
  /** Present from just before a downclock until the original values are back or discarded. */
  tuning: z
    .object({
      original: z.object({ freqMHz: z.number(), voltageMv: z.number() }),
      loweredMHz: z.number(),
      /** A write whose effect is not known yet. */
      unconfirmed: downclockSchema.nullable(),
    })
    .nullable(),
});
export type RecoveryState = z.infer<typeof recoveryStateSchema>;

export const INITIAL_RECOVERY_STATE: RecoveryState = {
  run: null,
  cooldown: null,
  runStartTimes: [],
  isRunLimitReported: false,
  lastOverheatRunAt: null,
  stoppedHashingAt: null,
  tuning: null,
};

/** `state` is the previous object itself when nothing changed. Both parts commit together. */
export interface RecoveryTransition {
  state: RecoveryState;
  alerts: RecoveryAlertDetails[];
}

export function createRun(reason: RecoveryReason): RecoveryRun {
  return {
    reason,
    state: 'pending',
    attempts: 0,
    nextAttemptAt: null,
    endedAt: null,
    isCounted: false,
    hold: null,
    stuckReading: null,
    noReplyCount: 0,
    failureCause: null,
    healthySinceAt: null,
  };
}

export function isRunActive(run: RecoveryRun | null): run is RecoveryRun & {
  state: 'pending' | 'waiting';
} {
  return run?.state === 'pending' || run?.state === 'waiting';
}

/** Whether only a stuck or too hot reading can change the state. */
export function isIdle({ run, cooldown, runStartTimes, tuning }: RecoveryState): boolean {
  return (!run || run.state === 'recovered') && !cooldown && !tuning && runStartTimes.length === 0;
}

/** The time from which the miner may get another run, or null while it is below the limit. */
export function getRunLimitEndAt({ runStartTimes }: RecoveryState): number | null {
  const limitingRunAt = runStartTimes.at(-MAX_RUNS_PER_DAY);
  return limitingRunAt === undefined ? null : limitingRunAt + DAY_MS;
}
