import type { HttpReply, HttpRequest, MinerConnection } from '../../driver';
import { requireCredential } from '../../httpAuth';
import { parseJsonReply, attachJsonBody } from '../../httpJson';
import { MinerError } from '../../minerError';
import { objectField, rawField } from '../../replyFields';
import { createSessionValue } from '../../session';
import { createTokenSender } from '../../tokenAuth';
import { requireSuccess } from '../../writeResults';
import { encryptPassword } from './password';

export const SETTING_PATH = '/mcb/setting';
export const POOLS_PATH = '/mcb/pools';

const loginSchema = objectField({ 'JWT Token': rawField });

/** The firmware answers a wrong password with a bare server error. */
function isLoginRefused({ status }: HttpReply): boolean {
  return status === 500 || status === 401;
}

/** The path carries the password, so it must not reach a log or an error. */
function sendLogin(connection: MinerConnection, password: string, isEncrypted: boolean) {
  const query = `username=admin&password=${encodeURIComponent(password)}&cipher=${String(isEncrypted)}`;
  const headers = { 'Cache-Control': 'no-store' };
  return connection.sendHttpRequest({ path: `/user/login?${query}`, headers });
}

/** A poll that has TCP 4028 succeeds without the password, and must not retry a wrong one. */
const refusedCiphertext = createSessionValue<string>();

async function requestToken(connection: MinerConnection): Promise<unknown> {
  const { secret: password } = await requireCredential(connection);
  const ciphertext = encryptPassword(password);
  if (refusedCiphertext.get(connection) !== ciphertext) {
    let reply = await sendLogin(connection, ciphertext, true);
    // Some firmware accepts only the plain password.
    if (isLoginRefused(reply)) reply = await sendLogin(connection, password, false);
    if (!isLoginRefused(reply))
      return loginSchema.parse(parseJsonReply(connection, reply))['JWT Token'];
    refusedCiphertext.set(connection, ciphertext);
  }
  throw new MinerError('unauthorized', `host=${connection.host} refused the password`);
}

// There is no logout on purpose: `/user/logout` invalidates the token of every client.
const { sendWithToken, hasToken } = createTokenSender({ requestToken });

/** Some firmware serves reads without a token, so the password is used only after a 401. */
export async function readEndpoint(connection: MinerConnection, path: string): Promise<unknown> {
  const openReply = hasToken(connection) ? null : await connection.sendHttpRequest({ path });
  const reply =
    openReply && openReply.status !== 401 ? openReply : await sendWithToken(connection, { path });
  return parseJsonReply(connection, reply);
}

/** Any 2xx is a success, with or without a body. `secrets` lists the passwords in `body`. */
export async function sendWrite(
  connection: MinerConnection,
  path: string,
  body?: object,
  secrets: string[] = [],
): Promise<void> {
  const request: HttpRequest = { method: 'PUT', path };
  const reply = await sendWithToken(connection, body ? attachJsonBody(request, body) : request);
  requireSuccess(connection, reply, secrets);
}
