import type { SimulatorProfile } from '../../simulatorProfile';
import { createAntminerCommands } from './antminerRpc';
import { createAntminerWebHandler, type BodyFormat } from './antminerWeb';
import { createRpcHandler, denyAccess } from './envelope';

function defineAntminer(
  profile: Pick<SimulatorProfile, 'id' | 'hardware' | 'settings'>,
  unitHs: number,
  bodyFormat: BodyFormat,
): SimulatorProfile {
  return {
    ...profile,
    driverId: 'antminer',
    secret: 'root',
    createServers(miner) {
      const commands = createAntminerCommands(miner, { unitHs });
      const answerRpc = createRpcHandler(miner, 'cgminer 1.0.0', commands, denyAccess);
      // The generation with the form omits the comma between the two rows of `stats`.
      const answerWithQuirk = (payload: string) =>
        answerRpc(payload)?.replace('},{"STATS":0', '}{"STATS":0') ?? null;
      return {
        tcp: { 4028: bodyFormat === 'form' ? answerWithQuirk : answerRpc },
        http: { 80: createAntminerWebHandler(miner, bodyFormat) },
      };
    },
  };
}

/** None of these reports its power. */
export const ANTMINER_PROFILES: SimulatorProfile[] = [
  defineAntminer(
    {
      id: 'antminer',
      hardware: {
        model: 'Antminer S19',
        coin: 'BTC',
        nominalHashrateHs: 95e12,
        nominalPowerW: 3250,
        normalTempC: 74,
        bootDurationS: 60,
        warmupDurationS: 180,
      },
      settings: { workMode: 'Normal', freqMHz: 675 },
    },
    1e9,
    'json',
  ),
  defineAntminer(
    {
      id: 'antminer-s9',
      hardware: {
        model: 'Antminer S9',
        coin: 'BTC',
        nominalHashrateHs: 13.5e12,
        nominalPowerW: 1323,
        normalTempC: 78,
        bootDurationS: 60,
        warmupDurationS: 240,
      },
      settings: { freqMHz: 650 },
    },
    1e9,
    'form',
  ),
  defineAntminer(
    {
      id: 'antminer-l7',
      hardware: {
        model: 'Antminer L7',
        coin: 'LTC',
        nominalHashrateHs: 9.5e9,
        nominalPowerW: 3425,
        normalTempC: 72,
        bootDurationS: 60,
        warmupDurationS: 150,
      },
      settings: { freqMHz: 1850 },
    },
    1e6,
    'json',
  ),
  defineAntminer(
    {
      id: 'antminer-z15',
      hardware: {
        model: 'Antminer Z15',
        coin: 'ZEC',
        nominalHashrateHs: 420e3,
        nominalPowerW: 1510,
        normalTempC: 70,
        bootDurationS: 45,
        warmupDurationS: 90,
      },
      settings: { freqMHz: 800 },
    },
    1,
    'form',
  ),
];
