import { FIELD_CAPABILITIES } from '../../domain/changeValidation';
import type {
  ControlState,
  PoolChange,
  SettingsChange,
  SettingsField,
} from '../../domain/minerSettings';
import type { HttpReply, HttpRequest, MinerConnection, WriteResults } from '../driver';
import { writeFieldsTogether } from '../fieldWrites';
import { canCarryPool } from '../poolText';
import { ACCEPTED, requireSuccess } from '../writeResults';

export const RESTART_REQUEST: HttpRequest = { method: 'POST', path: '/api/system/restart' };

/** `pools[]` reads this text as "keep the stored password". */
export const MASKED_PASSWORD = '*****';

export function createPauseRequest(isPaused: boolean): HttpRequest {
  return { method: 'POST', path: isPaused ? '/api/system/pause' : '/api/system/resume' };
}

export async function sendAction(connection: MinerConnection, request: HttpRequest): Promise<void> {
  requireSuccess(connection, await connection.sendHttpRequest(request));
}

function canStorePool(pool: PoolChange): boolean {
  return pool.password !== MASKED_PASSWORD && canCarryPool(pool);
}

function canWriteField(field: SettingsField, change: SettingsChange, state: ControlState): boolean {
  if (!state.capabilities.includes(FIELD_CAPABILITIES[field])) return false;
  if (field === 'workMode') return state.workModes.some(({ id }) => id === change.workMode);
  return field !== 'pool' || (change.pool !== undefined && canStorePool(change.pool));
}

interface SettingsWrite {
  /** Sends one request with every field of `change`. */
  sendChange(change: SettingsChange): Promise<HttpReply>;
  deferredResults?: WriteResults;
}

/** Writes the fields that the device can store in one request, and rejects the others unsent. */
export function writeFields(
  connection: MinerConnection,
  change: SettingsChange,
  state: ControlState,
  { sendChange, deferredResults }: SettingsWrite,
): Promise<WriteResults> {
  return writeFieldsTogether(change, {
    canWriteField: (field) => canWriteField(field, change, state),
    deferredResults,
    async sendChange(sentChange) {
      requireSuccess(connection, await sendChange(sentChange), [change.pool?.password]);
      return ACCEPTED;
    },
  });
}
