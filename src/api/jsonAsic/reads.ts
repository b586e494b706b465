import { SECOND_MS } from '../../constants/time';
import type { HttpRequest, MinerConnection } from '../driver';
import { parseJson } from '../httpJson';
import { isMinerError, MinerError } from '../minerError';
import { cacheSlowRead, createSessionValue } from '../session';

/** Above the coarsest uptime step, 60 s on a Goldshell, plus the duration of a poll. */
const START_TIME_TOLERANCE_MS = 80 * SECOND_MS;

export function createInvalidReplyError(connection: MinerConnection, expected: string): MinerError {
  return new MinerError('invalid_reply', `Reply from host=${connection.host} has no ${expected}`);
}

/** Undefined unless the reply is status 200 with JSON. For fingerprints, where 401 is no match. */
export async function probeJson(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<unknown> {
  const reply = await connection.sendHttpRequest(request);
  return reply.status === 200 ? parseJson(reply.body) : undefined;
}

/** For an endpoint whose failure costs only its own values. A missing reply still throws. */
export async function readOptional<Value>(read: Promise<Value>): Promise<Value | undefined> {
  try {
    return await read;
  } catch (error) {
    if (isMinerError(error, 'invalid_reply')) return undefined;
    throw error;
  }
}

/**
 * For the pool and pause state: read once a minute while the miner hashes, and on every poll while
 * it does not, because the state then decides between stuck, paused and pool down.
 */
export function cacheWhileHashing<Value>(
  readValue: (connection: MinerConnection) => Promise<Value>,
): (connection: MinerConnection, hashrateHs: number | null) => Promise<Value> {
  const readCachedValue = cacheSlowRead(readValue);
  return (connection, hashrateHs) => (hashrateHs ? readCachedValue : readValue)(connection);
}

/**
 * For the MAC address: read once a minute, and at once when the uptime jumps, because another
 * device of the same firmware may then answer at this address.
 */
export function cacheUntilUptimeJump<Value>(
  readValue: (connection: MinerConnection) => Promise<Value>,
): (connection: MinerConnection, uptimeS: number | null) => Promise<Value> {
  const caches = createSessionValue<{ startedAt: number; readCachedValue: typeof readValue }>();
  return (connection, uptimeS) => {
    const startedAt = uptimeS === null ? 0 : connection.clock.getTimeMs() - uptimeS * SECOND_MS;
    let cache = caches.get(connection);
    if (!cache || Math.abs(cache.startedAt - startedAt) > START_TIME_TOLERANCE_MS) {
      cache = { startedAt, readCachedValue: cacheSlowRead(readValue) };
      caches.set(connection, cache);
    }
    return cache.readCachedValue(connection);
  };
}
