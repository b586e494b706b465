import type { ControlState, PoolChange, SettingsChange } from '../../domain/minerSettings';
import { hasSameEndpoint } from '../../domain/poolUrl';
import type { DriverControl, HttpRequest, MinerConnection, WriteResults } from '../driver';
import { parseObjectReply } from '../httpJson';
import { isRecord } from '../replyFields';
import { assignResult, createRejection, NEEDS_RESTART, requireSuccess } from '../writeResults';
import { readBitaxeInfo, sendBitaxeRequest } from './bitaxeAuth';
import { bitaxeInfoSchema, hasRelease, listBaseCapabilities } from './bitaxeInfo';
import {
  buildFanKeys,
  buildFlatPoolBody,
  buildFlatSettings,
  buildPoolKeys,
  buildTuningKeys,
  createPatchRequest,
} from './flatSettings';
import { findBitaxeOptions } from './modelTables';
import type { JsonObject } from './systemInfo';
import { ASIC_REQUEST, buildTunableState, parseTuningOptions, resolveTuning } from './tuning';
import { createPauseRequest, MASKED_PASSWORD, RESTART_REQUEST, writeFields } from './writes';

const AUTO_FAN_MODE = 1;
const PLAIN_TRANSPORT_KEYS = { stratumTLS: 0, stratumProtocol: 'SV1' };

/** Null when `pools[]` does not name a primary entry. */
function buildPoolBody(
  pool: PoolChange,
  infoJson: JsonObject,
  state: ControlState,
): JsonObject | null {
  // A pinned fallback pool would otherwise stay in use.
  const selectionKeys = hasRelease(infoJson, '2.11') ? { useFallbackStratum: 0 } : {};
  if (!Array.isArray(infoJson.pools)) {
    return { ...buildFlatPoolBody(pool, infoJson, state, PLAIN_TRANSPORT_KEYS), ...selectionKeys };
  }

  // 2.15 ignores the flat keys, and resets every key that the entry omits.
  const id = infoJson.primaryPoolIndex;
  if (typeof id !== 'number') return null;
  const storedEntry = infoJson.pools.filter(isRecord).find((entry) => entry.id === id);
  const poolKeys = buildPoolKeys({ ...pool, password: pool.password ?? MASKED_PASSWORD });
  const transportKeys = hasSameEndpoint(pool, state.settings.pool) ? {} : PLAIN_TRANSPORT_KEYS;
  return { pools: [{ ...storedEntry, id, ...poolKeys, ...transportKeys }], ...selectionKeys };
}

/**
 * Before 2.11, an overheat stores 50 MHz and 1000 mV and latches. Only a change of both values
 * makes it safe to release the latch.
 */
function releasesOverheatLatch(change: SettingsChange, infoJson: JsonObject, state: ControlState) {
  const { freqMHz, voltageMv } = resolveTuning(change, state);
  const isLatched = infoJson.overheat_mode === 1 && !hasRelease(infoJson, '2.11');
  return isLatched && freqMHz !== undefined && voltageMv !== undefined;
}

function findDeferredResults(infoJson: JsonObject, releasesLatch: boolean): WriteResults {
  const appliesFrequency = hasRelease(infoJson, '2.6') && infoJson.ASICModel !== 'BM1397';
  return {
    ...(!hasRelease(infoJson, '2.16') && { pool: NEEDS_RESTART }),
    ...(!appliesFrequency && assignResult(['workMode', 'freqMHz'], NEEDS_RESTART)),
    ...(!hasRelease(infoJson, '2.3') && assignResult(['voltageMv', 'fan'], NEEDS_RESTART)),
    ...(releasesLatch && assignResult(['workMode', 'freqMHz', 'voltageMv'], NEEDS_RESTART)),
  };
}

async function sendBitaxeAction(connection: MinerConnection, request: HttpRequest): Promise<void> {
  requireSuccess(connection, await sendBitaxeRequest(connection, request));
}

export const bitaxeControl: DriverControl = {
  async readControlState(connection) {
    const infoJson = await readBitaxeInfo(connection);
    const info = bitaxeInfoSchema.parse(infoJson);
    const asicJson = parseObjectReply(await sendBitaxeRequest(connection, ASIC_REQUEST));
    const options = parseTuningOptions(asicJson, findBitaxeOptions(info));
    return buildTunableState(listBaseCapabilities(infoJson), buildFlatSettings(info), options);
  },

  async writeSettings(connection, change, state) {
    const infoJson = await readBitaxeInfo(connection);
    const releasesLatch = releasesOverheatLatch(change, infoJson, state);
    return writeFields(connection, change, state, {
      deferredResults: findDeferredResults(infoJson, releasesLatch),
      sendChange(sentChange) {
        const poolBody = sentChange.pool && buildPoolBody(sentChange.pool, infoJson, state);
        if (poolBody === null) throw createRejection(connection.host, null);
        const body = {
          ...poolBody,
          ...buildTuningKeys(sentChange, state),
          ...(sentChange.fan && buildFanKeys(sentChange.fan, infoJson, AUTO_FAN_MODE)),
          ...(releasesLatch && { overheat_mode: 0 }),
        };
        return sendBitaxeRequest(connection, createPatchRequest(body));
      },
    });
  },

  reboot: (connection) => sendBitaxeAction(connection, RESTART_REQUEST),

  async identify(connection) {
    // The display message ends after 30 s. A later call to cancel it could start it again.
    await sendBitaxeAction(connection, { method: 'POST', path: '/api/system/identify' });
    return null;
  },

  setPaused: (connection, isPaused) => sendBitaxeAction(connection, createPauseRequest(isPaused)),
};
