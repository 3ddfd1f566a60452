import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/platform/interfaces';

export const UUID_BYTES = 16;
/** The length of a UUID's last group, which an envelope id shares with its sender's installId. */
const SENDER_DIGIT_COUNT = 12;

export function formatUuid(bytes: Uint8Array): string {
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function parseUuid(uuid: string): Uint8Array {
  return hexToBytes(uuid.replaceAll('-', ''));
}

/** Formats the first 16 of `sourceBytes` with the version 8 and variant bits of RFC 9562. */
function formatVersion8Uuid(sourceBytes: Uint8Array): string {
  const bytes = sourceBytes.slice(0, UUID_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  view.setUint8(6, (view.getUint8(6) & 0x0f) | 0x80);
  view.setUint8(8, (view.getUint8(8) & 0x3f) | 0x80);
  return formatUuid(bytes);
}

export function createRandomId(random: RandomSource): string {
  return formatVersion8Uuid(random.getRandomBytes(UUID_BYTES));
}

export function deriveInstallId(publicKey: Uint8Array): string {
  return formatVersion8Uuid(sha256(publicKey));
}

/** Returns the same id for either order of the arguments. */
export function deriveDirectChatId(firstInstallId: string, secondInstallId: string): string {
  return formatVersion8Uuid(sha256(utf8ToBytes([firstInstallId, secondInstallId].sort().join(':'))));
}

/** Returns a version 4 UUID. The version keeps a peer from creating a group under a direct chat's id. */
export function createGroupId(random: RandomSource): string {
  const id = createRandomId(random);
  return `${id.slice(0, 14)}4${id.slice(15)}`;
}

export function isGroupId(chatId: string): boolean {
  return chatId[14] === '4';
}

export function createEnvelopeId(random: RandomSource, senderId: string): string {
  return createRandomId(random).slice(0, -SENDER_DIGIT_COUNT) + senderId.slice(-SENDER_DIGIT_COUNT);
}

export function isIdOfSender(envelopeId: string, senderId: string): boolean {
  return envelopeId.endsWith(senderId.slice(-SENDER_DIGIT_COUNT));
}
