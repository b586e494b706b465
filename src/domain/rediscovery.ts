import { MINUTE_MS } from '../constants/time';
import { parseIpv4 } from './ipv4';
import type { Miner } from './miner';
import { getModelProfile } from './modelProfiles';
import type { MinerReading } from './reading';
import { isWithinRebootWindow, type MinerStatus } from './status';
import { isWithinWindow } from './timeWindow';

const MIN_SEARCH_INTERVAL_MS = 10 * MINUTE_MS;
const MIN_FAILURE_COUNT = 2;

/** Whether a scan could find the miner: it does not answer, and has a MAC and an IP address. */
export function canSearchForMiner(miner: Miner, status: MinerStatus): boolean {
  return (
    status.consecutiveFailures > 0 && miner.hardwareId !== null && parseIpv4(miner.host) !== null
  );
}

export function needsAutomaticSearch(miner: Miner, status: MinerStatus, now: number): boolean {
  return (
    status.consecutiveFailures >= MIN_FAILURE_COUNT &&
    !miner.isMonitoringSuspended &&
    canSearchForMiner(miner, status) &&
    !isWithinRebootWindow(status, getModelProfile(miner).startupS, now)
  );
}

export function hasSameHardwareId(miner: Miner, reading: MinerReading | null): boolean {
  return miner.hardwareId !== null && reading?.hardwareId === miner.hardwareId;
}

export function isAutomaticSearchDue(lastSearchAt: number | null, now: number): boolean {
  return !isWithinWindow(lastSearchAt, MIN_SEARCH_INTERVAL_MS, now);
}
