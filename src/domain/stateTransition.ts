import { HOUR_MS, MINUTE_MS } from '../constants/time';
import type { MinerReading } from './reading';
import {
  INITIAL_STATUS,
  isWithinRebootWindow,
  type FailureReason,
  type MinerState,
  type MinerStatus,
  type StateTracker,
  type StuckReason,
} from './status';
import { isWithinWindow } from './timeWindow';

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

type StateClassification = { state: MinerState; stuckReason?: StuckReason | null };

function getElapsedMs(sinceAt: number | null, now: number): number {
  return sinceAt === null ? 0 : now - sinceAt;
}

/** A timestamp lies in the future after the clock was set back, and then counts from now. */
function limitToNow(timestamp: number | null, now: number): number {
  return Math.min(timestamp ?? now, now);
}

/** A write or a resume can restart the mining process, or the whole miner (Avalon A series). */
function wasRecentlyInterrupted({ tracker }: MinerStatus, { now, startupS }: PollContext): boolean {
  return isWithinWindow(tracker.interruptedAt, startupS * 1000, now);
}

function isWarmingUp(previous: MinerStatus, reading: MinerReading, context: PollContext): boolean {
  const { now, startupS } = context;
  if (wasRecentlyInterrupted(previous, context)) return true;
  if (reading.uptimeS === null) return isWithinRebootWindow(previous, startupS, now);
  return reading.uptimeS < startupS;
}

function updateTracker(
  previous: MinerStatus,
  reading: MinerReading,
  context: PollContext,
): StateTracker {
  const { now, startupS } = context;
  const { tracker, reading: lastReading } = previous;
  const isIdle = !reading.hashrateHs && !reading.isPaused;
  const isStarting = isIdle && isWarmingUp(previous, reading, context);
  const isPoolDown = isIdle && reading.isPoolConnected === false;
  // After a long gap in readings, a start-up is a new one and not the continuation of a boot loop.
  const maxGapMs = context.isBackground ? MAX_BACKGROUND_GAP_MS : 2 * startupS * 1000;
  const isContinuous = getElapsedMs(previous.lastSeenAt, now) <= maxGapMs;
  const lastStartingAt = isIdle && isContinuous ? tracker.startingSinceAt : null;
  const isUptimeUnchanged = reading.uptimeS !== null && reading.uptimeS === lastReading?.uptimeS;
  const isReadingUnchanged =
    reading.hashrateHs === lastReading?.hashrateHs &&
    reading.sharesAccepted === lastReading.sharesAccepted;
  const isUnexplainedZero = reading.hashrateHs === 0 && isIdle && !isStarting && !isPoolDown;

  return {
    periodId: context.periodId,
    unresponsiveSinceAt: null,
    firstFailedRunAt: null,
    zeroHashratePollCount: isUnexplainedZero ? tracker.zeroHashratePollCount + 1 : 0,
    startingSinceAt: isStarting ? limitToNow(lastStartingAt, now) : lastStartingAt,
    interruptedAt: tracker.interruptedAt,
    unchangedUptimePollCount: isUptimeUnchanged ? tracker.unchangedUptimePollCount + 1 : 0,
    uptimeChangedAt: isUptimeUnchanged ? limitToNow(tracker.uptimeChangedAt, now) : now,
    readingChangedAt: isReadingUnchanged ? limitToNow(tracker.readingChangedAt, now) : now,
  };
}

function isUptimeFrozen(tracker: StateTracker, { now, uptimeResolutionS }: PollContext): boolean {
  return (
    tracker.unchangedUptimePollCount >= CONFIRMATION_POLL_COUNT &&
    getElapsedMs(tracker.uptimeChangedAt, now) >= 3 * uptimeResolutionS * 1000
  );
}

