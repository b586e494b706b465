import type { HttpReply, HttpRequest, MinerConnection } from './driver';
import { MinerError } from './minerError';
import { isRecord } from './replyFields';

/** Undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Throws `unauthorized` for status 401, and `invalid_reply` for anything but 200 with JSON. */
export function parseJsonReply(connection: MinerConnection, reply: HttpReply): unknown {
  if (reply.status === 401) {
    throw new MinerError('unauthorized', `host=${connection.host} answered status=401`);
  }
  const json = reply.status === 200 ? parseJson(reply.body) : undefined;
  if (json === undefined) {
    const message = `Reply from host=${connection.host} with status=${reply.status} is not JSON`;
    throw new MinerError('invalid_reply', message);
  }
  return json;
}

export async function requestJson(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<unknown> {
  return parseJsonReply(connection, await connection.sendHttpRequest(request));
}

/** Null unless the reply is status 200 with a JSON object. */
export function parseObjectReply(reply: HttpReply): Record<string, unknown> | null {
  const json = reply.status === 200 ? parseJson(reply.body) : null;
  return isRecord(json) ? json : null;
}

/** For fingerprints and optional values, where status 401 is a missing object and no error. */
export async function probeJson(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<Record<string, unknown> | null> {
  return parseObjectReply(await connection.sendHttpRequest(request));
}

export function attachJsonBody(request: HttpRequest, body: unknown): HttpRequest {
  const headers = { ...request.headers, 'Content-Type': 'application/json' };
  return { ...request, headers, body: JSON.stringify(body) };
}
