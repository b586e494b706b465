import { z } from 'zod';

import type { Miner } from '../miner';
import { minerSchema, recordIdSchema, ruleRecordSchema, tombstoneSchema } from '../records';

/** Says that the miner `id` and the newer miner `targetId` are one device. */
export const aliasSchema = z.object({ id: recordIdSchema, targetId: recordIdSchema });
export type MinerAlias = z.infer<typeof aliasSchema>;

/** Everything that syncs. Parsing drops every other field. */
export const fleetRecordsSchema = z.object({
  miners: z.array(minerSchema),
  tombstones: z.array(tombstoneSchema),
  aliases: z.array(aliasSchema),
  rules: z.array(ruleRecordSchema),
});
export type FleetRecords = z.infer<typeof fleetRecordsSchema>;

export function getRuleId({ kind, key }: FleetRecords['rules'][number]): string {
  return `${kind} ${key}`;
}

/** Equal for two records of one device. Firmware without a MAC is recognized by its address. */
export function getDeviceKey({ hardwareId, type, model, host, port }: Miner): string {
  return hardwareId ?? JSON.stringify([type, model, host, port]);
}

/** Orders by code unit, which unlike `localeCompare` is the same on every phone. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Folds the items that share a key into one, from first to last. */
export function reduceByKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
  combine: (first: Item, second: Item) => Item,
): Map<string, Item> {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    const previous = itemsByKey.get(key);
    itemsByKey.set(key, previous ? combine(previous, item) : item);
  }
  return itemsByKey;
}
