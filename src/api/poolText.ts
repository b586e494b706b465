import type { PoolChange } from '../domain/minerSettings';

/** The conventional password for a pool that needs none. cgminer refuses an empty one. */
export const EMPTY_POOL_PASSWORD = 'x';

/** AxeOS and cgminer copy these unescaped into their Stratum JSON, and the pool then stays dead. */
const UNESCAPED_CHARACTER_PATTERN = /["\\\p{Cc}]/u;

/** `forbiddenPattern` matches what one firmware cannot carry beyond the common limits. */
export function canCarryPool(pool: PoolChange, forbiddenPattern?: RegExp): boolean {
  const text = `${pool.host}${pool.worker}${pool.password ?? ''}`;
  return !UNESCAPED_CHARACTER_PATTERN.test(text) && !forbiddenPattern?.test(text);
}
