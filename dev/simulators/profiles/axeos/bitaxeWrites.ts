import type { SimulatedHttpReply } from '../../simulatorProfile';
import { MASKED_PASSWORD, type BitaxeDevice } from './bitaxeInfo';
import { applyPoolKeys, applyTuningKeys } from './flatInfo';
import { EMPTY_REPLY, replyWithText, type JsonObject } from './routing';

export const WRONG_INPUT_REPLY = replyWithText('Wrong API input', 400);

const MAX_TEXT_BYTES = 255;
const FLAT_POOL_KEYS = ['stratumURL', 'stratumPort', 'stratumUser', 'stratumPassword'];
const NUMBER_RANGES: Record<string, [min: number, max: number]> = {
  frequency: [1, 65_535],
  coreVoltage: [1, 65_535],
  stratumPort: [1, 65_535],
  manualFanSpeed: [0, 100],
  autofanspeed: [0, 1],
  useFallbackStratum: [0, 1],
  overheat_mode: [0, 0],
};
const DEFAULT_POOL_OPTIONS = {
  stratumProtocol: 'SV1',
  stratumTLS: 0,
  stratumSuggestedDifficulty: 0,
  stratumExtranonceSubscribe: false,
};

function hasValidNumbers(keys: JsonObject): boolean {
  return Object.entries(NUMBER_RANGES).every(([key, [min, max]]) => {
    const value = keys[key];
    return value === undefined || (typeof value === 'number' && value >= min && value <= max);
  });
}

function isValidPoolEntry(entry: JsonObject): boolean {
  const hasValidText = [entry.stratumURL, entry.stratumUser].every(
    (text) => typeof text === 'string' && text !== '' && Buffer.byteLength(text) <= MAX_TEXT_BYTES,
  );
  return typeof entry.id === 'number' && hasValidText && hasValidNumbers(entry);
}

/** 2.15 replaces the entry, so an omitted key gets its default; 2.16 merges. */
function applyPoolEntry({ miner, minorVersion, poolOptions }: BitaxeDevice, entry: JsonObject) {
  const id = Number(entry.id);
  const isMerged = minorVersion >= 16;
  const password = entry.stratumPassword ?? (isMerged ? MASKED_PASSWORD : 'x');
  const stratumPassword = password === MASKED_PASSWORD ? undefined : password;
  applyPoolKeys(miner.settings.pools[id], { ...entry, stratumPassword });
  const sentOptions = Object.entries(entry).filter(([key]) => key in DEFAULT_POOL_OPTIONS);
  const baseOptions = isMerged ? poolOptions[id] : DEFAULT_POOL_OPTIONS;
  poolOptions[id] = { ...baseOptions, ...Object.fromEntries(sentOptions) };
}

export function applyBitaxePatch(device: BitaxeDevice, body: JsonObject): SimulatedHttpReply {
  const { miner, minorVersion } = device;
  const entries =
    minorVersion >= 15 && Array.isArray(body.pools) ? (body.pools as JsonObject[]) : [];
  if (minorVersion >= 16 && FLAT_POOL_KEYS.some((key) => key in body)) {
    return replyWithText('Legacy top-level stratum fields are no longer supported', 400);
  }
  if (minorVersion >= 11 && !(hasValidNumbers(body) && entries.every(isValidPoolEntry))) {
    return WRONG_INPUT_REPLY;
  }

  // 2.15 acknowledges the flat pool keys and ignores them.
  if (minorVersion < 15) applyPoolKeys(miner.settings.pools[0], body);
  entries.forEach((entry) => applyPoolEntry(device, entry));
  if (minorVersion >= 16 && body.useFallbackStratum === 0) miner.settings.activePoolIndex = 0;
  applyTuningKeys(miner, body, minorVersion >= 11 ? 'manualFanSpeed' : 'fanspeed');
  return EMPTY_REPLY;
}
