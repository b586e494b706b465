import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type HttpHandler, type SimulatorProfile } from '../../simulatorProfile';
import { getPool, isPoolAlive } from './deviceState';
import { createRouter } from './routing';

const MIN_RESTART_INTERVAL_MS = 90_000;
const AUTOMATIC_FAN_PCT = 45;
const MODE_FREQUENCIES_MHZ = new Map([
  ['Low', 275],
  ['Medium', 400],
  ['High', 550],
]);

const buildRefusal = (status: number, error: string, message?: string) =>
  replyWithJson({ ok: false, error, message }, status);

function buildStatus(miner: SimulatedMiner) {
  const { settings, hardware } = miner;
  const metrics = miner.getMetrics();
  const pool = getPool(settings);
  const isStarting = metrics.uptimeS < hardware.warmupDurationS;
  const hashrateThs = isStarting ? null : metrics.hashrateHs / 1e12;
  return {
    ok: true,
    hashrate_ths: hashrateThs,
    hashrate_1m_ths: hashrateThs,
    temperature_c: isStarting ? null : metrics.tempC,
    best_share: miner.sessionBestShare,
    uptime_s: metrics.uptimeS,
    accepted: metrics.sharesAccepted,
    rejected: metrics.sharesRejected,
    hardware_errors: 412_000_000,
    dual_mining: false,
    pool: isStarting ? null : { url: pool.url, user: pool.worker },
    power_mode: settings.workMode,
    fan_percent: Math.max(AUTOMATIC_FAN_PCT, settings.isFanAuto ? 0 : settings.fanPct),
  };
}

function listPools(miner: SimulatedMiner) {
  return miner.settings.pools.map(({ url, worker }, index) => ({
    index,
    url,
    user: worker,
    status: isPoolAlive(miner, index) ? 'Alive' : 'Dead',
    active: index === miner.settings.activePoolIndex,
  }));
}

function createApiRouter(miner: SimulatedMiner): HttpHandler {
  const { settings, faults } = miner;
  let restartedAt = -Infinity;
  return createRouter({
    'GET /api/v1/status': () => replyWithJson(buildStatus(miner)),
    'GET /api/v1/pools': () => replyWithJson({ ok: true, pools: listPools(miner) }),
    'POST /api/v1/power': ({ body }) => {
      const { mode } = JSON.parse(body) as { mode: string };
      const freqMHz = MODE_FREQUENCIES_MHZ.get(mode);
      if (!freqMHz) return buildRefusal(400, 'invalid_mode');
      if (!faults.ignoresWrites) Object.assign(settings, { workMode: mode, freqMHz });
      return replyWithJson({ ok: true });
    },
    'POST /api/v1/fan': ({ body }) => {
      const { percent } = JSON.parse(body) as { percent?: number };
      const fanSettings = percent ? { isFanAuto: false, fanPct: percent } : { isFanAuto: true };
      if (!faults.ignoresWrites) Object.assign(settings, fanSettings);
      return replyWithJson({ ok: true });
    },
    'POST /api/v1/restart': () => {
      const now = miner.clock.getTimeMs();
      if (now - restartedAt < MIN_RESTART_INTERVAL_MS) {
        return buildRefusal(429, 'rate_limited', 'Wait 90 seconds between restarts');
      }
      restartedAt = now;
      miner.reboot();
      return replyWithJson({ ok: true });
    },
  });
}

export const kboxProfile: SimulatorProfile = {
  id: 'kbox',
  driverId: 'kbox',
  hardware: {
    model: 'KBox',
    coin: 'BTC',
    nominalHashrateHs: 16e12,
    nominalPowerW: 250,
    normalTempC: 66,
    // Only the mining process restarts, so HTTP stays up.
    bootDurationS: 0,
    warmupDurationS: 45,
  },
  settings: { workMode: 'Medium', freqMHz: 400, voltageMv: 280 },
  secret: '0123456789abcdef0123456789abcdef',
  createServers(miner) {
    const apiRouter = createApiRouter(miner);
    const handleRequest: HttpHandler = (request) => {
      if (!request.path.startsWith('/api/')) {
        return { status: 200, body: '<!doctype html><title>GekkoScience KBox</title>' };
      }
      if (miner.secret === null) return buildRefusal(403, 'api_disabled');
      if (request.headers['x-api-key'] !== miner.secret) return buildRefusal(401, 'unauthorized');
      if (request.method === 'POST' && miner.faults.refusesWrites) {
        return buildRefusal(409, 'busy', 'The miner is busy');
      }
      return apiRouter(request);
    };
    return { http: { 80: handleRequest } };
  },
};
