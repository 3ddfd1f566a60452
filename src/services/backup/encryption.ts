import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import type { Cipher, CipherParameters, PlatformAdapters } from '@/platform/interfaces';

import { BackupError, readBackupPart } from './backup-error';
import { type BackupOperation, TIME_SLICE_MS } from './backup-operation';
import type { ByteSource, WriteBytes } from './byte-streams';
import {
  createKeyHeader,
  encodeEncryptionHeader,
  type EncryptionHeader,
  type KeyHeader,
  MAGIC,
  TAG_BYTES,
} from './encryption-header';
import { normalizePassphrase, type Protection } from './passphrase-schemas';

const SEGMENT_BYTES = 256 * 1024;
export const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const KEY_PROGRESS_SHARE = 0.4;

/** The last segment has its own type, so a file that is cut at a segment boundary fails authentication. */
const NONCE_TYPES = { segment: 0, lastSegment: 1, keyCheck: 2 };

type GetCipherParameters = (type: keyof typeof NONCE_TYPES, index: number) => CipherParameters;

interface Encryption {
  header: Uint8Array;
  encryptSegment(plaintext: Uint8Array, index: number, isLast: boolean): Promise<Uint8Array>;
}

/** The salt makes the key unique to one file, so a counter is a safe nonce. */
async function deriveCipherParameters(
  passphrase: string,
  { parameters, additionalData }: KeyHeader,
  operation: BackupOperation,
): Promise<GetCipherParameters> {
  operation.startPhase('key', KEY_PROGRESS_SHARE, 1);
  const key = await scryptAsync(normalizePassphrase(passphrase), hexToBytes(parameters.salt), {
    ...parameters.scrypt,
    dkLen: KEY_BYTES,
    asyncTick: TIME_SLICE_MS,
    onProgress: (fraction) => operation.setDoneUnits(fraction),
  });
  return (type, index) => {
    const nonce = new DataView(new ArrayBuffer(NONCE_BYTES));
    nonce.setUint32(NONCE_BYTES - 5, index);
    nonce.setUint8(NONCE_BYTES - 1, NONCE_TYPES[type]);
    return { key, nonce: new Uint8Array(nonce.buffer), additionalData };
  };
}

export async function createEncryption(
  { cipher, random }: PlatformAdapters,
  { passphrase, hint }: Protection,
  operation: BackupOperation,
): Promise<Encryption> {
  const keyHeader = createKeyHeader(random, hint);
  const getParameters = await deriveCipherParameters(passphrase, keyHeader, operation);
  const keyCheck = await cipher.encrypt(MAGIC, getParameters('keyCheck', 0));
  return {
    header: encodeEncryptionHeader(keyHeader.additionalData, keyCheck),
    encryptSegment: (plaintext, index, isLast) =>
      cipher.encrypt(plaintext, getParameters(isLast ? 'lastSegment' : 'segment', index)),
  };
}

/** Writes the header, then everything that `task` writes, in encrypted segments. */
export async function writeEncrypted(
  encryption: Encryption,
  writeBytes: WriteBytes,
  task: (writePlaintext: WriteBytes) => Promise<void>,
): Promise<void> {
  const segment = new Uint8Array(SEGMENT_BYTES);
  let segmentLength = 0;
  let segmentIndex = 0;

  await writeBytes(encryption.header);
  await task(async (plaintext) => {
    let offset = 0;
    while (offset < plaintext.length) {
      // A full segment waits for the next byte, which shows that it is not the last.
      if (segmentLength === SEGMENT_BYTES) {
        await writeBytes(await encryption.encryptSegment(segment, segmentIndex, false));
        segmentIndex += 1;
        segmentLength = 0;
      }
      const part = plaintext.subarray(offset, offset + SEGMENT_BYTES - segmentLength);
      segment.set(part, segmentLength);
      segmentLength += part.length;
      offset += part.length;
    }
  });
  await writeBytes(await encryption.encryptSegment(segment.slice(0, segmentLength), segmentIndex, true));
}

/** Returns the plaintext of `source`. It decrypts segments as they are read, so no plaintext zip is stored. */
export async function openEncrypted(
  cipher: Cipher,
  source: ByteSource,
  header: EncryptionHeader,
  passphrase: string,
  operation: BackupOperation,
): Promise<ByteSource> {
  const getParameters = await deriveCipherParameters(passphrase, header, operation);
  await cipher.decrypt(header.keyCheck, getParameters('keyCheck', 0)).catch((error: unknown) => {
    throw new BackupError('wrongPassphrase', 'passphrase does not decrypt keyCheck', { cause: error });
  });

  const encryptedSize = source.size - header.byteLength;
  const segmentCount = Math.max(1, Math.ceil(encryptedSize / ENCRYPTED_SEGMENT_BYTES));
  const size = encryptedSize - segmentCount * TAG_BYTES;
  let cachedSegment: { index: number; plaintext: Uint8Array } | null = null;

  async function readSegment(index: number): Promise<Uint8Array> {
    if (cachedSegment?.index === index) return cachedSegment.plaintext;
    const offset = header.byteLength + index * ENCRYPTED_SEGMENT_BYTES;
    const ciphertext = await source.readBytes(offset, ENCRYPTED_SEGMENT_BYTES);
    const parameters = getParameters(index === segmentCount - 1 ? 'lastSegment' : 'segment', index);
    const plaintext = await readBackupPart(`segment ${index}`, () => cipher.decrypt(ciphertext, parameters));
    cachedSegment = { index, plaintext };
    return plaintext;
  }

  async function readBytes(offset: number, length: number): Promise<Uint8Array> {
    const endOffset = Math.min(offset + length, size);
    const parts: Uint8Array[] = [];
    for (let index = Math.floor(offset / SEGMENT_BYTES); index * SEGMENT_BYTES < endOffset; index++) {
      const segmentOffset = index * SEGMENT_BYTES;
      const plaintext = await readSegment(index);
      parts.push(plaintext.subarray(Math.max(0, offset - segmentOffset), endOffset - segmentOffset));
    }
    return concatBytes(...parts);
  }

  // Authenticating the last segment proves that `size` is the original size.
  await readSegment(segmentCount - 1);
  return { size, readBytes, isAuthenticated: true };
}
