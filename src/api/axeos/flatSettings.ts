import type {
  ControlState,
  FanSetting,
  MinerSettings,
  PoolChange,
  SettingsChange,
} from '../../domain/minerSettings';
import { hasSameEndpoint, parsePoolAddress } from '../../domain/poolUrl';
import type { HttpRequest } from '../driver';
import { attachJsonBody } from '../httpJson';
import type { FlatInfo } from './flatInfo';
import type { JsonObject } from './systemInfo';
import { resolveTuning } from './tuning';

// The builders leave a key undefined, which omits it from the JSON, so that the device keeps it.

export function buildFanSetting(
  isAuto: boolean | null,
  speedPct: number | null,
): FanSetting | null {
  if (isAuto) return { mode: 'auto' };
  return isAuto === null || speedPct === null
    ? null
    : { mode: 'manual', speedPct: Math.round(speedPct) };
}

export function buildFlatSettings(info: FlatInfo): Omit<MinerSettings, 'workMode'> {
  const isFanAuto = info.autofanspeed === null ? null : info.autofanspeed > 0;
  return {
    pool: parsePoolAddress(info.stratumURL, info.stratumUser, info.stratumPort),
    freqMHz: info.frequency,
    voltageMv: info.coreVoltage,
    fan: buildFanSetting(isFanAuto, info.manualFanSpeed ?? info.fanspeed),
  };
}

/** `stratumURL` goes to DNS unchanged, so it carries no scheme and no port. */
export function buildPoolKeys(pool: PoolChange): JsonObject {
  return {
    stratumURL: pool.host,
    stratumPort: pool.port,
    stratumUser: pool.worker,
    stratumPassword: pool.password ?? undefined,
  };
}

/**
 * Adds those of `plainTransportKeys` that the device reports, when the endpoint changes. A change
 * of only the worker or the password keeps the pool's TLS and Stratum V2 settings.
 */
export function buildFlatPoolBody(
  pool: PoolChange,
  infoJson: JsonObject,
  state: ControlState,
  plainTransportKeys: JsonObject,
): JsonObject {
  const transportEntries = hasSameEndpoint(pool, state.settings.pool)
    ? []
    : Object.entries(plainTransportKeys);
  const reportedEntries = transportEntries.filter(([key]) => key in infoJson);
  return { ...buildPoolKeys(pool), ...Object.fromEntries(reportedEntries) };
}

export function buildTuningKeys(change: SettingsChange, state: ControlState): JsonObject {
  const { freqMHz, voltageMv } = resolveTuning(change, state);
  return { frequency: freqMHz, coreVoltage: voltageMv };
}

export function buildFanKeys(fan: FanSetting, infoJson: JsonObject, autoMode: number): JsonObject {
  if (fan.mode === 'auto') return { autofanspeed: autoMode };
  const speedKey = 'manualFanSpeed' in infoJson ? 'manualFanSpeed' : 'fanspeed';
  return { autofanspeed: 0, [speedKey]: fan.speedPct };
}

export function createPatchRequest(body: JsonObject): HttpRequest {
  return attachJsonBody({ method: 'PATCH', path: '/api/system' }, body);
}
