import type { Transaction } from '../../db/database';
import { readFleetRecords, storedObsoleteIds, writeFleetChanges } from '../../db/syncRepository';
import { hasChanges, listFleetChanges, type FleetChanges } from '../../domain/sync/fleetChanges';
import type { FleetRecords } from '../../domain/sync/fleetRecords';
import type { MergeResult } from '../../domain/sync/mergeFleet';
import type { CoreServices } from '../createCoreServices';

export type FleetMerger = ReturnType<typeof createFleetMerger>;

/** Stores the result of a merge, for sync and for imports alike. */
export function createFleetMerger({ database, miners, credentials }: CoreServices) {
  /** Runs before the commit, so that a miner has its credential under whichever id is stored. */
  async function copyCredentials({ duplicates, renames }: FleetChanges): Promise<void> {
    for (const { id, targetId } of renames) {
      const credential = await credentials.readCredential(id);
      if (credential) await credentials.saveCredential(targetId, credential);
    }
    for (const { id, targetId } of duplicates) {
      const credential = await credentials.readCredential(id);
      if (credential && !(await credentials.readCredential(targetId))) {
        await credentials.saveCredential(targetId, credential);
      }
    }
  }

  async function writeMerge(transaction: Transaction, changes: FleetChanges, merged: FleetRecords) {
    await copyCredentials(changes);
    await writeFleetChanges(transaction, changes, merged.aliases);
    const pendingIds = (await storedObsoleteIds.readValue(transaction)) ?? [];
    await storedObsoleteIds.writeValue(transaction, [...pendingIds, ...changes.obsoleteIds]);
    await miners.reloadFleet(transaction);
  }

  function deleteObsoleteCredentials(): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const pendingIds = (await storedObsoleteIds.readValue(transaction)) ?? [];
      if (pendingIds.length === 0) return;
      for (const minerId of pendingIds) await credentials.deleteCredential(minerId);
      await storedObsoleteIds.writeValue(transaction, []);
    });
  }

  return {
    readRecords: () => database.runTransaction(readFleetRecords),

    /** Reads, merges and writes in one transaction, so that no edit can come in between. */
    async applyMerge(merge: (local: FleetRecords) => MergeResult) {
      const result = await database.runTransaction(async (transaction) => {
        const local = await readFleetRecords(transaction);
        const merged = merge(local);
        const changes = listFleetChanges(local, merged.records);
        if (hasChanges(changes)) await writeMerge(transaction, changes, merged.records);
        return { ...merged, summary: changes.summary };
      });
      // The ids stay listed while the secure store is locked, and the next merge tries again.
      await deleteObsoleteCredentials().catch(() => undefined);
      return result;
    },
  };
}
