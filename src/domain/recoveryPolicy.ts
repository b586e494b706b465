import { z } from 'zod';

export const POLICY_RANGES = {
  freqStepMHz: { min: 5, max: 100 },
  freqFloorMHz: { min: 300, max: 1000 },
  voltFloorMv: { min: 900, max: 1400 },
};

const { freqStepMHz, freqFloorMHz, voltFloorMv } = POLICY_RANGES;

export const recoveryPolicySchema = z.object({
  rebootEnabled: z.boolean(),
  undervoltEnabled: z.boolean(),
  freqStepMHz: z.int().min(freqStepMHz.min).max(freqStepMHz.max),
  freqFloorMHz: z.int().min(freqFloorMHz.min).max(freqFloorMHz.max),
  voltFloorMv: z.int().min(voltFloorMv.min).max(voltFloorMv.max),
});
export type RecoveryPolicy = z.infer<typeof recoveryPolicySchema>;

/** A policy has no effect until `Settings.isAutoRecoveryEnabled` is on. */
export const DEFAULT_RECOVERY_POLICY: RecoveryPolicy = {
  rebootEnabled: true,
  undervoltEnabled: false,
  freqStepMHz: 25,
  freqFloorMHz: 400,
  voltFloorMv: 1000,
};
