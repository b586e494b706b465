import { z } from 'zod';

import { HOUR_MS } from '../../constants/time';
import type { PoolAddress } from '../minerSettings';
import { formatPoolUrl, splitPoolUrl } from '../poolUrl';
import type { MinerReading } from '../reading';
import { CONFIRMATION_POLL_COUNT } from '../stateTransition';
import {
  poolDeviationSchema,
  poolIdentitySchema,
  type PoolDeviation,
  type PoolIdentity,
} from './alert';

/** After a pool write, a device can use its old pool as a fallback until the new one is alive. */
const SWITCH_GRACE_MS = HOUR_MS;
const MAX_EXPECTED_POOL_COUNT = 5;

export const poolWatchSchema = z.object({
  primary: poolIdentitySchema.nullable(),
  /** The fallback pool that the miner used at the first poll, or that the user accepted. */
  fallback: poolIdentitySchema.nullable(),
  /** The primary pool before the app's last write. */
  replaced: poolIdentitySchema.nullable(),
  /** The app's own writes that no poll has shown yet, oldest first. */
  expected: z.array(poolIdentitySchema),
  /** The time of the app's last write, and then of the first poll that showed it. */
  switchedAt: z.number().nullable(),
  fallbackPollCount: z.number(),
  /** Lasts until the miner is back on its primary pool. */
  isFallbackAccepted: z.boolean(),
  /** What the user has yet to accept. */
  deviation: poolDeviationSchema.nullable(),
});
export type PoolWatch = z.infer<typeof poolWatchSchema>;

export const INITIAL_POOL_WATCH: PoolWatch = {
  primary: null,
  fallback: null,
  replaced: null,
  expected: [],
  switchedAt: null,
  fallbackPollCount: 0,
  isFallbackAccepted: false,
  deviation: null,
};

/** Firmware differs in whether it reports the scheme and the port. */
function hasSameUrl(first: PoolIdentity, second: PoolIdentity): boolean {
  if (first.url === second.url) return true;
  const firstParts = splitPoolUrl(first.url.toLowerCase());
  const secondParts = splitPoolUrl(second.url.toLowerCase());
  if (!firstParts || firstParts.host !== secondParts?.host) return false;
  return !firstParts.port || !secondParts.port || firstParts.port === secondParts.port;
}

function hasSameWorker(first: PoolIdentity, second: PoolIdentity): boolean {
  return first.worker === null || second.worker === null || first.worker === second.worker;
}

function isSamePool(acceptedPool: PoolIdentity | null, observed: PoolIdentity): boolean {
  return (
    acceptedPool !== null &&
    hasSameUrl(acceptedPool, observed) &&
    hasSameWorker(acceptedPool, observed)
  );
}

/** Keeps the identity of a deviation that continues, since a new one starts a new incident. */
function setDeviation(watch: PoolWatch, cause: PoolDeviation['cause'], to: PoolIdentity) {
  const { deviation, primary, fallback } = watch;
  if (deviation?.cause === cause && isSamePool(deviation.to, to)) return watch;
  const from = cause === 'changed' ? (primary ?? fallback) : primary;
  return { ...watch, deviation: { cause, from, to } };
}

function clearDeviation(watch: PoolWatch): PoolWatch {
  if (!watch.deviation && watch.fallbackPollCount === 0 && !watch.isFallbackAccepted) return watch;
  return { ...watch, deviation: null, fallbackPollCount: 0, isFallbackAccepted: false };
}

/** Whether the app's last write explains that the miner uses `pool` as a fallback. */
function isSwitching(watch: PoolWatch, pool: PoolIdentity, now: number): boolean {
  if (watch.switchedAt === null || now - watch.switchedAt >= SWITCH_GRACE_MS) return false;
  return isSamePool(watch.primary, pool) || isSamePool(watch.replaced, pool);
}

