import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher, CipherParameters } from '@/platform/interfaces';

import { KEY_BYTES, type KeyPair } from './key-pair';

// The names in this file follow revision 34 of the Noise Protocol Framework.
const PROTOCOL_NAME = 'Noise_XX_25519_AESGCM_SHA256';
const NONCE_BYTES = 12;
const EMPTY_BYTES = new Uint8Array(0);
export const TAG_BYTES = 16;

/** One key and its nonce counter. The counter makes a lost, replayed or reordered message fail. */
class CipherState {
  private counter = 0;

  constructor(
    private readonly cipher: Cipher,
    private readonly key: Uint8Array,
  ) {}

  encrypt(plaintext: Uint8Array, additionalData: Uint8Array = EMPTY_BYTES): Promise<Uint8Array> {
    return this.cipher.encrypt(plaintext, this.takeParameters(additionalData));
  }

  decrypt(ciphertext: Uint8Array, additionalData: Uint8Array = EMPTY_BYTES): Promise<Uint8Array> {
    return this.cipher.decrypt(ciphertext, this.takeParameters(additionalData));
  }

  private takeParameters(additionalData: Uint8Array): CipherParameters {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setBigUint64(4, BigInt(this.counter));
    this.counter += 1;
    return { key: this.key, nonce, additionalData };
  }
}

class SymmetricState {
  private hash: Uint8Array = new Uint8Array(sha256.outputLen);
  private chainingKey: Uint8Array;
  private cipherState: CipherState | null = null;

  constructor(
    private readonly cipher: Cipher,
    prologue: Uint8Array,
  ) {
    this.hash.set(utf8ToBytes(PROTOCOL_NAME));
    this.chainingKey = this.hash;
    this.mixHash(prologue);
  }

  mixHash(bytes: Uint8Array): void {
    this.hash = sha256(concatBytes(this.hash, bytes));
  }

  /** Throws when `publicKey` has the wrong length or a low order. */
  mixSharedSecret(keyPair: KeyPair, publicKey: Uint8Array): void {
    const [chainingKey, key] = this.deriveKeys(x25519.getSharedSecret(keyPair.privateKey, publicKey));
    this.chainingKey = chainingKey;
    this.cipherState = new CipherState(this.cipher, key);
  }

  async encryptAndHash(plaintext: Uint8Array = EMPTY_BYTES): Promise<Uint8Array> {
    const ciphertext = this.cipherState ? await this.cipherState.encrypt(plaintext, this.hash) : plaintext;
    this.mixHash(ciphertext);
    return ciphertext;
  }

  async decryptAndHash(ciphertext: Uint8Array): Promise<Uint8Array> {
    const plaintext = this.cipherState ? await this.cipherState.decrypt(ciphertext, this.hash) : ciphertext;
    this.mixHash(ciphertext);
    return plaintext;
  }

  /** Returns the initiator's sending state, then the responder's. */
  split(): [CipherState, CipherState] {
    const [initiatorKey, responderKey] = this.deriveKeys(EMPTY_BYTES);
    return [new CipherState(this.cipher, initiatorKey), new CipherState(this.cipher, responderKey)];
  }

  private deriveKeys(inputKeyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const output = hkdf(sha256, inputKeyMaterial, this.chainingKey, EMPTY_BYTES, 2 * KEY_BYTES);
    return [output.slice(0, KEY_BYTES), output.slice(KEY_BYTES)];
  }
}

interface HandshakeOptions {
  cipher: Cipher;
  prologue: Uint8Array;
  staticKeyPair: KeyPair;
  /** A responder calls this after the first message, so a connection that sends nothing costs no key. */
  createEphemeralKeyPair(): KeyPair;
  readMessage(): Promise<Uint8Array>;
  writeMessage(message: Uint8Array): Promise<void>;
  /** Throws to end the handshake. An initiator calls it before it reveals its own static key. */
  verifyRemoteKey?(publicKey: Uint8Array): void;
  /** The payloads of the three messages. Earshot sends none; the public test vectors do. */
  payloads?: Uint8Array[];
}

export interface NoiseSession {
  remoteStaticKey: Uint8Array;
  sender: CipherState;
  receiver: CipherState;
}

export async function runInitiatorHandshake(options: HandshakeOptions): Promise<NoiseSession> {
  const { staticKeyPair, payloads = [] } = options;
  const state = new SymmetricState(options.cipher, options.prologue);

  // -> e
  const ephemeralKeyPair = options.createEphemeralKeyPair();
  state.mixHash(ephemeralKeyPair.publicKey);
  await options.writeMessage(
    concatBytes(ephemeralKeyPair.publicKey, await state.encryptAndHash(payloads[0])),
  );

  // <- e, ee, s, es
  const message = await options.readMessage();
  const payloadOffset = 2 * KEY_BYTES + TAG_BYTES;
  const remoteEphemeralKey = message.slice(0, KEY_BYTES);
  state.mixHash(remoteEphemeralKey);
  state.mixSharedSecret(ephemeralKeyPair, remoteEphemeralKey);
  const remoteStaticKey = await state.decryptAndHash(message.slice(KEY_BYTES, payloadOffset));
  state.mixSharedSecret(ephemeralKeyPair, remoteStaticKey);
  await state.decryptAndHash(message.slice(payloadOffset));
  options.verifyRemoteKey?.(remoteStaticKey);

  // -> s, se
  const encryptedStaticKey = await state.encryptAndHash(staticKeyPair.publicKey);
  state.mixSharedSecret(staticKeyPair, remoteEphemeralKey);
  await options.writeMessage(concatBytes(encryptedStaticKey, await state.encryptAndHash(payloads[2])));

  const [sender, receiver] = state.split();
  return { remoteStaticKey, sender, receiver };
}

export async function runResponderHandshake(options: HandshakeOptions): Promise<NoiseSession> {
  const { staticKeyPair, payloads = [] } = options;
  const state = new SymmetricState(options.cipher, options.prologue);

  // -> e
  const firstMessage = await options.readMessage();
  const remoteEphemeralKey = firstMessage.slice(0, KEY_BYTES);
  state.mixHash(remoteEphemeralKey);
  await state.decryptAndHash(firstMessage.slice(KEY_BYTES));

  // <- e, ee, s, es
  const ephemeralKeyPair = options.createEphemeralKeyPair();
  state.mixHash(ephemeralKeyPair.publicKey);
  state.mixSharedSecret(ephemeralKeyPair, remoteEphemeralKey);
  const encryptedStaticKey = await state.encryptAndHash(staticKeyPair.publicKey);
  state.mixSharedSecret(staticKeyPair, remoteEphemeralKey);
  const encryptedPayload = await state.encryptAndHash(payloads[1]);
  await options.writeMessage(concatBytes(ephemeralKeyPair.publicKey, encryptedStaticKey, encryptedPayload));

  // -> s, se
  const lastMessage = await options.readMessage();
  const payloadOffset = KEY_BYTES + TAG_BYTES;
  const remoteStaticKey = await state.decryptAndHash(lastMessage.slice(0, payloadOffset));
  state.mixSharedSecret(ephemeralKeyPair, remoteStaticKey);
  await state.decryptAndHash(lastMessage.slice(payloadOffset));
  options.verifyRemoteKey?.(remoteStaticKey);

  const [receiver, sender] = state.split();
  return { remoteStaticKey, sender, receiver };
}
