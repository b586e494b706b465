import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../../db/database';
import { statusTable } from '../../db/statusRepository';
import { isDeviceReplaced } from '../../domain/deviceMatch';
import { applyReportedFields, hasResumedHashing } from '../../domain/reportedFields';
import type { Miner } from '../../domain/miner';
import { createNextVersion } from '../../domain/records';
import { logError } from '../../utils/runDetached';
import type { DeviceReply } from '../minerGateway';
import type { MinerService } from '../minerService';
import type { ServiceContext } from '../serviceContext';
import type { BatchListener, BatchWriter, PollBatch, PollOutcome } from './pollOutcome';
import type { StatusPublisher } from './statusPublisher';

interface FinishedPoll extends PollOutcome {
  reply: DeviceReply | null;
}

/** Collects finished polls, and commits them in one transaction with every registered writer. */
export function createPollCommitter(
  { database, installationId, miners }: ServiceContext & { miners: MinerService },
  publisher: StatusPublisher,
) {
  const store = createStore(() => ({ hasStorageError: false }));
  const writers: BatchWriter[] = [];
  const listeners: BatchListener[] = [];
  let finishedPolls: FinishedPoll[] = [];

  function findMinerUpdate(poll: FinishedPoll, miner: Miner): Miner | null {
    const isSameAddress = miner.host === poll.miner.host && miner.port === poll.miner.port;
    if (!poll.reply || !isSameAddress) return null;
    const { driver, port, reading } = poll.reply;
    const device = { type: driver.type, driverId: driver.id, port, reading };
    // Each installation reads these fields from the device, so they get no new syncVersion.
    const updatedMiner = applyReportedFields(miner, device);
    if (!miner.isMonitoringSuspended || !hasResumedHashing(poll.previousStatus, poll.status)) {
      return updatedMiner;
    }
    const version = createNextVersion(miner, installationId, poll.polledAt);
    return { ...(updatedMiner ?? miner), ...version, isMonitoringSuspended: false };
  }

  async function writePolls(
    transaction: Transaction,
    polls: FinishedPoll[],
    isBackground: boolean,
  ) {
    const outcomes: PollOutcome[] = [];
    const updatedMiners = new Map<string, Miner>();
    for (const poll of polls) {
      const miner = updatedMiners.get(poll.miner.id) ?? miners.getMiner(poll.miner.id);
      if (!miner || isDeviceReplaced(poll.miner, miner)) continue;
      const update = findMinerUpdate(poll, miner);
      if (update) updatedMiners.set(miner.id, update);
      const { polledAt, reading, previousStatus, status } = poll;
      outcomes.push({ miner: update ?? miner, polledAt, reading, previousStatus, status });
    }

    const updates = [...updatedMiners.values()];
    const firstSeen = updates.filter(({ id }) => miners.getMiner(id)?.model === null);
    await miners.prefillOverrides(transaction, firstSeen);
    await miners.saveMiners(transaction, updates);
    await statusTable.writeStates(
      transaction,
      new Map(outcomes.map(({ miner }) => [miner.id, publisher.getStatus(miner.id)])),
    );
    const batch = { outcomes, isBackground };
    for (const writeBatch of writers) await writeBatch(transaction, batch);
    return batch;
  }

  return {
    store,
    addBatchWriter: (writer: BatchWriter) => void writers.push(writer),
    addBatchListener: (listener: BatchListener) => void listeners.push(listener),
    addFinishedPoll: (poll: FinishedPoll) => void finishedPolls.push(poll),

    /** Null when there was nothing to commit, or the commit failed. */
    async commitPolls(isBackground: boolean): Promise<PollBatch | null> {
      publisher.flushStatuses();
      const polls = finishedPolls;
      finishedPolls = [];
      if (polls.length === 0) return null;
      try {
        const batch = await database.runTransaction((transaction) =>
          writePolls(transaction, polls, isBackground),
        );
        if (store.getState().hasStorageError) store.setState({ hasStorageError: false });
        return batch;
      } catch (error) {
        logError(error);
        store.setState({ hasStorageError: true });
        return null;
      }
    },

    async notifyListeners(batch: PollBatch | null): Promise<void> {
      if (batch) await Promise.all(listeners.map((listener) => listener(batch).catch(logError)));
    },
  };
}
