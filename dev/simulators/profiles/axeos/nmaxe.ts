import type { SimulatedMiner } from '../../simulatedMiner';
import {
  replyWithJson,
  type SimulatedHardware,
  type SimulatedPool,
  type SimulatorProfile,
} from '../../simulatorProfile';
import { formatRoundedDifficulty, listLogTimes } from './flatInfo';
import {
  handleAction,
  handleRestart,
  handleSettingsWrite,
  replyWithText,
  serveRoutes,
  type JsonObject,
} from './routing';

const FREQUENCIES_MHZ = [400, 425, 475, 485, 500, 550, 575];
const VOLTAGES_MV = [1100, 1150, 1200, 1250, 1300];
const DEFAULT_TUNING = { freqMHz: 575, voltageMv: 1250 };
const SMALL_CORE_COUNT = 894;
const LOG_INTERVAL_MS = 50_000;
const LOG_DURATION_MS = 24 * 3_600_000;
const OK_REPLY = replyWithJson({ status: 'ok' });
const REFUSAL = replyWithJson({ error: 'nvs_write_failed' }, 500);

const HARDWARE: SimulatedHardware = {
  model: 'NMAxe',
  coin: 'BTC',
  nominalHashrateHs: 514e9,
  nominalPowerW: 17,
  normalTempC: 54,
  bootDurationS: 15,
  warmupDurationS: 25,
};

/** The firmware returns the password in clear text. */
function describePool(pool: SimulatedPool | undefined) {
  return { url: pool?.url ?? '', user: pool?.worker ?? '', pwd: pool?.password ?? '' };
}

function describePools({ settings: { pools, activePoolIndex } }: SimulatedMiner) {
  return {
    used: describePool(pools[activePoolIndex]),
    primary: describePool(pools[0]),
    fallback: describePool(pools[1]),
  };
}

function describeFans(miner: SimulatedMiner) {
  return [{ id: 0, speed: miner.settings.fanPct, rpm: miner.getMetrics().fanRpm }];
}

function describeOptions(values: number[], defaultValue: number, unit: string) {
  const options = values.map((value) => ({
    name: `${value} ${unit}${value === defaultValue ? ' (default)' : ''}`,
    value,
  }));
  return { options };
}

function buildVersion3Info(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  const { settings } = miner;
  return {
    power: { power: metrics.powerW, vbus: 12_000 },
    temps: { asic: metrics.tempC, vcore: metrics.tempC + 9 },
    asic: {
      count: 1,
      model: 'BM1366',
      vcoreReq: settings.voltageMv,
      freqReq: settings.freqMHz,
      smallCoreCnt: SMALL_CORE_COUNT,
    },
    miner: {
      paused: settings.isPaused,
      protection: 'none',
      hashRate: metrics.hashrateHs / 1e9,
      bestDiffEver: formatRoundedDifficulty(miner.bestShare),
      bestDiffSession: formatRoundedDifficulty(miner.sessionBestShare),
      networkDiff: formatRoundedDifficulty(miner.networkDifficulty),
      blkhits: miner.blockCount,
      sAccepted: metrics.sharesAccepted,
      sRejected: metrics.sharesRejected,
      uptimeSeconds: metrics.uptimeS,
    },
    identity: {
      fwVersion: 'v3.2.02',
      hwModel: miner.hardware.model,
      hostName: miner.hostname,
      mac: miner.macAddress,
      rssi: -61,
    },
    stratum: describePools(miner).used,
    fans: describeFans(miner),
  };
}

function buildVersion2Info(miner: SimulatedMiner) {
  const { power, temps, asic, miner: status } = buildVersion3Info(miner);
  return {
    power: power.power,
    asicTemp: temps.asic,
    vcoreTemp: temps.vcore,
    asic: asic.model,
    asicCount: asic.count,
    smallCoreCnt: asic.smallCoreCnt,
    vcoreReq: asic.vcoreReq,
    freqReq: asic.freqReq,
    hashRate: status.hashRate,
    bestDiffEver: status.bestDiffEver,
    bestDiffSession: status.bestDiffSession,
    sharesAccepted: status.sAccepted,
    sharesRejected: status.sRejected,
    uptimeSeconds: status.uptimeSeconds,
    fwVersion: 'v2.9.31',
    hwModel: miner.hardware.model,
    hostName: miner.hostname,
    stratum: describePools(miner),
    fans: describeFans(miner),
  };
}

