import type { HttpRequest, MinerConnection } from '../../driver';
import { isSuccessStatus, parseJson, requestJson } from '../../httpJson';
import { createInvalidReplyError } from '../../invalidReply';
import { flagField, isRecord, objectField, rawField } from '../../replyFields';
import { createRejection } from '../../writeResults';

const writeReplySchema = objectField({ ok: flagField, message: rawField });

/** The `data` of an `{"ok":true,"data":{...}}` reply, or null for any other value. */
export function unwrapData(json: unknown): Record<string, unknown> | null {
  return isRecord(json) && json.ok === true && isRecord(json.data) ? json.data : null;
}

export async function readData(
  connection: MinerConnection,
  path: string,
): Promise<Record<string, unknown>> {
  const data = unwrapData(await requestJson(connection, { path }));
  if (!data) throw createInvalidReplyError(connection, 'ok=true with data');
  return data;
}

/** A success can have an empty body. `secrets` lists the passwords in the request. */
export async function sendWrite(
  connection: MinerConnection,
  request: HttpRequest,
  secrets: (string | null | undefined)[] = [],
): Promise<void> {
  const reply = await connection.sendHttpRequest(request);
  const { ok, message } = writeReplySchema.parse(parseJson(reply.body));
  if (!isSuccessStatus(reply.status) || ok === false) {
    throw createRejection(connection.host, message, secrets);
  }
}
