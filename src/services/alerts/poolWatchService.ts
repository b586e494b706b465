import type { Transaction } from '../../db/database';
import { defineMinerStateTable } from '../../db/jsonRows';
import type { PoolDeviation } from '../../domain/alerts/alert';
import {
  acceptDeviation,
  addExpectedPool,
  INITIAL_POOL_WATCH,
  listAcceptedWorkers,
  observePool,
  poolWatchSchema,
  removeLastExpectedPool,
  type PoolWatch,
} from '../../domain/alerts/poolWatch';
import type { PoolAddress } from '../../domain/minerSettings';
import type { CoreServices } from '../createCoreServices';
import { createMinerStateCache } from '../minerStateCache';
import type { PollOutcome } from '../polling/pollOutcome';

const poolWatchTable = defineMinerStateTable('pool_watches', poolWatchSchema);

export type PoolWatchService = Awaited<ReturnType<typeof createPoolWatchService>>;

/** The pool and worker that the user has accepted for each miner, and any deviation from them. */
export async function createPoolWatchService(core: CoreServices) {
  const { database, platform } = core;
  const cache = await createMinerStateCache(core, poolWatchTable);

  function updateWatch(minerId: string, update: (watch: PoolWatch) => PoolWatch): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const watch = (await cache.readStates(transaction)).get(minerId) ?? INITIAL_POOL_WATCH;
      await cache.writeStates(transaction, new Map([[minerId, update(watch)]]));
    });
  }

  return {
    store: cache.store,

    /** Returns the miner's deviation after each of `outcomes`. */
    async observePools(transaction: Transaction, outcomes: PollOutcome[]) {
      const watches = await cache.readStates(transaction);
      const changes = new Map<string, PoolWatch>();
      const deviations = outcomes.map(({ miner, reading, polledAt }) => {
        const previous = changes.get(miner.id) ?? watches.get(miner.id) ?? INITIAL_POOL_WATCH;
        const watch = reading ? observePool(previous, reading, polledAt) : previous;
        if (watch !== previous) changes.set(miner.id, watch);
        return watch.deviation;
      });
      await cache.writeStates(transaction, changes);
      return deviations;
    },

    /** From the first poll, the app's own writes and the user's answers. Empty when none is known. */
    getAcceptedWorkers: (minerId: string): string[] =>
      listAcceptedWorkers(cache.store.getState().states.get(minerId) ?? INITIAL_POOL_WATCH),

    /** Await this before writing `pool` to the device, so that the change raises no alert. */
    expectPoolChange: (minerId: string, pool: PoolAddress): Promise<void> =>
      updateWatch(minerId, (watch) => addExpectedPool(watch, pool, platform.clock.getTimeMs())),

    /** Withdraws the last `expectPoolChange`, after the device rejected the write. */
    cancelExpectedChange: (minerId: string): Promise<void> =>
      updateWatch(minerId, removeLastExpectedPool),

    acceptPoolChange: (minerId: string, deviation: PoolDeviation): Promise<void> =>
      updateWatch(minerId, (watch) => acceptDeviation(watch, deviation)),
  };
}
