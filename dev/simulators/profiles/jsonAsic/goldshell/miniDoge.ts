import type { SimulatedMiner } from '../../../simulatedMiner';
import {
  replyWithJson,
  type HttpHandler,
  type SimulatedPool,
  type SimulatorProfile,
} from '../../../simulatorProfile';
import { createRunningSettings } from '../deviceState';
import { createRouter, type Routes } from '../routing';
import {
  buildWebBoard,
  createCommonRoutes,
  EMPTY_SUCCESS,
  FACTORY_PASSWORD,
  listWebPools,
  SCRYPT,
} from './common';
import { requireLogin, SERVER_ERROR } from './login';
import { createReadOnlyRpc } from './rpc';

interface WebPool {
  url: string;
  user: string;
  pass: string;
  dragid?: number;
}

interface SettingBody {
  select: number;
  manual: boolean;
  ledcontrol: boolean;
}

interface MiniDogeOptions {
  id: string;
  /** The web API serves reads without a token. */
  hasOpenReads: boolean;
  hasRpcPort: boolean;
}

const POOL_SLOT_COUNT = 3;
const PLANS = [
  { id: 'Full Rate', level: 0, freqMHz: 700 },
  { id: 'Low Power', level: 2, freqMHz: 525 },
  { id: 'Idle', level: 3, freqMHz: 0 },
];

function buildSetting({ settings, macAddress, isIdentifying }: SimulatedMiner) {
  const planId = settings.isPaused ? 'Idle' : settings.workMode;
  const planIndex = PLANS.findIndex(({ id }) => id === planId);
  return {
    name: macAddress,
    select: Math.max(0, planIndex),
    manual: planIndex < 0,
    manualPowerplan: `${settings.freqMHz} MHz 0.39 V 60 RPM 60 RPM`,
    powerplans: PLANS.map(({ level, freqMHz }) => ({ level, info: `${freqMHz} MHz 0.4 V 60 RPM` })),
    tempcontrol: true,
    ledcontrol: isIdentifying,
  };
}

function storeSetting(miner: SimulatedMiner, { select, manual, ledcontrol }: SettingBody): void {
  miner.isIdentifying = ledcontrol;
  const plan = PLANS[select];
  if (manual || !plan) return;
  miner.settings.workMode = plan.id;
  miner.settings.isPaused = plan.freqMHz === 0;
  if (plan.freqMHz > 0) miner.settings.freqMHz = plan.freqMHz;
}

function createPoolRoutes(miner: SimulatedMiner, keepRunningPools: () => void): Routes {
  const { settings } = miner;
  const toPool = ({ url, user, pass }: WebPool) => ({ url, worker: user, password: pass });

  function storePools(pools: SimulatedPool[]): ReturnType<HttpHandler> {
    if (pools.length > POOL_SLOT_COUNT) return SERVER_ERROR;
    if (!miner.faults.ignoresWrites) {
      keepRunningPools();
      Object.assign(settings, { pools, activePoolIndex: 0 });
    }
    return replyWithJson(listWebPools(miner));
  }

  return {
    'GET /mcb/pools': () => replyWithJson(listWebPools(miner)),
    'PUT /mcb/pools': ({ body }) => storePools((JSON.parse(body) as WebPool[]).map(toPool)),
    'PUT /mcb/newpool': ({ body }) =>
      storePools([...settings.pools, toPool(JSON.parse(body) as WebPool)]),
    'PUT /mcb/delpool': ({ body }) => {
      const { dragid } = JSON.parse(body) as WebPool;
      return storePools(settings.pools.filter((_, index) => index !== dragid));
    },
  };
}

export function createMiniDogeProfile(options: MiniDogeOptions): SimulatorProfile {
  return {
    id: options.id,
    driverId: 'goldshell',
    hardware: {
      model: 'Goldshell-MiniDOGEIII',
      coin: 'LTC',
      nominalHashrateHs: 700e6,
      nominalPowerW: 400,
      normalTempC: 72,
      bootDurationS: 30,
      warmupDurationS: 25,
    },
    settings: { workMode: 'Full Rate', freqMHz: 700 },
    secret: FACTORY_PASSWORD,
    createServers(miner) {
      const running = createRunningSettings(miner);
      // The idle plan is a stored setting, so it outlasts a reboot.
      miner.onReboot(() => (miner.settings.isPaused = miner.settings.workMode === 'Idle'));
      const algorithmName = miner.hardware.coin === 'LTC' ? SCRYPT : 'blake2b(SC)';
      const router = createRouter({
        ...createCommonRoutes(miner),
        ...createPoolRoutes(miner, running.keepUntilReboot),
        'GET /mcb/algosetting': () =>
          replyWithJson({ algos: [{ name: algorithmName, id: 0 }], algo_select: 0 }),
        'GET /mcb/cgminer?cgminercmd=devs': () => replyWithJson({ data: [buildWebBoard(miner)] }),
        'GET /mcb/setting': () => replyWithJson(buildSetting(miner)),
        'PUT /mcb/setting': ({ body }) => {
          if (!miner.faults.ignoresWrites) storeSetting(miner, JSON.parse(body) as SettingBody);
          return EMPTY_SUCCESS;
        },
      });
      return {
        http: { 80: requireLogin(miner, options.hasOpenReads, router) },
        tcp: options.hasRpcPort ? { 4028: createReadOnlyRpc(miner, running.get) } : undefined,
      };
    },
  };
}
