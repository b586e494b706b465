import type { PoolAddress } from './minerSettings';

export const STRATUM_SCHEME = 'stratum+tcp://';

const POOL_URL_PATTERN = /^(?:([a-z][a-z0-9+]*):\/\/)?(?:[^@/]*@)?([^\s:/#@]+)(?::(\d{1,5}))?/i;

export interface PoolUrlParts {
  /** In lower case, without `://`. */
  scheme: string | null;
  host: string;
  port: number | null;
}

/** Splits a device's pool URL, and drops any user information, path and fragment. */
export function splitPoolUrl(url: string): PoolUrlParts | null {
  const [, scheme, host, port] = POOL_URL_PATTERN.exec(url.trim()) ?? [];
  if (!host || url.trim().endsWith('://')) return null;
  return { scheme: scheme?.toLowerCase() ?? null, host, port: port ? Number(port) : null };
}

export function formatPoolUrl({ host, port }: { host: string; port: number }): string {
  return `${STRATUM_SCHEME}${host}:${port}`;
}

/** Returns `scheme://host:port` from a host or URL, with `separatePort` if the text has no port. */
export function normalizePoolUrl(
  hostOrUrl: string | null,
  separatePort: number | null = null,
): string | null {
  const parts = hostOrUrl === null ? null : splitPoolUrl(hostOrUrl);
  if (!parts) return null;
  const port = parts.port ?? separatePort;
  const scheme = parts.scheme ? `${parts.scheme}://` : STRATUM_SCHEME;
  return `${scheme}${parts.host}${port ? `:${port}` : ''}`;
}

/** Null without a host, or when neither the text nor `separatePort` has a port. */
export function parsePoolAddress(
  hostOrUrl: string | null | undefined,
  worker: string | null | undefined,
  separatePort: number | null = null,
): PoolAddress | null {
  const parts = splitPoolUrl(hostOrUrl ?? '');
  const port = parts?.port ?? separatePort;
  return parts && port ? { host: parts.host, port, worker: worker ?? '' } : null;
}

export function hasSameEndpoint(
  pool: PoolAddress,
  other: Pick<PoolUrlParts, 'host' | 'port'> | null,
): boolean {
  return other?.port === pool.port && other.host.toLowerCase() === pool.host.toLowerCase();
}

/**
 * The URL to write for `pool`. An unchanged host and port keep `storedUrl`, whose scheme, path and
 * fragment can select TLS, a Stratum V2 key or `#xnsub`.
 */
export function resolvePoolUrl(pool: PoolAddress, storedUrl: string | null | undefined): string {
  return storedUrl && hasSameEndpoint(pool, splitPoolUrl(storedUrl))
    ? storedUrl
    : formatPoolUrl(pool);
}

export function isSoloPool(poolUrl: string | null): boolean {
  return /solo/i.test(splitPoolUrl(poolUrl ?? '')?.host ?? '');
}
