import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { KeyValueStorage } from '@/platform/interfaces';

// THIS_DEVICE_ONLY keeps the identity key from moving to another phone with a system backup.
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key: string) => getItemAsync(key, OPTIONS),
  setItem: (key: string, value: string) => setItemAsync(key, value, OPTIONS),
  removeItem: (key: string) => deleteItemAsync(key, OPTIONS),
};
