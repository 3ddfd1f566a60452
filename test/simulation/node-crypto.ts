import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  type KeyObject,
} from 'node:crypto';

// X25519 and AES-GCM with the signatures of @noble, computed by Node. In JavaScript they take most of a schedule's time.

const TAG_BYTES = 16;
const X25519_JWK = { kty: 'OKP', crv: 'X25519' };
const importedKeys = new WeakMap<Uint8Array, KeyObject>();

function encodeKey(key: Uint8Array): string {
  return Buffer.from(key).toString('base64url');
}

function importPrivateKey(privateKey: Uint8Array): KeyObject {
  // The format requires the public key `x`, but Node derives it from `d`.
  const key = { ...X25519_JWK, d: encodeKey(privateKey), x: '' };
  const keyObject = importedKeys.get(privateKey) ?? createPrivateKey({ format: 'jwk', key });
  importedKeys.set(privateKey, keyObject);
  return keyObject;
}

export const x25519 = {
  getPublicKey(privateKey: Uint8Array): Uint8Array {
    const { x = '' } = importPrivateKey(privateKey).export({ format: 'jwk' });
    return new Uint8Array(Buffer.from(x, 'base64url'));
  },
  getSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
    const secret = diffieHellman({
      privateKey: importPrivateKey(privateKey),
      publicKey: createPublicKey({ format: 'jwk', key: { ...X25519_JWK, x: encodeKey(publicKey) } }),
    });
    return new Uint8Array(secret);
  },
};

export function gcm(key: Uint8Array, nonce: Uint8Array, additionalData: Uint8Array) {
  return {
    encrypt(plaintext: Uint8Array): Uint8Array {
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return new Uint8Array(Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
    },
    decrypt(ciphertext: Uint8Array): Uint8Array {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
      return new Uint8Array(
        Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final()]),
      );
    },
  };
}
