import { normalizePoolUrl } from '../../domain/poolUrl';
import { getPoolFields, type PoolFields } from '../cgminer/pools';

interface ListedPool {
  url: string | null;
  user: string | null;
  /** CGMiner's wording: `Alive`, or the reason why not. */
  status: string | null;
  active?: boolean | null;
}

/** For firmware that relays its CGMiner's pool list over HTTP. `pools` is in order of priority. */
export function getPoolValues(pools: ListedPool[]): PoolFields {
  return getPoolFields(
    pools.flatMap((pool, priority) => {
      const url = normalizePoolUrl(pool.url);
      if (url === null) return [];
      return {
        poolId: null,
        url,
        worker: pool.user,
        isAlive: pool.status === null ? null : pool.status === 'Alive',
        isStratumActive: pool.active === true,
        priority,
        bestShare: null,
        chainTipHeight: null,
      };
    }),
  );
}
