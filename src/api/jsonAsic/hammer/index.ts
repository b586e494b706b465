import type { z } from 'zod';

import type { Coin } from '../../../domain/miner';
import { normalizePoolUrl } from '../../../domain/poolUrl';
import { EMPTY_READING, type DeviceFault } from '../../../domain/reading';
import { findMaximum, scaleNullable } from '../../../utils/numbers';
import type { MinerDriver } from '../../driver';
import { probeJson } from '../../httpJson';
import { readOptional } from '../../invalidReply';
import {
  flagField,
  getBestShareFields,
  listField,
  macAddressField,
  nonNegativeField,
  numberField,
  objectField,
  percentField,
  positiveField,
  rssiField,
  shareDifficultyField,
  temperatureField,
  textField,
} from '../../replyFields';
import { cacheSlowRead } from '../../session';
import { readData, unwrapData } from './api';
import { CONFIG_PATH, getWorkModeId, MV_PER_VOLTAGE_UNIT, parseControlState } from './config';
import { hammerControl } from './control';

const INFO_PATH = '/v2/device/info';

const infoSchema = objectField({
  device_model: textField,
  firmware_version: textField,
  mac_address: macAddressField,
  chip_type: textField,
  detected_chips_count: nonNegativeField,
});
type DeviceInfo = z.infer<typeof infoSchema>;

const deviceStatusSchema = objectField({ uptime_seconds: nonNegativeField, wifi_rssi: rssiField });

const minerStatusSchema = objectField({
  current_hashrate: nonNegativeField,
  chips: listField(objectField({ temperature: temperatureField })),
  temp_board: temperatureField,
  temp_vcore: temperatureField,
  overheat_mode: flagField,
  power_consumption: nonNegativeField,
  bestDiff: shareDifficultyField,
  bestSessionDiff: shareDifficultyField,
  shares_accepted: nonNegativeField,
  shares_rejected: nonNegativeField,
  isUsingFallbackStratum: flagField,
  pool_url: textField,
  pool_port: positiveField,
  pool_worker: textField,
  fallback_pool_url: textField,
  fallback_pool_port: positiveField,
  fallback_pool_worker: textField,
  boot_mode: numberField,
  frequency: positiveField,
  coreVoltage: positiveField,
  fan_target_speed: percentField,
  fan_speed_rpm: nonNegativeField,
});

const readSlowValues = cacheSlowRead(async (connection) => {
  const info = infoSchema.parse(await readOptional(readData(connection, INFO_PATH)));
  const { capabilities } = parseControlState(await readOptional(readData(connection, CONFIG_PATH)));
  return { info, capabilities };
});

/** The vendor also sells Scrypt models, whose API is unconfirmed. */
function getCoin({ device_model: model, chip_type: chipType }: DeviceInfo): Coin | null {
  return model === null || /^(BC|THOR)/i.test(model) || chipType?.startsWith('BM13') ? 'BTC' : null;
}

function getFault(status: z.infer<typeof minerStatusSchema>, info: DeviceInfo): DeviceFault | null {
  if (status.overheat_mode) return 'overheat_protection';
  // The chip count is cached, and can date from before the hashboard was detected.
  return info.detected_chips_count === 0 && !status.current_hashrate ? 'hardware' : null;
}

export const hammerDriver: MinerDriver = {
  id: 'hammer',
  type: 'json_asic',
  name: 'THOR OS',
  defaultPort: 80,
  credential: null,
  uptimeResolutionS: 1,
  minRestartIntervalS: 0,
  control: hammerControl,

  async matchFingerprint(connection) {
    const info = infoSchema.parse(unwrapData(await probeJson(connection, { path: INFO_PATH })));
    return info.device_model ? { model: info.device_model } : null;
  },

  async readMiner(connection) {
    const status = minerStatusSchema.parse(await readData(connection, '/v2/miner/status'));
    const device = deviceStatusSchema.parse(
      await readOptional(readData(connection, '/v2/device/status')),
    );
    const { info, capabilities } = await readSlowValues(connection);
    const isOnFallbackPool = status.isUsingFallbackStratum;

    return {
      ...EMPTY_READING,
      hardwareId: info.mac_address,
      model: info.device_model,
      firmware: info.firmware_version,
      coin: getCoin(info),
      capabilities,
      hashrateHs: status.current_hashrate,
      tempC: findMaximum(status.chips.map((chip) => chip.temperature)) ?? status.temp_board,
      regulatorTempC: status.temp_vcore,
      powerW: status.power_consumption,
      uptimeS: device.uptime_seconds,
      ...getBestShareFields(status.bestDiff, status.bestSessionDiff),
      sharesAccepted: status.shares_accepted,
      sharesRejected: status.shares_rejected,
      poolUrl: isOnFallbackPool
        ? normalizePoolUrl(status.fallback_pool_url, status.fallback_pool_port)
        : normalizePoolUrl(status.pool_url, status.pool_port),
      poolWorker: isOnFallbackPool ? status.fallback_pool_worker : status.pool_worker,
      isOnFallbackPool,
      fault: getFault(status, info),
      workMode: getWorkModeId(status.boot_mode),
      freqMHz: status.frequency,
      voltageMv:
        info.detected_chips_count === 1
          ? scaleNullable(status.coreVoltage, MV_PER_VOLTAGE_UNIT)
          : null,
      fanPct: status.fan_target_speed,
      fanRpm: status.fan_speed_rpm,
      wifiRssiDbm: device.wifi_rssi,
    };
  },
};
