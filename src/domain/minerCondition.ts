import type { Miner } from './miner';
import { getModelProfile } from './modelProfiles';
import type { DeviceFault } from './reading';
import { isHashing, isReconnecting } from './status';
import type { FailureReason, MinerState, MinerStatus, StuckReason } from './status';

/** The state that users see: two conditions that the user caused take precedence. */
export type DisplayState = MinerState | 'suspended' | 'reconnecting';

export interface MinerProblem {
  kind:
    | FailureReason
    | StuckReason
    | DeviceFault
    | 'pool_down'
    | 'unauthorized'
    | 'high_temp'
    | 'low_hashrate';
  /** Null where the start is not recorded. */
  sinceAt: number | null;
}

/** A miner's limit, and what the alert rules have found out about it. */
export interface AlertContext {
  maxTempC: number;
  highTempAlertedAt: number | null;
  lowHashrateAlertedAt: number | null;
  /** The 1-hour average before the hashrate fell. */
  baselineHashrateHs: number | null;
}

/** One lost reply is common on Wi-Fi, and must not make a row flicker. */
const MIN_STALE_FAILURE_COUNT = 2;

export function isReadingStale(status: MinerStatus): boolean {
  return status.consecutiveFailures >= MIN_STALE_FAILURE_COUNT;
}

export function getDisplayState(miner: Miner, status: MinerStatus, now: number): DisplayState {
  if (miner.isMonitoringSuspended && (!isHashing(status) || isReadingStale(status))) {
    return 'suspended';
  }
  if (status.rebootedAt !== null && isReconnecting(status, getModelProfile(miner).startupS, now)) {
    return 'reconnecting';
  }
  return status.state;
}

/** The most specific known cause of what is wrong, or null when nothing is. */
export function findMinerProblem(
  state: DisplayState,
  status: MinerStatus,
  { maxTempC, highTempAlertedAt, lowHashrateAlertedAt, baselineHashrateHs }: AlertContext,
): MinerProblem | null {
  const { reading, failureReason, stateSinceAt } = status;
  const fault = reading?.fault ?? null;
  switch (state) {
    case 'suspended':
    case 'reconnecting':
    case 'unknown':
      return null;
    case 'offline': {
      const isUnresponsive = failureReason === null || failureReason === 'no_reply';
      return {
        kind: isUnresponsive ? (fault ?? 'no_reply') : failureReason,
        sinceAt: status.lastSeenAt,
      };
    }
    case 'stuck':
      return { kind: fault ?? status.stuckReason ?? 'no_hashrate', sinceAt: stateSinceAt };
    case 'unauthorized':
      return { kind: state, sinceAt: null };
    default:
      if (fault) return { kind: fault, sinceAt: null };
      if ((reading?.tempC ?? -Infinity) > maxTempC) {
        return { kind: 'high_temp', sinceAt: highTempAlertedAt };
      }
      if (state === 'online' && lowHashrateAlertedAt !== null && baselineHashrateHs !== null) {
        return { kind: 'low_hashrate', sinceAt: lowHashrateAlertedAt };
      }
      return state === 'pool_down' ? { kind: state, sinceAt: stateSinceAt } : null;
  }
}
