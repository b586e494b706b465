import type { z } from 'zod';

import type { Capability } from '../../domain/miner';
import type { MinerReading } from '../../domain/reading';
import { findMaximum } from '../../utils/numbers';
import {
  flagField,
  listField,
  nonNegativeField,
  objectField,
  positiveField,
  temperatureField,
  textField,
} from '../replyFields';
import { buildFlatReading, flatInfoSchema } from './flatInfo';
import { findNerdOptions } from './modelTables';
import { isVersionAtLeast, type JsonObject } from './systemInfo';
import { buildPresets, findPresetId, TUNING_CAPABILITIES } from './tuning';

export const nerdInfoSchema = flatInfoSchema.extend({
  deviceModel: textField,
  hashRate_10m: nonNegativeField,
  asicTemps: listField(temperatureField),
  defaultFrequency: positiveField,
  pidTargetTemp: positiveField,
  isStratumConnected: flagField,
  stratum: objectField({
    usingFallback: flagField,
    pools: listField(objectField({ connected: flagField })),
  }),
  shutdown: flagField,
  otp: flagField,
  foundBlocks: nonNegativeField,
  totalFoundBlocks: nonNegativeField,
});

type NerdInfo = z.infer<typeof nerdInfoSchema>;

export function listBaseCapabilities(info: NerdInfo): Capability[] {
  const capabilities: Capability[] = ['pool', 'reboot'];
  if (info.pidTargetTemp !== null) capabilities.push('fan');
  if (isVersionAtLeast(info.version, [2])) capabilities.push('pause');
  return capabilities;
}

function checkPoolConnected({ stratum, isStratumConnected }: NerdInfo): boolean | null {
  const flags = stratum.pools.map(({ connected }) => connected);
  if (flags.includes(true)) return true;
  return flags.includes(false) ? false : isStratumConnected;
}

export function buildNerdReading(infoJson: JsonObject): MinerReading {
  const info = nerdInfoSchema.parse(infoJson);
  // 1.0.2 to 1.0.19 report only the averages.
  const hashRate = 'hashRate' in infoJson ? info.hashRate : info.hashRate_10m;
  const isOnFallbackPool = info.stratum.usingFallback ?? info.isUsingFallbackStratum;
  const reading = buildFlatReading({ ...info, hashRate }, isOnFallbackPool);
  const options = findNerdOptions(info.deviceModel);
  const canTune = options !== null || isVersionAtLeast(info.version, [1, 0, 32]);
  // A board revision with another default has other presets, which a poll cannot know.
  const isKnownRevision = [null, options?.defaultFreqMHz].includes(info.defaultFrequency);
  return {
    ...reading,
    model: info.deviceModel,
    capabilities: [...listBaseCapabilities(info), ...(canTune ? TUNING_CAPABILITIES : [])],
    tempC: findMaximum([reading.tempC, ...info.asicTemps]),
    isPoolConnected: checkPoolConnected(info),
    isPaused: info.shutdown === true,
    workMode: isKnownRevision ? findPresetId(buildPresets(options), reading) : null,
    blockCount: info.totalFoundBlocks ?? info.foundBlocks,
  };
}
