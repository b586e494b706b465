import type {
  ControlState,
  FanSetting,
  MinerSettings,
  PoolAddress,
  PoolChange,
  SettingsChange,
} from '../../domain/minerSettings';
import { splitPoolUrl } from '../../domain/poolUrl';
import type { HttpRequest } from '../driver';
import { withJsonBody } from '../httpJson';
import type { FlatInfo } from './flatInfo';
import type { JsonObject } from './systemInfo';
import { resolveTuning } from './tuning';

// The builders leave a key undefined, which omits it from the JSON, so that the device keeps it.

export function parsePoolAddress(
  hostOrUrl: string | null,
  separatePort: number | null,
  worker: string | null,
): PoolAddress | null {
  const parts = hostOrUrl === null ? null : splitPoolUrl(hostOrUrl);
  const port = parts?.port ?? separatePort;
  return parts && port ? { host: parts.host, port, worker: worker ?? '' } : null;
}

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
    pool: parsePoolAddress(info.stratumURL, info.stratumPort, info.stratumUser),
    freqMHz: info.frequency,
    voltageMv: info.coreVoltage,
    fan: buildFanSetting(isFanAuto, info.manualFanSpeed ?? info.fanspeed),
  };
}

/** A change of only the worker or the password keeps the pool's TLS and Stratum V2 settings. */
export function isSameEndpoint(pool: PoolAddress, state: ControlState): boolean {
  const current = state.settings.pool;
  return current?.port === pool.port && current.host.toLowerCase() === pool.host.toLowerCase();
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

/** Adds those of `plainTransportKeys` that the device reports, when the endpoint changes. */
export function buildFlatPoolBody(
  pool: PoolChange,
  infoJson: JsonObject,
  state: ControlState,
  plainTransportKeys: JsonObject,
): JsonObject {
  const transportEntries = isSameEndpoint(pool, state) ? [] : Object.entries(plainTransportKeys);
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
  return withJsonBody({ method: 'PATCH', path: '/api/system' }, body);
}