/** Some firmware keeps reporting its last hashrate after the chips have stopped. */
function isReadingFrozen(reading: MinerReading, tracker: StateTracker, now: number): boolean {
  if (!reading.hashrateHs || !reading.sharesAccepted) return false;
  const frozenMs = getElapsedMs(tracker.readingChangedAt, now);
  const meanShareIntervalMs = ((reading.uptimeS ?? 0) * 1000 - frozenMs) / reading.sharesAccepted;
  return (
    frozenMs >= Math.max(MIN_FROZEN_READING_MS, FROZEN_SHARE_INTERVAL_COUNT * meanShareIntervalMs)
  );
}

function classifyReading(
  previous: MinerStatus,
  reading: MinerReading,
  tracker: StateTracker,
  context: PollContext,
): StateClassification {
  if (reading.isPaused) return { state: 'paused' };

  if (!reading.hashrateHs) {
    const isStarting = isWarmingUp(previous, reading, context);
    const startingMs = getElapsedMs(tracker.startingSinceAt, context.now);
    if (isStarting && startingMs < 2 * context.startupS * 1000) return { state: 'starting' };
    if (reading.isPoolConnected === false) return { state: 'pool_down' };
    if (isStarting && reading.hashrateHs === 0) return { state: 'stuck', stuckReason: 'boot_loop' };
  }
  if (tracker.zeroHashratePollCount >= CONFIRMATION_POLL_COUNT) {
    return { state: 'stuck', stuckReason: 'no_hashrate' };
  }
  if (isUptimeFrozen(tracker, context)) return { state: 'stuck', stuckReason: 'frozen_uptime' };

  const isUnconfirmedZero = reading.hashrateHs === 0;
  if (isUnconfirmedZero && (previous.state === 'starting' || previous.state === 'stuck')) {
    return previous;
  }
  if (isReadingFrozen(reading, tracker, context.now)) {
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
  const resumedTracker = { ...previous.tracker, interruptedAt: now, startingSinceAt: null };
  const base = hasResumed ? { ...previous, tracker: resumedTracker } : previous;

  const tracker = updateTracker(base, reading, context);
  const { state, stuckReason = null } = classifyReading(base, reading, tracker, context);
  return {
    ...previous,
    state,
    reading,
    lastSeenAt: now,
    consecutiveFailures: 0,
    failureReason: null,
    stuckReason,
    tracker,
  };
}

function applyFailure(
  previous: MinerStatus,
  failureReason: FailureReason,
  context: PollContext,
): MinerStatus {
  const { now, periodId } = context;
  const { tracker } = previous;
  const offlineAfterMs = context.offlineAfterS * 1000;
  const isAfterGap = tracker.periodId !== periodId;
  const isNewBackgroundRun = context.isBackground && isAfterGap;
  const consecutiveFailures = previous.consecutiveFailures + 1;
  const unresponsiveSinceAt = isAfterGap
    ? now
    : limitToNow(tracker.unresponsiveSinceAt ?? previous.lastSeenAt, now);
  const firstFailedRunAt = isNewBackgroundRun
    ? limitToNow(tracker.firstFailedRunAt, now)
    : tracker.firstFailedRunAt;

  // A background run is shorter than offlineAfterS, so downtime also counts across runs.
  const downtimeMs = isNewBackgroundRun
    ? getElapsedMs(firstFailedRunAt, now)
    : now - unresponsiveSinceAt;
  const isOffline =
    consecutiveFailures >= MIN_OFFLINE_FAILURE_COUNT &&
    downtimeMs >= offlineAfterMs &&
    !isWithinRebootWindow(previous, context.startupS, now) &&
    !wasRecentlyInterrupted(previous, context);

  return {
    ...previous,
    state: isOffline ? 'offline' : previous.state,
    stuckReason: isOffline ? null : previous.stuckReason,
    consecutiveFailures,
    failureReason,
    tracker: { ...tracker, periodId, unresponsiveSinceAt, firstFailedRunAt },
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
        tracker: { ...INITIAL_STATUS.tracker, periodId: context.periodId },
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
