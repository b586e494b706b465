import { MAX_MINER_COUNT } from '../../constants/limits';
import type { Miner } from '../miner';
import { createAliasTable, type AliasTable } from './aliasTable';
import { combineMiners, selectNewerRecord, selectTombstone } from './conflicts';
import { indexTombstones, renewMiners } from './deletions';
import { getDeviceKey, getRuleId, reduceByKey, type FleetRecords } from './fleetRecords';

export interface MergeResult {
  records: FleetRecords;
  /** Incoming miners that were left out because of `MAX_MINER_COUNT`. */
  skippedMinerCount: number;
}

const getId = ({ id }: { id: string }) => id;

/**
 * A local miner beside a local tombstone of its hardware is there on purpose, whatever the
 * timestamps say: it was added again under a slow clock, or its duplicate was deleted.
 */
function renewRetainedMiners(
  local: FleetRecords,
  incoming: FleetRecords[],
  createId: () => string,
) {
  const findTombstone = indexTombstones(local.tombstones, (id) => id);
  const deletedIds = new Set(incoming.flatMap(({ tombstones }) => tombstones.map(getId)));
  const renewals = local.miners.flatMap((miner) => {
    const tombstone = findTombstone(miner);
    if (!tombstone || deletedIds.has(miner.id)) return [];
    return [{ miner, id: createId(), createdAt: tombstone.deletedAt + 1 }];
  });
  return renewMiners(local, renewals);
}

/** Addresses that two miners of one installation share, as happens while the user swaps them. */
function findSharedAddresses(sources: FleetRecords[]): Set<string> {
  const sharedKeys = new Set<string>();
  for (const { miners } of sources) {
    const seenKeys = new Set<string>();
    for (const key of miners.filter((miner) => miner.hardwareId === null).map(getDeviceKey)) {
      (seenKeys.has(key) ? sharedKeys : seenKeys).add(key);
    }
  }
  return sharedKeys;
}

/** Makes the records of one device one miner, and adds an alias for each id that disappears. */
function joinDevices(miners: Miner[], sources: FleetRecords[], aliases: AliasTable): Miner[] {
  const sharedKeys = findSharedAddresses(sources);
  const getKey = (miner: Miner) =>
    sharedKeys.has(getDeviceKey(miner)) ? miner.id : getDeviceKey(miner);
  const devices = reduceByKey(miners, getKey, (first, second) => {
    const joined = combineMiners(first, second);
    aliases.addAlias({ id: joined.id === first.id ? second.id : first.id, targetId: joined.id });
    return joined;
  });
  return [...devices.values()];
}

function mergeRules(sources: FleetRecords[], miners: Miner[], { resolveId }: AliasTable) {
  const minerIds = new Set(miners.map(getId));
  const rules = sources
    .flatMap((source) => source.rules)
    .map((rule) => (rule.kind === 'override' ? { ...rule, key: resolveId(rule.key) } : rule))
    .filter((rule) => rule.kind !== 'override' || minerIds.has(rule.key));
  return [...reduceByKey(rules, getRuleId, selectNewerRecord).values()];
}

/**
 * The records that an installation holds after reading `incoming`. Tombstones and aliases are never
 * removed, which is why installations converge in any order. docs/sync-format.md has the rules.
 */
export function mergeFleet(
  local: FleetRecords,
  incoming: FleetRecords[],
  createId: () => string,
): MergeResult {
  // The local records come first, so that they win ties and stay within the limit.
  const sources = [renewRetainedMiners(local, incoming, createId), ...incoming];
  const aliases = createAliasTable(sources.flatMap((source) => source.aliases));
  const allTombstones = sources.flatMap((source) => source.tombstones);
  const tombstones = reduceByKey(allTombstones, getId, selectTombstone);
  const copies = sources
    .flatMap((source) => source.miners)
    .map((miner) => ({ ...miner, id: aliases.resolveId(miner.id) }));

  const findTombstone = indexTombstones([...tombstones.values()], aliases.resolveId);
  const liveMiners: Miner[] = [];
  for (const miner of reduceByKey(copies, getId, combineMiners).values()) {
    const tombstone = findTombstone(miner);
    if (tombstone) tombstones.set(miner.id, { ...tombstone, id: miner.id });
    else liveMiners.push(miner);
  }

  const devices = joinDevices(liveMiners, sources, aliases);
  const miners = devices.slice(0, MAX_MINER_COUNT);
  return {
    records: {
      miners,
      tombstones: [...tombstones.values()],
      aliases: aliases.listAliases(),
      rules: mergeRules(sources, miners, aliases),
    },
    skippedMinerCount: devices.length - miners.length,
  };
}
