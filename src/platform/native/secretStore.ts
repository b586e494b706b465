import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../adapters';

// The default, WHEN_UNLOCKED, makes background reads throw on a locked iPhone. Overwriting an item
// keeps its accessibility, so changing this value affects only new keys.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
