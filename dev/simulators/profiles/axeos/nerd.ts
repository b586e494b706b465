import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type SimulatorProfile } from '../../simulatorProfile';
import { applyPoolKeys, applyTuningKeys, buildExtendedInfo, listLogTimes } from './flatInfo';
import { createOtpGuard } from './nerdOtp';
import {
  EMPTY_REPLY,
  handleAction,
  handleRestart,
  handleSettingsWrite,
  replyWithText,
  serveRoutes,
  type JsonObject,
  type RouteHandler,
} from './routing';

const ASIC_COUNT = 4;
const LOG_INTERVAL_MS = 5000;
const HOUR_MS = 3_600_000;
const ASIC_SETTINGS = {
  ASICModel: 'BM1370',
  defaultFrequency: 600,
  frequencyOptions: [500, 515, 525, 550, 575, 590, 600],
  defaultVoltage: 1150,
  voltageOptions: [1120, 1130, 1140, 1150, 1160, 1170, 1180, 1190, 1200],
};
const ABSOLUTE_MAXIMA = { frequency: 800, coreVoltage: 1400 };

interface NerdProfileOptions {
  id: string;
  version: string;
  hasOtp?: boolean;
}

function buildHistory(miner: SimulatedMiner, query: URLSearchParams) {
  const timestampBase = Number(query.get('ts'));
  // The firmware has no wall clock: it counts back from the client's `cur`.
  const startAt = miner.clock.getTimeMs() - (Number(query.get('cur')) - timestampBase);
  const spanMs = Math.min(Number(query.get('history_span')) || HOUR_MS, 3 * HOUR_MS);
  const limit = Math.min(Number(query.get('limit')), 1000) || Infinity;
  const allTimes = listLogTimes(miner, LOG_INTERVAL_MS, startAt, startAt + spanMs);
  const times = allTimes.slice(0, limit);
  const metrics = times.map((timeMs) => miner.getMetrics(timeMs));
  return {
    hashrate_1m: metrics.map(({ hashrateHs }) => Math.trunc((hashrateHs / 1e9) * 100)),
    asicTemp: metrics.map(({ tempC }) => Math.trunc(tempC * 100)),
    timestamps: times.map((timeMs) => timeMs - startAt),
    timestampBase,
    hasMore: allTimes.length > times.length,
  };
}

function buildInfo(miner: SimulatedMiner, { version, hasOtp = false }: NerdProfileOptions) {
  const { settings, faults } = miner;
  const info = buildExtendedInfo(miner);
  return {
    ...info,
    version,
    deviceModel: miner.hardware.model,
    ASICModel: ASIC_SETTINGS.ASICModel,
    asicCount: ASIC_COUNT,
    hashRateTimestamp: info.uptimeSeconds * 1000,
    hashRate_10m: info.hashRate,
    jobInterval: 500,
    overheat_temp: 70,
    asicTemps: Array<number>(ASIC_COUNT).fill(0),
    defaultFrequency: ASIC_SETTINGS.defaultFrequency,
    bestDiff: miner.bestShare,
    bestSessionDiff: miner.sessionBestShare,
    autofanspeed: settings.isFanAuto ? 2 : 0,
    manualFanSpeed: settings.fanPct,
    pidTargetTemp: 55,
    wifiRSSI: -58,
    stratumTLS: false,
    stratumProtocol: 0,
    stratum: {
      activePoolMode: 0,
      usingFallback: settings.activePoolIndex > 0,
      pools: [{ connected: !faults.isPoolDown && !settings.isPaused }],
    },
    // 2.x reports a pause only on its dashboard route.
    shutdown: settings.isPaused && !version.startsWith('v2'),
    otp: hasOtp,
    foundBlocks: miner.blockCount,
    totalFoundBlocks: miner.blockCount,
    networkDifficulty: miner.networkDifficulty,
  };
}

/** The firmware answers 200 to everything: it ignores a fraction and clamps a large value. */
function applyPatch(miner: SimulatedMiner, body: JsonObject) {
  const keys = Object.fromEntries(
    Object.entries(body).filter(
      ([, value]) => typeof value !== 'number' || Number.isInteger(value),
    ),
  );
  for (const [key, max] of Object.entries(ABSOLUTE_MAXIMA)) {
    if (typeof keys[key] === 'number') keys[key] = Math.min(keys[key], max);
  }
  applyPoolKeys(miner.settings.pools[0], keys);
  if ('stratumURL' in keys) miner.settings.activePoolIndex = 0;
  applyTuningKeys(miner, keys, 'manualFanSpeed');
  return EMPTY_REPLY;
}

function createVersion2Routes(miner: SimulatedMiner) {
  const getMiningState = () => (miner.settings.isPaused ? 'paused' : 'running');
  const handlePause = (isPaused: boolean) =>
    handleAction(miner, replyWithJson({ ok: true }), () => {
      miner.settings.isPaused = isPaused;
    });
  return {
    'GET /api/v2/dashboard': () =>
      replyWithJson({ system: { miningState: getMiningState(), boardError: 0 } }),
    'POST /api/system/pause': handlePause(true),
    'POST /api/system/resume': handlePause(false),
  };
}

export function createNerdProfile(options: NerdProfileOptions): SimulatorProfile {
  return {
    id: options.id,
    driverId: 'nerd',
    hardware: {
      model: 'NerdQAxe++',
      coin: 'BTC',
      nominalHashrateHs: 4.8e12,
      nominalPowerW: 76,
      normalTempC: 56,
      bootDurationS: 12,
      warmupDurationS: 18,
    },
    settings: { freqMHz: 600, voltageMv: 1150 },
    createServers(miner) {
      const smallCoreCount = Math.round(
        miner.hardware.nominalHashrateHs / 1e6 / miner.settings.freqMHz / ASIC_COUNT,
      );
      const protectRoute = options.hasOtp ? createOtpGuard(miner) : (route: RouteHandler) => route;
      const isRestartProtected = /^v1\.0\.3[45]/.test(options.version);
      const refusal = replyWithText('Failed to save settings', 500);
      return serveRoutes({
        'GET /api/system/info': (_, query) =>
          replyWithJson({
            ...buildInfo(miner, options),
            smallCoreCount,
            ...(query.has('ts') && { history: buildHistory(miner, query) }),
          }),
        'GET /api/system/asic': () => replyWithJson(ASIC_SETTINGS),
        'PATCH /api/system': protectRoute(
          handleSettingsWrite(miner, refusal, (body) => applyPatch(miner, body)),
        ),
        'POST /api/system/restart': isRestartProtected
          ? protectRoute(handleRestart(miner))
          : handleRestart(miner),
        ...(options.version.startsWith('v2') && createVersion2Routes(miner)),
      });
    },
  };
}

export const NERD_PROFILES: SimulatorProfile[] = [
  { id: 'nerd', version: 'v1.0.37' },
  { id: 'nerd-otp', version: 'v1.0.37', hasOtp: true },
  { id: 'nerd-2', version: 'v2.0.1' },
].map(createNerdProfile);
