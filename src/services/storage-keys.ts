import type { PlatformAdapters } from '@/platform/interfaces';

export const SETTINGS_KEY = 'settings';

export const SECURE_KEYS = {
  privateKey: 'identityPrivateKey',
  appLock: 'appLock',
  passphraseHint: 'passphraseHint',
  restoreMarker: 'restoreMarker',
} as const;

/** Removes every value that Earshot keeps outside the database and the file system. */
export async function clearStoredKeys({ keyValueStorage, secureStorage }: PlatformAdapters): Promise<void> {
  await keyValueStorage.removeItem(SETTINGS_KEY);
  for (const key of Object.values(SECURE_KEYS)) await secureStorage.removeItem(key);
}
