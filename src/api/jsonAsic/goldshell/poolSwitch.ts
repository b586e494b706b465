import { z } from 'zod';

import type { PoolChange } from '../../../domain/minerSettings';
import { resolvePoolUrl } from '../../../domain/poolUrl';
import type { MinerConnection, WriteResult } from '../../driver';
import { createInvalidReplyError } from '../../invalidReply';
import { isMinerError } from '../../minerError';
import { EMPTY_POOL_PASSWORD } from '../../poolText';
import { attemptWrite, createRejection, NEEDS_RESTART } from '../../writeResults';
import { POOLS_PATH, readEndpoint, sendWrite } from './api';

const POOL_SLOT_COUNT = 3;

/** Strict and lossless, because a write sends the whole list back. */
const poolListSchema = z.array(
  z.looseObject({ url: z.string(), user: z.string(), pass: z.string() }),
);
type StoredPool = z.infer<typeof poolListSchema>[number];

/** In order of priority. */
export async function readStoredPools(connection: MinerConnection): Promise<StoredPool[]> {
  const pools = poolListSchema.safeParse(await readEndpoint(connection, POOLS_PATH)).data;
  if (!pools) throw createInvalidReplyError(connection, 'valid pools');
  return pools;
}

function findPool(pools: StoredPool[], { url, user, pass }: StoredPool): StoredPool | undefined {
  return pools.find((pool) => pool.url === url && pool.user === user && pool.pass === pass);
}

function deletePool(connection: MinerConnection, { url, user, pass, dragid }: StoredPool) {
  return sendWrite(connection, '/mcb/delpool', { url, user, pass, dragid }, [pass]);
}

/** Resolves with the new list. Throws `rejected` when the device did not store the pool. */
async function addPool(connection: MinerConnection, pool: StoredPool): Promise<StoredPool[]> {
  const { url, user, pass } = pool;
  await sendWrite(connection, '/mcb/newpool', { url, user, pass }, [pass]);
  const pools = await readStoredPools(connection);
  if (!findPool(pools, pool)) throw createRejection(connection.host, null);
  return pools;
}

function promotePool(connection: MinerConnection, pools: StoredPool[], pool: StoredPool) {
  const target = findPool(pools, pool);
  const orderedPools = [target, ...pools.filter((entry) => entry !== target)].map(
    (entry, index) => ({ ...entry, dragid: index, 'pool-priority': index, active: index === 0 }),
  );
  const passwords = pools.map(({ pass }) => pass);
  return sendWrite(connection, POOLS_PATH, orderedPools, passwords);
}

async function deletePoolIfStored(connection: MinerConnection, pool: StoredPool): Promise<void> {
  // Reordering changes every `dragid`, so the list is read again.
  const storedPool = findPool(await readStoredPools(connection), pool);
  if (storedPool) await deletePool(connection, storedPool);
}

/** Adds `pool` as the primary. If the device refuses that order, the pool is removed again. */
async function insertPrimaryPool(connection: MinerConnection, pool: StoredPool): Promise<void> {
  const pools = await addPool(connection, pool);
  try {
    await promotePool(connection, pools, pool);
  } catch (error) {
    if (isMinerError(error, 'rejected')) await deletePoolIfStored(connection, pool);
    throw error;
  }
}

/** Frees the primary's slot first, and restores it if the device refuses the new pool. */
async function replaceInFullList(
  connection: MinerConnection,
  oldPool: StoredPool,
  pool: StoredPool,
) {
  await deletePool(connection, oldPool);
  try {
    await insertPrimaryPool(connection, pool);
  } catch (error) {
    const isRefused = isMinerError(error, 'rejected');
    if (isRefused && !findPool(await readStoredPools(connection), oldPool)) {
      await promotePool(connection, await addPool(connection, oldPool), oldPool);
    }
    throw error;
  }
}

/** The firmware cannot edit a pool, so this adds, reorders and deletes. It never empties the list. */
export async function switchPool(
  connection: MinerConnection,
  change: PoolChange,
): Promise<WriteResult> {
  const pools = await readStoredPools(connection);
  const [oldPool] = pools;
  const url = resolvePoolUrl(change, oldPool?.url);
  const sameAccount = pools.find((pool) => pool.url === url && pool.user === change.worker);
  const pass = change.password ?? (sameAccount ?? oldPool)?.pass ?? EMPTY_POOL_PASSWORD;
  const pool = { url, user: change.worker, pass };

  return attemptWrite(async () => {
    if (findPool(pools, pool)) {
      await promotePool(connection, pools, pool);
    } else if (oldPool && pools.length >= POOL_SLOT_COUNT) {
      await replaceInFullList(connection, oldPool, pool);
    } else {
      await insertPrimaryPool(connection, pool);
      if (oldPool) await deletePoolIfStored(connection, oldPool);
    }
    // The session with the old pool persists until a reboot.
    return NEEDS_RESTART;
  });
}
