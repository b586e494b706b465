import { DAY_MS, HOUR_MS, SECOND_MS } from '../../constants/time';
import type { RecoveryAlertDetails } from '../alerts/alert';
import { CONFIRMATION_POLL_COUNT } from '../stateTransition';
import { getRebootWindowMs } from '../status';
import { reconcileTuning } from './downclock';
import {
  findActionHold,
  findProblem,
  findRecheckHold,
  isActionAllowed,
  isHealthy,
  type RecoveryInput,
} from './guards';
import { MAX_POLL_GAP_MS, type PollStreak } from './pollStreak';
import {
  ATTEMPT_SPACING_MS,
  createRun,
  getRunLimitEndAt,
  isRunActive,
  MAX_ATTEMPT_COUNT,
  MAX_RUNS_PER_DAY,
  type RecoveryHold,
  type RecoveryReason,
  type RecoveryRun,
  type RecoveryState,
  type RecoveryTransition,
} from './recoveryState';

const REARM_DELAY_MS = HOUR_MS;
/** The margin covers the requests between the reading and the reboot call. */
const COOLDOWN_UPTIME_S = (2 * ATTEMPT_SPACING_MS) / SECOND_MS;

export interface RecoveryPoll extends RecoveryInput {
  /** Includes this poll. */
  streak: PollStreak;
  previousFreqMHz: number | null;
  isBackground: boolean;
  uptimeResolutionS: number;
}

interface RunStep {
  run: RecoveryRun | null;
  alert?: RecoveryAlertDetails;
  /** The run has a problem that is confirmed enough to act on. */
  needsAction?: boolean;
}

/** A background run has no timer, so there the miner's uptime proves that the spacing has passed. */
function hasUptimeEndedCooldown({ cooldown }: RecoveryState, poll: RecoveryPoll): boolean {
  const previousS = cooldown?.uptimeS ?? null;
  const uptimeS = poll.reading?.uptimeS ?? null;
  if (!poll.isBackground || previousS === null || uptimeS === null) return false;
  const minElapsedS = uptimeS < previousS ? uptimeS : uptimeS - previousS;
  return minElapsedS >= COOLDOWN_UPTIME_S + poll.uptimeResolutionS;
}

/** A start time lies in the future after the clock was set back, and then counts from now. */
function expireRuns(state: RecoveryState, now: number): RecoveryState {
  if (state.runStartTimes.every((time) => time <= now && now - time < DAY_MS)) return state;
  const runStartTimes = state.runStartTimes
    .map((time) => Math.min(time, now))
    .filter((time) => now - time < DAY_MS);
  const isRunLimitReported = state.isRunLimitReported && runStartTimes.length >= MAX_RUNS_PER_DAY;
  return { ...state, runStartTimes, isRunLimitReported };
}

/** A problem seen on consecutive polls since the last gap. A stored `stuck` alone is not enough. */
function findConfirmedProblem(poll: RecoveryPoll): RecoveryReason | null {
  if (findProblem(poll) === null) return null;
  const { hotReadingCount, readingCount } = poll.streak;
  if (hotReadingCount >= CONFIRMATION_POLL_COUNT) return 'overheat';
  return poll.status.state === 'stuck' && readingCount >= CONFIRMATION_POLL_COUNT ? 'stuck' : null;
}

function hasRecovered({ stuckReading }: RecoveryRun, poll: RecoveryPoll): boolean {
  if (!poll.reading || !isHealthy(poll)) return false;
  const { uptimeS, hashrateHs } = poll.reading;
  const isUptimeUnchanged = uptimeS !== null && uptimeS === stuckReading?.uptimeS;
  return !isUptimeUnchanged && hashrateHs !== stuckReading?.hashrateHs;
}

function setHold(run: RecoveryRun, hold: RecoveryHold | null): RecoveryRun {
  return run.hold === hold ? run : { ...run, hold };
}

