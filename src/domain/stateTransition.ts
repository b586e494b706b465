import { HOUR_MS, MINUTE_MS } from '../constants/time';
import type { MinerReading } from './reading';
import {
  INITIAL_STATUS,
  isWithinRebootWindow,
  type FailureReason,
  type MinerState,
  type MinerStatus,
  type StateEvidence,
  type StuckReason,
} from './status';

/** Consecutive polls that a condition must last before a rule acts on it. */
export const CONFIRMATION_POLL_COUNT = 3;
const MIN_OFFLINE_FAILURE_COUNT = 2;
const MIN_FROZEN_READING_MS = 10 * MINUTE_MS;
const FROZEN_SHARE_INTERVAL_COUNT = 20;
/** Background runs up to this far apart count as consecutive observations of a boot loop. */
const MAX_BACKGROUND_GAP_MS = HOUR_MS;

export type PollResult =
  | { kind: 'reading'; reading: MinerReading }
  | { kind: 'unauthorized' }
  | { kind: 'failure'; reason: FailureReason };

export interface PollContext {
  now: number;
  /** Identifies one uninterrupted stretch of polling, or one background run. */
  periodId: string;
  isBackground: boolean;
  offlineAfterS: number;
  startupS: number;
  uptimeResolutionS: number;
}

type Verdict = { state: MinerState; stuckReason?: StuckReason | null };

function getElapsedMs(sinceAt: number | null, now: number): number {
  return sinceAt === null ? 0 : now - sinceAt;
}

/** A timestamp lies in the future after the clock was set back, and then counts from now. */
function limitToNow(timestamp: number | null, now: number): number {
  return Math.min(timestamp ?? now, now);
}

/** A write or a resume can restart the mining process, or the whole miner (Avalon A series). */
function wasJustInterrupted({ evidence }: MinerStatus, { now, startupS }: PollContext): boolean {
  return (
    evidence.interruptedAt !== null && Math.abs(now - evidence.interruptedAt) < startupS * 1000
  );
}

function isWarmingUp(previous: MinerStatus, reading: MinerReading, context: PollContext): boolean {
  const { now, startupS } = context;
  if (wasJustInterrupted(previous, context)) return true;
  if (reading.uptimeS === null) return isWithinRebootWindow(previous, startupS, now);
  return reading.uptimeS < startupS;
}

function collectEvidence(
  previous: MinerStatus,
  reading: MinerReading,
  context: PollContext,
): StateEvidence {
  const { now, startupS } = context;
  const { evidence, reading: lastReading } = previous;
  const isIdle = !reading.hashrateHs && !reading.isPaused;
  const isStarting = isIdle && isWarmingUp(previous, reading, context);
  const isPoolDown = isIdle && reading.isPoolConnected === false;
  // After a long silence, a start-up is a new one and not the continuation of a boot loop.
  const maxGapMs = context.isBackground ? MAX_BACKGROUND_GAP_MS : 2 * startupS * 1000;
  const isContinuous = getElapsedMs(previous.lastSeenAt, now) <= maxGapMs;
  const lastStartingAt = isIdle && isContinuous ? evidence.startingSinceAt : null;
  const isUptimeUnchanged = reading.uptimeS !== null && reading.uptimeS === lastReading?.uptimeS;
  const isReadingUnchanged =
    reading.hashrateHs === lastReading?.hashrateHs &&
    reading.sharesAccepted === lastReading.sharesAccepted;
  const isUnexplainedZero = reading.hashrateHs === 0 && isIdle && !isStarting && !isPoolDown;

  return {
    periodId: context.periodId,
    silentSinceAt: null,
    silentRunAt: null,
    zeroHashratePollCount: isUnexplainedZero ? evidence.zeroHashratePollCount + 1 : 0,
    startingSinceAt: isStarting ? limitToNow(lastStartingAt, now) : lastStartingAt,
    interruptedAt: evidence.interruptedAt,
    unchangedUptimePollCount: isUptimeUnchanged ? evidence.unchangedUptimePollCount + 1 : 0,
    uptimeChangedAt: isUptimeUnchanged ? limitToNow(evidence.uptimeChangedAt, now) : now,
    readingChangedAt: isReadingUnchanged ? limitToNow(evidence.readingChangedAt, now) : now,
  };
}

function isUptimeFrozen(evidence: StateEvidence, { now, uptimeResolutionS }: PollContext): boolean {
  return (
    evidence.unchangedUptimePollCount >= CONFIRMATION_POLL_COUNT &&
    getElapsedMs(evidence.uptimeChangedAt, now) >= 3 * uptimeResolutionS * 1000
  );
}

