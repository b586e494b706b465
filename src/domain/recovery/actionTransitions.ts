import type { ControlFailureReason } from '../controlResult';
import { storeOriginalTuning } from './downclock';
import { findProblem, isActionAllowed, type RecoveryInput } from './guards';
import {
  ATTEMPT_SPACING_MS,
  isRunActive,
  MAX_ATTEMPT_COUNT,
  type Downclock,
  type FailureCause,
  type RecoveryState,
  type RecoveryTransition,
} from './recoveryState';

/** Null for a failure that says nothing about the miner, after which a later poll tries again. */
export const FAILURE_CAUSES: Record<ControlFailureReason, FailureCause | null> = {
  unauthorized: 'unauthorized',
  one_time_code: 'unauthorized',
  wrong_device: 'identity_mismatch',
  other_worker: 'identity_mismatch',
  unverified: 'identity_mismatch',
  unreachable: 'no_reply',
  invalid_reply: 'no_reply',
  rejected: 'rejected',
  unsupported: 'rejected',
  out_of_range: 'rejected',
  invalid_pool: 'rejected',
  miner_deleted: null,
  miner_edited: null,
  no_network: null,
  credential_unavailable: null,
  too_soon: null,
  vetoed: null,
  internal: null,
};

function countRun(state: RecoveryState, now: number): RecoveryState {
  const { run } = state;
  if (!run || run.isCounted) return state;
  return {
    ...state,
    run: { ...run, isCounted: true },
    runStartTimes: [...state.runStartTimes, now],
    lastOverheatRunAt: run.reason === 'overheat' ? now : state.lastOverheatRunAt,
  };
}

/** To be committed before the reboot call. Null vetoes the reboot. */
export function beginAttempt(
  previous: RecoveryState,
  input: RecoveryInput,
): RecoveryTransition | null {
  const { now, reading } = input;
  const reason = findProblem(input);
  const state = countRun(previous, now);
  if (!state.run || !reading || !reason || !isActionAllowed(previous, input)) return null;

  const { uptimeS, hashrateHs } = reading;
  const attempts = state.run.attempts + 1;
  return {
    state: {
      ...state,
      cooldown: { uptimeS },
      run: {
        ...state.run,
        state: 'waiting',
        attempts,
        nextAttemptAt: now + ATTEMPT_SPACING_MS,
        hold: null,
        stuckReading: input.status.state === 'stuck' ? { uptimeS, hashrateHs } : null,
      },
    },
    alerts: [{ kind: 'recovery', event: 'rebooting', reason, attempt: attempts }],
  };
}

/** To be committed before the write. Null vetoes the write. */
export function beginDownclock(
  state: RecoveryState,
  input: RecoveryInput,
  downclock: Downclock,
): RecoveryTransition | null {
  if (findProblem(input) !== 'overheat' || !isActionAllowed(state, input)) return null;
  return { state: storeOriginalTuning(countRun(state, input.now), downclock), alerts: [] };
}

/** Counts the run, so that it does not try the downclock again. */
export function failDownclock(
  state: RecoveryState,
  cause: FailureCause,
  now: number,
): RecoveryTransition {
  return {
    state: countRun(state, now),
    alerts: [{ kind: 'recovery', event: 'action_failed', action: 'downclock', cause }],
  };
}

/** Gives up with one alert: at once on a refusal, and at the third missing reply. */
export function failReboot(
  state: RecoveryState,
  cause: FailureCause,
  input: Pick<RecoveryInput, 'now' | 'reading'>,
): RecoveryTransition {
  const { run } = state;
  if (!isRunActive(run)) return { state, alerts: [] };
  const noReplyCount = run.noReplyCount + 1;
  if (cause === 'no_reply' && noReplyCount < MAX_ATTEMPT_COUNT) {
    const cooldown = state.cooldown ?? { uptimeS: input.reading?.uptimeS ?? null };
    return { state: { ...state, cooldown, run: { ...run, noReplyCount } }, alerts: [] };
  }
  const ending = { hold: null, nextAttemptAt: null, endedAt: input.now, failureCause: cause };
  return {
    state: { ...state, run: { ...run, ...ending, state: 'gave_up' } },
    alerts: [{ kind: 'recovery', event: 'action_failed', action: 'reboot', cause }],
  };
}

/** The user's reset after `gave_up`. The cooldown and the daily limit stay in force. */
export function resetAbandonedRun(state: RecoveryState): RecoveryState {
  return state.run?.state === 'gave_up' ? { ...state, run: null } : state;
}
