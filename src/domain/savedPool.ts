import { z } from 'zod';

import { COINS, MINING_MODES } from './miner';
import { isValidPool } from './poolInput';
import { recordIdSchema } from './records';

export const MAX_POOL_NAME_LENGTH = 40;
export const MAX_SAVED_POOL_COUNT = 50;

export function isValidPoolName(name: string): boolean {
  return name.trim() !== '' && Array.from(name).length <= MAX_POOL_NAME_LENGTH;
}

export const savedPoolSchema = z
  .object({
    id: recordIdSchema,
    name: z.string().refine(isValidPoolName),
    host: z.string(),
    port: z.number(),
    worker: z.string(),
    coin: z.enum(COINS),
    mode: z.enum(MINING_MODES),
    /** The password itself is in the secure store. */
    hasPassword: z.boolean(),
  })
  .refine((pool) => isValidPool({ ...pool, password: null }));

export type SavedPool = z.infer<typeof savedPoolSchema>;

/** The index of the dot that starts the suffix, or -1. An e-mail address has a dot of its own. */
function findSuffixIndex(worker: string): number {
  const atIndex = worker.indexOf('@');
  if (atIndex === -1) return worker.indexOf('.');
  const lastDotIndex = worker.lastIndexOf('.');
  return lastDotIndex > worker.indexOf('.', atIndex) && lastDotIndex > atIndex ? lastDotIndex : -1;
}

/**
 * The account of `poolWorker` with the suffix of `minerWorker`: "bc1qnew" and "bc1qold.desk" give
 * "bc1qnew.desk". An account that is an e-mail address is never shortened.
 */
export function keepWorkerSuffix(poolWorker: string, minerWorker: string | null): string {
  const suffixIndex = findSuffixIndex(minerWorker ?? '');
  if (minerWorker === null || suffixIndex === -1) return poolWorker;
  const account = poolWorker.includes('@') ? poolWorker : poolWorker.replace(/\..*/, '');
  const suffix = minerWorker.slice(suffixIndex);
  return account.endsWith(suffix) ? account : `${account}${suffix}`;
}
