import type { z } from 'zod';

import type { Capability } from '../../domain/miner';
import type { DeviceFault, MinerReading } from '../../domain/reading';
import { scaleNullable } from '../../utils/numbers';
import {
  defineField,
  flagField,
  nonNegativeField,
  parseNonNegative,
  positiveField,
  textField,
} from '../replyFields';
import { HS_PER_GHS } from '../units';
import { buildFlatReading, calculateExpectedHashrateHs, flatInfoSchema } from './flatInfo';
import { findBitaxeBoard, findBitaxeOptions } from './modelTables';
import type { JsonObject } from './systemInfo';
import { buildPresets, findPresetId, TUNING_CAPABILITIES } from './tuning';

export const bitaxeInfoSchema = flatInfoSchema.extend({
  boardVersion: textField,
  deviceModel: textField,
  expectedHashrate: nonNegativeField,
  miningPaused: flagField,
  poolConnectionInfo: textField,
  overheat_mode: flagField,
  power_fault: textField,
  hardware_fault: textField,
  mining_fault: textField,
  blockFound: defineField((value) =>
    typeof value === 'boolean' ? Number(value) : parseNonNegative(value),
  ),
  blockHeight: positiveField,
});

type BitaxeInfo = z.infer<typeof bitaxeInfoSchema>;

/** A key that each release added. Forks renumber releases, but keep the keys of their base. */
const RELEASE_KEYS = {
  '2.3': 'macAddr',
  '2.6': 'wifiRSSI',
  '2.8': 'expectedHashrate',
  '2.11': 'manualFanSpeed',
  '2.12': 'hashRate_1m',
  '2.14': 'miningPaused',
  '2.16': 'authEnabled',
};

export function hasRelease(infoJson: JsonObject, release: keyof typeof RELEASE_KEYS): boolean {
  return RELEASE_KEYS[release] in infoJson;
}

export function listBaseCapabilities(infoJson: JsonObject): Capability[] {
  const capabilities: Capability[] = ['pool', 'reboot'];
  if ('autofanspeed' in infoJson) capabilities.push('fan');
  if (hasRelease(infoJson, '2.12')) capabilities.push('identify');
  if (hasRelease(infoJson, '2.14')) capabilities.push('pause');
  return capabilities;
}

/** From 2.14 on, the firmware cuts the ASIC's power by itself to cool it or when no pool answers. */
function isStoppedByFirmware(info: BitaxeInfo): boolean {
  return info.miningPaused === false && info.expectedHashrate === 0 && info.hashRate === 0;
}

function findFault(info: BitaxeInfo): DeviceFault | null {
  if (info.power_fault) return 'regulator';
  if (info.hardware_fault ?? info.mining_fault) return 'hardware';
  // `overheat_mode` can stay 0 while the chip cools. That cycle forces the fan to manual 100 % and
  // keeps the last temperature, whereas a stop for lack of a pool reports none.
  const isFanForced = info.autofanspeed === 0 && info.manualFanSpeed === 100;
  const isCooling = isStoppedByFirmware(info) && isFanForced && info.temp !== null;
  return info.overheat_mode || isCooling ? 'overheat_protection' : null;
}

function checkPoolConnected(info: BitaxeInfo, fault: DeviceFault | null): boolean | null {
  // A failed ASIC start-up leaves the uptime at 0, and the Stratum task is never started.
  if (fault || info.miningPaused || info.uptimeSeconds === 0) return null;
  // With Stratum V1, `poolConnectionInfo` keeps its last "IPv4" after the connection is lost.
  if (isStoppedByFirmware(info)) return false;
  const text = info.poolConnectionInfo ?? '';
  if (text === 'Not Connected' || text.startsWith('SV2: ')) return false;
  return text.startsWith('IPv') ? true : null;
}

export function buildBitaxeReading(infoJson: JsonObject): MinerReading {
  const info = bitaxeInfoSchema.parse(infoJson);
  const reading = buildFlatReading(info);
  const board = findBitaxeBoard(info);
  const options = findBitaxeOptions(info);
  const canTune = options !== null || hasRelease(infoJson, '2.8');
  const fault = findFault(info);
  const asicCount = info.asicCount ?? board?.asicCount ?? null;
  return {
    ...reading,
    model: board?.model ?? info.deviceModel ?? `Bitaxe ${info.ASICModel ?? ''}`.trim(),
    capabilities: [...listBaseCapabilities(infoJson), ...(canTune ? TUNING_CAPABILITIES : [])],
    // The reported value is 0 while the ASIC is off.
    expectedHashrateHs: info.expectedHashrate
      ? scaleNullable(info.expectedHashrate, HS_PER_GHS)
      : calculateExpectedHashrateHs(info.frequency, info.smallCoreCount, asicCount),
    isPoolConnected: checkPoolConnected(info, fault),
    isPaused: info.miningPaused === true,
    fault,
    workMode: findPresetId(buildPresets(options), reading),
    blockCount: info.blockFound,
    blockHeight: info.blockHeight,
  };
}
