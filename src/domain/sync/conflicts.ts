import type { Miner, MinerTombstone, SyncMetadata } from '../miner';
import { compareText } from './fleetRecords';

function compareVersions(first: SyncMetadata, second: SyncMetadata): number {
  return (
    first.syncVersion - second.syncVersion ||
    first.updatedAt - second.updatedAt ||
    compareText(first.updatedBy, second.updatedBy)
  );
}

/** Returns `first` on a tie. */
export function selectNewerRecord<Item extends SyncMetadata>(first: Item, second: Item): Item {
  return compareVersions(second, first) > 0 ? second : first;
}

function countReportedFields({ driverId, model, hardwareId }: Miner): number {
  return [driverId, model, hardwareId].filter((field) => field !== null).length;
}

/**
 * The fields of the higher version, under the `id` and `createdAt` of the later addition.
 *
 * Polls fill in fields without a new `syncVersion`, so copies of one version can differ. A tie
 * keeps `first`, the local copy, unless `second` has more of those fields: two installations that
 * disagree therefore never overwrite each other in a loop.
 */
export function combineMiners(first: Miner, second: Miner): Miner {
  const fieldOrder =
    compareVersions(second, first) || countReportedFields(second) - countReportedFields(first);
  const additionOrder = second.createdAt - first.createdAt || compareText(second.id, first.id);
  const { id, createdAt } = additionOrder > 0 ? second : first;
  return { ...(fieldOrder > 0 ? second : first), id, createdAt };
}

/**
 * Of two deletions of one id, the earlier is kept, so that the later cannot delete a device that was
 * added again in between. A tombstone with a `hardwareId` precedes one without.
 */
export function selectTombstone(first: MinerTombstone, second: MinerTombstone): MinerTombstone {
  const order =
    Number(first.hardwareId === null) - Number(second.hardwareId === null) ||
    first.deletedAt - second.deletedAt ||
    compareVersions(second, first) ||
    compareText(first.hardwareId ?? '', second.hardwareId ?? '');
  return order <= 0 ? first : second;
}
