import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { RandomSource } from '@/platform/interfaces';

import { BackupError, readBackupPart } from './backup-error';
import type { ByteSource } from './byte-streams';
import { hintSchema } from './passphrase-schemas';

const ENCRYPTION_VERSION = 1;
export const MAGIC = utf8ToBytes('EARSHOT\0');
export const TAG_BYTES = 16;
const PREFIX_BYTES = MAGIC.length + 2;
const KEY_CHECK_BYTES = MAGIC.length + TAG_BYTES;
const CHECKSUM_BYTES = 32;
const SALT_BYTES = 32;
const SCRYPT_COST = { N: 2 ** 16, r: 8, p: 1 };

const parametersSchema = z.object({
  version: z.literal(ENCRYPTION_VERSION),
  // The caps limit a crafted header to 128 MiB of memory and four times the usual duration.
  scrypt: z.object({
    N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
    r: z.int().min(1).max(8),
    p: z.int().min(1).max(2),
  }),
  salt: z.hex().length(SALT_BYTES * 2),
  hint: hintSchema,
});

export interface KeyHeader {
  parameters: z.infer<typeof parametersSchema>;
  /** The encoded magic, length and parameters, which every AES-GCM operation authenticates. */
  additionalData: Uint8Array;
}

export interface EncryptionHeader extends KeyHeader {
  /** MAGIC, encrypted. It tells a wrong passphrase from a damaged segment. */
  keyCheck: Uint8Array;
  byteLength: number;
}

export function createKeyHeader(random: RandomSource, hint: string): KeyHeader {
  const salt = bytesToHex(random.getRandomBytes(SALT_BYTES));
  const parameters = parametersSchema.parse({ version: ENCRYPTION_VERSION, scrypt: SCRYPT_COST, salt, hint });
  const json = utf8ToBytes(JSON.stringify(parameters));
  const jsonLength = Uint8Array.of(json.length >> 8, json.length & 0xff);
  return { parameters, additionalData: concatBytes(MAGIC, jsonLength, json) };
}

/** Without the checksum, a damaged header would look like a wrong passphrase. */
export function encodeEncryptionHeader(additionalData: Uint8Array, keyCheck: Uint8Array): Uint8Array {
  const content = concatBytes(additionalData, keyCheck);
  return concatBytes(content, sha256(content));
}

/** Returns null when `source` is not an encrypted backup. */
export async function readEncryptionHeader(source: ByteSource): Promise<EncryptionHeader | null> {
  if (bytesToHex(await source.readBytes(0, MAGIC.length)) !== bytesToHex(MAGIC)) return null;

  return readBackupPart('encryption header', async () => {
    const [highByte = 0, lowByte = 0] = await source.readBytes(MAGIC.length, 2);
    const keyCheckOffset = PREFIX_BYTES + (highByte << 8) + lowByte;
    const bytes = await source.readBytes(0, keyCheckOffset + KEY_CHECK_BYTES + CHECKSUM_BYTES);
    const additionalData = bytes.slice(0, keyCheckOffset);
    const keyCheck = bytes.slice(keyCheckOffset, keyCheckOffset + KEY_CHECK_BYTES);
    if (bytesToHex(bytes) !== bytesToHex(encodeEncryptionHeader(additionalData, keyCheck))) {
      throw new Error('checksum does not match');
    }

    const json: unknown = JSON.parse(new TextDecoder().decode(additionalData.slice(PREFIX_BYTES)));
    const { version } = z.object({ version: z.int() }).parse(json);
    if (version > ENCRYPTION_VERSION) {
      throw new BackupError('tooNew', `version ${version} exceeds ENCRYPTION_VERSION ${ENCRYPTION_VERSION}`);
    }
    return { parameters: parametersSchema.parse(json), additionalData, keyCheck, byteLength: bytes.length };
  });
}
