import type { Miner, MinerTombstone } from '../miner';
import { reduceByKey, type FleetRecords } from './fleetRecords';

function selectLaterDeletion(first: MinerTombstone, second: MinerTombstone): MinerTombstone {
  return second.deletedAt > first.deletedAt ? second : first;
}

/**
 * Returns a function that finds the tombstone that deletes a miner. A tombstone deletes its own id
 * at any `syncVersion`, and any other record of the same device that was created before it.
 */
export function indexTombstones(tombstones: MinerTombstone[], resolveId: (id: string) => string) {
  const byId = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
  const byResolvedId = reduceByKey(tombstones, ({ id }) => resolveId(id), selectLaterDeletion);
  const byHardwareId = reduceByKey(
    tombstones,
    ({ hardwareId }) => hardwareId ?? '',
    selectLaterDeletion,
  );

  return function findTombstone({ id, hardwareId, createdAt }: Miner): MinerTombstone | undefined {
    const ofSameDevice = [byResolvedId.get(id), hardwareId ? byHardwareId.get(hardwareId) : null];
    return (
      byId.get(id) ??
      ofSameDevice.find((tombstone) => tombstone && tombstone.deletedAt >= createdAt) ??
      undefined
    );
  };
}

export interface MinerRenewal {
  miner: Miner;
  /** A new id. */
  id: string;
  /** Later than the `deletedAt` of every tombstone that the miner is to outlive. */
  createdAt: number;
}

/** Adds miners of `records` again as new additions, with their overrides. */
export function renewMiners(records: FleetRecords, renewals: MinerRenewal[]): FleetRecords {
  const newIds = new Map(renewals.map(({ miner, id }) => [miner.id, id]));
  const miners = renewals.map(({ miner, id, createdAt }) => ({ ...miner, id, createdAt }));
  const overrides = records.rules.flatMap((rule) => {
    const key = newIds.get(rule.key);
    return rule.kind === 'override' && key ? [{ ...rule, key }] : [];
  });
  return {
    miners: [...miners, ...records.miners],
    tombstones: records.tombstones,
    aliases: [...records.aliases, ...[...newIds].map(([id, targetId]) => ({ id, targetId }))],
    rules: [...records.rules, ...overrides],
  };
}
