import { gcm } from '@noble/ciphers/aes.js';
import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Cipher, CipherParameters, RandomSource } from '@/platform/interfaces';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;

/** Resolves in microtasks, unlike WebCrypto, so it needs no real time to pass under fake timers. */
export function createFakeCipher(): Cipher {
  return {
    encrypt: async (plaintext, parameters) => createGcm(parameters).encrypt(plaintext),
    decrypt: async (ciphertext, parameters) => createGcm(parameters).decrypt(ciphertext),
  };
}

function createGcm({ key, nonce, additionalData }: CipherParameters): ReturnType<typeof gcm> {
  if (key.length !== KEY_BYTES) throw new Error(`key has ${key.length} bytes, expected ${KEY_BYTES}`);
  if (nonce.length !== NONCE_BYTES)
    throw new Error(`nonce has ${nonce.length} bytes, expected ${NONCE_BYTES}`);
  return gcm(key, nonce, additionalData);
}

/** The same `seed` gives the same sequence. Without one the bytes come from the host's generator. */
export function createFakeRandomSource(seed?: string | number): RandomSource {
  if (seed === undefined) return { getRandomBytes: (byteCount) => randomBytes(byteCount) };
  const generator = rngChacha8(sha256(utf8ToBytes(String(seed))));
  return { getRandomBytes: (byteCount) => generator.randomBytes(byteCount) };
}
