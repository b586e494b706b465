import { replyWithJson, type SimulatorProfile } from '../../simulatorProfile';
import { buildBitaxeInfo } from './bitaxeInfo';
import { handleRestart, serveRoutes } from './routing';

export const BITAXE_PROFILES: SimulatorProfile[] = [
  {
    id: 'bitaxe',
    driverId: 'bitaxe',
    hardware: {
      model: 'Gamma',
      coin: 'BTC',
      nominalHashrateHs: 1.2e12,
      nominalPowerW: 18,
      normalTempC: 58,
      bootDurationS: 10,
      warmupDurationS: 10,
    },
    createServers: (miner) =>
      serveRoutes({
        'GET /api/system/info': () =>
          replyWithJson(
            buildBitaxeInfo({
              miner,
              minorVersion: 15,
              ghsPerMHz: miner.hardware.nominalHashrateHs / 525e9,
              poolOptions: [],
              isFallbackPinned: false,
              statisticsIntervalS: 0,
              needsPasswordToRead: false,
              board: {
                boardVersion: '601',
                ASICModel: 'BM1370',
                defaultFrequency: 525,
                frequencyOptions: [400, 490, 525, 550, 600, 625],
                defaultVoltage: 1150,
                voltageOptions: [1000, 1060, 1100, 1150, 1200, 1250],
              },
            }),
          ),
        'POST /api/system/restart': handleRestart(miner),
      }),
  },
];
