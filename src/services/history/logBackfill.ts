import { isMinerError } from '../../api/minerError';
import { findDriver } from '../../api/registry';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { logReadTable, writeLogSamples } from '../../db/historyRepository';
import type { Unsubscribe } from '../../platform/clock';
import { runDetached } from '../../utils/runDetached';
import { createSerialQueue } from '../../utils/serialQueue';
import type { CoreServices } from '../createCoreServices';
import type { PollOutcome } from '../polling/pollOutcome';

const MAX_LOG_AGE_MS = DAY_MS;
/** A shorter absence cannot have left a gap that a log sample would fill. */
const MIN_READ_INTERVAL_MS = 2 * MINUTE_MS;

/** One stay in the foreground on one network. */
interface BackfillPeriod {
  startedAt: number;
  controller: AbortController;
  queuedMinerIds: Set<string>;
}

/** Reads each miner's own log once per period, and calls `onFilled` after storing its samples. */
export function createLogBackfill(
  { platform, database, miners, connectivity, gateway, polling }: CoreServices,
  onFilled: (minerId: string) => Promise<void>,
) {
  const { clock, lifecycle } = platform;
  // One miner at a time: a log is up to 250 kB of JSON.
  const enqueue = createSerialQueue();
  let currentPeriod: BackfillPeriod | null = null;

  /** A log carries no identity, so the miner's last poll at this address must have confirmed it. */
  function isStillConfirmed({ miner: { id, host, port } }: PollOutcome): boolean {
    const miner = miners.getMiner(id);
    const { consecutiveFailures, reading } = polling.getStatus(id);
    return miner?.host === host && miner.port === port && consecutiveFailures === 0 && !!reading;
  }

  async function backfillMiner(outcome: PollOutcome, period: BackfillPeriod): Promise<void> {
    const { miner } = outcome;
    const { signal } = period.controller;
    const driver = findDriver(miner.driverId);
    if (signal.aborted || !driver?.readHistory) return;

    const lastRead = (await logReadTable.readStates(database)).get(miner.id);
    const now = clock.getTimeMs();
    const lastReadAt = lastRead && lastRead.readAt <= now ? lastRead.readAt : -Infinity;
    if (now - lastReadAt < MIN_READ_INTERVAL_MS) return;
    if (!isStillConfirmed(outcome)) {
      period.queuedMinerIds.delete(miner.id);
      return;
    }

    const connection = gateway.connectMiner(miner, driver, { priority: 'scan', signal });
    const log = await driver.readHistory(connection, Math.max(lastReadAt, now - MAX_LOG_AGE_MS));
    const samples = log.map((sample) => ({ ...sample, minerId: miner.id }));
    await database.runTransaction(async (transaction) => {
      await writeLogSamples(transaction, samples);
      await logReadTable.writeStates(transaction, new Map([[miner.id, { readAt: now }]]));
    });
    if (samples.length > 0) await onFilled(miner.id);
  }

  /** A miner that fails to send its log keeps its gap until the next period. */
  function ignoreMinerError(error: unknown): void {
    if (!isMinerError(error)) throw error;
  }

  polling.addBatchListener(({ outcomes, isBackground }) => {
    const period = currentPeriod;
    if (!period || isBackground) return Promise.resolve();
    for (const outcome of outcomes) {
      const isConfirmed = outcome.reading !== null && outcome.polledAt >= period.startedAt;
      if (!isConfirmed || period.queuedMinerIds.has(outcome.miner.id)) continue;
      period.queuedMinerIds.add(outcome.miner.id);
      runDetached(enqueue(() => backfillMiner(outcome, period)).catch(ignoreMinerError));
    }
    return Promise.resolve();
  });

  function resetPeriod(isActive: boolean): void {
    currentPeriod?.controller.abort();
    currentPeriod = isActive
      ? {
          startedAt: clock.getTimeMs(),
          controller: new AbortController(),
          queuedMinerIds: new Set(),
        }
      : null;
  }

  return {
    start(): Unsubscribe {
      resetPeriod(lifecycle.isInForeground());
      const subscriptions = [
        lifecycle.onChange(resetPeriod),
        connectivity.store.subscribe((state, previous) => {
          if (state.ipAddress !== previous.ipAddress) resetPeriod(lifecycle.isInForeground());
        }),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        resetPeriod(false);
      };
    },
  };
}
