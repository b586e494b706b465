import { createStore } from 'zustand/vanilla';

import {
  flagBlockEvents,
  insertBlockEvents,
  readUnacknowledgedBlocks,
  type NewBlockEvent,
} from '../../db/blockRepository';
import type { Transaction } from '../../db/database';
import type { BlockEvent } from '../../domain/alerts/alert';
import { buildBlockState, type BlockStoreState } from '../../store/alertStores';
import { onMinerIdRemoved } from '../../store/fleetStore';
import { runDetached } from '../../utils/runDetached';
import type { CoreServices } from '../createCoreServices';

export type BlockService = Awaited<ReturnType<typeof createBlockService>>;

/** Found blocks, from their recording through the celebration to the acknowledgement. */
export async function createBlockService({ database, miners }: CoreServices) {
  const initialState = buildBlockState(await readUnacknowledgedBlocks(database));
  const store = createStore<BlockStoreState>(() => initialState);

  async function reloadBlocks(transaction: Transaction): Promise<void> {
    const events = await readUnacknowledgedBlocks(transaction);
    transaction.afterCommit(() => store.setState(buildBlockState(events)));
  }

  function flagBlocks(event: BlockEvent, column: Parameters<typeof flagBlockEvents>[2]) {
    return database.runTransaction(async (transaction) => {
      await flagBlockEvents(transaction, event, column);
      await reloadBlocks(transaction);
    });
  }

  onMinerIdRemoved(miners.store, () => runDetached(database.runTransaction(reloadBlocks)));

  return {
    store,
    async recordBlocks(transaction: Transaction, events: NewBlockEvent[]): Promise<void> {
      if (events.length === 0) return;
      await insertBlockEvents(transaction, events);
      await reloadBlocks(transaction);
    },
    markCelebrated: (event: BlockEvent) => flagBlocks(event, 'is_celebrated'),
    acknowledgeBlocks: (event: BlockEvent) => flagBlocks(event, 'is_acknowledged'),
  };
}
