import type { SimulatedMiner } from '../../simulatedMiner';
import {
  replyWithJson,
  type SimulatedSettings,
  type SimulatorProfile,
} from '../../simulatorProfile';
import { createRunningSettings, getPool } from './deviceState';
import { createRouter } from './routing';

/** Voltages are in units of 10 mV. */
interface Tuning {
  frequency: number;
  voltage: number;
}

interface ConfigBody {
  pool_url: string;
  pool_port: number;
  worker_name?: string;
  worker_password?: string;
  boot_mode: number;
  Customizefrequency: number;
  coreCustomizeVoltage: number;
  fan_mode: number;
  fan_target_speed: number;
}

const CHIP_COUNT = 4;
const BOOT_MODES = ['Normal', 'Overclock', 'Custom'];
const NORMAL: Tuning = { frequency: 600, voltage: 450 };
const OVERCLOCK: Tuning = { frequency: 750, voltage: 480 };
const REFUSAL = { ok: false, message: 'Configuration is locked' };

const replyWithData = (data: object) => replyWithJson({ ok: true, data });

/** The keys that the status and the configuration share. */
function buildCommonKeys(miner: SimulatedMiner, settings: SimulatedSettings) {
  const primaryPool = getPool(settings, 0);
  const fallbackPool = getPool(settings, 1);
  return {
    pool_url: primaryPool.host,
    pool_port: primaryPool.port,
    pool_worker: primaryPool.worker,
    fallback_pool_url: fallbackPool.host,
    fallback_pool_port: fallbackPool.port,
    fallback_pool_worker: fallbackPool.worker,
    boot_mode: BOOT_MODES.indexOf(settings.workMode ?? 'Normal'),
    fan_mode: miner.settings.isFanAuto ? 0 : 1,
    fan_target_speed: miner.settings.fanPct,
  };
}

function buildMinerStatus(miner: SimulatedMiner, running: SimulatedSettings) {
  const metrics = miner.getMetrics();
  return {
    ...buildCommonKeys(miner, running),
    current_hashrate: metrics.hashrateHs,
    temp_board: metrics.tempC - 8,
    temp_vcore: metrics.tempC + 5,
    power_consumption: metrics.powerW,
    frequency: running.freqMHz,
    coreVoltage: running.voltageMv / 10,
    fan_speed_rpm: metrics.fanRpm,
    shares_accepted: metrics.sharesAccepted,
    shares_rejected: metrics.sharesRejected,
    bestDiff: miner.bestShare,
    bestSessionDiff: miner.sessionBestShare,
    overheat_mode: 0,
    isUsingFallbackStratum: miner.settings.activePoolIndex > 0,
    chips: Array.from({ length: CHIP_COUNT }, (_, index) => ({
      chip_id: index,
      temperature: metrics.tempC - index / 2,
      hashrate: metrics.hashrateHs / 1e9 / CHIP_COUNT,
    })),
  };
}

function buildConfig(miner: SimulatedMiner, custom: Tuning) {
  return {
    ...buildCommonKeys(miner, miner.settings),
    core_frequency: miner.settings.freqMHz,
    core_voltage: miner.settings.voltageMv / 10,
    Normalfrequency: NORMAL.frequency,
    coreNormalVoltage: NORMAL.voltage,
    Overfrequency: OVERCLOCK.frequency,
    coreOverVoltage: OVERCLOCK.voltage,
    Customizefrequency: custom.frequency,
    coreCustomizeVoltage: custom.voltage,
  };
}

/** Like the firmware, this does not limit the frequency or the voltage. */
function storeConfig({ settings }: SimulatedMiner, custom: Tuning, config: ConfigBody): void {
  const oldPool = getPool(settings, 0);
  settings.pools[0] = {
    url: `stratum+tcp://${config.pool_url}:${config.pool_port}`,
    worker: config.worker_name ?? oldPool.worker,
    password: config.worker_password ?? oldPool.password,
  };
  custom.frequency = config.Customizefrequency;
  custom.voltage = config.coreCustomizeVoltage;
  const tuning = [NORMAL, OVERCLOCK][config.boot_mode] ?? custom;
  settings.workMode = BOOT_MODES[config.boot_mode] ?? null;
  settings.freqMHz = tuning.frequency;
  settings.voltageMv = tuning.voltage * 10;
  settings.isFanAuto = config.fan_mode === 0;
  settings.fanPct = config.fan_target_speed;
}

export const hammerProfile: SimulatorProfile = {
  id: 'hammer',
  driverId: 'hammer',
  hardware: {
    model: 'BC04',
    coin: 'BTC',
    nominalHashrateHs: 5e12,
    nominalPowerW: 88,
    normalTempC: 57,
    bootDurationS: 15,
    warmupDurationS: 25,
  },
  settings: { workMode: 'Normal', freqMHz: NORMAL.frequency, voltageMv: NORMAL.voltage * 10 },
  createServers(miner) {
    const running = createRunningSettings(miner);
    const { workMode, freqMHz, voltageMv } = miner.settings;
    const custom: Tuning =
      workMode === 'Custom'
        ? { frequency: freqMHz, voltage: voltageMv / 10 }
        : { frequency: 700, voltage: 470 };

    const routes = createRouter(
      {
        'GET /v2/device/info': () =>
          replyWithData({
            device_model: miner.hardware.model,
            firmware_version: '3.0.5',
            mac_address: miner.macAddress,
            detected_chips_count: CHIP_COUNT,
          }),
        'GET /v2/device/status': () =>
          replyWithData({
            uptime_seconds: miner.getMetrics().uptimeS,
            cpu_temp: 41,
            wifi_rssi: -58,
          }),
        'GET /v2/miner/status': () => replyWithData(buildMinerStatus(miner, running.get())),
        'GET /v2/miner/config': () => replyWithData(buildConfig(miner, custom)),
        'PUT /v2/miner/config': ({ body }) => {
          if (miner.faults.refusesWrites) return replyWithJson(REFUSAL, 400);
          if (!miner.faults.ignoresWrites) {
            running.keepUntilReboot();
            const changedKeys = JSON.parse(body) as Partial<ConfigBody>;
            storeConfig(miner, custom, { ...buildConfig(miner, custom), ...changedKeys });
          }
          return { status: 200, body: '' };
        },
        'POST /v2/device/reboot': () => {
          if (miner.faults.refusesWrites) return replyWithJson(REFUSAL, 400);
          miner.reboot();
          return replyWithJson({ ok: true, message: 'Rebooting' });
        },
      },
      // The web server answers every unknown path with its single-page app.
      { status: 200, body: '<!doctype html><title>THOR OS</title>' },
    );
    return { http: { 80: routes } };
  },
};
