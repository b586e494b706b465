import { SECOND_MS } from '../../constants/time';
import type { MinerReading } from '../reading';
import { isHashing, isWithinRebootWindow, type MinerStatus } from '../status';
import { isWithinWindow } from '../timeWindow';
import {
  ATTEMPT_SPACING_MS,
  isRunActive,
  MAX_ATTEMPT_COUNT,
  type RecoveryHold,
  type RecoveryReason,
  type RecoveryState,
} from './recoveryState';

/** One reading of one miner, and what the rules need to evaluate it. */
export interface RecoveryInput {
  now: number;
  /** Null when the poll brought no reading. */
  reading: MinerReading | null;
  /** The status after that poll. */
  status: MinerStatus;
  /** Opted in, enabled for the type, not suspended, and the miner can be rebooted. */
  isEnabled: boolean;
  maxTempC: number;
  startupS: number;
  minRestartIntervalS: number;
  /** A function, because it reads the whole fleet and most polls do not need it. */
  isFleetOutage: () => boolean;
}

export function exceedsMaxTemp({
  reading,
  maxTempC,
}: Pick<RecoveryInput, 'reading' | 'maxTempC'>): boolean {
  return (reading?.tempC ?? -Infinity) > maxTempC;
}

export function isHealthy(input: RecoveryInput): boolean {
  return input.reading !== null && isHashing(input.status) && !exceedsMaxTemp(input);
}

/** What a reboot could fix, based on this one reading. */
export function findProblem(input: RecoveryInput): RecoveryReason | null {
  const { state } = input.status;
  if (!input.reading || (state !== 'online' && state !== 'stuck')) return null;
  if (exceedsMaxTemp(input)) return 'overheat';
  return state === 'stuck' ? 'stuck' : null;
}

/** Why the miner's condition cannot be evaluated yet, or null. */
export function findRecheckHold({ now, reading, status, startupS }: RecoveryInput) {
  const isBooting = !reading || (reading.uptimeS ?? Infinity) < startupS;
  if (isBooting && isWithinRebootWindow(status, startupS, now)) return 'booting';
  if (!reading) return 'no_reply';
  if (status.state === 'starting') return 'booting';
  return status.state === 'pool_down' ? 'pool_down' : null;
}

/** Why nothing may be sent to a miner that has a problem, or null. */
export function findActionHold(input: RecoveryInput): RecoveryHold | null {
  const { now, reading, status } = input;
  if (reading?.fault === 'overheat_protection') return 'overheat_protection';
  if (status.state === 'stuck' && input.isFleetOutage()) return 'fleet_outage';
  const minIntervalMs = Math.max(ATTEMPT_SPACING_MS, input.minRestartIntervalS * SECOND_MS);
  // `rebootedAt` also covers a reboot by the user.
  return isWithinWindow(status.rebootedAt, minIntervalMs, now) ? 'restart_interval' : null;
}

/** Every guard of an automatic write. It runs again on the reading taken just before the write. */
export function isActionAllowed({ run, cooldown }: RecoveryState, input: RecoveryInput): boolean {
  return (
    input.isEnabled &&
    isRunActive(run) &&
    run.attempts < MAX_ATTEMPT_COUNT &&
    cooldown === null &&
    findProblem(input) !== null &&
    findRecheckHold(input) === null &&
    findActionHold(input) === null
  );
}
