import { z } from 'zod';

import type { MinerType } from './miner';
import { getModelProfile, type ModelIdentity } from './modelProfiles';

export const THRESHOLD_RANGES = {
  maxTempC: { min: 30, max: 125 },
  minHashPct: { min: 1, max: 99 },
  offlineAfterS: { min: 10, max: 86_400 },
};

const { maxTempC, minHashPct, offlineAfterS } = THRESHOLD_RANGES;

export const thresholdSchema = z.object({
  maxTempC: z.number().min(maxTempC.min).max(maxTempC.max),
  minHashPct: z.int().min(minHashPct.min).max(minHashPct.max),
  offlineAfterS: z.int().min(offlineAfterS.min).max(offlineAfterS.max),
  bestShareAlert: z.boolean(),
  blockAlert: z.boolean(),
  poolChangeAlert: z.boolean(),
});
export type Threshold = z.infer<typeof thresholdSchema>;

/** A null field uses the type's value. */
export const overrideSchema = z.object({
  maxTempC: thresholdSchema.shape.maxTempC.nullable(),
  minHashPct: thresholdSchema.shape.minHashPct.nullable(),
  offlineAfterS: thresholdSchema.shape.offlineAfterS.nullable(),
  bestShareAlert: z.boolean().nullable(),
  blockAlert: z.boolean().nullable(),
});
export type DeviceOverride = z.infer<typeof overrideSchema>;

export const EMPTY_OVERRIDE: DeviceOverride = {
  maxTempC: null,
  minHashPct: null,
  offlineAfterS: null,
  bestShareAlert: null,
  blockAlert: null,
};

const SHARED_DEFAULTS = {
  minHashPct: 70,
  offlineAfterS: 60,
  bestShareAlert: true,
  blockAlert: true,
  poolChangeAlert: true,
};

export const DEFAULT_THRESHOLDS: Record<MinerType, Threshold> = {
  axeos: { ...SHARED_DEFAULTS, maxTempC: 70 },
  json_asic: { ...SHARED_DEFAULTS, maxTempC: 85 },
  cgminer: { ...SHARED_DEFAULTS, maxTempC: 95 },
};

const HOT_MODEL_MARGIN_C = 4;

export function resolveThreshold(threshold: Threshold, override?: DeviceOverride): Threshold {
  if (!override) return threshold;
  return {
    maxTempC: override.maxTempC ?? threshold.maxTempC,
    minHashPct: override.minHashPct ?? threshold.minHashPct,
    offlineAfterS: override.offlineAfterS ?? threshold.offlineAfterS,
    bestShareAlert: override.bestShareAlert ?? threshold.bestShareAlert,
    blockAlert: override.blockAlert ?? threshold.blockAlert,
    poolChangeAlert: threshold.poolChangeAlert,
  };
}

/** The limit for a model that runs hot by design, or null when the type's default suits it. */
export function suggestMaxTempC(model: ModelIdentity): number | null {
  const { normalTempC } = getModelProfile(model);
  const suggestedTempC = (normalTempC ?? 0) + HOT_MODEL_MARGIN_C;
  return suggestedTempC > DEFAULT_THRESHOLDS[model.type].maxTempC ? suggestedTempC : null;
}
