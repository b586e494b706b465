import type { SettingsField } from '../domain/minerSettings';
import type { WriteResult, WriteResults } from './driver';
import { isMinerError, isNoReplyError, MinerError } from './minerError';
import { parseText } from './replyFields';

export const ACCEPTED: WriteResult = { outcome: 'accepted' };
export const NEEDS_RESTART: WriteResult = { outcome: 'needs_restart', isReadable: true };

/**
 * The error for a refused write. Several devices echo a request's parameters, so `secrets` lists
 * every password that the request carried.
 */
export function createRejection(
  host: string,
  deviceText: unknown,
  secrets: (string | null | undefined)[] = [],
): MinerError {
  let text = typeof deviceText === 'string' ? deviceText : '';
  for (const secret of secrets) {
    // "x" is the conventional empty pool password; masking it would corrupt ordinary words.
    if (secret && secret !== 'x') text = text.replaceAll(secret, '•••');
  }
  const deviceMessage = text.trimStart().startsWith('<') ? null : parseText(text);
  return new MinerError('rejected', `host=${host} rejected a write`, deviceMessage);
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
