import { hexToBytes } from '@noble/hashes/utils.js';

import { getIdentity } from '@/database/identity-repository';
import type { Database, PlatformAdapters } from '@/platform/interfaces';
import { deriveInstallId } from '@/protocol/ids';
import { createKeyPair, KEY_BYTES, type KeyPair } from '@/transport/key-pair';
import { AppError } from '@/utils/app-error';

import { SECURE_KEYS } from '../storage-keys';

/** Returns the key pair of the stored identity or, before onboarding, a new one that is not yet stored. */
export async function loadKeyPair(adapters: PlatformAdapters, database: Database): Promise<KeyPair> {
  const identity = getIdentity(database);
  if (!identity) return createKeyPair(adapters.random.getRandomBytes(KEY_BYTES));

  const privateKeyHex = await adapters.secureStorage.getItem(SECURE_KEYS.privateKey);
  const keyPair = privateKeyHex === null ? null : createKeyPair(hexToBytes(privateKeyHex));
  if (!keyPair || deriveInstallId(keyPair.publicKey) !== identity.installId) {
    throw new AppError(
      'identityKeyMissing',
      `secure storage has no private key for installId ${identity.installId}`,
    );
  }
  return keyPair;
}
