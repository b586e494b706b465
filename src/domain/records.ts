import { z } from 'zod';

import { MAX_ESTIMATED_POWER_W, MAX_MINER_NAME_LENGTH } from '../constants/limits';
import { isLocalHost, isValidPort } from './host';
import { CAPABILITIES, COINS, MINER_TYPES, MINING_MODES } from './miner';
import type { Miner, MinerTombstone, SyncMetadata } from './miner';
import { recoveryPolicySchema } from './recoveryPolicy';
import { overrideSchema, thresholdSchema } from './thresholds';

// The records that sync. The database, sync documents and imports all pass these schemas.

/** Ids become secure-store keys, which allow only these characters. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const hardwareIdSchema = z
  .string()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/)
  .nullable();

const syncMetadataShape = {
  syncVersion: z.int().min(1),
  updatedAt: z.int(),
  updatedBy: recordIdSchema,
};

export function isValidMinerName(name: string): boolean {
  return name.trim() !== '' && Array.from(name).length <= MAX_MINER_NAME_LENGTH;
}

export const minerSchema: z.ZodType<Miner> = z.object({
  id: recordIdSchema,
  name: z.string().refine(isValidMinerName),
  host: z.string().refine(isLocalHost),
  port: z.number().refine(isValidPort),
  type: z.enum(MINER_TYPES),
  driverId: z.string().max(64).nullable(),
  model: z.string().max(600).nullable(),
  hardwareId: hardwareIdSchema,
  coin: z.enum(COINS).nullable(),
  mode: z.enum(MINING_MODES),
  capabilities: z.array(z.enum(CAPABILITIES)).max(CAPABILITIES.length),
  estimatedPowerW: z.number().positive().max(MAX_ESTIMATED_POWER_W).nullable(),
  isMonitoringSuspended: z.boolean(),
  createdAt: z.int(),
  ...syncMetadataShape,
});

export const tombstoneSchema: z.ZodType<MinerTombstone> = z.object({
  id: recordIdSchema,
  hardwareId: hardwareIdSchema,
  deletedAt: z.int(),
  ...syncMetadataShape,
});

/** A threshold or policy is keyed by miner type, and an override by miner id. */
export const ruleRecordSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('threshold'),
    key: z.enum(MINER_TYPES),
    value: thresholdSchema,
    ...syncMetadataShape,
  }),
  z.object({
    kind: z.literal('override'),
    key: recordIdSchema,
    value: overrideSchema,
    ...syncMetadataShape,
  }),
  z.object({
    kind: z.literal('policy'),
    key: z.enum(MINER_TYPES),
    value: recoveryPolicySchema,
    ...syncMetadataShape,
  }),
]);
export type RuleRecord = z.infer<typeof ruleRecordSchema>;

/** The metadata of a local edit to a record, or of a new record when `previous` is absent. */
export function createNextVersion(
  previous: SyncMetadata | undefined,
  installationId: string,
  now: number,
): SyncMetadata {
  return {
    syncVersion: (previous?.syncVersion ?? 0) + 1,
    updatedAt: Math.round(now),
    updatedBy: installationId,
  };
}
