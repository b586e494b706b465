import type { Capability } from '../../../domain/miner';
import type { HttpReply, HttpRequest, MinerConnection } from '../../driver';
import { parseJson, attachJsonBody } from '../../httpJson';
import { createInvalidReplyError } from '../../invalidReply';
import { MinerError } from '../../minerError';
import { flagField, objectField, rawField, textField } from '../../replyFields';
import { isHeaderToken } from '../../tokenAuth';
import { createRejection } from '../../writeResults';

export const STATUS_PATH = '/api/v1/status';
export const KBOX_CAPABILITIES: Capability[] = ['workMode', 'fan', 'reboot'];

const envelopeSchema = objectField({ ok: flagField, error: textField, message: rawField });

/** Whether the key is missing or wrong, or the owner has switched the API off. */
export function isKeyRefusal({ status, body }: HttpReply): boolean {
  if (status !== 401 && status !== 403) return false;
  const { ok, error } = envelopeSchema.parse(parseJson(body));
  return ok === false && (error === 'unauthorized' || error === 'api_disabled');
}

async function sendWithKey(connection: MinerConnection, request: HttpRequest) {
  const apiKey = (await connection.getCredential())?.secret.trim();
  // Without a usable key the request is still sent: only a device that answers is `unauthorized`.
  const keyHeader = isHeaderToken(apiKey) ? { 'X-API-Key': apiKey } : undefined;
  const headers = { ...request.headers, ...keyHeader };
  const reply = await connection.sendHttpRequest({ ...request, headers });
  if (isKeyRefusal(reply)) {
    const message = `host=${connection.host} refused the API key with status=${reply.status}`;
    throw new MinerError('unauthorized', message);
  }
  const json = parseJson(reply.body);
  return { json, envelope: envelopeSchema.parse(json), apiKey };
}

export async function readEndpoint(connection: MinerConnection, path: string): Promise<unknown> {
  const { json, envelope } = await sendWithKey(connection, { path });
  if (!envelope.ok) throw createInvalidReplyError(connection, 'ok=true');
  return json;
}

export async function postCommand(
  connection: MinerConnection,
  path: string,
  body: object,
): Promise<void> {
  const request = attachJsonBody({ method: 'POST', path }, body);
  const { envelope, apiKey } = await sendWithKey(connection, request);
  if (envelope.ok === null) throw createInvalidReplyError(connection, 'ok flag');
  if (!envelope.ok) {
    throw createRejection(connection.host, envelope.message ?? envelope.error, [apiKey]);
  }
}
