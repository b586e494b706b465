import { z } from 'zod';

import type { PoolAddress, PoolChange } from '../../domain/minerSettings';
import {
  parsePoolAddress,
  resolvePoolUrl,
  splitPoolUrl,
  STRATUM_SCHEME,
} from '../../domain/poolUrl';
import type { MinerConnection } from '../driver';
import { EMPTY_POOL_PASSWORD } from '../poolText';
import { readPools } from './pools';

/** A pool slot in the web configuration of Antminer stock and Vnish. */
export const poolSlotSchema = z.looseObject({
  url: z.string(),
  user: z.string(),
  pass: z.string(),
});
export type PoolSlot = z.infer<typeof poolSlotSchema>;

export async function readPrimaryPool(connection: MinerConnection): Promise<PoolAddress | null> {
  const [primaryPool] = await readPools(connection);
  return parsePoolAddress(primaryPool?.url, primaryPool?.worker);
}

/** Keeps the stored style of the URL, because some builds refuse one that has a scheme. */
export function replacePrimarySlot(slots: PoolSlot[], pool: PoolChange): PoolSlot[] {
  const [primarySlot, ...backupSlots] = slots;
  const resolvedUrl = resolvePoolUrl(pool, primarySlot?.url);
  const omitsScheme = primarySlot && splitPoolUrl(primarySlot.url)?.scheme === null;
  const url = omitsScheme ? resolvedUrl.replace(STRATUM_SCHEME, '') : resolvedUrl;
  const pass = (pool.password ?? primarySlot?.pass) || EMPTY_POOL_PASSWORD;
  return [{ ...primarySlot, url, user: pool.worker, pass }, ...backupSlots];
}
