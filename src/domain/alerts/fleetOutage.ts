import { MINUTE_MS } from '../../constants/time';
import type { Miner } from '../miner';
import type { MinerStatus } from '../status';

/** Twice the longest poll interval. */
const SIMULTANEITY_MS = 2 * MINUTE_MS;

export interface FleetOutage {
  /** The fleet's last reply, which identifies the outage for as long as it lasts. */
  lastSeenAt: number;
}

/** No miner answers, and two or more stopped together: the phone may be on another network. */
export function detectFleetOutage(
  miners: Iterable<Miner>,
  getStatus: (minerId: string) => MinerStatus,
): FleetOutage | null {
  const seenTimes: number[] = [];
  for (const miner of miners) {
    const status = getStatus(miner.id);
    if (status.consecutiveFailures === 0) return null;
    if (!miner.isMonitoringSuspended) seenTimes.push(status.lastSeenAt ?? 0);
  }
  const lastSeenAt = Math.max(...seenTimes);
  const minerCount = seenTimes.filter((seenAt) => lastSeenAt - seenAt <= SIMULTANEITY_MS).length;
  return minerCount >= 2 ? { lastSeenAt } : null;
}
