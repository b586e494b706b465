import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type SimulatorProfile } from '../../simulatorProfile';
import { applyPoolKeys, buildExtendedInfo } from './flatInfo';
import {
  EMPTY_REPLY,
  handleRestart,
  handleSettingsWrite,
  replyWithText,
  serveRoutes,
} from './routing';

const ASIC_COUNT = 4;
const NORMAL_MODE = { workMode: 'Normal', freqMHz: 640, voltageMv: 1175 };
/** The index is the `boot_mode`. */
const BOOT_MODES = [NORMAL_MODE, { workMode: 'Overclock', freqMHz: 750, voltageMv: 1250 }];
const CUSTOM_BOOT_MODE = 2;

function buildInfo(miner: SimulatedMiner) {
  const { settings } = miner;
  const bootMode = BOOT_MODES.findIndex(({ workMode }) => workMode === settings.workMode);
  // The voltage of the whole series chain, in units of 10 mV.
  const chainVoltage = Math.round((settings.voltageMv * ASIC_COUNT) / 10);
  return {
    ...buildExtendedInfo(miner),
    vrTemp: undefined,
    DeviceModel: miner.hardware.model.replace('Hammer ', ''),
    sn_str: `SIM${miner.macAddress.replaceAll(':', '')}`,
    version: '2.0.0 20260309',
    ASICModel: 'BM1370',
    asicCount: ASIC_COUNT,
    smallCoreCount: 2040,
    coreVoltage: chainVoltage,
    coreVoltageActual: chainVoltage,
    isUsingFallbackStratum: Number(settings.activePoolIndex > 0),
    stratumTLS: 0,
    wifiRSSI: -55,
    boot_mode: bootMode < 0 ? CUSTOM_BOOT_MODE : bootMode,
  };
}

export const HAMMER_LEGACY_PROFILE: SimulatorProfile = {
  id: 'hammer_legacy',
  driverId: 'hammer_legacy',
  hardware: {
    model: 'Hammer BC04',
    coin: 'BTC',
    nominalHashrateHs: 5.2e12,
    nominalPowerW: 88,
    normalTempC: 52,
    bootDurationS: 15,
    warmupDurationS: 30,
  },
  settings: NORMAL_MODE,
  createServers(miner) {
    // The firmware reports the running mode, and applies the stored one at the next boot.
    let storedMode: typeof NORMAL_MODE | undefined;
    miner.onReboot(() => {
      Object.assign(miner.settings, storedMode);
      storedMode = undefined;
    });
    const refusal = replyWithText('Failed to post control value', 500);
    return serveRoutes({
      'GET /api/system/info': () => replyWithJson(buildInfo(miner)),
      'PATCH /api/system': handleSettingsWrite(miner, refusal, (body) => {
        applyPoolKeys(miner.settings.pools[0], body);
        if (typeof body.boot_mode === 'number') storedMode = BOOT_MODES[body.boot_mode];
        return EMPTY_REPLY;
      }),
      'POST /api/system/restart': handleRestart(miner),
    });
  },
};
