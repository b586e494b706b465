import type { HttpReply, HttpRequest, MinerConnection } from '../driver';
import { sendWithHttpAuth } from '../httpAuth';
import { MinerError } from '../minerError';
import { INFO_REQUEST, requireInfoReply, type JsonObject } from './systemInfo';

/** The firmware ignores the user name. */
const USERNAME = 'admin';
const CHALLENGE = 'Basic realm="Requires password"';

/** The exact refusal of Bitaxe 2.16, which tells it from a router or a miner of another family. */
export function isBitaxeChallenge({ status, headers, body }: HttpReply): boolean {
  return status === 401 && headers['www-authenticate'] === CHALLENGE && body === 'Unauthorized';
}

/** Answers Bitaxe's own password challenge. Throws `invalid_reply` for that of another device. */
export function sendBitaxeRequest(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<HttpReply> {
  async function sendHttpRequest(attempt: HttpRequest): Promise<HttpReply> {
    const reply = await connection.sendHttpRequest(attempt);
    if (reply.status === 401 && 'www-authenticate' in reply.headers && !isBitaxeChallenge(reply)) {
      throw new MinerError('invalid_reply', `host=${connection.host} sent an unknown challenge`);
    }
    return reply;
  }
  return sendWithHttpAuth({ ...connection, sendHttpRequest }, request, USERNAME);
}

export async function readBitaxeInfo(connection: MinerConnection): Promise<JsonObject> {
  return requireInfoReply(connection, await sendBitaxeRequest(connection, INFO_REQUEST), 'bitaxe');
}
