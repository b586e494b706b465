import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../db/database';
import type { defineMinerStateTable } from '../db/jsonRows';
import { listReplacedIds, onMinerIdRemoved } from '../store/fleetStore';
import { runDetached } from '../utils/runDetached';
import type { CoreServices } from './createCoreServices';

/** The committed content of a table with one state per miner. */
export async function createMinerStateCache<State>(
  { database, miners }: CoreServices,
  table: ReturnType<typeof defineMinerStateTable<State>>,
) {
  const initialStates = await table.readStates(database);
  const store = createStore<{ states: ReadonlyMap<string, State> }>(() => ({
    states: initialStates,
  }));
  let isStale = false;

  /** Reloads first if needed, since `transaction` may have been queued before the reload. */
  async function readStates(transaction: Transaction): Promise<ReadonlyMap<string, State>> {
    if (isStale) {
      store.setState({ states: await table.readStates(transaction) });
      isStale = false;
    }
    return store.getState().states;
  }

  async function writeStates(transaction: Transaction, changes: ReadonlyMap<string, State>) {
    if (changes.size === 0) return;
    await table.writeStates(transaction, changes);
    transaction.afterCommit(() => {
      const states = new Map(store.getState().states);
      changes.forEach((state, minerId) => states.set(minerId, state));
      store.setState({ states });
    });
  }

  function reloadStates(): void {
    isStale = true;
    runDetached(database.runTransaction(readStates));
  }

  onMinerIdRemoved(miners.store, reloadStates);
  miners.store.subscribe((state, previous) => {
    if (state.miners === previous.miners) return;
    if (listReplacedIds(state, previous).length > 0) reloadStates();
  });

  return { store, readStates, writeStates };
}
