import { randomUUID } from 'node:crypto';

import { CloudKVStorage } from 'react-native-cloud-storage';

import { iCloudSyncStore } from './iCloudSyncStore';

let mockItems: Record<string, string>;
jest.mock('react-native-cloud-storage', () => ({
  CloudKVStorage: {
    sync: jest.fn(),
    getAllItems: async () => mockItems,
    setItem: async (key: string, value: string) => (mockItems[key] = value),
    subscribeToExternalChanges: jest.fn(),
    unsubscribeFromExternalChanges: jest.fn(),
  },
}));

const storage = jest.mocked(CloudKVStorage);

beforeEach(() => {
  mockItems = {};
  storage.sync.mockResolvedValue(true);
});

describe('iCloudSyncStore', () => {
  it('keeps one document per installation', async () => {
    await iCloudSyncStore.writeDocument('icloud', { installationId: 'phone', text: 'old' });
    await iCloudSyncStore.writeDocument('icloud', { installationId: 'tablet', text: 'other' });
    await iCloudSyncStore.writeDocument('icloud', { installationId: 'phone', text: 'new' });

    expect(await iCloudSyncStore.readDocuments('icloud')).toEqual([
      { installationId: 'phone', text: 'new' },
      { installationId: 'tablet', text: 'other' },
    ]);
  });

  it('ignores keys that hold no sync document', async () => {
    mockItems = { unrelated: 'value' };

    expect(await iCloudSyncStore.readDocuments('icloud')).toEqual([]);
  });

  it('keeps a key within 64 bytes', async () => {
    await iCloudSyncStore.writeDocument('icloud', { installationId: randomUUID(), text: '{}' });

    expect(Object.keys(mockItems)[0]?.length).toBeLessThanOrEqual(64);
  });

  it('rejects when the system cannot synchronize the store', async () => {
    storage.sync.mockResolvedValue(false);

    await expect(iCloudSyncStore.readDocuments('icloud')).rejects.toThrow('unavailable');
  });

  it('unsubscribes the listener that it subscribed', () => {
    iCloudSyncStore.onRemoteChange(jest.fn())();

    expect(storage.unsubscribeFromExternalChanges).toHaveBeenCalledWith(
      storage.subscribeToExternalChanges.mock.lastCall?.[0],
    );
  });
});
