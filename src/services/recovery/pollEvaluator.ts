import type { Transaction } from '../../db/database';
import { exceedsMaxTemp } from '../../domain/recovery/guards';
import { trackHashingStop } from '../../domain/recovery/hashingOutage';
import { extendStreak, type PollStreak } from '../../domain/recovery/pollStreak';
import { applyRecoveryPoll } from '../../domain/recovery/pollTransition';
import {
  INITIAL_RECOVERY_STATE,
  isIdle,
  type RecoveryState,
} from '../../domain/recovery/recoveryState';
import { onMinerIdRemoved } from '../../store/fleetStore';
import type { PollBatch, PollOutcome } from '../polling/pollOutcome';
import type { RecoveryContext } from './recoveryContext';

/** Runs the state machine on every poll, inside the poll's transaction. */
export function createPollEvaluator(context: RecoveryContext) {
  const { cache, alerts, miners, rules, busyMinerIds } = context;
  const streaks = new Map<string, PollStreak>();
  const dueOutcomes = new WeakMap<PollBatch, PollOutcome[]>();

  onMinerIdRemoved(miners.store, () => {
    for (const minerId of streaks.keys()) if (!miners.getMiner(minerId)) streaks.delete(minerId);
  });

  async function evaluateBatch(transaction: Transaction, batch: PollBatch): Promise<void> {
    const { outcomes, isBackground } = batch;
    const states = await cache.readStates(transaction);
    const changes = new Map<string, RecoveryState>();
    const newStreaks = new Map<string, PollStreak>();
    const dueByMinerId = new Map<string, PollOutcome>();
    const findState = (id: string) => changes.get(id) ?? states.get(id) ?? INITIAL_RECOVERY_STATE;
    const setState = (id: string, state: RecoveryState) => {
      if (state !== findState(id)) changes.set(id, state);
    };

    // A pass of its own, so that the outage guard sees the whole batch.
    for (const { miner, status } of outcomes) {
      setState(miner.id, trackHashingStop(findState(miner.id), status));
    }

    for (const outcome of outcomes) {
      const { miner, polledAt, reading, status, previousStatus } = outcome;
      if (busyMinerIds.has(miner.id)) continue;
      const isHot = exceedsMaxTemp({ reading, maxTempC: rules.getThreshold(miner).maxTempC });
      const streak = extendStreak(newStreaks.get(miner.id) ?? streaks.get(miner.id), {
        polledAt,
        hasReading: reading !== null,
        isHot,
      });
      newStreaks.set(miner.id, streak);
      if (!isHot && status.state !== 'stuck' && isIdle(findState(miner.id))) continue;

      const input = context.buildInput(outcome, findState);
      const previousFreqMHz = previousStatus.reading?.freqMHz ?? null;
      const poll = { ...input, streak, previousFreqMHz, isBackground };
      const result = applyRecoveryPoll(findState(miner.id), poll);
      setState(miner.id, result.state);
      for (const details of result.alerts) await alerts.recordAlert(transaction, miner, details);
      if (result.isActionDue) dueByMinerId.set(miner.id, outcome);
      else dueByMinerId.delete(miner.id);
    }

    await cache.writeStates(transaction, changes);
    transaction.afterCommit(() => {
      newStreaks.forEach((streak, minerId) => streaks.set(minerId, streak));
      dueOutcomes.set(batch, [...dueByMinerId.values()]);
    });
  }

  return {
    evaluateBatch,
    /** The polls of a committed batch that call for an attempt. */
    listDueOutcomes: (batch: PollBatch) => dueOutcomes.get(batch) ?? [],
  };
}