/** Some firmware keeps reporting its last hashrate after the chips have stopped. */
function isReadingFrozen(reading: MinerReading, evidence: StateEvidence, now: number): boolean {
  if (!reading.hashrateHs || !reading.sharesAccepted) return false;
  const frozenMs = getElapsedMs(evidence.readingChangedAt, now);
  const meanShareIntervalMs = ((reading.uptimeS ?? 0) * 1000 - frozenMs) / reading.sharesAccepted;
  return (
    frozenMs >= Math.max(MIN_FROZEN_READING_MS, FROZEN_SHARE_INTERVAL_COUNT * meanShareIntervalMs)
  );
}

function classifyReading(
  previous: MinerStatus,
  reading: MinerReading,
  evidence: StateEvidence,
  context: PollContext,
): Verdict {
  if (reading.isPaused) return { state: 'paused' };

  if (!reading.hashrateHs) {
    const isStarting = isWarmingUp(previous, reading, context);
    const startingMs = getElapsedMs(evidence.startingSinceAt, context.now);
    if (isStarting && startingMs < 2 * context.startupS * 1000) return { state: 'starting' };
    if (reading.isPoolConnected === false) return { state: 'pool_down' };
    if (isStarting && reading.hashrateHs === 0) return { state: 'stuck', stuckReason: 'boot_loop' };
  }
  if (evidence.zeroHashratePollCount >= CONFIRMATION_POLL_COUNT) {
    return { state: 'stuck', stuckReason: 'no_hashrate' };
  }
  if (isUptimeFrozen(evidence, context)) return { state: 'stuck', stuckReason: 'frozen_uptime' };

  const isUnconfirmedZero = reading.hashrateHs === 0;
  if (isUnconfirmedZero && (previous.state === 'starting' || previous.state === 'stuck')) {
    return previous;
  }
  if (isReadingFrozen(reading, evidence, context.now)) {
    return { state: 'stuck', stuckReason: 'frozen_reading' };
  }
  return { state: 'online' };
}

function applyReading(
  previous: MinerStatus,
  reading: MinerReading,
  context: PollContext,
): MinerStatus {
  const { now } = context;
  // The warm-up after a pause or a pool outage counts from the first poll that shows its end.
  const hasResumed =
    (previous.state === 'paused' && !reading.isPaused) ||
    (previous.state === 'pool_down' && reading.isPoolConnected !== false);
  const resumedEvidence = { ...previous.evidence, interruptedAt: now, startingSinceAt: null };
  const base = hasResumed ? { ...previous, evidence: resumedEvidence } : previous;

  const evidence = collectEvidence(base, reading, context);
  const { state, stuckReason = null } = classifyReading(base, reading, evidence, context);
  return {
    ...previous,
    state,
    reading,
    lastSeenAt: now,
    consecutiveFailures: 0,
    failureReason: null,
    stuckReason,
    evidence,
  };
}

function applyFailure(
  previous: MinerStatus,
  failureReason: FailureReason,
  context: PollContext,
): MinerStatus {
  const { now, periodId } = context;
  const { evidence } = previous;
  const offlineAfterMs = context.offlineAfterS * 1000;
  const isAfterGap = evidence.periodId !== periodId;
  const isNewBackgroundRun = context.isBackground && isAfterGap;
  const consecutiveFailures = previous.consecutiveFailures + 1;
  const silentSinceAt = isAfterGap
    ? now
    : limitToNow(evidence.silentSinceAt ?? previous.lastSeenAt, now);
  const silentRunAt = isNewBackgroundRun
    ? limitToNow(evidence.silentRunAt, now)
    : evidence.silentRunAt;

  // A background run is shorter than offlineAfterS, so silence also counts across runs.
  const silentMs = isNewBackgroundRun ? getElapsedMs(silentRunAt, now) : now - silentSinceAt;
  const isOffline =
    consecutiveFailures >= MIN_OFFLINE_FAILURE_COUNT &&
    silentMs >= offlineAfterMs &&
    !isWithinRebootWindow(previous, context.startupS, now) &&
    !wasJustInterrupted(previous, context);

  return {
    ...previous,
    state: isOffline ? 'offline' : previous.state,
    stuckReason: isOffline ? null : previous.stuckReason,
    consecutiveFailures,
    failureReason,
    evidence: { ...evidence, periodId, silentSinceAt, silentRunAt },
  };
}

function applyResult(previous: MinerStatus, result: PollResult, context: PollContext): MinerStatus {
  switch (result.kind) {
    case 'reading':
      return applyReading(previous, result.reading, context);
    case 'failure':
      return applyFailure(previous, result.reason, context);
    case 'unauthorized':
      return {
        ...INITIAL_STATUS,
        state: 'unauthorized',
        lastSeenAt: context.now,
        rebootedAt: previous.rebootedAt,
        evidence: { ...INITIAL_STATUS.evidence, periodId: context.periodId },
      };
  }
}

export function applyPollResult(
  previous: MinerStatus,
  result: PollResult,
  context: PollContext,
): MinerStatus {
  const status = applyResult(previous, result, context);
  const stateSinceAt = status.state === previous.state ? previous.stateSinceAt : context.now;
  return { ...status, stateSinceAt };
}
