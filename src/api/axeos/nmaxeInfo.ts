import { z } from 'zod';

import type { Capability } from '../../domain/miner';
import { normalizePoolUrl } from '../../domain/poolUrl';
import type { DeviceFault, MinerReading } from '../../domain/reading';
import {
  flagField,
  isRecord,
  listField,
  nonNegativeField,
  objectField,
  parsePositive,
  parseShareDifficulty,
  percentField,
  textField,
} from '../replyFields';
import { buildFlatReading, flatInfoSchema } from './flatInfo';
import type { JsonObject } from './systemInfo';
import { TUNING_CAPABILITIES } from './tuning';

// Both schemas are renamed to the flat keys, which gives all firmware the same value rules.

const FAULTS_BY_PROTECTION = new Map<string | null, DeviceFault>([
  ['overcurrent', 'regulator'],
  ['overtemperature', 'overheat_protection'],
]);

export const poolField = objectField({ url: textField, user: textField });
const fansField = listField(objectField({ speed: percentField, rpm: nonNegativeField }));

const version3Schema = z.object({
  identity: objectField({ hwModel: textField }),
  miner: objectField({ paused: flagField, protection: textField, blkhits: nonNegativeField }),
  fans: fansField,
});

const version2Schema = z.object({
  hwModel: textField,
  boardVersion: textField,
  stratum: objectField({ used: poolField, primary: poolField, fallback: poolField }),
  stratumURLUSED: textField,
  stratumUserUSED: textField,
  stratumURL1: textField,
  stratumUser1: textField,
  stratumURL2: textField,
  stratumUser2: textField,
  fans: fansField,
});

export function getSection(infoJson: JsonObject, key: string): JsonObject {
  const section = infoJson[key];
  return isRecord(section) ? section : {};
}

/** NMMiner is a CPU miner with the same schema, whose units and writes are unconfirmed. */
export function isVersion3Asic(infoJson: JsonObject): boolean {
  return isRecord(infoJson.identity) && infoJson.identity.hwModel !== 'NMMiner';
}

export function listBaseCapabilities(infoJson: JsonObject): Capability[] {
  if (!isRecord(infoJson.identity)) return ['reboot'];
  if (!isVersion3Asic(infoJson)) return [];
  const capabilities: Capability[] = ['pool', 'reboot', 'fan', 'identify'];
  return 'paused' in getSection(infoJson, 'miner') ? [...capabilities, 'pause'] : capabilities;
}

/** The firmware has no flag for it. Null when the pool in use is none of the configured `pools`. */
export function checkOnFallbackPool(
  { poolUrl, poolWorker }: MinerReading,
  pools: z.infer<typeof poolField>[],
): boolean | null {
  const poolIndex = pools.findIndex(
    ({ url, user }) =>
      url !== null && normalizePoolUrl(url) === poolUrl && (user ?? poolWorker) === poolWorker,
  );
  return poolIndex < 0 ? null : poolIndex > 0;
}

function buildVersion3Reading(infoJson: JsonObject): MinerReading {
  const info = version3Schema.parse(infoJson);
  const identity = getSection(infoJson, 'identity');
  const miner = getSection(infoJson, 'miner');
  const asic = getSection(infoJson, 'asic');
  const temps = getSection(infoJson, 'temps');
  const stratum = getSection(infoJson, 'stratum');
  const isAsic = isVersion3Asic(infoJson);
  const flatInfo = flatInfoSchema.parse({
    macAddr: identity.mac,
    hostname: identity.hostName,
    version: identity.fwVersion,
    wifiRSSI: identity.rssi,
    hashRate: isAsic ? miner.hashRate : null,
    uptimeSeconds: miner.uptimeSeconds,
    bestDiff: miner.bestDiffEver,
    bestSessionDiff: miner.bestDiffSession,
    sharesAccepted: miner.sAccepted,
    sharesRejected: miner.sRejected,
    asicCount: asic.count,
    smallCoreCount: asic.smallCoreCnt,
    frequency: asic.freqReq,
    coreVoltage: asic.vcoreReq,
    temp: temps.asic,
    vrTemp: temps.vcore,
    power: getSection(infoJson, 'power').power,
    stratumURL: stratum.url,
    stratumUser: stratum.user,
  });
  const difficulty = parseShareDifficulty(miner.networkDiff);
  return {
    ...buildFlatReading(flatInfo),
    model: info.identity.hwModel,
    capabilities: [...listBaseCapabilities(infoJson), ...(isAsic ? TUNING_CAPABILITIES : [])],
    isPaused: info.miner.paused === true,
    fault: FAULTS_BY_PROTECTION.get(info.miner.protection) ?? null,
    fanPct: info.fans[0]?.speed ?? null,
    fanRpm: info.fans[0]?.rpm ?? null,
    blockCount: info.miner.blkhits,
    networkDifficulty: parsePositive(difficulty?.value),
  };
}

/** 2.9.30 renamed most of Bitaxe's keys; older releases renamed only those of the pool. */
function buildVersion2Reading(infoJson: JsonObject): MinerReading {
  const info = version2Schema.parse(infoJson);
  const { used, primary, fallback } = info.stratum;
  const flatInfo = flatInfoSchema.parse({
    hostname: infoJson.hostName,
    version: infoJson.fwVersion,
    bestDiff: infoJson.bestDiffEver,
    bestSessionDiff: infoJson.bestDiffSession,
    smallCoreCount: infoJson.smallCoreCnt,
    frequency: infoJson.freqReq,
    coreVoltage: infoJson.vcoreReq,
    temp: infoJson.asicTemp,
    vrTemp: infoJson.vcoreTemp,
    fanspeed: info.fans[0]?.speed,
    fanrpm: info.fans[0]?.rpm,
    ...infoJson,
    stratumURL: used.url ?? info.stratumURLUSED,
    stratumUser: used.user ?? info.stratumUserUSED,
  });
  const reading = buildFlatReading(flatInfo, null);
  const pools = [
    { url: primary.url ?? info.stratumURL1, user: primary.user ?? info.stratumUser1 },
    { url: fallback.url ?? info.stratumURL2, user: fallback.user ?? info.stratumUser2 },
  ];
  return {
    ...reading,
    model: info.hwModel ?? info.boardVersion,
    capabilities: listBaseCapabilities(infoJson),
    isOnFallbackPool: checkOnFallbackPool(reading, pools),
  };
}

export function buildNmaxeReading(infoJson: JsonObject): MinerReading {
  return isRecord(infoJson.identity)
    ? buildVersion3Reading(infoJson)
    : buildVersion2Reading(infoJson);
}
