import { isStored } from '../../domain/controlResult';
import type { Miner } from '../../domain/miner';
import type { SettingsChange } from '../../domain/minerSettings';
import type { MinerReading } from '../../domain/reading';
import {
  beginAttempt,
  beginDownclock,
  failDownclock,
  failReboot,
  FAILURE_CAUSES,
} from '../../domain/recovery/actionTransitions';
import {
  calculateDownclock,
  confirmDownclock,
  isDownclockEnabled,
  isRepeatedOverheat,
} from '../../domain/recovery/downclock';
import type { RecoveryInput } from '../../domain/recovery/guards';
import { MAX_POLL_GAP_MS } from '../../domain/recovery/pollStreak';
import type {
  FailureCause,
  RecoveryState,
  RecoveryTransition,
} from '../../domain/recovery/recoveryState';
import { applyPollResult } from '../../domain/stateTransition';
import type { DeviceSnapshot } from '../control/deviceAccess';
import type { SettingsResult } from '../control/settingsWriter';
import type { PollOutcome } from '../polling/pollOutcome';
import type { RecoveryContext } from './recoveryContext';

function findDownclockFailure(result: SettingsResult): FailureCause | null {
  if (result.outcome === 'failed') return FAILURE_CAUSES[result.reason];
  const field = result.fields.freqMHz;
  return field?.outcome === 'unconfirmed' && field.cause === 'no_reply' ? 'no_reply' : 'rejected';
}

/** Performs one attempt of a run through the control service: a downclock if due, and a reboot. */
export function createAttemptRunner(context: RecoveryContext) {
  const { platform, control, rules, miners, polling, commitTransition } = context;
  const { clock } = platform;

  /** Classifies the reading of the identity check as if it were the next poll. */
  function buildFreshInput(miner: Miner, reading: MinerReading): RecoveryInput {
    const now = clock.getTimeMs();
    const previous = polling.getStatus(miner.id);
    const status = applyPollResult(
      previous,
      { kind: 'reading', reading },
      {
        ...context.getTiming(miner),
        now,
        periodId: previous.tracker.periodId ?? '',
        isBackground: false,
        offlineAfterS: rules.getThreshold(miner).offlineAfterS,
      },
    );
    return context.buildInput({ miner, polledAt: now, reading, status });
  }

  /** Stores the write before it is sent, and resolves with whether it may be sent. */
  async function authorizeWrite(
    { miner: { id }, polledAt }: PollOutcome,
    reading: MinerReading,
    begin: (state: RecoveryState, input: RecoveryInput) => RecoveryTransition | null,
  ): Promise<boolean> {
    const isCommitted = await commitTransition(id, (state, miner) => {
      // The system can suspend the app for hours in the middle of an operation.
      const isPollRecent = Math.abs(clock.getTimeMs() - polledAt) <= MAX_POLL_GAP_MS;
      return isPollRecent ? begin(state, buildFreshInput(miner, reading)) : null;
    });
    const miner = miners.getMiner(id);
    return isCommitted && miner !== undefined && context.isEnabled(miner);
  }

  async function deriveChange(
    outcome: PollOutcome,
    snapshot: DeviceSnapshot,
  ): Promise<SettingsChange | null> {
    const policy = context.getPolicy(snapshot.miner);
    const downclock = policy.undervoltEnabled && calculateDownclock(snapshot.state, policy);
    if (!downclock) return null;
    const isAuthorized = await authorizeWrite(outcome, snapshot.reading, (state, input) =>
      beginDownclock(state, input, downclock),
    );
    if (!isAuthorized) return null;
    const { toMHz, fromMv, toMv } = downclock;
    return { freqMHz: toMHz, ...(toMv < fromMv && { voltageMv: toMv }) };
  }

  async function downclockMiner(outcome: PollOutcome): Promise<void> {
    const { id } = outcome.miner;
    const result = await control.applySettings(id, (snapshot) => deriveChange(outcome, snapshot));
    if (result.outcome === 'written' && isStored(result.fields.freqMHz)) {
      await commitTransition(id, confirmDownclock);
      return;
    }
    const cause = findDownclockFailure(result);
    if (cause)
      await commitTransition(id, (state) => failDownclock(state, cause, clock.getTimeMs()));
  }

  async function rebootMiner(outcome: PollOutcome): Promise<void> {
    const { miner, reading } = outcome;
    const result = await control.rebootMiner(miner.id, {
      shouldReboot: (snapshot) => authorizeWrite(outcome, snapshot.reading, beginAttempt),
    });
    const cause = result.outcome === 'failed' ? FAILURE_CAUSES[result.reason] : null;
    if (!cause) return;
    const now = clock.getTimeMs();
    await commitTransition(miner.id, (state) => failReboot(state, cause, { now, reading }));
  }

  /** The downclock comes first, because some firmware applies a frequency only at a restart. */
  return async function runAttempt(outcome: PollOutcome): Promise<void> {
    const { miner, polledAt } = outcome;
    const isRepeated = isRepeatedOverheat(context.getState(miner.id), polledAt);
    if (isRepeated && isDownclockEnabled(miner, context.getPolicy(miner))) {
      await downclockMiner(outcome);
    }
    await rebootMiner(outcome);
  };
}
