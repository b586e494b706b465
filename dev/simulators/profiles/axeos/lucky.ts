import { replyWithJson, type SimulatorProfile } from '../../simulatorProfile';
import { buildFlatInfo } from './flatInfo';
import { serveRoutes } from './routing';

export const LUCKY_PROFILE: SimulatorProfile = {
  id: 'lucky',
  driverId: 'lucky',
  hardware: {
    model: 'Lucky Miner LV07',
    coin: 'BTC',
    nominalHashrateHs: 1e12,
    nominalPowerW: 27,
    normalTempC: 61,
    bootDurationS: 12,
    warmupDurationS: 15,
  },
  settings: { freqMHz: 550, voltageMv: 1200 },
  createServers: (miner) =>
    serveRoutes({
      'GET /api/system/info': () =>
        replyWithJson({
          ...buildFlatInfo(miner),
          minerModel: miner.hardware.model.replace('Lucky Miner ', ''),
          version: '1.1.0',
          ASICModel: 'BM1366',
          // The same number as a Bitaxe Hex.
          boardVersion: '302',
          fanSpeed: miner.getMetrics().fanRpm,
          stratumPassword: miner.settings.pools[0]?.password,
        }),
    }),
};
