import { createHash } from 'node:crypto';

import { createFakeRandomSource } from '../../dev/fakes/fake-crypto';
import { createFakeImageBytes } from '../../dev/fakes/fake-image-encoder';
import type { SimulatedPhone } from '../../dev/network/device-network';
import { createConnectedPair } from './test-network';

/** More than one send window, and not a multiple of the chunk size. */
const DEFAULT_FILE_BYTES = 100_000;

export function createTestBytes(byteCount = DEFAULT_FILE_BYTES) {
  return createFakeRandomSource(byteCount).getRandomBytes(byteCount);
}

/** Jest compares digests far faster than byte arrays. */
export function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function getAttachment(phone: SimulatedPhone, messageId: string) {
  return phone.history.getMessage(messageId).attachment;
}

export function hashAttachment(phone: SimulatedPhone, messageId: string) {
  return hashBytes(phone.device.fileSystem.readFile(getAttachment(phone, messageId).uri));
}

export function listCacheFiles({ device: { fileSystem } }: SimulatedPhone) {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}

export function sendTestFile(
  phone: SimulatedPhone,
  chatId: string,
  { bytes = createTestBytes(), name = 'map.pdf', mime = 'application/pdf', replyToId = undefined } = {},
) {
  const uri = phone.device.fileSystem.writeCacheFile(bytes);
  return phone.attachments.sendFile(chatId, { uri, name, mime }, replyToId);
}

export function createPickedPhoto(phone: SimulatedPhone, size = { width: 800, height: 600 }) {
  return { ...size, uri: phone.device.fileSystem.writeCacheFile(createFakeImageBytes(size), '.jpg') };
}

export function createRecording(phone: SimulatedPhone) {
  const uri = phone.device.fileSystem.writeCacheFile(createTestBytes(), '.m4a');
  return { uri, durationMs: 12_500, levels: [0, 40, 100] };
}

/** Returns a connected pair in the middle of a transfer, with 60% of the file stored by the recipient. */
export async function createActiveTransfer() {
  const pair = await createConnectedPair();
  const { network, sender, recipient, chatId } = pair;
  const bytes = createTestBytes(500_000);
  const messageId = await sendTestFile(sender, chatId, { bytes });
  await network.waitUntil(
    () => recipient.history.getMessage(messageId)?.attachment.transferredBytes >= 0.6 * bytes.length,
  );
  return { ...pair, bytes, messageId };
}
