import type { SimulatedMiner } from '../../../simulatedMiner';
import { replyWithJson } from '../../../simulatorProfile';
import type { Routes } from '../routing';

export const SCRYPT = 'scrypt(LTC)';
export const FACTORY_PASSWORD = '123456789';
export const EMPTY_SUCCESS = { status: 200, body: '' };

/** One entry of the web API's `devs` reply. */
export function buildWebBoard(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  return {
    hashrate: metrics.hashrateHs / 1e6,
    av_hashrate: miner.hardware.nominalHashrateHs / 1e6,
    temp: `${metrics.tempC.toFixed(1)} °C`,
    fanspeed: `${metrics.fanRpm} rpm / ${metrics.fanRpm - 60} rpm`,
    time: Math.floor(metrics.uptimeS / 60),
    accepted: metrics.sharesAccepted,
    rejected: metrics.sharesRejected,
  };
}

export function listWebPools({ settings }: SimulatedMiner) {
  return settings.pools.map(({ url, worker, password }, index) => ({
    url,
    user: worker,
    pass: password,
    legal: true,
    active: index === settings.activePoolIndex,
    dragid: index,
    'pool-priority': index,
  }));
}

export function createCommonRoutes(miner: SimulatedMiner): Routes {
  const { model } = miner.hardware;
  return {
    'GET /mcb/status': () => replyWithJson({ model, mcbversion: 'MCB_V5_6', firmware: '2.2.3' }),
    'PUT /mcb/restart': () => {
      miner.reboot();
      return EMPTY_SUCCESS;
    },
  };
}
