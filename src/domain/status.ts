import type { MinerReading } from './reading';
import { isWithinWindow } from './timeWindow';

export const MINER_STATES = [
  'unknown',
  'online',
  'stuck',
  'offline',
  'starting',
  'paused',
  'pool_down',
  'unauthorized',
] as const;
export type MinerState = (typeof MINER_STATES)[number];

export const STUCK_REASONS = [
  'no_hashrate',
  'boot_loop',
  'frozen_uptime',
  'frozen_reading',
] as const;
export type StuckReason = (typeof STUCK_REASONS)[number];

export const FAILURE_REASONS = ['no_reply', 'invalid_reply', 'other_device'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** The counters and timestamps from which the next state follows. */
export interface StateTracker {
  /** The polling period of the last poll. Another id means that there was a gap in polling. */
  periodId: string | null;
  /** The time from which `offlineAfterS` counts. */
  unresponsiveSinceAt: number | null;
  /** The start of the first background run without a reply. */
  firstFailedRunAt: number | null;
  zeroHashratePollCount: number;
  /** The first `starting` poll since the miner last hashed. */
  startingSinceAt: number | null;
  /** The last time at which the miner had a reason not to hash: a pause, no pool, new settings. */
  interruptedAt: number | null;
  unchangedUptimePollCount: number;
  uptimeChangedAt: number | null;
  /** The last change of the hashrate or of the accepted shares. */
  readingChangedAt: number | null;
}

export interface MinerStatus {
  state: MinerState;
  stateSinceAt: number | null;
  /** The last reading, which stays while the miner is unresponsive. */
  reading: MinerReading | null;
  lastSeenAt: number | null;
  consecutiveFailures: number;
  failureReason: FailureReason | null;
  stuckReason: StuckReason | null;
  /** When this app last rebooted the miner. */
  rebootedAt: number | null;
  tracker: StateTracker;
}

export const INITIAL_STATUS: MinerStatus = {
  state: 'unknown',
  stateSinceAt: null,
  reading: null,
  lastSeenAt: null,
  consecutiveFailures: 0,
  failureReason: null,
  stuckReason: null,
  rebootedAt: null,
  tracker: {
    periodId: null,
    unresponsiveSinceAt: null,
    firstFailedRunAt: null,
    zeroHashratePollCount: 0,
    startingSinceAt: null,
    interruptedAt: null,
    unchangedUptimePollCount: 0,
    uptimeChangedAt: null,
    readingChangedAt: null,
  },
};

const MIN_REBOOT_WINDOW_S = 60;

/** The reading that describes the miner now: null once it is offline. */
export function getLiveReading(status: MinerStatus): MinerReading | null {
  return status.state === 'offline' ? null : status.reading;
}

export function isHashing(status: MinerStatus): boolean {
  return status.state === 'online' && (status.reading?.hashrateHs ?? 0) > 0;
}

/** Whether the miner is shown in red and pinned to the top. */
export function needsAttention(
  miner: { isMonitoringSuspended: boolean },
  status: MinerStatus,
): boolean {
  return !miner.isMonitoringSuspended && (status.state === 'offline' || status.state === 'stuck');
}

export function getRebootWindowMs(startupS: number): number {
  return Math.max(MIN_REBOOT_WINDOW_S, startupS) * 1000;
}

/** Whether a reboot by this app still explains a missing reply. */
export function isWithinRebootWindow(status: MinerStatus, startupS: number, now: number): boolean {
  return isWithinWindow(status.rebootedAt, getRebootWindowMs(startupS), now);
}

/** Whether the miner has not answered since this app rebooted it, and still has time to. */
export function isReconnecting(status: MinerStatus, startupS: number, now: number): boolean {
  const hasResponded = (status.lastSeenAt ?? 0) > (status.rebootedAt ?? 0);
  return (
    isWithinRebootWindow(status, startupS, now) && (!hasResponded || status.consecutiveFailures > 0)
  );
}

export function recordReboot(status: MinerStatus, now: number): MinerStatus {
  return { ...status, rebootedAt: now, tracker: { ...status.tracker, startingSinceAt: null } };
}

/** New settings can stop hashing for as long as a start-up does. */
export function recordSettingsWrite(status: MinerStatus, now: number): MinerStatus {
  return { ...status, tracker: { ...status.tracker, interruptedAt: now } };
}
