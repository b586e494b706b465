import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../../db/database';
import { deleteSavedPool, readSavedPools, writeSavedPool } from '../../db/savedPoolRepository';
import { MAX_SAVED_POOL_COUNT, savedPoolSchema, type SavedPool } from '../../domain/savedPool';
import type { SavedPoolState } from '../../store/controlStores';
import type { ServiceContext } from '../serviceContext';

export interface SavedPoolDraft extends Omit<SavedPool, 'id' | 'hasPassword'> {
  /** Absent for a new pool. */
  id?: string;
  /** Null removes the stored password, and undefined keeps it. */
  password?: string | null;
}

/** Sent for a pool without a password, so that it never receives the previous pool's. */
const EMPTY_PASSWORD = 'x';

function getSecretKey(poolId: string): string {
  return `pool.${poolId}`;
}

export type SavedPoolService = Awaited<ReturnType<typeof createSavedPoolService>>;

export async function createSavedPoolService({ database, platform }: ServiceContext) {
  const { secrets, random } = platform;
  const storedPools = await readSavedPools(database);
  const store = createStore<SavedPoolState>(() => ({ pools: storedPools }));

  async function publishPools(transaction: Transaction): Promise<void> {
    const pools = await readSavedPools(transaction);
    transaction.afterCommit(() => store.setState({ pools }));
  }

  function savePool({ id = random.createUuid(), password, ...fields }: SavedPoolDraft) {
    return database.runTransaction(async (transaction) => {
      const { pools } = store.getState();
      const previous = pools.find((pool) => pool.id === id);
      if (!previous && pools.length >= MAX_SAVED_POOL_COUNT) {
        throw new RangeError(`poolCount=${pools.length} is at limit=${MAX_SAVED_POOL_COUNT}`);
      }
      const hasPassword = password === undefined ? (previous?.hasPassword ?? false) : !!password;
      const pool = savedPoolSchema.parse({ ...fields, id, hasPassword });
      await writeSavedPool(transaction, pool);
      await publishPools(transaction);
      // Last, so that a failure of the secure store rolls the row back.
      if (password) await secrets.writeSecret(getSecretKey(id), password);
      else if (!hasPassword) await secrets.deleteSecret(getSecretKey(id));
      return pool;
    });
  }

  function deletePool(poolId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await deleteSavedPool(transaction, poolId);
      await publishPools(transaction);
      await secrets.deleteSecret(getSecretKey(poolId));
    });
  }

  /** The password to send. Null when the secure store is locked or has lost it. */
  function readPassword(pool: SavedPool): Promise<string | null> {
    if (!pool.hasPassword) return Promise.resolve(EMPTY_PASSWORD);
    return secrets.readSecret(getSecretKey(pool.id)).catch(() => null);
  }

  return { store, savePool, deletePool, readPassword };
}
