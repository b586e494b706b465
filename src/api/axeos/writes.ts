import type { Capability } from '../../domain/miner';
import type {
  ControlState,
  PoolChange,
  SettingsChange,
  SettingsField,
} from '../../domain/minerSettings';
import type { HttpReply, HttpRequest, MinerConnection, WriteResult, WriteResults } from '../driver';
import { isSuccessStatus, parseJson } from '../httpJson';
import { isRecord } from '../replyFields';
import { ACCEPTED, assignResult, attemptWrite, createRejection } from '../writeResults';

/** For firmware that reports the running value, not the stored one. */
export const SHOWN_AFTER_RESTART: WriteResult = { outcome: 'needs_restart', isReadable: false };

export const RESTART_REQUEST: HttpRequest = { method: 'POST', path: '/api/system/restart' };

const NOT_SENT: WriteResult = { outcome: 'rejected', deviceMessage: null };
/** The firmware copies these into its Stratum JSON messages without escaping them. */
const UNSAFE_TEXT_PATTERN = /["\\\p{Cc}]/u;
/** `pools[]` reads this text as "keep the stored password". */
export const MASKED_PASSWORD = '*****';

const FIELD_CAPABILITIES: Record<SettingsField, Capability> = {
  pool: 'pool',
  workMode: 'workMode',
  freqMHz: 'frequency',
  voltageMv: 'voltage',
  fan: 'fan',
};
const SETTINGS_FIELDS = Object.keys(FIELD_CAPABILITIES) as SettingsField[];

export function createPauseRequest(isPaused: boolean): HttpRequest {
  return { method: 'POST', path: isPaused ? '/api/system/pause' : '/api/system/resume' };
}

/** Throws `rejected` with the reply's plain text, or with the `error` of its JSON. */
export function requireSuccess(
  connection: MinerConnection,
  reply: HttpReply,
  poolPassword?: string | null,
): void {
  if (isSuccessStatus(reply.status)) return;
  const json = parseJson(reply.body);
  const deviceText = isRecord(json) ? (json.error ?? json.message) : reply.body;
  throw createRejection(connection.host, deviceText, [poolPassword]);
}

export async function sendAction(connection: MinerConnection, request: HttpRequest): Promise<void> {
  requireSuccess(connection, await connection.sendHttpRequest(request));
}

function canStorePool({ host, worker, password }: PoolChange): boolean {
  return (
    password !== MASKED_PASSWORD && !UNSAFE_TEXT_PATTERN.test(host + worker + (password ?? ''))
  );
}

function canWriteField(field: SettingsField, change: SettingsChange, state: ControlState): boolean {
  if (!state.capabilities.includes(FIELD_CAPABILITIES[field])) return false;
  if (field === 'workMode') return state.workModes.some(({ id }) => id === change.workMode);
  return field !== 'pool' || (change.pool !== undefined && canStorePool(change.pool));
}

export interface SettingsWrite {
  /** Sends one request with every field of `change`. */
  sendChange(change: SettingsChange): Promise<HttpReply>;
  /** The results, after a success, of the fields that do not take effect at once. */
  deferredResults?: WriteResults;
}

/** Writes the fields that the device can store in one request, and rejects the others unsent. */
export async function writeFields(
  connection: MinerConnection,
  change: SettingsChange,
  state: ControlState,
  { sendChange, deferredResults = {} }: SettingsWrite,
): Promise<WriteResults> {
  const changedFields = SETTINGS_FIELDS.filter((field) => change[field] !== undefined);
  const sentFields = changedFields.filter((field) => canWriteField(field, change, state));
  const results = assignResult(changedFields, NOT_SENT);
  if (sentFields.length === 0) return results;

  const sentChange = Object.fromEntries(sentFields.map((field) => [field, change[field]]));
  const result = await attemptWrite(async () => {
    requireSuccess(connection, await sendChange(sentChange), change.pool?.password);
    return ACCEPTED;
  });
  for (const field of sentFields) {
    results[field] = result.outcome === 'accepted' ? (deferredResults[field] ?? result) : result;
  }
  return results;
}
