import type { SettingsField } from '../domain/minerSettings';
import type { HttpReply, MinerConnection, WriteResult, WriteResults } from './driver';
import { isSuccessStatus, parseJson } from './httpJson';
import { isMinerError, isNoReplyError, MinerError } from './minerError';
import { EMPTY_POOL_PASSWORD } from './poolText';
import { isRecord, parseText } from './replyFields';

export const ACCEPTED: WriteResult = { outcome: 'accepted' };
export const NEEDS_RESTART: WriteResult = { outcome: 'needs_restart', isReadable: true };
/** For firmware that reports the running value, not the stored one. */
export const SHOWN_AFTER_RESTART: WriteResult = { outcome: 'needs_restart', isReadable: false };
/** The result of a value that was not sent, because the firmware cannot carry it. */
export const NOT_SENT: WriteResult = { outcome: 'rejected', deviceMessage: null };

type Secrets = (string | null | undefined)[];

/**
 * The error for a refused write. Several devices echo a request's parameters, so `secrets` lists
 * every password that the request carried.
 */
export function createRejection(
  host: string,
  deviceText: unknown,
  secrets: Secrets = [],
): MinerError {
  // Masking "x" would corrupt ordinary words. The longest is first, since it can contain another.
  const maskedSecrets = secrets
    .flatMap((secret) => (secret && secret !== EMPTY_POOL_PASSWORD ? secret : []))
    .sort((first, second) => second.length - first.length);
  let text = typeof deviceText === 'string' ? deviceText : '';
  for (const secret of maskedSecrets) text = text.replaceAll(secret, '•••');
  const deviceMessage = text.trimStart().startsWith('<') ? null : parseText(text);
  return new MinerError('rejected', `host=${host} rejected a write`, deviceMessage);
}

/** Throws `rejected` unless the status is 2xx, with the reply's plain text or its JSON message. */
export function requireSuccess(
  connection: MinerConnection,
  reply: HttpReply,
  secrets: Secrets = [],
): void {
  if (isSuccessStatus(reply.status)) return;
  const json = parseJson(reply.body);
  const deviceText = isRecord(json) ? (json.error ?? json.err ?? json.message) : reply.body;
  throw createRejection(connection.host, deviceText || `HTTP ${reply.status}`, secrets);
}

/** Runs one write, and turns a refusal or a missing reply into its result. */
export async function attemptWrite(sendWrite: () => Promise<WriteResult>): Promise<WriteResult> {
  try {
    return await sendWrite();
  } catch (error) {
    if (isNoReplyError(error) || isMinerError(error, 'invalid_reply')) {
      return { outcome: 'unanswered' };
    }
    if (!isMinerError(error, 'rejected')) throw error;
    return { outcome: 'rejected', deviceMessage: error.deviceMessage };
  }
}

/** For a request that carries several fields and gets one answer. */
export function assignResult(fields: SettingsField[], result: WriteResult): WriteResults {
  return Object.fromEntries(fields.map((field) => [field, result]));
}
