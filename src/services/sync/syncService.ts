import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { defineStoredValue } from '../../db/storedValueRepository';
import type { SyncState } from '../../store/syncStore';
import { logError } from '../../utils/runDetached';
import { createSerialQueue } from '../../utils/serialQueue';
import type { CoreServices } from '../createCoreServices';
import { exchangeDocuments } from './documentExchange';
import { createFileTransfer } from './fileTransfer';
import { createFleetMerger } from './fleetMerger';
import { startSyncSchedule } from './syncSchedule';

const linkSchema = z.object({ location: z.string(), lastSyncedAt: z.number().nullable() });
type SyncLink = z.infer<typeof linkSchema>;
const storedLink = defineStoredValue('syncLink', linkSchema);

/**
 * There is no queue of changes: the database is the queue. Each sync publishes all records, so an
 * edit made during an outage leaves with the next attempt, also after a restart.
 */
export async function createSyncService(services: CoreServices) {
  const { database, platform, settings } = services;
  const merger = createFleetMerger(services);
  const enqueue = createSerialQueue();
  let link = await storedLink.readValue(database);
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    lastSyncedAt: link?.lastSyncedAt ?? null,
    otherDeviceCount: null,
    problems: [],
  }));

  function saveLink(newLink: SyncLink): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await storedLink.writeValue(transaction, newLink);
      transaction.afterCommit(() => {
        link = newLink;
        store.setState({ lastSyncedAt: newLink.lastSyncedAt });
      });
    });
  }

  async function runSync(): Promise<boolean> {
    if (!link || !settings.store.getState().syncEnabled) return true;
    const { location } = link;
    store.setState({ isSyncing: true });
    try {
      const { isPublished, ...status } = await exchangeDocuments(services, merger, location);
      if (isPublished) await saveLink({ location, lastSyncedAt: platform.clock.getTimeMs() });
      store.setState({ ...status, isSyncing: false });
      return isPublished;
    } catch (error) {
      logError(error);
      store.setState({ problems: [{ kind: 'storage_failed' }], isSyncing: false });
      return false;
    }
  }

  /** Never rejects. False means that the sync store lacks records of this installation. */
  const syncNow = () => enqueue(runSync);

  /** False when the user cancels the picker. */
  async function chooseLocation(): Promise<boolean> {
    const location = await platform.syncStore.chooseLocation();
    if (location === null) return false;
    await enqueue(() => saveLink({ location, lastSyncedAt: null }));
    store.setState({ otherDeviceCount: null, problems: [] });
    return true;
  }

  return {
    store,
    syncNow,
    ...createFileTransfer(services, merger),
    start: () => startSyncSchedule(services, syncNow),

    async setSyncEnabled(syncEnabled: boolean): Promise<void> {
      if (!syncEnabled || (await chooseLocation())) await settings.updateSettings({ syncEnabled });
    },

    async changeLocation(): Promise<void> {
      if (await chooseLocation()) await syncNow();
    },
  };
}
