import { SECOND_MS } from '../../constants/time';
import type { PoolChange } from '../../domain/minerSettings';
import { resolvePoolUrl } from '../../domain/poolUrl';
import { waitForDelay } from '../../platform/clock';
import type { MinerConnection, WriteResult } from '../driver';
import { isMinerError } from '../minerError';
import { canCarryPool, EMPTY_POOL_PASSWORD } from '../poolText';
import { ACCEPTED, createRejection, NOT_SENT } from '../writeResults';
import { readPools, type PoolEntry } from './pools';
import { sendCommand, sendWriteCommand } from './rpc';

const MAX_ALIVE_WAIT_S = 10;

type TargetPool = PoolChange & { url: string };

interface PoolSwitchOptions {
  /** Whether `addpool` reads `\,` as a literal comma. */
  escapesCommas: boolean;
  /** Whether the firmware connects to a pool that is not in use, and so can show it as alive. */
  probesIdlePools: boolean;
}

/** The firmware accepts duplicates, of which the newest has the highest id. */
async function findNewestEntry(
  connection: MinerConnection,
  pool: TargetPool,
): Promise<PoolEntry | undefined> {
  return (await readPools(connection))
    .filter(({ url, worker }) => url === pool.url && worker === pool.worker)
    .sort((first, second) => (second.poolId ?? 0) - (first.poolId ?? 0))[0];
}

async function addPool(connection: MinerConnection, pool: TargetPool): Promise<void> {
  const password = pool.password || EMPTY_POOL_PASSWORD;
  const values = [pool.url, pool.worker, password];
  const escapedValues = values.map((value) => value.replaceAll(',', '\\,'));
  const secrets = [...escapedValues.slice(-1), password];
  await sendWriteCommand(connection, 'addpool', escapedValues.join(','), secrets);
}

async function waitUntilAlive(connection: MinerConnection, pool: TargetPool): Promise<boolean> {
  for (let elapsedS = 0; elapsedS < MAX_ALIVE_WAIT_S; elapsedS += 1) {
    await waitForDelay(connection.clock, SECOND_MS);
    if ((await findNewestEntry(connection, pool))?.isAlive) return true;
  }
  return false;
}

/** Makes `pool` the primary one. The other pools stay as its backups. */
export async function switchPool(
  connection: MinerConnection,
  change: PoolChange,
  { escapesCommas, probesIdlePools }: PoolSwitchOptions,
): Promise<WriteResult> {
  if (!canCarryPool(change, escapesCommas ? undefined : /,/)) return NOT_SENT;
  const [primaryEntry] = await readPools(connection);
  const pool = { ...change, url: resolvePoolUrl(change, primaryEntry?.url) };

  // `pools` shows no password, so a new one needs a new entry, which replaces the previous one.
  const previousEntry = await findNewestEntry(connection, pool);
  const needsNewEntry = !previousEntry || pool.password !== null;
  if (needsNewEntry) await addPool(connection, pool);
  const entry = needsNewEntry ? await findNewestEntry(connection, pool) : previousEntry;
  const poolId = entry?.poolId ?? null;
  if (poolId === null || (needsNewEntry && poolId === previousEntry?.poolId)) {
    return { outcome: 'unanswered' };
  }

  try {
    // `switchpool` reports success for a dead pool too, while mining stays on the old one.
    if (probesIdlePools && !entry?.isAlive && !(await waitUntilAlive(connection, pool))) {
      throw createRejection(connection.host, `${pool.url}: Dead`);
    }
    await sendWriteCommand(connection, 'switchpool', String(poolId));
  } catch (error) {
    if (needsNewEntry && isMinerError(error, 'rejected')) {
      await sendCommand(connection, 'removepool', String(poolId));
    }
    throw error;
  }
  if (needsNewEntry && previousEntry && previousEntry.poolId !== null) {
    await sendCommand(connection, 'removepool', String(previousEntry.poolId));
  }
  return ACCEPTED;
}
