import { x25519 } from '@noble/curves/ed25519.js';

export const KEY_BYTES = 32;

/** An X25519 key pair. */
export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

/** `privateKey` is any `KEY_BYTES` random bytes. */
export function createKeyPair(privateKey: Uint8Array): KeyPair {
  return { privateKey, publicKey: x25519.getPublicKey(privateKey) };
}
