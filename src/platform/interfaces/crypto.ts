export interface CipherParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

/** AES-256-GCM. A ciphertext ends with its 16-byte tag. Concurrent calls can resolve in any order. */
export interface Cipher {
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decrypt(ciphertext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
}

/** A cryptographically secure generator. */
export interface RandomSource {
  getRandomBytes(byteCount: number): Uint8Array;
}
