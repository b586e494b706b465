import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool } from '../../simulatorProfile';
import type { JsonObject } from './routing';

const SCHEME = 'stratum+tcp://';

/** Three significant digits and a suffix, such as "4.29G". */
export function formatRoundedDifficulty(difficulty: number): string {
  const exponent = Math.min(6, Math.floor(Math.log10(Math.max(1, difficulty)) / 3));
  if (exponent === 0) return String(Math.round(difficulty));
  return `${Number((difficulty / 1000 ** exponent).toPrecision(3))}${'kMGTPE'.charAt(exponent - 1)}`;
}

export function splitPool(pool: SimulatedPool | undefined) {
  const address = pool?.url.replace(SCHEME, '') ?? ':3333';
  const colonIndex = address.lastIndexOf(':');
  return {
    stratumURL: address.slice(0, colonIndex),
    stratumPort: Number(address.slice(colonIndex + 1)),
    stratumUser: pool?.worker ?? '',
  };
}

/** Stores the host as sent, so a scheme in `stratumURL` breaks the URL as on the device. */
export function applyPoolKeys(pool: SimulatedPool | undefined, keys: JsonObject): void {
  if (!pool) return;
  const current = splitPool(pool);
  const host = typeof keys.stratumURL === 'string' ? keys.stratumURL : current.stratumURL;
  const port = typeof keys.stratumPort === 'number' ? keys.stratumPort : current.stratumPort;
  pool.url = `${SCHEME}${host}:${port}`;
  if (typeof keys.stratumUser === 'string') pool.worker = keys.stratumUser;
  if (typeof keys.stratumPassword === 'string') pool.password = keys.stratumPassword;
}

/** The keys that every firmware with the flat schema reports. */
export function buildFlatInfo(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  const { settings } = miner;
  return {
    power: metrics.powerW,
    temp: Math.round(metrics.tempC * 8) / 8,
    hashRate: metrics.hashrateHs / 1e9,
    bestDiff: formatRoundedDifficulty(miner.bestShare),
    coreVoltage: settings.voltageMv,
    coreVoltageActual: settings.voltageMv - 6,
    frequency: settings.freqMHz,
    ssid: 'home-wifi',
    wifiStatus: 'Connected!',
    sharesAccepted: metrics.sharesAccepted,
    sharesRejected: metrics.sharesRejected,
    uptimeSeconds: metrics.uptimeS,
    ...splitPool(settings.pools[0]),
    autofanspeed: Number(settings.isFanAuto),
    fanspeed: settings.fanPct,
  };
}

/** `buildFlatInfo` with the keys that Bitaxe 2.3 added and its forks inherited. */
export function buildExtendedInfo(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  const fallback = splitPool(miner.settings.pools[1]);
  return {
    ...buildFlatInfo(miner),
    vrTemp: Math.round(metrics.tempC + 7),
    bestSessionDiff: formatRoundedDifficulty(miner.sessionBestShare),
    macAddr: miner.macAddress,
    hostname: miner.hostname,
    fallbackStratumURL: fallback.stratumURL,
    fallbackStratumPort: fallback.stratumPort,
    fallbackStratumUser: fallback.stratumUser,
    fanrpm: metrics.fanRpm,
  };
}

/** Applies the flat tuning and fan keys. A value of another type is ignored. */
export function applyTuningKeys(
  miner: SimulatedMiner,
  body: JsonObject,
  fanSpeedKey: string,
): void {
  const { settings } = miner;
  const fanSpeed = body[fanSpeedKey];
  if (typeof body.frequency === 'number') settings.freqMHz = body.frequency;
  if (typeof body.coreVoltage === 'number') settings.voltageMv = body.coreVoltage;
  if (typeof body.autofanspeed === 'number') settings.isFanAuto = body.autofanspeed > 0;
  if (typeof fanSpeed === 'number') settings.fanPct = fanSpeed;
}

/** The log's sample times within a period, oldest first. The log begins at the last boot. */
export function listLogTimes(
  miner: SimulatedMiner,
  intervalMs: number,
  startAt: number,
  endAt = Infinity,
): number[] {
  const firstIndex = Math.max(1, Math.ceil((startAt - miner.bootedAt) / intervalMs));
  const lastAt = Math.min(endAt, miner.clock.getTimeMs());
  const lastIndex = Math.floor((lastAt - miner.bootedAt) / intervalMs);
  return Array.from(
    { length: Math.max(0, lastIndex - firstIndex + 1) },
    (_, index) => miner.bootedAt + (firstIndex + index) * intervalMs,
  );
}
