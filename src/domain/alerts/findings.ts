import { SECOND_MS } from '../../constants/time';
import type { Miner } from '../miner';
import type { MinerReading } from '../reading';
import { CONFIRMATION_POLL_COUNT } from '../stateTransition';
import { isHashing, type MinerStatus } from '../status';
import type { Threshold } from '../thresholds';
import { isWithinWindow } from '../timeWindow';
import type { PoolDeviation } from './alert';
import type { Finding } from './incident';

/** One poll of one miner, as the alert rules see it. */
export interface Observation {
  miner: Miner;
  now: number;
  /** Null when the poll brought no reading. No rule uses the older `status.reading`. */
  reading: MinerReading | null;
  status: MinerStatus;
  threshold: Threshold;
  startupS: number;
  poolDeviation: PoolDeviation | null;
  isMuted: boolean;
  isFleetUnreachable: boolean;
}

/** A starting miner raises no alert, and a paused one only for its temperature. */
export function isOperating({ reading, status }: Observation): boolean {
  return reading !== null && status.state !== 'starting' && status.state !== 'paused';
}

/** The reported hashrate climbs for a while after the miner has begun to hash. */
export function isRampingUp({ reading, status, startupS, now }: Observation): boolean {
  const rampS = 2 * startupS;
  const isRecent = (at: number | null) => isWithinWindow(at, rampS * SECOND_MS, now);
  return (
    (reading?.uptimeS ?? Infinity) < rampS ||
    isRecent(status.tracker.interruptedAt) ||
    isRecent(status.rebootedAt)
  );
}

export function checkOffline({ miner, status, now }: Observation): Finding {
  if (status.state !== 'offline') return 'in_range';
  if (miner.isMonitoringSuspended) return 'inconclusive';
  const { unresponsiveSinceAt, firstFailedRunAt } = status.tracker;
  const sinceAt = Math.min(
    unresponsiveSinceAt ?? now,
    firstFailedRunAt ?? now,
    status.stateSinceAt ?? now,
  );
  const downtimeS = Math.round((now - sinceAt) / SECOND_MS);
  const failureReason = status.failureReason ?? 'no_reply';
  return { details: { kind: 'offline', downtimeS, failureReason }, requiredPollCount: 1 };
}

export function checkTemperature({ reading, status, threshold }: Observation): Finding {
  const tempC = reading?.tempC ?? null;
  const { maxTempC } = threshold;
  if (tempC === null) return 'inconclusive';
  if (tempC <= maxTempC) return 'in_range';
  if (status.state === 'starting') return 'inconclusive';
  return {
    details: { kind: 'high_temp', tempC, maxTempC },
    requiredPollCount: CONFIRMATION_POLL_COUNT,
  };
}

/** Only hashing ends this incident, so a reboot that does not help raises no second alert. */
export function checkStoppage({ miner, reading, status }: Observation): Finding {
  if (!reading) return 'inconclusive';
  if (isHashing(status)) return 'in_range';
  if (miner.isMonitoringSuspended) return 'inconclusive';
  if (status.state === 'pool_down') {
    const details = { kind: 'low_hash', cause: 'pool_down' } as const;
    return { details, requiredPollCount: CONFIRMATION_POLL_COUNT };
  }
  if (status.state !== 'stuck') return 'inconclusive';
  const stuckReason = status.stuckReason ?? 'no_hashrate';
  const details = { kind: 'low_hash', cause: 'stuck', stuckReason, fault: reading.fault } as const;
  return { details, requiredPollCount: 1 };
}

export function checkHashrate(
  { miner, threshold: { minHashPct } }: Observation,
  hashrateHs: number,
  averageHs: number | null,
): Finding {
  if (averageHs === null || hashrateHs >= (averageHs * minHashPct) / 100) return 'in_range';
  if (miner.isMonitoringSuspended) return 'inconclusive';
  const values = { hashrateHs, averageHs, minHashPct, coin: miner.coin };
  return {
    details: { kind: 'low_hash', cause: 'below_average', ...values },
    requiredPollCount: CONFIRMATION_POLL_COUNT,
  };
}

export function checkPool(observation: Observation): Finding {
  const { poolDeviation, threshold } = observation;
  if (!poolDeviation) return 'in_range';
  if (!threshold.poolChangeAlert || !isOperating(observation)) return 'inconclusive';
  return { details: { kind: 'pool_changed', ...poolDeviation }, requiredPollCount: 1 };
}
