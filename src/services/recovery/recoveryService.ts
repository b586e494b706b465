import { createFailure, isStored } from '../../domain/controlResult';
import { resetAbandonedRun } from '../../domain/recovery/actionTransitions';
import { runDetached } from '../../utils/runDetached';
import type { SettingsResult } from '../control/settingsWriter';
import type { PollOutcome } from '../polling/pollOutcome';
import { createAttemptRunner } from './attemptRunner';
import { createPollEvaluator } from './pollEvaluator';
import { createRecheckSchedule } from './recheckSchedule';
import { createRecoveryContext, type RecoveryDependencies } from './recoveryContext';

/** Reboots and downclocks miners by the rules in `domain/recovery`. */
export async function createRecoveryService(dependencies: RecoveryDependencies) {
  const context = await createRecoveryContext(dependencies);
  const { polling, alerts, control, cache, busyMinerIds, getState, updateState } = context;
  const evaluator = createPollEvaluator(context);
  const schedule = createRecheckSchedule(context);
  const runAttempt = createAttemptRunner(context);

  async function handleDueOutcome(outcome: PollOutcome): Promise<void> {
    const { id } = outcome.miner;
    if (busyMinerIds.has(id)) return;
    busyMinerIds.add(id);
    schedule.cancelTimers(id);
    try {
      await runAttempt(outcome);
    } finally {
      busyMinerIds.delete(id);
      schedule.startCooldownTimers();
    }
    await alerts.deliverNotifications();
  }

  const discardOriginalTuning = (minerId: string) =>
    updateState(minerId, (state) => ({ ...state, tuning: null }));

  polling.addBatchWriter(evaluator.evaluateBatch);
  polling.addBatchListener(async (batch) => {
    await Promise.all(evaluator.listDueOutcomes(batch).map(handleDueOutcome));
  });

  return {
    store: cache.store,
    start: schedule.start,
    discardOriginalTuning,

    /** Lets a miner that recovery gave up on have a new run. */
    async resetRun(minerId: string): Promise<void> {
      await updateState(minerId, resetAbandonedRun);
      runDetached(polling.pollMiners([minerId]));
    },

    /** Writes the values from before the downclock, and keeps them until the device has both. */
    async restoreTuning(minerId: string, oneTimeCode?: string): Promise<SettingsResult> {
      const originalTuning = getState(minerId).tuning?.original;
      if (!originalTuning) return createFailure('vetoed');
      const options = { originalTuning, oneTimeCode };
      const result = await control.applySettings(minerId, originalTuning, options);
      if (result.outcome === 'written' && Object.values(result.fields).every(isStored)) {
        await discardOriginalTuning(minerId);
      }
      return result;
    },
  };
}