function endRun(run: RecoveryRun, event: 'recovered' | 'gave_up', now: number): RunStep {
  return {
    run: { ...run, state: event, hold: null, nextAttemptAt: null, endedAt: now },
    alert: { kind: 'recovery', event, attempts: run.attempts },
  };
}

function stepPendingRun(run: RecoveryRun, poll: RecoveryPoll): RunStep {
  if (isHealthy(poll)) return { run: null };
  const hold = findRecheckHold(poll) ?? findActionHold(poll);
  return { run: setHold(run, hold), needsAction: findConfirmedProblem(poll) !== null };
}

function recheckRun(run: RecoveryRun, poll: RecoveryPoll): RunStep {
  const { now, status } = poll;
  const isLastAttempt = run.attempts >= MAX_ATTEMPT_COUNT;
  if (hasRecovered(run, poll)) return endRun(run, 'recovered', now);
  if (isLastAttempt && status.state === 'offline') return endRun(run, 'gave_up', now);
  const recheckHold = findRecheckHold(poll);
  if (recheckHold) return { run: setHold(run, recheckHold) };

  // One poll decides a recheck on schedule. A run that was interrupted keeps its attempts, and
  // needs the same confirmation as a new one.
  const overdueMs = Math.abs(now - (run.nextAttemptAt ?? -Infinity));
  const isOnSchedule = overdueMs <= getRebootWindowMs(poll.startupS) + MAX_POLL_GAP_MS;
  const problem = isOnSchedule ? findProblem(poll) : findConfirmedProblem(poll);
  if (problem && isLastAttempt) return endRun(run, 'gave_up', now);
  return { run: setHold(run, findActionHold(poll)), needsAction: problem !== null };
}

function stepAbandonedRun(run: RecoveryRun, poll: RecoveryPoll): RunStep {
  if (!poll.reading && poll.status.state !== 'offline') return { run };
  const healthySinceAt = isHealthy(poll)
    ? Math.min(run.healthySinceAt ?? poll.now, poll.now)
    : null;
  if (healthySinceAt !== null && poll.now - healthySinceAt >= REARM_DELAY_MS) return { run: null };
  return { run: healthySinceAt === run.healthySinceAt ? run : { ...run, healthySinceAt } };
}

function stepRun(state: RecoveryState, poll: RecoveryPoll): RunStep {
  const { run } = state;
  if (run?.state === 'gave_up') return stepAbandonedRun(run, poll);
  if (isRunActive(run)) {
    if (!poll.isEnabled || poll.status.state === 'paused') return { run: null };
    if (run.state === 'pending') return stepPendingRun(run, poll);
    return state.cooldown ? { run } : recheckRun(run, poll);
  }
  const reason = poll.isEnabled ? findConfirmedProblem(poll) : null;
  if (!reason || getRunLimitEndAt(state) !== null) return { run };
  return stepPendingRun(createRun(reason), poll);
}

/** Applies one committed poll. With `isActionDue`, the caller starts the run's next attempt. */
export function applyRecoveryPoll(
  previous: RecoveryState,
  poll: RecoveryPoll,
): RecoveryTransition & { isActionDue: boolean } {
  const tuned = reconcileTuning(previous, poll.reading?.freqMHz ?? null, poll.previousFreqMHz);
  const alerts = [...tuned.alerts];
  let state = expireRuns(tuned.state, poll.now);
  if (hasUptimeEndedCooldown(state, poll)) state = { ...state, cooldown: null };

  const { run, alert, needsAction = false } = stepRun(state, poll);
  if (run !== state.run) state = { ...state, run };
  if (alert) alerts.push(alert);

  const isAtLimit = getRunLimitEndAt(state) !== null && !isRunActive(run);
  if (isAtLimit && poll.isEnabled && !state.isRunLimitReported) {
    state = { ...state, isRunLimitReported: true };
    alerts.push({ kind: 'recovery', event: 'run_limit', runCount: MAX_RUNS_PER_DAY });
  }
  return { state, alerts, isActionDue: needsAction && isActionAllowed(state, poll) };
}
