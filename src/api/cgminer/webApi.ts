import type { z } from 'zod';

import type { HttpReply, HttpRequest, MinerConnection } from '../driver';
import { parseJson, parseJsonReply } from '../httpJson';
import { isMinerError, isNoReplyError, MinerError } from '../minerError';
import { isRecord } from '../replyFields';
import { requireSuccess } from '../writeResults';

export function parseBodyObject(reply: HttpReply | null): Record<string, unknown> {
  const body = parseJson(reply?.body ?? '');
  return isRecord(body) ? body : {};
}

/** For a poll's unauthenticated request to port 80, whose failure costs only its values. */
export async function requestOptionalPath(
  connection: MinerConnection,
  path: string,
): Promise<HttpReply | null> {
  try {
    return await connection.sendHttpRequest({ path });
  } catch (error) {
    if (isNoReplyError(error) || isMinerError(error, 'invalid_reply')) return null;
    throw error;
  }
}

/** Strict, because a write sends the configuration back: a misread one would erase settings. */
export function parseConfiguration<Value>(
  connection: MinerConnection,
  reply: HttpReply,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(parseJsonReply(connection, reply));
  if (result.success) return result.data;
  throw new MinerError('invalid_reply', `Configuration of host=${connection.host} is malformed`);
}

/** Resolves with the `token` of the reply. `request` carries `password`. */
export async function sendLoginRequest(
  connection: MinerConnection,
  request: HttpRequest,
  password: string,
): Promise<unknown> {
  const reply = await connection.sendHttpRequest(request);
  if (reply.status === 401 || reply.status === 403) {
    throw new MinerError('unauthorized', `host=${connection.host} refused the credential`);
  }
  requireSuccess(connection, reply, [password]);
  return parseBodyObject(reply).token;
}
