import type { HttpReply, HttpRequest, MinerConnection } from './driver';
import { createInvalidReplyError } from './invalidReply';
import { createSessionValue } from './session';

interface TokenLogin {
  /** Resolves with the reply's token field. Throws `unauthorized` for a missing or wrong password. */
  requestToken(connection: MinerConnection): Promise<unknown>;
  /** What precedes the token in the Authorization header. Defaults to "Bearer ". */
  tokenPrefix?: string;
  /** Defaults to status 401. */
  isTokenRefused?(reply: HttpReply): boolean;
}

/** Whether `value` is non-empty and has only visible ASCII characters. */
export function isHeaderToken(value: unknown): value is string {
  return typeof value === 'string' && /^[!-~]+$/.test(value);
}

/** Logs in on first use, and keeps the token for the session. */
export function createTokenSender({
  requestToken,
  tokenPrefix = 'Bearer ',
  isTokenRefused = ({ status }) => status === 401,
}: TokenLogin) {
  const tokens = createSessionValue<string>();

  function sendToken(connection: MinerConnection, request: HttpRequest, token: string) {
    const headers = { ...request.headers, Authorization: `${tokenPrefix}${token}` };
    return connection.sendHttpRequest({ ...request, headers });
  }

  /** A request with a refused token was not executed, so repeating it does not repeat a write. */
  async function sendWithToken(
    connection: MinerConnection,
    request: HttpRequest,
  ): Promise<HttpReply> {
    const cachedToken = tokens.get(connection);
    if (cachedToken) {
      const reply = await sendToken(connection, request, cachedToken);
      if (!isTokenRefused(reply)) return reply;
      tokens.clear(connection);
    }

    const token = await requestToken(connection);
    if (!isHeaderToken(token)) throw createInvalidReplyError(connection, 'login token');
    const reply = await sendToken(connection, request, token);
    // The password was accepted, so this is not `unauthorized`.
    if (isTokenRefused(reply)) throw createInvalidReplyError(connection, 'result for a new token');
    tokens.set(connection, token);
    return reply;
  }

  return {
    sendWithToken,
    hasToken: (connection: MinerConnection) => tokens.get(connection) !== undefined,
  };
}
