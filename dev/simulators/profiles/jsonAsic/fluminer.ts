import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type SimulatorProfile } from '../../simulatorProfile';
import { getPool } from './deviceState';
import { createRouter } from './routing';

/** Every value is a string. */
function buildSummary(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  const pool = getPool(miner.settings);
  return {
    model: miner.hardware.model,
    pool: pool.host,
    port: String(pool.port),
    poolAlive: miner.faults.isPoolDown ? '0' : '1',
    hrt: (metrics.hashrateHs / 1e9).toFixed(2),
    acc: String(metrics.sharesAccepted),
    rej: String(metrics.sharesRejected),
    temp: `${Math.round(metrics.tempC - 7)}|${Math.round(metrics.tempC)}`,
    fan: `${metrics.fanRpm - 60}|${metrics.fanRpm}`,
    power: metrics.powerW.toFixed(2),
    uptime: String(metrics.uptimeS),
  };
}

export const fluminerProfile: SimulatorProfile = {
  id: 'fluminer',
  driverId: 'fluminer',
  hardware: {
    model: 'T3',
    coin: 'BTC',
    nominalHashrateHs: 115e12,
    nominalPowerW: 1700,
    normalTempC: 54,
    bootDurationS: 45,
    warmupDurationS: 120,
  },
  createServers(miner) {
    const { model } = miner.hardware;
    const minerInfo = { model, minerVersion: 'V1.14', macAddress: miner.macAddress };
    const router = createRouter({
      'GET /api/overview': () => replyWithJson({ code: 0, data: { minerInfo } }),
      'GET /api/summary': () =>
        replyWithJson({ code: 0, data: { summary: [buildSummary(miner)] } }),
    });
    return { http: { 80: router } };
  },
};
