import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secretStore', () => {
  it('writes secrets that a background run can read and that never leave the device', async () => {
    await secretStore.writeSecret('miner.1', 'secret');

    expect(setItemAsync).toHaveBeenCalledWith('miner.1', 'secret', {
      keychainAccessible: 'after first unlock, this device only',
    });
  });

  it('rejects instead of returning null when the keychain is locked', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secretStore.readSecret('miner.1')).rejects.toThrow('not allowed');
  });
});
