import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher, CipherParameters } from '@/platform/interfaces';

const TAG_BYTES = 16;

export const cipher: Cipher = {
  async encrypt(
    plaintext: Uint8Array,
    { key, nonce, additionalData }: CipherParameters,
  ): Promise<Uint8Array> {
    const nativeKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, nativeKey, {
      nonce: { bytes: nonce },
      additionalData,
    });
    return sealedData.ciphertext({ includeTag: true });
  },

  async decrypt(
    ciphertext: Uint8Array,
    { key, nonce, additionalData }: CipherParameters,
  ): Promise<Uint8Array> {
    const sealedData = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES);
    const nativeKey = await AESEncryptionKey.import(key);
    const plaintext = await aesDecryptAsync(sealedData, nativeKey, { additionalData });
    // Android returns its whole output buffer, which some devices allocate longer than the plaintext.
    return plaintext.subarray(0, ciphertext.length - TAG_BYTES);
  },
};