function observeFallback(watch: PoolWatch, pool: PoolIdentity): PoolWatch {
  if (watch.isFallbackAccepted && isSamePool(watch.fallback, pool)) return watch;
  // A fallback ends by itself, whereas a changed primary pool still needs the user's answer.
  if (watch.deviation?.cause === 'changed') return watch;
  if (watch.fallbackPollCount + 1 >= CONFIRMATION_POLL_COUNT) {
    return setDeviation(watch, 'fallback', pool);
  }
  const isFirstObservation = !watch.primary && !watch.fallback;
  const fallback = isFirstObservation ? pool : watch.fallback;
  return { ...watch, fallback, fallbackPollCount: watch.fallbackPollCount + 1 };
}

function observePrimary(watch: PoolWatch, pool: PoolIdentity): PoolWatch {
  const { primary, fallback, expected } = watch;
  if (!primary) {
    const isFirstObservation = !fallback || hasSameWorker(fallback, pool);
    if (isFirstObservation) return { ...clearDeviation(watch), primary: pool };
  } else if (isSamePool(primary, pool)) {
    const isWorkerFirstReported = primary.worker === null && pool.worker !== null;
    return clearDeviation(isWorkerFirstReported ? { ...watch, primary: pool } : watch);
  }

  // A write of several fields can be seen half applied.
  const acceptedPools = primary ? [primary, ...expected] : expected;
  const isOwnWrite =
    acceptedPools.some((acceptedPool) => hasSameUrl(acceptedPool, pool)) &&
    acceptedPools.some((acceptedPool) => hasSameWorker(acceptedPool, pool));
  return isOwnWrite ? clearDeviation(watch) : setDeviation(watch, 'changed', pool);
}

/** Returns `watch` itself when nothing changes. A poll never replaces an accepted pool. */
export function observePool(watch: PoolWatch, reading: MinerReading, now: number): PoolWatch {
  if (reading.poolUrl === null) return watch;
  const pool = { url: reading.poolUrl, worker: reading.poolWorker };
  const writeIndex = watch.expected.findLastIndex((expected) => isSamePool(expected, pool));
  const written = watch.expected[writeIndex];
  if (written) {
    const expected = watch.expected.slice(writeIndex + 1);
    const replaced = watch.primary;
    return { ...clearDeviation(watch), primary: written, replaced, expected, switchedAt: now };
  }
  // During an internet outage, firmware reports the last pool that it tried as its fallback.
  if (reading.isOnFallbackPool && reading.isPoolConnected === false) return watch;
  const mayBeFallback = reading.isOnFallbackPool !== false;
  if (mayBeFallback && isSwitching(watch, pool, now)) return clearDeviation(watch);
  return reading.isOnFallbackPool ? observeFallback(watch, pool) : observePrimary(watch, pool);
}

export function addExpectedPool(watch: PoolWatch, pool: PoolAddress, now: number): PoolWatch {
  const expected = [...watch.expected, { url: formatPoolUrl(pool), worker: pool.worker }];
  return { ...watch, expected: expected.slice(-MAX_EXPECTED_POOL_COUNT), switchedAt: now };
}

export function removeLastExpectedPool(watch: PoolWatch): PoolWatch {
  return { ...watch, expected: watch.expected.slice(0, -1) };
}

/** Accepts the `deviation` that the user saw. A newer one shows again after the next poll. */
export function acceptDeviation(watch: PoolWatch, { cause, to }: PoolDeviation): PoolWatch {
  return cause === 'fallback'
    ? { ...watch, fallback: to, isFallbackAccepted: true, deviation: null }
    : { ...watch, primary: to, replaced: null, deviation: null };
}

export function listAcceptedWorkers({
  primary,
  fallback,
  replaced,
  expected,
}: PoolWatch): string[] {
  const pools = [primary, fallback, replaced, ...expected];
  return [...new Set(pools.flatMap((pool) => pool?.worker ?? []))];
}
