import { MINUTE_MS } from '../../constants/time';
import { isHashing, type MinerStatus } from '../status';
import type { RecoveryState } from './recoveryState';

const OUTAGE_WINDOW_MS = 2 * MINUTE_MS;
const MIN_OUTAGE_MINER_COUNT = 2;

/** Whether the miner's hashing says anything about the internet connection. */
export function isExpectedToHash(miner: { isMonitoringSuspended: boolean }, status: MinerStatus) {
  const isExempt = ['paused', 'unauthorized', 'unknown'].includes(status.state);
  return !miner.isMonitoringSuspended && !isExempt;
}

function findStopTime(status: MinerStatus): number | null {
  const { state, lastSeenAt, tracker } = status;
  if (state === 'paused') return null;
  if (state === 'offline') return lastSeenAt;
  // A frozen reading becomes `stuck` after a delay that differs from miner to miner.
  const frozenMs = (lastSeenAt ?? 0) - (tracker.readingChangedAt ?? Infinity);
  return isHashing(status) && frozenMs < OUTAGE_WINDOW_MS ? null : tracker.readingChangedAt;
}

/** Keeps the first stop time until the miner hashes again, also across its reboots. */
export function trackHashingStop(state: RecoveryState, status: MinerStatus): RecoveryState {
  const stoppedHashingAt = findStopTime(status);
  const isUnchanged = (stoppedHashingAt === null) === (state.stoppedHashingAt === null);
  return isUnchanged ? state : { ...state, stoppedHashingAt };
}

/**
 * Whether most of the fleet stopped hashing around `stoppedAt`. `fleetStopTimes` has one entry per
 * miner that is expected to hash, null while it does. Miners that had stopped earlier do not count.
 */
export function isHashingOutage(
  stoppedAt: number | null,
  fleetStopTimes: readonly (number | null)[],
): boolean {
  if (stoppedAt === null) return false;
  const offsetsMs = fleetStopTimes.map((time) => (time ?? Infinity) - stoppedAt);
  const runningOffsetsMs = offsetsMs.filter((offsetMs) => offsetMs >= -OUTAGE_WINDOW_MS);
  const stoppedCount = runningOffsetsMs.filter((offsetMs) => offsetMs <= OUTAGE_WINDOW_MS).length;
  return stoppedCount >= MIN_OUTAGE_MINER_COUNT && stoppedCount > runningOffsetsMs.length / 2;
}
