import { z } from 'zod';

import { normalizePoolUrl } from '../../domain/poolUrl';
import { EMPTY_READING, type MinerReading } from '../../domain/reading';
import { findMaximum, scaleNullable } from '../../utils/numbers';
import {
  flagField,
  getBestShareFields,
  macAddressField,
  nonNegativeField,
  percentField,
  positiveField,
  rssiField,
  shareDifficultyField,
  temperatureField,
  textField,
} from '../replyFields';
import { HS_PER_GHS } from '../units';

/** The keys of `/api/system/info` that Bitaxe shares with its forks. */
export const flatInfoSchema = z.object({
  macAddr: macAddressField,
  hostname: textField,
  version: textField,
  ASICModel: textField,
  asicCount: positiveField,
  smallCoreCount: positiveField,
  hashRate: nonNegativeField,
  temp: temperatureField,
  temp2: temperatureField,
  vrTemp: temperatureField,
  power: nonNegativeField,
  uptimeSeconds: nonNegativeField,
  bestDiff: shareDifficultyField,
  bestSessionDiff: shareDifficultyField,
  sharesAccepted: nonNegativeField,
  sharesRejected: nonNegativeField,
  stratumURL: textField,
  stratumPort: positiveField,
  stratumUser: textField,
  fallbackStratumURL: textField,
  fallbackStratumPort: positiveField,
  fallbackStratumUser: textField,
  isUsingFallbackStratum: flagField,
  frequency: positiveField,
  coreVoltage: positiveField,
  autofanspeed: nonNegativeField,
  fanspeed: percentField,
  manualFanSpeed: percentField,
  fanrpm: nonNegativeField,
  fanSpeedRpm: nonNegativeField,
  fanSpeed: nonNegativeField,
  wifiRSSI: rssiField,
  networkDifficulty: positiveField,
});

export type FlatInfo = z.infer<typeof flatInfoSchema>;

/** Each small core computes one hash per clock cycle. */
export function calculateExpectedHashrateHs(
  freqMHz: number | null,
  smallCoreCount: number | null,
  asicCount: number | null,
): number | null {
  return freqMHz && smallCoreCount && asicCount ? freqMHz * 1e6 * smallCoreCount * asicCount : null;
}

export function buildFlatReading(
  info: FlatInfo,
  isOnFallbackPool = info.isUsingFallbackStratum,
): MinerReading {
  // Firmware without the `fanrpm` key reports the stored manual duty, also in automatic mode.
  const isFanDutyLive = info.fanrpm !== null || info.autofanspeed === 0;
  return {
    ...EMPTY_READING,
    hardwareId: info.macAddr,
    hostname: info.hostname,
    firmware: info.version,
    coin: 'BTC',
    hashrateHs: scaleNullable(info.hashRate, HS_PER_GHS),
    expectedHashrateHs: calculateExpectedHashrateHs(
      info.frequency,
      info.smallCoreCount,
      info.asicCount,
    ),
    tempC: findMaximum([info.temp, info.temp2]),
    regulatorTempC: info.vrTemp,
    powerW: info.power,
    uptimeS: info.uptimeSeconds,
    ...getBestShareFields(info.bestDiff, info.bestSessionDiff),
    sharesAccepted: info.sharesAccepted,
    sharesRejected: info.sharesRejected,
    poolUrl: isOnFallbackPool
      ? normalizePoolUrl(info.fallbackStratumURL, info.fallbackStratumPort)
      : normalizePoolUrl(info.stratumURL, info.stratumPort),
    poolWorker: isOnFallbackPool ? info.fallbackStratumUser : info.stratumUser,
    isOnFallbackPool,
    freqMHz: info.frequency,
    voltageMv: info.coreVoltage,
    fanPct: isFanDutyLive ? info.fanspeed : null,
    fanRpm: info.fanrpm ?? info.fanSpeedRpm ?? info.fanSpeed,
    wifiRssiDbm: info.wifiRSSI,
    networkDifficulty: info.networkDifficulty,
  };
}
