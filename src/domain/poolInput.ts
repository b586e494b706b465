import { isValidPort } from './host';
import type { PoolAddress, PoolChange } from './minerSettings';
import { splitPoolUrl, STRATUM_SCHEME } from './poolUrl';

export const MAX_POOL_TEXT_LENGTH = 200;

const HOST_PATTERN = /^[a-z0-9_](?:[a-z0-9_-]|\.(?=[a-z0-9_])){0,252}$/i;
/** `splitPoolUrl` drops user information, a path and a fragment, which input must not lose. */
const TYPED_URL_PATTERN = /^[^/]+\/\/[^\s/:@#?]+(?::\d{1,5})?\/?$/;
/** Firmware copies the worker and the password into JSON without escaping them. */
const UNSAFE_CHARACTER_PATTERN = /["\\\p{Cc}\p{Cf}]/u;

/** The four pool fields of a form, as typed. */
export interface PoolInput {
  url: string;
  port: string;
  worker: string;
  password: string;
}

export type PoolInputError =
  | 'urlScheme'
  | 'urlUnsupportedScheme'
  | 'urlInvalid'
  | 'portMissing'
  | 'portInvalid'
  | 'portConflict'
  | 'workerMissing'
  | 'workerSpaces'
  | 'unsafeCharacters'
  | 'tooLong';

type PoolInputErrors = Partial<Record<keyof PoolInput, PoolInputError>>;

function findTextError(text: string): PoolInputError | undefined {
  if (text.length > MAX_POOL_TEXT_LENGTH) return 'tooLong';
  return UNSAFE_CHARACTER_PATTERN.test(text) ? 'unsafeCharacters' : undefined;
}

function findWorkerError(worker: string): PoolInputError | undefined {
  if (worker === '') return 'workerMissing';
  return /\s/.test(worker) ? 'workerSpaces' : findTextError(worker);
}

function findUrlError(url: string): PoolInputError | undefined {
  if (!url.toLowerCase().startsWith(STRATUM_SCHEME)) {
    return /^stratum[\w+]*:\/\//i.test(url) ? 'urlUnsupportedScheme' : 'urlScheme';
  }
  const isValid = TYPED_URL_PATTERN.test(url) && HOST_PATTERN.test(splitPoolUrl(url)?.host ?? '');
  return isValid ? undefined : 'urlInvalid';
}

function findPortError(portText: string, urlPort: number | null): PoolInputError | undefined {
  if (portText === '' && urlPort === null) return 'portMissing';
  const port = portText === '' ? urlPort : /^\d+$/.test(portText) ? Number(portText) : null;
  if (port === null || !isValidPort(port)) return 'portInvalid';
  return urlPort === null || urlPort === port ? undefined : 'portConflict';
}

/** The port may be in either field. An empty password gives null. */
export function parsePoolInput(
  input: PoolInput,
): { pool: PoolChange; errors?: undefined } | { pool?: undefined; errors: PoolInputErrors } {
  const url = input.url.trim();
  const portText = input.port.trim();
  const worker = input.worker.trim();
  const password = input.password.trim();
  const parts = splitPoolUrl(url);
  const errors = {
    url: findUrlError(url),
    port: findPortError(portText, parts?.port ?? null),
    worker: findWorkerError(worker),
    password: findTextError(password),
  };
  if (!parts || Object.values(errors).some(Boolean)) return { errors };
  const port = parts.port ?? Number(portText);
  return { pool: { host: parts.host.toLowerCase(), port, worker, password: password || null } };
}

export function toPoolInput(pool: PoolAddress | null): PoolInput {
  if (!pool) return { url: '', port: '', worker: '', password: '' };
  const url = `${STRATUM_SCHEME}${pool.host}`;
  return { url, port: String(pool.port), worker: pool.worker, password: '' };
}

export function isValidPool({ host, port, worker, password }: PoolChange): boolean {
  return (
    HOST_PATTERN.test(host) &&
    isValidPort(port) &&
    !findWorkerError(worker) &&
    !findTextError(password ?? '')
  );
}

export function isSamePool(first: PoolAddress | null, second: PoolAddress): boolean {
  return (
    first?.host.toLowerCase() === second.host.toLowerCase() &&
    first.port === second.port &&
    first.worker === second.worker
  );
}

/** Splits the port off a pasted URL. Null when the URL does not end in one. */
export function separateUrlPort(typedUrl: string): Pick<PoolInput, 'url' | 'port'> | null {
  const [, url, port] = /^(.+):(\d{1,5})\/?$/.exec(typedUrl.trim()) ?? [];
  return url && port ? { url, port } : null;
}
