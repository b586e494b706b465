import type { HttpRequest, MinerConnection } from '../driver';
import { parseJson } from '../httpJson';
import { isMinerError, MinerError } from '../minerError';
import { cacheSlowRead } from '../session';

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
