import type { SimulatedMiner } from '../../../simulatedMiner';
import { replyWithJson, type SimulatorProfile } from '../../../simulatorProfile';
import { createRouter } from '../routing';
import {
  buildWebBoard,
  createCommonRoutes,
  EMPTY_SUCCESS,
  FACTORY_PASSWORD,
  listWebPools,
  SCRYPT,
} from './common';
import { requireLogin } from './login';

const ALEO = 'zkSNARK(ALEO)';
const ALEO_POOL = { url: 'stratum+tcp://aleo.example:4400', user: 'aleo1example', active: true };
const STANDARD = { id: 'Standard', level: 2, freqMHz: 500 };
const HIGH = { id: 'High', level: 0, freqMHz: 600 };

/** The Scrypt card is the second one, and each card draws half of the power. */
function listCardGroups(miner: SimulatedMiner) {
  const { tempC, powerW } = miner.getMetrics();
  const card = {
    ...buildWebBoard(miner),
    temp: `${(tempC - 6).toFixed(1)} °C / ${tempC.toFixed(1)} °C`,
    power: powerW / 2,
  };
  return [
    { name: ALEO, infos: [{ ...card, id: 0, hashrate: card.hashrate > 0 ? 5.5 : 0 }] },
    { name: SCRYPT, infos: [{ ...card, id: 1 }] },
  ];
}

function buildSetting({ settings, macAddress, isIdentifying }: SimulatedMiner) {
  const { level } = settings.workMode === HIGH.id ? HIGH : STANDARD;
  return {
    name: macAddress,
    tempcontrol: true,
    ledcontrol: isIdentifying,
    idlemode: settings.isPaused,
    cpbs: [
      { id: 0, algo_select: 0, mode: [{ algo: ALEO, select: STANDARD.level }] },
      { id: 1, algo_select: 0, mode: [{ algo: SCRYPT, select: level }] },
    ],
  };
}

function storeSetting(miner: SimulatedMiner, setting: ReturnType<typeof buildSetting>): void {
  const { id, freqMHz } = setting.cpbs[1]?.mode[0]?.select === HIGH.level ? HIGH : STANDARD;
  Object.assign(miner.settings, { workMode: id, freqMHz, isPaused: setting.idlemode });
  miner.isIdentifying = setting.ledcontrol;
}

export const byteProfile: SimulatorProfile = {
  id: 'goldshell-byte',
  driverId: 'goldshell',
  hardware: {
    model: 'Goldshell-Byte',
    coin: 'LTC',
    nominalHashrateHs: 80e6,
    nominalPowerW: 130,
    normalTempC: 64,
    bootDurationS: 30,
    warmupDurationS: 25,
  },
  settings: { workMode: STANDARD.id, freqMHz: STANDARD.freqMHz },
  secret: FACTORY_PASSWORD,
  createServers(miner) {
    const router = createRouter({
      ...createCommonRoutes(miner),
      'GET /mcb/cgminer?cgminercmd=devs': () => replyWithJson({ minfos: listCardGroups(miner) }),
      'GET /mcb/pools': () =>
        replyWithJson([
          { name: ALEO, pools: [ALEO_POOL] },
          { name: SCRYPT, pools: listWebPools(miner) },
        ]),
      'GET /mcb/setting': () => replyWithJson(buildSetting(miner)),
      'PUT /mcb/setting': ({ body }) => {
        const setting = JSON.parse(body) as ReturnType<typeof buildSetting>;
        if (!miner.faults.ignoresWrites) storeSetting(miner, setting);
        return EMPTY_SUCCESS;
      },
    });
    return { http: { 80: requireLogin(miner, true, router) } };
  },
};
