import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatorProfile } from '../../simulatorProfile';
import { createAntminerCommands } from './antminerRpc';
import { BOARD_IDS } from './commonReplies';
import { createRpcHandler } from './envelope';
import { createRestHandler, type RestRoutes } from './restApi';
import {
  applySettings,
  convertPoolsToSlots,
  convertSlotsToPools,
  getFanSettings,
  getWorkModeSettings,
  type PoolSlot,
} from './settingsWrites';

const FIRMWARE_VERSION = '1.2.6';
const MANUAL_PRESET = { name: 'disabled', pretty: 'Disabled', modded_psu_required: false };
const PRESETS = [
  MANUAL_PRESET,
  { name: '2300', pretty: '2300 watt ~ 85 TH', modded_psu_required: false },
  { name: '3050', pretty: '3050 watt ~ 104 TH', modded_psu_required: false },
  { name: '3500', pretty: '3500 watt ~ 114 TH', modded_psu_required: false },
  { name: '4600', pretty: '4600 watt ~ 132 TH', modded_psu_required: true },
];
const DEVELOPER_FEE_POOL = {
  POOL: 3,
  URL: 'DevFee',
  Status: 'Alive',
  Priority: 993,
  User: 'DevFee',
  'Stratum Active': true,
};

interface SettingsPatch {
  miner: {
    pools?: PoolSlot[];
    overclock?: { preset?: string; globals?: { freq: number } };
    cooling?: { mode: { name: string; param: number } };
  };
}

function buildSettings({ settings }: SimulatedMiner) {
  const slots = convertPoolsToSlots(settings.pools);
  const preset = PRESETS.find(({ pretty }) => pretty === settings.workMode) ?? MANUAL_PRESET;
  const coolingMode = settings.isFanAuto
    ? { name: 'auto', param: 70 }
    : { name: 'manual', param: settings.fanPct };
  return {
    miner: {
      pools: slots.map((slot) => ({ ...slot, url: slot.url.replace('stratum+tcp://', '') })),
      overclock: { preset: preset.name, globals: { freq: settings.freqMHz, volt: 1380 } },
      cooling: { mode: coolingMode },
    },
    ui: {
      consts: {
        cooling: { min_target_temp: 40, max_target_temp: 85 },
        overclock: { min_freq: 200, default_freq: 525, max_freq: 900 },
      },
    },
  };
}

function saveSettings(miner: SimulatedMiner, patch: SettingsPatch) {
  const { pools, overclock, cooling } = patch.miner;
  const preset = PRESETS.find(({ name }) => name === overclock?.preset);
  applySettings(miner, {
    ...(pools && { pools: convertSlotsToPools(pools) }),
    ...(preset && getWorkModeSettings(miner, preset.pretty, (name) => parseInt(name, 10) || 3050)),
    ...(overclock?.globals && { freqMHz: overclock.globals.freq }),
    ...(cooling && getFanSettings(cooling.mode.name === 'auto' ? -1 : cooling.mode.param)),
  });
  return { restart_required: overclock?.globals !== undefined, reboot_required: false };
}

function createOpenRoutes(miner: SimulatedMiner): RestRoutes {
  return {
    'GET /info': () => ({
      fw_name: 'Vnish',
      fw_version: FIRMWARE_VERSION,
      system: { network_status: { mac: miner.macAddress, hostname: miner.hostname } },
    }),
    'GET /status': () => ({
      miner_state: miner.settings.isPaused ? 'stopped' : 'mining',
      find_miner: miner.isIdentifying,
    }),
  };
}

function createProtectedRoutes(miner: SimulatedMiner): RestRoutes {
  return {
    'GET /settings': () => buildSettings(miner),
    'GET /autotune/presets': () => PRESETS,
    'POST /settings': (patch: SettingsPatch) => saveSettings(miner, patch),
    'POST /find-miner': () => ({ on: (miner.isIdentifying = !miner.isIdentifying) }),
    'POST /mining/pause': () => applySettings(miner, { isPaused: true }),
    'POST /mining/resume': () => applySettings(miner, { isPaused: false }),
    'POST /system/reboot': () => miner.reboot(),
  };
}

function buildPowerFields(miner: SimulatedMiner) {
  const boardPowerW = Math.round(miner.getMetrics().powerW / BOARD_IDS.length);
  return Object.fromEntries(BOARD_IDS.map((id) => [`chain_consumption${id + 1}`, boardPowerW]));
}

/** Lists a developer-fee pool that stays alive when the owner's pools are down. */
export const VNISH_PROFILE: SimulatorProfile = {
  id: 'vnish',
  driverId: 'vnish',
  hardware: {
    model: 'Antminer S19j Pro',
    coin: 'BTC',
    nominalHashrateHs: 104e12,
    nominalPowerW: 3051,
    normalTempC: 70,
    bootDurationS: 60,
    warmupDurationS: 150,
  },
  settings: { workMode: '3050 watt ~ 104 TH' },
  secret: 'admin',
  createServers(miner) {
    const commands = createAntminerCommands(miner, {
      unitHs: 1e9,
      versionFields: { Type: `${miner.hardware.model} (Vnish ${FIRMWARE_VERSION})` },
      getStatsFields: () => ({ ...buildPowerFields(miner), fan_pwm: miner.settings.fanPct }),
      extraPoolRows: [DEVELOPER_FEE_POOL],
    });
    const answerHttp = createRestHandler(miner, {
      loginRoute: 'POST /unlock',
      isLoginValid: (body) => body.pw === miner.secret,
      loginRefusalStatus: 403,
      tokenPrefix: 'Bearer ',
      openRoutes: createOpenRoutes(miner),
      protectedRoutes: createProtectedRoutes(miner),
    });
    return {
      tcp: { 4028: createRpcHandler(miner, 'cgminer 4.11.1', commands) },
      http: { 80: answerHttp },
    };
  },
};
