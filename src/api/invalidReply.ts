import type { MinerConnection } from './driver';
import { isMinerError, MinerError } from './minerError';

export function createInvalidReplyError(connection: MinerConnection, expected: string): MinerError {
  return new MinerError('invalid_reply', `Reply from host=${connection.host} has no ${expected}`);
}

/** For a request whose failure costs only its own values. A missing reply still throws. */
export async function readOptional<Value>(read: Promise<Value>): Promise<Value | undefined> {
  try {
    return await read;
  } catch (error) {
    if (isMinerError(error, 'invalid_reply')) return undefined;
    throw error;
  }
}
