import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatorProfile } from '../../simulatorProfile';
import {
  answerFans,
  answerSummary,
  answerWithRows,
  BOARD_IDS,
  buildMegahashFields,
  buildPoolRows,
  roundToHundredths,
  type Row,
} from './commonReplies';
import { createRpcHandler, denyAccess, type CommandHandlers, type RpcAnswer } from './envelope';
import { createRestHandler, type RestRoutes } from './restApi';
import { applySettings, getFanSettings, getWorkModeSettings } from './settingsWrites';

const VERSION = 'boser-buildroot 0.1.0-5f3a9c21';
const DEFAULT_POWER_TARGET_W = 3000;
const TEMPERATURE_LIMITS = {
  hot_temperature: { degree_c: 85 },
  dangerous_temperature: { degree_c: 95 },
};

type PoolGroup = { pools: { url: string; user: string; password: string }[] };

function getPowerTargetW(workMode: string | null): number {
  return parseInt(workMode ?? '', 10) || DEFAULT_POWER_TARGET_W;
}

function createCommands(miner: SimulatedMiner): CommandHandlers {
  const { settings, hardware } = miner;

  /** A paused miner has shut its hashboards down. */
  function answerPerBoard(code: number, sectionName: string, row: Row): RpcAnswer {
    if (settings.isPaused) return { status: 'E', code: 401, message: 'Unavailable' };
    return answerWithRows(
      code,
      sectionName,
      BOARD_IDS.map((id) => ({ ID: id + 1, ...row })),
    );
  }

  function setPaused(command: string, isPaused: boolean): RpcAnswer {
    if (miner.faults.refusesWrites) return denyAccess(command);
    applySettings(miner, { isPaused });
    return { code: isPaused ? 204 : 205, message: command };
  }

  return {
    version: () => answerWithRows(22, 'VERSION', [{ API: '3.7', BOSer: VERSION }]),
    summary: () => answerSummary(miner, buildMegahashFields(miner)),
    pools: () =>
      answerWithRows(
        7,
        'POOLS',
        buildPoolRows(miner, () => ({ 'Current Block Height': 0 })),
      ),
    devs: () =>
      answerPerBoard(9, 'DEVS', {
        'Nominal MHS': hardware.nominalHashrateHs / 1e6 / BOARD_IDS.length,
      }),
    devdetails: () =>
      answerPerBoard(69, 'DEVDETAILS', {
        Model: hardware.model,
        Frequency: settings.freqMHz * 1e6,
      }),
    temps() {
      const chipTempC = roundToHundredths(miner.getMetrics().tempC);
      return answerPerBoard(201, 'TEMPS', { Board: chipTempC - 15, Chip: chipTempC });
    },
    fans: () => answerFans(miner),
    tunerstatus: () =>
      answerWithRows(203, 'TUNERSTATUS', [
        {
          PowerLimit: getPowerTargetW(settings.workMode),
          ApproximateMinerPowerConsumption: Math.round(miner.getMetrics().powerW),
        },
      ]),
    pause: () => setPaused('pause', true),
    resume: () => setPaused('resume', false),
  };
}

function buildConfiguration({ settings }: SimulatedMiner) {
  const pools = settings.pools.map(({ url, worker, password }, index) => ({
    uid: `pool-${index}`,
    url,
    user: worker,
    password,
    enabled: true,
  }));
  const coolingMode = settings.isFanAuto
    ? { auto: TEMPERATURE_LIMITS }
    : { manual: { ...TEMPERATURE_LIMITS, fan_speed_ratio: settings.fanPct / 100 } };
  return {
    pool_groups: [{ uid: 'group-0', name: 'Default', pools }],
    temperature: { mode: coolingMode },
    tuner: { enabled: true, power_target: { watt: getPowerTargetW(settings.workMode) } },
  };
}

function createProtectedRoutes(miner: SimulatedMiner): RestRoutes {
  return {
    'GET /miner/details': () => ({ status: miner.settings.isPaused ? 3 : 2 }),
    'GET /configuration/miner': () => buildConfiguration(miner),
    'GET /configuration/constraints': () => ({
      tuner_constraints: {
        power_target: { default: { watt: DEFAULT_POWER_TARGET_W }, min: { watt: 1400 } },
      },
    }),
    'PUT /pools/batch'(groups: PoolGroup[]) {
      const pools = groups.flatMap((group) => group.pools);
      applySettings(miner, {
        pools: pools.map(({ url, user, password }) => ({ url, worker: user, password })),
      });
    },
    'PUT /performance/power-target': ({ watt }: { watt: number }) =>
      applySettings(miner, getWorkModeSettings(miner, `${watt} W`, getPowerTargetW)),
    'PUT /cooling/mode': ({ manual }: { manual?: { fan_speed_ratio: number } }) =>
      applySettings(miner, getFanSettings(manual ? Math.round(manual.fan_speed_ratio * 100) : -1)),
    'PUT /actions/locate': (isOn: boolean) => (miner.isIdentifying = isOn),
    'PUT /actions/reboot': () => miner.reboot(),
  };
}

/** Release 25.07, the first with the REST API. It reports no MAC address without a login. */
export const BRAIINS_PROFILE: SimulatorProfile = {
  id: 'braiins',
  driverId: 'braiins',
  hardware: {
    model: 'Antminer S19 XP',
    coin: 'BTC',
    nominalHashrateHs: 141e12,
    nominalPowerW: DEFAULT_POWER_TARGET_W,
    normalTempC: 72,
    bootDurationS: 50,
    warmupDurationS: 120,
  },
  settings: { workMode: `${DEFAULT_POWER_TARGET_W} W`, freqMHz: 485 },
  secret: 'root',
  createServers: (miner) => ({
    tcp: { 4028: createRpcHandler(miner, `BOSer ${VERSION}`, createCommands(miner)) },
    http: {
      80: createRestHandler(miner, {
        loginRoute: 'POST /auth/login',
        isLoginValid: (body) => body.username === 'root' && body.password === miner.secret,
        loginRefusalStatus: 401,
        tokenPrefix: '',
        openRoutes: { 'GET /version/': () => ({ major: 1, minor: 0, patch: 0 }) },
        protectedRoutes: createProtectedRoutes(miner),
      }),
    },
  }),
};
