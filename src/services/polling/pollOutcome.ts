import type { Transaction } from '../../db/database';
import type { Miner } from '../../domain/miner';
import type { MinerReading } from '../../domain/reading';
import type { MinerStatus } from '../../domain/status';

/** One finished poll of one miner. */
export interface PollOutcome {
  miner: Miner;
  polledAt: number;
  /** Null when this poll brought no reading; `status.reading` is then an older one. */
  reading: MinerReading | null;
  previousStatus: MinerStatus;
  status: MinerStatus;
}

/** The outcomes of one commit, oldest first. A miner can appear more than once. */
export interface PollBatch {
  outcomes: PollOutcome[];
  isBackground: boolean;
}

/**
 * Writes inside the cycle's transaction, with a fixed number of statements for any fleet size.
 * In-memory state changes only in `transaction.afterCommit`.
 */
export type BatchWriter = (transaction: Transaction, batch: PollBatch) => Promise<void>;

/** Acts on a committed batch. The next cycle does not wait for it. */
export type BatchListener = (batch: PollBatch) => Promise<void>;
