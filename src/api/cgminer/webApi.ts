import type { z } from 'zod';

import type { Credential } from '../../domain/miner';
import type { HttpReply, HttpRequest, MinerConnection } from '../driver';
import { requireCredential } from '../httpAuth';
import { isSuccessStatus, parseJson, parseJsonReply } from '../httpJson';
import { isMinerError, isNoReplyError, MinerError } from '../minerError';
import { isRecord } from '../replyFields';
import { createSessionValue } from '../session';
import { createRejection } from '../writeResults';

/** A token goes into a header, so it must be visible ASCII. */
const TOKEN_PATTERN = /^[!-~]+$/;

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

/** Throws `rejected` unless the status is 2xx. `secrets` lists the request's passwords. */
export function assertWriteSucceeded(
  connection: MinerConnection,
  reply: HttpReply,
  secrets: (string | null | undefined)[] = [],
): void {
  if (isSuccessStatus(reply.status)) return;
  const { err, message } = parseBodyObject(reply);
  throw createRejection(connection.host, err ?? message ?? `HTTP ${reply.status}`, secrets);
}

interface TokenLogin {
  buildLoginRequest(credential: Credential): HttpRequest;
  formatAuthorization(token: string): string;
}

/** Returns a sender that logs in when needed. A request that got 401 was not executed. */
export function createTokenSender({ buildLoginRequest, formatAuthorization }: TokenLogin) {
  const sessionToken = createSessionValue<string>();

  async function requestToken(connection: MinerConnection): Promise<string> {
    const credential = await requireCredential(connection);
    const reply = await connection.sendHttpRequest(buildLoginRequest(credential));
    if (reply.status === 401 || reply.status === 403) {
      throw new MinerError('unauthorized', `host=${connection.host} refused the credential`);
    }
    assertWriteSucceeded(connection, reply, [credential.secret]);
    const { token } = parseBodyObject(reply);
    if (typeof token !== 'string' || !TOKEN_PATTERN.test(token)) {
      throw new MinerError('invalid_reply', `Login reply of host=${connection.host} has no token`);
    }
    sessionToken.set(connection, token);
    return token;
  }

  return async (connection: MinerConnection, request: HttpRequest): Promise<HttpReply> => {
    function sendWithToken(token: string): Promise<HttpReply> {
      const headers = { ...request.headers, Authorization: formatAuthorization(token) };
      return connection.sendHttpRequest({ ...request, headers });
    }

    const knownToken = sessionToken.get(connection);
    const reply = knownToken === undefined ? null : await sendWithToken(knownToken);
    return reply && reply.status !== 401 ? reply : sendWithToken(await requestToken(connection));
  };
}
