import { z } from 'zod';

import { normalizePoolUrl } from '../../domain/poolUrl';
import type { MinerReading } from '../../domain/reading';
import { findMaximum } from '../../utils/numbers';
import type { MinerConnection } from '../driver';
import {
  flagField,
  nonNegativeField,
  positiveField,
  shareDifficultyField,
  textField,
} from '../replyFields';
import { getRows, readOptionalCommand, type RpcReply } from './rpc';

/** Vnish lists its fee and refund pools under these names, in place of a URL and a user. */
const DEVELOPER_FEE_PATTERN = /^(?:dev[ _-]?fee|refund)$/i;

const poolRowSchema = z.object({
  POOL: nonNegativeField,
  URL: textField,
  User: textField,
  Status: textField,
  Priority: nonNegativeField,
  'Stratum Active': flagField,
  'Best Share': shareDifficultyField,
  'Current Block Height': positiveField,
});

export interface PoolEntry {
  /** The parameter of `switchpool`. */
  poolId: number | null;
  /** `scheme://host:port`. */
  url: string;
  worker: string | null;
  /** Null when the row has no status. */
  isAlive: boolean | null;
  isStratumActive: boolean;
  priority: number;
  bestShare: number | null;
  chainTipHeight: number | null;
}

export type PoolFields = Pick<
  MinerReading,
  'poolUrl' | 'poolWorker' | 'isPoolConnected' | 'isOnFallbackPool' | 'blockHeight'
>;

/** The owner's pools in order of priority, without empty slots and developer-fee entries. */
export function parsePools(reply: RpcReply): PoolEntry[] {
  return getRows(reply, 'POOLS')
    .flatMap((rawRow, rowIndex) => {
      const row = poolRowSchema.parse(rawRow);
      const url = normalizePoolUrl(row.URL);
      const isFeePool = [row.URL, row.User].some((text) => DEVELOPER_FEE_PATTERN.test(text ?? ''));
      if (url === null || isFeePool) return [];
      return {
        poolId: row.POOL,
        url,
        worker: row.User,
        isAlive: row.Status === null ? null : row.Status === 'Alive',
        isStratumActive: row['Stratum Active'] === true,
        priority: row.Priority ?? rowIndex,
        bestShare: row['Best Share']?.value ?? null,
        chainTipHeight: row['Current Block Height'],
      };
    })
    .sort((first, second) => first.priority - second.priority);
}

export async function readPools(connection: MinerConnection): Promise<PoolEntry[]> {
  return parsePools(await readOptionalCommand(connection, 'pools'));
}

/** Several pools can be `Stratum Active` at once; the one with the lowest priority gets the work. */
function findActivePool(pools: PoolEntry[]): PoolEntry | undefined {
  return (
    pools.find((pool) => pool.isAlive && pool.isStratumActive) ?? pools.find((pool) => pool.isAlive)
  );
}

/** Names the primary pool while none is alive. */
export function getPoolFields(pools: PoolEntry[]): PoolFields {
  const activePool = findActivePool(pools);
  const pool = activePool ?? pools[0];
  const isEveryPoolDead = pools.length > 0 && pools.every(({ isAlive }) => isAlive === false);
  const chainTipHeight = activePool?.chainTipHeight ?? null;
  return {
    poolUrl: pool?.url ?? null,
    poolWorker: pool?.worker ?? null,
    isPoolConnected: activePool || isEveryPoolDead ? !isEveryPoolDead : null,
    isOnFallbackPool: pool ? pool !== pools[0] : null,
    blockHeight: chainTipHeight === null ? null : chainTipHeight + 1,
  };
}

export function findBestPoolShare(pools: PoolEntry[]): number | null {
  return findMaximum(pools.map((pool) => pool.bestShare));
}
