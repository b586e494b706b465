import { z } from 'zod';

import type { PoolAddress, PoolChange } from '../../domain/minerSettings';
import { formatPoolUrl, splitPoolUrl } from '../../domain/poolUrl';
import type { MinerConnection } from '../driver';
import { readPools } from './pools';

/** cgminer refuses an empty pool password. */
export const EMPTY_POOL_PASSWORD = 'x';

/** cgminer copies these unescaped into its stratum JSON, after which the pool stays dead. */
const UNSUPPORTED_CHARACTER_PATTERN = /["\\\p{Cc}]/u;

/** A pool slot in the web configuration of Antminer stock and Vnish. */
export const poolSlotSchema = z.looseObject({
  url: z.string(),
  user: z.string(),
  pass: z.string(),
});
export type PoolSlot = z.infer<typeof poolSlotSchema>;

/** `forbiddenPattern` matches what one firmware cannot carry beyond the common limits. */
export function canCarryPool(pool: PoolChange, forbiddenPattern?: RegExp): boolean {
  const text = `${pool.host}${pool.worker}${pool.password ?? ''}`;
  return !UNSUPPORTED_CHARACTER_PATTERN.test(text) && !forbiddenPattern?.test(text);
}

export function parsePoolAddress(url?: string, worker?: string | null): PoolAddress | null {
  const parts = splitPoolUrl(url ?? '');
  return parts?.port ? { host: parts.host, port: parts.port, worker: worker ?? '' } : null;
}

export async function readPrimaryPool(connection: MinerConnection): Promise<PoolAddress | null> {
  const [primaryPool] = await readPools(connection);
  return parsePoolAddress(primaryPool?.url, primaryPool?.worker);
}

/** Keeps the stored style of the URL, because some builds refuse one that has a scheme. */
export function replacePrimarySlot(slots: PoolSlot[], pool: PoolChange): PoolSlot[] {
  const [primarySlot, ...backupSlots] = slots;
  const omitsScheme = primarySlot && splitPoolUrl(primarySlot.url)?.scheme === null;
  const url = omitsScheme ? `${pool.host}:${pool.port}` : formatPoolUrl(pool);
  const pass = (pool.password ?? primarySlot?.pass) || EMPTY_POOL_PASSWORD;
  return [{ ...primarySlot, url, user: pool.worker, pass }, ...backupSlots];
}
