import type { Miner } from '../miner';
import { createAliasTable } from './aliasTable';
import { renewMiners } from './deletions';
import { getDeviceKey, type FleetRecords } from './fleetRecords';

/** The miners of an imported `file` that stay deleted in `merged`, the result of merging it. */
export function listDeletedMiners(file: FleetRecords, merged: FleetRecords): Miner[] {
  const { resolveId } = createAliasTable(merged.aliases);
  const deletedIds = new Set(merged.tombstones.map(({ id }) => id));
  const liveDeviceKeys = new Set(merged.miners.map(getDeviceKey));
  return file.miners.filter(
    (miner) => deletedIds.has(resolveId(miner.id)) && !liveDeviceKeys.has(getDeviceKey(miner)),
  );
}

/** `file` with its deleted miners added again, as if by hand, so that no tombstone covers them. */
export function restoreDeletedMiners(
  file: FleetRecords,
  merged: FleetRecords,
  { now, createId }: { now: number; createId: () => string },
): FleetRecords {
  const createdAt = merged.tombstones.reduce(
    (timeMs, { deletedAt }) => Math.max(timeMs, deletedAt + 1),
    Math.round(now),
  );
  const miners = listDeletedMiners(file, merged);
  return renewMiners(
    file,
    miners.map((miner) => ({ miner, id: createId(), createdAt })),
  );
}
