import { CloudKVStorage } from 'react-native-cloud-storage';

import type { SyncStore } from '../adapters';

/** With a UUID, a key stays below iCloud's limit of 64 bytes. */
const KEY_PREFIX = 'fleet.';

/** Exchanges data with the system's local copy. iCloud acknowledges no upload. */
async function synchronizeStore(): Promise<void> {
  if (!(await CloudKVStorage.sync())) throw new Error('iCloud key-value storage is unavailable');
}

export const iCloudSyncStore: SyncStore = {
  provider: 'icloud',

  chooseLocation: () => Promise.resolve('icloud'),

  async readDocuments() {
    await synchronizeStore();
    return Object.entries(await CloudKVStorage.getAllItems())
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, text]) => ({ installationId: key.slice(KEY_PREFIX.length), text }));
  },

  async writeDocument(_location, { installationId, text }) {
    await CloudKVStorage.setItem(KEY_PREFIX + installationId, text);
    await synchronizeStore();
  },

  onRemoteChange(listener) {
    const handleChange = () => listener();
    CloudKVStorage.subscribeToExternalChanges(handleChange);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
  },
};