function buildHistory(miner: SimulatedMiner) {
  const now = miner.clock.getTimeMs();
  return {
    timestamp: now,
    labels: ['hashRate', 'shareRate', 'asicTemp', 'Pbus', 'epoch'],
    statistics: listLogTimes(miner, LOG_INTERVAL_MS, now - LOG_DURATION_MS).map((timeMs) => {
      const { hashrateHs, tempC, powerW } = miner.getMetrics(timeMs);
      return [hashrateHs / 1e9, 0, tempC, powerW, timeMs];
    }),
  };
}

function clampToOptions(value: number, options: number[]): number {
  return Math.min(Math.max(value, Math.min(...options)), Math.max(...options));
}

function applyMiningPatch({ settings }: SimulatedMiner, body: JsonObject) {
  const { primary } = (body.stratum ?? {}) as { primary?: Partial<Record<string, string>> };
  if (primary?.url !== undefined && !/^stratum\+(tcp|ssl):\/\/.+:\d+$/.test(primary.url)) {
    return replyWithJson({ error: 'invalid pool url' }, 400);
  }
  const [pool] = settings.pools;
  if (primary && pool) {
    pool.url = primary.url ?? pool.url;
    pool.worker = primary.user ?? pool.worker;
    pool.password = primary.pwd ?? pool.password;
    settings.activePoolIndex = 0;
  }
  if (typeof body.asicFreqReq === 'number') {
    settings.freqMHz = clampToOptions(body.asicFreqReq, FREQUENCIES_MHZ);
  }
  if (typeof body.asicVcoreReq === 'number') {
    settings.voltageMv = clampToOptions(body.asicVcoreReq, VOLTAGES_MV);
  }
  return OK_REPLY;
}

function applyPreferencePatch({ settings }: SimulatedMiner, body: JsonObject) {
  const fan = ((body.fans ?? []) as JsonObject[]).find(({ id }) => id === 0);
  if (typeof fan?.auto === 'number') settings.isFanAuto = fan.auto === 1;
  if (typeof fan?.speed === 'number' && !settings.isFanAuto) settings.fanPct = fan.speed;
  return OK_REPLY;
}

const handleUnknownRoute = () => replyWithText('Not found', 404);

function createVersion3Servers(miner: SimulatedMiner) {
  const { settings } = miner;
  const routes = {
    'GET /api/system/info': () => replyWithJson(buildVersion3Info(miner)),
    'GET /api/setting/mining': () =>
      replyWithJson({
        freqReq: settings.freqMHz,
        vcoreReq: settings.voltageMv,
        stratum: describePools(miner),
        overclock: describeOptions(FREQUENCIES_MHZ, DEFAULT_TUNING.freqMHz, 'MHz'),
        vcore: describeOptions(VOLTAGES_MV, DEFAULT_TUNING.voltageMv, 'mV'),
      }),
    'GET /api/setting/preference': () =>
      replyWithJson({
        fans: describeFans(miner).map((fan) => ({ ...fan, auto: Number(settings.isFanAuto) })),
      }),
    'GET /api/dashboard/chart/history': () => replyWithJson(buildHistory(miner)),
    'PATCH /api/setting/mining': handleSettingsWrite(miner, REFUSAL, (body) =>
      applyMiningPatch(miner, body),
    ),
    'PATCH /api/setting/preference': handleSettingsWrite(miner, REFUSAL, (body) =>
      applyPreferencePatch(miner, body),
    ),
    'PATCH /api/mining/state': handleSettingsWrite(miner, REFUSAL, (body) => {
      settings.isPaused = body.paused === true;
      return OK_REPLY;
    }),
    'POST /api/swarm/find': handleAction(miner, OK_REPLY, () => {
      miner.isIdentifying = true;
    }),
    'POST /api/system/restart': handleRestart(miner),
  };
  return serveRoutes(routes, handleUnknownRoute);
}

function createVersion2Servers(miner: SimulatedMiner) {
  const routes = {
    'GET /api/system/info': () => replyWithJson(buildVersion2Info(miner)),
    'POST /api/system/restart': handleRestart(miner),
  };
  return serveRoutes(routes, handleUnknownRoute);
}

const BASE_PROFILE = { driverId: 'nmaxe', hardware: HARDWARE, settings: DEFAULT_TUNING };

export const NMAXE_PROFILES: SimulatorProfile[] = [
  { ...BASE_PROFILE, id: 'nmaxe', createServers: createVersion3Servers },
  { ...BASE_PROFILE, id: 'nmaxe-2', createServers: createVersion2Servers },
];
